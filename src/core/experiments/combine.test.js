import assert from 'node:assert/strict';
import { test } from 'node:test';

import { combineRounds } from './combine.js';
import { evaluateExperiment } from './evaluate.js';
import { AFTER, START, dayAt, twoLevels } from '#test/support/madeUpDays.js';

const round = (values, more) =>
  evaluateExperiment({ metric: 'water', startDate: START, today: AFTER, values, ...more });

test('one round gives its own figures, whatever unfinished or thin rounds lie beside it', () => {
  const values = twoLevels(2000, 2300, { spread: 300 });
  const only = round(values);
  const { rounds, coinFlips, ...figures } = combineRounds([round(values, { today: dayAt(13) }), only, round({})]);
  assert.deepEqual([rounds, coinFlips], [1, null]);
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

test('a round counts by its precision, also from stored results', () => {
  const [steady, wild] = [round(twoLevels(2000, 2100, { spread: 100 })), round(twoLevels(2000, 3000, { spread: 400 }))];
  const pooled = combineRounds(JSON.parse(JSON.stringify([steady, wild])));
  assert.ok(Math.abs(pooled.difference - (16 * steady.difference + wild.difference) / 17) < 1e-6);
  assert.ok(pooled.variation.standardError < wild.variation.standardError / 3);
});
