// How far two means of one person's days lie apart when nothing has changed. The metric's pattern says how much one
// day resembles another, and the person's own days give the scale. docs/method.md explains each step.
import { METRICS } from '../metrics.js';
import { meanOf, sumOf } from './validDays.js';
import { SIDE_DAYS } from './design.js';

// Calm earlier weeks must not explain away the wild days that moved a window's mean.
const LEAST_SHARE_OF_RECENT_VARIANCE = 0.75;

// Days that drift together tell less about the spread, and the spread itself changes, however long the history.
const FREEDOM_LOST_TO_DRIFT = 0.7;
const MOST_FREEDOM = 30;

// Equal days mean rounding or a habit of typing, and not a perfect measurement.
const LEAST_ERROR_IN_UNITS = 0.5;
const LEAST_ERROR_SHARE_OF_TOTAL = 0.01;

function correlation({ drift, driftDays, weekday }, one, other) {
  const lag = Math.abs(one.offset - other.offset);
  return lag === 0 ? 1 : drift * Math.exp(-lag / driftDays) + (lag % 7 === 0 ? weekday : 0);
}

/** The variance of a difference of two means, where one day's variance is 1. */
function varianceOfDifference(pattern, before, after) {
  const alike = (some, others) =>
    sumOf(some, (one) => sumOf(others, (other) => correlation(pattern, one, other))) / (some.length * others.length);
  return alike(before, before) + alike(after, after) - 2 * alike(before, after);
}

/** One day's variance, from every pair of days up to a fortnight apart within one of the `runs`. */
function dayVariance(pattern, runs) {
  let seen = 0;
  let expected = 0;
  for (const days of runs) {
    days.forEach((one, index) => {
      for (let next = index + 1; next < days.length && days[next].offset - one.offset <= SIDE_DAYS; next += 1) {
        seen += (days[next].value - one.value) ** 2;
        expected += 2 * (1 - correlation(pattern, one, days[next]));
      }
    });
  }
  return seen / expected;
}

/** One freak day or slip of the thumb weeks ago is in neither mean, and must not blunt every result after it. */
function tameFreaks(history, baseline) {
  const sorted = [...history, ...baseline].map(({ value }) => value).sort((one, other) => one - other);
  const tenth = Math.floor(sorted.length / 10);
  const [low, high] = [sorted[tenth], sorted[sorted.length - 1 - tenth]];
  return history.map(({ offset, value }) => ({
    offset,
    value: Math.min(Math.max(value, low - (high - low)), high + (high - low)),
  }));
}

/**
 * `{ standardError, degreesOfFreedom }` of the mean of `after` less the mean of `before`, of which only offsets are read.
 * The spread comes from the valid days given, and never from a pair across day 1, where the habit may show.
 */
export function usualVariation(metric, { history, baseline, habit = [] }, before, after) {
  const { pattern, daily } = METRICS[metric];
  const variance = Math.max(
    dayVariance(pattern, [[...tameFreaks(history, baseline), ...baseline], habit]),
    LEAST_SHARE_OF_RECENT_VARIANCE * dayVariance(pattern, [baseline, habit]),
  );
  const dayCount = history.length + baseline.length + habit.length;
  return {
    standardError: Math.max(
      Math.sqrt(variance * varianceOfDifference(pattern, before, after)),
      LEAST_ERROR_IN_UNITS,
      daily === 'total' ? LEAST_ERROR_SHARE_OF_TOTAL * meanOf(baseline) : 0,
    ),
    degreesOfFreedom: Math.min((dayCount - 2) * (1 - FREEDOM_LOST_TO_DRIFT * pattern.drift), MOST_FREEDOM),
  };
}
