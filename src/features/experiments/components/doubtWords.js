// What could mislead about a result, in words. Wherever a result goes in full, these go with it.
import { cautionsOf } from '../../../core/experiments/surroundings.js';
import { habitText, resultWords } from '../../../shared/i18n/resultWords.js';
import { sourceText } from '../../../shared/i18n/sourceText.js';
import { pair, roundName } from './habitWords.js';

function cautionText({ t, format }, { metric, experiments }, caution) {
  const key = `results.cautions.${caution.kind}`;
  switch (caution.kind) {
    case 'unusual_baseline':
      return t(`${key}_${caution.side}`, { usual: format.value(metric, caution.usualMean) });
    case 'prior_trend':
      return t(`${key}_${caution.direction}`);
    case 'other_experiment':
      return t(`${key}_${caution.window}`, {
        habit: habitText(t, experiments.find(({ id }) => id === caution.id).data),
      });
    case 'source_changed':
      return t(key, { from: sourceText(t, caution.from), to: sourceText(t, caution.to) });
    default:
      return t(key, { before: format.number(caution.before, 1), during: format.number(caution.during, 1) });
  }
}

export function everyDayText(words, { experiment, withEveryDay, days }) {
  const count = days.filter(({ reason }) => reason).length;
  const { headline, sureness } = resultWords(words, experiment.data.targetMetric, withEveryDay);
  return words.t('results.withEveryDay', { count, headline, sureness });
}

/** The cautions about `rounds` of a habit. `shownApart` is a round whose set-aside days have a notice of their own. */
export function cautionLines(words, { habit, rounds, experiments, today, shownApart }) {
  return rounds.flatMap((round) => {
    const subject = { metric: round.experiment.data.targetMetric, experiments };
    const lines = cautionsOf(round, experiments, today).map((caution) => cautionText(words, subject, caution));
    if (round.withEveryDay && round !== shownApart) lines.unshift(everyDayText(words, round));
    return habit.rounds.length > 1 ? lines.map((line) => pair(words.t, roundName(words.t, habit, round), line)) : lines;
  });
}

export const offPlanText = (t, { offPlan }) => offPlan && t('results.offPlan', offPlan);
