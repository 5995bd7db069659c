// A difference from the baseline, with its range and what the range shows.
import { cdf as studentCdf, inv as studentQuantile } from 'jstat-esm/lib/distribution/studentt.js';

export const FALSE_ALARM_RATE = 0.05;

export const NO_EVIDENCE = { range: null, evidence: null, chance: null, variation: null };

/** `amount` as a percentage of the baseline mean. A zero baseline has none. */
export function percentOf(amount, baselineMean) {
  const percent = 100 * (amount / baselineMean);
  return amount !== null && Number.isFinite(percent) ? percent : null;
}

/** The amount that usual variation stays under with this probability. */
export const usualLimit = ({ standardError, degreesOfFreedom }, probability) =>
  standardError * studentQuantile(probability, degreesOfFreedom);

/** How far a difference must be from zero for usual variation to reach it only at `rate`. */
export const marginOf = (variation, rate = FALSE_ALARM_RATE) => usualLimit(variation, 1 - rate / 2);

/** How often usual variation alone gives a difference this large, either way. */
export const chanceOf = (difference, { standardError, degreesOfFreedom }) =>
  Math.min(1, 2 * studentCdf(-Math.abs(difference) / standardError, degreesOfFreedom));

/** `variation.limits` are the least and the most that a mean can be, where the range stops. */
export function weighEvidence({ difference, baselineMean, variation }) {
  const margin = marginOf(variation);
  const [floor, ceiling] = variation.limits;
  const low = Math.max(difference - margin, Math.min(floor - baselineMean, difference, 0));
  const high = Math.min(difference + margin, Math.max(ceiling - baselineMean, difference, 0));
  return {
    range: { lowPct: percentOf(low, baselineMean), highPct: percentOf(high, baselineMean), low, high },
    evidence: Math.abs(difference) > margin ? 'beyond_usual' : 'within_usual',
    chance: chanceOf(difference, variation),
    variation,
  };
}
