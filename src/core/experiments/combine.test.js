import assert from 'node:assert/strict';
import { test } from 'node:test';

import { combineRounds } from './combine.js';
import { evaluateExperiment } from './evaluate.js';
import { AFTER, START, dayAt, twoLevels } from './madeUpDays.js';

const round = (values, more) =>
  evaluateExperiment({ metric: 'water', startDate: START, today: AFTER, values, ...more });

test('one round gives its own figures, whatever unfinished or thin rounds lie beside it', () => {
  const values = twoLevels(2000, 2300, { spread: 300 });
  const only = round(values);
  const { rounds, ...figures } = combineRounds([round(values, { today: dayAt(13) }), only, round({})]);
  assert.equal(rounds, 1);
  assert.deepEqual({ ...only, ...figures }, only);
});

test('no rounds give no figures', () => {
  const { rounds, effectPct, range, evidence } = combineRounds([]);
  assert.deepEqual([rounds, effectPct, range, evidence], [0, null, null, null]);
  assert.throws(() => combineRounds(), /needs a list/);
});

test('rounds that agree can show together what none shows alone', () => {
  const rounds = [1, 2, 3, 4].map((seed) => round(twoLevels(2000, 2300, { spread: 300, seed })));
  assert.ok(rounds.every(({ evidence }) => evidence === 'within_usual'));
  assert.equal(combineRounds(rounds).evidence, 'beyond_usual');
});

test('rounds that disagree cancel', () => {
  const { effectPct, evidence } = combineRounds([round(twoLevels(2000, 2600)), round(twoLevels(2000, 1400))]);
  assert.deepEqual([effectPct, evidence], [0, 'within_usual']);
});

test('the effect is the mean difference over the mean baseline, also from stored results and a zero baseline', () => {
  const stored = JSON.parse(JSON.stringify([round(twoLevels(0, 400)), round(twoLevels(2000, 2100))]));
  const { rounds, difference, effectPct } = combineRounds(stored);
  assert.deepEqual([rounds, difference, effectPct], [2, 250, 25]);
});
