// A cursor is a number in the account's sequence, joined with the random mark of the commit that used that number.
// After a restore from backup the numbers are used again with other marks, so a device's cursor gives the restore
// away even when other devices have written past it.
import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { apiError } from '../http/errors.js';

const MARKS = 2 ** 21;

export const newMark = () => randomInt(MARKS);

export const toCursor = ({ seq, mark }) => seq * MARKS + mark;

export const fromCursor = (cursor) => ({ seq: Math.floor(cursor / MARKS), mark: cursor % MARKS });

// A receipt is the cursor of the account's latest commit, given with the answer to an upload. The device shows it with
// its next call, and so learns that the server has lost that upload even if it never fetched anything after it.

export const receiptField = z.coerce.number().int().min(0).optional().describe('The receipt of the last upload');

const commitsOf = (db, userId) => db.selectFrom('commits').select(['seq', 'mark']).where('user_id', '=', userId);

export async function issueReceipt(db, userId) {
  const head = await commitsOf(db, userId).orderBy('seq', 'desc').limit(1).executeTakeFirst();
  return head ? toCursor(head) : 0;
}

export async function checkReceipt(db, userId, receipt) {
  if (!receipt) return;
  const { seq, mark } = fromCursor(receipt);
  const commit = await commitsOf(db, userId).where('seq', '=', seq).executeTakeFirst();
  if (commit?.mark !== mark) throw apiError(409, 'restored', 'The server has lost writes. Upload the local copy.');
}
