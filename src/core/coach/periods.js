import { daysFrom, mondayOf, monthOf, shiftDay } from '../days.js';

export const LONGEST_PERIOD_DAYS = 366;

const firstOfMonth = (day) => `${monthOf(day)}-01`;
const oneDay = (day) => ({ from: day, to: day });
const weekBefore = (day) => ({ from: shiftDay(mondayOf(day), -7), to: shiftDay(mondayOf(day), -1) });

function monthBefore(day) {
  const to = shiftDay(firstOfMonth(day), -1);
  return { from: firstOfMonth(to), to };
}

const CALENDAR = {
  today: oneDay,
  yesterday: (today) => oneDay(shiftDay(today, -1)),
  // A day uses the night just ended.
  lastNight: oneDay,
  thisWeek: (today) => ({ from: mondayOf(today), to: today }),
  lastWeek: weekBefore,
  thisMonth: (today) => ({ from: firstOfMonth(today), to: today }),
  lastMonth: monthBefore,
};

// Days for each of a phrase's number, or for the whole phrase where it has none.
const COUNTED = { pastDays: 1, pastWeeks: 7 };
const FIXED = { pastWeek: 7, pastFortnight: 14, pastMonth: 30 };

export const PERIOD_NAMES = [...Object.keys(CALENDAR), 'past', 'day'];

export const pastDays = (count, today) => ({ name: 'past', from: shiftDay(today, 1 - count), to: today });

/** `{ name, from, to }` for a found phrase, or undefined if it names no period. */
export function periodOf({ meaning, said }, today) {
  if (meaning in CALENDAR) return { name: meaning, ...CALENDAR[meaning](today) };
  if (meaning in FIXED) return pastDays(FIXED[meaning], today);
  return meaning in COUNTED ? pastDays(COUNTED[meaning] * Number(/\d+/.exec(said)), today) : undefined;
}

export const lengthInDays = ({ from, to }) => daysFrom(from, to) + 1;

/** What a period is compared with: the calendar week or month before, or as many days before. */
export function periodBefore(period) {
  if (period.name.endsWith('Week')) return weekBefore(period.from);
  if (period.name.endsWith('Month')) return monthBefore(period.from);
  return { from: shiftDay(period.from, -lengthInDays(period)), to: shiftDay(period.from, -1) };
}
