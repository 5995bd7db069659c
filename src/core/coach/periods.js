import { daysFrom, mondayOf, monthOf, shiftDay } from '../days.js';

/** Twenty years, which stands for all of a user's days. */
export const ALL_DAYS = 7305;

const firstOfMonth = (day) => `${monthOf(day)}-01`;
const oneDay = (day) => ({ from: day, to: day });
const weekBefore = (day) => ({ from: shiftDay(mondayOf(day), -7), to: shiftDay(mondayOf(day), -1) });

export function monthBefore(day) {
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
const COUNTED = { pastDays: 1, pastWeeks: 7, pastWeek: 7, pastFortnight: 14, pastMonth: 30 };

export const lengthInDays = ({ from, to }) => daysFrom(from, to) + 1;

export const isInReach = (span) => lengthInDays(span) >= 1 && lengthInDays(span) <= ALL_DAYS;

export const pastDays = (count, today) => ({ from: shiftDay(today, 1 - count), to: today });

/** `{ name?, from, to }` for a found phrase, or undefined if it names no period. */
export function periodOf({ meaning, said }, today) {
  if (meaning in CALENDAR) return { name: meaning, ...CALENDAR[meaning](today) };
  const count = meaning.endsWith('s') ? Number(/\d+/.exec(said)) : 1;
  return meaning in COUNTED ? pastDays(COUNTED[meaning] * count, today) : undefined;
}

export function nameOfSpan(span, today) {
  if (lengthInDays(span) === ALL_DAYS) return 'all';
  if (span.to !== today) return 'span';
  return span.from === today ? 'today' : 'past';
}

/** What a period is compared with: the calendar week or month before, or as many days before. */
export function periodBefore({ name = '', from, to }) {
  if (name.endsWith('Week')) return weekBefore(from);
  const month = monthBefore(shiftDay(to, 1));
  const isMonth = name.endsWith('Month') || (from === month.from && to === month.to);
  return isMonth ? monthBefore(from) : pastDays(lengthInDays({ from, to }), shiftDay(from, -1));
}
