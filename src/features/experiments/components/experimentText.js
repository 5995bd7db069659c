// A habit, its rounds and their days in words, alike on the screen, in shared text and on paper.
import { designOf } from '#src/core/experiments/design.js';
import { doubtsAbout, everyDayDoubt } from '#src/core/experiments/surroundings.js';
import { doubtText } from '#src/shared/i18n/doubtText.js';
import { resultTexts } from '#src/shared/i18n/resultText.js';
import { answerText } from './CheckIn.js';

export const pair = (t, first, second) => t('experiments.pair', { first, second });

/** "Steps · 1 Feb – 28 Mar", from day 1 of the first of `experiments` to the end of the last. */
export function subjectLine({ t, format }, experiments) {
  const [{ data: first }, { data: last }] = [experiments[0], experiments.at(-1)];
  const { endDate } = designOf(last);
  const stoppedEarly = last.status === 'abandoned' && last.abandonedOn > first.startDate && last.abandonedOn < endDate;
  const dates = format.dayRange(first.startDate, stoppedEarly ? last.abandonedOn : endDate);
  return pair(t, format.name(first.targetMetric), dates);
}

export const experimentsOf = (rounds) => rounds.map(({ experiment }) => experiment);

export const roundName = (t, habit, round) => t('results.rounds.round', { number: habit.rounds.indexOf(round) + 1 });

export const roundTitle = (t, habit, round) =>
  pair(t, roundName(t, habit, round), t(`results.designs.${round.design.kind}`));

/** A round's own verdict and how sure it is, as two lines, where it is listed among others. */
export function roundVerdict(wording, { experiment, result }) {
  const { headline, sureness } = resultTexts(wording, experiment.data.targetMetric, result, { isOneOfSeveral: true });
  return [headline, sureness];
}

/** Which rounds the habit's result rests on; null where it has just one. */
export function basisText(t, habit) {
  if (habit.counted.length > 1) return t('results.rounds.together', { count: habit.counted.length });
  return habit.rounds.length > 1 ? roundName(t, habit, habit.counted[0]) : null;
}

/** The baseline and the habit side of a round: `{ side, name, mean, figure, days, line }`. */
export function sidesOf({ t, format }, { experiment, design, result }) {
  return [
    ['baseline', result.baselineMean, result.baselineDays],
    ['habit', result.testMean, result.testDays],
  ].map(([side, mean, count]) => {
    const name = t(`results.sides.${design.kind}.${side}`);
    const figure = mean === null ? t('common.noData') : format.value(experiment.data.targetMetric, mean);
    const days = t('results.daysWithData', { count });
    return { side, name, mean, figure, days, line: t('results.sideLine', { side: name, mean: figure, days }) };
  });
}

export const dayTitle = ({ t, format }, metric, { date }) =>
  format.describe(metric).night
    ? t('data.nightOf', { date: format.day(date, 'weekday') })
    : format.day(date, 'weekday');

export function dayRemarks({ t }, { state, reason, answer, note }, design) {
  const setAside = reason && t('results.setAsideFor', { reason: t(`experiments.reasons.${reason}`) });
  const stateText = setAside || (state !== 'valid' && t(`results.dayStates.${state}`));
  return [stateText, answer && answerText(t, design, answer), note].filter(Boolean);
}

/** "Kept: 11 · Missed: 1", or nothing without check-ins. */
export const adherenceText = ({ t }, { design, adherence }) =>
  Object.entries(adherence)
    .filter(([, days]) => days > 0)
    .map(([answer, days]) => t('experiments.tally', { label: answerText(t, design, answer), days }))
    .join(' · ');

// What could mislead about a result, in words. Wherever a result goes in full, these go with it.

export const everyDayText = (wording, round) =>
  doubtText(wording, round.experiment.data.targetMetric, everyDayDoubt(round));

/** The cautions about `rounds` of a habit. `shownApart` is a round whose set-aside days have a notice of their own. */
export function cautionLines(wording, { rounds, shownApart, ...around }) {
  return rounds.flatMap((round) =>
    doubtsAbout([round], around)
      .filter(({ kind }) => kind !== 'every_day' || round !== shownApart)
      .map((doubt) => doubtText(wording, round.experiment.data.targetMetric, doubt)),
  );
}

export const offPlanText = (t, { offPlan }) => offPlan && t('results.offPlan', offPlan);
