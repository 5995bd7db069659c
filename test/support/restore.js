// Backs a test's server up and restores it, by the steps in docs/server.md.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SERVER_MAIN, startTestServer } from './server.js';
import { createStorage, onPostgres } from './storage.js';

const run = promisify(execFile);

/** Resolves to `restoreInto(env)`, which can be used once, on an empty place or a stopped SQLite server's. */
export async function backUpServer({ env }) {
  const folder = await mkdtemp(join(tmpdir(), 'health-score-coach-'));
  const backup = join(folder, 'backup');
  if (onPostgres) await run('pg_dump', ['--format=custom', `--file=${backup}`, env.DATABASE_URL]);
  else await run(process.execPath, [SERVER_MAIN, 'backup', backup], { env });

  return async function restoreInto({ DATABASE_URL, DATA_DIR }) {
    if (onPostgres) await run('pg_restore', ['--single-transaction', `--dbname=${DATABASE_URL}`, backup]);
    else await rm(DATA_DIR, { recursive: true }).then(() => cp(backup, DATA_DIR, { recursive: true }));
    await rm(folder, { recursive: true });
  };
}

/** A server on the restored backup, closed after the test `t`. `prepare(env)` runs before it starts. */
export async function startRestored(t, restoreInto, prepare = () => {}) {
  const { env, remove } = await createStorage();
  await restoreInto(env);
  await prepare(env);
  const server = await startTestServer({ env });
  t.after(() => server.close().then(remove));
  return server;
}

/** A client for `user`, newly signed in on `server`. */
export async function signInAgain(server, { email, password }) {
  const { body } = await server.call('POST', '/auth/signin', { email, password });
  return { ...server.withToken(body.token), url: server.url };
}

/** Pairs a new watch with `user`. Resolves to its secret and a client with its token. */
export async function pairNewWatch(server, user) {
  const secret = randomUUID();
  await user.call('POST', '/auth/watch/pair', (await server.call('POST', '/auth/watch/code', { secret })).body);
  return { secret, ...server.withToken((await server.call('POST', '/auth/watch/token', { secret })).body.token) };
}
