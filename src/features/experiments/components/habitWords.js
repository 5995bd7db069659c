// A habit and its rounds in words, alike on the screen, in shared text and on paper.
import { designOf } from '../../../core/experiments/design.js';
import { resultWords } from '../../../shared/i18n/resultWords.js';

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
export function roundVerdict(words, { experiment, result }) {
  const { headline, sureness } = resultWords(words, experiment.data.targetMetric, result, { isOneOfSeveral: true });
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
