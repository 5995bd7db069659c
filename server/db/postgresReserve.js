// PostgreSQL does not say how much room its disk has. A table holds some, and gives it back when a write finds the
// disk full. New records then wait until the table can be filled again, which leaves that room for signing in and deleting.
import { sql } from 'kysely';
import { isDiskFull } from './diskFull.js';

// A megabyte, in rows too short for PostgreSQL to compress.
const FILL = sql`insert into disk_reserve select repeat('-', 1000) from generate_series(1, 1000)`;
const EMPTY = sql`truncate disk_reserve`;
const RETRY_MS = 5000;

/** `isFull()` says whether new records must wait. `makeRoom()` is for when a write has failed for want of it. */
export function postgresDisk(db) {
  let fullAt = -Infinity;

  async function makeRoom() {
    fullAt = performance.now();
    // A backup locks the table for as long as it runs.
    await db
      .transaction()
      .execute(async (trx) => {
        await sql`set local lock_timeout = 1000`.execute(trx);
        await EMPTY.execute(trx);
      })
      .catch(() => {});
  }

  async function isFull() {
    if (performance.now() - fullAt < RETRY_MS) return true;
    if (await db.selectFrom('disk_reserve').select(sql.lit(1).as('one')).limit(1).executeTakeFirst()) return false;
    try {
      await FILL.execute(db);
      return false;
    } catch (error) {
      if (!isDiskFull(error)) throw error;
      await makeRoom();
      return true;
    }
  }

  return { isFull, makeRoom };
}
