import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createBackend } from '#src/services/backend/client.js';
import { drink, openDevice } from '../support/device.js';
import { idsOf } from '../support/records.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ env: { QUOTA_MB: '0.05' } });
after(server.close);

const large = { ...drink('large'), data: { ...drink('large').data, more: 'x'.repeat(55_000) } };
const drinks = (count) => Array.from({ length: count }, (_, index) => drink(`d${index}`));
const liveOn = async (user) => idsOf((await user.syncAll()).records.filter(({ deleted }) => !deleted)).sort();

async function newDevice(now) {
  const user = await server.signUp();
  const backend = createBackend({ address: server.url, token: user.token });
  return { user, device: await openDevice({ backend, accountId: user.id, now }) };
}

test('a full account keeps and shows its writes, still receives, and sends them once a deletion makes room', async () => {
  const { user, device } = await newDevice();
  await user.putMany([large]);
  await device.store.save([drink('first'), drink('bad', -1)]);
  await device.store.save([drink('second')]);
  assert.equal((await device.sync()).problem, 'quota_exceeded');

  const restarted = await device.restart();
  assert.deepEqual(Object.keys(await restarted.shown()).sort(), ['bad', 'first', 'large', 'second']);
  assert.deepEqual(await liveOn(user), ['large']);

  await restarted.store.save([{ ...large, deleted: true }]);
  await restarted.sync();
  assert.equal((await restarted.sync()).problem, null);
  assert.deepEqual(await liveOn(user), ['first', 'second']);
  assert.deepEqual([restarted.store.status().unsent, idsOf(restarted.store.parkedRecords())], [0, ['bad']]);
});

test('a deletion gets past any number of writes that wait', async () => {
  const { user, device } = await newDevice();
  await user.putMany([large]);
  await device.store.save(drinks(1200));
  await device.sync();
  await device.store.save([{ ...large, deleted: true }]);
  await device.sync();
  assert.deepEqual(await liveOn(user), []);
  assert.equal(Object.keys(await device.shown()).length, 1200);
});

test('an edit that waited does not bring back what was deleted after it, even from a clock that is ahead', async () => {
  const { user, device } = await newDevice(() => Date.now() + 3_600_000);
  await user.putMany([drink('glass'), large]);
  await device.sync();
  await device.store.save([drink('glass', 300), drink('other')]);
  await device.sync();
  for (const record of [drink('glass'), large]) {
    await device.store.save([{ ...record, deleted: true }]);
    await device.sync();
  }
  await device.sync();
  assert.deepEqual([await liveOn(user), device.store.status().unsent], [['other'], 0]);
});

test('a copy that a restored server has no room for stays owed', async (t) => {
  const { user, device } = await newDevice();
  await device.store.save(drinks(3));
  await device.sync();
  await server.db.deleteFrom('records').where('user_id', '=', user.id).execute();
  await device.store.oweCopy();

  const fullDisk = t.mock.method(server.app.disk, 'isFull', async () => true);
  assert.equal((await device.sync()).problem, 'server_full');
  assert.deepEqual([device.store.status().owesCopy, device.store.status().parked], [true, 0]);
  fullDisk.mock.restore();
  assert.equal((await device.sync()).problem, null);
  assert.deepEqual(await liveOn(user), ['d0', 'd1', 'd2']);
});
