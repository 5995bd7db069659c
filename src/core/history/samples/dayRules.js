// How one day's samples become its value. Each rule takes `[source, samples]` pairs, the most trusted source first,
// and returns each source's part of the value, in the same order.
import { HOUR } from '../clock.js';

// Some apps write a whole day's steps as one sample. Those were not taken evenly, so they cannot be shared out by time.
const SUMMARY_LENGTH = 3 * HOUR;

const byStart = (a, b) => a.start - b.start || b.end - a.end || b.value - a.value;
const sumOf = (samples) => samples.reduce((sum, { value }) => sum + value, 0);

function secondsCovered(spans, first, start, end) {
  let seconds = 0;
  for (let index = first; index < spans.length && spans[index].start < end; index++) {
    seconds += Math.min(spans[index].end, end) - Math.max(spans[index].start, start);
  }
  return seconds;
}

function union(spans) {
  const joined = [];
  for (const { start, end } of spans.sort(byStart)) {
    const last = joined[joined.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** What a source adds to the samples already `counted`: its share for the time that they leave open. */
function fillGaps(samples, counted) {
  const covered = union(counted);
  const added = [];
  let [reach, first] = [-Infinity, 0];
  for (const sample of samples.sort(byStart)) {
    const { end } = sample;
    const start = Math.max(sample.start, reach);
    if (end <= start) continue;
    reach = end;
    while (first < covered.length && covered[first].end <= start) first++;
    const open = end - start - secondsCovered(covered, first, start, end);
    if (open === 0) continue;
    const rate = sample.value / (end - sample.start);
    const within = end - start > SUMMARY_LENGTH && counted.filter((other) => other.start >= start && other.end <= end);
    added.push({ start, end, value: within?.length ? Math.max(0, rate * (end - start) - sumOf(within)) : rate * open });
  }
  return added;
}

/** Steps and daylight: each stretch of time counts once. */
export function countTimeOnce(groups) {
  let counted = [];
  return groups.map(([, samples]) => {
    // A sample of nothing is no sign that the device was worn.
    const added = fillGaps(
      samples.filter(({ value }) => value > 0),
      counted,
    );
    counted = counted.concat(added);
    return sumOf(added);
  });
}

/** Food and drink: entries add up, but one that a second app copied (same time, same amount) counts once. */
export function addEntries(groups) {
  if (groups.length === 1) return [sumOf(groups[0][1])];
  const earlier = new Map();
  return groups.map(([, samples]) => {
    const own = new Map();
    const added = samples.filter(({ start, value }) => {
      const key = `${start} ${value.toFixed(1)}`;
      own.set(key, (own.get(key) ?? 0) + 1);
      if (own.get(key) <= (earlier.get(key) ?? 0)) return false;
      earlier.set(key, own.get(key));
      return true;
    });
    return sumOf(added);
  });
}

/** Readings: the mean of the most trusted source alone, since devices measure these in different ways. */
export const meanOfFirst = ([[, samples]]) => [sumOf(samples) / samples.length];
