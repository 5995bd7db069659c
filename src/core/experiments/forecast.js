import { METRICS } from '../metrics.js';
import { isFilled } from './compare.js';
import { marginOf, percentOf, usualLimit } from './effect.js';
import { usualVariation } from './usualVariation.js';
import { meanOf, validDays } from './validDays.js';
import { reachesThreshold, resolveDirection } from './verdict.js';
import { WINDOW_DAYS } from './windows.js';

const CHANCE_OF_FINDING = 0.8;

const WHOLE_BASELINE = Array.from({ length: WINDOW_DAYS }, (_, index) => ({ offset: index - WINDOW_DAYS }));

function isThresholdReachable(metric, direction, baselineMean) {
  const [floor, ceiling] = METRICS[metric].valid;
  const room = direction === 'down' ? baselineMean - floor : ceiling - baselineMean;
  return room > 0 && (baselineMean === 0 || reachesThreshold(100 * (room / baselineMean)));
}

/**
 * The change that this person's data would reveal four times in five. Until the baseline has enough valid days, the
 * latest 14 valid days stand in for it. Without `today`, every day before the start counts as over.
 */
export function forecastExperiment({ metric, startDate, values, today = startDate, direction }) {
  const { baseline } = validDays({ metric, startDate, today, values });
  const wanted = resolveDirection(metric, direction);
  const known = validDays({ metric, startDate: today < startDate ? today : startDate, today, values });
  const past = [...known.history, ...known.baseline];
  const recent = isFilled(known.baseline) ? known.baseline : past.slice(-WINDOW_DAYS);
  const baselineMean = meanOf(isFilled(baseline) ? baseline : recent);
  const level = {
    baselineDays: baseline.length,
    baselineMean,
    thresholdReachable: baselineMean === null ? null : isThresholdReachable(metric, wanted, baselineMean),
  };
  if (!isFilled(recent)) return { ...level, detectable: null, detectablePct: null };

  // The test window is expected to have the gaps that the baseline has.
  const before = isFilled(baseline) && today >= startDate ? baseline : WHOLE_BASELINE;
  const after = before.map(({ offset }) => ({ offset: offset + WINDOW_DAYS }));
  const variation = usualVariation(metric, { history: past.slice(0, -recent.length), baseline: recent }, before, after);
  const detectable = marginOf(variation) + usualLimit(variation, CHANCE_OF_FINDING);
  return { ...level, detectable, detectablePct: percentOf(detectable, baselineMean) };
}
