// From a question and the user's choices to the experiment that would be stored.
import CRC32 from 'crc-32';
import { valuesOf } from '../dailyValues.js';
import { shiftDay } from '../days.js';
import { describeMetric } from '../metrics.js';
import { planCoinFlips } from './coinFlips.js';
import { MIN_VALID_DAYS, daysOnSide, designOf } from './design.js';
import { suitsCoinFlips } from './forecast.js';
import { findRival } from './holding.js';
import { baselineBefore, startAfterHabit, suggestedStart } from './startDates.js';

export const seedOf = (text) => CRC32.str(text) >>> 0;

/**
 * What a series hands to its next round. The seed follows from the series alone, so two devices that make the same
 * round draw the same plan.
 */
export function roundAfter(experiment, experiments, today) {
  const { habit, starter, targetMetric, direction, seriesId = experiment.id } = experiment.data;
  const rounds = experiments.filter(({ id, data }) => (data.seriesId ?? id) === seriesId);
  const habitDates = rounds.flatMap(({ data }) => {
    const stoppedOn = data.status === 'active' ? today : (data.abandonedOn ?? data.startDate);
    return daysOnSide(designOf(data), 'habit')
      .map(({ date }) => date)
      .filter((date) => date < stoppedOn);
  });
  return {
    question: { habit, starter, targetMetric, direction, seriesId },
    seed: seedOf(`${seriesId} ${rounds.length}`),
    lastHabitDay: habitDates.sort().at(-1),
    lag: rounds.findLast(({ data }) => data.habitDays)?.data.lag,
  };
}

/** The same on every device, so that they write one record. */
export const roundId = (seed, { startDate, habitDays }) => `${habitDays ? 'flip' : 'round'}${seed}_${startDate}`;

/** A date that was picked as today or later never turns into a look back while the form stays open. */
export const pickedStart = ({ date, pickedOn }, today) => (date >= pickedOn && date < today ? today : date);

/**
 * @typedef {object} Proposal
 * @property {object} data  The experiment's record.
 * @property {{ have: number, spare: number }} [baseline]  Of a before-and-after round.
 * @property {object} [rival]  The experiment that holds the metric on these days.
 */

/**
 * The round that `choices` ({ kind, startDate?, lag? }) give, as `chosen`, and as `suggested` the one of that design
 * that starts when it can work. `delayedBy` is the experiment that the suggestion has to wait for.
 * @returns {{ chosen: Proposal, suggested: Proposal, delayedBy?: object }}
 */
export function proposeRound({ question, seed, lastHabitDay, readings, experiments, today }, choices) {
  const metric = question.targetMetric;
  const known = { metric, readings, today };
  const isCoinFlip = choices.kind === 'coin_flip';

  function startingOn(startDate, mayMove) {
    const data = { ...question, startDate, createdOn: today, status: 'active' };
    const baseline = isCoinFlip ? undefined : baselineBefore(startDate, known);
    if (isCoinFlip) {
      const lag = choices.lag ?? (describeMetric(metric).overnight ? 1 : 0);
      Object.assign(data, { seed, lag, habitDays: planCoinFlips({ startDate, seed }) });
    } else if (mayMove && baseline.have < MIN_VALID_DAYS) data.slides = true;
    return { data, baseline, rival: findRival({ data }, experiments) };
  }

  function firstAfter(lastBusyDay) {
    if (!isCoinFlip) return suggestedStart({ ...known, notBefore: lastBusyDay && startAfterHabit(lastBusyDay) });
    return shiftDay([today, lastBusyDay ?? today].sort()[1], 1);
  }

  let suggested = startingOn(firstAfter(lastHabitDay), true);
  const delayedBy = suggested.rival;
  while (suggested.rival) suggested = startingOn(firstAfter(designOf(suggested.rival.data).endDate), true);

  const isOwnDate = choices.startDate && choices.startDate !== suggested.data.startDate;
  return { chosen: isOwnDate ? startingOn(choices.startDate, false) : suggested, suggested, delayedBy };
}

/** Whether a proposal's baseline has yet to be recorded, from today on. */
export const isBaselineUnderWay = ({ data, baseline }, today) =>
  baseline?.have < MIN_VALID_DAYS && baseline.spare >= 0 && data.startDate > today && designOf(data).firstDate <= today;

/** The designs that a metric can be tested with, the spec's first. */
export function designsFor(metric, readings, today) {
  const suitsFlips = suitsCoinFlips({ metric, values: valuesOf(readings), today });
  return suitsFlips ? ['before_after', 'coin_flip'] : ['before_after'];
}
