// Tells the database that a server last ran on from a restored copy of it, with no help from the operator.

import { closeSync, existsSync, openSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';

const firstRow = async (trx, query) => (await query.execute(trx)).rows[0];

/**
 * A server keeps its SQLite file in WAL mode, and no backup is in that mode. Call this before switching to it.
 * The flag stays in the file until `adopt`, so a server that stops in between does not forget.
 */
export function flagSqliteBackup(database) {
  const pragma = (name) => database.pragma(name, { simple: true });
  if (pragma('schema_version') > 0 && pragma('journal_mode') !== 'wal') pragma('user_version = 1');
}

// A copy of a stopped server's folder is in WAL mode, but its files are younger. The file that is asked is never
// written to, because some file systems give the time of the last change as the time of birth.
function birthOf(folder) {
  const file = join(folder, 'origin');
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  return String(statSync(file, { bigint: true }).birthtimeNs);
}

const sqliteOrigin = (folder) => ({
  async inspect(trx) {
    const stamp = birthOf(folder);
    const stored = await firstRow(trx, sql`select stamp from origin`);
    const { user_version: flagged } = await firstRow(trx, sql`select user_version from pragma_user_version`);
    return { isCopy: Boolean(flagged || (stored && stored.stamp !== stamp)), isStamped: Boolean(stored) };
  },
  async adopt(trx) {
    await sql`pragma user_version = 0`.execute(trx);
    await sql`insert into origin values (${birthOf(folder)})`.execute(trx);
  },
});

// A restored row lies in a new table and was written by another transaction. Vacuums and pg_upgrade change neither.
const ROW_IDENTITY = sql`tableoid::text || ' ' || xmin::text`;

const postgresOrigin = {
  async inspect(trx) {
    await sql`lock table origin in exclusive mode`.execute(trx);
    const stored = await firstRow(trx, sql`select stamp <> ${ROW_IDENTITY} as moved from origin`);
    if (stored) return { isCopy: stored.moved, isStamped: true };
    // 0.1.0 left no stamp. Its migrations made `users` first, and a dump makes tables in the order of their names.
    const order = await firstRow(trx, sql`select 'care_links'::regclass::oid < 'users'::regclass::oid as dumped`);
    return { isCopy: order.dumped, isStamped: false };
  },
  async adopt(trx) {
    await sql`insert into origin values ('')`.execute(trx);
    await sql`update origin set stamp = ${ROW_IDENTITY}`.execute(trx);
  },
};

/** Makes this database the original. If it was a copy, `onCopy(trx)` runs in the same transaction. Returns whether. */
export const adoptDatabase = (db, { DATABASE_URL, DATA_DIR }, onCopy) =>
  db.transaction().execute(async (trx) => {
    const origin = DATABASE_URL ? postgresOrigin : sqliteOrigin(DATA_DIR);
    const { isCopy, isStamped } = await origin.inspect(trx);
    if (isCopy) await onCopy(trx);
    if (isCopy || !isStamped) {
      await trx.deleteFrom('origin').execute();
      await origin.adopt(trx);
    }
    return isCopy;
  });
