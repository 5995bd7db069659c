import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findCautions } from './cautions.js';
import { planCoinFlips } from './coinFlips.js';
import { AFTER, START, dayAt, daysOf, normalNoise } from '#test/support/madeUpDays.js';

function cautionsOf(readingAt, { first = -98, seed = 1, spread = 500, ...more } = {}) {
  const noise = normalNoise(seed);
  const readings = daysOf(first, 13, (offset) => {
    const { value = 8000, ...rest } = readingAt(offset);
    return { value: value + spread * noise(), source: 'Band', ...rest };
  });
  return findCautions({ metric: 'steps', startDate: START, today: AFTER, readings, ...more });
}

const steady = () => ({});
const isBaseline = (offset) => offset >= -14 && offset < 0;

test('steady people are seldom cautioned, however large their effect', () => {
  const raised = (offset) => ({ value: offset < 0 ? 8000 : 14_000 });
  const cautioned = Array.from({ length: 200 }, (_, seed) => cautionsOf(raised, { seed })).filter(([any]) => any);
  assert.ok(cautioned.length < 20, `${cautioned.length} of 200`);
  assert.deepEqual(findCautions({ metric: 'steps', startDate: START, today: AFTER, readings: {} }), []);
});

test('an unusual baseline is named with the usual mean, given four weeks to compare with', () => {
  for (const [side, value] of Object.entries({ low: 6000, high: 10_000 })) {
    const unusual = (offset) => (isBaseline(offset) ? { value } : {});
    const found = cautionsOf(unusual).find(({ kind }) => kind === 'unusual_baseline');
    assert.equal(found.side, side);
    assert.ok(Math.abs(found.usualMean - 8000) < 200);
    assert.ok(cautionsOf(unusual, { first: -41 }).every(({ kind }) => kind !== 'unusual_baseline'));
  }
});

test('a trend is found within the baseline, or over the four weeks before day 1', () => {
  const trend = (slope, first) =>
    cautionsOf((offset) => ({ value: 12_000 + slope * offset + 600 * (-1) ** offset }), { first, spread: 0 });
  assert.deepEqual(trend(400, -14), [{ kind: 'prior_trend', direction: 'up' }]);
  assert.deepEqual(trend(-80, -14), []);
  assert.deepEqual(trend(-80, -28), [{ kind: 'prior_trend', direction: 'down' }]);
});

test('another experiment is named once, for the later window in which it ran', () => {
  const spans = { before: [-28, -15], edge: [-27, -14], both: [-1, 0], last: [13, 26], later: [14, 27], never: [3, 2] };
  const otherExperiments = Object.entries(spans).map(([id, [from, to]]) => ({
    id,
    startDate: dayAt(from),
    lastDay: dayAt(to),
  }));
  assert.deepEqual(
    cautionsOf(steady, { otherExperiments }).map(({ kind, id, window }) => `${kind} ${id} ${window}`),
    ['edge baseline', 'both test', 'last test'].map((named) => `other_experiment ${named}`),
  );
});

test('a new main source is a change, and a typed correction is not', () => {
  assert.deepEqual(
    cautionsOf((offset) => (offset > 2 ? { source: 'Watch' } : {})),
    [{ kind: 'source_changed', from: 'Band', to: 'Watch' }],
  );
  const corrected = (offset) => (offset === 0 ? { source: 'typed' } : {});
  assert.deepEqual(cautionsOf(corrected), []);
  assert.deepEqual(cautionsOf(corrected, { today: dayAt(1) }), []);
});

test('a fifth fewer entries a day is named, over the valid days that were logged', () => {
  const logging = (during) => (offset) => (offset === 3 ? {} : { entries: offset < 0 ? 6 : during });
  assert.deepEqual(cautionsOf(logging(4)), [{ kind: 'fewer_entries', before: 6, during: 4 }]);
  assert.deepEqual(cautionsOf(logging(5)), []);
  const halfLogged = (offset) => ({ entries: offset >= 10 ? 1 : 6 });
  assert.equal(cautionsOf(halfLogged).length, 1);
  assert.deepEqual(cautionsOf(halfLogged, { setAside: [10, 11, 12, 13].map(dayAt) }), []);
});

test('a coin-flip round is cautioned about what ran beside it, and not about what led up to it', () => {
  const startDate = dayAt(-14);
  const otherExperiments = [{ id: 'beside', startDate: dayAt(5), lastDay: dayAt(18) }];
  const round = { startDate, habitDays: planCoinFlips({ startDate, seed: 1 }), otherExperiments, metric: 'number' };
  assert.deepEqual(
    cautionsOf((offset) => (offset < -14 ? { value: 3000 } : {}), round),
    [{ kind: 'other_experiment', id: 'beside', window: 'test' }],
  );
});
