// Facts about metrics, the score, workouts and breathing over spans of days, and the patterns among them.
import { dailyReadings } from '../dailyValues.js';
import { daySpan, shiftDay } from '../days.js';
import { HISTORY_DAYS } from '../experiments/design.js';
import { describeMetric } from '../metrics.js';
import { findPatterns } from '../reports/patterns.js';
import { SESSION_TYPES, SUMMARY_TYPES, summarise, tallySessions, valuesIn } from '../reports/summary.js';
import { scoreOn } from '../score.js';
import { nameOfSpan, pastDays, periodBefore, periodOf } from './periods.js';

function periodFor({ about, subject, name, from, to }, isAlone, { today, records, readings, goalRecords }) {
  const period = { name: name ?? nameOfSpan({ from, to }, today), from, to };
  if (period.name === 'all') return { ...period, from: records.find(({ data }) => data.date >= from)?.data.date ?? to };
  if (about === 'lowered') {
    const scored = daySpan(from, to).filter((date) => scoreOn(date, readings, goalRecords).total !== null);
    const day = scored.at(-1);
    return day ? { name: day === today ? 'today' : 'day', from: day, to: day } : period;
  }
  // "Yesterday's sleep" began yesterday evening, unless it is set against another night.
  const isLastNight = period.name === 'today' || (name === 'yesterday' && isAlone);
  return describeMetric(subject)?.night && isLastNight ? periodOf({ meaning: 'lastNight' }, today) : period;
}

export async function numberFacts({ today, read }, queries) {
  const asked = queries.map((query) => ({ subject: 'score', ...pastDays(7, today), ...query }));
  const dates = asked.flatMap((query) => [shiftDay(periodBefore(query).from, -1), query.to]).sort();
  const records = await read({ types: SUMMARY_TYPES, from: dates[0], to: dates.at(-1) });
  records.sort((a, b) => (a.data.date < b.data.date ? -1 : 1));
  const known = { today, records, readings: dailyReadings(records), goalRecords: await read({ types: ['goals'] }) };
  return asked.map((query) => {
    const { subject } = query;
    const isAlone = asked.filter((other) => other.subject === subject).length === 1;
    const period = periodFor(query, isAlone, known);
    if (subject in SESSION_TYPES)
      return { kind: 'sessions', subject, period, ...tallySessions(subject, period, known) };
    const earlier = periodBefore(period);
    const { days, mean } = isAlone ? summarise(subject, earlier, known) : {};
    const before = days > 0 && { before: { ...earlier, days, mean } };
    return { kind: 'measure', subject, period, ...summarise(subject, period, known), ...before };
  });
}

export async function patternFacts({ today, read }) {
  const span = pastDays(HISTORY_DAYS, shiftDay(today, -1));
  const valuesByMetric = valuesIn(dailyReadings(await read({ types: SUMMARY_TYPES, ...span })));
  return [{ kind: 'patterns', ...span, patterns: findPatterns({ today, valuesByMetric }) }];
}
