// Pools the rounds of one habit, each weighted by the inverse of its variance.
import { NO_EVIDENCE, percentOf, weighEvidence } from './effect.js';
import { sumOf } from './validDays.js';
import { decideVerdict } from './verdict.js';

const NO_FIGURES = { baselineMean: null, testMean: null, difference: null, effectPct: null };
const NO_ROUNDS = { design: null, direction: null, ...NO_FIGURES, verdict: null, reason: null, ...NO_EVIDENCE };

/** Each round's share of the pooled result, by its precision. */
function sharesOf(variations) {
  const precisions = variations.map(({ standardError }) => standardError ** -2);
  const total = sumOf(precisions, Number);
  return precisions.map((precision) => precision / total);
}

/** The variation of the pooled difference of rounds in a row. The errors of neighbours go together by their `recurrence`. */
export function poolVariations(variations) {
  if (variations.length === 1) return variations[0];
  const shares = sharesOf(variations);
  let variance = 0;
  let inverseDegrees = 0;
  let sharedByLast = 0;
  variations.forEach(({ standardError, degreesOfFreedom, recurrence }, index) => {
    const error = shares[index] * standardError;
    const shared = error * Math.sqrt(recurrence);
    variance += error ** 2 + 2 * shared * sharedByLast;
    sharedByLast = shared;
    // Welch–Satterthwaite.
    inverseDegrees += shares[index] ** 2 / degreesOfFreedom;
  });
  return { ...variations.at(-1), standardError: Math.sqrt(variance), degreesOfFreedom: 1 / inverseDegrees };
}

function pool(rounds) {
  if (rounds.length === 0) return { rounds: 0, ...NO_ROUNDS };
  const variations = rounds.map(({ variation }) => variation);
  const shares = sharesOf(variations);
  const weighted = (field) => rounds.reduce((sum, round, index) => sum + shares[index] * round[field], 0);
  const [baselineMean, testMean, difference] = ['baselineMean', 'testMean', 'difference'].map(weighted);
  const { design, direction } = rounds.at(-1);
  const figures = { direction, baselineMean, testMean, difference, effectPct: percentOf(difference, baselineMean) };
  return {
    rounds: rounds.length,
    design: rounds.every((round) => round.design === design) ? design : 'mixed',
    ...figures,
    ...decideVerdict(figures),
    ...weighEvidence({ ...figures, variation: poolVariations(variations) }),
  };
}

/**
 * Pools results of `evaluateExperiment`, oldest first, leaving out those that are unfinished or have too few days.
 * People repeat the rounds that looked good, so only `coinFlips`, which pools the coin-flip rounds alone, can show a cause.
 */
export function combineRounds(results) {
  if (!Array.isArray(results)) throw new TypeError('combineRounds needs a list of results of evaluateExperiment.');
  const rounds = results.filter((result) => result?.variation);
  const flipped = rounds.filter(({ design }) => design === 'coin_flip');
  return { ...pool(rounds), coinFlips: flipped.length > 0 ? pool(flipped) : null };
}
