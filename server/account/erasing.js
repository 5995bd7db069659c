// Deleting an account has two parts. One short transaction ends it and frees its email address. Its rows then go a few
// at a time, which holds nobody up, and any server finishes what a stopped one left.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { rememberDeleted } from '../auth/standing.js';
import { isDiskFull } from '../db/diskFull.js';
import { withAccountLocked } from '../db/lockAccount.js';
import { emptyLog, isSqlite } from '../db/sqlite.js';
import { restAfter } from '../fairness/pace.js';

const SLICE_ROWS = { usualLeast: 32, most: 1000 };
const SLICE_MS = 20;
const LOG_RETRY_MS = 250;
const SWEEP_MS = 60_000;

/** From this commit on, nothing can be read from the account or written to it. */
export const endAccount = (db, userId, now) =>
  withAccountLocked(db, userId, async (trx) => {
    await rememberDeleted(trx, userId);
    await trx.deleteFrom('sessions').where('user_id', '=', userId).execute();
    for (const side of ['carer_id', 'member_id']) await trx.deleteFrom('care_links').where(side, '=', userId).execute();
    // With a space, it is nobody's address.
    const nobody = { email: `deleted ${userId}`, password_hash: '', recovery_hash: '', deleted_at: now };
    await trx.updateTable('users').set(nobody).where('id', '=', userId).execute();
  });

async function deleteSome(db, table, userId, count) {
  const place = sql.ref(isSqlite(db) ? 'rowid' : 'ctid');
  const some = sql`select ${place} from ${sql.table(table)} where user_id = ${userId} limit ${count}`;
  const isAmong = isSqlite(db) ? sql`${place} in (${some})` : sql`${place} = any(array(${some}))`;
  return Number((await db.deleteFrom(table).where(isAmong).executeTakeFirst()).numDeletedRows);
}

/** Returns `erase(userId)` for an ended account, which never rejects. It also looks for accounts that are left over. */
export function startErasing(app) {
  const { db } = app;
  const running = new Map();
  let isClosing = false;

  // Rows differ a thousandfold in size, so their number follows how long the last slice took.
  async function emptyTable(table, userId) {
    for (let count = SLICE_ROWS.usualLeast; !isClosing;) {
      const start = performance.now();
      try {
        if ((await deleteSome(db, table, userId, count)) < count) return;
        const isQuick = performance.now() - start < SLICE_MS;
        if (isQuick) count = Math.min(count * 2, SLICE_ROWS.most);
        else if (count > SLICE_ROWS.usualLeast) count = Math.ceil(count / 2);
      } catch (error) {
        if (!isDiskFull(error) || count === 1) throw error;
        await app.disk.makeRoom();
        if (isSqlite(db)) await emptyLog(db);
        count = Math.ceil(count / 4);
      }
      await restAfter(performance.now() - start);
    }
  }

  async function eraseRows(userId) {
    for (const { name, columns } of await db.introspection.getTables()) {
      if (columns.some((column) => column.name === 'user_id')) await emptyTable(name, userId);
    }
    if (isClosing) return;
    await db.deleteFrom('users').where('id', '=', userId).execute();
    while (isSqlite(db) && !isClosing && !(await emptyLog(db))) await sleep(LOG_RETRY_MS);
  }

  const report = (error) => app.log.error({ err: error }, 'erasing an account failed, and will be tried again');

  function erase(userId) {
    if (!running.has(userId))
      running.set(
        userId,
        eraseRows(userId)
          .catch(report)
          .finally(() => running.delete(userId)),
      );
    return running.get(userId);
  }

  async function sweep() {
    const ended = await db.selectFrom('users').select('id').where('deleted_at', 'is not', null).execute();
    for (const { id } of ended) if (!isClosing) await erase(id);
  }

  const timer = setInterval(() => sweep().catch(report), SWEEP_MS).unref();
  app.addHook('onReady', async () => void sweep().catch(report));
  app.addHook('onClose', async () => {
    isClosing = true;
    clearInterval(timer);
    await Promise.all(running.values());
  });
  return erase;
}
