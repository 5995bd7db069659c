import { signedOutError } from '../http/errors.js';

/**
 * Runs `work(trx, { lastSeq, storedBytes })` in a transaction (`db` itself, if it is one), one at a time for each
 * account, on all servers. It cannot cross a password reset, and answers 401 once the account is deleted.
 */
export async function withAccountLocked(db, userId, work) {
  if (!db.isTransaction) return db.transaction().execute((trx) => withAccountLocked(trx, userId, work));
  // Setting a column to itself holds the row until the commit, in both databases.
  const account = await db
    .updateTable('users')
    .set(({ ref }) => ({ last_seq: ref('last_seq') }))
    .where('id', '=', userId)
    .where('deleted_at', 'is', null)
    .returning(['last_seq as lastSeq', 'stored_bytes as storedBytes'])
    .executeTakeFirst();
  if (!account) throw signedOutError();
  return work(db, account);
}
