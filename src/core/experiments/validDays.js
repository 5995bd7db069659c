// Picks the days that count. Days are looked up by date, so the cost does not grow with the length of `values`.
import { daySpan } from '../days.js';
import { METRIC_NAMES, describeMetric, isValidValue } from '../metrics.js';
import { HISTORY_DAYS, MIN_VALID_DAYS, checkDay } from './design.js';

/** @typedef {{ date: string, offset: number, value: number }} ValidDay `offset` counts from the design's first date */

export function checkMap(name, map) {
  if (Object.prototype.toString.call(map) !== '[object Object]') throw new TypeError(`${name} must be a plain object.`);
}

/** The metrics that `valuesByMetric` holds, the built-in ones first. Keys that this version does not know are passed over. */
export function metricsIn(valuesByMetric) {
  checkMap('valuesByMetric', valuesByMetric);
  const keys = new Set([...METRIC_NAMES, ...Object.keys(valuesByMetric)]);
  return [...keys].filter((key) => describeMetric(key) && valuesByMetric[key]);
}

export function checkQuestion({ metric, today, setAside = [] }) {
  if (!describeMetric(metric)) {
    throw new RangeError(`Unknown metric "${metric}". Choose from: ${METRIC_NAMES.join(', ')}, rating, number.`);
  }
  checkDay('today', today);
  if (!Array.isArray(setAside)) throw new TypeError('setAside must be a list of dates.');
  setAside.forEach((day) => checkDay('Each day in setAside', day));
}

/**
 * The valid days of each side and of the `history` before them, oldest first, under the dates of their values.
 * @returns {{ history: ValidDay[], baseline: ValidDay[], habit: ValidDay[] }}
 */
export function validDays(design, { metric, today, values, setAside = [] }) {
  checkQuestion({ metric, today, setAside });
  checkMap('values', values);
  const ignored = new Set(setAside);
  const days = { history: [], baseline: [], habit: [] };
  daySpan(design.historyStart, design.lastValueDate).forEach((date, index) => {
    const value = values[date];
    if (date >= today || ignored.has(date) || !isValidValue(metric, value)) return;
    const offset = index - HISTORY_DAYS;
    days[design.days[offset - design.lag]?.side ?? 'history'].push({ date, offset, value });
  });
  return days;
}

export const hasEnoughDays = (days) => days.length >= MIN_VALID_DAYS;

export const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

/** The mean value, or null without days. Summing distances from the first keeps equal values exact. */
export function meanOf(days) {
  if (days.length === 0) return null;
  const first = days[0].value;
  return first + sumOf(days, ({ value }) => value - first) / days.length;
}
