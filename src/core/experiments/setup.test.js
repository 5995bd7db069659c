import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { dailyReadings } from '../dailyValues.js';
import { daysFrom, localInstant, shiftDay } from '../days.js';
import { PRESETS, isKnownMetric } from '../metrics.js';
import { dayValueWrite } from '../outcomes.js';
import { answerWrite } from '../records/dayNotes.js';
import { withEdits } from '../records/edits.js';
import { planCoinFlips } from './coinFlips.js';
import { asksOn } from './dayAsks.js';
import { designOf } from './design.js';
import { designsFor, pickedStart, proposeRound, roundAfter, roundId } from './newRound.js';
import { progressOf } from './progress.js';
import { planReminders } from './reminderPlan.js';
import { baselineBefore, canMoveStart, slideOf, startWrite, suggestedStart } from './startDates.js';
import { IDEAS } from './starters.js';

const { mood: MOOD, sleepQuality: RESTED } = PRESETS;
const day = (offset) => shiftDay('2026-03-02', offset);
const offsets = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const typed = (metric, days, value = 3) =>
  days.map((offset) => dayValueWrite({ metric, date: day(offset), value, now: localInstant(day(99)) }));
const imported = (days) =>
  days.map((offset) => ({
    type: 'healthSample',
    id: `steps_${day(offset)}`,
    data: { date: day(offset), metric: 'steps', value: 6000, source: 'steps.csv' },
  }));
const experiment = (targetMetric, more, id = 'one') => ({
  type: 'experiment',
  id,
  data: { habit: 'Walk', targetMetric, startDate: day(0), createdOn: day(-14), status: 'active', ...more },
});
const flips = (metric, more) =>
  experiment(metric, { habitDays: planCoinFlips({ startDate: day(0), seed: 7 }), ...more });
const kept = (offset) => answerWrite('one', day(offset), 'kept');
const known = (metric, records, today) => ({
  metric,
  readings: dailyReadings(records)[metric] ?? {},
  today: day(today),
});

function propose(metric, records, today, { experiments = [], ...choices } = {}, round) {
  const { readings } = known(metric, records, today);
  const question = { habit: 'Walk', targetMetric: metric };
  const facts = { question, seed: 1, readings, experiments, today: day(today), ...round };
  return proposeRound(facts, { kind: 'before_after', ...choices });
}

test('every idea has words, and so has every starter that 0.1.0 could store', () => {
  const { starters } = JSON.parse(readFileSync(new URL('../../shared/locales/en/experiments.json', import.meta.url)));
  const released = `noLateCaffeine sameBedtime noScreensInBed lunchWalk walkingCalls morningDaylight waterWithMeals
    noSweetDrinks plainSnacks slowBreathing eveningTea earlyDinner`.split(/\s+/);
  for (const starter of [...released, ...Object.values(IDEAS).flat()]) assert.ok(starters[starter], starter);
  assert.ok(Object.keys(IDEAS).every(isKnownMetric));
});

test('the suggested start is the first whose baseline is there or has two days to spare', () => {
  assert.equal(suggestedStart(known(MOOD, [], 0)), day(12));
  assert.equal(suggestedStart(known(RESTED, [], 0)), day(11), 'last night can still be rated');
  assert.equal(suggestedStart(known(MOOD, typed(MOOD, offsets(-10, -1)), 0)), day(0));

  const property = fc.property(fc.subarray(offsets(-20, 0)), (days) => {
    const facts = known(MOOD, typed(MOOD, days), 0);
    const works = (start) => baselineBefore(start, facts).have >= 10 || baselineBefore(start, facts).spare >= 2;
    const wait = daysFrom(day(0), suggestedStart(facts));
    assert.deepEqual(offsets(0, wait).map(day).filter(works), [day(wait)]);
  });
  fc.assert(property, { seed: 11 });
});

test('a suggested start slides once its baseline is out of reach, and never after the habit has begun', () => {
  const waiting = experiment(MOOD, { slides: true });
  const slide = (one, records, today) => slideOf(one, progressOf(one, records, day(today)), day(today));
  const six = typed(MOOD, offsets(-12, -7));

  assert.equal(slide(waiting, six, -3), null, 'yesterday can still be entered');
  assert.deepEqual(slide(waiting, six, -2), { startDate: day(10), slides: true, movedFrom: day(0) });
  assert.equal(slide(experiment(MOOD), six, -2), null, 'a date that the user picked stays');
  assert.equal(slide(waiting, [...six, kept(0)], 1), null);
  assert.equal(slide(waiting, [...six, ...typed(MOOD, [0])], 3), null);
});

test('a start that slid goes back when a device that was offline had begun the habit', () => {
  const slid = experiment(MOOD, { startDate: day(10), slides: true, movedFrom: day(0) });
  const records = [...typed(MOOD, offsets(-12, 1)), kept(1)];
  const move = slideOf(slid, progressOf(slid, records, day(2)), day(2));
  const back = withEdits(slid, [startWrite(slid, move.startDate, move)]);
  assert.deepEqual(back.data, experiment(MOOD).data);
  assert.equal(slideOf(back, progressOf(back, records, day(2)), day(2)), null);
});

test('days after the end of imported data are waited for, while gaps inside it are lost', () => {
  const walk = experiment('steps', { slides: true });
  const waiting = progressOf(walk, imported(offsets(-30, -8)), day(6));
  assert.deepEqual([waiting.keeping.endsOn, waiting.shortSide], [day(-8), undefined]);
  assert.equal(slideOf(walk, waiting, day(6)), null);
  assert.equal(progressOf(walk, imported([...offsets(-30, -1), 5]), day(6)).shortSide, 'habit');
});

test('someone who goes on by hand after an import is asked for the day, and no longer for a file', () => {
  const { keeping } = progressOf(
    experiment('steps'),
    [...imported(offsets(-30, -1)), ...typed('steps', [0, 1], 5000)],
    day(3),
  );
  assert.deepEqual(keeping, { way: 'by_hand', openFrom: day(2), endsOn: null });
});

test('the day asks for what it lacks, with a night under its evening, and for three things at most', () => {
  const asked = (one, records, today) =>
    asksOn(progressOf(one, records, day(today)), day(today))
      .filter(({ done }) => !done)
      .map(({ kind, date }) => `${kind} ${daysFrom(day(0), date)}`);
  assert.deepEqual(asked(experiment(RESTED), [], -5), ['value -6']);
  assert.deepEqual(asked(experiment(RESTED), [], 3), ['value 2', 'checkIn 3', 'checkIn 2']);
  assert.deepEqual(asked(experiment(MOOD), [], 3), ['value 3', 'checkIn 3', 'value 2']);
  assert.deepEqual(asked(experiment(MOOD), [...typed(MOOD, [2]), kept(2)], 3), ['value 3', 'checkIn 3']);
  assert.deepEqual(asked(experiment('steps'), [...imported(offsets(-14, 2)), kept(2)], 3), ['checkIn 3']);
  assert.deepEqual(asked(experiment('water'), [], 0), ['log 0', 'checkIn 0']);
  assert.deepEqual(asked(experiment(MOOD), [], -20), []);
  assert.deepEqual(asked(flips(MOOD, { lag: 1 }), [], 0), ['checkIn 0']);
  assert.deepEqual(asked(flips(MOOD, { lag: 1 }), [...typed(MOOD, [27]), kept(27)], 28), ['value 28']);
});

test('a repeat waits only for what is left of two weeks off the habit', () => {
  const first = experiment('steps');
  const startOn = (today) => {
    const round = roundAfter(first, [first], day(today));
    return propose('steps', imported(offsets(-14, today - 1)), today, { experiments: [first] }, round).chosen.data;
  };
  assert.deepEqual(
    [14, 20, 44].map(startOn).map(({ startDate }) => startDate),
    [28, 28, 44].map(day),
  );
  assert.equal(startOn(44).seriesId, 'one');
});

test('an experiment far ahead leaves its metric free, and a running one delays the suggestion', () => {
  const steps = imported(offsets(-14, -1));
  const ahead = propose('steps', steps, 0, { experiments: [experiment('steps', { startDate: day(321) })] });
  assert.deepEqual([ahead.chosen.data.startDate, ahead.delayedBy], [day(0), undefined]);

  const running = experiment('steps', { startDate: day(-2) });
  const { chosen, suggested } = propose('steps', steps, 0, { experiments: [running], startDate: day(1) });
  assert.deepEqual([chosen.rival, suggested.rival, suggested.data.startDate], [running, undefined, day(26)]);
});

test('a coin-flip round starts tomorrow, looks at the next day for overnight readings, and is one record on all devices', () => {
  const first = experiment('hrv');
  const make = () => {
    const round = roundAfter(first, [first], day(14));
    const { data } = propose('hrv', [], 14, { kind: 'coin_flip', experiments: [first] }, round).chosen;
    return { id: roundId(round.seed, data), data };
  };
  assert.deepEqual(make(), make());
  assert.deepEqual([make().data.startDate, make().data.lag], [day(15), 1]);
  assert.equal(propose(RESTED, [], 0, { kind: 'coin_flip' }).chosen.data.lag, 0);
  for (const metric of ['restingHr', 'vo2max', PRESETS.weight]) {
    assert.deepEqual(designsFor(metric, {}, day(0)), ['before_after'], metric);
  }
});

test('a moved coin-flip round keeps its plan, and cannot move once it has been followed', () => {
  const sides = ({ data }) => designOf(data).days.map(({ side }) => side);
  const property = fc.property(fc.integer({ min: -30, max: 365 }), (shift) => {
    const moved = withEdits(flips(MOOD), [startWrite(flips(MOOD), day(shift))]);
    assert.deepEqual([moved.data.startDate, sides(moved)], [day(shift), sides(flips(MOOD))]);
  });
  fc.assert(property, { seed: 12 });
  assert.ok(canMoveStart(progressOf(flips(MOOD), [], day(2))));
  assert.ok(!canMoveStart(progressOf(flips(MOOD), [kept(0)], day(2))));
});

test('only a date that was in the past when it was picked is a look back', () => {
  assert.equal(pickedStart({ date: day(0), pickedOn: day(0) }, day(1)), day(1));
  assert.equal(pickedStart({ date: day(-3), pickedOn: day(0) }, day(1)), day(-3));
});

const reminders = (experiments, records, today) =>
  planReminders({
    experiments,
    records,
    choice: { daily: true, verdict: true, time: '20:30', morningTime: '07:00' },
    now: localInstant(day(today), '06:00'),
  });
const reminder = (kind, offset, time) => ({ kind, at: localInstant(day(offset), time) });

test('reminders come once an evening, skip a day that lacks nothing, and end with the verdict', () => {
  const gone = experiment('hrv', { startDate: day(5), status: 'abandoned' }, 'gone');
  const records = [...imported(offsets(-14, 10)), ...typed(MOOD, [11]), kept(11), answerWrite('two', day(11), 'kept')];
  assert.deepEqual(reminders([experiment('steps'), experiment(MOOD, {}, 'two'), gone], records, 11), [
    reminder('checkIn', 12, '20:30'),
    reminder('checkIn', 13, '20:30'),
    reminder('verdict', 14, '09:00'),
  ]);
});

test('reminders cover a baseline that is kept by hand, in the morning for a night', () => {
  assert.deepEqual(reminders([experiment(MOOD)], [], -5)[0], reminder('checkIn', -5, '20:30'));
  assert.deepEqual(reminders([experiment(RESTED)], [], -5)[0], reminder('night', -5, '07:00'));
  assert.deepEqual(
    reminders([experiment('steps')], imported(offsets(-20, -6)), -5)[0],
    reminder('checkIn', 0, '20:30'),
  );
});

test('each morning of a coin-flip round names its side', () => {
  const mornings = reminders([flips(MOOD)], [], 0).filter(({ at }) => at.getHours() === 7);
  const planned = designOf(flips(MOOD).data).days.map(({ side }, offset) =>
    reminder(side === 'habit' ? 'habitDay' : 'offDay', offset, '07:00'),
  );
  assert.deepEqual(mornings, planned);
});
