// Rounding that never contradicts the words beside it. Both give `{ percent, decimals }`.
import { THRESHOLD_PCT, reachesThreshold } from './verdict.js';

/** One decimal, or two where a change under 5 % would read as "5.0". */
export function shownEffect(percent) {
  const looksReached = Math.abs(Number(percent.toFixed(1))) >= THRESHOLD_PCT;
  if (!looksReached || reachesThreshold(percent)) return { percent, decimals: 1 };
  return { percent: Math.sign(percent) * Math.min(Math.abs(percent), THRESHOLD_PCT - 0.01), decimals: 2 };
}

/** An end of a range. One that lies off zero never reads as zero, since its side is the whole message. */
export function shownBound(percent) {
  if (Math.abs(percent) >= 10) return { percent, decimals: 0 };
  return { percent: Math.sign(percent) * Math.max(Math.abs(percent), 0.1), decimals: 1 };
}
