import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, dayNumberFor } from '../clock.js';
import { daysFromSamples } from './daysFromSamples.js';

const JUNE_1 = dayNumberFor(2026, 6, 1);
const OPTIONS = { timeZone: 'UTC', today: '2026-12-15' };
const hour = (hours) => JUNE_1 * DAY + hours * HOUR;
const slept = (from, to, more) => ({ metric: 'sleep', source: 'Band', start: hour(from), end: hour(to), ...more });
const nightOf = (...samples) => daysFromSamples(samples, OPTIONS).days['2026-06-01']?.sleep;

test('a break of any length within the night keeps it one night, and one that reaches into the day does not', () => {
  assert.equal(nightOf(slept(22, 25), slept(29, 32)), 360);
  assert.equal(nightOf(slept(22, 30), slept(33, 34)), 480);
  assert.equal(nightOf(slept(17, 18), slept(23, 30)), 420);
});

test('of two summaries of one sleep, one counts whole', () => {
  const [first, second] = [slept(23, 31, { value: 430 }), slept(23.5, 31.5, { value: 410 })];
  assert.equal(nightOf(first, second), 430);
  assert.equal(nightOf(first, { ...second, version: 2 }), 410);
});

test('the order of samples does not matter', () => {
  const sample = fc
    .record({
      metric: fc.constantFrom('steps', 'sleep', 'water', 'restingHr'),
      source: fc.constantFrom('A', 'B'),
      value: fc.integer({ min: 40, max: 200 }),
      from: fc.nat(70),
      hours: fc.nat(6),
      isWholeDay: fc.boolean(),
    })
    .map(({ from, hours, isWholeDay, ...rest }) =>
      isWholeDay ? { ...rest, day: JUNE_1 + (from % 3) } : { ...rest, start: hour(from), end: hour(from + hours) },
    );
  fc.assert(
    fc.property(fc.array(sample, { maxLength: 25, size: 'max' }), (samples) => {
      assert.deepEqual(daysFromSamples(samples.toReversed(), OPTIONS).days, daysFromSamples(samples, OPTIONS).days);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
