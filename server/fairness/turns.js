// An account's requests take turns, from parsing the body to making the reply. However many it sends at once, it
// then uses one database connection, and others get in between any two of them.
import { rateLimitedError } from '../http/rateLimit.js';
import { checkShape } from './jsonShape.js';
import { createLanes } from './pace.js';

const MB = 1024 * 1024;
// What one account's open requests may hold in memory: 60 full batches, or 1,000 small requests.
const MOST_OPEN_BYTES = 256 * MB;
const BYTES_OF_A_REQUEST = MB / 4;

const ownerOf = (request) => request.session?.userId ?? request.ip;

function bytesOf({ headers, routeOptions: { bodyLimit } }) {
  const declared = headers['transfer-encoding'] ? bodyLimit : Number(headers['content-length'] ?? 0);
  return BYTES_OF_A_REQUEST + Math.min(declared, bodyLimit);
}

/**
 * Makes the routes of `app` take turns, by account or, without a session, by address. A body arrives before its turn,
 * so a stalled upload holds none. `request.outOfTurn(work)` frees the turn while `work` waits for something outside.
 */
export function takeTurns(app) {
  const enter = createLanes();
  const openBytes = new Map();

  function count(owner, bytes) {
    const total = (openBytes.get(owner) ?? 0) + bytes;
    if (total > 0) openBytes.set(owner, total);
    else openBytes.delete(owner);
  }

  async function takeTurn({ place }) {
    place.hasArrived = true;
    place.leave ??= await enter(place.owner);
  }

  function endTurn({ place }) {
    place.leave?.();
    place.leave = null;
  }

  function finish(request) {
    const { place } = request;
    if (!place) return;
    endTurn(request);
    count(place.owner, -place.bytes);
    place.bytes = 0;
  }

  app.decorateRequest('place', null);
  app.decorateRequest('outOfTurn', async function (work) {
    endTurn(this);
    try {
      return await work();
    } finally {
      await takeTurn(this);
    }
  });

  app.addHook('preParsing', async (request, reply) => {
    const place = { owner: ownerOf(request), bytes: bytesOf(request) };
    if (openBytes.get(place.owner) + place.bytes > MOST_OPEN_BYTES) throw rateLimitedError(1000);
    request.place = place;
    count(place.owner, place.bytes);
    // An upload that is cut off may never get a reply.
    if (reply.raw.destroyed) finish(request);
    else reply.raw.once('close', () => place.hasArrived || finish(request));
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (request, bytes) => {
    await takeTurn(request);
    await checkShape(bytes, request.routeOptions.config.mostValues);
    return new Promise((resolve, reject) =>
      parseJson(request, bytes.toString(), (error, body) => (error ? reject(error) : resolve(body))),
    );
  });
  app.addHook('preValidation', takeTurn);
  app.addHook('onSend', async (request) => finish(request));
}
