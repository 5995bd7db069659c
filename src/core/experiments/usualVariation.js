// How far two means of one person's days lie apart when nothing has changed. A pattern says how much one day resembles
// another, and the person's own days give the scale. docs/method.md explains each step.
import { describeMetric } from '../metrics.js';
import { SIDE_DAYS } from './design.js';
import { correlationAt, weighPatterns } from './drift.js';
import { leastError } from './leastError.js';
import { sumOf } from './validDays.js';

/**
 * @typedef {object} Variation
 * @property {number} standardError of a difference of two means
 * @property {number} degreesOfFreedom
 * @property {number} recurrence how far this error goes with that of a round before or after it, as a correlation
 */

// Calm earlier weeks must not explain away the wild days that moved a side's mean.
const LEAST_SHARE_OF_RECENT_VARIANCE = 0.75;
// Where a metric only ever drifts, an earlier round's effect dwarfs the usual change and would hide this round's.
const MOST_SHARE_OF_RECENT_VARIANCE_IN_REPEAT = 1.5;

// Days that drift together tell less about the spread, and the spread itself changes, however long the history.
const DEGREES_LOST_TO_DRIFT = 0.7;
const MOST_DEGREES_OF_FREEDOM = 30;

// A trend or a monthly cycle tilts one before-and-after round as it tilted the last.
const RECURRENCE_OF_DRIFT = 0.4;
const MOST_RECURRENCE = 0.3;

/** The sum of squared steps between days up to a fortnight apart within one of the `runs`, and the pairs at each lag. */
function stepsWithin(runs) {
  const pairsByLag = Array(SIDE_DAYS + 1).fill(0);
  let squares = 0;
  for (const days of runs) {
    days.forEach(({ offset, value }, index) => {
      for (let next = index + 1; next < days.length && days[next].offset - offset <= SIDE_DAYS; next += 1) {
        const step = days[next].value - value;
        squares += step * step;
        pairsByLag[days[next].offset - offset] += 1;
      }
    });
  }
  return { squares, pairsByLag };
}

/** One day's variance: the steps seen, over those that the pattern expects of a variance of 1. */
function dayVariance(pattern, { squares, pairsByLag }) {
  const expected = pairsByLag.reduce((sum, pairs, lag) => sum + 2 * pairs * (1 - correlationAt(pattern, lag)), 0);
  return squares === 0 ? 0 : squares / expected;
}

/** One freak day or slip of the thumb weeks ago is in neither mean, and must not blunt every result after it. */
function tameFreaks(history, baseline) {
  const sorted = [...history, ...baseline].map(({ value }) => value).sort((one, other) => one - other);
  const tenth = Math.floor(sorted.length / 10);
  const [low, high] = [sorted[tenth], sorted[sorted.length - 1 - tenth]];
  // Where nearly all days are equal, as with rare headaches, the others are all the variation there is.
  if (low === high) return history;
  return history.map(({ offset, value }) => ({
    offset,
    value: Math.min(Math.max(value, low - (high - low)), high + (high - low)),
  }));
}

/**
 * What a person's valid days say about their usual variation, for `variationBetween`. No step is taken from one side
 * to the other, where the habit may show. `repeat` says that the history holds an earlier round.
 */
export function learnUsual(metric, { history, baseline, habit = [] }, { repeat = false } = {}) {
  const tamed = tameFreaks(history, baseline);
  const [allSteps, recentSteps] = [[...tamed, ...baseline], baseline].map((run) => stepsWithin([run, habit]));
  const patterns = weighPatterns(describeMetric(metric).pattern, { history: tamed, baseline, habit }).map((pattern) => {
    const recent = dayVariance(pattern, recentSteps);
    const most = repeat && pattern.drift === 1 ? MOST_SHARE_OF_RECENT_VARIANCE_IN_REPEAT * recent : Infinity;
    const overall = Math.min(Math.max(dayVariance(pattern, allSteps), LEAST_SHARE_OF_RECENT_VARIANCE * recent), most);
    return { ...pattern, variances: { recent, overall } };
  });
  return {
    patterns,
    leastError: leastError(metric, { history, baseline, habit }),
    dayCount: history.length + baseline.length + habit.length,
  };
}

/** For each lag, the weight that pairs of days so far apart have in the variance of the difference of the two means. */
function weightsByLag(before, after) {
  const weighted = (days, sign) => days.map(({ offset }) => ({ offset, weight: sign / days.length }));
  const days = [...weighted(before, -1), ...weighted(after, 1)].sort((a, b) => a.offset - b.offset);
  const weights = Array(days.at(-1).offset - days[0].offset + 1).fill(0);
  days.forEach(({ offset, weight }, index) => {
    weights[0] += weight * weight;
    for (let next = index + 1; next < days.length; next += 1) {
      weights[days[next].offset - offset] += 2 * weight * days[next].weight;
    }
  });
  return weights;
}

/** The patterns' standard errors differ by factors, so their mean is taken in logarithms. */
function standardErrorOf({ patterns, leastError: least }, scale, before, after) {
  const weights = weightsByLag(before, after);
  const logError = sumOf(patterns, (pattern) => {
    const share = weights.reduce((sum, weight, lag) => sum + weight * correlationAt(pattern, lag), 0);
    return pattern.probability * Math.log(Math.max(Math.sqrt(pattern.variances[scale] * share), least));
  });
  return Math.exp(logError);
}

/** @returns {Variation} of the mean of `after` less the mean of `before`, of which only the offsets are read */
export function variationBetween(usual, before, after) {
  const drift = sumOf(usual.patterns, (pattern) => pattern.probability * pattern.drift);
  return {
    standardError: standardErrorOf(usual, 'overall', before, after),
    degreesOfFreedom: Math.min((usual.dayCount - 2) * (1 - DEGREES_LOST_TO_DRIFT * drift), MOST_DEGREES_OF_FREEDOM),
    recurrence: Math.min(RECURRENCE_OF_DRIFT * drift, MOST_RECURRENCE),
  };
}

/**
 * @returns {Variation} between the two sides of a round. Chance alone picked a coin-flip round's sides, so its own 28
 * days give the scale, however calm or wild the weeks before were, and no error of an earlier round comes back.
 */
export function variationOfRound(kind, usual, { baseline, habit }) {
  if (kind !== 'coin_flip') return variationBetween(usual, baseline, habit);
  return {
    standardError: standardErrorOf(usual, 'recent', baseline, habit),
    degreesOfFreedom: baseline.length + habit.length - 2,
    recurrence: 0,
  };
}
