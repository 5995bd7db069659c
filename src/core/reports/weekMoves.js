// Whether a week differs from the one before by more than this person's weeks do anyway.
import { shiftDay } from '../days.js';
import { findMoves } from '../experiments/compare.js';
import { HISTORY_DAYS, checkDay } from '../experiments/design.js';
import { metricsIn, validDays } from '../experiments/validDays.js';
import { readingDate } from '../score.js';

const COMPARABLE_DAYS = 4;
const TWO_WEEKS = ['baseline', 'habit'].flatMap((side) => Array(7).fill({ side }));

const twoWeeksFrom = (firstDate) => ({
  days: TWO_WEEKS,
  lag: 0,
  historyStart: shiftDay(firstDate, -HISTORY_DAYS),
  lastValueDate: shiftDay(firstDate, TWO_WEEKS.length - 1),
});

/**
 * `{ metric, baselineMean, testMean, difference, effectPct, moved }` for each metric with four valid days in the week
 * from `weekStart` and in the week before. As in the score, a day has the night that ended on it.
 */
export function findWeekMoves({ weekStart, today, valuesByMetric }) {
  checkDay('weekStart', weekStart);
  const weeks = metricsIn(valuesByMetric).map((metric) => {
    const design = twoWeeksFrom(readingDate(metric, shiftDay(weekStart, -7)));
    return { metric, days: validDays(design, { metric, today, values: valuesByMetric[metric] }) };
  });
  return findMoves(weeks.filter(({ days }) => Math.min(days.baseline.length, days.habit.length) >= COMPARABLE_DAYS));
}
