import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clockIn } from './clock.js';

const ZONES = ['Europe/Amsterdam', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Africa/Casablanca'];
const shown = (seconds, timeZone) => new Date(seconds * 1000).toLocaleString('sv', { timeZone });

test('the cached clock agrees with Intl', () => {
  const clocks = new Map(ZONES.map((zone) => [zone, clockIn(zone)]));
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), fc.integer({ min: 1.4e9, max: 1.8e9 }), (zone, instant) => {
      assert.equal(shown(clocks.get(zone)(instant), 'UTC'), shown(instant, zone));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the clock changes on the very second', () => {
  const change = Date.parse('2026-03-29T01:00:00Z') / 1000;
  const clock = clockIn('Europe/Amsterdam');
  assert.deepEqual([clock(change - 1) - change, clock(change) - change], [3599, 7200]);
});
