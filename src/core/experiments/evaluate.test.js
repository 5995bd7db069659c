import assert from 'node:assert/strict';
import { test } from 'node:test';

import { evaluateExperiment } from './evaluate.js';
import { AFTER, START, dayAt, daysOf, twoLevels } from '#test/support/madeUpDays.js';

const evaluate = (metric, values, more) =>
  evaluateExperiment({ metric, startDate: START, today: AFTER, values, ...more });
const verdictOf = (metric, before, after, more) => evaluate(metric, twoLevels(before, after), more).verdict;
const has = (result, expected) => assert.deepEqual(result, { ...result, ...expected });

test('6,000 to 6,600 steps is improved at +10 %', () => {
  has(evaluate('steps', twoLevels(6000, 6600)), {
    phase: 'completed',
    day: 14,
    endDate: '2024-03-17',
    direction: 'up',
    baselineDays: 14,
    testDays: 14,
    baselineMean: 6000,
    testMean: 6600,
    difference: 600,
    effectPct: 10,
    verdict: 'improved',
    reason: null,
  });
});

test('exactly 5 % counts either way, and anything less does not', () => {
  assert.equal(verdictOf('hrv', 7, 7.35), 'improved');
  assert.equal(verdictOf('hrv', 7, 6.65), 'worse');
  has(evaluate('steps', twoLevels(10_000, 10_499)), { verdict: 'no_clear_change', reason: 'small_change' });
  assert.equal(verdictOf('steps', 10_000, 9501), 'no_clear_change');
});

test('the effect keeps its own sign, and the direction decides the verdict', () => {
  has(evaluate('sugar', twoLevels(50, 40)), { verdict: 'improved', effectPct: -20, direction: 'down' });
  assert.equal(verdictOf('restingHr', 60, 66), 'worse');
  assert.equal(verdictOf('calories', 2400, 2000, { direction: 'down' }), 'improved');
  assert.equal(verdictOf('calories', 2400, 2000, { direction: 'up' }), 'worse');
});

test('from a zero baseline the difference decides, with a range in the metric’s units', () => {
  const result = evaluate('daylight', twoLevels(0, 30));
  has(result, { verdict: 'improved', effectPct: null, difference: 30, evidence: 'beyond_usual' });
  has(result.range, { lowPct: null, highPct: null });
  assert.ok(result.range.low < 30 && result.range.high > 30);
  assert.equal(verdictOf('sugar', 0, 5), 'worse');
  has(evaluate('sugar', twoLevels(0, 0)), { verdict: 'no_clear_change', evidence: 'within_usual' });
});

test('a fall to zero is −100 %, where the range stops', () => {
  const result = evaluate('sugar', twoLevels(50, 0));
  assert.deepEqual([result.effectPct, result.range.lowPct, result.range.low], [-100, -100, -50]);
});

test('ten valid days in each window are enough, and nine are not', () => {
  const without = (...offsets) => evaluate('steps', twoLevels(6000, 9000), { setAside: offsets.map(dayAt) });
  has(without(-4, -3, -2, -1, 0, 1, 2, 3), { baselineDays: 10, testDays: 10, verdict: 'improved' });
  const tooFew = { verdict: 'no_clear_change', reason: 'too_few_days', effectPct: 50, range: null, evidence: null };
  has(without(0, 1, 2, 3, 4), { ...tooFew, testDays: 9 });
  has(without(-5, -4, -3, -2, -1), { ...tooFew, baselineDays: 9 });
  has(evaluate('steps', {}), { ...tooFew, baselineMean: null, testMean: null, difference: null, effectPct: null });
});

test('an unworn device, an impossible night and a non-number are no day of data; a logged zero is', () => {
  const counts = (metric, value) => evaluate(metric, { [START]: value }).testDays === 1;
  const valid = { steps: [100], sleep: [60, 960], water: [0], sugar: [0], daylight: [0] };
  const invalid = { steps: [99, NaN, '9000'], sleep: [59, 961], water: [null, -1, Infinity] };
  const unread = { hrv: [0], restingHr: [0], spo2: [0], vo2max: [0] };
  for (const [metric, values] of Object.entries(valid)) assert.ok(values.every((value) => counts(metric, value)));
  for (const [metric, values] of Object.entries({ ...invalid, ...unread })) {
    assert.ok(!values.some((value) => counts(metric, value)), metric);
  }
});

test('a day counts once it is over, and the verdict waits for the end of day 14', () => {
  const on = (offset) => evaluate('steps', twoLevels(6000, 6600), { today: dayAt(offset) });
  const undecided = { verdict: null, reason: null, range: null, evidence: null };
  has(on(-3), { ...undecided, phase: 'scheduled', day: null, baselineDays: 11, testDays: 0, effectPct: null });
  has(on(0), { ...undecided, phase: 'running', day: 1, baselineDays: 14, testDays: 0, testMean: null });
  has(on(13), { ...undecided, phase: 'running', day: 14, testDays: 13, effectPct: 10 });
  has(on(14), { phase: 'completed', day: 14, testDays: 14, verdict: 'improved' });
});

test('the days just outside the windows are in neither mean', () => {
  const values = { ...twoLevels(6000, 6600), [dayAt(-15)]: 20_000, [dayAt(14)]: 20_000 };
  has(evaluate('steps', values, { today: dayAt(30) }), { baselineMean: 6000, testMean: 6600 });
});

test('ten years of values cost no more look-ups than sixteen weeks', () => {
  let lookUps = 0;
  const values = new Proxy(
    daysOf(-3650, 13, () => 6000),
    {
      get: (days, date) => ((lookUps += typeof date === 'string'), days[date]),
      ownKeys: () => assert.fail('every date was listed'),
    },
  );
  evaluate('steps', values);
  assert.equal(lookUps, 16 * 7);
});

test('bad input is refused by name', () => {
  assert.throws(() => evaluate('mood', {}), /Unknown metric "mood"/);
  assert.throws(() => evaluate('constructor', {}), /Unknown metric/);
  assert.throws(() => evaluate('steps', {}, { startDate: '2024-02-30' }), /startDate must be a date/);
  assert.throws(() => evaluate('steps', {}, { today: undefined }), /today must be a date/);
  assert.throws(() => evaluate('steps', new Map()), /values must be a plain object/);
  assert.throws(() => evaluate('steps', {}, { setAside: START }), /setAside must be a list/);
  assert.throws(() => evaluate('steps', {}, { setAside: ['Monday'] }), /setAside must be a date/);
  assert.throws(() => evaluate('steps', {}, { direction: 'more' }), /direction must be/);
  assert.throws(() => verdictOf('calories', 2400, 2000), /calories needs a direction/);
});
