// Turns records into one value for each metric and day. Missing is never zero: a day without data has no entry.
import { METRIC_NAMES, describeMetric, isKnownMetric, isValidValue } from './metrics.js';
import { countingSample } from './records/samples.js';

/**
 * @typedef {object} Reading
 * @property {number} value
 * @property {string} source
 * @property {boolean} [measured]
 * @property {boolean} [partial]  A total that was read or typed before its day was over.
 * @property {number} [entries]  How many logged entries it holds.
 */

export const SOURCE_TYPED = 'typed';
export const SOURCE_LOGGED = 'logged';
export const SOURCE_WATCH = 'watch';

/** The record types that give built-in metrics their values, and those that give own outcomes theirs. */
export const VALUE_TYPES = ['healthSample', 'correction', 'sleepRecord', 'intakeLog', 'meal'];
export const OUTCOME_VALUE_TYPES = ['outcomeSample', 'outcomeValue'];

// People without a device type their total in the evening, and that must count as their day.
const TYPED_WHOLE_FROM = '18:00';

const MEAL_FIELDS = { calories: 'kcal', sugar: 'sugarG' };

export const sumItems = (items, field) => items.reduce((sum, item) => sum + (item[field] ?? 0), 0);

function gather(records, keys) {
  const parts = {};
  for (const key of [...METRIC_NAMES, ...keys]) parts[key] = {};

  // What this version does not know goes into parts that nobody reads.
  function partsOf(metric, date) {
    const empty = { logged: 0, entries: 0, changedAt: '' };
    if (!isKnownMetric(metric)) return empty;
    parts[metric] ??= {};
    parts[metric][date] ??= empty;
    return parts[metric][date];
  }
  function touch(metric, { data, updatedAt }) {
    const day = partsOf(metric, data.date);
    if (updatedAt > day.changedAt) day.changedAt = updatedAt;
    return day;
  }
  function log(metric, amount, record) {
    if (!describeMetric(metric)?.logged) return;
    const day = touch(metric, record);
    day.logged += amount;
    day.entries += 1;
  }

  for (const record of records) {
    const { type, data } = record;
    if (type === 'healthSample' || type === 'outcomeSample') {
      const day = touch(data.metric, record);
      day.sample = countingSample(day.sample, record);
    } else if (type === 'correction' || type === 'outcomeValue') {
      partsOf(data.metric, data.date).typed = record;
    } else if (type === 'sleepRecord' && (data.source === 'watch' || data.source === 'manual')) {
      partsOf('sleep', data.date)[data.source] = data.durationMin;
    } else if (type === 'intakeLog') {
      log(data.kind, data.amount, record);
    } else if (type === 'meal' && data.status === 'approved') {
      for (const [metric, field] of Object.entries(MEAL_FIELDS)) {
        if (data.items.some((item) => item[field] !== undefined)) log(metric, sumItems(data.items, field), record);
      }
    }
  }
  return parts;
}

function measuredFirst(metric, { sample, watch, typed, manual }) {
  const measured = sample?.data;
  if (isValidValue(metric, measured?.value)) return { value: measured.value, source: measured.source, measured: true };
  if (watch !== undefined) return { value: watch, source: SOURCE_WATCH, measured: true };
  const value = typed?.data.value ?? manual;
  return value === undefined ? undefined : { value, source: SOURCE_TYPED };
}

function recorded({ sample, logged, entries }) {
  const measured = sample?.data;
  const part = measured?.partial && { partial: true };
  if (entries > 0) return { value: logged + (measured?.value ?? 0), source: SOURCE_LOGGED, entries, ...part };
  return measured && { value: measured.value, source: measured.source, measured: true, ...part };
}

function typedFirst(day) {
  const reading = recorded(day);
  if (!day.typed) return reading;
  const { value, asOf } = day.typed.data;
  if (!asOf) return { value, source: SOURCE_TYPED };
  // A total typed on its own day says "at least this much", so it gives way to a later count that reaches it.
  const isLater = (day.sample && !day.sample.data.partial) || day.changedAt > day.typed.updatedAt;
  if (isLater && reading.value >= value) return reading;
  return { value, source: SOURCE_TYPED, ...(asOf < TYPED_WHOLE_FROM && { partial: true }) };
}

/**
 * metric → date → reading, from records that are not deleted. A night stands under its evening's date.
 * It has every built-in metric, each own outcome that has a value, and those in `keys`.
 * @returns {Record<string, Record<string, Reading>>}
 */
export function dailyReadings(records, keys = []) {
  const readings = gather(records, keys);
  for (const [metric, days] of Object.entries(readings)) {
    const measuredWins = describeMetric(metric)?.measuredWins;
    for (const date of Object.keys(days)) {
      days[date] = measuredWins ? measuredFirst(metric, days[date]) : typedFirst(days[date]);
      if (!days[date]) delete days[date];
    }
  }
  return readings;
}

/** One metric's readings without part days. */
export const wholeDays = (days = {}) => Object.fromEntries(Object.entries(days).filter(([, { partial }]) => !partial));

/** date → number, for one metric's whole days. */
export const valuesOf = (days) =>
  Object.fromEntries(Object.entries(wholeDays(days)).map(([date, { value }]) => [date, value]));
