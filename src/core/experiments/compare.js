import { percentOf } from './effect.js';
import { usualVariation } from './usualVariation.js';
import { meanOf } from './validDays.js';
import { MIN_VALID_DAYS } from './windows.js';

export const isFilled = (days) => days.length >= MIN_VALID_DAYS;

/** Both means and the effect; null for what an empty window leaves unknown. */
export function compareWindows({ baseline, test }) {
  const baselineMean = meanOf(baseline);
  const testMean = meanOf(test);
  const difference = baselineMean === null || testMean === null ? null : testMean - baselineMean;
  return { baselineMean, testMean, difference, effectPct: percentOf(difference, baselineMean) };
}

export const variationBetweenWindows = (metric, days) => usualVariation(metric, days, days.baseline, days.test);
