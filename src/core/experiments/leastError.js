// Equal days mean rounding or a habit of typing, and not a perfect measurement, so a standard error has a floor.
import { describeMetric } from '../metrics.js';
import { SIDE_DAYS } from './design.js';
import { meanOf } from './validDays.js';

const LEAST_UNITS = 0.5;
const LEAST_SHARE_OF_TOTAL = 0.01;

// Two days of a side, each off by one step of the scale. Four days with a headache against none are then never beyond
// the usual, as in Fisher's exact test.
const LEAST_STEPS = 2 / SIDE_DAYS;
const LEAST_SHARE_OF_NUMBER = 0.002;
const SMALLEST_STEP = 1e-12;

/** The finest step between a number's values, which stands in for its unit. */
function finestStep(days) {
  const sorted = days.map(({ value }) => value).sort((a, b) => a - b);
  const steps = sorted.slice(1).map((value, index) => value - sorted[index]);
  const finest = Math.min(...steps.filter((step) => step > SMALLEST_STEP));
  return finest === Infinity ? 1 : finest;
}

export function leastError(metric, { history, baseline, habit }) {
  const { kind, daily } = describeMetric(metric);
  const level = meanOf(baseline);
  if (kind === 'rating') return LEAST_STEPS;
  if (kind === 'number') {
    return Math.max(LEAST_STEPS * finestStep([...history, ...baseline, ...habit]), LEAST_SHARE_OF_NUMBER * level);
  }
  return Math.max(LEAST_UNITS, daily === 'total' ? LEAST_SHARE_OF_TOTAL * level : 0);
}
