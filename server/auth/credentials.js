// A signed-in user's own password and recovery code. Each function returns a falsy value when it refuses.
import { hashCode, hashPassword, newRecoveryCode, passwordMatches } from './secrets.js';
import { endSessions } from './sessions.js';

const passwordHashOf = async (db, userId) =>
  (await db.selectFrom('users').select('password_hash').where('id', '=', userId).executeTakeFirst())?.password_hash;

/** Finds no row if `column` has changed since it was checked. */
const updateUser = (db, userId, [column, checked], changes) =>
  db.updateTable('users').set(changes).where('id', '=', userId).where(column, '=', checked).returning('id');

/** Ends every session but that of `token`, as whoever knew the old password may hold one. */
export async function changePassword(db, { userId, token, password, newPassword }) {
  const stored = await passwordHashOf(db, userId);
  // A repeat after a lost reply finds the new password in place.
  if (!(await passwordMatches(stored, password))) return passwordMatches(stored, newPassword);
  const changes = { password_hash: await hashPassword(newPassword) };
  return db.transaction().execute(async (trx) => {
    const changed = await updateUser(trx, userId, ['password_hash', stored], changes).executeTakeFirst();
    if (changed) await endSessions(trx, { userId, exceptToken: token });
    return changed;
  });
}

export async function replaceRecoveryCode(db, { userId, password }) {
  const stored = await passwordHashOf(db, userId);
  if (!(await passwordMatches(stored, password))) return null;
  const recoveryCode = newRecoveryCode();
  const changes = { recovery_hash: hashCode(recoveryCode), recovery_confirmed: 0 };
  return (await updateUser(db, userId, ['password_hash', stored], changes).executeTakeFirst()) && { recoveryCode };
}

export const confirmRecoveryCode = (db, { userId, recoveryCode }) =>
  updateUser(db, userId, ['recovery_hash', hashCode(recoveryCode)], { recovery_confirmed: 1 }).executeTakeFirst();
