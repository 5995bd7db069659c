import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { SERVER_MAIN, spawnServer, startTestServer } from '#test/support/server.js';
import { stallUpload } from '#test/support/stalledUpload.js';
import { createStorage } from '#test/support/storage.js';
import { sqliteFile } from './db/sqlite.js';
import { readSettings } from './settings.js';

const storage = await createStorage();
after(storage.remove);

const run = (env, ...args) =>
  spawnSync(process.execPath, [SERVER_MAIN, ...args], {
    env: { PORT: '0', ...storage.env, ...env },
    encoding: 'utf8',
    timeout: 60_000,
  });

function assertFails({ status, stderr }, pattern) {
  assert.equal(status, 1);
  assert.match(stderr, pattern);
  assert.doesNotMatch(stderr, /^ +at /m);
}

test('by default the server is on loopback, with its data outside the package', () => {
  const { PORT, HOST, DATA_DIR } = readSettings({ PORT: '' });
  assert.deepEqual([PORT, HOST], [8080, '127.0.0.1']);
  assert.ok(!DATA_DIR.startsWith(fileURLToPath(new URL('..', import.meta.url))));
});

test('--help lists the settings, and an unknown command shows it too', () => {
  assert.match(run({}, '--help').stdout, /DATA_DIR +folder/);
  assertFails(run({}, 'serve'), /Usage/);
});

test('each bad setting is named, without its value', () => {
  const result = run({ PORT: 'eighty', DATABASE_URL: 'mysql://user:secret@', TRUST_PROXY: 'true' });
  assertFails(result, /Bad setting PORT: .*\nBad setting DATABASE_URL: .*\nBad setting TRUST_PROXY: /);
  assert.doesNotMatch(result.stderr, /secret/);
});

test('a busy port gets a clear message', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  assertFails(run({ PORT: new URL(server.url).port }), /^Port \d+ is in use/);
});

test('a database that cannot be opened gets a clear message', () => {
  const DATA_DIR = join(storage.env.DATA_DIR, 'broken');
  mkdirSync(DATA_DIR);
  writeFileSync(sqliteFile(DATA_DIR), 'This is not a database. '.repeat(100));
  assertFails(run({ DATA_DIR, DATABASE_URL: '' }), /^Cannot open the database in .*not a database/);
  assertFails(run({ DATABASE_URL: `postgres:///none?host=${DATA_DIR}` }), /^Cannot open the database at DATABASE_URL/);
});

test('the data folder is private, and SIGTERM closes the database', async (t) => {
  const DATA_DIR = join(storage.env.DATA_DIR, 'new');
  const server = await spawnServer({ env: { DATA_DIR, DATABASE_URL: '' } });
  t.after(server.close);
  await server.signUp();
  const modeOf = (name) => statSync(join(DATA_DIR, name)).mode & 0o777;
  assert.deepEqual(['.', ...readdirSync(DATA_DIR)].map(modeOf), [0o700, ...Array(5).fill(0o600)]);
  assert.deepEqual(await server.kill('SIGTERM'), [0, null]);
  assert.deepEqual(readdirSync(DATA_DIR), ['disk-reserve', 'health-score-coach.db', 'origin']);
});

test('SIGTERM does not wait for a stalled upload', { timeout: 60_000 }, async (t) => {
  const server = await spawnServer();
  t.after(server.close);
  await stallUpload(server, await server.signUp());
  assert.deepEqual(await server.kill('SIGTERM'), [0, null]);
});
