import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planCoinFlips } from './coinFlips.js';
import { evaluateExperiment } from './evaluate.js';
import { AFTER, START, dayAt, daysOf, twoLevels } from '#test/support/madeUpDays.js';
import { findSideEffects } from './sideEffects.js';

const question = { metric: 'steps', startDate: START, today: AFTER };
const find = (valuesByMetric, setAside) => findSideEffects({ ...question, valuesByMetric, setAside });

test('lists each other metric that has enough days, calories included', () => {
  const [steps, sleep, calories] = [twoLevels(6000, 9000), twoLevels(400, 480), twoLevels(2000, 2000)];
  assert.deepEqual(find({ steps, sleep, calories, hrv: { [START]: 40 } }), [
    { metric: 'sleep', baselineMean: 400, testMean: 480, difference: 80, effectPct: 20, moved: true },
    { metric: 'calories', baselineMean: 2000, testMean: 2000, difference: 0, effectPct: 0, moved: false },
  ]);
});

test('days set aside are left out of every metric', () => {
  assert.deepEqual(find({ sleep: twoLevels(400, 480) }, [0, 1, 2, 3, 4].map(dayAt)), []);
});

test('moving takes more than the target’s evidence does, and more again among more metrics', () => {
  const leastRise = (shows) =>
    Array.from({ length: 200 }, (_, rise) => rise).find((rise) => shows(twoLevels(400, 400 + rise, { spread: 50 })));
  const steady = twoLevels(50, 50);
  const asTarget = leastRise(
    (values) => evaluateExperiment({ ...question, metric: 'sleep', values }).evidence === 'beyond_usual',
  );
  const alone = leastRise((sleep) => find({ sleep })[0].moved);
  const amongFive = leastRise(
    (sleep) => find({ sleep, water: steady, sugar: steady, hrv: steady, vo2max: steady })[0].moved,
  );
  assert.ok(asTarget < alone && alone < amongFive);
});

test('a coin-flip round compares own outcomes too, and an overnight reading by the morning after', () => {
  const habitDays = planCoinFlips({ startDate: START, seed: 1 });
  const raised = (daysLate, off, on) =>
    daysOf(0, 28, (offset) => (habitDays.includes(dayAt(offset - daysLate)) ? on : off));
  const valuesByMetric = { hrv: raised(1, 40, 50), 'rating-day-mood': raised(0, 3, 4), unheardOf: raised(0, 1, 2) };
  const others = findSideEffects({ ...question, today: dayAt(29), habitDays, valuesByMetric });
  assert.deepEqual(
    others.map(({ metric, difference, moved }) => `${metric} ${difference} ${moved}`),
    ['hrv 10 true', 'rating-day-mood 1 true'],
  );
});
