// How far two means of one person's days lie apart when nothing has changed.
import { METRICS } from '../metrics.js';
import { meanOf, sumOf } from './validDays.js';

const QUICK_DECAY = 0.5;
const DRIFT_DAYS = 30;
const LEAST_SPREAD = 0.005;
const CAUTIOUS_PATTERN = { quick: 0.3, drift: 0.25, weekday: 0.05 };

function correlation({ quick, drift, weekday }, lag) {
  if (lag === 0) return 1;
  return quick * QUICK_DECAY ** lag + drift * Math.exp(-lag / DRIFT_DAYS) + (lag % 7 === 0 ? weekday : 0);
}

const meanCorrelation = (pattern, some, others) =>
  sumOf(some, (one) => sumOf(others, (other) => correlation(pattern, Math.abs(one.offset - other.offset)))) /
  (some.length * others.length);

export function usualVariation(metric, fortnights, before, after) {
  const pattern = METRICS[metric].pattern ?? CAUTIOUS_PATTERN;
  const filled = fortnights.filter((days) => days.length > 1);
  const squares = sumOf(filled, (days) => {
    const mean = meanOf(days);
    return sumOf(days, ({ value }) => (value - mean) ** 2);
  });
  const expected = sumOf(filled, (days) => days.length * (1 - meanCorrelation(pattern, days, days)));
  const variance = Math.max(squares / expected, (LEAST_SPREAD * meanOf(filled.flat())) ** 2);
  const share =
    meanCorrelation(pattern, before, before) +
    meanCorrelation(pattern, after, after) -
    2 * meanCorrelation(pattern, before, after);
  return { standardError: Math.sqrt(variance * share), freedom: sumOf(filled, (days) => days.length - 1) / 2 };
}
