import { NO_EVIDENCE, percentOf, weighEvidence } from './effect.js';
import { sumOf } from './validDays.js';

// Welch–Satterthwaite, for the mean of independent differences.
function poolVariations(variations) {
  if (variations.length === 1) return variations[0];
  const variance = sumOf(variations, ({ standardError }) => standardError ** 2);
  const doubt = sumOf(variations, ({ standardError, freedom }) => (standardError ** 2 / variance) ** 2 / freedom);
  return { standardError: Math.sqrt(variance) / variations.length, freedom: 1 / doubt };
}

/**
 * Pools results of `evaluateExperiment`, leaving out those that are unfinished or have too few days.
 * Rounds weigh the same: they come from one person, so one that looks steadier is mostly luckier.
 */
export function combineRounds(results) {
  if (!Array.isArray(results)) throw new TypeError('combineRounds needs a list of results of evaluateExperiment.');
  const pooled = results.filter((result) => result?.variation);
  const rounds = pooled.length;
  if (rounds === 0) return { rounds, baselineMean: null, difference: null, effectPct: null, ...NO_EVIDENCE };
  const baselineMean = sumOf(pooled, (round) => round.baselineMean) / rounds;
  const difference = sumOf(pooled, (round) => round.difference) / rounds;
  const variation = poolVariations(pooled.map((round) => round.variation));
  return {
    rounds,
    baselineMean,
    difference,
    effectPct: percentOf(difference, baselineMean),
    ...weighEvidence({ difference, baselineMean, variation }),
  };
}
