import { percentOf } from './effect.js';
import { meanOf } from './validDays.js';

/** Both means and the effect; null for what a side without days leaves unknown. */
export function compareSides({ baseline, habit }) {
  const baselineMean = meanOf(baseline);
  const testMean = meanOf(habit);
  const difference = baselineMean === null || testMean === null ? null : testMean - baselineMean;
  return { baselineMean, testMean, difference, effectPct: percentOf(difference, baselineMean) };
}
