// A real disk of 48 MB, which takes the right to mount one. On PostgreSQL it holds the tables, but not the log.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { refusalOf, waterWrite } from '#test/support/records.js';
import { spawnServer, startTestServer } from '#test/support/server.js';
import { administerPostgres, createStorage, onPostgres } from '#test/support/storage.js';
import { connectToRead } from './open.js';

const succeeds = (...command) => spawnSync(command[0], command.slice(1)).status === 0;

/** Resolves to null, having skipped the test, where no disk can be mounted. */
async function serverOnSmallDisk(t) {
  const disk = mkdtempSync(join(tmpdir(), 'small-disk-'));
  const undo = [() => rmSync(disk, { recursive: true })];
  t.after(async () => {
    for (const step of undo.reverse()) await step();
  });
  if (!succeeds('mount', '-t', 'tmpfs', '-o', 'size=48m', 'tmpfs', disk)) return t.skip('cannot mount a disk');
  undo.push(() => succeeds('umount', disk));

  const storage = await createStorage();
  if (onPostgres) {
    const name = new URL(storage.env.DATABASE_URL).pathname.slice(1);
    succeeds('chown', 'postgres', disk);
    await administerPostgres(`create tablespace ${name} location '${disk}'`);
    undo.push(() => administerPostgres(`drop tablespace ${name}`));
    await administerPostgres(`alter database ${name} set tablespace ${name}`);
  }
  undo.push(storage.remove);
  const server = await spawnServer({ env: onPostgres ? storage.env : { DATA_DIR: disk } });
  const db = connectToRead(server.env);
  undo.push(server.close, () => db.destroy());
  return { server, db, disk };
}

/** Writes until the server refuses. Resolves to the ids that it took, and its refusal. */
async function writeUntilRefused(user) {
  const taken = [];
  for (;;) {
    const records = Array.from({ length: 8 }, () => ({
      ...waterWrite(randomUUID(), { more: randomBytes(45_000).toString('base64') }),
      updatedAt: new Date().toISOString(),
    }));
    const { body } = await user.call('POST', '/records/batch', { records });
    const results = body.results ?? [body];
    taken.push(...results.flatMap(({ record }) => record?.id ?? []));
    const refusal = results.find(({ error }) => error)?.error;
    if (refusal) return { taken, refusal };
  }
}

async function assertUsable({ server, db }, user, ids) {
  const signIn = await server.call('POST', '/auth/signin', user);
  assert.equal(signIn.status, 200);
  const device = server.withToken(signIn.body.token);
  assert.deepEqual(
    (await device.syncAll()).records.map(({ id }) => id),
    ids,
  );
  assert.equal((await device.call('GET', '/reports')).status, 200);
  assert.deepEqual(refusalOf(await device.put('intakeLog', 'more', waterWrite().data)), [507, 'server_full']);
  assert.equal((await device.put('intakeLog', ids[0], undefined, { deleted: true })).status, 200);
  assert.equal((await device.call('DELETE', '/account', user)).status, 200);
  while (await db.selectFrom('users').select('id').where('id', '=', user.id).executeTakeFirst()) await sleep(50);
}

async function assertWritesResume(user) {
  while ((await user.put('intakeLog', 'more', waterWrite().data)).status !== 200) await sleep(200);
}

test(
  'when an account fills the disk, signing in, reading and deleting work, and free it',
  { timeout: 120_000 },
  async (t) => {
    const small = await serverOnSmallDisk(t);
    if (!small) return;
    const [user, other] = [await small.server.signUp(), await small.server.signUp()];
    const { taken, refusal } = await writeUntilRefused(user);
    assert.equal(refusal, 'server_full');
    assert.ok(taken.length > 200);
    const newcomer = { email: 'new@example.test', password: user.password };
    assert.deepEqual(refusalOf(await small.server.call('POST', '/auth/signup', newcomer)), [507, 'server_full']);

    await assertUsable(small, user, taken);
    // Autovacuum does this within a minute.
    if (onPostgres) await sql`vacuum records`.execute(small.db);
    await assertWritesResume(other);
  },
);

test(
  'so they do when another program has taken the last byte, also after a restart',
  { timeout: 120_000 },
  async (t) => {
    const small = await serverOnSmallDisk(t);
    if (!small) return;
    const [user, other] = [await small.server.signUp(), await small.server.signUp()];
    await user.putMany([waterWrite('before')]);
    await small.server.kill('SIGTERM');
    const filler = join(small.disk, 'filler');
    assert.throws(() => writeFileSync(filler, Buffer.alloc(48 * 2 ** 20)), { code: 'ENOSPC' });
    assert.equal(statfsSync(small.disk).bavail, 0);
    await small.server.restart();

    assert.deepEqual(await writeUntilRefused(user), { taken: [], refusal: 'server_full' });
    await assertUsable(small, user, ['before']);
    rmSync(filler);
    await assertWritesResume(other);
  },
);

test('a write that finds no room after all is refused clearly', { skip: onPostgres }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const user = await server.signUp();
  await sql`pragma max_page_count = 500`.execute(server.db);
  const { taken, refusal } = await writeUntilRefused(user);
  assert.equal(refusal, 'server_full');
  assert.equal((await user.syncAll()).records.length, taken.length);
});
