import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PRESETS } from '../metrics.js';
import { evaluateExperiment } from './evaluate.js';
import { forecastExperiment, suitsCoinFlips } from './forecast.js';
import { AFTER, START, dayAt, daysOf, normalNoise, twoLevels, wandering } from '#test/support/madeUpDays.js';

const forecast = (metric, values, more) => forecastExperiment({ metric, startDate: START, values, ...more });

test('an effect of the forecast size is found about four times in five', () => {
  const found = Array.from({ length: 300 }, (_, seed) => {
    const person = { spread: 60, history: 42, seed };
    const { detectable } = forecast('sleep', twoLevels(420, 420, person));
    const values = twoLevels(420, 420 + detectable, person);
    return evaluateExperiment({ metric: 'sleep', startDate: START, today: AFTER, values }).evidence;
  }).filter((evidence) => evidence === 'beyond_usual');
  assert.ok(found.length > 0.72 * 300 && found.length < 0.9 * 300, `${found.length} of 300`);
});

test('the percentage is of the baseline mean, and days from the start on are not read', () => {
  const [flat, raised] = [8000, 20_000].map((after) => forecast('steps', twoLevels(8000, after, { spread: 1500 })));
  assert.deepEqual(raised, flat);
  assert.equal(flat.baselineDays, 14);
  assert.equal(flat.detectablePct, 100 * (flat.detectable / flat.baselineMean));
});

test('a future start is forecast from the recent weeks', () => {
  const values = twoLevels(8000, 8000, { spread: 1500, history: 30 });
  const now = forecast('steps', values);
  for (const [ahead, baselineDays] of [
    [8, 6],
    [200, 0],
  ]) {
    assert.deepEqual(forecast('steps', values, { startDate: dayAt(ahead), today: START }), { ...now, baselineDays });
  }
});

test('under ten recent days give no forecast', () => {
  const lastDays = (count) => daysOf(-count, -1, (offset) => 8000 + 100 * offset);
  assert.ok(forecast('steps', lastDays(10)).detectablePct > 0);
  assert.equal(forecast('steps', lastDays(9)).detectablePct, null);
  assert.deepEqual(forecast('steps', {}), {
    baselineDays: 0,
    baselineMean: null,
    thresholdReachable: null,
    detectable: null,
    detectablePct: null,
    coinFlip: null,
  });
});

test('equal days give a positive forecast, and a zero baseline one without a percentage', () => {
  assert.ok(forecast('water', twoLevels(2000, 2000)).detectablePct > 1);
  const { detectable, detectablePct } = forecast('daylight', twoLevels(0, 0));
  assert.ok(detectable > 0 && detectablePct === null);
});

test('the 5 % rule is out of reach near the ceiling, and downwards from zero', () => {
  const reachable = (metric, level) => forecast(metric, twoLevels(level, level)).thresholdReachable;
  assert.deepEqual([reachable('spo2', 97), reachable('spo2', 95)], [false, true]);
  assert.deepEqual([reachable('sugar', 0), reachable('sugar', 5), reachable('daylight', 0)], [false, true, true]);
  assert.equal(reachable('calories', 2000), true);
});

test('coin flips reveal a smaller change, and are not forecast where they do not suit', () => {
  const { detectable, coinFlip } = forecast('steps', twoLevels(8000, 8000, { spread: 1500, history: 30 }));
  assert.ok(coinFlip.detectable < 0.8 * detectable);
  assert.equal(forecast('restingHr', twoLevels(60, 60, { spread: 2 })).coinFlip, null);
});

test('coin flips suit all but resting heart rate, VO₂ max and a number that mostly drifts', () => {
  const unsuited = [
    'steps',
    'water',
    'hrv',
    'restingHr',
    'vo2max',
    'rating',
    'number',
    ...Object.values(PRESETS),
  ].filter((metric) => !suitsCoinFlips({ metric }));
  assert.deepEqual(unsuited, ['restingHr', 'vo2max', PRESETS.weight]);
  const next = wandering(normalNoise(1), 0.95);
  const suits = (values) => suitsCoinFlips({ metric: 'number', values, today: START });
  assert.equal(suits(daysOf(-60, -1, () => 80 + 3 * next())), false);
  assert.equal(suits(twoLevels(80, 80, { spread: 3, history: 46 })), true);
});
