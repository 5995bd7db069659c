// The one description of each metric.
//   daily     how a day's samples become one value
//   valid     the values that count as a day of data; the rest mean an unworn device or no reading
//   lowest    the least that a person can enter or import, where `valid` would let a slip through
//   better    the desired direction; null where the user chooses
//   logged    built from the user's own entries, so a day can be incomplete
//   pattern   how one day resembles another: the share of the variance that drifts, the days over which a drift
//             fades, and the share that returns each week. Fitted to wearers' data, or cautious where there was none
const CAUTIOUS = { drift: 0.35, driftDays: 14, weekday: 0.05 };

export const METRICS = {
  steps: {
    unit: 'steps',
    daily: 'total',
    valid: [100, 300_000],
    lowest: 0,
    better: 'up',
    decimals: 0,
    pattern: { drift: 0.15, driftDays: 10, weekday: 0.1 },
  },
  sleep: {
    unit: 'min',
    daily: 'total',
    valid: [60, 960],
    better: 'up',
    decimals: 0,
    pattern: { drift: 0.03, driftDays: 10, weekday: 0.1 },
  },
  water: { unit: 'ml', daily: 'total', valid: [0, 30_000], better: 'up', decimals: 0, logged: true, pattern: CAUTIOUS },
  daylight: { unit: 'min', daily: 'total', valid: [0, 1440], better: 'up', decimals: 0, pattern: CAUTIOUS },
  sugar: { unit: 'g', daily: 'total', valid: [0, 5000], better: 'down', decimals: 1, logged: true, pattern: CAUTIOUS },
  calories: {
    unit: 'kcal',
    daily: 'total',
    valid: [1, 50_000],
    better: null,
    decimals: 0,
    logged: true,
    pattern: CAUTIOUS,
  },
  hrv: {
    unit: 'ms',
    daily: 'mean',
    valid: [0.01, 1000],
    lowest: 1,
    better: 'up',
    decimals: 1,
    pattern: { drift: 0.35, driftDays: 14, weekday: 0 },
  },
  restingHr: {
    unit: 'bpm',
    daily: 'mean',
    valid: [0.01, 250],
    lowest: 20,
    better: 'down',
    decimals: 1,
    pattern: { drift: 1, driftDays: 10, weekday: 0 },
  },
  spo2: {
    unit: 'percent',
    daily: 'mean',
    valid: [0.01, 100],
    lowest: 50,
    better: 'up',
    decimals: 1,
    pattern: { drift: 0.15, driftDays: 10, weekday: 0 },
  },
  vo2max: {
    unit: 'mlKgMin',
    daily: 'mean',
    valid: [0.01, 120],
    lowest: 5,
    better: 'up',
    decimals: 1,
    pattern: { drift: 1, driftDays: 60, weekday: 0 },
  },
};

export const METRIC_NAMES = Object.keys(METRICS);

const isWithin = (value, [low, high]) => Number.isFinite(value) && value >= low && value <= high;

export const isValidValue = (metric, value) => isWithin(value, METRICS[metric].valid);

/** What may be typed or imported for one day. */
export function entryRange(metric) {
  const { valid, lowest = valid[0] } = METRICS[metric];
  return [lowest, valid[1]];
}

export const isEnterable = (metric, value) => isWithin(value, entryRange(metric));
