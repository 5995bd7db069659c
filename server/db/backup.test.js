import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { idsOf, manyWrites, waterWrite } from '../../test/support/records.js';
import { SERVER_MAIN, startTestServer } from '../../test/support/server.js';
import { createStorage, onPostgres } from '../../test/support/storage.js';
import { backUp } from './backup.js';

const run = promisify(execFile);

/** Backs a running server up as docs/server.md says. Returns the settings of a server on the restored copy. */
async function copyOf({ env }, target) {
  const path = join(target.env.DATA_DIR, 'backup');
  if (!onPostgres) {
    await run(process.execPath, [SERVER_MAIN, 'backup', path], { env });
    return { DATA_DIR: path };
  }
  await run('pg_dump', ['--format=custom', `--file=${path}`, env.DATABASE_URL]);
  await run('pg_restore', [`--dbname=${target.env.DATABASE_URL}`, path]);
  return target.env;
}

test('after a restore, only devices that saw lost writes start over, even once others have written', async (t) => {
  const original = await startTestServer();
  t.after(original.close);
  const user = await original.signUp();
  await user.putMany([waterWrite('saved')]);
  const beforeBackup = (await user.syncAll()).cursor;
  const target = await createStorage();
  const env = await copyOf(original, target);
  await user.putMany([waterWrite('lost')]);
  const afterBackup = (await user.syncAll()).cursor;

  const restored = await startTestServer({ env });
  t.after(() => restored.close().then(target.remove));
  const device = restored.withToken(user.token);
  async function sync(cursor) {
    const reply = await device.syncAll(cursor);
    return [reply.restored, idsOf(reply.records)];
  }
  assert.deepEqual(await sync(afterBackup), [true, ['saved']]);
  await device.putMany([waterWrite('new')]);
  assert.deepEqual(await sync(afterBackup), [true, ['saved', 'new']]);
  await device.putMany(manyWrites(2));
  assert.deepEqual(await sync(afterBackup), [true, ['saved', 'new', 'w0', 'w1']]);
  assert.deepEqual(await sync(beforeBackup), [false, ['new', 'w0', 'w1']]);
  assert.deepEqual(await sync((await device.syncAll(afterBackup)).cursor), [false, []]);
});

test('a backup is private, overwrites nothing and needs a database', { skip: onPostgres }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const folder = join(server.env.DATA_DIR, 'backup');
  assert.equal(statSync(backUp(server.env, folder)).mode & 0o777, 0o600);
  assert.throws(() => backUp(server.env, folder), /already holds a database/);
  assert.throws(() => backUp({ DATA_DIR: join(folder, 'none') }, folder), /no database/);
  assert.throws(() => backUp({ DATABASE_URL: 'postgres://' }, folder), /pg_dump/);
});
