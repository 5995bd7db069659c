// Where an experiment stands before its verdict: the days that it has, and whether each side can still reach ten.
import { dailyReadings } from '../dailyValues.js';
import { shiftDay } from '../days.js';
import { describeMetric, isValidValue } from '../metrics.js';
import { dayNotesOf } from '../records/dayNotes.js';
import { MIN_VALID_DAYS, SIDE_DAYS, daysOnSide, designOf, phaseOf } from './design.js';

/**
 * @typedef {object} Keeping  How the user's values of one metric come about.
 * @property {'by_hand' | 'logged' | 'measured'} way  Measured values arrive from a device or a file.
 * @property {string} openFrom  From this date on, a missing value may yet come.
 * @property {string | null} endsOn  The last measured date, if later ones are overdue.
 *
 * @typedef {object} Progress
 * @property {string} metric
 * @property {import('./design.js').Design} design
 * @property {'scheduled' | 'running' | 'completed'} phase
 * @property {object} readings  date → reading of the metric
 * @property {object} notes  date → `{ answer?, note?, reason? }`
 * @property {Keeping} keeping
 * @property {Record<'baseline' | 'habit', { have: number, spare: number }>} sides  `spare` days may still be missed
 * @property {'baseline' | 'habit' | undefined} shortSide  A side on which ten days are out of reach.
 */

export const hasValue = (metric, reading) =>
  Boolean(reading) && !reading.partial && isValidValue(metric, reading.value);

/** @returns {Keeping} as most of the latest `readings` (date → reading) came about */
export function keepingOf(metric, readings, today) {
  const yesterday = shiftDay(today, -1);
  const latest = Object.keys(readings).sort().slice(-SIDE_DAYS);
  const measured = latest.filter((date) => readings[date].measured);
  const logged = latest.filter((date) => readings[date].entries > 0);
  const hasTurnedToTyping = latest.slice(-2).every((date) => !readings[date].measured);

  if (2 * measured.length > latest.length && !hasTurnedToTyping) {
    const lastWhole = measured.filter((date) => !readings[date].partial).at(-1) ?? shiftDay(measured[0], -1);
    const openFrom = [shiftDay(lastWhole, 1), today].sort()[0];
    // Yesterday alone is no gap: last night has often not reached the phone yet.
    return { way: 'measured', openFrom, endsOn: openFrom < yesterday ? lastWhole : null };
  }
  if (describeMetric(metric).logged && 2 * logged.length >= latest.length) {
    return { way: 'logged', openFrom: today, endsOn: null };
  }
  return { way: 'by_hand', openFrom: yesterday, endsOn: null };
}

/** Of the design's `days`, how many `have` a value, and how many `spare` ones there are if all from `openFrom` get one. */
export function countDays(days, { metric, readings, openFrom, notes = {} }) {
  const counted = days.filter(({ date }) => !notes[date]?.reason);
  const lacking = counted.filter(({ valueDate }) => !hasValue(metric, readings[valueDate]));
  const lost = lacking.filter(({ valueDate }) => valueDate < openFrom);
  return { have: counted.length - lacking.length, spare: counted.length - lost.length - MIN_VALID_DAYS };
}

/** @returns {Progress} from the records between the design's `historyStart` and `lastValueDate` */
export function progressOf(experiment, records, today) {
  const metric = experiment.data.targetMetric;
  const design = designOf(experiment.data);
  const readings = dailyReadings(records)[metric] ?? {};
  const notes = dayNotesOf(experiment.id, records);
  const keeping = keepingOf(metric, readings, today);
  const count = (side) => countDays(daysOnSide(design, side), { metric, readings, notes, ...keeping });
  const sides = { baseline: count('baseline'), habit: count('habit') };
  const shortSide = Object.keys(sides).find((side) => sides[side].spare < 0);
  return { metric, design, phase: phaseOf(design, today), readings, notes, keeping, sides, shortSide };
}

/** The dates that have a check-in, oldest first. */
export const answeredDates = ({ notes }) =>
  Object.keys(notes)
    .filter((date) => notes[date].answer)
    .sort();
