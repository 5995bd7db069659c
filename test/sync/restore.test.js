// Devices against a real server that is backed up and restored.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { BackendError } from '#src/services/backend/BackendError.js';
import { createBackend } from '#src/services/backend/client.js';
import { createFake } from '#src/services/backend/fake.js';
import { exportAccount } from '#src/services/session/exportAccount.js';
import { noteOwner, reviewKeptAccounts } from '#src/services/session/keptAccounts.js';
import { askStanding, closeRefusedStore } from '#src/services/session/standing.js';
import { storedAccountIds } from '#src/storage/accountSpace.js';
import { openRecordStore } from '#src/storage/recordStore.js';
import { createLinkKeeper } from '#src/watch/linkKeeper.js';
import { drink, openDevice } from '../support/device.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { idsOf, waterWrite } from '../support/records.js';
import { backUpServer, signInAgain, startRestored } from '../support/restore.js';
import { startTestServer } from '../support/server.js';

const unreachable = () => Promise.reject(new BackendError('unreachable'));
const backendOf = (server, { token } = {}) => createBackend({ address: server.url, token });
const storedIds = async (client) => idsOf((await client.syncAll()).records).sort();
const shownIds = async (device) => Object.keys(await device.shown()).sort();

async function start(t) {
  const server = await startTestServer();
  t.after(server.close);
  const user = await server.signUp();
  const device = await openDevice({ backend: backendOf(server, user), accountId: user.id });
  await device.store.save([drink('old')]);
  await device.sync();
  return { server, user, device };
}

/** What the app does when `server` refuses the user's token. */
async function beRefused(device, server, user) {
  const backend = backendOf(server, user);
  const refused = await device.restart({ backend });
  assert.deepEqual(await refused.sync(), { problem: 'unauthorized' });
  await closeRefusedStore(refused.store, await askStanding(backend, { accountId: user.id, token: user.token }));
}

test('a device whose token is newer than the backup keeps its copy, and uploads it after sign-in', async (t) => {
  const { server: original, user } = await start(t);
  const backup = await backUpServer(original);
  const signedIn = { ...user, ...(await signInAgain(original, user)) };
  const device = await openDevice({ backend: backendOf(original, signedIn), accountId: user.id });
  await device.store.save([drink('one'), drink('two')]);
  await device.sync();
  const server = await startRestored(t, backup);
  await beRefused(device, server, signedIn);

  const stranger = await server.signUp();
  const theirs = await device.restart({ backend: backendOf(server, stranger), accountId: stranger.id });
  await theirs.sync();
  assert.deepEqual([await shownIds(theirs), await storedIds(stranger)], [[], []]);

  // Not even a sign-in that is ended before its first sync takes the only copy with it.
  const brief = { ...user, ...(await signInAgain(server, user)) };
  await brief.call('POST', '/auth/signout');
  await beRefused(device, server, brief);

  const again = await signInAgain(server, user);
  const back = await device.restart({ backend: backendOf(server, again) });
  await back.sync();
  assert.deepEqual(await storedIds(again), ['old', 'one', 'two']);
  assert.equal(back.store.status().owesCopy, false);
});

for (const next of ['fetches', 'uploads']) {
  test(`an upload that no fetch followed is sent again when the device next ${next}`, async (t) => {
    const { server: original, user, device } = await start(t);
    const backup = await backUpServer(original);
    const cutOff = await device.restart({ backend: { ...backendOf(original, user), changesSince: unreachable } });
    await cutOff.store.save([drink('uploaded')]);
    await cutOff.sync();
    assert.equal(cutOff.store.status().unsent, 0);

    // The device never meets a refusal, so the receipt alone has to tell.
    const again = await signInAgain(await startRestored(t, backup), user);
    const back = await device.restart({ backend: createBackend({ address: again.url, token: again.token }) });
    const later = next === 'uploads' ? [drink('z')] : [];
    await back.store.save(later);
    assert.deepEqual(await back.sync(), { problem: null });
    assert.deepEqual(await storedIds(again), ['old', 'uploaded', ...idsOf(later)]);
  });
}

test('whichever requests and replies are lost around a restore, every entry arrives', async (t) => {
  const original = await startTestServer();
  t.after(original.close);
  const fate = fc.constantFrom('arrives', 'arrives', 'request lost', 'reply lost');
  const stories = fc.sample(fc.array(fate, { minLength: 16, maxLength: 16 }), { seed: 10, numRuns: 12 });
  const users = await Promise.all(stories.map(() => original.signUp()));
  const server = await startRestored(t, await backUpServer(original));

  for (const [index, fates] of stories.entries()) {
    const withLuck =
      (call) =>
      (...args) =>
        ({ 'request lost': unreachable, 'reply lost': () => call(...args).then(unreachable) })[fates.shift()]?.() ??
        call(...args);
    const flaky = ({ putRecords, changesSince }) => ({
      putRecords: withLuck(putRecords),
      changesSince: withLuck(changesSince),
    });
    const again = await signInAgain(server, users[index]);
    const storage = createMemoryStorage();
    const made = [];
    let device;
    for (const backend of [backendOf(original, users[index]), backendOf(server, again)]) {
      for (const month of ['01', '02', '03']) {
        device = await openDevice({ backend: flaky(backend), storage });
        made.push(`d${made.length}`);
        await device.store.save([drink(made.at(-1), 250, `2025-${month}-01`)]);
        await device.sync();
      }
    }
    fates.length = 0;
    await device.sync();
    assert.deepEqual([await storedIds(again), await shownIds(device)], [made, made]);
  }
});

test('an ended sign-in takes the copy, and a deleted account also what was unsent', async (t) => {
  const { server, user, device } = await start(t);
  await noteOwner(device.storage, { address: server.url, account: user });
  await device.store.save([drink('unsent')]);
  const other = await signInAgain(server, user);
  await user.call('POST', '/auth/signout');
  await beRefused(device, server, user);
  assert.deepEqual(await shownIds(await device.restart()), ['unsent']);

  const review = () => reviewKeptAccounts({ storage: device.storage, connect: createBackend });
  assert.deepEqual(await review(), { deleted: [], orphans: [] });
  await other.call('DELETE', '/account', user);
  assert.deepEqual((await review()).deleted, [{ id: user.id, email: user.email }]);
  await beRefused(device, server, user);
  assert.equal(device.storage.items.size, 0);
});

test('the data of an account that is newer than the backup can be saved', async (t) => {
  const empty = await startTestServer();
  t.after(empty.close);
  const server = await startRestored(t, await backUpServer(empty));
  const { user, device } = await start(t);
  await noteOwner(device.storage, { address: server.url, account: user });
  await device.store.save([drink('unsent')]);
  await beRefused(device, server, user);

  const { orphans } = await reviewKeptAccounts({ storage: device.storage, connect: createBackend });
  const { account, records } = await exportAccount({ account: orphans[0], store: (await device.restart()).store });
  assert.deepEqual([account.email, idsOf(records)], [user.email, ['old', 'unsent']]);
});

test('a watch sends again what no phone had fetched, once it is paired again', async (t) => {
  let { server, user } = await start(t);
  const storage = createMemoryStorage();
  let link = null;
  const keeper = createLinkKeeper({
    vault: { read: async () => link, write: async (next) => (link = next) },
    lock: (work) => work(),
    connect: (options) => backendOf(server, options),
    openStore: (accountId) => openRecordStore({ storage, accountId }),
    storeNames: () => storedAccountIds(storage),
    newSecret: randomUUID,
  });
  keeper.keepCode();
  async function pair() {
    await keeper.refresh();
    await user.call('POST', '/auth/watch/pair', { code: keeper.state().code });
    await keeper.refresh();
  }
  await pair();
  const log = (id, deleted) =>
    keeper
      .state()
      .store.save([{ ...waterWrite(id, { source: 'watch' }), deleted }])
      .then(keeper.refresh);
  await log('undone-later');
  const backup = await backUpServer(server);
  for (const id of ['glass', 'undone']) await log(id);
  for (const id of ['undone', 'undone-later']) await log(id, true);

  server = await startRestored(t, backup);
  user = await signInAgain(server, user);
  await pair();
  const live = (await user.syncAll()).records.filter(({ deleted }) => !deleted);
  assert.deepEqual([idsOf(live), keeper.state().store.status().parked], [['old', 'glass'], 0]);
});

test('a batch that is too large goes in halves, and only a record that is so alone is refused', async () => {
  const { backend } = createFake();
  const putRecords = (records) =>
    records.length > 2 || idsOf(records).includes('huge')
      ? Promise.reject(new BackendError('too_large'))
      : backend.putRecords(records);
  const device = await openDevice({ backend: { ...backend, putRecords } });
  await device.store.save(['a', 'b', 'huge', 'c', 'd'].map((id) => drink(id)));
  await device.sync();
  assert.deepEqual([await shownIds(device), idsOf(device.store.parkedRecords())], [['a', 'b', 'c', 'd'], ['huge']]);
});

test('the export is whole on a device with no room, and without the family links if only they fail', async () => {
  const { backend } = createFake();
  const first = await openDevice({ backend });
  await first.store.save([drink('march'), drink('april', 250, '2025-04-01')]);
  await first.sync();
  const { store, storage, sync } = await openDevice({ backend });
  await store.save([drink('unsent')]);
  storage.capacity = 0;

  const source = { account: { id: 'me' }, store, sync: { run: sync }, backend: { ...backend, careLinks: unreachable } };
  const { records, checkedWithServer, familyLinks } = await exportAccount(source);
  assert.deepEqual([idsOf(records).sort(), checkedWithServer, familyLinks], [['april', 'march', 'unsent'], true, null]);
});
