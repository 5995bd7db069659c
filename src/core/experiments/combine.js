import { NO_EVIDENCE, percentOf, weighEvidence } from './effect.js';
import { sumOf } from './validDays.js';
import { decideVerdict } from './verdict.js';

const NO_FIGURES = { baselineMean: null, testMean: null, difference: null, effectPct: null };
const NO_ROUNDS = { design: null, direction: null, ...NO_FIGURES, verdict: null, reason: null, ...NO_EVIDENCE };

/** Each round's share of the pooled result, by its precision. Ratios keep tiny units from overflowing. */
function sharesOf(rounds) {
  const precisions = rounds.map(({ variation }) => (rounds[0].variation.standardError / variation.standardError) ** 2);
  const total = sumOf(precisions, (precision) => precision);
  return precisions.map((precision) => precision / total);
}

function poolVariations(rounds, shares) {
  const { variation: latest } = rounds.at(-1);
  if (rounds.length === 1) return latest;
  // Welch–Satterthwaite.
  const doubts = rounds.map(({ variation }, index) => shares[index] ** 2 / variation.degreesOfFreedom);
  return {
    ...latest,
    standardError: latest.standardError * Math.sqrt(shares.at(-1)),
    degreesOfFreedom: 1 / sumOf(doubts, (doubt) => doubt),
  };
}

function pool(rounds) {
  if (rounds.length === 0) return { rounds: 0, ...NO_ROUNDS };
  const shares = sharesOf(rounds);
  const weighted = (field) => rounds.reduce((sum, round, index) => sum + shares[index] * round[field], 0);
  const [baselineMean, testMean, difference] = ['baselineMean', 'testMean', 'difference'].map(weighted);
  const { design, direction } = rounds.at(-1);
  const figures = { direction, baselineMean, testMean, difference, effectPct: percentOf(difference, baselineMean) };
  return {
    rounds: rounds.length,
    design: rounds.every((round) => round.design === design) ? design : 'mixed',
    ...figures,
    ...decideVerdict(figures),
    ...weighEvidence({ ...figures, variation: poolVariations(rounds, shares) }),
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
