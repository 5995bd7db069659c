import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeBackends } from './backends.js';

const stamp = (minute) => new Date(Date.UTC(2025, 0, 1, 12, minute)).toISOString();

const water = (id, amount, updatedAt, more) => ({
  type: 'intakeLog',
  id,
  data: { kind: 'water', amount, at: stamp(0), date: '2025-01-01', source: 'phone' },
  updatedAt,
  deleted: false,
  ...more,
});

const experiment = (id, startDate, createdOn = '2025-01-01') => ({
  type: 'experiment',
  id,
  data: { habit: 'Walk', targetMetric: 'steps', startDate, createdOn, status: 'active' },
  updatedAt: stamp(0),
});

describeBackends('records', ({ signUp }) => {
  const put = async (backend, record) => (await backend.putRecords([record])).results[0].record;

  test('the later edit wins in whichever order they arrive', async () => {
    const { backend } = await signUp();
    await put(backend, water('a', 300, stamp(2)));
    assert.deepEqual(await put(backend, water('a', 200, stamp(1))), water('a', 300, stamp(2)));
  });

  test('a cursor brings only what came after it, tombstones included', async () => {
    const { backend } = await signUp();
    await backend.putRecords([water('a', 100, stamp(1)), water('b', 100, stamp(1))]);
    const first = await backend.changesSince(null);
    await put(backend, water('a', 100, stamp(2), { deleted: true }));
    const second = await backend.changesSince(first.cursor);
    assert.equal(first.records.length, 2);
    assert.deepEqual(second.records, [water('a', 0, stamp(2), { deleted: true, data: { date: '2025-01-01' } })]);
    assert.deepEqual((await backend.changesSince(second.cursor)).records, []);
  });

  test('a bad record is refused without stopping its batch', async () => {
    const { backend } = await signUp();
    const { results } = await backend.putRecords([water('a', -5, stamp(1)), water('b', 5, stamp(1))]);
    assert.equal(results[0].error, 'invalid_input');
    assert.equal(results[1].record.id, 'b');
  });

  test('a stamp from the future is capped', async () => {
    const { backend } = await signUp();
    const { updatedAt } = await put(backend, water('a', 100, '2150-01-01T00:00:00.000Z'));
    assert.ok(Date.parse(updatedAt) <= Date.now());
  });

  test('a second active experiment on a metric is kept as abandoned, and a look back is free', async () => {
    const { backend } = await signUp();
    await put(backend, experiment('first', '2025-01-01'));
    const { data } = await put(backend, experiment('second', '2025-01-20'));
    assert.deepEqual([data.status, data.lostConflict], ['abandoned', true]);
    assert.equal((await put(backend, experiment('past', '2024-06-01'))).data.status, 'active');
  });

  test('one account never sees another’s records', async () => {
    const [one, other] = [await signUp(), await signUp()];
    await put(one.backend, water('a', 100, stamp(1)));
    assert.deepEqual((await other.backend.changesSince(null)).records, []);
  });
});
