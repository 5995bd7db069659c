// What an account may store. Each row counts with its size and the room that its keys take.
import { DISK_FULL } from '../http/errors.js';

export const ROW_BYTES = 200;
export const COMMIT_BYTES = 100;

/** Why an account that holds `storedBytes` may not store more, as `{ error, message }`, or null if it may. */
export function refusalOfMore({ QUOTA_MB }, { storedBytes, diskIsFull }) {
  if (diskIsFull) return DISK_FULL;
  if (storedBytes < QUOTA_MB * 1e6) return null;
  const message = `This account has used its ${QUOTA_MB} MB. Delete something, or ask whoever runs the server for more.`;
  return { error: 'quota_exceeded', message };
}

/** Counts `bytes`, which may be negative, against the account's quota. */
export const addStoredBytes = (trx, userId, bytes) =>
  trx
    .updateTable('users')
    .set((row) => ({ stored_bytes: row('stored_bytes', '+', bytes) }))
    .where('id', '=', userId)
    .execute();
