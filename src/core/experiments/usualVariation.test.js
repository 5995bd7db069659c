import assert from 'node:assert/strict';
import { test } from 'node:test';

import { METRICS } from '../metrics.js';
import { evaluateExperiment } from './evaluate.js';
import { AFTER, START, dayAt, daysOf, normalNoise, twoLevels } from './madeUpDays.js';

const evaluate = (metric, values, setAside) =>
  evaluateExperiment({ metric, startDate: START, today: AFTER, values, setAside });
const widthOf = ({ range }) => range.high - range.low;

function followingPattern(metric, first, noise) {
  const { drift, driftDays, weekday } = METRICS[metric].pattern;
  const carry = Math.exp(-1 / driftDays);
  const week = Array.from({ length: 7 }, noise);
  let level = noise();
  return daysOf(first, 13, (offset) => {
    level = carry * level + Math.sqrt(1 - carry ** 2) * noise();
    const lasting = Math.sqrt(drift) * level + Math.sqrt(weekday) * week.at(offset % 7);
    return 150 + 10 * (lasting + Math.sqrt(1 - drift - weekday) * noise());
  });
}

for (const metric of ['steps', 'sleep', 'hrv', 'restingHr', 'water']) {
  test(`false alarms are no more than about 1 in 20 on days that follow the pattern of ${metric}`, () => {
    const noise = normalNoise(3);
    for (const first of [-14, -98]) {
      const results = Array.from({ length: 500 }, () => evaluate(metric, followingPattern(metric, first, noise)));
      const rate = results.filter(({ evidence }) => evidence === 'beyond_usual').length / results.length;
      assert.ok(rate > 0 && rate < 0.08, `${rate} from day ${first}`);
    }
  });
}

test('the same change is beyond usual for a steady person and within it for a changeable one', () => {
  assert.equal(evaluate('steps', twoLevels(8000, 9500, { spread: 500 })).evidence, 'beyond_usual');
  assert.equal(evaluate('steps', twoLevels(8000, 9500, { spread: 3000 })).evidence, 'within_usual');
});

test('earlier fortnights that swung as far make a change usual', () => {
  const windows = twoLevels(8000, 9500, { spread: 500 });
  const swinging = daysOf(-98, -15, (offset) => (Math.floor(offset / 14) % 2 === 0 ? 12_000 : 5000));
  assert.equal(evaluate('steps', { ...swinging, ...windows }).evidence, 'within_usual');
});

test('an earlier round’s effect does not blunt a repeat', () => {
  const values = daysOf(-42, 13, (offset) => (Math.floor(offset / 14) % 2 === 0 ? 57 : 62) + (offset % 2) / 2);
  const question = { metric: 'restingHr', startDate: START, today: AFTER, values };
  assert.equal(evaluateExperiment(question).evidence, 'within_usual');
  assert.equal(evaluateExperiment({ ...question, repeat: true }).evidence, 'beyond_usual');
});

test('the size of the effect does not widen its range', () => {
  const [small, large] = [8000, 16_000].map((after) => evaluate('steps', twoLevels(8000, after, { spread: 900 })));
  assert.ok(Math.abs(widthOf(small) - widthOf(large)) < 1e-6);
});

test('missing days widen the range', () => {
  const values = twoLevels(450, 450, { spread: 50, history: 84 });
  assert.ok(widthOf(evaluate('sleep', values, [-9, -5, -2, 3, 6, 11].map(dayAt))) > widthOf(evaluate('sleep', values)));
});

test('equal days still get a range, and one step of rounding is no evidence', () => {
  const water = evaluate('water', twoLevels(2000, 2500));
  assert.equal(water.evidence, 'beyond_usual');
  assert.ok(water.range.lowPct < 24 && water.range.highPct > 26);
  assert.equal(evaluate('water', twoLevels(2000, 2000)).evidence, 'within_usual');
  assert.equal(evaluate('spo2', twoLevels(96, 97, { history: 84 })).evidence, 'within_usual');
  assert.equal(evaluate('vo2max', twoLevels(40, 41, { history: 84 })).evidence, 'within_usual');
  assert.equal(evaluate('vo2max', twoLevels(40, 43, { history: 84 })).evidence, 'beyond_usual');
});

test('freak days in a window move the verdict but are no evidence', () => {
  const values = { ...twoLevels(8000, 8000, { spread: 500, history: 84 }), [dayAt(4)]: 60_000, [dayAt(5)]: 60_000 };
  const { verdict, evidence } = evaluate('steps', values);
  assert.deepEqual([verdict, evidence], ['improved', 'within_usual']);
});

test('a freak day weeks ago hardly widens the range', () => {
  const values = twoLevels(8000, 9500, { spread: 1000, history: 84 });
  assert.ok(
    widthOf(evaluate('steps', { ...values, [dayAt(-40)]: 80_000 })) < 1.15 * widthOf(evaluate('steps', values)),
  );
});
