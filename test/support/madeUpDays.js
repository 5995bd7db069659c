// Seeded series for the tests and the evidence benchmark.
import { shiftDay } from '#src/core/days.js';

export const START = '2024-03-04';
export const AFTER = '2024-03-18';

/** A source of numbers between 0 and 1: the Park–Miller generator. */
export function uniformNoise(seed) {
  let state = seed * 7919 + 104_729;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** A source of standard normal numbers, by Box–Muller. */
export function normalNoise(seed) {
  const uniform = uniformNoise(seed);
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** The date `offset` days after day 1. */
export const dayAt = (offset) => shiftDay(START, offset);

/** date → `valueAt(offset)` for each offset from `first` to `last`. */
export const daysOf = (first, last, valueAt) =>
  Object.fromEntries(
    Array.from({ length: last - first + 1 }, (_, index) => [dayAt(first + index), valueAt(first + index)]),
  );

/** Both windows, and `history` days before them, around one level before day 1 and another from then on. */
export function twoLevels(before, after, { spread = 0, history = 0, seed = 1 } = {}) {
  const noise = normalNoise(seed);
  return daysOf(-14 - history, 13, (offset) => (offset < 0 ? before : after) + spread * noise());
}

/** A source of standard normal numbers, each of which keeps the share `carry` of the one before. */
export function wandering(noise, carry) {
  let level = noise();
  return () => (level = carry * level + Math.sqrt(1 - carry ** 2) * noise());
}
