import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RECORD_TYPES, parseWrite } from './schemas.js';

const data = { date: '2026-03-01', metric: 'steps', value: 8000 };
const write = { type: 'correction', id: 'steps_2026-03-01', data, updatedAt: '2026-03-01T12:00:00.000Z' };

test('a write is stored in UTC, with the fields that this version does not know', () => {
  const { record } = parseWrite({
    ...write,
    updatedAt: '2026-03-01T13:00:00+01:00',
    data: { ...data, extra: 1 },
    x: 1,
  });
  assert.deepEqual(record, { ...write, data: { ...data, extra: 1 }, deleted: false });
});

test('a tombstone needs no data and keeps at most a date', () => {
  assert.deepEqual(parseWrite({ ...write, deleted: true }).record.data, { date: data.date });
  assert.deepEqual(parseWrite({ ...write, deleted: true, data: undefined }).record.data, {});
});

test('a problem names what is wrong', () => {
  const cases = [
    [{ type: 'constructor' }, /type/],
    [{ id: 'a/b' }, /id/],
    [{ id: 'a'.repeat(101) }, /id/],
    [{ updatedAt: '2026-03-01' }, /updatedAt/],
    [{ updatedAt: '0001-01-01T00:00:00Z' }, /too early/],
    [{ data: { ...data, date: '2026-02-30' } }, /date/],
    [{ data: { ...data, metric: 'mood' } }, /metric/],
    [{ updatedAt: `2026-03-01T12:00:00.${'0'.repeat(100)}Z` }, /updatedAt/],
    [{ data: { ...data, extra: 'x'.repeat(70_000) } }, /too large/],
    [{ data: { ...data, extra: JSON.parse('['.repeat(20) + ']'.repeat(20)) } }, /too deeply/],
    [{ type: 'setting', data: { date: 7 } }, /no date/],
    [{ type: 'edit', data: { targetType: 'experiment', targetId: 'a', changes: { startDate: 'soon' } } }, /fit/],
    [{ type: 'edit', data: { targetType: 'experiment', targetId: 'a', changes: { habit: null } } }, /fit/],
    [{ data: { ...data, value: -1 } }, /range/],
    [{ data: { ...data, value: '8000' } }, /value/],
  ];
  for (const [change, pattern] of cases) assert.match(parseWrite({ ...write, ...change }).problem, pattern);
});

test('any JSON gives a record or a problem, and never throws', () => {
  const fields = ['date', 'metric', 'value', 'kind', 'amount', 'source', 'at'];
  const junk = fc.oneof(fc.jsonValue(), fc.dictionary(fc.constantFrom(...fields), fc.jsonValue({ maxDepth: 1 })));
  fc.assert(
    fc.property(fc.constantFrom(...RECORD_TYPES), junk, (type, value) => {
      for (const input of [value, { ...write, type, data: value }]) {
        const { record, problem } = parseWrite(input);
        assert.notEqual(Boolean(record), Boolean(problem));
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});
