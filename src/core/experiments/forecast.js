// What a round that has not run yet could show, from the days before it.
import { LAST_DAY } from '../days.js';
import { describeMetric } from '../metrics.js';
import { planCoinFlips } from './coinFlips.js';
import { SIDE_DAYS, designOf } from './design.js';
import { marginOf, percentOf, usualLimit } from './effect.js';
import { learnUsual, variationBetween } from './usualVariation.js';
import { hasEnoughDays, meanOf, sumOf, validDays } from './validDays.js';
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

/** A built-in metric or a rating is known to follow single days or not. For a number, the person's own days decide. */
function followsSingleDays(metric, { patterns }) {
  const { kind, pattern } = describeMetric(metric);
  if (kind !== 'number') return pattern.drift < 1;
  return sumOf(patterns, ({ drift, probability }) => (drift > MOSTLY_DRIFT ? probability : 0)) < 0.5;
}

/** The better design for another round, with the variation that it would have. */
export function nextRoundOf(metric, usual) {
  const design = followsSingleDays(metric, usual) ? 'coin_flip' : 'before_after';
  const variation = variationBetween(usual, ...WHOLE_ROUNDS[design]);
  return { design, ...variation, ...(design === 'coin_flip' && { recurrence: 0 }) };
}

/** The valid days before `date`, with the latest 14 standing in for a baseline that has too few. */
function daysBefore(date, question) {
  const known = validDays(designOf({ startDate: date }), question);
  if (hasEnoughDays(known.baseline)) return { history: known.history, baseline: known.baseline };
  const past = [...known.history, ...known.baseline];
  return { history: past.slice(0, -SIDE_DAYS), baseline: past.slice(-SIDE_DAYS) };
}

/** Whether a habit could move the metric from one day to the next. `values` and `today` matter for a number alone. */
export function suitsCoinFlips({ metric, values = {}, today = LAST_DAY }) {
  return followsSingleDays(metric, learnUsual(metric, daysBefore(today, { metric, today, values })));
}

function isThresholdReachable(metric, direction, baselineMean) {
  const [floor, ceiling] = describeMetric(metric).valid;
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
  const past = daysBefore(today < startDate ? today : startDate, { metric, today, values });
  const baselineMean = meanOf(hasEnoughDays(baseline) ? baseline : past.baseline);
  const level = {
    baselineDays: baseline.length,
    baselineMean,
    thresholdReachable: baselineMean === null ? null : isThresholdReachable(metric, wanted, baselineMean),
  };
  if (!hasEnoughDays(past.baseline)) return { ...level, detectable: null, detectablePct: null, coinFlip: null };

  const usual = learnUsual(metric, past);
  function detectableIn(sides) {
    const variation = variationBetween(usual, ...sides);
    const detectable = marginOf(variation) + usualLimit(variation, CHANCE_OF_FINDING);
    return { detectable, detectablePct: percentOf(detectable, baselineMean) };
  }

  // The habit's days are expected to have the gaps that the baseline has.
  const withSameGaps = [baseline, baseline.map(({ offset }) => ({ offset: offset + SIDE_DAYS }))];
  return {
    ...level,
    ...detectableIn(hasEnoughDays(baseline) && today >= startDate ? withSameGaps : WHOLE_ROUNDS.before_after),
    coinFlip: followsSingleDays(metric, usual) ? detectableIn(WHOLE_ROUNDS.coin_flip) : null,
  };
}
