// A metric over a stretch of days, as its chart shows it.
import { daySpan } from './days.js';
import { describeMetric, isValidValue } from './metrics.js';

const WEEK = 7;

function meanOf(points) {
  const known = points.filter(({ y }) => y !== null);
  return known.length > 0 ? known.reduce((sum, { y }) => sum + y, 0) / known.length : null;
}

/**
 * Points for each of the `wholeDays`, the `partDays` and the means of `weeks`, which are counted back from `to`.
 * `x` counts days from `from`, and a null `y` is a gap. Part days are in no mean. `days` are one metric's `dailyReadings`.
 */
export function trendOf({ metric, days, from, to, today }) {
  const isTotal = describeMetric(metric).daily === 'total';
  const partDays = [];
  const wholeDays = daySpan(from, to).map((date, x) => {
    const reading = days[date];
    const isPart = reading && (reading.partial || (isTotal && date >= today));
    if (isPart) partDays.push({ x, y: reading.value });
    return { x, y: !isPart && isValidValue(metric, reading?.value) ? reading.value : null };
  });

  const weeks = [];
  for (let end = wholeDays.length; end > 0; end -= WEEK) {
    const start = Math.max(0, end - WEEK);
    weeks.unshift({ x: (start + end - 1) / 2, y: meanOf(wholeDays.slice(start, end)) });
  }
  const dayCount = wholeDays.filter(({ y }) => y !== null).length;
  return { wholeDays, partDays, weeks, dayCount, mean: meanOf(wholeDays) };
}
