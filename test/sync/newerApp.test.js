import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeBackends } from '../contract/backends.js';
import { drink, openDevice } from '../support/device.js';

describeBackends('beside a newer app', ({ signUp }) => {
  test('an edit keeps the fields that this app does not know', async () => {
    const { backend } = await signUp();
    const [newer, older] = [await openDevice({ backend }), await openDevice({ backend })];
    const glass = drink('glass');
    await newer.store.save([{ ...glass, data: { ...glass.data, vessel: { kind: 'mug' } } }]);
    for (const device of [newer, older]) await device.sync();
    await older.store.save([drink('glass', 300)]);
    for (const device of [older, newer]) await device.sync();
    assert.deepEqual((await newer.shown()).glass, { ...glass.data, amount: 300, vessel: { kind: 'mug' } });
  });

  test('a record of an unknown kind is stored, but not shown', async () => {
    const { store, shown } = await openDevice(await signUp());
    const { data, ...coffee } = drink('coffee');
    const record = { ...coffee, data: { ...data, kind: 'caffeine' }, updatedAt: data.at, deleted: false };
    await store.acceptPage({ records: [record], since: null, cursor: 1, more: false });
    assert.deepEqual(await shown(), {});
    assert.deepEqual(await store.readStored(await store.shelfNames()), [record]);
  });
});
