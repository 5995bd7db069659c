// The one description of each metric. A new one takes a row here and its name in the strings.

/**
 * @typedef {object} Metric
 * @property {string} unit
 * @property {'total' | 'mean'} daily  How a day's samples become one value.
 * @property {number[]} valid  The values that count as a day of data; the rest mean an unworn device or no reading.
 * @property {number} [lowest]  The least that can be entered or imported, where it differs from `valid`.
 * @property {'up' | 'down' | null} better  Null where the user chooses.
 * @property {number} decimals
 * @property {'hours' | 'rating'} [typedAs]  A plain number otherwise.
 * @property {boolean} [logged]  Built from the user's own entries.
 * @property {boolean} [night]  Describes a night, and stands under the date of its evening.
 * @property {boolean} [overnight]  Stands under its day, but is mostly read in the night before it.
 * @property {boolean} [measuredWins]  A typed value is no correction, and only stands in for a missing measurement.
 * @property {object} pattern  How one day resembles another (experiments/drift.js), and the `trust` in that before a
 *   person's own days are seen: 1 where learning from them did no good on wearers' data.
 * @property {string} icon
 * @property {string} accent  Keeps a contrast of 4.5:1 on every surface.
 * @property {boolean} [own]  One of the user's own outcomes, whose `kind` is 'rating' or 'number'.
 */

const CAUTIOUS = { drift: 0.65, driftDays: 20, weekday: 0.05, trust: 0.3 };

/** @type {Record<string, Metric>} */
export const METRICS = {
  steps: {
    unit: 'steps',
    daily: 'total',
    valid: [100, 300_000],
    lowest: 0,
    better: 'up',
    decimals: 0,
    pattern: { drift: 0.15, driftDays: 10, weekday: 0.1, trust: 1 },
    icon: 'steps',
    accent: '#FFA15C',
  },
  sleep: {
    unit: 'min',
    daily: 'total',
    valid: [60, 960],
    better: 'up',
    decimals: 0,
    typedAs: 'hours',
    night: true,
    measuredWins: true,
    pattern: { drift: 0.03, driftDays: 10, weekday: 0.1, trust: 1 },
    icon: 'sleep',
    accent: '#A9A0FF',
  },
  water: {
    unit: 'ml',
    daily: 'total',
    valid: [0, 30_000],
    better: 'up',
    decimals: 0,
    logged: true,
    pattern: CAUTIOUS,
    icon: 'water',
    accent: '#5CC3FF',
  },
  daylight: {
    unit: 'min',
    daily: 'total',
    valid: [0, 1440],
    better: 'up',
    decimals: 0,
    pattern: CAUTIOUS,
    icon: 'daylight',
    accent: '#FFD95A',
  },
  sugar: {
    unit: 'g',
    daily: 'total',
    valid: [0, 5000],
    better: 'down',
    decimals: 1,
    logged: true,
    pattern: CAUTIOUS,
    icon: 'sugar',
    accent: '#FF93C9',
  },
  calories: {
    unit: 'kcal',
    daily: 'total',
    valid: [1, 50_000],
    better: null,
    decimals: 0,
    logged: true,
    pattern: CAUTIOUS,
    icon: 'calories',
    accent: '#E6C79C',
  },
  hrv: {
    unit: 'ms',
    daily: 'mean',
    valid: [0.01, 1000],
    lowest: 1,
    better: 'up',
    decimals: 1,
    overnight: true,
    pattern: { drift: 0.35, driftDays: 14, weekday: 0, trust: 0.4 },
    icon: 'hrv',
    accent: '#5EDCC8',
  },
  restingHr: {
    unit: 'bpm',
    daily: 'mean',
    valid: [0.01, 250],
    lowest: 20,
    better: 'down',
    decimals: 1,
    overnight: true,
    pattern: { drift: 1, driftDays: 10, weekday: 0, trust: 0.99 },
    icon: 'restingHr',
    accent: '#FF8FA3',
  },
  spo2: {
    unit: 'percent',
    daily: 'mean',
    valid: [0.01, 100],
    lowest: 50,
    better: 'up',
    decimals: 1,
    overnight: true,
    pattern: { drift: 0.15, driftDays: 10, weekday: 0, trust: 1 },
    icon: 'spo2',
    accent: '#8FB4FF',
  },
  vo2max: {
    unit: 'mlKgMin',
    daily: 'mean',
    valid: [0.01, 120],
    lowest: 5,
    better: 'up',
    decimals: 1,
    pattern: { drift: 1, driftDays: 60, weekday: 0, trust: 0.99 },
    icon: 'vo2max',
    accent: '#B5E364',
  },
};

export const METRIC_NAMES = Object.keys(METRICS);

/** The rows that the user's own outcomes start from. */
export const OUTCOME_KINDS = {
  rating: {
    unit: 'points',
    daily: 'mean',
    valid: [1, 5],
    better: null,
    decimals: 1,
    typedAs: 'rating',
    pattern: { drift: 0.15, driftDays: 10, weekday: 0.05, trust: 0.2 },
    icon: 'star',
    accent: '#D9B8FF',
  },
  number: {
    unit: 'own',
    daily: 'mean',
    valid: [0, 1e9],
    better: null,
    decimals: 2,
    pattern: { ...CAUTIOUS, trust: 0.1 },
    icon: 'ruler',
    accent: '#9FD8E8',
  },
};

// An outcome's kind and its being of the night never change, so its key carries them and the rules need no account.
const OUTCOME_KEY = /^(rating|number)-(day|night)-[a-zA-Z0-9]{1,16}$/;

export const outcomeKey = ({ kind, night, id }) => `${kind}-${night ? 'night' : 'day'}-${id}`;

export const isOutcomeKey = (key) => typeof key === 'string' && OUTCOME_KEY.test(key);

// Outcomes that are ready to use. Their names follow the language, and every device gives them the same key.
const PRESET_ROWS = {
  mood: { kind: 'rating', better: 'up', icon: 'smile', accent: '#FFC98F' },
  energy: { kind: 'rating', better: 'up', icon: 'bolt', accent: '#E4E86B' },
  sleepQuality: { kind: 'rating', night: true, better: 'up', icon: 'bed', accent: '#C3B4FF' },
  stress: { kind: 'rating', better: 'down', icon: 'waves', accent: '#F2A6E0' },
  focus: { kind: 'rating', better: 'up', icon: 'target', accent: '#7FD6F5' },
  fallAsleep: { kind: 'number', night: true, better: 'down', unit: 'min', decimals: 0, icon: 'stopwatch' },
  headaches: { kind: 'number', better: 'down', icon: 'person' },
  weight: { kind: 'number', unit: 'kg', decimals: 1, icon: 'scales', pattern: { ...CAUTIOUS, trust: 0.9 } },
};

/** A preset's name → its key. */
export const PRESETS = Object.fromEntries(
  Object.entries(PRESET_ROWS).map(([id, row]) => [id, outcomeKey({ ...row, id })]),
);

const ownRow = (kind, more) => ({ ...OUTCOME_KINDS[kind], own: true, kind, ...more });

const rows = new Map(Object.entries(METRICS));
for (const kind of Object.keys(OUTCOME_KINDS)) {
  rows.set(kind, ownRow(kind));
  rows.set(`${kind}-day`, ownRow(kind));
  rows.set(`${kind}-night`, ownRow(kind, { night: true }));
}
for (const [preset, row] of Object.entries(PRESET_ROWS))
  rows.set(PRESETS[preset], ownRow(row.kind, { ...row, preset }));

/**
 * The row of a built-in metric, of 'rating' or 'number', or of an own outcome's key. Undefined for anything else.
 * @returns {Metric | undefined}
 */
export const describeMetric = (key) =>
  rows.get(key) ?? (isOutcomeKey(key) ? rows.get(key.slice(0, key.lastIndexOf('-'))) : undefined);

/** Whether records may hold values under this key. */
export const isKnownMetric = (key) => METRIC_NAMES.includes(key) || isOutcomeKey(key);

const isWithin = (value, [low, high]) => Number.isFinite(value) && value >= low && value <= high;

export const isValidValue = (metric, value) => isWithin(value, describeMetric(metric).valid);

/** What may be typed or imported for one day. */
export function entryRange(metric) {
  const { valid, lowest = valid[0] } = describeMetric(metric);
  return [lowest, valid[1]];
}

export const isEnterable = (metric, value) => isWithin(value, entryRange(metric));
