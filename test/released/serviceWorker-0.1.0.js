// Keeps the app's own files, and never an API reply. The build puts `BUILD = { id, base, files }` before this text.
/* global BUILD */
const PREFIX = `app ${BUILD.base} `;
const CACHE = PREFIX + BUILD.id;
const NOT_THIS_APP = BUILD.base === '/' ? /^\/(api|watch)(\/|$)/ : /^\/api\//;
const SLOW_SERVER_MS = 2500;

self.addEventListener('install', (event) => {
  const fill = caches.open(CACHE).then((cache) => cache.addAll(BUILD.files));
  event.waitUntil(fill.then(() => self.skipWaiting()));
});

// The build before this one stays, because a tab that is still open may ask for its code.
async function dropOldBuilds() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

self.addEventListener('activate', (event) => event.waitUntil(dropOldBuilds().then(() => self.clients.claim())));

// The page comes from the server when it answers, so that an upgrade shows at once.
async function page(request) {
  const fresh = fetch(request).catch(() => null);
  const answer = await Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, SLOW_SERVER_MS))]);
  if (answer?.ok) return answer;
  return (await caches.match(`${BUILD.base}index.html`, { cacheName: CACHE, ignoreVary: true })) ?? fresh;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || NOT_THIS_APP.test(pathname)) return;
  event.respondWith(
    request.mode === 'navigate'
      ? page(request)
      : caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)),
  );
});
