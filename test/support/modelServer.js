// A stand-in for a model server. It speaks the OpenAI-compatible protocol on loopback and runs no model.
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const MODEL_MEAL = {
  items: [{ name: 'Lentil soup', grams: 350, kcal: 320, proteinG: 18, carbsG: 45, fatG: 6, sugarG: 5 }],
};
export const MODEL_TRANSCRIPT = 'A bowl of lentil soup';

const CHAT = '/v1/chat/completions';
const SPEECH = '/v1/audio/transcriptions';

const send = (response, status, body) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));

/** What to pass to `reply`. */
export const replies = {
  /** The model's words, or its transcript. */
  text:
    (content) =>
    (response, { path }) =>
      send(
        response,
        200,
        path === SPEECH
          ? { text: content }
          : { choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }] },
      ),
  json: (value) => replies.text(JSON.stringify(value)),
  /** A model that thought until its tokens ran out. */
  cutOff: () => (response) =>
    send(response, 200, { choices: [{ finish_reason: 'length', message: { content: '', reasoning: 'Let me see' } }] }),
  refusal:
    (code, message = 'Refused') =>
    (response) =>
      send(response, code, { error: { code, message, type: 'server_error' } }),
  loading: () => replies.refusal(503, 'Loading model'),
  raw:
    (body, status = 200, headers = {}) =>
    (response) =>
      response.writeHead(status, headers).end(body),
  silence: () => () => {},
  /** Starts a reply and never ends it. */
  stall: () => (response) => response.writeHead(200).write('{"choices":'),
  hangUp: () => (response) => response.destroy(),
  /** Gives `reply` once `promise` has resolved. */
  after: (promise, reply) => (response, request) => promise.then(() => reply(response, request)),
};

async function readBody(incoming) {
  const content = new Response(await buffer(incoming), { headers: incoming.headers });
  return incoming.url === SPEECH ? Object.fromEntries(await content.formData()) : content.json();
}

/**
 * Pass `env` to the app's server. `reply(...)` lines up replies for the next calls; after those, a chat gets `chat`
 * and a transcription MODEL_TRANSCRIPT. `requests` lists `{ path, headers, body }`, and `received(n)` waits for n.
 */
export async function startModelServer({ chat = replies.json(MODEL_MEAL) } = {}) {
  const usual = { [CHAT]: chat, [SPEECH]: replies.text(MODEL_TRANSCRIPT) };
  const lined = [];
  const requests = [];
  const arrivals = new EventEmitter();
  const server = createServer(async (incoming, response) => {
    const request = { path: incoming.url, headers: incoming.headers, body: await readBody(incoming).catch(() => null) };
    requests.push(request);
    arrivals.emit('request');
    if (!usual[request.path]) return replies.refusal(404, 'File Not Found')(response);
    if (!request.body?.model) return replies.refusal(400, 'model is required')(response);
    return (lined.shift() ?? usual[request.path])(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    url,
    env: { MODEL_URL: url, MODEL_NAME: 'stand-in', SPEECH_NAME: 'stand-in' },
    requests,
    reply: (...next) => lined.push(...next),
    async received(count) {
      while (requests.length < count) await once(arrivals, 'request');
    },
    /** Forgets past requests and unused replies. */
    reset() {
      requests.length = lined.length = 0;
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
