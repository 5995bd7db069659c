import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shownBound, shownChance, shownEffect } from './shownPercent.js';
import { reachesThreshold } from './verdict.js';

test('a shown figure never contradicts the verdict or the side of zero', () => {
  const read = ({ percent, decimals }) => Number(percent.toFixed(decimals));
  const near = fc.oneof(
    fc.double({ min: 4.9, max: 5.1, noNaN: true }),
    fc.double({ min: 1e-9, max: 100, noNaN: true }),
  );
  const property = fc.property(near, fc.constantFrom(1, -1), (size, sign) => {
    assert.equal(Math.abs(read(shownEffect(sign * size))) >= 5, reachesThreshold(size));
    assert.equal(Math.sign(read(shownBound(sign * size))), sign);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
  assert.equal(read(shownEffect(4.96)), 4.96);
});

test('a chance reads as one time in so many, on its own side of one in 20', () => {
  const said = (chance) => Object.values(shownChance(chance)).join(' ');
  assert.deepEqual([1, 0.6, 0.33, 0.0501, 0.0499, 0.021, 0.009, 0].map(said), [
    'mostly',
    'about 2',
    'about 3',
    'about 19',
    'about 20',
    'about 50',
    'under 100',
    'under 100',
  ]);
});
