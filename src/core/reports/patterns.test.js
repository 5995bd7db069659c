import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { START, dayAt, daysOf, normalNoise, wandering } from '#test/support/madeUpDays.js';
import { findPatterns } from './patterns.js';
import { findWeekMoves } from './weekMoves.js';

// START is a Monday.
const weekdayAt = (offset) => (offset + 700) % 7;
const isWeekend = (offset) => weekdayAt(offset) >= 5;
const weeksOf = (valueAt) => daysOf(-100, 6, valueAt);
const find = (valuesByMetric) => findPatterns({ today: START, valuesByMetric });
const near = (actual, expected, slack) => assert.ok(Math.abs(actual - expected) <= slack, `${actual}`);

test('a weekend dip is found with its size, and a weekend’s nights are Friday’s and Saturday’s', () => {
  const noise = normalNoise(1);
  const [steps] = find({ steps: weeksOf((offset) => (isWeekend(offset) ? 5000 : 9000) + 1200 * noise()) });
  assert.deepEqual([steps.kind, steps.metrics, steps.direction], ['weekend', ['steps'], 'down']);
  near(steps.weekendMean, 5000, 600);
  const [sleep] = find({ sleep: weeksOf((offset) => (isWeekend(offset + 1) ? 500 : 400)) });
  assert.deepEqual([sleep.direction, sleep.difference, sleep.effectPct], ['up', 100, 25]);
});

test('a link says which comes first, which way it goes and by how much', () => {
  const noise = normalNoise(2);
  const sleep = weeksOf(() => 420 + 50 * noise());
  const extraSleep = (offset) => (sleep[dayAt(offset)] ?? 420) - 420;
  const hrv = weeksOf((offset) => 50 + 0.2 * extraSleep(offset - 1) + 4 * noise());
  const coffee = weeksOf((offset) => 300 - extraSleep(offset) + 40 * noise());
  const links = find({ sleep, hrv, 'number-day-coffee': coffee, futureMetric: hrv });
  assert.deepEqual(
    links.map(({ kind, metrics, night, lag, direction }) => [kind, ...metrics, night, lag, direction]),
    [
      ['link', 'sleep', 'hrv', 'sleep', 1, 'up'],
      ['link', 'number-day-coffee', 'sleep', 'sleep', 0, 'down'],
    ],
  );
  near(links[0].difference / links[0].earlierDifference, 0.2, 0.03);
});

test('metrics that share only their weekends and a slow drift are seldom linked', () => {
  const noise = normalNoise(3);
  const linked = Array.from({ length: 100 }, () => {
    const next = wandering(noise, 0.99);
    const season = weeksOf(next);
    const shared = (offset) => season[dayAt(offset)] + (isWeekend(offset) ? 2 : 0) + noise();
    const [sleep, steps] = [weeksOf((day) => 420 + 30 * shared(day)), weeksOf((day) => 9000 + 900 * shared(day))];
    return find({ sleep, steps });
  }).filter((patterns) => patterns.some(({ kind }) => kind === 'link'));
  assert.ok(linked.length <= 10, `${linked.length} of 100`);
});

test('any days give finite figures, and only the twelve weeks before today are read', () => {
  const series = fc
    .array(fc.option(fc.integer({ min: 100, max: 900 })), { minLength: 1, maxLength: 15 })
    .map((cycle) => weeksOf((offset) => cycle.at(offset % cycle.length)));
  const recent = (values) => daysOf(-84, -1, (offset) => values[dayAt(offset)]);
  const property = fc.property(series, series, (sleep, steps) => {
    const patterns = find({ sleep, steps });
    assert.ok(patterns.every(({ difference, chance }) => Number.isFinite(difference) && chance >= 0 && chance < 0.05));
    assert.deepEqual(find({ sleep: recent(sleep), steps: recent(steps) }), patterns);
  });
  fc.assert(property, { seed: 15, numRuns: 60 });
  assert.deepEqual(find({}), []);
  assert.throws(() => findPatterns({ today: 'Monday', valuesByMetric: {} }), /today must be a date/);
});

test('a week has moved only beyond this person’s usual weeks', () => {
  const noise = normalNoise(4);
  const valuesByMetric = {
    steps: weeksOf((offset) => (offset < 0 ? 8000 : 9000) + 2500 * noise()),
    sleep: weeksOf((offset) => (offset < -1 ? 400 : 450) + 15 * noise()),
    water: daysOf(-3, 6, () => 2000),
  };
  const moves = findWeekMoves({ weekStart: START, today: dayAt(7), valuesByMetric });
  assert.deepEqual(
    moves.map(({ metric, moved }) => `${metric} ${moved}`),
    ['steps false', 'sleep true'],
  );
});
