// Turns records into one value for each metric and day. Missing is never zero: a day without data has no entry.
import { METRIC_NAMES, isValidValue } from './metrics.js';
import { countingSample } from './records/samples.js';

export const SOURCE_TYPED = 'typed';
export const SOURCE_LOGGED = 'logged';
export const SOURCE_WATCH = 'watch';

export const VALUE_TYPES = ['healthSample', 'correction', 'sleepRecord', 'intakeLog', 'meal'];

export const sumItems = (items, field) => items.reduce((sum, item) => sum + (item[field] ?? 0), 0);

function logsIn({ type, data }) {
  if (type === 'intakeLog') return [[data.kind, data.amount]];
  if (type !== 'meal' || data.status !== 'approved') return [];
  return Object.entries({ calories: 'kcal', sugar: 'sugarG' })
    .filter(([, field]) => data.items.some((item) => item[field] !== undefined))
    .map(([metric, field]) => [metric, sumItems(data.items, field)]);
}

function gather(records) {
  const parts = Object.fromEntries(METRIC_NAMES.map((metric) => [metric, {}]));
  const partsOf = (metric, date) => (parts[metric][date] ??= { logged: 0, entries: 0 });
  for (const record of records) {
    const { type, data } = record;
    if (type === 'healthSample') {
      const day = partsOf(data.metric, data.date);
      day.sample = countingSample(day.sample, record);
      day.measured = day.sample.data;
    }
    if (type === 'correction') partsOf(data.metric, data.date).typed = data.value;
    if (type === 'sleepRecord') partsOf('sleep', data.date)[data.source] = data.durationMin;
    for (const [metric, amount] of logsIn(record)) {
      const day = partsOf(metric, data.date);
      day.logged += amount;
      day.entries += 1;
    }
  }
  return parts;
}

function settleSleep({ measured, watch, typed, manual }) {
  if (isValidValue('sleep', measured?.value)) return { value: measured.value, source: measured.source, measured: true };
  if (watch !== undefined) return { value: watch, source: SOURCE_WATCH, measured: true };
  return { value: typed ?? manual, source: SOURCE_TYPED };
}

function settleOther({ measured, typed, logged, entries }) {
  if (typed !== undefined) return { value: typed, source: SOURCE_TYPED };
  if (entries > 0) return { value: logged + (measured?.value ?? 0), source: SOURCE_LOGGED, entries };
  return { value: measured.value, source: measured.source, measured: true, ...(measured.partial && { partial: true }) };
}

/**
 * metric → date → `{ value, source, measured?, partial?, entries? }`, from records that are not deleted.
 * Sleep stands under its evening's date.
 */
export function dailyReadings(records) {
  const readings = gather(records);
  for (const [metric, days] of Object.entries(readings)) {
    const settle = metric === 'sleep' ? settleSleep : settleOther;
    for (const date of Object.keys(days)) {
      days[date] = settle(days[date]);
      if (days[date].value === undefined) delete days[date];
    }
  }
  return readings;
}

/** One metric's readings without totals that were read before their day was over. */
export const wholeDays = (days) => Object.fromEntries(Object.entries(days).filter(([, { partial }]) => !partial));

/** date → number, for one metric's whole days. */
export const valuesOf = (days) =>
  Object.fromEntries(Object.entries(wholeDays(days)).map(([date, { value }]) => [date, value]));
