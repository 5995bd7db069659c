import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseWrite } from '#src/core/records/schemas.js';
import { createBackend } from '#src/services/backend/client.js';
import { openDevice } from '../support/device.js';
import { drinkRecord, webhookPost } from '../support/feedPosts.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { idsOf } from '../support/records.js';
import { openSnapshot, releases } from './snapshots.js';

for (const release of releases()) {
  async function open(t) {
    const snapshot = await openSnapshot(release);
    t.after(snapshot.close);
    return { ...snapshot, connect: ({ token } = {}) => createBackend({ address: snapshot.server.url, token }) };
  }

  describe(`what ${release} stored`, () => {
    it('comes back from the server whole, and could be written again', async (t) => {
      const { server, member, records } = await open(t);
      assert.deepEqual((await server.withToken(member.token).syncAll()).records, records);
      for (const record of records) assert.deepEqual(parseWrite(record).record?.data, record.data);
    });

    it('still signs in with its password and resets with its recovery code', async (t) => {
      const { connect, member } = await open(t);
      const { id, email, password, recoveryCode } = member;
      assert.equal((await connect().signIn({ email, password })).account.id, id);
      assert.equal((await connect().resetPassword({ email, recoveryCode, password: 'another one' })).account.id, id);
    });

    it('keeps its family link, open invitation and paired watch', async (t) => {
      const { connect, member, carer, care, watch } = await open(t);
      const view = await connect(carer).careMember(care.id);
      // Later releases add fields.
      assert.deepEqual(view, { ...view, ...care.view });
      assert.deepEqual((await connect(member).previewInvite(care.openCode)).asked, ['sleep']);
      const { secret } = JSON.parse(watch.storage['hsc-watch-link']);
      assert.equal((await connect().watchToken(secret)).accountId, member.id);
    });

    it('keeps its feed’s key and samples', { skip: release === '0.1.0' && 'it had no feed' }, async (t) => {
      const { server, at, carer, feed } = await open(t);
      const post = webhookPost(at, { hydration: [drinkRecord('second', at, 0.5)] });
      await server.withToken(feed.key).call('POST', '/feed', post);
      const { records } = await server.withToken(carer.token).syncAll();
      assert.equal(records.find(({ type }) => type === 'healthSample').data.value, 1500);
    });

    it('opens on the phone before any sync, and then sends what was unsent', async (t) => {
      const { server, connect, member, phone, records } = await open(t);
      const storage = createMemoryStorage(phone.storage);
      const device = await openDevice({ backend: connect(member), storage, accountId: member.id });
      assert.deepEqual(await device.shown(), phone.shown);
      assert.deepEqual(device.store.parkedRecords(), phone.parked);

      await device.sync();
      assert.deepEqual(device.store.status(), { unsent: 0, parked: 1, damaged: [], caughtUp: true, owesCopy: false });
      assert.deepEqual(await device.shown(), phone.shown);
      const onServer = (await server.withToken(member.token).syncAll()).records;
      assert.deepEqual(idsOf(onServer), [...idsOf(records), 'unsent']);
    });
  });
}
