// Turns a file's cells into one value for each day. Rows that something sets apart, such as a time or a meal, are
// parts of their day. Other rows for one date must agree, or none of them is believed.
import { METRICS, isEnterable } from '../../metrics.js';
import { isNoReading } from '../Findings.js';
import { findNights } from '../samples/nights.js';

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

const skipAll = (entries, reason, findings) => entries.forEach(({ place }) => findings.skip(reason, place));

/** One entry for each part of the day, or none if two rows disagree. */
function distinctParts(entries, findings) {
  // A total for the day beside its parts would count them twice, and two nights cannot be added.
  const inParts = entries.every(({ part, metric, span }) => part !== '' && (metric !== 'sleep' || span));
  const parts = groupBy(entries, ({ part }) => (inParts ? part : ''));
  if (parts.some((same) => same.some(({ value }) => Math.abs(value - same[0].value) > 1e-6))) {
    skipAll(entries, 'conflict', findings);
    return [];
  }
  for (const same of parts) skipAll(same.slice(1), 'repeated', findings);
  return parts.map(([first]) => first);
}

function problemWith({ metric, value }) {
  if (isNoReading(metric, value)) return 'no_reading';
  const possible = METRICS[metric].daily === 'mean' ? isEnterable(metric, value) : value >= 0;
  return possible ? null : 'out_of_range';
}

/** Entries are `{ day, metric, value, part, place, span? }`; `span` is `{ start, end }` for sleep with times. */
export async function mergeEntries(entries, source, { findings, pace }) {
  const usable = await pace.filter(entries, (entry) => {
    const problem = problemWith(entry);
    if (problem) findings.skip(problem, entry.place);
    return !problem;
  });
  const pieces = [];
  await pace.map(
    groupBy(usable, ({ day, metric }) => metric + day),
    (sameDay) => {
      const parts = distinctParts(sameDay, findings);
      if (parts.length === 0) return;
      const [{ day, metric, place, span }] = parts;
      if (span) {
        for (const part of parts)
          pieces.push({ ...part.span, wake: part.span.end, asleep: part.value * 60, place: part.place });
        return;
      }
      const sum = parts.reduce((total, { value }) => total + value, 0);
      findings.keep({ day, metric, value: METRICS[metric].daily === 'mean' ? sum / parts.length : sum, source, place });
    },
  );
  const { nights, naps } = findNights(pieces);
  for (const nap of naps) skipAll(nap.pieces, 'nap', findings);
  await pace.map(nights, ([day, night]) =>
    findings.keep({ day, metric: 'sleep', value: night.asleep / 60, source, place: night.pieces[0].place }),
  );
}
