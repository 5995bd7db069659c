// PostgreSQL does not say how much room its disk has. A table holds some, and gives it back when a write finds the
// disk full. New records then wait until the table can be filled again, which leaves that room for signing in and deleting.
import { sql } from 'kysely';
import { isDiskFull } from './diskFull.js';

const fill = (megabytes) =>
  sql`insert into disk_reserve select repeat('-', 400) from generate_series(1, ${2500 * megabytes})`;
const EMPTY = sql`truncate disk_reserve`;
const LOCK_NOT_AVAILABLE = '55P03';
const RETRY_MS = 5000;

/** `isFull()` says whether new records must wait. `makeRoom()` is for when a write has failed for want of it. */
export function postgresDisk(db) {
  let fullAt = -Infinity;

  // A backup locks the table for as long as it runs.
  const change = (steps) =>
    db.transaction().execute(async (trx) => {
      for (const step of [sql`set local lock_timeout = 100`, ...steps]) await step.execute(trx);
    });

  async function makeRoom() {
    fullAt = performance.now();
    await change([EMPTY]).catch(() => {});
  }

  async function isFull() {
    if (performance.now() - fullAt < RETRY_MS) return true;
    if (await db.selectFrom('disk_reserve').select('filler').limit(1).executeTakeFirst()) return false;
    try {
      // The room that the table gave back is not enough to count as room.
      await change([EMPTY, fill(3), EMPTY, fill(1)]);
      return false;
    } catch (error) {
      if (error.code === LOCK_NOT_AVAILABLE) return false;
      if (!isDiskFull(error)) throw error;
      fullAt = performance.now();
      return true;
    }
  }

  return { isFull, makeRoom };
}
