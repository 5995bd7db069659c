// Merges a post into the items that are kept for each day, and works out anew the days that it touches.
import { clockIn, dayNumberOf, dayText } from '../history/clock.js';
import { daysFromSamples } from '../history/samples/daysFromSamples.js';
import { METRICS } from '../metrics.js';
import { sampleId } from '../records/ids.js';
import { countingSample, layerOver } from '../records/samples.js';
import { FEED_LIMITS, ID_KEY, daysOf, supersedes } from './items.js';

/**
 * What is kept of one metric, or of workouts, for one day.
 * @typedef {object} FeedDay
 * @property {string} kind
 * @property {number} day Days since 1970.
 * @property {Record<string, object>} items FeedItems by key, without that and their kind.
 * @property {boolean} [waiting] Its total is whole as soon as a post from a later day arrives.
 * @property {string} [written] The value last written, so that one which the user has removed stays removed.
 */

const ORIGIN = 'feed';
// An item is kept with the first of its days, and has at most three.
const REACH = 2;

const tooLarge = (what) => Object.assign(new Error(`The post holds too many ${what}.`), { code: 'too_large' });

/** Returns the days that changed, and the workouts that were replaced or deleted. */
function mergeItems(kind, items, days, takenDay) {
  const homes = new Map();
  for (const { day, items: kept } of days.values()) for (const key in kept) homes.set(key, day);
  const [touched, replaced] = [new Set(), []];
  function dayAt(day) {
    if (!days.has(day)) days.set(day, { kind, day, items: {}, isNew: true });
    touched.add(days.get(day));
    return days.get(day);
  }

  for (const { kind: _, key, ...item } of items) {
    const held = days.get(homes.get(key))?.items[key];
    if (!supersedes(item, held)) continue;
    if (held) {
      delete dayAt(homes.get(key)).items[key];
      daysOf({ kind, ...held }).forEach(dayAt);
      if (held.workout) replaced.push(held.workout);
    }
    const [home = homes.get(key) ?? takenDay, ...others] = daysOf({ kind, ...item });
    dayAt(home).items[key] = item;
    others.forEach(dayAt);
    homes.set(key, home);
  }
  return { touched, replaced };
}

// Of totals for a whole day, one taken after it beats the others, and then the later.
function samplesOf(metric, { items }) {
  return Object.values(items).flatMap(({ samples = [], whole, order }) =>
    samples.map((sample) => {
      if (sample.day === undefined) return { metric, ...sample };
      const isMean = METRICS[metric].daily === 'mean';
      return { metric, ...sample, version: isMean ? order[0] : Number(Boolean(whole)) };
    }),
  );
}

/** A day whose samples have been dropped goes on from its stored value, so that one late sample cannot replace it. */
function resumeFrom({ metric, value, source, partial }, feedDay) {
  const sample = { value, source, day: feedDay.day + (metric === 'sleep' ? 1 : 0) };
  feedDay.items.earlier = { order: [0], samples: [sample], whole: !partial };
}

function markPartial(feedDay, takenDay) {
  const { kind, day, items } = feedDay;
  if (kind === 'sleep' || METRICS[kind].daily === 'mean') return false;
  const counted = Object.values(items).filter(({ samples }) => samples);
  const hasOnlyTotals = counted.length > 0 && counted.every(({ whole }) => whole !== undefined);
  const partial = !counted.some(({ whole }) => whole) && (hasOnlyTotals || day >= takenDay);
  feedDay.waiting = partial && !hasOnlyTotals;
  return partial;
}

function valueWrites(metric, { days, touched }, { held, takenDay, timeZone }) {
  const ownId = (day) => sampleId(metric, dayText(day), ORIGIN);
  const [own, others] = [new Map(), new Map()];
  for (const record of held.filter(({ data }) => data.metric === metric)) {
    if (record.id.endsWith(`_${ORIGIN}`)) own.set(record.id, record);
    else others.set(record.data.date, countingSample(others.get(record.data.date), record));
  }
  const near = new Set();
  for (const feedDay of touched) {
    if (feedDay.isNew && own.has(ownId(feedDay.day))) resumeFrom(own.get(ownId(feedDay.day)).data, feedDay);
    for (let step = -REACH; step <= 1; step += 1)
      if (days.has(feedDay.day + step)) near.add(days.get(feedDay.day + step));
  }
  const samples = [...near].flatMap((feedDay) => samplesOf(metric, feedDay));
  const found = daysFromSamples(samples, { timeZone, today: '2199-12-31' });

  return [...touched].flatMap((feedDay) => {
    const [date, id] = [dayText(feedDay.day), ownId(feedDay.day)];
    const value = found.days[date]?.[metric];
    const partial = markPartial(feedDay, takenDay) || undefined;
    const reading = value === undefined ? undefined : { value, source: found.sources[date][metric], partial };
    if (JSON.stringify(reading) === feedDay.written) return [];
    feedDay.written = JSON.stringify(reading);
    const data = { date, metric, ...reading, layer: layerOver(others.get(date)) };
    return { type: 'healthSample', id, data, deleted: !reading };
  });
}

// Its id is the one that the watch companion gives a workout, so one that comes both ways counts once.
function workoutWrite({ start, offset, ...rest }) {
  const data = { date: dayText(dayNumberOf(start + offset)), start: new Date(start * 1000).toISOString(), ...rest };
  return { type: 'workout', id: String(start * 1000), data: { ...data, source: 'phone' } };
}

function workoutWrites({ touched, replaced }, deletedIds) {
  const standing = [...touched].flatMap(({ items }) => Object.values(items).flatMap(({ workout }) => workout ?? []));
  const writes = new Map(replaced.map(workoutWrite).map((write) => [write.id, { ...write, deleted: true }]));
  for (const write of standing.map(workoutWrite)) writes.set(write.id, write);
  return [...writes.values()].filter(({ id }) => !deletedIds.has(id));
}

function spanOfDays(days) {
  let [from, to] = [Infinity, -Infinity];
  for (const day of days) [from, to] = [Math.min(from, day), Math.max(to, day)];
  return { from, to };
}

/**
 * `{ writes, days }`: the records to write and the FeedDays to keep. `takenAt` is that of the latest post so far.
 * `kept` reads the account: `days(kind, { from, to }?)`, `waiting(beforeDay)` as `{ kind, day }`, `samples({ from, to })`
 * as healthSample records, and `deletedWorkouts()` as ids.
 */
export async function rebuildDays(items, { timeZone, takenAt, kept }) {
  const takenDay = dayNumberOf(clockIn(timeZone)(takenAt));
  const waiting = await kept.waiting(takenDay);
  const merges = new Map();
  for (const kind of new Set([...items, ...waiting].map((one) => one.kind))) {
    const own = items.filter((item) => item.kind === kind);
    const ending = waiting.filter((one) => one.kind === kind).map(({ day }) => day);
    const { from, to } = spanOfDays([...own.flatMap(daysOf), ...ending]);
    // An edit may have moved a record with an id from any other day.
    const span = own.some(({ key }) => key.startsWith(ID_KEY)) ? undefined : { from: from - REACH - 1, to: to + REACH };
    const days = new Map((await kept.days(kind, span)).map((feedDay) => [feedDay.day, feedDay]));
    const merge = mergeItems(kind, own, days, takenDay);
    for (const day of ending) merge.touched.add(days.get(day));
    merges.set(kind, { days, ...merge });
  }

  const days = [...merges.values()].flatMap(({ touched }) => [...touched]);
  if (days.length === 0) return { writes: [], days };
  if (days.length > FEED_LIMITS.daysInPost) throw tooLarge('days. Send a shorter period');
  if (days.some((one) => Object.keys(one.items).length > FEED_LIMITS.itemsInDay)) {
    throw tooLarge('samples for one day. Group them by the minute or the day');
  }
  const { from, to } = spanOfDays(days.map(({ day }) => day));
  const held = await kept.samples({ from: dayText(from), to: dayText(to) });
  const deletedIds = new Set(merges.has('workout') ? await kept.deletedWorkouts() : []);
  const writes = [...merges].flatMap(([kind, merge]) =>
    kind === 'workout' ? workoutWrites(merge, deletedIds) : valueWrites(kind, merge, { held, takenDay, timeZone }),
  );
  return { writes, days: days.map(({ isNew, ...feedDay }) => feedDay) };
}
