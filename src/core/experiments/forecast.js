// What a round that has not run yet could show, from the days before it.
import { METRICS } from '../metrics.js';
import { planCoinFlips } from './coinFlips.js';
import { SIDE_DAYS, designOf } from './design.js';
import { marginOf, percentOf, usualLimit } from './effect.js';
import { usualVariation } from './usualVariation.js';
import { isFilled, meanOf, validDays } from './validDays.js';
import { reachesThreshold, resolveDirection } from './verdict.js';

const CHANCE_OF_FINDING = 0.8;
const MOSTLY_DRIFT = 0.6;

function sidesOf(design) {
  const offsets = (wanted) => design.days.flatMap(({ side }, offset) => (side === wanted ? [{ offset }] : []));
  return [offsets('baseline'), offsets('habit')];
}

// Plans differ too little in precision to matter, so one stands for all.
function wholeRound(kind) {
  const startDate = '2024-01-01';
  const habitDays = kind === 'coin_flip' ? planCoinFlips({ startDate, seed: 1 }) : null;
  return sidesOf(designOf({ startDate, habitDays }));
}

const WHOLE_ROUNDS = { before_after: wholeRound('before_after'), coin_flip: wholeRound('coin_flip') };

const followsSingleDays = (metric) => METRICS[metric].pattern.drift < MOSTLY_DRIFT;

/** The better design for another round, with the standard error that it would have. */
export function nextRoundOf(metric, days) {
  const design = followsSingleDays(metric) ? 'coin_flip' : 'before_after';
  return { design, standardError: usualVariation(metric, days, ...WHOLE_ROUNDS[design]).standardError };
}

/** Whether a habit could move the metric from one day to the next. `values` and `today` are read for an own number. */
export const suitsCoinFlips = ({ metric }) => followsSingleDays(metric);

function isThresholdReachable(metric, direction, baselineMean) {
  const [floor, ceiling] = METRICS[metric].valid;
  const room = direction === 'down' ? baselineMean - floor : ceiling - baselineMean;
  return room > 0 && (baselineMean === 0 || reachesThreshold(100 * (room / baselineMean)));
}

/**
 * The change that this person's data would reveal four times in five: before and after, and under `coinFlip` in a
 * coin-flip round where that suits the metric. Until the baseline has enough valid days, the latest 14 valid days
 * stand in for it. Without `today`, every day before the start counts as over.
 */
export function forecastExperiment({ metric, startDate, values, today = startDate, direction }) {
  const { baseline } = validDays(designOf({ startDate }), { metric, today, values });
  const wanted = resolveDirection(metric, direction);
  const known = validDays(designOf({ startDate: today < startDate ? today : startDate }), { metric, today, values });
  const past = [...known.history, ...known.baseline];
  const recent = isFilled(known.baseline) ? known.baseline : past.slice(-SIDE_DAYS);
  const baselineMean = meanOf(isFilled(baseline) ? baseline : recent);
  const level = {
    baselineDays: baseline.length,
    baselineMean,
    thresholdReachable: baselineMean === null ? null : isThresholdReachable(metric, wanted, baselineMean),
  };
  if (!isFilled(recent)) return { ...level, detectable: null, detectablePct: null, coinFlip: null };

  function detectableIn(sides) {
    const variation = usualVariation(metric, { history: past.slice(0, -recent.length), baseline: recent }, ...sides);
    const detectable = marginOf(variation) + usualLimit(variation, CHANCE_OF_FINDING);
    return { detectable, detectablePct: percentOf(detectable, baselineMean) };
  }

  // The habit's days are expected to have the gaps that the baseline has.
  const withSameGaps = [baseline, baseline.map(({ offset }) => ({ offset: offset + SIDE_DAYS }))];
  return {
    ...level,
    ...detectableIn(isFilled(baseline) && today >= startDate ? withSameGaps : WHOLE_ROUNDS.before_after),
    coinFlip: followsSingleDays(metric) ? detectableIn(WHOLE_ROUNDS.coin_flip) : null,
  };
}
