// Stores what the version in package.json writes, on SQLite or, under scripts/withPostgres.sh, on PostgreSQL.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { RECORD_TYPES } from '#src/core/records/schemas.js';
import { createBackend } from '#src/services/backend/client.js';
import { openRecordStore } from '#src/storage/recordStore.js';
import { createLinkKeeper } from '#src/watch/linkKeeper.js';
import { drink, openDevice } from '../support/device.js';
import { connectFeed, drinkRecord, webhookPost } from '../support/feedPosts.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { startTestServer } from '../support/server.js';
import { DAY, EVERY_RECORD, MOMENT } from './everyRecord.js';
import { saveSnapshot } from './snapshots.js';

const now = () => Date.parse(MOMENT);
const server = await startTestServer({ now });
const connect = ({ token } = {}) => createBackend({ address: server.url, token });

async function signUp(email) {
  const { id, password, recoveryCode, token } = await server.signUp({ email });
  return { id, email, password, recoveryCode, token };
}

/** A phone with a confirmed copy, a refused write and an unsent one. */
async function phoneOf({ id, email, token }) {
  const { store, storage, sync, shown, restart } = await openDevice({
    backend: connect({ token }),
    accountId: id,
    now,
  });
  await store.save([...EVERY_RECORD, drink('refused', 99_999, DAY)]);
  await sync();
  await store.save([drink('unsent', 500, DAY)]);
  assert.deepEqual(store.status(), { unsent: 1, parked: 1, damaged: [], caughtUp: true, owesCopy: false });
  await storage.setItem('hsc-session', JSON.stringify({ address: server.url, token, account: { id, email } }));
  const parked = (await restart()).store.parkedRecords();
  return { storage: Object.fromEntries(storage.items), shown: await shown(), parked };
}

/** A paired watch with an unsent drink. */
async function watchOf(user) {
  const storage = createMemoryStorage();
  const keeper = createLinkKeeper({
    vault: {
      read: async () => JSON.parse(await storage.getItem('hsc-watch-link')),
      write: (link) => storage.setItem('hsc-watch-link', JSON.stringify(link)),
    },
    lock: (work) => work(),
    connect,
    openStore: (accountId) => openRecordStore({ storage, accountId, now }),
    newSecret: randomUUID,
  });
  keeper.keepCode();
  await keeper.refresh();
  await connect(user).pairWatch(keeper.state().code);
  await keeper.refresh();
  // Through a store that the keeper does not watch, so that it stays unsent.
  const store = await openRecordStore({ storage, accountId: `watch-${user.id}`, now });
  const { data, ...glass } = drink('unsent-on-watch', 250, DAY);
  await store.save([{ ...glass, data: { ...data, source: 'watch' } }]);
  return { storage: Object.fromEntries(storage.items) };
}

async function careFor(member, carer) {
  const metrics = ['steps', 'score'];
  const { id, code } = await connect(carer).createInvite({ metrics, alias: 'Mum' });
  await connect(member).acceptInvite({ code, metrics, utcOffsetMin: 60 });
  const { code: openCode } = await connect(carer).createInvite({ metrics: ['sleep'] });
  return { id, openCode, view: await connect(carer).careMember(id) };
}

/** A feed that has taken a litre of water. */
async function feedOf({ token }) {
  const sender = await connectFeed(server.withToken(token));
  await sender.post(webhookPost(MOMENT, { hydration: [drinkRecord('first', MOMENT, 1)] }));
  return { key: sender.token };
}

try {
  assert.deepEqual(new Set(EVERY_RECORD.map(({ type }) => type)), new Set(RECORD_TYPES));
  const [member, carer] = [await signUp('member@example.test'), await signUp('carer@example.test')];
  const [phone, watch, care] = [await phoneOf(member), await watchOf(member), await careFor(member, carer)];
  const { records } = await server.withToken(member.token).syncAll();
  const feed = await feedOf(carer);
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  saveSnapshot(version, server, { at: MOMENT, member, carer, phone, watch, care, feed, records });
} finally {
  await server.close();
}
