import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { manyWrites, messageWrite, refusalOf } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { onPostgres } from '#test/support/storage.js';

const server = await startTestServer();
after(server.close);

async function everyRow() {
  const tables = (await server.db.introspection.getTables()).filter(({ name }) => name !== 'deleted_accounts');
  return JSON.stringify(await Promise.all(tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute())));
}

test('a wrong password deletes nothing, keeps the session and is limited', async () => {
  const user = await server.signUp();
  const attempt = async () => refusalOf(await user.call('DELETE', '/account', { password: 'wrong' }));
  for (let count = 0; count < 10; count++) assert.deepEqual(await attempt(), [403, 'wrong_credentials']);
  assert.deepEqual(await attempt(), [429, 'rate_limited']);
  assert.equal((await user.call('GET', '/sync')).status, 200);
});

test("deleting removes all of the account's rows and none of another's", async () => {
  const other = await server.signUp();
  await other.putMany(manyWrites(3));
  const before = await everyRow();
  const user = await server.signUp();
  const watch = await server.watchOf(user);
  await user.putMany(manyWrites(3));

  assert.equal((await user.call('DELETE', '/account', user)).status, 200);
  assert.equal(await everyRow(), before);
  for (const client of [user, watch]) assert.equal((await client.call('GET', '/sync')).status, 401);
  assert.deepEqual((await (await server.signUp(user)).syncAll()).records, []);
});

test("SQLite's files keep no trace of a deleted account", { skip: onPostgres }, async () => {
  const { DATA_DIR } = server.env;
  const isOnDisk = (text) => readdirSync(DATA_DIR).some((file) => readFileSync(join(DATA_DIR, file)).includes(text));
  const user = await server.signUp();
  await user.putMany([messageWrite('a', 'an earlier private matter'), ...manyWrites(500)]);
  await user.putMany([messageWrite('a', 'a later private matter '.repeat(300))]);
  const traces = ['private matter', user.email];
  assert.deepEqual(traces.map(isOnDisk), [true, true]);
  await user.call('DELETE', '/account', user);
  assert.deepEqual(traces.map(isOnDisk), [false, false]);
});
