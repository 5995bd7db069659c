// Keeps one app's own files, and never an API reply. writeServiceWorker.js fills in BUILD.
/* global BUILD */
import { clientsClaim, setCacheNameDetails } from 'workbox-core';
import { PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

// 0.1.0 named its caches this way too, so they are used and dropped like any others.
const CACHE_PREFIX = `app ${BUILD.base} `;
const CACHE = CACHE_PREFIX + BUILD.id;
const NOT_THIS_APP = BUILD.base === '/' ? /^\/(api|watch)([/?]|$)/ : /^\/api\//;
const SLOW_SERVER_SECONDS = 2.5;

self.skipWaiting();
clientsClaim();
setCacheNameDetails({ prefix: '', precache: CACHE, suffix: '' });

// A proxy answers with an error page while the server behind it is down.
const refuseErrorPages = {
  async fetchDidSucceed({ response }) {
    if (response.status >= 400) throw new Error(`The server answered ${response.status}.`);
    return response;
  },
};

// The page comes from the server when it answers, so that an upgrade shows at once.
const page = new NetworkOnly({
  networkTimeoutSeconds: SLOW_SERVER_SECONDS,
  plugins: [refuseErrorPages, new PrecacheFallbackPlugin({ fallbackURL: `${BUILD.base}index.html` })],
});
registerRoute(new NavigationRoute(page, { denylist: [NOT_THIS_APP] }));

precacheAndRoute(BUILD.files.map((url) => ({ url, revision: null })));

// A tab that is still open may ask for the code of the build before, which the server no longer has.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith(`${BUILD.base}_expo/`),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

async function dropAllButBuildBefore() {
  const older = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}
self.addEventListener('activate', (event) => event.waitUntil(dropAllButBuildBefore()));
