// Facts about metrics, the score, workouts and breathing over the periods that a question names.
import { dailyReadings } from '../dailyValues.js';
import { daySpan, shiftDay } from '../days.js';
import { SESSION_TYPES, SUMMARY_TYPES, summarise, tallySessions } from '../reports/summary.js';
import { scoreOn } from '../score.js';
import { pastDays, periodBefore, periodOf } from './periods.js';

const USUAL_DAYS = 7;

function lastScoredDay(recent, { readings, goalRecords, today }) {
  const day = daySpan(recent.from, recent.to)
    .reverse()
    .find((date) => scoreOn(date, readings, goalRecords).total !== null);
  return day ? { name: day === today ? 'today' : 'day', from: day, to: day } : recent;
}

function periodFor(subject, period, asked, known) {
  if (subject === 'score' && asked.has('why') && asked.periods.length === 0) return lastScoredDay(period, known);
  // "Yesterday's sleep" began yesterday evening, unless it is set against another night.
  const isLastNight = period.name === 'today' || (period.name === 'yesterday' && asked.periods.length === 1);
  return subject === 'sleep' && isLastNight ? periodOf({ meaning: 'lastNight' }, known.today) : period;
}

function factOn(subject, period, compared, known) {
  if (subject in SESSION_TYPES) return { kind: 'sessions', subject, period, ...tallySessions(subject, period, known) };
  const earlier = periodBefore(period);
  const { days, mean } = compared ? summarise(subject, earlier, known) : {};
  const before = days > 0 && { before: { ...earlier, days, mean } };
  return { kind: 'measure', subject, period, ...summarise(subject, period, known), ...before };
}

export async function numberFacts(asked, { today, read }) {
  if (asked.subjects.length === 0) return [];
  const periods = asked.periods.length > 0 ? asked.periods : [pastDays(USUAL_DAYS, today)];
  const [first] = periods.map((period) => periodBefore(period).from).sort();
  const records = await read({ types: SUMMARY_TYPES, from: shiftDay(first, -1), to: today });
  const known = { today, records, readings: dailyReadings(records), goalRecords: await read({ types: ['goals'] }) };
  return asked.subjects.flatMap((subject) =>
    periods.map((period) => factOn(subject, periodFor(subject, period, asked, known), periods.length === 1, known)),
  );
}
