// What could mislead about a result, in words. Wherever a result goes in full, these go with it.
import { doubtsAbout, everyDayDoubt } from '../../../core/experiments/surroundings.js';
import { doubtText } from '../../../shared/i18n/doubtText.js';

export const everyDayText = (words, round) =>
  doubtText(words, round.experiment.data.targetMetric, everyDayDoubt(round));

/** The cautions about `rounds` of a habit. `shownApart` is a round whose set-aside days have a notice of their own. */
export function cautionLines(words, { rounds, shownApart, ...around }) {
  return rounds.flatMap((round) =>
    doubtsAbout([round], around)
      .filter(({ kind }) => kind !== 'every_day' || round !== shownApart)
      .map((doubt) => doubtText(words, round.experiment.data.targetMetric, doubt)),
  );
}

export const offPlanText = (t, { offPlan }) => offPlan && t('results.offPlan', offPlan);
