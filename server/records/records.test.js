import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '#src/core/records/limits.js';
import {
  experimentWrite,
  idsOf,
  manyWrites,
  messageWrite,
  refusalOf,
  stepsWrite,
  waterWrite,
} from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { readRecords } from './read.js';
import { writeRecords } from './write.js';

let clock = Date.now() + 3_600_000;
const server = await startTestServer({ now: () => clock });
after(server.close);

const at = (offset) => new Date(clock + offset).toISOString();
const putWater = (user, amount, updatedAt) =>
  user.put('intakeLog', 'a', waterWrite('a', { amount }).data, { updatedAt });

test('a write returns the record that won', async () => {
  const user = await server.signUp();
  const { body } = await putWater(user, 200, at(-2));
  assert.deepEqual(body, { ...waterWrite('a', { amount: 200 }), updatedAt: at(-2), deleted: false });
  assert.deepEqual((await putWater(user, 100, at(-3))).body, body);
  assert.equal((await putWater(user, 300, at(-1))).body.data.amount, 300);
});

test('a future stamp is capped, and its repeat does not beat a later edit', async () => {
  const user = await server.signUp();
  const future = at(1e9);
  assert.equal((await putWater(user, 100, future)).body.updatedAt, at(0));
  clock += 1000;
  await putWater(user, 200, at(0));
  assert.equal((await putWater(user, 100, future)).body.data.amount, 200);
});

test('writeId tells a new edit from a repeat with the same future stamp', async () => {
  const user = await server.signUp();
  const put = async (amount, writeId) => {
    const write = { data: waterWrite('a', { amount }).data, updatedAt: at(1e9), writeId };
    return (await user.call('PUT', '/records/intakeLog/a', write)).body.data.amount;
  };
  assert.deepEqual([await put(100, 'first'), await put(200, 'second'), await put(100, 'first')], [100, 200, 200]);
});

test('a delete leaves a tombstone without the values', async () => {
  const user = await server.signUp();
  await putWater(user, 100, at(-2));
  await user.put('intakeLog', 'a', undefined, { updatedAt: at(-1), deleted: true });
  await putWater(user, 100, at(-2));
  assert.deepEqual((await user.syncAll()).records, [
    { type: 'intakeLog', id: 'a', data: { date: '2026-03-01' }, updatedAt: at(-1), deleted: true },
  ]);
});

test('an id belongs to one account and one type', async () => {
  const [one, other] = [await server.signUp(), await server.signUp()];
  await putWater(one, 100, at(-1));
  await one.putMany([messageWrite('a', 'hello')]);
  assert.equal((await putWater(other, 200, at(-2))).body.data.amount, 200);
  assert.deepEqual(
    (await one.syncAll()).records.map(({ data }) => data.amount ?? data.text),
    [100, 'hello'],
  );
});

test('a bad write is refused and stores nothing', async () => {
  const user = await server.signUp();
  const { data } = waterWrite('a');
  const replies = [
    await user.put('unknown', 'a', data),
    await user.put('intakeLog', 'a%00b', data),
    await user.put('intakeLog', 'a'.repeat(101), data),
    await user.put('intakeLog', 'a'.repeat(1001), data),
    await user.put('intakeLog', 'a', undefined),
    await putWater(user, -1, at(0)),
    await putWater(user, 1, 'yesterday'),
  ];
  for (const reply of replies) assert.deepEqual(refusalOf(reply), [400, 'invalid_input']);
  assert.deepEqual((await user.syncAll()).records, []);
});

test('any text comes back as it was written', async () => {
  const user = await server.signUp();
  const text = 'nul \0, half \ud83d, whole 😀, \u2028 \\u0000 "\'; --';
  await user.putMany([messageWrite('a', text)]);
  assert.equal((await user.syncAll()).records[0].data.text, text);
});

test('a batch applies in order, and a bad record does not stop the others', async () => {
  const user = await server.signUp();
  const stamped = (amount, offset) => ({ ...waterWrite('a', { amount }), updatedAt: at(offset) });
  const records = [stamped(1, -5), stamped(-1, -4), null, stamped(2, -3), stamped(3, -9)];
  const { body } = await user.call('POST', '/records/batch', { records });
  assert.deepEqual(
    body.results.map(({ record, error }) => error ?? record.data.amount),
    [1, 'invalid_input', 'invalid_input', 2, 2],
  );
  assert.deepEqual((await user.syncAll()).records, [body.results[3].record]);
  assert.deepEqual(await user.putMany([]), []);
});

test('a batch has a limit of records and of bytes', async () => {
  const user = await server.signUp();
  assert.equal((await user.putMany(manyWrites(LIMITS.batchRecords))).length, LIMITS.batchRecords);
  for (const records of [manyWrites(LIMITS.batchRecords + 1), ['x'.repeat(4 * 1024 * 1024)]]) {
    const { statusCode } = await server.app.inject({
      method: 'POST',
      url: '/api/records/batch',
      headers: { authorization: `Bearer ${user.token}` },
      payload: { records },
    });
    assert.equal(statusCode, 413);
  }
});

test('of experiments started on one metric at once, one stays active', async () => {
  const user = await server.signUp();
  const start = (device) => user.putMany([experimentWrite(`${device}1`), experimentWrite(`${device}2`)]);
  await Promise.all(['a', 'b', 'c'].map(start));
  const [first, ...rest] = (await user.syncAll()).records;
  assert.equal(first.data.status, 'active');
  assert.deepEqual(
    rest.map(({ data }) => [data.status, data.lostConflict]),
    Array(5).fill(['abandoned', true]),
  );
  const abandon = { ...experimentWrite(first.id, { status: 'abandoned' }), updatedAt: at(0) };
  assert.equal((await user.putMany([abandon, experimentWrite('next')]))[1].record.data.status, 'active');
});

test('readRecords gives live records by date, and undated ones only without a span', async () => {
  const user = await server.signUp();
  const days = ['2026-03-04', '2026-03-03', '2026-03-01', '2026-03-02'].map((date) => stepsWrite(date));
  await user.putMany([...days, experimentWrite('e'), waterWrite('w'), { ...days[1], deleted: true, updatedAt: at(0) }]);
  const read = async (span) =>
    idsOf(await readRecords(server.db, user.id, { types: ['correction', 'experiment'], ...span }));
  assert.deepEqual(await read(), ['e', 'steps_2026-03-01', 'steps_2026-03-02', 'steps_2026-03-04']);
  assert.deepEqual(await read({ from: '2026-03-02', to: '2026-03-04' }), ['steps_2026-03-02', 'steps_2026-03-04']);
  assert.deepEqual(await read({ to: '2026-03-01' }), ['steps_2026-03-01']);
});

test("writeRecords joins its caller's transaction", async () => {
  const user = await server.signUp();
  const failing = server.db.transaction().execute(async (trx) => {
    await writeRecords(server.app, user.id, [{ ...waterWrite('a'), updatedAt: at(0) }], { trx });
    throw new Error('undone');
  });
  await assert.rejects(failing, /undone/);
  assert.deepEqual((await user.syncAll()).records, []);
});
