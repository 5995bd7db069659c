import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { METRIC_NAMES, describeMetric } from '../metrics.js';
import { adviseNext } from './advice.js';
import { planCoinFlips } from './coinFlips.js';
import { combineRounds } from './combine.js';
import { evaluateExperiment } from './evaluate.js';
import { forecastExperiment } from './forecast.js';
import { AFTER, START, dayAt, daysOf, twoLevels } from '#test/support/madeUpDays.js';

const check = (...args) => fc.assert(fc.property(...args), { seed: 14, numRuns: 150 });

// Anything that a metric allows: its extremes, equal days, wild days and gaps, with up to 110 days before day 1.
const anyDays = fc.constantFrom(...METRIC_NAMES, 'rating', 'number').chain((metric) => {
  const [min, max] = describeMetric(metric).valid;
  const anyValue = fc.oneof(fc.double({ min, max, noNaN: true }), fc.integer({ min: Math.ceil(min), max }));
  const lists = fc.array(anyValue, { minLength: 1, maxLength: 12 }).chain((pool) => {
    const day = fc.option(fc.constantFrom(...pool), { nil: undefined, freq: 8 });
    return fc.array(day, { minLength: 28, maxLength: 124, size: 'max' });
  });
  return fc.record({
    metric: fc.constant(metric),
    today: fc.constant(AFTER),
    direction: fc.constantFrom('up', 'down'),
    values: lists.map((list) => daysOf(14 - list.length, 13, (offset) => list[13 - offset])),
  });
});

// Both designs take the 28 days up to day 14.
const flipsStart = dayAt(-14);
const designs = fc.oneof(
  fc.constant({ startDate: START }),
  fc.nat().map((seed) => ({ startDate: flipsStart, habitDays: planCoinFlips({ startDate: flipsStart, seed }) })),
);
const questions = fc.tuple(anyDays, designs).map(([days, design]) => ({ ...days, ...design }));

const keeping = (values, isKept) => Object.fromEntries(Object.entries(values).filter(([date]) => isKept(date)));

function assertFinite(result) {
  for (const value of Object.values(result ?? {})) {
    if (typeof value === 'object') assertFinite(value);
    else assert.ok(typeof value !== 'number' || Number.isFinite(value), JSON.stringify(result));
  }
}

function assertCoherent({ range, evidence, chance, difference, effectPct }) {
  assert.ok(chance >= 0 && chance <= 1);
  assert.equal(evidence === 'beyond_usual', chance < 0.05);
  assert.ok(range.low <= difference && difference <= range.high && range.low < range.high);
  assert.equal(evidence, range.low > 0 || range.high < 0 ? 'beyond_usual' : 'within_usual');
  if (effectPct === null) return assert.deepEqual([range.lowPct, range.highPct], [null, null]);
  assert.ok(-100 <= range.lowPct && range.lowPct <= effectPct && effectPct <= range.highPct);
  assert.equal(evidence === 'beyond_usual', range.lowPct > 0 || range.highPct < 0);
}

test('every figure is finite, and the range holds the effect and agrees with the evidence', () => {
  check(questions, (question) => {
    const result = evaluateExperiment(question);
    const results = [result, combineRounds([result, result])];
    assertFinite([results, results.map(adviseNext), forecastExperiment(question)]);
    assert.equal(result.range === null, result.reason === 'too_few_days');
    if (result.range) results.forEach(assertCoherent);
  });
});

test('a day set aside is a missing day', () => {
  check(questions, fc.array(fc.integer({ min: -30, max: 13 }).map(dayAt)), (question, setAside) => {
    const values = keeping(question.values, (date) => !setAside.includes(date));
    assert.deepEqual(evaluateExperiment({ ...question, setAside }), evaluateExperiment({ ...question, values }));
  });
});

test('today, later days and days before the history change nothing', () => {
  check(questions, fc.integer({ min: -20, max: 20 }).map(dayAt), (whole, today) => {
    const question = { ...whole, today };
    const values = keeping(whole.values, (date) => date < today && date >= dayAt(-98));
    assert.deepEqual(evaluateExperiment(question), evaluateExperiment({ ...question, values }));
  });
});

test('the direction swaps the verdict and leaves the evidence alone', () => {
  const swapped = { improved: 'worse', worse: 'improved', no_clear_change: 'no_clear_change' };
  check(questions, (question) => {
    const [up, down] = ['up', 'down'].map((direction) => evaluateExperiment({ ...question, direction }));
    assert.deepEqual(down, { ...up, direction: 'down', verdict: swapped[up.verdict] });
  });
});

test('percentages do not depend on the scale', () => {
  check(fc.nat(10_000), fc.double({ min: 0.2, max: 5, noNaN: true }), (seed, scale) => {
    const [plain, scaled] = [1, scale].map((factor) => {
      const values = twoLevels(9000 * factor, 10_000 * factor, { spread: 1200 * factor, history: 40, seed });
      return evaluateExperiment({ metric: 'steps', startDate: START, today: AFTER, values });
    });
    assert.deepEqual([scaled.verdict, scaled.evidence], [plain.verdict, plain.evidence]);
    for (const end of ['lowPct', 'highPct']) assert.ok(Math.abs(scaled.range[end] - plain.range[end]) < 1e-6);
  });
});

test('a number’s evidence does not depend on its unit, however tiny or huge', () => {
  check(fc.nat(10_000), fc.integer({ min: -6, max: 6 }), (seed, power) => {
    const [plain, scaled] = [1, 10 ** power].map((factor) => {
      const values = twoLevels(80 * factor, 84 * factor, { spread: 5 * factor, history: 40, seed });
      return evaluateExperiment({ metric: 'number', startDate: START, today: AFTER, values, direction: 'down' });
    });
    assert.ok(Math.abs(scaled.chance - plain.chance) < 1e-6);
  });
});
