// Each function returns what its route replies with, or null when it refuses.
import { randomUUID } from 'node:crypto';
import { hashCode, hashPassword, newRecoveryCode, passwordMatches } from './secrets.js';
import { endSessions, issueSession } from './sessions.js';

async function newCredentials(password) {
  const recoveryCode = newRecoveryCode();
  const hashes = {
    password_hash: await hashPassword(password),
    recovery_hash: hashCode(recoveryCode),
    recovery_confirmed: 0,
  };
  return { recoveryCode, hashes };
}

/** Runs `change`, a write to one row of users, and signs that user in within the same transaction. */
const signInAfter = (db, change, { now, endOthers = false, admit }) =>
  db.transaction().execute(async (trx) => {
    const account = await change(trx).returning(['id', 'email']).executeTakeFirst();
    if (!account) return null;
    await admit?.(trx);
    if (endOthers) await endSessions(trx, { userId: account.id });
    return { token: await issueSession(trx, { userId: account.id, kind: 'phone', now }), account };
  });

export async function signUp(db, { email, password }, now, admit) {
  const { recoveryCode, hashes } = await newCredentials(password);
  const insert = (trx) =>
    trx
      .insertInto('users')
      .values({ id: randomUUID(), email, ...hashes, created_at: now })
      .onConflict((conflict) => conflict.column('email').doNothing());
  const session = await signInAfter(db, insert, { now, admit });
  return session && { ...session, recoveryCode };
}

export async function signIn(db, { email, password }, now) {
  const user = await db.selectFrom('users').select('password_hash').where('email', '=', email).executeTakeFirst();
  if (!(await passwordMatches(user?.password_hash, password))) return null;
  // Locks the row and finds none if the password was reset while it was being checked.
  const confirm = (trx) =>
    trx.updateTable('users').set(user).where('email', '=', email).where('password_hash', '=', user.password_hash);
  return signInAfter(db, confirm, { now });
}

export async function resetPassword(db, { email, recoveryCode: usedCode, password }, now) {
  const { recoveryCode, hashes } = await newCredentials(password);
  const replace = (trx) =>
    trx.updateTable('users').set(hashes).where('email', '=', email).where('recovery_hash', '=', hashCode(usedCode));
  const session = await signInAfter(db, replace, { now, endOthers: true });
  return session && { ...session, recoveryCode };
}
