import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../days.js';
import { RECORD_SCHEMAS } from '../records/schemas.js';
import { BREATHING_MINUTES, breathedSession, paceAt } from './breathing.js';
import { couldBeToday, totalToday } from './glance.js';
import { activeSeconds, beginTiming, clockText, isDoubtful, isTiming, timedWorkout, togglePause } from './stopwatch.js';

const START = Date.UTC(2026, 2, 1, 9);
const check = (...property) => fc.assert(fc.property(...property), { seed: 6 });

test('a workout counts the spans between its pauses, also through storage', () => {
  check(fc.array(fc.nat(3_600_000), { maxLength: 20 }), (spans) => {
    let [timing, now] = [beginTiming('run', START), START];
    for (const span of spans) timing = JSON.parse(JSON.stringify(togglePause(timing, (now += span))));
    const active = spans.reduce((sum, span, index) => sum + (index % 2 ? 0 : span), 0);
    assert.ok(isTiming(timing));
    assert.equal(activeSeconds(timing, now), Math.floor(active / 1000));
  });
});

test('a workout is a valid record whatever the clock did', () => {
  check(fc.integer({ min: -9 * DAY_MS, max: 9 * DAY_MS }), (jump) => {
    RECORD_SCHEMAS.workout.parse({ date: '2026-03-01', ...timedWorkout(beginTiming('walk', START), START + jump) });
  });
  for (const value of [null, 7, {}, { ...beginTiming('run', START), bankedMs: 'x' }]) assert.ok(!isTiming(value));
});

test('a workout under a minute or over four hours is doubted', () => {
  const doubted = [0, 59, 60, 14_400, 14_401, 86_400].filter((seconds) => isDoubtful({ seconds }));
  assert.deepEqual(doubted, [0, 59, 14_401, 86_400]);
});

test('the clock shows hours only when there are some', () => {
  assert.deepEqual([0, 65, 3599, 3845].map(clockText), ['0:00', '1:05', '59:59', '1:04:05']);
});

test('a breath is four seconds in and six out, and a session ends on a breath out', () => {
  const paceAfter = (ms, minutes = 1) => paceAt({ startedAt: START, minutes }, START + ms);
  assert.deepEqual(paceAfter(0), { phase: 'in', phaseEndsAt: START + 4000, secondsLeft: 60 });
  assert.deepEqual(paceAfter(14_000), { phase: 'out', phaseEndsAt: START + 20_000, secondsLeft: 46 });
  for (const minutes of BREATHING_MINUTES) {
    assert.equal(paceAfter(minutes * 60_000 - 1, minutes).phase, 'out');
    assert.equal(paceAfter(minutes * 60_000, minutes).secondsLeft, 0);
  }
});

test('a session keeps the time breathed, from one breath up to its length', () => {
  const secondsAfter = (ms) => breathedSession({ startedAt: START, minutes: 2 }, START + ms)?.seconds;
  assert.deepEqual([-5, 9999, 10_000, 45_500, DAY_MS].map(secondsAfter), [undefined, undefined, 10, 45, 120]);
});

test('today in any time zone is readable, and yesterday’s score is not today’s', () => {
  check(fc.nat(DAY_MS), fc.integer({ min: -12, max: 14 }), (ms, hours) => {
    assert.ok(couldBeToday(new Date(START + ms + hours * 3_600_000).toISOString().slice(0, 10), START + ms));
  });
  assert.ok(!couldBeToday('2026-02-27', START));
  const totals = ['2026-03-01', '2026-03-02'].map((today) => totalToday({ date: '2026-03-01', total: 0 }, today));
  assert.deepEqual(totals, [0, null]);
});
