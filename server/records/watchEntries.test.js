import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refusalOf, stepsWrite, waterWrite } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';

const server = await startTestServer();
after(server.close);

const source = 'watch';
const timed = { date: '2026-03-01', start: '2026-03-01T09:00:00.000Z', seconds: 60, source };
const LONG_AGO = '2020-01-01T00:00:00.000Z';

async function pair() {
  const phone = await server.signUp();
  return { phone, watch: await server.watchOf(phone) };
}

test('a watch writes water, workouts and breathing, and the phone gets them', async () => {
  const { phone, watch } = await pair();
  const results = await watch.putMany([
    waterWrite('a', { source }),
    { type: 'workout', id: 'b', data: { ...timed, kind: 'run' } },
    { type: 'mindfulSession', id: 'c', data: timed },
  ]);
  assert.deepEqual(
    (await phone.syncAll()).records,
    results.map(({ record }) => record),
  );
});

test('a watch writes nothing else, and cannot sync or manage the account', async () => {
  const { phone, watch } = await pair();
  const night = { date: '2026-03-01', bedtime: timed.start, wake: timed.start, durationMin: 400, source };
  const writes = [
    waterWrite('a'),
    waterWrite('b', { source, kind: 'sugar' }),
    stepsWrite('2026-03-01'),
    { type: 'sleepRecord', id: 'c', data: night },
    { ...waterWrite('d', { source }), deleted: true },
  ];
  const replies = [
    ...(await Promise.all(writes.map(({ type, id, data, deleted }) => watch.put(type, id, data, { deleted })))),
    await watch.call('GET', '/sync'),
    await watch.call('DELETE', '/account', phone),
  ];
  for (const reply of replies) assert.deepEqual(refusalOf(reply), [403, 'forbidden']);
  assert.deepEqual((await phone.syncAll()).records, []);
});

test("a watch neither replaces, revives nor reads the phone's records", async () => {
  const { phone, watch } = await pair();
  const older = { ...waterWrite('gone'), updatedAt: LONG_AGO };
  await phone.putMany([waterWrite('kept'), older, { ...waterWrite('gone'), deleted: true }]);
  const before = await phone.syncAll();
  const attempts = ['kept', 'gone'].flatMap((id) =>
    [LONG_AGO, '2100-01-01T00:00:00.000Z'].map((updatedAt) => ({ ...waterWrite(id, { source }), updatedAt })),
  );
  assert.deepEqual(
    (await watch.putMany(attempts)).map(({ error }) => error),
    Array(4).fill('forbidden'),
  );
  assert.deepEqual(await phone.syncAll(), before);
});

test('a watch takes back its own water, and deletes nothing else', async () => {
  const { phone, watch } = await pair();
  await phone.putMany([{ ...waterWrite('phone'), updatedAt: LONG_AGO }]);
  const own = [waterWrite('a', { source }), { type: 'workout', id: 'b', data: { ...timed, kind: 'run' } }];
  await watch.putMany(own.map((write) => ({ ...write, updatedAt: LONG_AGO })));
  const results = await watch.putMany([...own, waterWrite('phone')].map((write) => ({ ...write, deleted: true })));
  assert.deepEqual(
    results.map(({ record, error }) => error ?? record.deleted),
    [true, 'forbidden', 'forbidden'],
  );
});

test("a watch's retry of an entry that the phone deleted succeeds without reviving it", async () => {
  const { phone, watch } = await pair();
  const entry = { ...waterWrite('a', { source }), updatedAt: LONG_AGO };
  await watch.putMany([entry]);
  await phone.put('intakeLog', 'a', undefined, { deleted: true });
  assert.equal((await watch.putMany([entry]))[0].record.deleted, true);
});
