// Accounts that are not signed in but have left data on this device. Only their server can say what became of them.
import { openAccountSpace, storedAccountIds } from '#src/storage/accountSpace.js';
import { askStanding } from './standing.js';

const OWNER_KEY = 'progress/owner';

/** Notes whose data this is and where their server is. Without room for that, the data is still found at sign-in. */
export const noteOwner = (storage, { address, account: { id, email } }) =>
  openAccountSpace(storage, id)
    .write(OWNER_KEY, JSON.stringify({ address, email }))
    .catch(() => {});

/**
 * Asks about every stored account but `openId`. Resolves to those that were `deleted`, and to the `orphans`, which hold
 * data that their server has no account for. Both are lists of `{ id, email }`.
 */
export async function reviewKeptAccounts({ storage, connect, openId }) {
  const found = { deleted: [], orphans: [] };
  for (const id of await storedAccountIds(storage)) {
    const space = openAccountSpace(storage, id);
    const { address, email } = JSON.parse(await space.read(OWNER_KEY)) ?? {};
    if (!address || id === openId) continue;
    const standing = await askStanding(connect({ address }), { accountId: id }).catch(() => null);
    if (standing === 'deleted') found.deleted.push({ id, email });
    if (standing === 'unknown' && (await space.keys()).length > 1) found.orphans.push({ id, email });
  }
  return found;
}
