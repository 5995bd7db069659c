// What lies around an assessed round. Both read all its earlier weeks, so screens ask after the verdict is shown.
import { valuesOf, wholeDays } from '../dailyValues.js';
import { lastDayOf } from './assess.js';
import { findCautions } from './cautions.js';
import { findSideEffects } from './sideEffects.js';

function questionOf({ experiment, days }, today) {
  const { targetMetric: metric, startDate, habitDays, lag } = experiment.data;
  const setAside = days.filter(({ reason }) => reason).map(({ valueDate }) => valueDate);
  return { metric, startDate, habitDays, lag, today, setAside };
}

/** What could mislead about a round, given all of the account's `experiments`. */
export function cautionsOf(assessment, experiments, today) {
  const { experiment, design, readings } = assessment;
  const otherExperiments = experiments
    .filter(({ id, data }) => id !== experiment.id && data.startDate >= design.historyStart)
    .filter(({ data }) => data.startDate <= design.endDate)
    .map((other) => ({ id: other.id, startDate: other.data.startDate, lastDay: lastDayOf(other) }));
  const question = questionOf(assessment, today);
  return findCautions({ ...question, readings: wholeDays(readings[question.metric]), otherExperiments });
}

/**
 * The cautions about `rounds` of a `habit`, each with all that its words need. Where the habit has several rounds,
 * `round` is the number of the one meant. 'every_day' is the result without setting days aside.
 */
export function doubtsAbout(rounds, { habit, experiments, today }) {
  return rounds.flatMap((round) => {
    const doubts = cautionsOf(round, experiments, today).map(({ id, ...caution }) => {
      const other = id && experiments.find((experiment) => experiment.id === id).data;
      return other ? { ...caution, other: { habit: other.habit, starter: other.starter } } : caution;
    });
    if (round.withEveryDay) doubts.unshift(everyDayDoubt(round));
    const number = habit.rounds.length > 1 ? habit.rounds.indexOf(round) + 1 : undefined;
    return doubts.map((doubt) => ({ ...doubt, round: number }));
  });
}

export function everyDayDoubt({ days, withEveryDay: { variation, ...result } }) {
  return { kind: 'every_day', count: days.filter(({ reason }) => reason).length, result };
}

/** The other metrics and own outcomes that moved beyond the usual in a round with a verdict. */
export function whatElseMoved(assessment, today) {
  if (!assessment.result.verdict) return [];
  const valuesByMetric = {};
  for (const [metric, days] of Object.entries(assessment.readings)) valuesByMetric[metric] = valuesOf(days);
  return findSideEffects({ ...questionOf(assessment, today), valuesByMetric }).filter(({ moved }) => moved);
}
