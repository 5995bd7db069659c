// From an experiment's record and the dated records around it to all that is known about it.
import { dailyReadings, valuesOf, wholeDays } from '../dailyValues.js';
import { daySpan, daysFrom, shiftDay } from '../days.js';
import { METRIC_NAMES, isValidValue } from '../metrics.js';
import { CHECK_IN_ANSWERS } from '../records/limits.js';
import { findCautions } from './cautions.js';
import { evaluateExperiment } from './evaluate.js';
import { spareBaselineDays, spareDays } from './progress.js';
import { findSideEffects } from './sideEffects.js';
import { WINDOW_DAYS, phaseOn, windowsOf } from './windows.js';

/** 'scheduled', 'running', 'completed' or 'abandoned'. */
export const stateOf = ({ data }, today) =>
  data.status === 'abandoned' ? 'abandoned' : phaseOn(today, data.startDate);

export const isLookBack = ({ data }) => data.startDate < (data.createdOn ?? data.startDate);

/** The last day on the habit. It lies before the start for one that never ran. */
export function lastDayOf({ data }) {
  const { endDate } = windowsOf(data.startDate);
  if (data.status !== 'abandoned') return endDate;
  return [endDate, shiftDay(data.abandonedOn ?? data.startDate, -1)].sort()[0];
}

const seriesOf = ({ id, data }) => data.seriesId ?? id;

/** The rounds of an experiment's series that were not abandoned, in order. */
export const roundsOf = (experiment, experiments) =>
  experiments
    .filter((other) => seriesOf(other) === seriesOf(experiment) && other.data.status === 'active')
    .sort((a, b) => a.data.startDate.localeCompare(b.data.startDate));

/** The data of another round of an experiment. */
export function nextRound(experiment, { startDate, today }) {
  const { habit, starter, targetMetric, direction } = experiment.data;
  return {
    habit,
    starter,
    targetMetric,
    direction,
    startDate,
    createdOn: today,
    status: 'active',
    seriesId: seriesOf(experiment),
  };
}

function notesByDate(experiment, records, wanted) {
  const own = records.filter(({ type, data }) => type === wanted && data.experimentId === experiment.id);
  return Object.fromEntries(own.map(({ data }) => [data.date, data]));
}

function questionOf(experiment, records, today) {
  const { targetMetric: metric, startDate, direction, seriesId } = experiment.data;
  const readings = dailyReadings(records);
  const reasons = notesByDate(experiment, records, 'setAside');
  const question = {
    metric,
    startDate,
    today,
    direction,
    values: valuesOf(readings[metric]),
    setAside: Object.keys(reasons),
    repeat: Boolean(seriesId),
  };
  return { question, readings, reasons };
}

const WITHOUT_VERDICT = { verdict: null, reason: null, range: null, evidence: null, variation: null };

function resultFor(experiment, question) {
  const result = evaluateExperiment(question);
  return experiment.data.status === 'abandoned' ? { ...result, ...WITHOUT_VERDICT } : result;
}

/** `evaluateExperiment` for a record, from the records between its `historyStart` and `endDate`. */
export const resultOf = (experiment, records, today) =>
  resultFor(experiment, questionOf(experiment, records, today).question);

function dayState({ metric, date, today, reading, reason }) {
  if (reason) return 'set_aside';
  if (date >= today) return date === today ? 'today' : 'ahead';
  if (!reading) return 'missing';
  if (reading.partial) return 'partial';
  return isValidValue(metric, reading.value) ? 'valid' : 'no_reading';
}

const spansOf = (experiments) =>
  experiments.map((one) => ({ id: one.id, startDate: one.data.startDate, lastDay: lastDayOf(one) }));

const valuesIn = (readings) => Object.fromEntries(METRIC_NAMES.map((name) => [name, valuesOf(readings[name])]));

/** The result, with each of the 28 days, the adherence, the days to spare and what could mislead. */
export function assessExperiment({ experiment, experiments, records, today }) {
  const { question, readings, reasons } = questionOf(experiment, records, today);
  const { metric, startDate } = question;
  const { baselineStart, endDate } = windowsOf(startDate);
  const result = resultFor(experiment, question);
  const checkIns = notesByDate(experiment, records, 'checkIn');

  const days = daySpan(baselineStart, endDate).map((date) => {
    const [reading, reason, offset] = [readings[metric][date], reasons[date]?.reason, daysFrom(startDate, date)];
    return {
      date,
      window: offset < 0 ? 'baseline' : 'test',
      number: ((offset + WINDOW_DAYS) % WINDOW_DAYS) + 1,
      state: dayState({ metric, date, today, reading, reason }),
      value: reading?.value,
      source: reading?.source,
      reason,
      answer: checkIns[date]?.answer,
      note: checkIns[date]?.note,
    };
  });

  const count = (answer) => days.filter((day) => day.answer === answer).length;
  const withEveryDay =
    result.verdict && question.setAside.length > 0 ? evaluateExperiment({ ...question, setAside: [] }) : null;
  const differs = withEveryDay && ['verdict', 'reason', 'evidence'].some((key) => withEveryDay[key] !== result[key]);
  let cautions, sideEffects;

  return {
    result,
    days,
    values: question.values,
    withEveryDay: differs ? withEveryDay : null,
    adherence: Object.fromEntries(CHECK_IN_ANSWERS.map((answer) => [answer, count(answer)])),
    spare: { baseline: spareBaselineDays(question), test: spareDays({ ...question, from: startDate, to: endDate }) },
    // These two read all the earlier weeks, so they wait until they are asked for and the verdict shows first.
    get cautions() {
      const otherExperiments = spansOf(experiments.filter(({ id }) => id !== experiment.id));
      return (cautions ??= findCautions({ ...question, readings: wholeDays(readings[metric]), otherExperiments }));
    },
    get sideEffects() {
      return (sideEffects ??= result.verdict
        ? findSideEffects({ ...question, valuesByMetric: valuesIn(readings) })
        : []);
    },
  };
}
