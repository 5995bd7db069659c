// Keeps the media of waiting meals, has them analysed when the server can be reached, and erases what is done with.
import pLimit from 'p-limit';
import { monthOf } from '#src/core/days.js';
import { draftFrom, isPending, needsMedia } from '#src/core/meals.js';
import { createBackoff } from '#src/services/backend/backoff.js';
import { StorageError } from '#src/storage/accountSpace.js';
import { createListeners } from '#src/storage/listeners.js';

const NOT_THE_MEALS_FAULT = ['unreachable', 'unauthorized', 'rate_limited'];
const BUSY_TRIES = 3;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 60_000;

// It starts with the date, which names the meal's shelf.
export const mediaName = ({ id, data }) => `${data.date}_${id}`;
const idIn = (name) => name.slice(name.indexOf('_') + 1);

/**
 * `status()` is `{ held, waiting }`: the names of the media on this device (null until known), and whether the last
 * try was put off. `lock(name, work)` keeps other tabs from analysing the same meal.
 */
export function createAnalyser({ store, sync, backend, media, language, lock }) {
  const listeners = createListeners();
  const inTurn = pLimit(1);
  const backoff = createBackoff(FIRST_RETRY_MS, LAST_RETRY_MS);
  const busyTries = new Map();
  const spared = new Set();
  let status = { held: null, waiting: false };
  let starts = 0;
  let timer;

  async function publish(change) {
    const held = await media.names();
    status = { ...status, held, ...change };
    listeners.notify();
  }

  const find = (records, name) => records.find(({ type, id }) => type === 'meal' && id === idIn(name));
  const mealFor = async (name) => find(await store.read([monthOf(name)]), name);

  // A meal that is not in its month was deleted, moved to another, or just saved by another tab.
  async function isDeletedOrMoved(name) {
    for (const shelf of [monthOf(name), ...(await store.shelfNames()).reverse()]) {
      const confirmed = find(await store.confirmedOn(shelf), name);
      if (confirmed) return confirmed.deleted || !needsMedia(confirmed);
    }
    return false;
  }

  async function eraseIfDone(name) {
    const meal = await mealFor(name);
    const isDone = meal ? !needsMedia(meal) : await isDeletedOrMoved(name);
    if (isDone && !spared.has(name)) await media.remove(name);
  }

  /** Null when the meal stops waiting meanwhile. The call is then broken off, which frees the way for the next. */
  async function outcomeFor(name, { inputType }) {
    const request = { inputType, media: await media.read(name), language: language() };
    const call = new AbortController();
    const stopIfSettled = () => isPending(find(store.shelf(monthOf(name)), name)) || call.abort();
    const unsubscribe = store.subscribe(stopIfSettled);
    stopIfSettled();
    try {
      return await backend.analyseMeal(request, call.signal);
    } catch (error) {
      if (call.signal.aborted) return null;
      if (error.code === 'model_busy') busyTries.set(name, (busyTries.get(name) ?? 0) + 1);
      const mayPass = error.code === 'model_busy' && busyTries.get(name) < BUSY_TRIES;
      if (mayPass || NOT_THE_MEALS_FAULT.includes(error.code)) throw error;
      return { problem: error.code };
    } finally {
      unsubscribe();
    }
  }

  async function analyse(name) {
    // Syncing first brings in what other devices did, and the server's own stamp for the meal.
    const { problem } = await sync.run();
    if (problem) throw new Error(problem);
    const meal = await mealFor(name);
    if (!isPending(meal)) return;
    await publish({ waiting: false });
    const outcome = await outcomeFor(name, meal.data);
    if (outcome) await backend.putRecords([draftFrom(meal, outcome)]);
    busyTries.delete(name);
    await sync.run();
  }

  async function pass() {
    let waiting = false;
    await publish();
    for (const name of status.held) {
      if (!waiting && isPending(await mealFor(name))) {
        await lock(`meal/${name}`, () => analyse(name)).catch(() => (waiting = true));
      }
      await eraseIfDone(name);
    }
    await publish({ waiting });
  }

  function planNext() {
    clearTimeout(timer);
    if (!status.waiting) backoff.reset();
    const waitMs = status.waiting ? backoff.next() : LAST_RETRY_MS;
    if (starts > 0) timer = setTimeout(run, waitMs);
  }

  /** Resolves, never rejects, after a pass over all media. Storage that failed is tried again by the next pass. */
  const run = () => inTurn(() => pass().then(planNext, planNext));

  function runAfresh() {
    backoff.reset();
    return run();
  }

  return {
    run: runAfresh,
    status: () => status,
    subscribe: listeners.subscribe,
    /** Saves a pending meal with its media, or neither. */
    async add(meal, base64) {
      await store.save([meal]);
      await media.write(mediaName(meal), base64).catch(async (cause) => {
        await store.save([{ ...meal, deleted: true }]);
        throw new StorageError('The device could not keep the media.', { cause });
      });
      await publish();
      runAfresh();
    },
    readMedia: (meal) => media.read(mediaName(meal)),
    eraseMedia: (meal) => media.remove(mediaName(meal)).then(() => publish()),
    /** Keeps a meal's media for `ms`, while its deletion can be undone, and then erases it unless the meal is back. */
    async spareMedia(meal, ms) {
      const name = mediaName(meal);
      spared.add(name);
      await new Promise((resolve) => setTimeout(resolve, ms));
      spared.delete(name);
      if (!(await mealFor(name))) await media.remove(name);
      await publish();
    },
    /** Works in the background until the function that it returns is called. */
    start() {
      starts++;
      runAfresh();
      return () => {
        starts--;
        if (starts === 0) clearTimeout(timer);
      };
    },
  };
}
