// What an experiment asks of the user on one day. Today's card and the reminders both follow this.
import { shiftDay } from '../days.js';
import { describeMetric } from '../metrics.js';
import { dayOn } from './design.js';
import { hasValue } from './progress.js';

const MOST_ASKS = 3;

/**
 * @typedef {object} Ask
 * @property {'value' | 'log' | 'checkIn'} kind
 * @property {string} date  The day that the answer stands under.
 * @property {boolean} done
 * @property {boolean} [catchUp]  It was due yesterday.
 */

/** Whether a day of the design has a check-in. Every day from day 1 has, since an off day can go wrong too. */
export const takesCheckIn = (design, date) => date >= design.startDate && date <= design.endDate;

function valueAsks({ metric, design, readings, keeping }, today) {
  const { night, daily, own } = describeMetric(metric);
  const yesterday = shiftDay(today, -1);
  let due = [];
  if (keeping.way === 'logged') due = [{ kind: 'log', date: today }];
  // Whoever imported an own outcome's past may well go on by hand.
  if (keeping.way === 'by_hand' || own) {
    // A night and a day's total are known only on the day after.
    const isLate = night || daily === 'total';
    due = [{ kind: 'value', date: yesterday, catchUp: !isLate }, ...(isLate ? [] : [{ kind: 'value', date: today }])];
  }
  return due
    .filter(({ date }) => dayOn(design, shiftDay(date, -design.lag)))
    .map((ask) => ({ ...ask, done: hasValue(metric, readings[ask.date]) }));
}

/** @returns {Ask[]} never more than three open ones. Yesterday's come last, so that the daily ones keep their places */
export function asksOn(progress, today) {
  const values = valueAsks(progress, today);
  const checkIns = [shiftDay(today, -1), today]
    .filter((date) => takesCheckIn(progress.design, date))
    .map((date) => ({ kind: 'checkIn', date, catchUp: date < today, done: Boolean(progress.notes[date]?.answer) }));
  const room = MOST_ASKS - values.filter(({ catchUp, done }) => !(catchUp && done)).length;
  const asks = [...values, ...checkIns.slice(-room)];
  return [...asks.filter(({ catchUp }) => !catchUp), ...asks.filter(({ catchUp }) => catchUp)];
}
