// An experiment's design as data: which of its 28 days are on the habit, and which day's value judges each.
import { daySpan, daysFrom, isDay, shiftDay } from '../days.js';

export const SIDE_DAYS = 14;
export const ROUND_DAYS = 2 * SIDE_DAYS;
export const MIN_VALID_DAYS = 10;
export const HISTORY_DAYS = 84;

/**
 * @typedef {object} DesignDay
 * @property {string} date
 * @property {'habit' | 'baseline'} side
 * @property {number} number 1 to 14 on each side of a before-and-after round, 1 to 28 in a coin-flip round
 * @property {string} valueDate the date whose value judges this day
 *
 * @typedef {object} Design
 * @property {'before_after' | 'coin_flip'} kind
 * @property {0 | 1} lag
 * @property {DesignDay[]} days all 28, oldest first
 * @property {number} length the days from `startDate` to `endDate`
 * @property {string} historyStart the first date that the evidence reads
 * @property {string} firstDate the first of the 28 days
 * @property {string} startDate day 1
 * @property {string} endDate the last of the 28 days
 * @property {string} lastValueDate
 * @property {string} verdictDate the first day on which there is a verdict
 */

export function checkDay(name, day) {
  if (!isDay(day)) throw new RangeError(`${name} must be a date written as YYYY-MM-DD, but is "${day}".`);
}

function checkHabitDays(habitDays, dates) {
  if (!Array.isArray(habitDays)) throw new TypeError('habitDays must be a list of dates.');
  const within = dates.filter((date) => habitDays.includes(date));
  if (habitDays.length !== SIDE_DAYS || within.length !== SIDE_DAYS) {
    throw new RangeError(`habitDays must be ${SIDE_DAYS} different dates among the ${ROUND_DAYS} from startDate on.`);
  }
}

/** @returns {Design} a coin-flip round where there are `habitDays`, else 14 days before day 1 and 14 from it on */
export function designOf({ startDate, habitDays, lag }) {
  checkDay('startDate', startDate);
  const daysLate = lag ?? 0;
  if (daysLate !== 0 && daysLate !== 1) throw new RangeError(`lag must be 0 or 1, but is "${lag}".`);
  const isCoinFlip = habitDays !== undefined && habitDays !== null;
  const length = isCoinFlip ? ROUND_DAYS : SIDE_DAYS;
  const dates = daySpan(shiftDay(startDate, length - ROUND_DAYS), shiftDay(startDate, length + 1));
  const planned = dates.slice(0, ROUND_DAYS);
  if (isCoinFlip) checkHabitDays(habitDays, planned);
  const onHabit = new Set(habitDays ?? planned.slice(SIDE_DAYS));
  return {
    kind: isCoinFlip ? 'coin_flip' : 'before_after',
    lag: daysLate,
    days: planned.map((date, index) => ({
      date,
      side: onHabit.has(date) ? 'habit' : 'baseline',
      number: (index % length) + 1,
      valueDate: dates[index + daysLate],
    })),
    length,
    historyStart: shiftDay(dates[0], -HISTORY_DAYS),
    firstDate: dates[0],
    startDate,
    endDate: dates[ROUND_DAYS - 1],
    lastValueDate: dates[ROUND_DAYS - 1 + daysLate],
    verdictDate: dates[ROUND_DAYS + daysLate],
  };
}

/** The design's day on `date`, if it has one. */
export const dayOn = (design, date) => design.days[daysFrom(design.firstDate, date)];

export const daysOnSide = (design, side) => design.days.filter((day) => day.side === side);

/** 'scheduled', 'running' or 'completed'. A round with a lag runs until its last value is in. */
export function phaseOf(design, today) {
  if (today < design.startDate) return 'scheduled';
  return today < design.verdictDate ? 'running' : 'completed';
}
