// A reading loads some of an account's records and works something out from them. Nothing bounds how many records a
// day may hold, so readings run on other threads, with database connections of their own.
import { MessageChannel } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { MODEL_SETTINGS } from '../model/settings.js';
import { readSettings } from '../settings.js';
import { createLanes } from './pace.js';

const THREADS = 4;
const IDLE_MS = 120_000;

/** A port through which the thread can call `ask` on this one. */
function portTo(ask) {
  const { port1: here, port2: there } = new MessageChannel();
  here.on('message', async (args) => {
    try {
      here.postMessage({ answer: await ask(...args) });
    } catch (error) {
      here.postMessage({ error });
    }
  });
  return there;
}

/**
 * Adds `request.runReading(url, input, ask?)`. It calls the default export of the module at `url` with
 * `(db, input, ask)` on another thread, out of the account's turn. `db` can only read. The input, the result and what
 * `ask` takes and gives must be plain data, and `ask` takes one call at a time.
 */
export function offerReadings(app) {
  const { DATABASE_URL, DATA_DIR } = app.settings;
  const enter = createLanes();
  const threads = new Piscina({
    filename: new URL('readingThread.js', import.meta.url).href,
    workerData: { DATABASE_URL, DATA_DIR },
    minThreads: 0,
    // A reading that waits for the model keeps its thread.
    maxThreads: THREADS + readSettings(app.env, MODEL_SETTINGS).MODEL_CALLS,
    idleTimeout: IDLE_MS,
    atomics: 'disabled',
    recordTiming: false,
  });
  app.addHook('onClose', () => threads.destroy());

  app.decorateRequest('runReading', function ({ href }, input, ask) {
    return this.outOfTurn(async () => {
      // One of a kind for each account, so that no account can take all the threads.
      const leave = await enter(`${this.place.owner} ${href}`);
      const port = ask && portTo(ask);
      return threads.run({ href, input, port }, { transferList: port ? [port] : [] }).finally(leave);
    });
  });
}
