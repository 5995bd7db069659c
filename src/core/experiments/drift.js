// Learns from a person's days how much they drift. Each day is a slowly wandering level plus noise of its own, and a
// few patterns of that kind are weighed by how likely each makes the days that were seen.
import { meanOf, sumOf } from './validDays.js';

/**
 * @typedef {object} Pattern
 * @property {number} drift the share of a day's variance that wanders
 * @property {number} driftDays the days over which a drift fades
 * @property {number} weekday the share that returns each week
 */

// From independent days to a level that only wanders, and last, spells of a few days.
const ALTERNATIVES = [
  { drift: 0.03, driftDays: 10 },
  { drift: 0.15, driftDays: 10 },
  { drift: 0.35, driftDays: 14 },
  { drift: 0.65, driftDays: 20 },
  { drift: 1, driftDays: 10 },
  { drift: 0.5, driftDays: 2 },
];

/** The correlation of two days that lie `lag` days apart. */
export const correlationAt = ({ drift, driftDays, weekday }, lag) =>
  lag === 0 ? 1 : drift * Math.exp(-lag / driftDays) + (lag % 7 === 0 ? weekday : 0);

/** The days in order, each less its side's mean, with `onHabit` as 1 or 0. */
function centredSeries({ history, baseline, habit }) {
  function centred(days, onHabit) {
    const mean = meanOf(days);
    return days.map(({ offset, value }) => ({ offset, value: value - mean, onHabit }));
  }
  return [...centred([...history, ...baseline], 0), ...centred(habit, 1)].sort((a, b) => a.offset - b.offset);
}

/**
 * The restricted log-likelihood, which leaves the level, the scale and the habit's effect free, so that an effect is
 * never taken for drift. A Kalman filter gives it in one pass, gaps included: it turns the values and both regressors
 * (a constant and the habit) into surprises, on which least squares is exact.
 */
function logLikelihood({ drift, driftDays }, series) {
  const dailyFade = Math.exp(-1 / driftDays);
  const expected = { value: 0, constant: 0, habit: 0 };
  const sums = { values: 0, constants: 0, habits: 0, valueConstant: 0, valueHabit: 0, constantHabit: 0 };
  let levelVariance = drift;
  let logDeterminant = 0;
  let previous = series[0].offset;
  for (const day of series) {
    const fade = dailyFade ** (day.offset - previous);
    previous = day.offset;
    levelVariance = fade * fade * (levelVariance - drift) + drift;
    const variance = levelVariance + 1 - drift;
    const gain = levelVariance / variance;
    const value = day.value - fade * expected.value;
    const constant = 1 - fade * expected.constant;
    const habit = day.onHabit - fade * expected.habit;
    expected.value = day.value - (1 - gain) * value;
    expected.constant = 1 - (1 - gain) * constant;
    expected.habit = day.onHabit - (1 - gain) * habit;
    levelVariance *= 1 - gain;
    logDeterminant += Math.log(variance);
    sums.values += (value * value) / variance;
    sums.constants += (constant * constant) / variance;
    sums.habits += (habit * habit) / variance;
    sums.valueConstant += (value * constant) / variance;
    sums.valueHabit += (value * habit) / variance;
    sums.constantHabit += (constant * habit) / variance;
  }

  const fitted = [{ weight: sums.constants, fit: sums.valueConstant }];
  if (sums.habits > 0) {
    const overlap = sums.constantHabit / sums.constants;
    fitted.push({
      weight: sums.habits - overlap * sums.constantHabit,
      fit: sums.valueHabit - overlap * sums.valueConstant,
    });
  }
  const unexplained = sums.values - sumOf(fitted, ({ weight, fit }) => fit ** 2 / weight);
  const logWeights = sumOf(fitted, ({ weight }) => Math.log(weight));
  return -(logDeterminant + logWeights + (series.length - fitted.length) * Math.log(unexplained)) / 2;
}

function priorOf({ trust, ...own }) {
  if (trust === 1) return [{ ...own, probability: 1 }];
  const others = ALTERNATIVES.map((other) => ({
    ...other,
    weekday: Math.min(own.weekday, 1 - other.drift),
    probability: (1 - trust) / ALTERNATIVES.length,
  }));
  return [{ ...own, probability: trust }, ...others];
}

/**
 * The patterns that these days may follow, each with its `probability`. Before any day is seen, the metric's own
 * pattern has the probability `trust`, and the alternatives share the rest.
 */
export function weighPatterns(metricPattern, days) {
  const prior = priorOf(metricPattern);
  if (prior.length === 1 || days.history.length + days.baseline.length < 3) return prior;
  const series = centredSeries(days);
  const fits = prior.map((pattern) => logLikelihood(pattern, series));
  // Days that are all equal fit any pattern.
  if (!fits.every(Number.isFinite)) return prior;
  const best = Math.max(...fits);
  const odds = prior.map(({ probability }, index) => probability * Math.exp(fits[index] - best));
  const total = sumOf(odds, Number);
  return prior.map((pattern, index) => ({ ...pattern, probability: odds[index] / total }));
}
