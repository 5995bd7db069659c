import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { daySpan, shiftDay } from './days.js';

test('a span holds each day once and in order, across months, leap days and years', () => {
  const spans = fc.property(fc.nat(3000), fc.integer({ min: -2, max: 400 }), (start, length) => {
    const from = shiftDay('2019-12-31', start);
    const expected = Array.from({ length: Math.max(length, 0) }, (_, index) => shiftDay(from, index));
    assert.deepEqual(daySpan(from, shiftDay(from, length - 1)), expected);
  });
  fc.assert(spans, { seed: 28, numRuns: 100 });
});
