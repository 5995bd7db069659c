import { sql } from 'kysely';
import { EDITABLE_TYPES, foldEdits } from '#src/core/records/edits.js';

/** To select a record's size as `bytes`. Neither database loads the record for it. */
export const bodyBytes = sql`octet_length(body)`.as('bytes');

/**
 * A user's records of `types`, as they are stored, without deleted ones and by date.
 * `from` and `to` are days, both included. With either, records that have no date are left out.
 * `withArrival` adds `arrivedAt`, the server's time in ms when it took the record in, unless 0.1.0 stored it.
 */
async function readUnfolded(db, userId, { types, from, to, withArrival }) {
  if (types.length === 0) return [];
  let query = db
    .selectFrom('records')
    .select(['date', 'seq', 'body', ...(withArrival ? ['notes'] : [])])
    .where('user_id', '=', userId)
    .where('type', 'in', types)
    .where('deleted', '=', 0);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  // Sorted here: the two databases put missing dates at opposite ends.
  const rows = await query.execute();
  rows.sort((a, b) => (a.date ?? '').localeCompare(b.date ?? '') || a.seq - b.seq);
  return rows.map(({ body, notes }) =>
    notes ? { ...JSON.parse(body), arrivedAt: JSON.parse(notes).arrivedAt } : JSON.parse(body),
  );
}

/** The same, with each thing as its edits leave it. There may be very many, so call it in a reading's thread. */
export async function readRecords(db, userId, { types, ...span }) {
  const isEditable = types.some((type) => EDITABLE_TYPES.includes(type));
  return foldEdits(await readUnfolded(db, userId, { types: isEditable ? [...types, 'edit'] : types, ...span }));
}
