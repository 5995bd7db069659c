import { FALSE_ALARM_RATE, chanceOf, percentOf } from './effect.js';
import { learnUsual, variationOfRound } from './usualVariation.js';
import { meanOf } from './validDays.js';

/** Both means and the effect; null for what a side without days leaves unknown. */
export function compareSides({ baseline, habit }) {
  const baselineMean = meanOf(baseline);
  const testMean = meanOf(habit);
  const difference = baselineMean === null || testMean === null ? null : testMean - baselineMean;
  return { baselineMean, testMean, difference, effectPct: percentOf(difference, baselineMean) };
}

// Each comparison gets its share of the false alarms (Bonferroni), and a lone one is still held to a stricter level.
const LEAST_SHARES = 2;

/** Compares the sides of each `{ metric, kind, days }`, and says which `moved` beyond the usual for so many tries. */
export function findMoves(comparisons) {
  const rate = FALSE_ALARM_RATE / Math.max(comparisons.length, LEAST_SHARES);
  return comparisons.map(({ metric, kind, days }) => {
    const figures = compareSides(days);
    const chance = chanceOf(figures.difference, variationOfRound(kind, learnUsual(metric, days), days));
    return { metric, ...figures, moved: chance < rate };
  });
}
