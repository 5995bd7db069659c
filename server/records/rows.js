// Records as rows, for a writer that holds the account's lock.
import { publicRecord } from '#src/core/records/settle.js';
import { newMark } from '../sync/cursor.js';
import { COMMIT_BYTES, ROW_BYTES, addStoredBytes } from './quota.js';
import { bodyBytes } from './read.js';

export const keyOf = ({ type, id }) => `${type}/${id}`;

export function toRow(record) {
  const { type, id, data, deleted, capped, ofWatch, arrivedAt } = record;
  return {
    type,
    id,
    date: data.date ?? null,
    deleted: Number(deleted),
    body: JSON.stringify(publicRecord(record)),
    notes: JSON.stringify({ arrivedAt, ...((capped.length > 0 || ofWatch) && { capped, ofWatch }) }),
  };
}

/** What a row counts against the quota. */
export const weightOf = ({ body, notes }) => ROW_BYTES + Buffer.byteLength(body) + (notes?.length ?? 0);

const rowsOf = (db, userId, writes) =>
  db
    .selectFrom('records')
    .where('user_id', '=', userId)
    .where(
      'id',
      'in',
      writes.map(({ id }) => id),
    );

/** The sizes of the stored records that have the ids of `writes`, by id. */
export async function storedSizes(db, userId, writes) {
  const sizes = new Map();
  const rows = writes.length > 0 ? await rowsOf(db, userId, writes).select(['id', bodyBytes]).execute() : [];
  for (const { id, bytes } of rows) sizes.set(id, (sizes.get(id) ?? 0) + bytes);
  return sizes;
}

/** The stored records that `writes` would replace, by key, each with its `weight`. */
export async function loadStored(trx, userId, writes) {
  const rows = await rowsOf(trx, userId, writes).select(['body', 'notes']).execute();
  const records = rows.map((row) => ({ ...JSON.parse(row.body), ...JSON.parse(row.notes), weight: weightOf(row) }));
  return new Map(records.map((record) => [keyOf(record), record]));
}

/** Stores `rows` as one commit, numbered from `after` on. */
export async function saveRows(trx, userId, rows, { after, addedBytes }) {
  const lastSeq = after + rows.length;
  const replaced = ['seq', 'date', 'deleted', 'body', 'notes'];
  await trx
    .insertInto('records')
    .values(rows.map((row, index) => ({ user_id: userId, seq: after + 1 + index, ...row })))
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'id', 'type'])
        .doUpdateSet(({ ref }) => Object.fromEntries(replaced.map((name) => [name, ref(`excluded.${name}`)]))),
    )
    .execute();
  await trx.insertInto('commits').values({ user_id: userId, seq: lastSeq, mark: newMark() }).execute();
  await trx.updateTable('users').set({ last_seq: lastSeq }).where('id', '=', userId).execute();
  await addStoredBytes(trx, userId, addedBytes + COMMIT_BYTES);
}
