// Made-up history for the sample account and tests. A day's values depend only on its number and the habits in force.
import { daySpan, daysFrom, localDay, localInstant, localTime } from '#src/core/days.js';
import { NOTHING_READ } from '../health/healthStore.js';

const SOURCE = 'Sample watch';
const NIGHTLY = ['sleep', 'hrv', 'restingHr', 'spo2', 'vo2max'];

// metric: [usual value, day-to-day spread, step to round to]
const PATTERNS = {
  steps: [7200, 1500, 1],
  sleep: [415, 34, 1],
  water: [1700, 330, 50],
  daylight: [34, 12, 1],
  sugar: [47, 11, 1],
  calories: [2120, 230, 5],
  hrv: [46, 5.5, 0.1],
  restingHr: [60, 1.6, 0.1],
  spo2: [96.6, 0.6, 0.1],
  vo2max: [41, 0.4, 0.1],
};

const noise = (seed) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
/** Bell-shaped noise with a spread of 1. */
export const bell = (seed) => (noise(seed) + noise(seed + 0.31) + noise(seed + 0.67) - 1.5) * 2;

/**
 * `habits` are `{ metric, days, share }`: that share of the usual value is added on those days.
 * Days are numbered from `dayZero`.
 */
export function createFixtureHealthStore({
  habits = [],
  dayZero = '1970-01-01',
  permission = 'granted',
  now = Date.now,
} = {}) {
  function valuesOn(date) {
    const dayNumber = daysFrom(dayZero, date);
    const isToday = date === localDay(now());
    const dayShare = isToday ? Math.max(0.3, Number(localTime(now()).slice(0, 2)) / 23) : 1;
    const values = Object.entries(PATTERNS).map(([metric, [usual, spread, step]], index) => {
      const habit = habits.find((one) => one.metric === metric && one.days.includes(date));
      const whole = usual * (1 + (habit?.share ?? 0)) + spread * bell(dayNumber + index * 0.097);
      const soFar = NIGHTLY.includes(metric) ? whole : whole * dayShare;
      return [metric, Number((Math.max(1, Math.round(soFar / step)) * step).toFixed(1))];
    });
    // Tonight has not happened, and now and then the watch stayed on its charger.
    const absent = isToday ? 'sleep' : dayNumber % 17 === 0 && 'steps';
    return Object.fromEntries(values.filter(([metric]) => metric !== absent));
  }

  return {
    requestPermission: async () => permission,
    permission: () => permission,
    async read({ from, to }) {
      if (permission !== 'granted') return NOTHING_READ;
      const today = localDay(now());
      const dates = daySpan(from, to < today ? to : today);
      const everySource = Object.fromEntries(Object.keys(PATTERNS).map((metric) => [metric, SOURCE]));
      return {
        days: Object.fromEntries(dates.map((date) => [date, valuesOn(date)])),
        sources: Object.fromEntries(dates.map((date) => [date, everySource])),
        workouts: dates
          .filter((date) => date < today && new Date(date).getUTCDay() === 6)
          .map((date) => ({
            kind: 'run',
            start: localInstant(date, '09:30').toISOString(),
            seconds: 1920,
            source: 'watch',
          })),
      };
    },
  };
}
