// A habit is the rounds of one series. Where it has several, their pooled result is the one that counts.
import { dailyReadings } from '../dailyValues.js';
import { monthSpan } from '../days.js';
import { assessExperiment } from './assess.js';
import { seriesOf, stateOf } from './rounds.js';
import { combineRounds } from './combine.js';
import { designOf } from './design.js';

const MANY_OFF_PLAN = 0.2;

/**
 * @typedef {object} Habit
 * @property {import('./assess.js').Assessment[]} rounds oldest first
 * @property {import('./assess.js').Assessment[]} judged the rounds that have a verdict
 * @property {import('./assess.js').Assessment[]} counted the rounds that `result` rests on
 * @property {object | null} result pooled; the latest round's where none had enough days; null before any verdict
 * @property {{ days: number, total: number } | null} offPlan where many of the counted days did not go as planned
 */

/** The dates whose records `rounds` need, and their months, which skip the gaps between rounds. */
export function spanOfRounds(rounds) {
  const designs = rounds.map(({ data }) => designOf(data));
  const months = designs.flatMap(({ historyStart, verdictDate }) => monthSpan(historyStart, verdictDate));
  const dates = designs.flatMap(({ historyStart, verdictDate }) => [historyStart, verdictDate]).sort();
  return { from: dates[0], to: dates.at(-1), months: [...new Set(months)] };
}

function offPlanIn(rounds) {
  let [days, total] = [0, 0];
  for (const { adherence, design } of rounds) {
    days += adherence.missed + adherence.partly;
    total += design.length;
  }
  return days > MANY_OFF_PLAN * total ? { days, total } : null;
}

/** @returns {Habit} from the experiment records of its rounds, oldest first */
export function assessHabit({ experiments, records, today }) {
  const readings = dailyReadings(records);
  const rounds = experiments.map((experiment) => assessExperiment({ experiment, records, readings, today }));
  const judged = rounds.filter(({ result }) => result.verdict);
  const filled = judged.filter(({ result }) => result.range);
  const counted = filled.length > 0 ? filled : judged.slice(-1);
  const result = counted.length > 1 ? combineRounds(counted.map((round) => round.result)) : counted[0]?.result;
  return { rounds, judged, counted, result: result ?? null, offPlan: offPlanIn(filled) };
}

/** One experiment for each habit with a finished round: its latest such round. Newest first. */
export function latestFinishedRounds(experiments, today) {
  const newestFirst = [...experiments].sort((a, b) => b.data.startDate.localeCompare(a.data.startDate));
  const bySeries = new Map();
  for (const experiment of newestFirst) {
    if (bySeries.has(seriesOf(experiment)) || stateOf(experiment, today) !== 'completed') continue;
    bySeries.set(seriesOf(experiment), experiment);
  }
  return [...bySeries.values()];
}

/** One entry for each habit, newest first, in the words and state of its latest round that was not abandoned. */
export function habitsAmong(experiments, today) {
  const habits = new Map();
  for (const experiment of [...experiments].sort((a, b) => b.data.startDate.localeCompare(a.data.startDate))) {
    const { habit, starter, targetMetric: subject, startDate: from, status } = experiment.data;
    const key = status === 'active' ? seriesOf(experiment) : `${experiment.id} alone`;
    const [state, to] = [stateOf(experiment, today), designOf(experiment.data).endDate];
    habits.set(key, { id: experiment.id, habit, starter, subject, state, to, ...habits.get(key), from });
  }
  return [...habits.values()];
}
