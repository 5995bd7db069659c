// The day's score: a weighted mean of the components that have a value. A missing one is left out, and never zero.
import { shiftDay } from './days.js';
import { STARTING_GOALS, goalsOn } from './goals.js';
import { METRICS, METRIC_NAMES, describeMetric, isValidValue } from './metrics.js';

/**
 * @typedef {object} Score
 * @property {?number} total from 0 to 100, or null under three components
 * @property {Object<string, ?number>} components by metric, from 0 to 100, or null without a value
 * @property {Object<string, number>} weightsUsed the weights of the components that have one
 */

export const SCORE_WEIGHTS = { sleep: 25, steps: 15, calories: 15, daylight: 10, water: 10, sugar: 10, spo2: 15 };
export const MIN_COMPONENTS = 3;
const DAYLIGHT_GOAL_MIN = 30;

// Keeps a total of exactly x.5 from rounding down through floating-point error.
const ROUNDING_SLACK = 1e-9;

const SPO2_FULL = 95;
const SPO2_ZERO = 88;

/** metric → the amount that it is held against, in its stored unit. */
export const targetsOf = (goals) => ({
  sleep: goals.sleepHours * 60,
  steps: goals.steps,
  calories: goals.kcalTarget,
  daylight: DAYLIGHT_GOAL_MIN,
  water: goals.waterMl,
  sugar: goals.sugarMaxG ?? STARTING_GOALS.sugarMaxG,
  spo2: SPO2_FULL,
});

const shareOf = (value, goal) => 100 * Math.min(value / goal, 1);

const FORMULAS = {
  sleep: (minutes, goal) => shareOf(minutes, goal) - 10 * Math.max(0, (minutes - goal) / 60 - 2),
  steps: shareOf,
  calories: (kcal, target) => 100 - (100 * Math.abs(kcal - target)) / target,
  daylight: shareOf,
  water: shareOf,
  sugar: (grams, limit) => 100 - 2 * Math.max(0, grams - limit),
  spo2: (percent, full) => (100 * (percent - SPO2_ZERO)) / (full - SPO2_ZERO),
};

function scoreComponent(metric, value, target) {
  const hasValue = METRICS[metric].daily === 'mean' ? isValidValue(metric, value) : Number.isFinite(value);
  const score = hasValue ? FORMULAS[metric](value, target) : NaN;
  return Number.isNaN(score) ? null : Math.min(100, Math.max(0, score));
}

/**
 * @param {{ goals: import('./goals.js').Goals, totals: Object<string, number> }} day `totals` by metric
 * @returns {Score}
 */
export function scoreDay({ goals, totals }) {
  const names = Object.keys(SCORE_WEIGHTS);
  const targets = targetsOf(goals);
  const components = Object.fromEntries(names.map((name) => [name, scoreComponent(name, totals[name], targets[name])]));
  const present = names.filter((name) => components[name] !== null);
  const weightsUsed = Object.fromEntries(present.map((name) => [name, SCORE_WEIGHTS[name]]));
  const weight = present.reduce((sum, name) => sum + SCORE_WEIGHTS[name], 0);
  const weighted = present.reduce((sum, name) => sum + SCORE_WEIGHTS[name] * components[name], 0);
  const total = present.length < MIN_COMPONENTS ? null : Math.round(weighted / weight + ROUNDING_SLACK);
  return { total, components, weightsUsed };
}

/** The date under which a day's value of a metric stands: a day uses the night just ended. */
export const readingDate = (metric, day) => (describeMetric(metric)?.night ? shiftDay(day, -1) : day);

/** metric → number for one day, from `dailyReadings` that reach back to the day before. */
const totalsOn = (day, readings) =>
  Object.fromEntries(METRIC_NAMES.map((metric) => [metric, readings[metric][readingDate(metric, day)]?.value]));

export const scoreOn = (day, readings, goalRecords) =>
  scoreDay({ goals: goalsOn(day, goalRecords), totals: totalsOn(day, readings) });
