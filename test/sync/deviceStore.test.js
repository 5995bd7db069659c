import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createFake } from '#src/services/backend/fake.js';
import { packRecords, unpackRecords } from '#src/storage/packing.js';
import { drink, openDevice } from '../support/device.js';

const keyOf = ({ storage }, part) => [...storage.items.keys()].find((key) => key.includes(part));
const ids = async (device) => Object.keys(await device.shown()).sort();

async function syncedDevice() {
  const account = createFake();
  const device = await openDevice(account);
  await device.store.save([
    drink('march'),
    drink('april', 300, '2025-04-01'),
    { type: 'setting', id: 'units', data: { units: 'metric' } },
  ]);
  await device.sync();
  return { ...account, device };
}

test('any records survive packing, in their order', () => {
  const instant = fc
    .date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const value = fc.oneof(
    instant,
    fc.string({ unit: 'binary' }),
    fc.constantFrom(null, 0, 1.5, [{ kcal: 1 }], '2025-01-01T10:00:00+02:00', '2025-02-30T10:00:00.000Z'),
  );
  const record = fc.record({
    type: fc.constantFrom('meal', 'checkIn'),
    id: fc.string(),
    data: fc.dictionary(fc.constantFrom('at', 'note', 'items'), value),
    updatedAt: instant,
    deleted: fc.boolean(),
  });
  const property = fc.property(fc.array(record), (records) => {
    assert.deepEqual(unpackRecords(packRecords(records)), JSON.parse(JSON.stringify(records)));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a write made offline survives a restart and is sent afterwards', async () => {
  const { backend, failWith } = createFake();
  const device = await openDevice({ backend });
  failWith({ code: 'unreachable' });
  await device.store.save([drink('a')]);
  assert.deepEqual(await device.sync(), { problem: 'unreachable' });

  const restarted = await device.restart();
  assert.deepEqual(await ids(restarted), ['a']);
  failWith(null);
  await restarted.sync();
  assert.equal(restarted.store.status().unsent, 0);
  assert.equal((await backend.changesSince(null)).records.length, 1);
});

test('an edit beats the version it replaces even on a clock that runs behind', async () => {
  const { backend, device } = await syncedDevice();
  const slow = await openDevice({ backend, now: () => Date.parse('2001-01-01') });
  await slow.sync();
  await slow.store.save([drink('march', 999)]);
  await slow.sync();
  await device.sync();
  assert.equal((await device.shown()).march.amount, 999);
});

test('a refused write is parked, through a restart, and the queue goes on', async () => {
  const device = await openDevice(createFake());
  await device.store.save([drink('bad', -1)]);
  await device.store.save([drink('good')]);
  await device.sync();
  const { store } = await device.restart();
  assert.deepEqual(
    store.parkedRecords().map(({ id }) => id),
    ['bad'],
  );
  assert.deepEqual([store.status().unsent, await ids(device)], [0, ['good']]);
});

test('after a 401 the queue waits for its own account, and no other sees or uploads it', async () => {
  const { failWith, backend, device } = await syncedDevice();
  failWith({ code: 'unauthorized', status: 401 });
  await device.store.save([drink('unsent')]);
  await device.sync();
  await device.store.close({ erase: 'copy' });
  assert.equal(keyOf(device, 'shelf/'), undefined);

  const stranger = createFake();
  const theirs = await device.restart({ accountId: 'stranger', backend: stranger.backend });
  await theirs.sync();
  assert.deepEqual([await ids(theirs), (await stranger.backend.changesSince(null)).records], [[], []]);

  failWith(null);
  const back = await device.restart({ backend });
  await back.sync();
  assert.deepEqual(await ids(back), ['april', 'march', 'units', 'unsent']);
});

test('signing out leaves nothing, even with a sync under way', async () => {
  const { device } = await syncedDevice();
  await device.store.save([drink('late')]);
  const syncing = device.sync();
  await device.store.close({ erase: 'all' });
  await syncing;
  assert.equal(device.storage.items.size, 0);
});

for (const [fault, harm] of Object.entries({
  'cut off': (items, key) => items.set(key, items.get(key).slice(0, 12)),
  overwritten: (items, key) => items.set(key, '{"not":"ours"}'),
  emptied: (items, key) => items.set(key, ''),
  removed: (items, key) => items.delete(key),
})) {
  test(`a shelf that was ${fault} is reported, and restored from the server`, async () => {
    const { device } = await syncedDevice();
    harm(device.storage.items, keyOf(device, 'shelf/2025-03'));
    const restarted = await device.restart();
    assert.deepEqual(await ids(restarted), ['april', 'units']);
    assert.deepEqual(restarted.store.status().damaged, ['shelf/2025-03']);
    await restarted.sync();
    assert.deepEqual(await ids(restarted), ['april', 'march', 'units']);
  });
}

test('with its settings damaged the device waits for the server instead of looking new', async () => {
  const { device } = await syncedDevice();
  device.storage.items.set(keyOf(device, 'shelf/setting'), 'xx');
  const { store, sync } = await device.restart();
  await store.load(['setting']);
  assert.equal(store.status().caughtUp, false);
  await sync();
  assert.deepEqual([store.status().caughtUp, store.shelf('setting').length], [true, 1]);
});

test('an unreadable queue entry is set aside whole, and the others are sent', async () => {
  const device = await openDevice(createFake());
  await device.store.save([drink('first')]);
  await device.store.save([drink('second')]);
  device.storage.items.set(keyOf(device, 'queue/'), 'garbled');
  const restarted = await device.restart();
  await restarted.sync();
  assert.deepEqual(Object.values(await restarted.store.damagedTexts()), ['garbled']);
  assert.deepEqual(await ids(restarted), ['second']);
});

test('on a full device a save fails whole, and works again once there is room', async () => {
  const { device } = await syncedDevice();
  const many = Array.from({ length: 1500 }, (_, index) => drink(`n${index}`, index));
  device.storage.capacity = device.storage.size() + 4000;
  await assert.rejects(device.store.save(many), { code: 'storage_failed' });
  assert.equal((await ids(await device.restart())).length, 3);
  device.storage.capacity = Infinity;
  await device.store.save(many);
  assert.equal((await ids(device)).length, 1503);
});

test('a device that fills up in mid-sync says so, still sends its queue, and catches up later', async () => {
  const { backend, device } = await syncedDevice();
  const other = await openDevice({ backend });
  await other.store.save(Array.from({ length: 300 }, (_, index) => drink(`n${index}`, index)));
  await other.sync();
  await device.store.save([drink('mine', 1, '2025-05-01')]);
  device.storage.capacity = device.storage.size();
  assert.deepEqual(await device.sync(), { problem: 'storage_failed' });
  await other.sync();
  assert.ok((await other.shown()).mine);
  device.storage.capacity = Infinity;
  await device.sync();
  assert.deepEqual(await device.shown(), await other.shown());
});

test('a record that another client moved to another month is not counted twice', async () => {
  const { backend, device } = await syncedDevice();
  await backend.putRecords([
    { ...drink('march', 250, '2025-06-01'), updatedAt: new Date(Date.now() + 5).toISOString() },
  ]);
  await device.sync();
  const records = await device.store.read(await device.store.shelfNames());
  assert.deepEqual(
    records.filter(({ id }) => id === 'march').map(({ data }) => data.date),
    ['2025-06-01'],
  );
});

test('a server that lost its data gets the device’s copy back', async () => {
  const { device } = await syncedDevice();
  const { backend } = createFake();
  await (await device.restart({ backend })).sync();
  assert.equal((await backend.changesSince(null)).records.length, 3);
});

test('a sync keeps the very objects of unchanged records, so that their readers are not drawn again', async () => {
  const { store, sync } = await openDevice(createFake());
  await store.save([drink('first')]);
  await sync();
  const [first] = store.shelf('2025-03');
  await store.save([drink('second')]);
  await sync();
  assert.equal(store.shelf('2025-03').length, 2);
  assert.ok(store.shelf('2025-03').includes(first));
});
