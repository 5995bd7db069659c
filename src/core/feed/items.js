// What a post holds, in a form that can be merged with earlier posts in any order.
import { DAY, dayNumberOf } from '../history/clock.js';
import { eveningOf } from '../history/samples/nights.js';

export const FEED_LIMITS = {
  postBytes: 64 * 1024 * 1024,
  postValues: 8_000_000,
  postLayouts: 100_000,
  postsAnHour: 600,
  // Each metric's day counts as one.
  daysInPost: 50_000,
  itemsInDay: 100_000,
  // HC Webhook sends edits and deletions for 30 days.
  keptDays: 35,
};

/**
 * One record of a sender. It has `samples`, or a `workout`, or else it is a deletion.
 * @typedef {object} FeedItem
 * @property {string} kind A metric, or 'workout'.
 * @property {string} key The same for every version of the record. It starts with ID_KEY if the sender gave an id.
 * @property {number[]} order Of two versions, the one whose list is higher counts.
 * @property {import('../history/samples/Tally.js').Sample[]} [samples] Each with its `day` or its `offset`.
 * @property {boolean} [whole] For a day's total: it was taken after the day was over.
 * @property {{ kind: string, start: number, seconds: number, offset: number }} [workout]
 */
export const ID_KEY = 'id ';

export const listIn = (value) => (Array.isArray(value) ? value.filter((item) => item?.constructor === Object) : []);

export const textIn = (value) =>
  ['string', 'number'].includes(typeof value) ? String(value).trim().slice(0, 100) : '';

export function supersedes(item, held) {
  if (!held) return true;
  const step = item.order.findIndex((rank, index) => rank !== held.order[index]);
  return step !== -1 && item.order[step] > (held.order[step] ?? -Infinity);
}

/** Returns `numbered(key)`, which tells apart records of one post that look alike, such as two equal drinks. */
export function countLookalikes() {
  const seen = new Map();
  return (key) => `${key} ${seen.set(key, (seen.get(key) ?? 0) + 1).get(key)}`;
}

const LONGEST_SPAN = 2 * DAY;

export const isUsableSpan = (start, end) => start > 0 && end >= start && end - start <= LONGEST_SPAN;

/** The numbers of the days whose values an item bears on. It is kept with the first. */
export function daysOf({ kind, samples = [], workout }) {
  if (workout) return [dayNumberOf(workout.start + workout.offset)];
  if (samples.length === 0) return [];
  const [{ day, start, end = start, offset }] = samples;
  if (day !== undefined) return [kind === 'sleep' ? day - 1 : day];
  // A stretch that ends early in the evening may turn out to be the start of the next night.
  if (kind === 'sleep') return [eveningOf(end + offset), eveningOf(end + offset) + 1];
  const [first, last] = [start, Math.max(start, end - 1)].map((instant) => dayNumberOf(instant + offset));
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

// Health Connect's numbers for exercise types, and words in Apple's names for them.
const WORKOUT_SIGNS = {
  walk: /^(37|79)$|walk|hik/i,
  run: /^(56|57)$|run/i,
  cycle: /^(8|9)$|cycl|bik/i,
  strength: /^(13|70|81)$|strength|weight/i,
};

export function workoutOf(type, { start, end, offset }, activeSeconds) {
  const kind = Object.keys(WORKOUT_SIGNS).find((name) => WORKOUT_SIGNS[name].test(textIn(type))) ?? 'other';
  const seconds = Math.min(Math.abs(textIn(activeSeconds)) || Infinity, end - start);
  return { kind, start, offset, seconds: Math.min(Math.round(seconds), DAY) };
}
