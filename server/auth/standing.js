// What became of an account and a sign-in. A device erases its copy only on the server's word, since a token that is
// merely unknown may be newer than a restored backup.
import { hasEnded } from './sessions.js';
import { hashSecret } from './secrets.js';

export const STANDINGS = ['deleted', 'unknown', 'ended', 'exists'];

/** Keeps a hash of the account's random id, and nothing else of it. */
export const rememberDeleted = (trx, userId) =>
  trx
    .insertInto('deleted_accounts')
    .values({ id_hash: hashSecret(userId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export async function standingOf(db, { accountId, token }, now) {
  const holds = (table, column, value) =>
    db.selectFrom(table).select(column).where(column, '=', value).executeTakeFirst();
  // In this order, an account that is deleted meanwhile is never taken for an unknown one.
  const exists = await holds('users', 'id', accountId);
  if (await holds('deleted_accounts', 'id_hash', hashSecret(accountId))) return 'deleted';
  if (!exists) return 'unknown';
  return token && (await hasEnded(db, token, now)) ? 'ended' : 'exists';
}
