// The plan of a coin-flip round: every order of habit days and off days that keeps the rules is as likely as any other.
import { shiftDay } from '../days.js';
import { ROUND_DAYS, checkDay } from './design.js';

// The six ways to give one weekday the habit in two of the four weeks.
const WEEK_PAIRS = [
  [0, 1],
  [0, 2],
  [0, 3],
  [1, 2],
  [1, 3],
  [2, 3],
];
const LONGEST_RUN = 3;
// With about half of the 27 possible switches, a day's side says next to nothing about the following day's.
const FEWEST_SWITCHES = 12;
const MOST_SWITCHES = 15;

/** MurmurHash3's last step, which makes neighbouring whole numbers look unrelated. */
function scramble(number) {
  const once = Math.imul(number ^ (number >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 0;
}

function drawSides(key, attempt) {
  const onHabit = Array(ROUND_DAYS).fill(false);
  for (let weekday = 0; weekday < 7; weekday += 1) {
    const draw = scramble(key + scramble(7 * attempt + weekday));
    for (const week of WEEK_PAIRS[draw % WEEK_PAIRS.length]) onHabit[7 * week + weekday] = true;
  }
  return onHabit;
}

function isWellMixed(onHabit) {
  let switches = 0;
  let run = 1;
  for (let index = 1; index < onHabit.length; index += 1) {
    const isSwitch = onHabit[index] !== onHabit[index - 1];
    if (isSwitch) switches += 1;
    run = isSwitch ? 1 : run + 1;
    if (run > LONGEST_RUN) return false;
  }
  return switches >= FEWEST_SWITCHES && switches <= MOST_SWITCHES;
}

/** The 14 habit dates among the 28 from `startDate` on, in order. A seed always gives the same plan. */
export function planCoinFlips({ startDate, seed }) {
  checkDay('startDate', startDate);
  if (!Number.isInteger(seed)) throw new RangeError(`seed must be a whole number, but is "${seed}".`);
  const key = scramble(seed ^ scramble(Math.floor(seed / 2 ** 32)));
  for (let attempt = 0; ; attempt += 1) {
    const onHabit = drawSides(key, attempt);
    if (isWellMixed(onHabit)) return onHabit.flatMap((isOn, index) => (isOn ? [shiftDay(startDate, index)] : []));
  }
}
