// To settle a write to an experiment, the server needs all of the account's experiments and edits. So these have
// limits of their own, and are loaded with pauses before the account is locked.
import { bearsOnHolds, createHolds } from '#src/core/experiments/holding.js';
import { targetKey } from '#src/core/records/edits.js';

export const HOLD_LIMITS = { records: 10_000, length: 5_000_000, editsOfOne: 20 };

const tooMany = (message) => ({ error: 'too_large', message });

const rowsOf = (db, userId) =>
  db
    .selectFrom('records')
    .select('body')
    .where('user_id', '=', userId)
    .where('type', 'in', ['edit', 'experiment'])
    .orderBy('type');

/** The `holds` for `settleWrite`, with `refusalOf(write)` and `catchUp(trx, lastSeq)` for each transaction. */
export async function loadHolds(db, userId, pause) {
  const holds = createHolds([]);
  const live = new Map();
  const editCounts = new Map();
  let length = 0;

  function count(entry, sign) {
    if (!entry) return;
    length += sign * entry.length;
    if (entry.target) editCounts.set(entry.target, (editCounts.get(entry.target) ?? 0) + sign);
  }

  function take(record) {
    const key = `${record.type}/${record.id}`;
    count(live.get(key), -1);
    if (record.deleted) live.delete(key);
    else
      live.set(key, {
        length: JSON.stringify(record.data).length,
        target: record.type === 'edit' && targetKey(record),
      });
    count(live.get(key), 1);
    holds.take(record);
  }

  function refusalOf(write) {
    if (write.deleted || !bearsOnHolds(write)) return null;
    const isNew = !live.has(`${write.type}/${write.id}`);
    if (length >= HOLD_LIMITS.length || (isNew && live.size >= HOLD_LIMITS.records)) {
      return tooMany('This account has too many experiments. Delete some first.');
    }
    const isCrowded = isNew && write.type === 'edit' && editCounts.get(targetKey(write)) >= HOLD_LIMITS.editsOfOne;
    return isCrowded ? tooMany(`A record can have ${HOLD_LIMITS.editsOfOne} kinds of edit.`) : null;
  }

  const user = await db.selectFrom('users').select('last_seq').where('id', '=', userId).executeTakeFirst();
  let seenSeq = user?.last_seq ?? 0;
  for (const { body } of await rowsOf(db, userId).where('deleted', '=', 0).execute()) {
    take(JSON.parse(body));
    await pause();
  }

  /** Takes in what was written since, through this server or another. */
  async function catchUp(trx, lastSeq) {
    if (lastSeq === seenSeq) return;
    for (const { body } of await rowsOf(trx, userId).where('seq', '>', seenSeq).execute()) take(JSON.parse(body));
    seenSeq = lastSeq;
  }

  return { take, meetsRival: holds.meetsRival, refusalOf, catchUp };
}
