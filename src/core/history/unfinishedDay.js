// Half a day's steps would pass for a lazy day and drag a baseline down, so the day of an export has no totals.
import { METRICS } from '../metrics.js';
import { dayText } from './clock.js';

const STRAY_DAYS = 7;

// A few entries may be planned meals or have a wrong clock. Days that simply go on show that `madeOn` is wrong.
function isBelievable(madeOn, values, today) {
  const later = values.filter(({ day }) => day > madeOn && day <= today);
  const goesOn = later.some(({ day, metric }) => day === madeOn + 1 && !METRICS[metric].logged);
  const isStray = new Set(later.map(({ day }) => day)).size <= STRAY_DAYS;
  return !goesOn && isStray && values.some(({ day }) => day <= madeOn);
}

/** The values that were complete on the day `madeOn`. The others are listed as skipped. */
export function finishedValues({ values, madeOn }, findings) {
  if (madeOn === undefined || !isBelievable(madeOn, values, findings.today)) return values;
  return values.filter(({ day, metric }) => {
    const isGrowing = day === madeOn && METRICS[metric].daily === 'total' && metric !== 'sleep';
    if (day <= madeOn && !isGrowing) return true;
    findings.skip(isGrowing ? 'unfinished_day' : 'future_date', { text: dayText(day), column: metric });
    return false;
  });
}

/**
 * The day on which an export was made, if its values reach that far. `packedOn` is the date of its files, which may be
 * of another zone. Today is not named: its totals are kept, and marked as growing when they are saved.
 */
export function dayOfMaking(lastDay, packedOn, today) {
  return lastDay < today && (lastDay === packedOn || lastDay === packedOn + 1) ? lastDay : undefined;
}
