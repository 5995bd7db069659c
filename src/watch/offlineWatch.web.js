// A service worker of its own lets /watch open with the server down. Browsers allow one on HTTPS and localhost only.
export function keepWatchOffline() {
  if (!__DEV__) navigator.serviceWorker?.register('/watch/sw.js', { scope: '/watch' }).catch(() => {});
}
