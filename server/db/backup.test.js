import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { waterWrite } from '#test/support/records.js';
import { SERVER_MAIN, startTestServer } from '#test/support/server.js';
import { onPostgres } from '#test/support/storage.js';
import { backUp } from './backup.js';
import { sqliteFile } from './sqlite.js';

test('a backup is private, overwrites nothing and needs a database', { skip: onPostgres }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const folder = join(server.env.DATA_DIR, 'backup');
  assert.equal(statSync(backUp(server.env, folder)).mode & 0o777, 0o600);
  assert.throws(() => backUp(server.env, folder), /already holds a database/);
  assert.throws(() => backUp({ DATA_DIR: join(folder, 'none') }, folder), /no database/);
  assert.throws(() => backUp({ DATABASE_URL: 'postgres://' }, folder), /pg_dump/);
});

test('an interrupted backup is not taken for a database, and can be run again', { skip: onPostgres }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const user = await server.signUp();
  for (let batch = 0; batch < 10; batch++) {
    await user.putMany(
      Array.from({ length: 60 }, (_, index) => waterWrite(`w${batch}_${index}`, { more: 'x'.repeat(60_000) })),
    );
  }
  const folder = join(server.env.DATA_DIR, 'backup');
  mkdirSync(folder);
  const command = spawn(process.execPath, [SERVER_MAIN, 'backup', folder], { env: server.env });
  for (const giveUpAt = Date.now() + 60_000; readdirSync(folder).length === 0;) assert.ok(Date.now() < giveUpAt);
  command.kill('SIGKILL');
  await once(command, 'close');

  assert.equal(existsSync(sqliteFile(folder)), false);
  await assert.rejects(startTestServer({ env: { DATA_DIR: folder } }), /a backup that never finished/);
  backUp(server.env, folder);
  assert.deepEqual(readdirSync(folder), ['health-score-coach.db']);
});
