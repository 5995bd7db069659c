// Sign-ins are random tokens that the database can end at once, on every server that shares it.
import { DAY_MS } from '#src/core/days.js';
import { isDiskFull } from '../db/diskFull.js';
import { hashSecret, newToken } from './secrets.js';

const LIFETIME_MS = 90 * DAY_MS;
export const MOST_SIGN_INS = 200;

/** Ended sessions are remembered, so that their devices can be told. */
async function endMatching(db, condition) {
  await db
    .insertInto('ended_sessions')
    .columns(['token_hash', 'user_id'])
    .expression(db.selectFrom('sessions').select(['token_hash', 'user_id']).where(condition))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.deleteFrom('sessions').where(condition).execute();
}

/** Starts a session of `kind` ('phone' or 'watch') and returns its token, of which only the hash is kept. */
export async function issueSession(db, { userId, kind, now }) {
  const token = newToken();
  await endMatching(db, (row) => row('user_id', '=', userId).and('expires_at', '<=', now));
  const phones = db
    .selectFrom('sessions')
    .select('token_hash')
    .where('user_id', '=', userId)
    .where('kind', '=', 'phone');
  const leastUsed = phones
    .orderBy('expires_at', 'desc')
    .limit(MOST_SIGN_INS)
    .offset(MOST_SIGN_INS - 1);
  if (kind === 'phone') await endMatching(db, (row) => row('token_hash', 'in', leastUsed));
  await db
    .insertInto('sessions')
    .values({ token_hash: hashSecret(token), user_id: userId, kind, expires_at: now + LIFETIME_MS })
    .execute();
  return token;
}

/** `{ userId, kind }` or null. Never cached, so that signing out takes effect at once on every server. */
export async function findSession(db, token, now) {
  const tokenHash = hashSecret(token);
  const row = await db
    .selectFrom('sessions')
    .select(['user_id', 'kind', 'expires_at'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!row || row.expires_at <= now) return null;
  // Use extends a session, with at most one write a day.
  const expiresAt = now + LIFETIME_MS;
  if (expiresAt - row.expires_at >= DAY_MS) {
    const extension = db.updateTable('sessions').set({ expires_at: expiresAt }).where('token_hash', '=', tokenHash);
    await extension.execute().catch((error) => isDiskFull(error) || Promise.reject(error));
  }
  return { userId: row.user_id, kind: row.kind };
}

export const endSession = (db, token) =>
  db.transaction().execute((trx) => endMatching(trx, (row) => row('token_hash', '=', hashSecret(token))));

/** Ends all of a user's sessions, those of one `kind`, or all but that of `exceptToken`. */
export const endSessions = (trx, { userId, kind, exceptToken }) =>
  endMatching(trx, (row) =>
    row.and([
      row('user_id', '=', userId),
      ...(kind ? [row('kind', '=', kind)] : []),
      ...(exceptToken ? [row('token_hash', '!=', hashSecret(exceptToken))] : []),
    ]),
  );

/** Whether this server ended the session or let it expire. False for a token that it does not know. */
export async function hasEnded(db, token, now) {
  const rowOf = (table) => db.selectFrom(table).select('user_id').where('token_hash', '=', hashSecret(token));
  const expired = await rowOf('sessions').where('expires_at', '<=', now).executeTakeFirst();
  return Boolean(expired ?? (await rowOf('ended_sessions').executeTakeFirst()));
}
