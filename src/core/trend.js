// A metric over a stretch of days, as its chart shows it.
import { daySpan } from './days.js';
import { describeMetric, isValidValue } from './metrics.js';

const meanOf = (values) => (values.length > 0 ? values.reduce((sum, value) => sum + value, 0) / values.length : null);

/**
 * `points` are the means of each `daysAPoint` days, counted back from `to`, at the middle of their days. `x` counts days
 * from `from`, and a null `y` is a gap. Part days are in no mean; a daily chart gets them as `partDays`.
 * `days` are one metric's `dailyReadings`.
 */
export function trendOf({ metric, days, from, to, today, daysAPoint = 1 }) {
  const isTotal = describeMetric(metric).daily === 'total';
  const partDays = [];
  const values = daySpan(from, to).map((date, x) => {
    const reading = days[date];
    const isPart = reading && (reading.partial || (isTotal && date >= today));
    if (isPart && daysAPoint === 1) partDays.push({ x, y: reading.value });
    return !isPart && isValidValue(metric, reading?.value) ? reading.value : null;
  });
  const known = (some) => some.filter((value) => value !== null);

  const points = [];
  for (let end = values.length; end > 0; end -= daysAPoint) {
    const start = Math.max(0, end - daysAPoint);
    points.unshift({ x: (start + end - 1) / 2, y: meanOf(known(values.slice(start, end))) });
  }
  return { points, partDays, dayCount: known(values).length, mean: meanOf(known(values)) };
}
