import { describeMetric } from '../metrics.js';
import { compareSides } from './compare.js';
import { dayOn, designOf, phaseOf } from './design.js';
import { NO_EVIDENCE, weighEvidence } from './effect.js';
import { nextRoundOf } from './forecast.js';
import { learnUsual, variationOfRound } from './usualVariation.js';
import { hasEnoughDays, validDays } from './validDays.js';
import { decideVerdict, resolveDirection } from './verdict.js';

export { THRESHOLD_PCT } from './verdict.js';

/**
 * @typedef {object} Result  Of one round. What is not yet known is null.
 * @property {'before_after' | 'coin_flip'} design
 * @property {'scheduled' | 'running' | 'completed'} phase
 * @property {?number} day
 * @property {string} endDate
 * @property {'up' | 'down'} direction the better one
 * @property {number} baselineDays
 * @property {number} testDays
 * @property {?number} baselineMean
 * @property {?number} testMean
 * @property {?number} difference
 * @property {?number} effectPct also null from a zero baseline
 * @property {?string} verdict
 * @property {?('too_few_days' | 'small_change')} reason
 * @property {?{ low: number, high: number, lowPct: ?number, highPct: ?number }} range
 * @property {?('beyond_usual' | 'within_usual')} evidence
 * @property {?number} chance the two-sided p-value of the difference
 * @property {?import('./usualVariation.js').Variation} variation
 */

function limitsOf(metric) {
  const { kind, valid } = describeMetric(metric);
  return kind === 'rating' ? valid : [0, valid[1]];
}

/**
 * An experiment as it stands on `today`. Means and the effect are given as soon as they are known; the verdict once
 * the last day is over; `range`, `evidence`, `chance` and `variation` (which `combineRounds` and `adviseNext` read)
 * only with enough valid days. `repeat` says that the earlier weeks hold another round.
 * @returns {Result}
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
  if (!hasEnoughDays(days.baseline) || !hasEnoughDays(days.habit)) {
    return { ...soFar, verdict: 'no_clear_change', reason: 'too_few_days' };
  }
  const usual = learnUsual(metric, days, { repeat });
  const variation = {
    ...variationOfRound(design.kind, usual, days),
    limits: limitsOf(metric),
    nextRound: nextRoundOf(metric, usual),
  };
  return { ...soFar, ...decideVerdict({ ...soFar, metric }), ...weighEvidence({ ...soFar, variation }) };
}
