// Each folder of `stored/` holds what one release wrote: a database, and beside it the devices' storage.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { backUp } from '#server/db/backup.js';
import { openDatabase } from '#server/db/open.js';
import { adoptDatabase } from '#server/restore/origin.js';
import { startTestServer } from '../support/server.js';
import { createStorage, onPostgres } from '../support/storage.js';

const STORED = fileURLToPath(new URL('stored', import.meta.url));
const SQLITE_FILE = 'health-score-coach.db';
const folderOf = (release) => join(STORED, release, onPostgres ? 'postgres' : 'sqlite');

export const releases = () => readdirSync(STORED);

export function saveSnapshot(release, { env }, snapshot) {
  const folder = folderOf(release);
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'snapshot.json'), JSON.stringify(snapshot, null, 1), { flag: 'wx' });
  if (onPostgres)
    execFileSync('pg_dump', [
      '--no-owner',
      '--exclude-table-data=disk_reserve',
      `--file=${join(folder, 'dump.sql')}`,
      env.DATABASE_URL,
    ]);
  else backUp(env, folder);
}

// The stored databases are backups. This makes one stand for the database that its server ran on.
async function passForOriginal(env) {
  const db = await openDatabase(env);
  await adoptDatabase(db, env, () => {}).finally(() => db.destroy());
}

/** The snapshot, with today's `server` upgraded on its database, or `restored` from it, and the clock of its making. */
export async function openSnapshot(release, { restored = false } = {}) {
  const file = (name) => join(folderOf(release), name);
  const snapshot = JSON.parse(readFileSync(file('snapshot.json'), 'utf8'));
  const { env, remove } = await createStorage();
  if (onPostgres) execFileSync('psql', ['--set=ON_ERROR_STOP=1', `--file=${file('dump.sql')}`, env.DATABASE_URL]);
  else copyFileSync(file(SQLITE_FILE), join(env.DATA_DIR, SQLITE_FILE));
  if (!restored) await passForOriginal(env);
  const server = await startTestServer({ env, now: () => Date.parse(snapshot.at) });
  return { ...snapshot, server, close: () => server.close().then(remove) };
}
