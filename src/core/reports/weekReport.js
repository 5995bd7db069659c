// One week, Monday to Sunday, as figures and findings. A finding is a plain fact, and never names a cause.
import { dailyReadings } from '../dailyValues.js';
import { daySpan, mondayOf, shiftDay } from '../days.js';
import { HISTORY_DAYS } from '../experiments/design.js';
import { findPatterns } from './patterns.js';
import { SESSION_TYPES, daysWith, summarise, tallySessions, valuesIn } from './summary.js';
import { findWeekMoves } from './weekMoves.js';

// Two weeks are compared only when most days of each have data.
const COMPARABLE_DAYS = 4;
const NOTABLE_POINTS = 1;

export const weekOf = (weekStart) => ({ from: weekStart, to: shiftDay(weekStart, 6) });

/** The days whose records a report needs: its week, the week before, the twelve before those, and a night. */
export const spanBehind = (weekStart, isBrief) => ({
  from: shiftDay(weekStart, -8 - (isBrief ? 0 : HISTORY_DAYS)),
  to: weekOf(weekStart).to,
});

const topBy = (items, sizeOf) => [...items].sort((a, b) => sizeOf(b) - sizeOf(a))[0];
const isComparable = ({ days, before }) => Math.min(days, before.days) >= COMPARABLE_DAYS;
const compared = ({ subject, mean, days, before }) => ({
  kind: 'compared',
  subject,
  mean,
  days,
  before: before.mean,
  beforeDays: before.days,
});

function findingsFrom({ score, metrics, movers, lead }) {
  const [loss] = score.losses ?? [];
  const kept = topBy(
    metrics.filter(({ goal }) => goal?.met !== undefined),
    ({ goal }) => goal.met,
  );
  return [
    isComparable(score) && compared(score),
    lead?.highest && { kind: 'extremes', subject: lead.subject, highest: lead.highest, lowest: lead.lowest },
    loss?.points >= NOTABLE_POINTS && { kind: 'loss', subject: loss.metric, points: loss.points },
    ...movers.filter(isComparable).map((mover) => ({ ...compared(mover), beyondUsual: true })),
    kept && { kind: 'goal', subject: kept.subject, met: kept.goal.met, days: kept.days },
  ].filter(Boolean);
}

function chartOf(subject, week, known) {
  const days = daysWith(subject, week, known).filter(({ whole }) => whole);
  const values = daySpan(week.from, week.to).map((day) => days.find(({ date }) => date === day)?.value ?? null);
  return { subject, values };
}

/**
 * `{ weekStart, avgScore, scoredDays, chart, averages, discoveries }` from the records of `spanBehind(weekStart)`, or null
 * for a week that is unfinished or has no data. The chart is of the score, or else of the metric with the most days.
 * One that `isBrief`, for a list, leaves out movers and patterns, which take most of the time.
 */
export function weekReport({ weekStart, records, goalRecords, today, isBrief }) {
  if (weekStart !== mondayOf(weekStart) || weekStart >= mondayOf(today)) return null;
  const known = { today, records, goalRecords, readings: dailyReadings(records) };
  const week = weekOf(weekStart);
  const [score, ...measured] = ['score', ...Object.keys(known.readings)].map((subject) => ({
    subject,
    ...summarise(subject, week, known),
    before: summarise(subject, weekOf(shiftDay(weekStart, -7)), known),
  }));
  const metrics = measured.filter(({ days }) => days > 0);
  const sessions = Object.keys(SESSION_TYPES)
    .map((subject) => ({ kind: 'sessions', subject, ...tallySessions(subject, week, known) }))
    .filter(({ count }) => count > 0);
  const lead = score.days > 0 ? score : topBy(metrics, ({ days }) => days);
  if (!lead && sessions.length === 0) return null;
  const valuesByMetric = isBrief ? {} : valuesIn(known.readings);
  const moves = findWeekMoves({ weekStart, today, valuesByMetric });
  const movers = metrics.filter(({ subject }) => moves.some(({ metric, moved }) => moved && metric === subject));
  // The twelve weeks that end with this one, so that a report stays as it is when later days come in.
  const patterns = findPatterns({ today: shiftDay(weekStart, 7), valuesByMetric });
  return {
    weekStart,
    avgScore: score.mean === null ? null : Math.round(score.mean),
    scoredDays: score.days,
    chart: lead ? chartOf(lead.subject, week, known) : null,
    averages: metrics.map(({ subject, mean, days }) => ({ metric: subject, mean, days })),
    discoveries: [
      ...findingsFrom({ score, metrics, movers, lead }),
      ...sessions,
      ...patterns.map((pattern) => ({ ...pattern, subject: pattern.metrics.at(-1) })),
    ],
  };
}
