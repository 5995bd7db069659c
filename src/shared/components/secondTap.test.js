import assert from 'node:assert/strict';
import { test } from 'node:test';
import { admitTap } from './secondTap.js';

let start = 0;
/** Which of these taps count, each `[ms, x, repeats]`, long after any before. */
function counted(...taps) {
  start += 60_000;
  return taps.map(([ms, pageX, repeats]) =>
    admitTap({ nativeEvent: { timestamp: start + ms, pageX, pageY: 700 } }, repeats),
  );
}

test('a double tap counts once, and does not hold up the tap after it', () => {
  assert.deepEqual(counted([0, 100], [200, 110], [500, 100]), [true, false, true]);
});

test('quick taps in different places all count', () => {
  assert.deepEqual(counted([0, 100], [50, 160], [100, 100]), [true, true, true]);
});

test('a stepper repeats, but not from a tap that was meant for what covered it', () => {
  assert.deepEqual(counted([0, 100, true], [100, 100, true], [200, 100, true]), [true, true, true]);
  assert.deepEqual(counted([0, 100], [100, 100, true]), [true, false]);
});

test('presses without a place, as from a screen reader, all count', () => {
  assert.deepEqual(counted([0], [10]), [true, true]);
});
