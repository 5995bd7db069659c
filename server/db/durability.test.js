import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { idsOf, manyWrites } from '#test/support/records.js';
import { spawnServer, startTestServer } from '#test/support/server.js';
import { createStorage, onPostgres } from '#test/support/storage.js';
import { sqliteFile } from './sqlite.js';

const BATCH = 20;

test('killed in mid-write 20 times, the server keeps every acknowledged write and no half batch', async (t) => {
  const server = await spawnServer();
  t.after(server.close);
  const user = await server.signUp();
  const acknowledged = [];
  let sent = 0;

  async function writeUntilKilled(onAcknowledged) {
    for (;;) {
      const batch = `b${sent++}_`;
      // fetch fails with a TypeError when the connection drops.
      const results = await user
        .putMany(manyWrites(BATCH, batch))
        .catch((error) => assert.ok(error instanceof TypeError));
      if (!results) return;
      acknowledged.push(batch);
      onAcknowledged();
    }
  }

  for (let round = 0; round < 20; round++) {
    let writers;
    await new Promise((resolve) => (writers = Promise.all([1, 2, 3, 4].map(() => writeUntilKilled(resolve)))));
    await sleep(round);
    await server.kill();
    await writers;
    await server.restart();
  }

  const counts = new Map();
  for (const id of idsOf((await user.syncAll()).records)) {
    const batch = id.replace(/\d+$/, '');
    counts.set(batch, (counts.get(batch) ?? 0) + 1);
  }
  assert.ok(acknowledged.length >= 20);
  for (const batch of [...acknowledged, ...counts.keys()]) assert.equal(counts.get(batch), BATCH, batch);
});

test('a commit waits for the disk', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const { rows } = await (onPostgres ? sql`show synchronous_commit` : sql`pragma synchronous`).execute(server.db);
  assert.deepEqual(rows, [onPostgres ? { synchronous_commit: 'on' } : { synchronous: 2 }]);
});

test('servers that start at once on one database skip no record in sync and share sign-outs', async (t) => {
  const storage = await createStorage();
  const servers = await Promise.all([1, 2, 3].map(() => spawnServer({ env: storage.env })));
  t.after(() => Promise.all(servers.map(({ close }) => close())).then(storage.remove));
  const { token } = await servers[0].signUp();
  const clients = servers.map((server) => server.withToken(token));

  const written = [];
  async function write(client, name) {
    for (let round = 0; round < 25; round++) {
      // Large batches commit slowly, which gives small ones the chance to overtake them.
      const writes = manyWrites(round % 5 === 0 ? 100 : 1, `${name}_${round}_`);
      await client.putMany(writes);
      written.push(...idsOf(writes));
    }
  }
  let isWriting = true;
  const writers = Promise.all([...clients, ...clients].map(write)).finally(() => (isWriting = false));

  const seen = [];
  for (let turn = 0, since = 0, isLast = false; !isLast; turn++) {
    isLast = !isWriting;
    const { records, cursor, restored } = await clients[turn % clients.length].syncAll(since);
    assert.equal(restored, false);
    seen.push(...idsOf(records));
    since = cursor;
  }
  await writers;
  assert.deepEqual(seen.sort(), written.sort());

  await clients[0].call('POST', '/auth/signout');
  assert.equal((await clients[1].call('GET', '/sync')).status, 401);
});

test('the server outlives the loss of its PostgreSQL connections', { skip: !onPostgres }, async (t) => {
  const server = await spawnServer();
  const operator = await startTestServer({ env: server.env });
  t.after(() => operator.close().then(server.close));
  const user = await server.signUp();
  await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(operator.db);
  await user.call('GET', '/sync');
  assert.equal((await user.call('GET', '/sync')).status, 200);
});

test("SQLite's log stays small", { skip: onPostgres }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const user = await server.signUp();
  for (let batch = 0; batch < 20; batch++) await user.putMany(manyWrites(1000, `b${batch}_`));
  assert.ok(statSync(`${sqliteFile(server.env.DATA_DIR)}-wal`).size < 5e6);
});
