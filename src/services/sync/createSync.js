// Decides when to sync: after a write, on a timer, and sooner again after a failure.
import { createListeners } from '#src/storage/listeners.js';
import { createBackoff } from '../backend/backoff.js';
import { pullChanges, pushQueue } from './exchange.js';

const POLL_MS = 20_000;
const FIRST_RETRY_MS = 1000;

/**
 * @typedef {object} Sync
 * @property {() => Promise<{ problem: ?string }>} run
 * @property {() => { problem: ?string }} status `problem` is the code of what stopped the last sync
 * @property {(listener: Function) => Function} subscribe
 * @property {Function} start syncs by itself from then on, until `stop`
 * @property {Function} stop
 */

/**
 * `receive` is the half that a watch replaces.
 * @returns {Sync}
 */
export function createSync({ store, backend, receive = pullChanges }) {
  const listeners = createListeners();
  const backoff = createBackoff(FIRST_RETRY_MS, POLL_MS);
  let status = { problem: null };
  let running = null;
  let following = null;
  let stopWatching = null;
  let timer;

  async function sendAndReceive() {
    const noRoom = await pushQueue(store, backend);
    await receive(store, backend);
    return noRoom ?? null;
  }

  async function mendRestored(error) {
    if (error.code !== 'restored') throw error;
    await store.oweCopy();
    return sendAndReceive();
  }

  async function exchange() {
    let problem;
    try {
      problem = await sendAndReceive().catch(mendRestored);
    } catch (error) {
      problem = error.code ?? 'unknown';
    }
    if (!problem) backoff.reset();
    const waitMs = problem ? backoff.next() : POLL_MS;
    if (problem !== status.problem) {
      status = { problem };
      listeners.notify();
    }
    clearTimeout(timer);
    if (stopWatching) timer = setTimeout(run, waitMs);
    return status;
  }

  /** Resolves, never rejects, after a sync that began no earlier than this call. */
  function run() {
    if (!running) {
      running = exchange().finally(() => (running = null));
      return running;
    }
    following ??= running.then(() => {
      following = null;
      return run();
    });
    return following;
  }

  return {
    run,
    status: () => status,
    subscribe: listeners.subscribe,
    start() {
      let before = store.status();
      stopWatching = store.subscribe(() => {
        const { unsent, damaged } = store.status();
        if (unsent > before.unsent || damaged.length > before.damaged.length) run();
        before = store.status();
      });
      run();
    },
    stop() {
      stopWatching?.();
      stopWatching = null;
      clearTimeout(timer);
    },
  };
}
