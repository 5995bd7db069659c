// SQLite, set up so that a commit is on disk, deleted data is overwritten, and several servers can share the file.
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, sql } from 'kysely';
import { flagSqliteBackup } from '../restore/origin.js';

const LOCK_WAIT_MS = 10_000;
const RETRY_MS = 25;
const STATEMENTS_KEPT = 200;
const LONGEST_KEPT_SQL = 1000;

export const sqliteFile = (folder) => join(folder, 'health-score-coach.db');

/** Makes an empty database file that only its owner can read. SQLite gives its side files the same permissions. */
export function createPrivateFile(folder) {
  const file = sqliteFile(folder);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // Closing any descriptor of a file drops this process's locks on it, so one that exists is left alone.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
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

// Kysely prepares each query anew, which costs more than running a small one.
function reusingStatements(database) {
  const statements = new Map();
  return {
    prepare(text) {
      if (text.length > LONGEST_KEPT_SQL) return database.prepare(text);
      if (!statements.has(text)) {
        if (statements.size >= STATEMENTS_KEPT) statements.clear();
        statements.set(text, database.prepare(text));
      }
      return statements.get(text);
    },
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

async function connect(folder) {
  const database = new Database(createPrivateFile(folder), { timeout: LOCK_WAIT_MS });
  flagSqliteBackup(database);
  await switchToWal(database);
  for (const pragma of ['synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) database.pragma(pragma);
  return reusingStatements(database);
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

/** Empties SQLite's write-ahead log, which still holds old copies of deleted rows. */
export async function eraseDeletedRows(db) {
  if (db.getExecutor().adapter instanceof SqliteAdapter) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
