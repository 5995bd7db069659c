// Plain figures for a span of days, for reports and the coach. As in the score, a day has the night that ended on it.
import { OUTCOME_VALUE_TYPES, VALUE_TYPES, valuesOf } from '../dailyValues.js';
import { daySpan } from '../days.js';
import { meanOf, sumOf } from '../experiments/validDays.js';
import { goalsOn } from '../goals.js';
import { describeMetric, isValidValue } from '../metrics.js';
import { SCORE_WEIGHTS, readingDate, scoreOn, targetsOf } from '../score.js';

export const SESSION_TYPES = { workouts: 'workout', breathing: 'mindfulSession' };
export const SUMMARY_TYPES = [...VALUE_TYPES, ...OUTCOME_VALUE_TYPES, ...Object.values(SESSION_TYPES)];

// Blood oxygen is held against a level too, but that is no goal to work towards.
const WITH_GOAL = ['steps', 'sleep', 'water', 'daylight', 'sugar', 'calories'];

const tidy = (number) => Number(number.toFixed(3));

/** metric → date → number, from `dailyReadings`. */
export const valuesIn = (readings) =>
  Object.fromEntries(Object.entries(readings).map(([metric, days]) => [metric, valuesOf(days)]));

/** The days of a span that have a metric or a score, as `{ date, value, whole }`. */
export function daysWith(subject, { from, to }, { readings, goalRecords, today }) {
  return daySpan(from, to).flatMap((date) => {
    if (subject === 'score') {
      const { total, ...parts } = scoreOn(date, readings, goalRecords);
      return total === null ? [] : { date, value: total, whole: date < today, ...parts };
    }
    const { value, partial } = readings[subject]?.[readingDate(subject, date)] ?? {};
    const whole = !partial && readingDate(subject, date) < today;
    // A few steps are an unworn device only once the day is over.
    const isGrowing = !whole && value !== undefined && describeMetric(subject).daily === 'total';
    return isGrowing || isValidValue(subject, value) ? { date, value, whole } : [];
  });
}

/** The points that each component kept the score from 100, on average, largest first. */
function lossesOver(days) {
  const lostOn = (metric) => (day) =>
    ((100 - (day.components[metric] ?? 100)) * SCORE_WEIGHTS[metric]) / sumOf(Object.values(day.weightsUsed), Number);
  return Object.keys(SCORE_WEIGHTS)
    .filter((metric) => days.some(({ components }) => components[metric] !== null))
    .map((metric) => ({ metric, points: tidy(sumOf(days, lostOn(metric)) / days.length) }))
    .sort((a, b) => b.points - a.points);
}

function goalOver(metric, days, lastDay, goalRecords) {
  const amountOn = (date) => targetsOf(goalsOn(date, goalRecords))[metric];
  const { better } = describeMetric(metric);
  const meets = ({ date, value }) => (better === 'up' ? value >= amountOn(date) : value <= amountOn(date));
  return { amount: amountOn(lastDay), ...(better && { met: days.filter(meets).length }) };
}

const dated = ({ date, value }) => ({ date, value: tidy(value) });

/**
 * `{ days, mean, total?, lowest?, highest?, unfinished?, goal?, losses? }`. Only whole days enter the mean, the extremes
 * and the count of goals met. `unfinished` is the last day that is not whole; the total includes such days.
 */
export function summarise(subject, span, known) {
  const all = daysWith(subject, span, known);
  const whole = all.filter((day) => day.whole);
  const unfinished = all.filter((day) => !day.whole).at(-1);
  const ranked = [...whole].sort((a, b) => a.value - b.value);
  return {
    days: whole.length,
    mean: whole.length > 0 ? tidy(meanOf(whole)) : null,
    ...(describeMetric(subject)?.daily === 'total' &&
      all.length > 0 && { total: tidy(sumOf(all, ({ value }) => value)) }),
    ...(ranked[0]?.value < ranked.at(-1)?.value && { lowest: dated(ranked[0]), highest: dated(ranked.at(-1)) }),
    ...(unfinished && { unfinished: dated(unfinished) }),
    ...(WITH_GOAL.includes(subject) && { goal: goalOver(subject, whole, span.to, known.goalRecords) }),
    ...(subject === 'score' && { losses: lossesOver(whole.length > 0 ? whole : all) }),
  };
}

/** `{ count, minutes }` of 'workouts' or 'breathing' in a span, and for workouts a count of each of their `kinds`. */
export function tallySessions(subject, { from, to }, { records }) {
  const sessions = records.filter(
    ({ type, data }) => type === SESSION_TYPES[subject] && data.date >= from && data.date <= to,
  );
  const kinds = {};
  for (const { data } of sessions) if (data.kind) kinds[data.kind] = (kinds[data.kind] ?? 0) + 1;
  const minutes = tidy(sumOf(sessions, ({ data }) => data.seconds) / 60);
  return { count: sessions.length, minutes, ...(subject === 'workouts' && { kinds }) };
}
