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

/** The other metrics and own outcomes that moved beyond the usual in a round with a verdict. */
export function whatElseMoved(assessment, today) {
  if (!assessment.result.verdict) return [];
  const valuesByMetric = {};
  for (const [metric, days] of Object.entries(assessment.readings)) valuesByMetric[metric] = valuesOf(days);
  return findSideEffects({ ...questionOf(assessment, today), valuesByMetric }).filter(({ moved }) => moved);
}
