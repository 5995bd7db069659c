// Deny by default: a route is for signed-in phones unless its `config.access` says otherwise.
import { findSession } from '../auth/sessions.js';
import { createLanes } from '../fairness/pace.js';
import { apiError, signedOutError } from './errors.js';

const CALLERS = ['public', 'phone', 'watch', 'feed'];

export const accessOf = (route) => route.config?.access ?? ['phone'];

export const bearerToken = (request) => /^Bearer (\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1];

// The account is not known yet, so a token's look-ups take turns, or a burst would use every database connection.
const enterLookUp = createLanes();

async function sessionOf({ db, now }, token) {
  const leave = await enterLookUp(token);
  return findSession(db, token, now()).finally(leave);
}

const admit = (access) =>
  async function (request) {
    const token = bearerToken(request);
    request.session = token ? await sessionOf(this, token) : null;
    if (!request.session) throw signedOutError();
    if (!access.includes(request.session.kind)) throw apiError(403, 'forbidden', 'This device may not do that.');
  };

/** Sets `request.session` to `{ userId, kind }`, or null on a public route, and lists routes in `app.routeList`. */
export function guardRoutes(app) {
  app.decorateRequest('session', null);
  app.decorate('routeList', []);
  app.addHook('onRoute', (route) => {
    const access = accessOf(route);
    if (!Array.isArray(access) || !access.every((caller) => CALLERS.includes(caller))) {
      throw new Error(`config.access of ${route.url} must be a list of ${CALLERS.join(', ')}`);
    }
    if (!access.includes('public')) route.onRequest = [admit(access), route.onRequest ?? []].flat();
    for (const method of [route.method].flat()) {
      if (method !== 'HEAD') app.routeList.push({ method, url: route.url, access });
    }
  });
}
