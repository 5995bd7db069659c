// Rounding that never contradicts the words beside it.
import { FALSE_ALARM_RATE } from './effect.js';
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

const MOSTLY = 0.6;
const RAREST_TIMES = 100;
const BORDER_TIMES = 1 / FALSE_ALARM_RATE;

/** `{ kind, times }`: 'mostly', or 'about' or 'under' one time in so many. One in 20 is already beyond the usual. */
export function shownChance(chance) {
  if (chance > MOSTLY) return { kind: 'mostly' };
  const times = 1 / chance;
  if (times > RAREST_TIMES) return { kind: 'under', times: RAREST_TIMES };
  if (times > BORDER_TIMES) return { kind: 'about', times: 10 * Math.round(times / 10) };
  return { kind: 'about', times: Math.min(Math.round(times), BORDER_TIMES - 1) };
}
