// The server has one thread for every account's requests, so long work must stop now and then.
import { setImmediate as nextTick, setTimeout as sleep } from 'node:timers/promises';

const STRETCH_MS = 10;
const LONGEST_REST_MS = 15;

/** A rest that grows with the work before it. On PostgreSQL, a waiting sync needs several round trips to get through. */
export const restAfter = (workedMs) =>
  workedMs < STRETCH_MS ? nextTick() : sleep(Math.min(workedMs / 4, LONGEST_REST_MS));

/**
 * Returns `pause`, to await at each step of a long loop. It costs nothing until the loop has worked for a while.
 * Never pause in a transaction, which would keep SQLite's one connection from everybody.
 */
export function createPace() {
  let since = performance.now();
  return async function pause() {
    const workedMs = performance.now() - since;
    if (workedMs < STRETCH_MS) return;
    await restAfter(workedMs);
    since = performance.now();
  };
}

/** Returns `enter(name)`, which resolves to `leave()` once all who entered under that name before have left. */
export function createLanes() {
  const lastInLane = new Map();
  return async function enter(name) {
    const ahead = lastInLane.get(name);
    let letNextIn;
    const left = new Promise((resolve) => (letNextIn = resolve));
    lastInLane.set(name, left);
    await ahead;
    const enteredAt = performance.now();
    return function leave() {
      restAfter(performance.now() - enteredAt).then(() => {
        if (lastInLane.get(name) === left) lastInLane.delete(name);
        letNextIn();
      });
    };
  };
}
