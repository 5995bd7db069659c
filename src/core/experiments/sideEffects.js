import { METRICS, METRIC_NAMES } from '../metrics.js';
import { compareSides } from './compare.js';
import { designOf } from './design.js';
import { FALSE_ALARM_RATE, chanceOf } from './effect.js';
import { usualVariation } from './usualVariation.js';
import { checkMap, checkQuestion, isFilled, validDays } from './validDays.js';

// Each comparison gets its share of the false alarms (Bonferroni), and a lone one is still held to a stricter level.
const LEAST_SHARES = 2;

/**
 * "What else moved": every other metric with enough valid days on both sides. `kinds` says of each own outcome in
 * `valuesByMetric` whether it is a 'rating' or a 'number'.
 */
export function findSideEffects({ metric, startDate, habitDays, today, valuesByMetric, kinds = {}, setAside }) {
  checkQuestion({ metric: kinds[metric] ?? metric, today, setAside });
  checkMap('valuesByMetric', valuesByMetric);
  const [sameDay, nextDay] = [0, 1].map((lag) => designOf({ startDate, habitDays, lag }));
  const compared = [...METRIC_NAMES, ...Object.keys(kinds)]
    .filter((other) => other !== metric && valuesByMetric[other])
    .map((other) => {
      const kind = kinds[other] ?? other;
      const design = habitDays && METRICS[kind].overnight ? nextDay : sameDay;
      return { other, kind, days: validDays(design, { metric: kind, today, values: valuesByMetric[other], setAside }) };
    })
    .filter(({ days }) => isFilled(days.baseline) && isFilled(days.habit));
  const rate = FALSE_ALARM_RATE / Math.max(compared.length, LEAST_SHARES);
  return compared.map(({ other, kind, days }) => {
    const comparison = compareSides(days);
    const chance = chanceOf(comparison.difference, usualVariation(kind, days, days.baseline, days.habit));
    return { metric: other, ...comparison, moved: chance < rate };
  });
}
