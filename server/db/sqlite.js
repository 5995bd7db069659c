// SQLite, set up so that a commit is on disk, deleted data is overwritten, and several servers can share the file.
import { closeSync, existsSync, mkdirSync, openSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTick, setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, sql } from 'kysely';
import { flagSqliteBackup } from '../restore/origin.js';
import { adjustReserve } from './sqliteReserve.js';

const LOCK_WAIT_MS = 10_000;
const RETRY_MS = 25;
const LOG_BYTES = 2 * 1024 * 1024;
const REST_BEFORE_CHECKPOINT_MS = 5;

export const sqliteFile = (folder) => join(folder, 'health-score-coach.db');

export const UNFINISHED_BACKUP = 'unfinished-backup-';

export const unfinishedBackupsIn = (folder) => readdirSync(folder).filter((name) => name.startsWith(UNFINISHED_BACKUP));

/** Makes an empty database file that only its owner can read. SQLite gives its side files the same permissions. */
function createPrivateFile(folder) {
  const file = sqliteFile(folder);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // Closing any descriptor of a file drops this process's locks on it, so one that exists is left alone.
  if (existsSync(file)) return file;
  if (unfinishedBackupsIn(folder).length > 0) throw new Error('it is a backup that never finished. Use another one.');
  closeSync(openSync(file, 'a', 0o600));
  return file;
}

// SQLite does not wait for the lock when two processes switch a new file to WAL at once.
async function switchToWal(database) {
  for (let waited = 0; ; waited += RETRY_MS) {
    try {
      return database.pragma('journal_mode = WAL');
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY') || waited > LOCK_WAIT_MS) throw error;
      await sleep(RETRY_MS);
    }
  }
}

// SQLite would copy its log into the database as part of a commit, which doubles the time that others wait for it.
function checkpointingApart(database, file) {
  database.pragma('wal_autocheckpoint = 0');
  database.pragma(`journal_size_limit = ${LOG_BYTES}`);
  let isDue = false;
  return async function checkpointSoon() {
    if (isDue) return;
    isDue = true;
    await nextTick();
    await sleep(REST_BEFORE_CHECKPOINT_MS);
    isDue = false;
    try {
      if (statSync(`${file}-wal`).size > LOG_BYTES) database.pragma('wal_checkpoint(passive)');
    } catch {
      // The database is closed, busy or out of room. The log keeps everything, and the next write tries again.
    }
  };
}

/** The database as Kysely uses it, with `beforeWrite()` called ahead of each transaction or lone write. */
const watchingWrites = (database, beforeWrite) => ({
  prepare(text) {
    const statement = database.prepare(text);
    if (!statement.readonly && !database.inTransaction) beforeWrite();
    return statement;
  },
  close: () => database.close(),
  get inTransaction() {
    return database.inTransaction;
  },
});

async function connect(folder) {
  const file = createPrivateFile(folder);
  adjustReserve(folder);
  const database = new Database(file, { timeout: LOCK_WAIT_MS });
  flagSqliteBackup(database);
  await switchToWal(database);
  for (const pragma of ['synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) database.pragma(pragma);
  const checkpointSoon = checkpointingApart(database, file);
  return watchingWrites(database, () => {
    adjustReserve(folder);
    checkpointSoon();
  });
}

// A transaction that reads first fails at its first write if another server wrote meanwhile, so each locks at once.
class LockingDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

// Migrations then run in one such transaction: whole or not at all, and one server at a time.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(folder) {
  const config = { database: () => connect(folder) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}

export const readOnlySqliteDialect = (folder) =>
  new SqliteDialect({
    database: async () => new Database(sqliteFile(folder), { readonly: true, timeout: LOCK_WAIT_MS }),
  });

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

/** Empties the write-ahead log, which still holds old copies of deleted rows. False while a reader needs it. */
export const emptyLog = (db) =>
  db.connection().execute(async (connection) => {
    // Waiting for the reader here would stop the whole server.
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      return (await sql`pragma wal_checkpoint(truncate)`.execute(connection)).rows[0].busy === 0;
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(LOCK_WAIT_MS)}`.execute(connection);
    }
  });
