import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDay } from './days.js';
import { GOAL_RANGES, STARTING_GOALS, goalsOn } from './goals.js';

const goalsFrom = (from, steps) => ({ id: from, data: { ...STARTING_GOALS, from, steps } });

test('the starting goals hold until the first record begins', () => {
  assert.deepEqual(goalsOn('2026-03-01', []), STARTING_GOALS);
  assert.deepEqual(goalsOn('2026-03-01', [goalsFrom('2026-03-02', 5000)]), STARTING_GOALS);
});

test('a change holds from its own day on', () => {
  const records = [goalsFrom('2026-03-10', 12_000), goalsFrom('2026-03-01', 5000)];
  const steps = ['2026-03-01', '2026-03-09', '2026-03-10', '2030-01-01'].map((day) => goalsOn(day, records).steps);
  assert.deepEqual(steps, [5000, 5000, 12_000, 12_000]);
});

test('every starting goal is one that a user could set', () => {
  assert.deepEqual(Object.keys(STARTING_GOALS), Object.keys(GOAL_RANGES));
  for (const [name, [low, high]] of Object.entries(GOAL_RANGES))
    assert.ok(STARTING_GOALS[name] >= low && STARTING_GOALS[name] <= high, name);
});

test('the latest change that has begun holds, in whatever order the records arrive', () => {
  const day = '2026-03-01';
  const property = fc.property(fc.uniqueArray(fc.integer({ min: -400, max: 400 })), (offsets) => {
    const records = [-401, ...offsets].map((offset) => goalsFrom(shiftDay(day, offset), 1000 + offset));
    const latest = Math.max(-401, ...offsets.filter((offset) => offset <= 0));
    assert.equal(goalsOn(day, records).steps, 1000 + latest);
    assert.equal(goalsOn(day, records.reverse()).steps, 1000 + latest);
  });
  fc.assert(property, { seed: 5 });
});
