import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { daySpan, localInstant, shiftDay } from '../days.js';
import { assessExperiment, isLookBack, nextRound, roundsOf, stateOf } from './assess.js';
import { daysAsCsv } from './daysCsv.js';
import { findRival } from './holding.js';
import { earliestStart, spareBaselineDays } from './progress.js';
import { planReminders } from './reminderPlan.js';
import { shownBound, shownEffect } from './shownPercent.js';
import { reachesThreshold } from './verdict.js';

const START = '2025-03-15';
const day = (offset) => shiftDay(START, offset);
const experiment = (id, data) => ({
  id,
  data: { habit: 'Walk', targetMetric: 'steps', startDate: START, createdOn: START, status: 'active', ...data },
});
const WALK = experiment('walk');
const steps = (from, to, value, more) =>
  daySpan(day(from), day(to)).map((date) => ({
    type: 'healthSample',
    data: { date, metric: 'steps', value, source: 'Watch', ...more },
  }));
const note = (type, offset, fields) => ({ type, data: { experimentId: 'walk', date: day(offset), ...fields } });
const assess = (records, offset, subject = WALK, others = []) =>
  assessExperiment({ experiment: subject, experiments: [subject, ...others], records, today: day(offset) });

test('missed days are reported and still count', () => {
  const records = [
    ...steps(-14, -1, 6000),
    ...steps(0, 13, 6600),
    note('checkIn', 0, { answer: 'missed' }),
    note('checkIn', 1, { answer: 'kept' }),
  ];
  const { result, adherence } = assess(records, 14);
  assert.deepEqual([result.verdict, result.testDays, adherence], ['improved', 14, { kept: 1, partly: 0, missed: 1 }]);
});

test('both results are given only when setting days aside changes the outcome', () => {
  const records = [...steps(-14, -1, 6000), ...steps(0, 12, 6400), ...steps(13, 13, 200)];
  const changed = assess([...records, note('setAside', 13, { reason: 'ill' })], 14);
  assert.deepEqual([changed.result.verdict, changed.withEveryDay.verdict], ['improved', 'no_clear_change']);
  assert.equal(assess([...records, note('setAside', 2, { reason: 'travel' })], 14).withEveryDay, null);
});

test('another experiment’s set-aside day does not apply', () => {
  const foreign = note('setAside', 3, { reason: 'ill', experimentId: 'other' });
  assert.equal(assess([...steps(0, 13, 6000), foreign], 14).result.testDays, 14);
});

test('a total imported before its day was over does not count', () => {
  const { result, days } = assess([...steps(0, 12, 6000), ...steps(13, 13, 900, { partial: true })], 14);
  assert.deepEqual([result.testMean, days.at(-1).state], [6000, 'partial']);
});

test('the days to spare fall with each gap, until ten is out of reach', () => {
  assert.equal(assess(steps(0, 2, 6000), 3).spare.test, 4);
  assert.equal(assess(steps(0, 2, 6000), 7).spare.test, 0);
  assert.equal(assess(steps(0, 2, 6000), 8).spare.test, -1);
});

test('an abandoned experiment has no verdict, and overlaps others only while it ran', () => {
  const records = [...steps(-14, -1, 6000), ...steps(0, 13, 9000)];
  const stopped = experiment('walk', { status: 'abandoned', abandonedOn: day(3) });
  assert.deepEqual([assess(records, 20, stopped).result.verdict, stateOf(stopped, day(20))], [null, 'abandoned']);
  const overlaps = (abandonedOn) => {
    const other = experiment('other', { targetMetric: 'sleep', startDate: day(-20), status: 'abandoned', abandonedOn });
    return assess(records, 14, WALK, [other]).cautions.filter(({ kind }) => kind === 'other_experiment').length;
  };
  assert.deepEqual([overlaps(day(-14)), overlaps(day(-13))], [0, 1]);
});

test('a repeat joins its series and holds the metric only after the first round', () => {
  const second = { id: 'second', data: nextRound(WALK, { startDate: day(28), today: day(14) }) };
  const third = { id: 'third', data: nextRound(second, { startDate: day(56), today: day(42) }) };
  assert.deepEqual(roundsOf(second, [third, WALK, experiment('unrelated'), second]), [WALK, second, third]);
  assert.equal(findRival(second, [WALK]), undefined);
  assert.equal(findRival(experiment('late', { createdOn: day(13), startDate: day(27) }), [WALK]), WALK);
  assert.deepEqual([isLookBack(WALK), isLookBack(experiment('old', { createdOn: day(1) }))], [false, true]);
});

test('the earliest start is the first whose baseline can reach ten days', () => {
  const property = fc.property(fc.array(fc.boolean(), { minLength: 14, maxLength: 14 }), (recorded) => {
    const values = Object.fromEntries(recorded.flatMap((has, index) => (has ? [[day(index - 14), 5000]] : [])));
    const question = { metric: 'steps', today: START, values };
    const startDate = earliestStart(question);
    const works = daySpan(START, startDate).map((date) => spareBaselineDays({ ...question, startDate: date }) >= 0);
    assert.equal(works.indexOf(true), works.length - 1);
  });
  fc.assert(property, { seed: 2 });
  assert.equal(earliestStart({ metric: 'steps', today: START, values: {} }), day(10));
});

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

test('the exported days keep a note as text, whatever it starts with', () => {
  const { days } = assess([...steps(0, 0, 6000), note('checkIn', 0, { answer: 'kept', note: '=1+1,\n"two"' })], 14);
  const rows = Papa.parse(daysAsCsv('steps', days), { header: true, skipEmptyLines: true }).data;
  assert.equal(rows.length, 28);
  assert.deepEqual(
    [rows[13].steps, rows[14].steps, rows[14].counted, rows[14].note],
    ['', '6000', 'yes', '\'=1+1,\n"two"'],
  );
});

test('reminders come once a day, skip an answered day, and end with the verdict', () => {
  const plan = planReminders({
    experiments: [
      WALK,
      experiment('twin', { targetMetric: 'sleep' }),
      experiment('gone', { startDate: day(5), status: 'abandoned' }),
    ],
    checkIns: ['walk', 'twin'].map((experimentId) => note('checkIn', 11, { experimentId, answer: 'kept' })),
    choice: { daily: true, verdict: true, time: '20:30' },
    now: localInstant(day(11), '08:00'),
  });
  assert.deepEqual(plan, [
    { kind: 'checkIn', at: localInstant(day(12), '20:30') },
    { kind: 'checkIn', at: localInstant(day(13), '20:30') },
    { kind: 'verdict', at: localInstant(day(14), '09:00') },
  ]);
});
