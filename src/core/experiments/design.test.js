import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { START, dayAt, daysOf } from '#test/support/madeUpDays.js';
import { daySpan } from '../days.js';
import { planCoinFlips } from './coinFlips.js';
import { daysOnSide, designOf } from './design.js';
import { evaluateExperiment } from './evaluate.js';

const has = (actual, expected) => assert.deepEqual(actual, { ...actual, ...expected });
const habitDays = planCoinFlips({ startDate: START, seed: 7 });

test('before and after: 14 days of baseline, then 14 on the habit', () => {
  const design = designOf({ startDate: START });
  has(design, { kind: 'before_after', historyStart: dayAt(-98), endDate: dayAt(13), verdictDate: dayAt(14) });
  assert.deepEqual(design.days[0], { date: dayAt(-14), side: 'baseline', number: 1, valueDate: dayAt(-14) });
  assert.deepEqual(design.days[14], { date: START, side: 'habit', number: 1, valueDate: START });
});

test('coin flips: 28 days from the start, whose verdict waits for the last value', () => {
  const design = designOf({ startDate: START, habitDays, lag: 1 });
  has(design, { kind: 'coin_flip', firstDate: START, endDate: dayAt(27), lastValueDate: dayAt(28) });
  has(design.days[27], { number: 28, valueDate: dayAt(28) });
  assert.deepEqual(
    daysOnSide(design, 'habit').map(({ date }) => date),
    habitDays,
  );
  const on = (offset) =>
    evaluateExperiment({ metric: 'hrv', startDate: START, habitDays, lag: 1, today: dayAt(offset), values: {} });
  has(on(20), { phase: 'running', day: 21 });
  has(on(28), { phase: 'running', day: 28, verdict: null });
  has(on(29), { phase: 'completed', reason: 'too_few_days' });
});

test('every plan gives each weekday two habit days, never four alike in a row, and 12 to 15 switches', () => {
  const plans = fc.property(fc.maxSafeInteger(), fc.nat(800), (seed, start) => {
    const plan = planCoinFlips({ startDate: dayAt(start), seed });
    const sides = daySpan(dayAt(start), dayAt(start + 27)).map((date) => Number(plan.includes(date)));
    const runs = sides.join('').match(/0+|1+/g);
    assert.equal(plan.length, 14);
    for (let day = 0; day < 7; day += 1)
      assert.equal(sides[day] + sides[day + 7] + sides[day + 14] + sides[day + 21], 2);
    assert.ok(runs.every((run) => run.length < 4) && runs.length >= 13 && runs.length <= 16);
    assert.deepEqual(planCoinFlips({ startDate: dayAt(start), seed }), plan);
  });
  fc.assert(plans, { seed: 12, numRuns: 300 });
});

test('neighbouring seeds give different plans, in which each day is as often on the habit as off it', () => {
  const plans = Array.from({ length: 1000 }, (_, seed) => planCoinFlips({ startDate: START, seed }));
  // 1,000 fair draws from the 14,388 plans that keep the rules give about 966 different ones.
  assert.ok(new Set(plans.map(String)).size > 940);
  for (const date of daySpan(START, dayAt(27))) {
    assert.ok(Math.abs(plans.filter((plan) => plan.includes(date)).length - 500) < 60, date);
  }
});

test('coin flips see an effect through a trend, on the day that the lag names', () => {
  const values = daysOf(0, 28, (offset) => 40 + offset / 2 + (habitDays.includes(dayAt(offset - 1)) ? 6 : 0));
  const withLag = (lag) =>
    evaluateExperiment({ metric: 'hrv', startDate: START, habitDays, lag, today: dayAt(29), values });
  has(withLag(1), {
    design: 'coin_flip',
    baselineDays: 14,
    testDays: 14,
    verdict: 'improved',
    evidence: 'beyond_usual',
  });
  assert.equal(withLag(0).evidence, 'within_usual');
});

test('a plan, lag or seed that cannot be is refused by name', () => {
  for (const plan of [habitDays.slice(1), [...habitDays.slice(1), dayAt(28)], Array(14).fill(START), START]) {
    assert.throws(() => designOf({ startDate: START, habitDays: plan }), /habitDays must be/);
  }
  assert.throws(() => designOf({ startDate: START, habitDays, lag: 2 }), /lag must be 0 or 1/);
  assert.throws(() => planCoinFlips({ startDate: START, seed: 0.5 }), /seed must be a whole number/);
});
