// Records of a made-up history, for tests of the coach and reports.
import fc from 'fast-check';
import { shiftDay } from '#src/core/days.js';
import { dayValueWrite, presetWrite } from '#src/core/outcomes.js';
import { dayValueId } from '#src/core/records/ids.js';

/** Records of measured values, one for each day from `from` on. A null leaves a gap. */
export const measured = (metric, from, values, source = 'Test watch') =>
  values
    .map((value, index) => ({ date: shiftDay(from, index), metric, value, source }))
    .filter(({ value }) => value !== null)
    .map((data) => ({ type: 'healthSample', id: dayValueId(metric, data.date), data }));

/** `count` days from `from` that score 85 under the starting goals: full sleep and water, and half the steps. */
export const daysScoring85 = (from, count) => [
  ...measured('sleep', shiftDay(from, -1), Array(count).fill(480)),
  ...measured('steps', from, Array(count).fill(4000)),
  ...measured('water', from, Array(count).fill(2000)),
];

export const session = (type, date, minutes, more) => ({
  type,
  id: `${date}-${minutes}`,
  data: { date, start: `${date}T10:00:00.000Z`, seconds: minutes * 60, source: 'watch', ...more },
});

/** A steps experiment from `startDate` that goes from 6,000 to 6,600 a day, with its 28 days. */
export function walkExperiment(startDate, habit = 'Walk after lunch') {
  const fortnight = (mean) => Array.from({ length: 14 }, (_, index) => mean + (index % 2 ? 100 : -100));
  return [
    {
      type: 'experiment',
      id: `walk-${startDate}`,
      data: { habit, targetMetric: 'steps', startDate, status: 'active' },
    },
    ...measured('steps', shiftDay(startDate, -14), [...fortnight(6000), ...fortnight(6600)]),
  ];
}

/** A preset outcome, rated on each of the `count` days up to `until`. */
export const ratedDays = (metric, until, count) => [
  presetWrite(metric),
  ...Array.from({ length: count }, (_, back) =>
    dayValueWrite({ metric, date: shiftDay(until, -back), value: [3, 4, 2, 3, 5, 4, 3, 2][back % 8] }),
  ),
];

/** `count` weeks from a `monday` with fewer steps at weekends, and HRV that follows the night before. */
export function linkedWeeks(monday, count) {
  const noise = (seed) => fc.sample(fc.noBias(fc.integer({ min: -50, max: 50 })), { seed, numRuns: 7 * count });
  const [nights, walks, beats] = [1, 2, 3].map(noise);
  return [
    ...measured(
      'sleep',
      shiftDay(monday, -1),
      nights.map((night) => 430 + night),
    ),
    ...measured(
      'steps',
      monday,
      walks.map((walk, day) => (day % 7 < 5 ? 9000 : 5500) + 30 * walk),
    ),
    ...measured(
      'hrv',
      monday,
      beats.map((beat, day) => 50 + (beat + nights[day]) / 10),
    ),
  ];
}
