import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { START, dayAt, daysOf, normalNoise } from '#test/support/madeUpDays.js';
import { adviseNext, showsCause } from './advice.js';
import { planCoinFlips } from './coinFlips.js';
import { combineRounds } from './combine.js';
import { designOf } from './design.js';
import { evaluateExperiment } from './evaluate.js';

/** A round whose sides differ by exactly `percent`. */
function round(percent, { flips = false, spread = 0.2, metric = 'steps', level = 8000, seed = 1, ...more } = {}) {
  const design = { startDate: START, habitDays: flips ? planCoinFlips({ startDate: START, seed }) : null };
  const noise = normalNoise(seed);
  const values = daysOf(-60, 27, () => level * (1 + spread * noise()));
  const question = { metric, ...design, today: dayAt(28), values };
  const { baselineMean, difference } = evaluateExperiment(question);
  for (const { date, side } of designOf(design).days) {
    if (side === 'habit') values[date] += (percent / 100) * baselineMean - difference;
  }
  return evaluateExperiment({ ...question, ...more });
}

test('a change beyond the usual says keep or drop, by the wanted direction', () => {
  assert.deepEqual(adviseNext(round(50)), { kind: 'keep' });
  assert.deepEqual(adviseNext(round(50, { direction: 'down' })), { kind: 'drop', because: 'worse' });
});

test('a range with no room for a 5 % gain says drop, and noise against the habit does not', () => {
  assert.deepEqual(adviseNext(round(0, { spread: 0.02 })), { kind: 'drop', because: 'no_gain' });
  assert.equal(adviseNext(round(-6)).kind, 'too_small');
});

test('a near miss asks for one coin-flip round, and a change a third of its margin is too small to settle', () => {
  const marginPct = round(0).range.highPct;
  assert.deepEqual(adviseNext(round(0.9 * marginPct)), { kind: 'test_more', rounds: 1, design: 'coin_flip' });
  const { kind, rounds } = adviseNext(round(marginPct / 3));
  assert.ok(kind === 'too_small' && rounds >= 5 && rounds <= 12, `${rounds}`);
  assert.equal(adviseNext(round(0)).rounds, null);
  assert.equal(adviseNext(round(-2, { metric: 'restingHr', level: 60, spread: 0.1 })).design, 'before_after');
});

test('a larger change never needs more rounds', () => {
  const share = fc.double({ min: 0, max: 0.99, noNaN: true });
  const property = fc.property(share, share, fc.nat(1000), (one, other, seed) => {
    const marginPct = round(0, { seed }).range.highPct;
    const [small, large] = [Math.min(one, other), Math.max(one, other)].map(
      (size) => adviseNext(round(size * marginPct, { seed })).rounds ?? Infinity,
    );
    assert.ok(large <= small);
  });
  fc.assert(property, { seed: 12, numRuns: 40 });
});

test('there is no advice before the verdict, and too few days ask for another try', () => {
  assert.equal(adviseNext(round(50, { today: dayAt(5) })), null);
  assert.equal(adviseNext(combineRounds([])), null);
  assert.deepEqual(adviseNext(round(50, { values: {} })), { kind: 'try_again' });
});

test('a cause rests on the coin-flip rounds alone', () => {
  const [strong, weakFlips, strongFlips] = [round(80), round(5, { flips: true }), round(40, { flips: true })];
  const hopeful = combineRounds([strong, weakFlips]);
  assert.deepEqual(
    [hopeful.design, hopeful.evidence, hopeful.coinFlips.evidence],
    ['mixed', 'beyond_usual', 'within_usual'],
  );
  assert.deepEqual([strong, hopeful, weakFlips].map(showsCause), [false, false, false]);
  assert.deepEqual([strongFlips, combineRounds([round(10), strongFlips])].map(showsCause), [true, true]);
});
