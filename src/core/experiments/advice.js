// One piece of advice from a result's own figures.
import { poolVariations } from './combine.js';
import { marginOf, percentOf, usualLimit } from './effect.js';
import { reachesThreshold } from './verdict.js';

// A round takes four weeks, and few people would give one question more than a season.
const MOST_ROUNDS_WORTH_IT = 3;
const MOST_ROUNDS_COUNTED = 50;
const PROBABLY = 2 / 3;

/** The rounds after which the pooled range would probably leave out zero, if the change seen is real. */
function roundsToSettle({ difference, variation }) {
  const [margin, luck] = [marginOf(variation), usualLimit(variation, PROBABLY)];
  for (let count = 1; count <= MOST_ROUNDS_COUNTED; count += 1) {
    const pooled = poolVariations([variation, ...Array(count).fill(variation.nextRound)]);
    const narrowing = Math.min(pooled.standardError / variation.standardError, 1);
    // Only the new rounds' share of the pooled figure is still left to luck.
    if (Math.abs(difference) >= narrowing * (margin + luck * Math.sqrt(1 - narrowing ** 2))) return count;
  }
  return null;
}

/** Whether even the range's best end stays short of the 5 % that the verdict asks for. */
function rulesOutGain({ range, direction, baselineMean }) {
  const bestGain = direction === 'up' ? range.high : -range.low;
  const bestPct = percentOf(bestGain, baselineMean);
  return bestGain <= 0 || (bestPct !== null && !reachesThreshold(bestPct));
}

/** Whether coin-flip rounds alone show a change beyond the usual, and the same way as the whole result. */
export function showsCause(result) {
  const flipped = result.design === 'coin_flip' ? result : result.coinFlips;
  return [result, flipped].every((one) => one?.evidence === 'beyond_usual' && one.difference * result.difference > 0);
}

/**
 * What to do after a result of `evaluateExperiment` or `combineRounds`; null while it has no verdict.
 *   keep         better, beyond the usual
 *   drop         `because` it is 'worse' beyond the usual, or the range leaves 'no_gain' of 5 %
 *   test_more    `rounds` more of `design` would probably settle it
 *   too_small    it would take `rounds`, too many to be worth it (null past 50)
 *   try_again    there were too few days
 */
export function adviseNext(result) {
  if (!result.verdict) return null;
  if (!result.range) return { kind: 'try_again' };
  if (result.evidence === 'beyond_usual') {
    const isBetter = result.difference > 0 === (result.direction === 'up');
    return isBetter ? { kind: 'keep' } : { kind: 'drop', because: 'worse' };
  }
  if (rulesOutGain(result)) return { kind: 'drop', because: 'no_gain' };
  const rounds = roundsToSettle(result);
  const isWorthIt = rounds !== null && rounds <= MOST_ROUNDS_WORTH_IT;
  return { kind: isWorthIt ? 'test_more' : 'too_small', rounds, design: result.variation.nextRound.design };
}
