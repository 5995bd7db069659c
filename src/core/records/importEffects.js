// What an import would do to days that already have a value, found by the rules that show them.
import { dailyReadings } from '../dailyValues.js';

// Later than any record, as the writes will be once they are saved.
const NOT_YET_SAVED = '9999';

const sizeOf = ({ before, after }) => Math.abs(after - before) / (Math.max(before, after) || 1);

/**
 * `{ replaced, added }`, each a list of `{ metric, date, before, after }` with the largest change first. In `added`,
 * the imported amount comes on top of what the user logged in the app.
 */
export function importEffects({ held, writes }) {
  const [replaced, added] = [[], []];
  const now = dailyReadings(held);
  const overlapping = writes.filter(({ data }) => now[data.metric]?.[data.date]);
  const then = dailyReadings([...held, ...overlapping.map((write) => ({ ...write, updatedAt: NOT_YET_SAVED }))]);
  for (const { data } of overlapping) {
    const { metric, date } = data;
    const [was, becomes] = [now[metric][date], then[metric][date]];
    if (!becomes || Math.abs(becomes.value - was.value) < 0.001) continue;
    (becomes.entries > 0 ? added : replaced).push({ metric, date, before: was.value, after: becomes.value });
  }
  const largestFirst = (a, b) => sizeOf(b) - sizeOf(a);
  return { replaced: replaced.sort(largestFirst), added: added.sort(largestFirst) };
}

/** `days` without the values that `effects` name. */
export function withoutEffects(days, effects) {
  const kept = { ...days };
  for (const { metric, date } of effects) {
    const { [metric]: _, ...others } = kept[date];
    kept[date] = others;
  }
  return kept;
}
