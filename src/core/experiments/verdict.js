// The 5 % rule.
import { describeMetric } from '../metrics.js';

export const THRESHOLD_PCT = 5;

// Exactly 5 % counts, although 7 to 7.35 computes as 4.999….
const FLOATING_POINT_SLACK = 1e-9;

export const reachesThreshold = (percent) => Math.abs(percent) >= THRESHOLD_PCT - FLOATING_POINT_SLACK;

/** The user's choice, else the metric's own better direction; null for calories and own outcomes until the user chooses. */
export function resolveDirection(metric, direction) {
  const resolved = direction ?? describeMetric(metric).better;
  if (!['up', 'down', null].includes(resolved)) {
    throw new RangeError(`direction must be "up" or "down", but is "${direction}".`);
  }
  return resolved;
}

export function decideVerdict({ metric = 'these rounds', direction, difference, effectPct }) {
  if (direction === null) throw new RangeError(`A verdict on ${metric} needs a direction, "up" or "down".`);
  const changed = effectPct === null ? difference !== 0 : reachesThreshold(effectPct);
  if (!changed) return { verdict: 'no_clear_change', reason: 'small_change' };
  return { verdict: difference > 0 === (direction === 'up') ? 'improved' : 'worse', reason: null };
}
