import { METRICS } from '../metrics.js';
import { compareSides } from './compare.js';
import { dayOn, designOf, phaseOf } from './design.js';
import { NO_EVIDENCE, weighEvidence } from './effect.js';
import { nextRoundOf } from './forecast.js';
import { usualVariation } from './usualVariation.js';
import { isFilled, validDays } from './validDays.js';
import { decideVerdict, resolveDirection } from './verdict.js';

export { THRESHOLD_PCT } from './verdict.js';

// Where a metric only ever drifts, an earlier round's effect dwarfs the usual change and would hide this round's.
const daysForRepeat = (metric, days) => (METRICS[metric].pattern.drift === 1 ? { ...days, history: [] } : days);

/**
 * An experiment as it stands on `today`. Means and the effect are given as soon as they are known; the verdict once
 * the last day is over; `range`, `evidence`, `chance` and `variation` (which `combineRounds` and `adviseNext` read)
 * only with enough valid days. `repeat` says that the earlier weeks hold another round.
 */
export function evaluateExperiment({ metric, startDate, habitDays, lag, today, values, direction, setAside, repeat }) {
  const design = designOf({ startDate, habitDays, lag });
  const days = validDays(design, { metric, today, values, setAside });
  const phase = phaseOf(design, today);
  const soFar = {
    design: design.kind,
    phase,
    day: phase === 'scheduled' ? null : (dayOn(design, today)?.number ?? design.length),
    endDate: design.endDate,
    direction: resolveDirection(metric, direction),
    baselineDays: days.baseline.length,
    testDays: days.habit.length,
    ...compareSides(days),
    verdict: null,
    reason: null,
    ...NO_EVIDENCE,
  };
  if (phase !== 'completed') return soFar;
  if (!isFilled(days.baseline) || !isFilled(days.habit)) {
    return { ...soFar, verdict: 'no_clear_change', reason: 'too_few_days' };
  }
  const known = repeat ? daysForRepeat(metric, days) : days;
  const variation = {
    ...usualVariation(metric, known, days.baseline, days.habit),
    nextRound: nextRoundOf(metric, known),
  };
  return { ...soFar, ...decideVerdict({ ...soFar, metric }), ...weighEvidence({ ...soFar, variation }) };
}
