import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { openSnapshot, releases } from '#test/released/snapshots.js';
import { idsOf, manyWrites, refusalOf, waterWrite } from '#test/support/records.js';
import { backUpServer, pairNewWatch, signInAgain, startRestored } from '#test/support/restore.js';
import { startTestServer } from '#test/support/server.js';
import { createStorage, onPostgres } from '#test/support/storage.js';
import { issueSignUpCode } from '../account/invitations.js';
import { openDatabase } from '../db/open.js';
import { sqliteFile } from '../db/sqlite.js';

const TODAY = new Date().toISOString().slice(0, 10);
const drink = (id) => waterWrite(id, { date: TODAY, at: new Date().toISOString() });
const get = async (client, path) => (await client.call('GET', path)).body;
const invite = async (carer) => (await carer.call('POST', '/care/invites', { metrics: ['water', 'steps'] })).body;

async function startFamily(t, env) {
  const server = await startTestServer({ env });
  t.after(server.close);
  const [member, carer] = [await server.signUp(), await server.signUp()];
  const { id, code } = await invite(carer);
  await member.call('POST', '/care/accept', { code, metrics: ['water', 'steps'] });
  await member.call('POST', '/auth/recovery/confirm', member);
  return { server, member, carer, id };
}

async function restoredFamily(t, afterBackup = () => {}) {
  const family = await startFamily(t);
  const backup = await backUpServer(family.server);
  await afterBackup(family);
  const server = await startRestored(t, backup);
  const [member, carer] = [await signInAgain(server, family.member), await signInAgain(server, family.carer)];
  return { server, member, carer, id: family.id };
}

/** Starts another server on the same data, and says how many members the carer's old token sees there. */
async function membersAfterStart(env, carer) {
  const server = await startTestServer({ env });
  const { members } = await get(server.withToken(carer.token), '/care/members');
  await server.close();
  return members?.length;
}

test('after a restore a carer sees nothing until the member chooses again, and then only that', async (t) => {
  const { server, member, carer, id } = await restoredFamily(t, (old) =>
    old.member.call('POST', `/care/${old.id}/revoke`),
  );
  await member.putMany([drink('new')]);
  assert.deepEqual(await get(carer, '/care/members'), { members: [] });
  assert.equal((await carer.call('GET', `/care/members/${id}`)).status, 404);
  assert.equal((await carer.call('PUT', `/care/${id}/metrics`, { metrics: ['water'] })).status, 404);
  assert.equal((await get(carer, '/care/links')).asCarer[0].status, 'paused');
  assert.deepEqual(await get(member, '/auth/pending'), { recoveryCode: true, sharing: true });

  await server.db
    .updateTable('care_links')
    .set({ shared: JSON.stringify({ water: '2020-01-01', steps: '2020-01-01' }) })
    .execute();
  await member.call('PUT', `/care/${id}/metrics`, { metrics: ['water'] });
  const { shared, days } = await get(carer, `/care/members/${id}`);
  assert.deepEqual([shared, days], [{ water: TODAY }, { [TODAY]: { water: 250 } }]);
  assert.equal((await get(member, '/auth/pending')).sharing, false);
  assert.equal(await membersAfterStart(server.env, carer), 1);

  const again = await startRestored(t, await backUpServer(server));
  assert.equal((await again.db.selectFrom('care_links').select('status').executeTakeFirst()).status, 'paused');
});

test('a new invite takes the place of a paused link', async (t) => {
  const { member, carer } = await restoredFamily(t);
  await member.call('POST', '/care/accept', { ...(await invite(carer)), metrics: ['steps'] });
  const { asMember } = await get(member, '/care/links');
  assert.deepEqual(asMember.map(({ status }) => status).sort(), ['active', 'revoked']);
});

test('a restore brings back no invite, sign-in or watch, and does not say that it ended them', async (t) => {
  const { server: original, member, carer } = await startFamily(t);
  const { code } = await invite(carer);
  const watch = await pairNewWatch(original, member);
  await issueSignUpCode(original.db, Date.now());
  const backup = await backUpServer(original);
  const newcomer = await original.signUp();
  const server = await startRestored(t, backup);

  const answer = await (await signInAgain(server, member)).call('POST', '/care/accept', { code, metrics: [] });
  assert.deepEqual(refusalOf(answer), [410, 'invite_expired']);
  assert.deepEqual(await server.db.selectFrom('sign_up_codes').selectAll().execute(), []);
  for (const { token } of [member, watch]) {
    assert.equal((await server.withToken(token).call('POST', '/records/batch', { records: [] })).status, 401);
  }
  assert.equal((await server.call('POST', '/auth/watch/token', watch)).body.status, 'unpaired');
  const standingOf = async ({ id, token }) =>
    (await server.call('POST', '/auth/standing', { accountId: id, token })).body.standing;
  assert.deepEqual([await standingOf(member), await standingOf(newcomer)], ['exists', 'unknown']);
});

test('cursors and receipts give away lost writes, even once others have written', async (t) => {
  const { server: original, member } = await startFamily(t);
  const upload = async (client, id, receipt) =>
    client.call('POST', '/records/batch', {
      records: [{ ...drink(id), updatedAt: new Date().toISOString() }],
      receipt,
    });
  const saved = (await upload(member, 'saved')).body.receipt;
  const backup = await backUpServer(original);
  const lost = (await upload(member, 'lost', saved)).body.receipt;
  const device = await signInAgain(await startRestored(t, backup), member);

  async function sync(cursor) {
    const reply = await device.syncAll(cursor);
    return [reply.restored, idsOf(reply.records)];
  }
  assert.deepEqual(await sync(lost), [true, ['saved']]);
  assert.equal((await upload(device, 'new', saved)).status, 200);
  assert.deepEqual(refusalOf(await upload(device, 'refused', lost)), [409, 'restored']);
  assert.deepEqual(refusalOf(await device.call('GET', `/sync?since=${saved}&receipt=${lost}`)), [409, 'restored']);
  await device.putMany(manyWrites(2));
  assert.deepEqual(await sync(lost), [true, ['saved', 'new', 'w0', 'w1']]);
  assert.deepEqual(await sync(saved), [false, ['new', 'w0', 'w1']]);
  assert.deepEqual(await sync((await device.syncAll(lost)).cursor), [false, []]);
});

test('a restore is not forgotten by a server that stops just after opening the database', async (t) => {
  const { server: original, carer } = await startFamily(t);
  const openAndStop = async (env) => (await openDatabase(env)).destroy();
  const server = await startRestored(t, await backUpServer(original), openAndStop);
  assert.deepEqual(await get(await signInAgain(server, carer), '/care/members'), { members: [] });
});

test('a backup, a vacuum, a second server and an upgrade from 0.1.0 are not taken for a restore', async (t) => {
  const { server, carer } = await startFamily(t);
  await startRestored(t, await backUpServer(server));
  await sql.raw(onPostgres ? 'vacuum (full, freeze)' : 'vacuum').execute(server.db);
  assert.equal(await membersAfterStart(server.env, carer), 1);
  await server.db.deleteFrom('origin').execute();
  assert.equal(await membersAfterStart(server.env, carer), 1);
  assert.equal(await membersAfterStart(server.env, carer), 1);
});

test('a copy of a stopped server’s folder counts as a backup', { skip: onPostgres }, async (t) => {
  const { server, carer } = await startFamily(t);
  await sql`pragma wal_checkpoint(truncate)`.execute(server.db);
  const { env, remove } = await createStorage();
  t.after(remove);
  await cp(server.env.DATA_DIR, env.DATA_DIR, { recursive: true, preserveTimestamps: true });
  const copy = new Database(sqliteFile(env.DATA_DIR));
  assert.equal(copy.pragma('journal_mode', { simple: true }), 'wal');
  copy.close();
  assert.equal(await membersAfterStart(env, carer), undefined);
});

for (const release of releases()) {
  test(`a backup made by ${release} is recognised`, async (t) => {
    const { server, close, member } = await openSnapshot(release, { restored: true });
    t.after(close);
    const { asMember } = await get(await signInAgain(server, member), '/care/links');
    assert.deepEqual(
      asMember.map(({ status }) => status),
      ['paused'],
    );
  });
}
