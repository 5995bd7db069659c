// The samples that are kept so that a day can be worked out again. They count against the account's quota.
import { DAY_MS } from '#src/core/days.js';
import { FEED_LIMITS } from '#src/core/feed/items.js';
import { withAccountLocked } from '../db/lockAccount.js';
import { createPace } from '../fairness/pace.js';
import { ROW_BYTES, addStoredBytes } from '../records/quota.js';
import { bodyBytes } from '../records/read.js';

const SLICE = { bytes: 512 * 1024, rows: 200 };

const weightOf = (rows) => rows.reduce((sum, { bytes }) => sum + bytes + ROW_BYTES, 0);

/** Calls `work(trx, slice, deletion)` for slices of one kind. `deletion` is the query that removes their stored rows. */
async function replaceInSlices(db, userId, rows, work) {
  const pause = createPace();
  for (let first = 0; first < rows.length;) {
    let [end, bytes] = [first, 0];
    while (rows[end]?.kind === rows[first].kind && end - first < SLICE.rows && bytes < SLICE.bytes) {
      bytes += rows[end].bytes;
      end += 1;
    }
    const slice = rows.slice(first, end);
    await withAccountLocked(db, userId, async (trx) => {
      const days = slice.map(({ day }) => day);
      const own = trx.deleteFrom('feed_days').where('user_id', '=', userId).where('kind', '=', slice[0].kind);
      await work(trx, slice, own.where('day', 'in', days).returning(bodyBytes));
    });
    first = end;
    await pause();
  }
}

export const saveDays = (db, userId, rows, now) =>
  replaceInSlices(
    db,
    userId,
    rows.map((row) => ({ ...row, bytes: Buffer.byteLength(row.body) })),
    async (trx, slice, deletion) => {
      await addStoredBytes(trx, userId, weightOf(slice) - weightOf(await deletion.execute()));
      const values = slice.map(({ bytes, ...row }) => ({ ...row, user_id: userId, touched_at: now }));
      await trx.insertInto('feed_days').values(values).execute();
    },
  );

/** Drops the samples of an account's days that nothing has been posted for since `touchedBefore`. */
export async function dropDays(db, userId, touchedBefore) {
  const old = db.selectFrom('feed_days').where('user_id', '=', userId).where('touched_at', '<=', touchedBefore);
  const rows = await old.select(['kind', 'day', bodyBytes]).orderBy('kind').execute();
  await replaceInSlices(db, userId, rows, async (trx, slice, deletion) => {
    await addStoredBytes(trx, userId, -weightOf(await deletion.where('touched_at', '<=', touchedBefore).execute()));
  });
}

export async function dropExpiredDays(db, now) {
  const touchedBefore = now - FEED_LIMITS.keptDays * DAY_MS;
  const owners = db.selectFrom('feed_days').innerJoin('users', 'users.id', 'user_id').select('user_id').distinct();
  const expired = owners.where('touched_at', '<=', touchedBefore).where('deleted_at', 'is', null);
  for (const { user_id: userId } of await expired.execute()) await dropDays(db, userId, touchedBefore);
}
