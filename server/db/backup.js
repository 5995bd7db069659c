import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import Database from 'better-sqlite3';
import { UNFINISHED_BACKUP, sqliteFile, unfinishedBackupsIn } from './sqlite.js';

function flush(path, flags) {
  const descriptor = openSync(path, flags);
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/**
 * Writes a consistent copy of the database into `folder`, which can then serve as a DATA_DIR. Returns its path.
 * The copy gets that name only when all of it is on the disk.
 */
export function backUp({ DATABASE_URL, DATA_DIR }, folder) {
  if (DATABASE_URL) throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  if (!existsSync(sqliteFile(DATA_DIR))) throw new Error(`There is no database in ${DATA_DIR}. Check DATA_DIR.`);
  const copy = sqliteFile(resolve(folder));
  if (existsSync(copy)) throw new Error(`${folder} already holds a database. Name a new folder.`);

  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const leftOver = unfinishedBackupsIn(folder);
  const unfinished = resolve(folder, `${UNFINISHED_BACKUP}${Date.now()}-${process.pid}`);
  closeSync(openSync(unfinished, 'wx', 0o600));
  for (const name of leftOver) rmSync(join(folder, name), { force: true });

  const database = new Database(sqliteFile(DATA_DIR));
  try {
    database.prepare('vacuum into ?').run(unfinished);
    flush(unfinished, 'r+');
    renameSync(unfinished, copy);
  } catch (error) {
    // The empty file stays, so that no server takes the folder for a new one.
    closeSync(openSync(unfinished, 'w', 0o600));
    throw error;
  } finally {
    database.close();
  }
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') flush(folder, 'r');
  return copy;
}
