// Picks the days that count. Days are looked up by date, so the cost does not grow with the length of `values`.
import { isDay, shiftDay } from '../days.js';
import { METRIC_NAMES, isValidValue } from '../metrics.js';
import { HISTORY_DAYS, WINDOW_DAYS } from './windows.js';

function checkDay(name, day) {
  if (!isDay(day)) throw new RangeError(`${name} must be a date written as YYYY-MM-DD, but is "${day}".`);
}

export function checkMap(name, map) {
  if (Object.prototype.toString.call(map) !== '[object Object]') throw new TypeError(`${name} must be a plain object.`);
}

export function checkQuestion({ metric, startDate, today, setAside = [] }) {
  if (!METRIC_NAMES.includes(metric)) {
    throw new RangeError(`Unknown metric "${metric}". Choose from: ${METRIC_NAMES.join(', ')}.`);
  }
  checkDay('startDate', startDate);
  checkDay('today', today);
  if (!Array.isArray(setAside)) throw new TypeError('setAside must be a list of dates.');
  setAside.forEach((day) => checkDay('Each day in setAside', day));
}

/**
 * The valid days of both windows and of the `history` before them, oldest first.
 * A day is `{ date, offset, value }`, where `offset` counts from day 1.
 */
export function validDays({ metric, startDate, today, values, setAside = [] }) {
  checkQuestion({ metric, startDate, today, setAside });
  checkMap('values', values);
  const ignored = new Set(setAside);
  const span = (first, length) =>
    Array.from({ length }, (_, index) => {
      const date = shiftDay(startDate, first + index);
      return { date, offset: first + index, value: values[date] };
    }).filter(({ date, value }) => date < today && !ignored.has(date) && isValidValue(metric, value));
  return {
    history: span(-WINDOW_DAYS - HISTORY_DAYS, HISTORY_DAYS),
    baseline: span(-WINDOW_DAYS, WINDOW_DAYS),
    test: span(0, WINDOW_DAYS),
  };
}

export const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

/** The mean value, or null without days. Summing distances from the first keeps equal values exact. */
export function meanOf(days) {
  if (days.length === 0) return null;
  const first = days[0].value;
  return first + sumOf(days, ({ value }) => value - first) / days.length;
}
