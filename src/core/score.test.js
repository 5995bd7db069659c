import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { dailyReadings } from './dailyValues.js';
import { GOAL_RANGES, STARTING_GOALS } from './goals.js';
import { entryRange } from './metrics.js';
import { SCORE_WEIGHTS, scoreDay, scoreOn } from './score.js';

const NAMES = Object.keys(SCORE_WEIGHTS);
const PERFECT = { sleep: 480, steps: 8000, calories: 2000, daylight: 30, water: 2000, sugar: 50, spo2: 95 };
const score = (totals, goals = STARTING_GOALS) => scoreDay({ goals, totals });

// prettier-ignore
const EDGES = {
  sleep: [[0, 0], [60, 12.5], [450, 93.75], [480, 100], [600, 100], [606, 99], [630, 95], [660, 90], [960, 40], [1440, 0]],
  steps: [[0, 0], [80, 1], [4000, 50], [7999, 99.9875], [8000, 100], [300_000, 100]],
  calories: [[0, 0], [1000, 50], [1999, 99.95], [2000, 100], [2001, 99.95], [3000, 50], [4000, 0], [4001, 0]],
  daylight: [[0, 0], [15, 50], [29.7, 99], [30, 100], [1440, 100]],
  water: [[0, 0], [250, 12.5], [1999, 99.95], [2000, 100], [30_000, 100]],
  sugar: [[0, 100], [50, 100], [50.5, 99], [75, 50], [100, 0], [101, 0]],
  spo2: [[50, 0], [88, 0], [88.07, 1], [91.5, 50], [94.93, 99], [95, 100], [100, 100]],
};

describe('components', () => {
  for (const [metric, edges] of Object.entries(EDGES)) {
    test(`${metric} at its edges`, () => {
      for (const [value, expected] of edges) {
        const points = score({ [metric]: value }).components[metric];
        assert.ok(points !== null && Math.abs(points - expected) < 1e-9, `${value} gave ${points}, not ${expected}`);
      }
    });
  }

  test("each follows the user's own goal, and daylight and blood oxygen do not", () => {
    const goals = { sleepHours: 5, steps: 16_000, kcalTarget: 1600, waterMl: 2500, sugarMaxG: 0 };
    const expected = { sleep: 90, steps: 50, calories: 75, daylight: 100, water: 80, sugar: 0, spo2: 100 };
    assert.deepEqual(score(PERFECT, goals).components, expected);
  });

  test('the sugar limit is 50 g unless one is set', () => {
    for (const sugarMaxG of [undefined, null]) assert.equal(score({ sugar: 60 }, { sugarMaxG }).components.sugar, 80);
  });

  test('what is not a number is missing, as is an impossible blood oxygen', () => {
    for (const metric of NAMES)
      for (const value of [undefined, null, NaN, Infinity, '8000'])
        assert.equal(score({ [metric]: value }).components[metric], null);
    for (const spo2 of [0, 100.1]) assert.equal(score({ spo2 }).components.spo2, null);
  });

  test('a component without a goal is missing', () => {
    assert.deepEqual(Object.keys(score(PERFECT, {}).weightsUsed), ['daylight', 'sugar', 'spo2']);
  });
});

describe('the total', () => {
  test('is weighted over the components that are there', () => {
    const goals = { sleepHours: 8, steps: 8000, waterMl: 2000 };
    const { total, weightsUsed } = score({ sleep: 480, steps: 4000, water: 2000 }, goals);
    assert.equal(total, 85);
    assert.deepEqual(weightsUsed, { sleep: 25, steps: 15, water: 10 });
  });

  test('loses exactly its weight for a component at zero', () => {
    const worst = { sleep: 0, steps: 0, calories: 4000, daylight: 0, water: 0, sugar: 100, spo2: 88 };
    const totals = NAMES.map((metric) => score({ ...PERFECT, [metric]: worst[metric] }).total);
    assert.deepEqual(totals, [75, 85, 85, 90, 90, 90, 85]);
    assert.deepEqual([score(PERFECT).total, score(worst).total], [100, 0]);
  });

  test('needs three components, of which a logged zero is one and HRV is not', () => {
    assert.equal(score({}).total, null);
    assert.equal(score({ water: 2000, steps: 8000, hrv: 50, restingHr: 60, vo2max: 40 }).total, null);
    assert.equal(score({ water: 2000, steps: 8000, sugar: 0 }).total, 100);
  });

  test('rounds half up, and only at the end', () => {
    // With sleep and steps in full, the total is 80 + ml / 100.
    for (let ml = 0; ml <= 2000; ml += 1)
      assert.equal(score({ sleep: 480, steps: 8000, water: ml }).total, 80 + Math.floor((ml + 50) / 100), `${ml} ml`);
  });
});

describe('for any goals and totals', () => {
  const within = ([min, max]) => fc.double({ min, max, noNaN: true });
  const anyGoals = fc.record(
    Object.fromEntries(Object.entries(GOAL_RANGES).map(([key, range]) => [key, within(range)])),
  );
  const anyValue = (metric) =>
    fc.oneof(
      within(entryRange(metric)),
      fc.integer({ min: 50, max: 100 }).map((share) => (PERFECT[metric] * share) / 100),
    );
  const anyTotals = fc.record(Object.fromEntries(NAMES.map((name) => [name, anyValue(name)])), { requiredKeys: [] });
  const check = (...parts) => fc.assert(fc.property(anyGoals, anyTotals, ...parts), { seed: 5, numRuns: 500 });

  test('the total is a whole number between the lowest and the highest component', () => {
    check((goals, totals) => {
      const { total, components, weightsUsed } = score(totals, goals);
      const points = Object.values(components).filter((one) => one !== null);
      assert.deepEqual(Object.keys(weightsUsed).sort(), Object.keys(totals).sort());
      assert.ok(points.every((one) => one >= 0 && one <= 100));
      if (points.length < 3) return assert.equal(total, null);
      assert.ok(Number.isInteger(total));
      assert.ok(total >= Math.floor(Math.min(...points)) && total <= Math.ceil(Math.max(...points)));
    });
  });

  test('more steps, daylight or water never lowers it, and more sugar never raises it', () => {
    check(fc.constantFrom('steps', 'daylight', 'water', 'sugar'), fc.nat(5000), (goals, totals, metric, more) => {
      const totalWith = (value) => score({ sleep: 400, spo2: 93, ...totals, [metric]: value }, goals).total;
      const change = totalWith((totals[metric] ?? 0) + more) - totalWith(totals[metric] ?? 0);
      assert.ok(metric === 'sugar' ? change <= 0 : change >= 0);
    });
  });
});

test("a day's score uses the night just ended and the goals of that day", () => {
  const typed = (metric, date, value) => ({ type: 'correction', data: { metric, date, value } });
  const readings = dailyReadings([
    typed('sleep', '2026-02-28', 480),
    typed('sleep', '2026-03-01', 120),
    typed('steps', '2026-03-01', 4000),
    typed('water', '2026-03-01', 2000),
  ]);
  const halvedFrom = (from) => [{ data: { ...STARTING_GOALS, steps: 4000, from } }];
  assert.equal(scoreOn('2026-03-01', readings, halvedFrom('2026-03-02')).total, 85);
  assert.equal(scoreOn('2026-03-01', readings, halvedFrom('2026-03-01')).total, 100);
  assert.deepEqual(scoreOn('2026-03-02', readings, []).weightsUsed, { sleep: 25 });
});
