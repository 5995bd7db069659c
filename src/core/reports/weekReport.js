// One week, Monday to Sunday, as figures and findings. A finding is a plain fact, and never names a cause.
import { dailyReadings } from '../dailyValues.js';
import { daySpan, mondayOf, shiftDay } from '../days.js';
import { METRIC_NAMES } from '../metrics.js';
import { SESSION_TYPES, daysWith, summarise, tallySessions } from './summary.js';

// Two weeks are compared only when most days of each have data.
const COMPARABLE_DAYS = 4;
const NOTABLE_CHANGE = 0.05;
const NOTABLE_POINTS = 1;

export const weekOf = (weekStart) => ({ from: weekStart, to: shiftDay(weekStart, 6) });

/** The days whose records a report needs: its week, the week before, and the night before that. */
export const spanBehind = (weekStart) => ({ from: shiftDay(weekStart, -8), to: weekOf(weekStart).to });

const topBy = (items, sizeOf) => [...items].sort((a, b) => sizeOf(b) - sizeOf(a))[0];
const isComparable = ({ days, before }) => Math.min(days, before.days) >= COMPARABLE_DAYS;
const changeOf = ({ mean, before }) => (mean === before.mean ? 0 : Math.abs(mean - before.mean) / before.mean);
const compared = ({ subject, mean, before }) => ({ kind: 'compared', subject, mean, before: before.mean });

function findingsFrom({ score, metrics, lead }) {
  const [loss] = score.losses ?? [];
  const moved = topBy(metrics.filter(isComparable), changeOf);
  const kept = topBy(
    metrics.filter(({ goal }) => goal?.met !== undefined),
    ({ goal }) => goal.met,
  );
  return [
    isComparable(score) && compared(score),
    lead?.highest && { kind: 'extremes', subject: lead.subject, highest: lead.highest, lowest: lead.lowest },
    loss?.points >= NOTABLE_POINTS && { kind: 'loss', subject: loss.metric, points: loss.points },
    moved && changeOf(moved) >= NOTABLE_CHANGE && compared(moved),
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
 */
export function weekReport({ weekStart, records, goalRecords, today }) {
  if (weekStart !== mondayOf(weekStart) || weekStart >= mondayOf(today)) return null;
  const known = { today, records, goalRecords, readings: dailyReadings(records) };
  const week = weekOf(weekStart);
  const [score, ...measured] = ['score', ...METRIC_NAMES].map((subject) => ({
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
  return {
    weekStart,
    avgScore: score.mean === null ? null : Math.round(score.mean),
    scoredDays: score.days,
    chart: lead ? chartOf(lead.subject, week, known) : null,
    averages: metrics.map(({ subject, mean, days }) => ({ metric: subject, mean, days })),
    discoveries: [...findingsFrom({ score, metrics, lead }), ...sessions],
  };
}
