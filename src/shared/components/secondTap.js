// The second tap of a double tap lands on whatever the first one brought under the finger, so it is dropped.
import { SECOND_TAP } from './secondTapReach.js';

let first = null;

const isNear = (a, b) => Math.abs(a - b) <= SECOND_TAP.px;
const follows = (tap, earlier) =>
  tap.timestamp - earlier.timestamp < SECOND_TAP.ms &&
  isNear(tap.pageX, earlier.pageX) &&
  isNear(tap.pageY, earlier.pageY);

/** Whether a press counts. One on a control that `repeats` may be followed at once. A screen reader's has no place. */
export function admitTap(event, repeats) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  const tap = { pageX, pageY, timestamp };
  if (first && follows(tap, first)) return false;
  first = repeats ? null : tap;
  return true;
}
