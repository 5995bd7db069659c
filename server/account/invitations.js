// With SIGN_UP=invited, a new account needs a code: a relative's family invite, or one from the `invite` command.
// Each code lets in one account.
import { statusOf } from '../../src/core/care/links.js';
import { INVITE_DAYS } from '../../src/core/care/shareable.js';
import { DAY_MS } from '../../src/core/days.js';
import { hashCode, newCode } from '../auth/secrets.js';
import { findLink } from '../care/linkTable.js';
import { apiError, diskFullError } from '../http/errors.js';

const CODE_GROUPS = 4;

export async function issueSignUpCode(db, now) {
  const code = newCode(CODE_GROUPS);
  await db.deleteFrom('sign_up_codes').where('expires_at', '<=', now).execute();
  const row = { code_hash: hashCode(code), expires_at: now + INVITE_DAYS * DAY_MS, used: 0 };
  await db.insertInto('sign_up_codes').values(row).execute();
  return code;
}

async function useUp(trx, code, now) {
  const codeHash = hashCode(code);
  const link = await findLink(trx, { code_hash: codeHash });
  if (link && statusOf(link, now) === 'invited') {
    await trx
      .insertInto('sign_up_codes')
      .values({ code_hash: codeHash, expires_at: link.expiresAt, used: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return trx
    .updateTable('sign_up_codes')
    .set({ used: 1 })
    .where('code_hash', '=', codeHash)
    .where('used', '=', 0)
    .where('expires_at', '>', now)
    .returning('used')
    .executeTakeFirst();
}

/** Throws if no account can be made now. Otherwise returns `admit(trx)`, for the transaction that makes it. */
export async function prepareAdmission({ settings, disk, now }, inviteCode) {
  if (await disk.isFull()) throw diskFullError();
  if (settings.SIGN_UP === 'open') return async () => {};
  if (!inviteCode) throw apiError(403, 'invite_needed', 'This server takes new accounts by invitation only.');
  return async (trx) => {
    if (await useUp(trx, inviteCode, now())) return;
    throw apiError(403, 'invite_unusable', 'This invite code is wrong, has expired or has been used.');
  };
}
