import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createHolds, findRival } from '../experiments/holding.js';
import { shiftDay } from '../days.js';
import { editWrite } from './edits.js';
import { publicRecord, settleWrite } from './settle.js';
import { stampAfter } from './stamps.js';

const NOW = Date.parse('2026-03-01T12:00:00Z');
const at = (offset) => new Date(NOW + offset).toISOString();
const edit = (offset, data = { date: '2026-03-01', offset }, deleted = false) => ({
  type: 'meal',
  id: 'a',
  data,
  updatedAt: at(offset),
  deleted,
});
const settleAll = (writes, now = NOW) =>
  writes.reduce(
    (stored, write, index) => settleWrite({ stored, write, now: now + index, holds: createHolds([]) }) ?? stored,
    undefined,
  );
const experiment = (id, fields, offset = 0) => ({
  ...edit(offset, { targetMetric: 'steps', startDate: '2026-03-02', status: 'active', ...fields }),
  type: 'experiment',
  id,
});

test('the latest edit wins in any order of arrival, with any repeats', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -50, max: 0 }), { minLength: 1 }), (offsets) => {
      assert.equal(settleAll(offsets.map((offset) => edit(offset))).data.offset, Math.max(...offsets));
    }),
    { seed: 1 },
  );
});

test('with skewed clocks, stamps only rise and a repeat never changes the record', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1000, max: 100_000 }), { minLength: 1, maxLength: 30 }), (offsets) => {
      let stored;
      offsets.forEach((offset, index) => {
        const settled = settleWrite({ stored, write: edit(offset), now: NOW + index });
        if (settled && stored) assert.ok(settled.updatedAt > stored.updatedAt);
        stored = settled ?? stored;
      });
      for (const offset of offsets) assert.equal(settleWrite({ stored, write: edit(offset), now: NOW + 1e6 }), null);
    }),
    { seed: 2 },
  );
});

test('a future stamp is capped, so a later edit from a true clock still wins', () => {
  const stored = settleAll([edit(1e9)]);
  assert.equal(stored.updatedAt, at(0));
  assert.equal(settleWrite({ stored, write: edit(10), now: NOW + 10 }).data.offset, 10);
});

test('a tombstone keeps only the date, and an older edit does not revive it', () => {
  const record = publicRecord(settleAll([edit(-3), edit(-1, {}, true), edit(-2)]));
  assert.deepEqual(record, edit(-1, { date: '2026-03-01' }, true));
});

test('a record names the months that it has left, but not the one it is back in', () => {
  const moves = ['2026-01-05', '2026-02-05', '2026-03-05', '2026-01-06'].map((date, index) =>
    edit(index - 9, { date }),
  );
  assert.deepEqual(settleAll(moves).movedFrom, ['2026-02', '2026-03']);
});

test('an experiment without createdOn gets the day of its capped stamp, and keeps it', () => {
  assert.equal(settleAll([experiment('a', {}, 1e10)]).data.createdOn, '2026-03-01');
  assert.equal(settleAll([experiment('a', {}, -86_400_000), experiment('a')]).data.createdOn, '2026-02-28');
});

test('a second active experiment on a metric is kept as abandoned, unless it looks back', () => {
  const experiments = [settleAll([experiment('first')])];
  const settle = (fields) =>
    settleWrite({ write: experiment('second', fields), now: NOW, holds: createHolds(experiments) }).data;
  assert.deepEqual([settle().status, settle().lostConflict], ['abandoned', true]);
  assert.equal(settle({ startDate: '2026-03-29' }).status, 'abandoned');
  assert.equal(settle({ startDate: '2026-03-30' }).status, 'active');
  assert.equal(settle({ startDate: '2021-06-14' }).status, 'active');
  assert.equal(settle({ targetMetric: 'sleep' }).status, 'active');
});

test('a start that is moved onto another experiment’s days gives way, and one that is moved off them frees them', () => {
  const holds = createHolds([
    settleAll([experiment('first')]),
    settleAll([experiment('far', { startDate: '2026-09-01' })]),
  ]);
  const settle = (write) => settleWrite({ write: { updatedAt: at(0), ...write }, now: NOW, holds }).data;
  const move = (id, startDate) => settle(editWrite({ type: 'experiment', id }, 'start', { startDate })).changes;
  assert.deepEqual(move('far', '2026-03-05'), { startDate: '2026-03-05', status: 'abandoned', lostConflict: true });
  assert.deepEqual(move('first', '2026-06-01'), { startDate: '2026-06-01' });
  assert.equal(settle(experiment('next')).status, 'active');
});

test('the server’s holds and the phone’s search find the same rivals', () => {
  const plan = fc.record({ start: fc.nat(150), madeBefore: fc.integer({ min: -20, max: 60 }), flips: fc.boolean() });
  const property = fc.property(fc.array(plan, { maxLength: 20 }), (plans) => {
    const [holds, stored] = [createHolds([]), []];
    for (const [index, { start, madeBefore, flips }] of plans.entries()) {
      const [startDate, createdOn] = [start, start - madeBefore].map((offset) => shiftDay('2026-01-01', offset));
      const write = experiment(`e${index}`, { startDate, createdOn, habitDays: flips ? [startDate] : undefined });
      const settled = settleWrite({ write, now: NOW, holds });
      assert.equal(settled.data.status, findRival(write, stored) ? 'abandoned' : 'active');
      stored.push(settled);
    }
  });
  fc.assert(property, { seed: 6 });
});

test('an edit is stamped after the version that it replaces', () => {
  assert.equal(stampAfter(edit(500), NOW), at(501));
  assert.equal(stampAfter(edit(-500), NOW), at(0));
  assert.equal(stampAfter(undefined, NOW), at(0));
});
