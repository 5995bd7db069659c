import { METRIC_NAMES } from '../metrics.js';
import { compareWindows, isFilled, variationBetweenWindows } from './compare.js';
import { FALSE_ALARM_RATE, marginOf } from './effect.js';
import { checkMap, checkQuestion, validDays } from './validDays.js';

// Each comparison gets its share of the false alarms (Bonferroni), and a lone one is still held to a stricter level.
const LEAST_SHARES = 2;

/** "What else moved": every other metric with enough valid days in both windows. */
export function findSideEffects({ metric, startDate, today, valuesByMetric, setAside }) {
  checkQuestion({ metric, startDate, today, setAside });
  checkMap('valuesByMetric', valuesByMetric);
  const compared = METRIC_NAMES.filter((other) => other !== metric && valuesByMetric[other])
    .map((other) => [other, validDays({ metric: other, startDate, today, values: valuesByMetric[other], setAside })])
    .filter(([, { baseline, test }]) => isFilled(baseline) && isFilled(test));
  const rate = FALSE_ALARM_RATE / Math.max(compared.length, LEAST_SHARES);
  return compared.map(([other, days]) => {
    const comparison = compareWindows(days);
    const moved = Math.abs(comparison.difference) > marginOf(variationBetweenWindows(other, days), rate);
    return { metric: other, ...comparison, moved };
  });
}
