// The user's own outcomes, and the writes that give any metric a day's value.
// Own values have record types of their own, which a version without outcomes passes over.
import { localDay, localTime } from './days.js';
import { METRICS, describeMetric, isOutcomeKey, outcomeKey } from './metrics.js';
import { editWrite } from './records/edits.js';
import { dayValueId } from './records/ids.js';

/**
 * @typedef {import('./metrics.js').Metric & {
 *   key: string, name?: string, preset?: string, unitName?: string, retired?: boolean
 * }} AccountMetric  Without a `name`, a metric or preset goes by the name in the user's language.
 */

/**
 * The built-in metrics, then the account's own outcomes in the order of their keys, retired ones included.
 * @returns {Record<string, AccountMetric>}
 */
export function metricTable(outcomeRecords) {
  const table = Object.fromEntries(Object.entries(METRICS).map(([key, row]) => [key, { ...row, key }]));
  const known = outcomeRecords.filter(({ id }) => isOutcomeKey(id)).sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const { id, data } of known) {
    const row = describeMetric(id);
    const { name, unitName, better = row.better, retired } = data;
    table[id] = { ...row, key: id, name, unitName, better, retired };
  }
  return table;
}

/** A new outcome, whose key is the write's `id`. The given `id` is any random one. */
export const outcomeWrite = ({ id, name, kind, unitName, better, night }) => ({
  type: 'outcome',
  id: outcomeKey({ kind, night, id: id.replace(/[^a-z\d]/gi, '0').slice(0, 12) }),
  data: { name, better, ...(kind === 'number' && unitName && { unitName }) },
});

/** Takes a preset into use, by its key. Saving it again leaves its edits alone. */
export const presetWrite = (key) => ({ type: 'outcome', id: key, data: {} });

export const renameWrite = (key, { name, unitName }) =>
  editWrite({ type: 'outcome', id: key }, 'words', { name: name || null, unitName: unitName || null });

export const betterWrite = (key, better) => editWrite({ type: 'outcome', id: key }, 'better', { better });

export const retireWrite = (key, retired) => editWrite({ type: 'outcome', id: key }, 'retired', { retired });

/** What it takes for a metric to be in use: a preset is made, a retired outcome comes back, the rest need nothing. */
export function inUseWrites(key, table) {
  if (table[key]?.retired) return [retireWrite(key, false)];
  return !table[key] && describeMetric(key)?.preset ? [presetWrite(key)] : [];
}

export const sampleTypeOf = (metric) => (isOutcomeKey(metric) ? 'outcomeSample' : 'healthSample');

export const typedTypeOf = (metric) => (isOutcomeKey(metric) ? 'outcomeValue' : 'correction');

/** What the user typed or tapped for a day. Without a `value` it takes that back. */
export function dayValueWrite({ metric, date, value, now = new Date() }) {
  const { daily, night } = describeMetric(metric);
  const isGrowing = daily === 'total' && !night && date >= localDay(now);
  return {
    type: typedTypeOf(metric),
    id: dayValueId(metric, date),
    data: { date, metric, value, asOf: isGrowing ? localTime(now) : undefined },
    deleted: value === undefined,
  };
}
