// From an experiment's record and the dated records around it to its result and its days.
import { dailyReadings, valuesOf } from '../dailyValues.js';
import { shiftDay } from '../days.js';
import { describeMetric, isValidValue } from '../metrics.js';
import { dayNotesOf } from '../records/dayNotes.js';
import { CHECK_IN_ANSWERS } from '../records/limits.js';
import { designOf } from './design.js';
import { evaluateExperiment } from './evaluate.js';

/**
 * @typedef {import('./design.js').DesignDay & {
 *   state: 'valid' | 'set_aside' | 'today' | 'ahead' | 'missing' | 'partial' | 'no_reading' | 'stopped',
 *   value?: number, source?: string, reason?: string, answer?: string, note?: string
 * }} AssessedDay  The state, value and source are those of its `valueDate`.
 *
 * @typedef {object} Assessment
 * @property {object} experiment
 * @property {import('./design.js').Design} design
 * @property {object} result of `evaluateExperiment`
 * @property {AssessedDay[]} days all 28, or up to the day on which it was abandoned
 * @property {Record<string, number>} values the target's whole days
 * @property {object} readings `dailyReadings` of every metric
 * @property {{ kept: number, partly: number, missed: number }} adherence
 * @property {boolean} awaitsLastNight its days are over, and the verdict waits for the last night
 * @property {object | null} withEveryDay the result without setting days aside, where that reads differently
 */

/** The first date whose value no longer counts; undefined unless it was abandoned. */
function stopDateOf({ data }, design) {
  if (data.status !== 'abandoned') return undefined;
  return [data.abandonedOn ?? data.startDate, design.lastValueDate].sort()[0];
}

/** The last day on which it ran. It lies before the start for one that never did. */
export function lastDayOf(experiment) {
  const design = designOf(experiment.data);
  const stopDate = stopDateOf(experiment, design);
  return stopDate ? shiftDay(stopDate, -1) : design.endDate;
}

function dayState({ metric, valueDate, today, stopDate, reading, reason }) {
  if (valueDate >= stopDate) return 'stopped';
  if (reason) return 'set_aside';
  if (valueDate >= today) return valueDate === today ? 'today' : 'ahead';
  if (!reading) return 'missing';
  if (reading.partial) return 'partial';
  return isValidValue(metric, reading.value) ? 'valid' : 'no_reading';
}

function assessDays({ experiment, design, records, readings, today }) {
  const metric = experiment.data.targetMetric;
  const stopDate = stopDateOf(experiment, design);
  const notes = dayNotesOf(experiment.id, records);
  const days = [];
  for (const day of design.days) {
    const { answer, note, reason } = notes[day.date] ?? {};
    // A device that had not heard of the stop may have checked in after it.
    if (day.date > stopDate && !answer && !note) continue;
    const reading = readings[metric]?.[day.valueDate];
    const state = dayState({ metric, valueDate: day.valueDate, today, stopDate, reading, reason });
    const { value, source } = (state !== 'stopped' && reading) || {};
    days.push({ ...day, state, value, source, reason, answer, note });
  }
  return days;
}

// The last night stands under a date that ends at midnight, but is slept into the verdict's own day.
function isLastNightToCome({ data }, design, days, today) {
  if (data.status === 'abandoned' || today !== design.verdictDate) return false;
  return Boolean(describeMetric(data.targetMetric).night) && !['valid', 'set_aside'].includes(days.at(-1).state);
}

const readsDifferently = (one, other) => ['verdict', 'reason', 'evidence'].some((key) => one[key] !== other[key]);

/**
 * `records` are the dated ones from the design's `historyStart` to its `verdictDate`.
 * @returns {Assessment}
 */
export function assessExperiment({ experiment, records, today, readings = dailyReadings(records) }) {
  const { targetMetric: metric, startDate, habitDays, lag, direction, seriesId } = experiment.data;
  const design = designOf(experiment.data);
  const days = assessDays({ experiment, design, records, readings, today });
  const awaitsLastNight = isLastNightToCome(experiment, design, days, today);

  // What has no verdict is shown as it stood on its last day.
  const heldAt = awaitsLastNight ? design.lastValueDate : stopDateOf(experiment, design);
  const countedUntil = heldAt && heldAt < today ? heldAt : today;
  const values = valuesOf(readings[metric]);
  const question = {
    metric,
    startDate,
    habitDays,
    lag,
    direction,
    values,
    today: countedUntil,
    repeat: Boolean(seriesId),
  };
  const setAside = days.filter(({ reason }) => reason).map(({ valueDate }) => valueDate);
  const result = evaluateExperiment({ ...question, setAside });
  const withEveryDay = result.verdict && setAside.length > 0 ? evaluateExperiment(question) : result;

  const count = (answer) => days.filter((day) => day.answer === answer).length;
  return {
    experiment,
    design,
    result,
    days,
    values,
    readings,
    adherence: Object.fromEntries(CHECK_IN_ANSWERS.map((answer) => [answer, count(answer)])),
    awaitsLastNight,
    withEveryDay: readsDifferently(result, withEveryDay) ? withEveryDay : null,
  };
}
