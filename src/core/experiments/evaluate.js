import { daysFrom } from '../days.js';
import { METRICS } from '../metrics.js';
import { compareWindows, isFilled, variationBetweenWindows } from './compare.js';
import { NO_EVIDENCE, weighEvidence } from './effect.js';
import { validDays } from './validDays.js';
import { decideVerdict, resolveDirection } from './verdict.js';
import { WINDOW_DAYS, phaseOn, windowsOf } from './windows.js';

export { THRESHOLD_PCT } from './verdict.js';

// Where a metric only ever drifts, an earlier round's effect dwarfs the usual change and would hide this round's.
const daysForRepeat = (metric, days) => (METRICS[metric].pattern.drift === 1 ? { ...days, history: [] } : days);

/**
 * An experiment as it stands on `today`. Means and the effect are given as soon as they are known; the verdict once
 * day 14 is over; `range`, `evidence` and `variation` (which `combineRounds` pools) only with enough valid days.
 * `repeat` says that the weeks before the baseline hold an earlier round.
 */
export function evaluateExperiment({ metric, startDate, today, values, direction, setAside, repeat = false }) {
  const days = validDays({ metric, startDate, today, values, setAside });
  const phase = phaseOn(today, startDate);
  const soFar = {
    phase,
    day: phase === 'scheduled' ? null : Math.min(daysFrom(startDate, today) + 1, WINDOW_DAYS),
    endDate: windowsOf(startDate).endDate,
    direction: resolveDirection(metric, direction),
    baselineDays: days.baseline.length,
    testDays: days.test.length,
    ...compareWindows(days),
    verdict: null,
    reason: null,
    ...NO_EVIDENCE,
  };
  if (phase !== 'completed') return soFar;
  if (!isFilled(days.baseline) || !isFilled(days.test)) {
    return { ...soFar, verdict: 'no_clear_change', reason: 'too_few_days' };
  }
  return {
    ...soFar,
    ...decideVerdict({ ...soFar, metric }),
    ...weighEvidence({
      ...soFar,
      variation: variationBetweenWindows(metric, repeat ? daysForRepeat(metric, days) : days),
    }),
  };
}
