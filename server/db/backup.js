import { existsSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import Database from 'better-sqlite3';
import { createPrivateFile, sqliteFile } from './sqlite.js';

/** Writes a consistent copy of the database into `folder`, which can then serve as a DATA_DIR. Returns its path. */
export function backUp({ DATABASE_URL, DATA_DIR }, folder) {
  if (DATABASE_URL) throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  if (!existsSync(sqliteFile(DATA_DIR))) throw new Error(`There is no database in ${DATA_DIR}. Check DATA_DIR.`);
  if (existsSync(sqliteFile(folder))) throw new Error(`${folder} already holds a database. Name a new folder.`);
  const database = new Database(sqliteFile(DATA_DIR));
  const copy = createPrivateFile(resolve(folder));
  try {
    database.prepare('vacuum into ?').run(copy);
  } catch (error) {
    rmSync(copy);
    throw error;
  } finally {
    database.close();
  }
  return copy;
}
