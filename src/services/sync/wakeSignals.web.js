/** Calls `listener` when the page comes to the front, or the connection comes or goes. */
export function onWake(listener) {
  const stopped = new AbortController();
  const options = { signal: stopped.signal };
  document.addEventListener('visibilitychange', () => document.hidden || listener(), options);
  window.addEventListener('online', () => listener(), options);
  window.addEventListener('offline', () => listener(), options);
  return () => stopped.abort();
}
