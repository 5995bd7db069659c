// The built web app at / and the watch app at /watch.
import { basename } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;
const FILE_PATH = /^(_expo|assets)\/|\.[a-z\d]+$/i;
const API_PATH = /^api(\/|$)/;

const LOCAL_DATA = ["'self'", 'blob:', 'data:'];
const HELMET_OPTIONS = {
  contentSecurityPolicy: {
    directives: {
      imgSrc: LOCAL_DATA,
      mediaSrc: LOCAL_DATA,
      connectSrc: LOCAL_DATA,
      fontSrc: ["'self'", 'data:'],
      // react-native-web writes its styles inline.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A server on a home network has no certificate to upgrade to.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
};

function setHeaders(response, path) {
  const isHashed = HASHED_NAME.test(basename(path));
  response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  response.setHeader('vary', 'accept-encoding');
}

const serveFrom = (folder) => (request, reply) => {
  const path = request.params['*'] ?? '';
  if (API_PATH.test(path)) return reply.callNotFound();
  return reply.sendFile(FILE_PATH.test(path) ? `/${path}` : '/index.html', folder);
};

export async function webApps(app) {
  await app.register(helmet, HELMET_OPTIONS);
  await app.register(staticFiles, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    index: false,
    setHeaders,
  });
  const options = { config: { access: ['public'] }, schema: { hide: true } };
  app.get('/*', options, serveFrom(app.settings.WEB_DIR));
  const serveWatch = serveFrom(app.settings.WATCH_DIR);
  for (const url of ['/watch', '/watch/*']) {
    // Without the header a worker at /watch/sw.js may keep /watch/ for offline use, but not /watch.
    app.get(url, options, (request, reply) => serveWatch(request, reply.header('service-worker-allowed', '/watch')));
  }
}
