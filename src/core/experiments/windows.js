import { daysFrom, shiftDay } from '../days.js';

export const WINDOW_DAYS = 14;
export const MIN_VALID_DAYS = 10;
export const HISTORY_DAYS = 84;

/** The first and last day of each window. History is the twelve weeks before the baseline. */
export const windowsOf = (startDate) => ({
  historyStart: shiftDay(startDate, -WINDOW_DAYS - HISTORY_DAYS),
  baselineStart: shiftDay(startDate, -WINDOW_DAYS),
  baselineEnd: shiftDay(startDate, -1),
  startDate,
  endDate: shiftDay(startDate, WINDOW_DAYS - 1),
});

export function phaseOn(today, startDate) {
  const elapsed = daysFrom(startDate, today);
  if (elapsed < 0) return 'scheduled';
  return elapsed < WINDOW_DAYS ? 'running' : 'completed';
}
