import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { firmVerdictOf, firstVerdictOf } from './firstVerdict.js';
import { assessHabit, latestFinishedRounds, spanOfRounds } from './habits.js';
import { dayAt } from '#test/support/madeUpDays.js';
import { dayRecord, experiment, steps } from '#test/support/madeUpRecords.js';

const FIRST = experiment('walk');
const SECOND = experiment('again', { startDate: dayAt(28), seriesId: 'walk' });
const around = (level) => (_, index) => level + (index % 2 ? 400 : -400);
const firstRound = [...steps(-14, -1, around(6000)), ...steps(0, 13, around(6600))];
const habitOn = (offset, records) => assessHabit({ experiments: [FIRST, SECOND], records, today: dayAt(offset) });

test('the pooled result leads once two rounds have enough days', () => {
  const records = [...firstRound, ...steps(14, 27, around(6000)), ...steps(28, 41, around(7200))];
  assert.equal(habitOn(13, records).result, null);
  assert.equal(habitOn(41, records).result.difference, 600);
  const { result, counted } = habitOn(42, records);
  assert.deepEqual([counted.length, result.verdict], [2, 'improved']);
  assert.ok(result.difference > 600 && result.difference < 1200);
});

test('a round with too few days does not displace one that had enough', () => {
  const { judged, counted, result } = habitOn(42, firstRound);
  assert.deepEqual([judged.length, counted.length, result.difference], [2, 1, 600]);
  assert.equal(habitOn(42, []).result.reason, 'too_few_days');
});

test('more than a fifth of the days off plan is many', () => {
  const missing = (count) => Array.from({ length: count }, (_, day) => dayRecord('checkIn', day, { answer: 'missed' }));
  assert.equal(habitOn(14, [...firstRound, ...missing(2)]).offPlan, null);
  assert.deepEqual(habitOn(14, [...firstRound, ...missing(3)]).offPlan, { days: 3, total: 14 });
});

test('a habit is listed once, by its latest finished round', () => {
  const all = [FIRST, SECOND, experiment('stopped', { status: 'abandoned' })];
  assert.deepEqual(latestFinishedRounds(all, dayAt(30)), [FIRST]);
  assert.deepEqual(latestFinishedRounds(all, dayAt(42)), [SECOND]);
});

test('rounds that lie years apart do not load the months between them', () => {
  assert.ok(spanOfRounds([FIRST, experiment('late', { startDate: dayAt(3000) })]).months.length <= 10);
});

test('the earliest sighting is the first verdict, in whatever order they arrive', () => {
  const seen = (id, verdict, day, hour, more = { experimentId: 'walk' }) => ({
    id,
    updatedAt: `${dayAt(day)}T${hour}:00:00.000Z`,
    data: { verdict, seenOn: dayAt(day), ...more },
  });
  const sightings = [
    seen('walk', 'improved', 14, 10, {}),
    seen('a', 'worse', 14, 11),
    seen('b', 'no_clear_change', 15, 10),
    seen('c', 'worse', 1, 10, { experimentId: 'other' }),
  ];
  const inAnyOrder = fc.shuffledSubarray(sightings, { minLength: sightings.length });
  fc.assert(
    fc.property(inAnyOrder, (shuffled) => firstVerdictOf('walk', shuffled) === 'improved'),
    { seed: 6 },
  );
});

test('a verdict from too few days is not one to be revised from', () => {
  assert.equal(firmVerdictOf(habitOn(14, firstRound.slice(0, 23)).result), undefined);
  assert.equal(firmVerdictOf(habitOn(14, firstRound).result), 'improved');
});
