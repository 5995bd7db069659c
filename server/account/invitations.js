// With SIGN_UP=invited, a new account needs a code: a relative's family invite, or one from the `invite` command.
// Each code lets in one account.
import { statusOf } from '#src/core/care/links.js';
import { INVITE_DAYS } from '#src/core/care/shareable.js';
import { DAY_MS } from '#src/core/days.js';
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

/** When the code expires, or null if it lets nobody in. */
async function expiryOf(db, codeHash, now) {
  const row = await db.selectFrom('sign_up_codes').selectAll().where('code_hash', '=', codeHash).executeTakeFirst();
  if (row) return !row.used && row.expires_at > now ? row.expires_at : null;
  const link = await findLink(db, { code_hash: codeHash });
  return link && statusOf(link, now) === 'invited' ? link.expiresAt : null;
}

/** Gives nothing to the second of two sign-ups with one code. */
const useUp = (trx, codeHash, expiresAt) =>
  trx
    .insertInto('sign_up_codes')
    .values({ code_hash: codeHash, expires_at: expiresAt, used: 1 })
    .onConflict((conflict) => conflict.column('code_hash').doUpdateSet({ used: 1 }).where('sign_up_codes.used', '=', 0))
    .returning('used')
    .executeTakeFirst();

const unusable = () => apiError(403, 'invite_unusable', 'This invite code is wrong, has expired or has been used.');

/** Throws if no account can be made now. Otherwise returns `admit(trx)`, for the transaction that makes it. */
export async function prepareAdmission({ db, settings, disk, now }, inviteCode) {
  if (await disk.isFull()) throw diskFullError();
  if (settings.SIGN_UP === 'open') return async () => {};
  if (!inviteCode) throw apiError(403, 'invite_needed', 'This server takes new accounts by invitation only.');
  const codeHash = hashCode(inviteCode);
  const expiresAt = await expiryOf(db, codeHash, now());
  if (!expiresAt) throw unusable();
  return async (trx) => {
    if (!(await useUp(trx, codeHash, expiresAt))) throw unusable();
  };
}
