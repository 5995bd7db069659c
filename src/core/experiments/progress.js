// Whether an experiment can still gather its ten valid days in each window.
import { daySpan, shiftDay } from '../days.js';
import { isValidValue } from '../metrics.js';
import { MIN_VALID_DAYS, WINDOW_DAYS, windowsOf } from './windows.js';

/** How many more days of a span may be missed. Negative once ten is out of reach. */
export function spareDays({ metric, from, to, today, values, setAside = [] }) {
  const canCount = (date) => !setAside.includes(date) && (date >= today || isValidValue(metric, values[date]));
  return daySpan(from, to).filter(canCount).length - MIN_VALID_DAYS;
}

export function spareBaselineDays({ startDate, ...rest }) {
  const { baselineStart, baselineEnd } = windowsOf(startDate);
  return spareDays({ ...rest, from: baselineStart, to: baselineEnd });
}

/** The first start from today on whose baseline can reach ten days, if each day until then is recorded. */
export const earliestStart = ({ metric, today, values }) =>
  daySpan(today, shiftDay(today, MIN_VALID_DAYS)).find(
    (startDate) => spareBaselineDays({ metric, startDate, today, values }) >= 0,
  );

/** The start that leaves a whole baseline off the habit, if the habit stops today. */
export const startAfterBreak = (today) => shiftDay(today, WINDOW_DAYS);
