import { DAY_MS } from '../../src/core/days.js';
import { compileOnce } from '../db/compileOnce.js';
import { hashSecret, newToken } from './secrets.js';

const LIFETIME_MS = 90 * DAY_MS;

/** Starts a session of `kind` ('phone' or 'watch') and returns its token, of which only the hash is kept. */
export async function issueSession(db, { userId, kind, now }) {
  const token = newToken();
  await db.deleteFrom('sessions').where('user_id', '=', userId).where('expires_at', '<=', now).execute();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashSecret(token), user_id: userId, kind, expires_at: now + LIFETIME_MS })
    .execute();
  return token;
}

const selectSession = compileOnce((db, slot) =>
  db.selectFrom('sessions').select(['user_id', 'kind', 'expires_at']).where('token_hash', '=', slot('tokenHash')),
);

/** `{ userId, kind }` or null. Never cached, so that signing out takes effect at once on every server. */
export async function findSession(db, token, now) {
  const tokenHash = hashSecret(token);
  const [row] = await selectSession(db, { tokenHash });
  if (!row || row.expires_at <= now) return null;
  // Use extends a session, with at most one write a day.
  const expiresAt = now + LIFETIME_MS;
  if (expiresAt - row.expires_at >= DAY_MS) {
    await db.updateTable('sessions').set({ expires_at: expiresAt }).where('token_hash', '=', tokenHash).execute();
  }
  return { userId: row.user_id, kind: row.kind };
}

export async function endSession(db, token) {
  await db.deleteFrom('sessions').where('token_hash', '=', hashSecret(token)).execute();
}

/** Ends all of a user's sessions, or those of one `kind`. */
export async function endSessions(db, { userId, kind }) {
  const sessions = db.deleteFrom('sessions').where('user_id', '=', userId);
  await (kind ? sessions.where('kind', '=', kind) : sessions).execute();
}
