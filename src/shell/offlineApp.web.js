// The service worker keeps the app's own files, so that it opens with the server down.
// Browsers allow one on HTTPS and localhost only.
export function keepAppOffline() {
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
