import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { idsOf, manyWrites, messageWrite, refusalOf, waterWrite } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { PAGE_BYTES, PAGE_RECORDS } from './changes.js';

const server = await startTestServer();
after(server.close);

const page = async (user, since) => (await user.call('GET', `/sync?since=${since}`)).body;

test('no cursor, an empty one and 0 all start from the beginning', async () => {
  const user = await server.signUp();
  assert.deepEqual(await page(user, ''), { records: [], cursor: 0, more: false });
  await user.putMany(manyWrites(2));
  for (const query of ['', '?since=', '?since=0']) {
    assert.deepEqual(idsOf((await user.call('GET', `/sync${query}`)).body.records), ['w0', 'w1']);
  }
});

test('a cursor that is no cursor is refused', async () => {
  const user = await server.signUp();
  for (const since of ['-1', '1.5', '2026-03-01', '1e30']) {
    assert.deepEqual(refusalOf(await user.call('GET', `/sync?since=${since}`)), [400, 'invalid_input']);
  }
});

test('a cursor gives what arrived after it, however old its stamp, and repeats change nothing', async () => {
  const user = await server.signUp();
  await user.putMany([waterWrite('first')]);
  const { cursor } = await user.syncAll();
  const late = { ...waterWrite('late'), updatedAt: '2001-01-01T00:00:00.000Z' };
  await user.putMany([late]);
  const next = await page(user, cursor);
  assert.deepEqual([idsOf(next.records), next.cursor > cursor], [['late'], true]);
  await user.putMany([late]);
  assert.deepEqual(await page(user, next.cursor), { records: [], cursor: next.cursor, more: false });
});

test('pages end at the record limit, also inside a batch, and an edit between pages is not missed', async () => {
  const user = await server.signUp();
  for (const prefix of 'abc') await user.putMany(manyWrites(700, prefix));
  const first = await page(user, 0);
  assert.deepEqual([first.records.length, first.more], [PAGE_RECORDS, true]);
  await user.putMany([waterWrite('a0', { amount: 1 })]);
  const { records, more, restored } = await page(user, first.cursor);
  assert.deepEqual(idsOf(records), [...idsOf(manyWrites(700, 'c').slice(600)), 'a0']);
  assert.deepEqual([more, restored], [false, undefined]);
});

test('records on both sides of a long run of repeated writes all arrive, once and in order', async () => {
  const user = await server.signUp();
  const [early, late] = [manyWrites(300, 'early'), manyWrites(700, 'late')];
  const stamped = early.map((write) => ({ ...write, updatedAt: '2026-03-01T09:00:00.000Z' }));
  for (let count = 0; count < 8; count++) await user.putMany(stamped);
  await user.putMany(late);
  const { records, more } = await page(user, 0);
  assert.deepEqual([idsOf(records), more], [idsOf([...early, ...late]), false]);
});

test('pages of large records end at the size limit, and are compressed on request', async () => {
  const user = await server.signUp();
  const writes = Array.from({ length: 100 }, (_, index) => messageWrite(`m${index}`, '語'.repeat(8000)));
  await user.putMany(writes);
  const fetchAs = async (encoding) =>
    (await user.call('GET', '/sync', undefined, { 'accept-encoding': encoding })).headers;
  assert.ok(Number((await fetchAs('identity')).get('content-length')) < PAGE_BYTES * 1.01);
  assert.equal((await fetchAs('gzip')).get('content-encoding'), 'gzip');
  const elsewhere = await user.call('GET', '/openapi.json', undefined, { 'accept-encoding': 'gzip' });
  assert.deepEqual([elsewhere.status, elsewhere.headers.get('content-encoding')], [200, null]);
  assert.deepEqual(idsOf((await user.syncAll()).records), idsOf(writes));
});

test('a device that syncs at any moments ends with the latest edit of each record', async () => {
  const write = fc.record({ id: fc.constantFrom('a', 'b', 'c'), time: fc.nat(40) });
  const steps = fc.array(fc.record({ writes: fc.array(write, { maxLength: 4 }), syncs: fc.boolean() }));
  const property = fc.asyncProperty(steps, async (run) => {
    const user = await server.signUp();
    const [latest, copy] = [{}, {}];
    let since = 0;
    for (const { writes, syncs } of [...run, { writes: [], syncs: true }]) {
      const records = writes.map(({ id, time }) => {
        latest[id] = Math.max(latest[id] ?? 0, time);
        return { ...waterWrite(id), updatedAt: new Date(time).toISOString(), deleted: time % 3 === 0 };
      });
      await user.putMany(records);
      if (!syncs) continue;
      const reply = await user.syncAll(since);
      assert.equal(reply.restored, false);
      for (const { id, updatedAt } of reply.records) copy[id] = Date.parse(updatedAt);
      since = reply.cursor;
    }
    assert.deepEqual(copy, latest);
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
});
