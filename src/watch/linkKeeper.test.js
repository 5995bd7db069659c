import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { createMemoryStorage } from '#test/support/memoryStorage.js';
import { waterWrite } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { PAIRING_CODE_MS } from '#src/core/watch/pairing.js';
import { BackendError } from '#src/services/backend/BackendError.js';
import { createBackend } from '#src/services/backend/client.js';
import { storedAccountIds } from '#src/storage/accountSpace.js';
import { openRecordStore } from '#src/storage/recordStore.js';
import { createLinkKeeper } from './linkKeeper.js';

async function startServer(t, now) {
  const server = await startTestServer({ now });
  t.after(server.close);
  return server;
}

/** A watch and its phones. While `loses` names a call, the server makes it but the reply never arrives. */
async function createWorld(server) {
  const world = { isOffline: false, loses: null, storage: createMemoryStorage() };
  const connect = (options) => createBackend({ address: server.url, ...options });
  const lossy = ([name, call]) => [
    name,
    async (...args) => {
      if (world.isOffline) throw new BackendError('unreachable');
      const reply = await call(...args);
      if (world.loses === name) throw new BackendError('unreachable');
      return reply;
    },
  ];
  let link = null;

  world.restart = async () => {
    world.keeper = createLinkKeeper({
      vault: { read: async () => link, write: async (next) => (link = next) },
      lock: (work) => work(),
      connect: (options) => Object.fromEntries(Object.entries(connect(options)).map(lossy)),
      openStore: (accountId) => openRecordStore({ storage: world.storage, accountId }),
      storeNames: () => storedAccountIds(world.storage),
      newSecret: randomUUID,
    });
    await world.keeper.open();
    world.keeper.keepCode();
  };
  world.look = () => world.keeper.refresh().then(world.keeper.state);
  world.drink = (id) => world.keeper.state().store.save([waterWrite(id, { source: 'watch' })]);
  world.goOffline = (offline) => (world.isOffline = offline);
  world.signUp = async () => {
    const { token, account } = await connect().signUp({
      email: `${randomUUID()}@example.test`,
      password: 'long enough',
    });
    const phone = connect({ token });
    const received = async () => (await phone.changesSince(null)).records.map(({ id }) => id).sort();
    return { ...phone, id: account.id, received };
  };
  world.pairWith = async (phone) => {
    await phone.pairWatch((await world.look()).code);
    return world.look();
  };
  await world.restart();
  return world;
}

test('the code stays through a restart, and is replaced once it has expired', async (t) => {
  let ahead = 0;
  const world = await createWorld(await startServer(t, () => Date.now() + ahead));
  const { code } = await world.look();
  await world.restart();
  assert.equal((await world.look()).code, code);
  ahead = PAIRING_CODE_MS;
  assert.notEqual((await world.look()).code, code);
  assert.ok((await world.pairWith(await world.signUp())).glance);
});

test('unsent entries outlast a disconnect and the phone app’s sign-out, and arrive after a lost reply', async (t) => {
  const world = await createWorld(await startServer(t));
  const phone = await world.signUp();
  await world.pairWith(phone);
  await phone.disconnectWatch();
  await world.drink('glass');
  const { status, token, glance } = await world.look();
  assert.deepEqual([status, token, glance], ['disconnected', null, null]);

  await (await openRecordStore({ storage: world.storage, accountId: phone.id })).close({ erase: 'all' });
  await world.restart();
  await phone.reconnectWatch();
  world.loses = 'watchToken';
  assert.equal((await world.look()).problem, 'unreachable');
  world.loses = null;
  await world.look();
  assert.deepEqual(await phone.received(), ['glass']);
  assert.equal(world.keeper.state().store.status().unsent, 0);
});

for (const [state, before] of Object.entries({
  connected: () => {},
  disconnected: (phone) => phone.disconnectWatch(),
})) {
  test(`a ${state} watch erases the entries of a deleted account`, async (t) => {
    const world = await createWorld(await startServer(t));
    const phone = await world.signUp();
    await world.pairWith(phone);
    await world.drink('sent').then(world.look);
    await before(phone);
    await world.look();
    world.goOffline(true);
    await world.drink('unsent').then(world.look);
    world.goOffline(false);
    await phone.deleteAccount({ password: 'long enough' });
    assert.equal((await world.look()).accountId, null);
    assert.equal(world.storage.items.size, 0);
  });
}

test('whatever happens, each entry reaches the account that it was made for and no other', async (t) => {
  let server;
  let runs = 0;
  const moves = fc.constantFrom('drink', 'drink offline', 'disconnect', 'reconnect', 'switch', 'restart', 'look');
  const losses = fc.constantFrom(null, null, 'watchToken', 'putRecords', 'watchScore');
  const property = fc.asyncProperty(
    fc.array(fc.tuple(moves, losses), { maxLength: 25, size: 'max' }),
    async (steps) => {
      // One server hands an address only so many pairing codes.
      if (runs % 15 === 0) server = await startServer(t);
      runs++;
      const world = await createWorld(server);
      const phones = [await world.signUp(), await world.signUp()];
      const made = new Map(phones.map(({ id }) => [id, []]));
      await world.pairWith(phones[0]);

      async function drink() {
        const id = randomUUID();
        made.get(world.keeper.state().accountId).push(id);
        await world.drink(id);
      }
      async function switchAccount() {
        await phones[0].removeWatch();
        world.loses = null;
        await world.pairWith(phones.reverse()[0]);
      }
      const MOVES = {
        drink,
        'drink offline': async () => {
          world.goOffline(true);
          await drink().then(world.look);
          world.goOffline(false);
        },
        disconnect: () => phones[0].disconnectWatch(),
        reconnect: () => phones[0].reconnectWatch(),
        switch: switchAccount,
        restart: () => world.look().then(world.restart),
        look: world.look,
      };
      for (const [move, loses] of steps) {
        world.loses = loses;
        await MOVES[move]();
      }
      await switchAccount().then(switchAccount);
      for (const phone of phones) assert.deepEqual(await phone.received(), made.get(phone.id).sort());
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 60 });
});
