import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { localDay, localTime, shiftDay } from './days.js';
import { parseWrite } from './records/schemas.js';
import { clocksNear, isOver, manualSleepWrites, nightBetween, recordsOfNight } from './sleep.js';

// Its clocks went forward on 29 March 2026 at 02:00, and back on 25 October at 03:00.
process.env.TZ = 'Europe/Amsterdam';

const NIGHT = '2026-02-28';
const minutes = (...night) => nightBetween(...night).durationMin;

test('a night crosses midnight', () => {
  assert.deepEqual(nightBetween(NIGHT, '23:30', '07:00'), {
    bedtime: '2026-02-28T22:30:00.000Z',
    wake: '2026-03-01T06:00:00.000Z',
    durationMin: 450,
    allowed: true,
  });
});

test('a night is over from its wake-up time on', () => {
  const night = nightBetween(NIGHT, '23:30', '07:00');
  assert.deepEqual(
    [-1, 0].map((ms) => isOver(night, Date.parse(night.wake) + ms)),
    [false, true],
  );
});

test('the suggested times are those of the nearest night, or common ones', () => {
  const logged = (days, bedtime) =>
    manualSleepWrites(shiftDay(NIGHT, days), nightBetween(shiftDay(NIGHT, days), bedtime, '06:15'))[0];
  const records = [logged(-9, '21:00'), logged(2, '22:00'), logged(-2, '00:40')];
  assert.deepEqual(clocksNear(NIGHT, records), { bedtime: '00:40', wake: '06:15' });
  assert.deepEqual(clocksNear(NIGHT, []), { bedtime: '23:00', wake: '07:00' });
});

test('a bedtime after midnight, or by day, belongs to the evening before', () => {
  assert.equal(nightBetween(NIGHT, '00:30', '07:00').bedtime, '2026-02-28T23:30:00.000Z');
  assert.equal(nightBetween(NIGHT, '09:00', '16:00').bedtime, '2026-03-01T08:00:00.000Z');
  assert.deepEqual([minutes(NIGHT, '00:00', '07:00'), minutes(NIGHT, '18:00', '00:00')], [420, 360]);
});

test('one to sixteen hours are allowed, both included, and equal times are 24 hours', () => {
  const verdicts = ['23:59', '00:00', '15:00', '15:01', '23:00']
    .map((wake) => nightBetween(NIGHT, '23:00', wake))
    .map(({ durationMin, allowed }) => `${durationMin} ${allowed}`);
  assert.deepEqual(verdicts, ['59 false', '60 true', '960 true', '961 false', '1440 false']);
});

test('a clock change counts', () => {
  assert.equal(minutes('2026-03-28', '23:00', '07:00'), 420);
  assert.equal(minutes('2026-10-24', '23:00', '07:00'), 540);
  assert.equal(nightBetween('2026-10-24', '23:00', '15:00').allowed, false);
});

test('a bedtime in the skipped hour never gives a negative length', () => {
  assert.equal(minutes('2026-03-28', '02:30', '03:15'), 0);
});

test('any allowed night ends on the next day, lasts from instant to instant, and is accepted by the server', () => {
  const twoDigits = (max) => fc.nat(max).map((number) => String(number).padStart(2, '0'));
  const clock = fc.tuple(twoDigits(23), twoDigits(59)).map((parts) => parts.join(':'));
  const date = fc.oneof(
    fc.constantFrom('2026-03-28', '2026-10-24'),
    fc.nat(365).map((days) => shiftDay(NIGHT, days)),
  );
  const property = fc.property(date, clock, clock, (nightOf, bedClock, wakeClock) => {
    const night = nightBetween(nightOf, bedClock, wakeClock);
    fc.pre(night.allowed);
    assert.equal(localDay(night.wake), shiftDay(nightOf, 1));
    assert.equal(Date.parse(night.wake) - Date.parse(night.bedtime), night.durationMin * 60_000);
    assert.deepEqual(nightBetween(nightOf, localTime(night.bedtime), localTime(night.wake)), night);
    for (const write of manualSleepWrites(nightOf, night))
      assert.equal(parseWrite({ ...write, updatedAt: night.wake }).problem, undefined);
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});

test('saving a night deletes the hours typed for it', () => {
  const writes = manualSleepWrites(NIGHT, nightBetween(NIGHT, '23:30', '07:00'));
  assert.deepEqual(
    writes.map(({ type, id, deleted }) => [type, id, deleted]),
    [
      ['sleepRecord', 'manual_2026-02-28', undefined],
      ['correction', 'sleep_2026-02-28', true],
    ],
  );
});

test("a night's records are told from those of other nights and metrics", () => {
  const manual = { type: 'sleepRecord', data: { date: NIGHT, source: 'manual' } };
  const typed = { type: 'correction', data: { date: NIGHT, metric: 'sleep' } };
  const others = [
    { type: 'sleepRecord', data: { date: '2026-03-01', source: 'watch' } },
    { type: 'intakeLog', data: { date: NIGHT, source: 'watch' } },
    { type: 'correction', data: { date: NIGHT, metric: 'steps' } },
  ];
  assert.deepEqual(recordsOfNight(NIGHT, [...others, manual, typed]), { manual, typed, watch: undefined });
});
