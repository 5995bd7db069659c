// An account has at most one watch. The watch knows itself by a secret of its own making, which it trades for a token
// while the account says "connected".
import { NO_WATCH, PAIRING_CODE_GROUPS, PAIRING_CODE_MS } from '#src/core/watch/pairing.js';
import { hashCode, hashSecret, newCode } from '../auth/secrets.js';
import { endSessions, findSession, issueSession } from '../auth/sessions.js';
import { withAccountLocked } from '../db/lockAccount.js';
import { signedOutError } from '../http/errors.js';

const PAIRING_KIND = 'pairing';
const NEVER = Number.MAX_SAFE_INTEGER;

// No bearer token holds a space, so the secret never passes as one.
const hashDevice = (secret) => hashSecret(`watch ${secret}`);

const findWatch = (db, column, value) =>
  db.selectFrom('watches').selectAll().where(column, '=', value).executeTakeFirst();

export async function describeWatch(db, userId) {
  const watch = await findWatch(db, 'user_id', userId);
  return watch ? { status: watch.status, changedAt: new Date(watch.changed_at).toISOString() } : NO_WATCH;
}

/** A new code for the watch to show. It replaces that watch's earlier one. */
export async function issueCode(db, secret, now) {
  const code = newCode(PAIRING_CODE_GROUPS);
  const fields = { code_hash: hashCode(code), expires_at: now + PAIRING_CODE_MS };
  await db.deleteFrom('watch_codes').where('expires_at', '<=', now).execute();
  await db
    .insertInto('watch_codes')
    .values({ device_hash: hashDevice(secret), ...fields })
    .onConflict((conflict) => conflict.column('device_hash').doUpdateSet(fields))
    .execute();
  return code;
}

async function forget(trx, userId) {
  for (const kind of ['watch', PAIRING_KIND]) await endSessions(trx, { userId, kind });
}

/** Uses up the code, and puts its watch in the place of the account's earlier one. Null when the code is wrong. */
export const pairWatch = (db, { userId, phoneToken, code, now }) =>
  withAccountLocked(db, userId, async (trx) => {
    if (!(await findSession(trx, phoneToken, now))) throw signedOutError();
    const claimed = await trx
      .deleteFrom('watch_codes')
      .where('code_hash', '=', hashCode(code))
      .where('expires_at', '>', now)
      .returning('device_hash')
      .executeTakeFirst();
    if (!claimed) return null;
    const earlier = await findWatch(trx, 'device_hash', claimed.device_hash);
    if (earlier) await forget(trx, earlier.user_id);
    await forget(trx, userId);
    await trx
      .insertInto('sessions')
      .values({ token_hash: claimed.device_hash, user_id: userId, kind: PAIRING_KIND, expires_at: NEVER })
      .execute();
    await trx
      .insertInto('watches')
      .values({ ...claimed, user_id: userId, status: 'connected', changed_at: now })
      .execute();
    return describeWatch(trx, userId);
  });

export const setWatchStatus = (db, { userId, status, now }) =>
  withAccountLocked(db, userId, async (trx) => {
    await trx
      .updateTable('watches')
      .set({ status, changed_at: now })
      .where('user_id', '=', userId)
      .where('status', '!=', status)
      .execute();
    if (status === 'disconnected') await endSessions(trx, { userId, kind: 'watch' });
    return describeWatch(trx, userId);
  });

export const removeWatch = (db, userId) => withAccountLocked(db, userId, (trx) => forget(trx, userId));

// Each new token ends the one before, so a token whose reply was lost is worth nothing.
const issueToken = (db, { user_id: userId, device_hash: deviceHash }, now) =>
  withAccountLocked(db, userId, async (trx) => {
    const watch = await findWatch(trx, 'device_hash', deviceHash);
    if (watch?.status !== 'connected' || watch.user_id !== userId) return null;
    await trx.deleteFrom('watch_codes').where('device_hash', '=', deviceHash).execute();
    await endSessions(trx, { userId, kind: 'watch' });
    return { status: 'connected', accountId: userId, token: await issueSession(trx, { userId, kind: 'watch', now }) };
  });

/** A token for a connected watch. Any other learns its status, and whether the code that it shows still holds. */
export async function admitWatch(db, secret, now) {
  const deviceHash = hashDevice(secret);
  const watch = await findWatch(db, 'device_hash', deviceHash);
  const admitted = watch?.status === 'connected' && (await issueToken(db, watch, now));
  if (admitted) return admitted;
  const code = await db.selectFrom('watch_codes').selectAll().where('device_hash', '=', deviceHash).executeTakeFirst();
  return { status: watch ? 'disconnected' : 'unpaired', codeHolds: code?.expires_at > now };
}
