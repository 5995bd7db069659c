import { readdir } from 'node:fs/promises';
import { Kysely, Migrator } from 'kysely';
import { postgresDialect } from './postgres.js';
import { readOnlySqliteDialect, sqliteDialect } from './sqlite.js';

const MIGRATIONS = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const files = (await readdir(MIGRATIONS)).filter((file) => /^[\w-]+\.js$/.test(file));
  const load = async (file) => [file.replace(/\.js$/, ''), await import(new URL(file, MIGRATIONS))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

/** For another thread, once the database is open. */
export const connectToRead = ({ DATABASE_URL, DATA_DIR }) =>
  new Kysely({ dialect: DATABASE_URL ? postgresDialect(DATABASE_URL) : readOnlySqliteDialect(DATA_DIR) });

/** Opens the database that the settings name, and brings its tables up to date. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }) {
  const db = new Kysely({ dialect: DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(DATA_DIR) });
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return db;
  await db.destroy();
  const place = DATABASE_URL ? 'at DATABASE_URL' : `in ${DATA_DIR}`;
  throw new Error(`Cannot open the database ${place}: ${error.message || error.code}`, { cause: error });
}
