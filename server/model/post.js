import { setTimeout as wait } from 'node:timers/promises';
import { ModelError } from './ModelError.js';

const MAX_REPLY_BYTES = 2 ** 20;
const RETRY_WAITS_MS = [250, 1000, 3000];
// 503 is a model that is loading. A 500 is not retried: llama.cpp gives it for a model that cannot see.
const BUSY_STATUSES = [429, 502, 503];

async function readBounded(body) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new ModelError('bad_reply');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

async function postUntilReady(url, request) {
  for (let tries = 0; ; tries++) {
    // A redirect would send health data to an address that the operator never chose.
    const reply = await fetch(url, { ...request, method: 'POST', redirect: 'manual' });
    if (reply.ok) return readBounded(reply.body);
    await reply.body?.cancel();
    if (!BUSY_STATUSES.includes(reply.status)) throw new ModelError('refused', reply.status);
    if (tries === RETRY_WAITS_MS.length) throw new ModelError('busy', reply.status);
    await wait(RETRY_WAITS_MS[tries], null, { signal: request.signal });
  }
}

/** The reply's text, or a ModelError. The time limit covers retries and the whole reply. */
export async function post(url, { key, headers, body, timeoutMs, signal }) {
  // Node collects a timeout that only `any` refers to, and it then never fires. So `stops` is what the failure reads.
  const stops = [AbortSignal.timeout(Math.max(0, Math.ceil(timeoutMs))), signal].filter(Boolean);
  const authorization = key ? { authorization: `Bearer ${key}` } : {};
  try {
    return await postUntilReady(url, {
      headers: { ...headers, ...authorization },
      body,
      signal: AbortSignal.any(stops),
    });
  } catch (error) {
    if (error instanceof ModelError) throw error;
    throw new ModelError(stops.some(({ aborted }) => aborted) ? 'timeout' : 'unreachable');
  }
}
