import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { retryOnFullDisk } from './db/diskFull.js';
import { openDatabase } from './db/open.js';
import { postgresDisk } from './db/postgresReserve.js';
import { sqliteDisk } from './db/sqliteReserve.js';
import { offerReadings } from './fairness/readings.js';
import { takeTurns } from './fairness/turns.js';
import { guardRoutes } from './http/access.js';
import { apiError, replyWithError } from './http/errors.js';
import { logReply, loggingOptions } from './http/logging.js';
import { describeApi } from './http/openapi.js';
import { RATE_LIMIT_OPTIONS } from './http/rateLimit.js';
import { webApps } from './http/webApps.js';
import { withdrawRestoredAccess } from './restore/withdrawAccess.js';
import { readSettings } from './settings.js';

const REQUEST_TIMEOUT_MS = 300_000;
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

/** Each folder's routes.js, under /api. */
async function api(app) {
  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.headers(API_HEADERS);
    // HTTP clients name a content type even for a POST without a body, which Fastify would refuse.
    if (headers['content-type'] && !Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });
  takeTurns(app);
  offerReadings(app);
  retryOnFullDisk(app);
  await app.register(autoload, {
    dir: fileURLToPath(new URL('.', import.meta.url)),
    indexPattern: /^routes\.js$/,
    matchFilter: /[\\/]routes\.js$/,
    dirNameRoutePrefix: false,
  });
}

/** Routes find `db`, its `disk`, `now()` (in ms), `settings`, the raw `env` and `routeList` on the app. */
export async function buildServer({ env, now = Date.now, logStream }) {
  const settings = readSettings(env);
  const db = await openDatabase(settings);
  const app = Fastify({
    ...loggingOptions(settings.LOG_LEVEL, logStream),
    trustProxy: settings.TRUST_PROXY ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
    routerOptions: { maxParamLength: 1000 },
  });
  app.decorate('db', db).decorate('now', now).decorate('settings', settings).decorate('env', env);
  const disk = settings.DATABASE_URL ? postgresDisk(db) : sqliteDisk(db, settings.DATA_DIR);
  app.decorate('disk', disk);
  app.addHook('onClose', () => db.destroy());
  app.addHook('onResponse', logReply);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw apiError(404, 'not_found', 'There is nothing at this address.');
  });
  guardRoutes(app);

  try {
    await withdrawRestoredAccess(app);
    await app.register(rateLimit, RATE_LIMIT_OPTIONS);
    await describeApi(app);
    await app.register(api, { prefix: '/api' });
    await app.register(webApps);
    await app.ready();
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return app;
}
