import { bearsOnHolds, createHolds } from '../../src/core/experiments/holding.js';
import { parseWrite } from '../../src/core/records/schemas.js';
import { publicRecord, settleWrite } from '../../src/core/records/settle.js';
import { signedOutError } from '../http/errors.js';
import { newMark } from '../sync/cursor.js';
import { readUnfolded } from './read.js';
import { belongsToWatch, watchMayWrite } from './watchEntries.js';

const keyOf = ({ type, id }) => `${type}/${id}`;

function toRow(record) {
  const { type, id, data, deleted, capped, ofWatch } = record;
  return {
    type,
    id,
    date: data.date ?? null,
    deleted: Number(deleted),
    body: JSON.stringify(publicRecord(record)),
    notes: capped.length > 0 || ofWatch ? JSON.stringify({ capped, ofWatch }) : null,
  };
}

/** Locks the user's row until the commit, so that an account's writes commit in the order of their numbers. */
async function reserveSequence(trx, userId, count) {
  const user = await trx
    .updateTable('users')
    .set((row) => ({ last_seq: row('last_seq', '+', count) }))
    .where('id', '=', userId)
    .returning('last_seq')
    .executeTakeFirst();
  if (!user) throw signedOutError();
  return user.last_seq;
}

async function loadStored(trx, userId, writes) {
  const ids = writes.map(({ id }) => id);
  const rows = await trx
    .selectFrom('records')
    .select(['body', 'notes'])
    .where('user_id', '=', userId)
    .where('id', 'in', ids)
    .execute();
  const records = rows.map(({ body, notes }) => ({ ...JSON.parse(body), ...JSON.parse(notes) }));
  return new Map(records.map((record) => [keyOf(record), record]));
}

async function loadHolds(trx, userId, writes) {
  const types = writes.some(bearsOnHolds) ? ['experiment', 'edit'] : [];
  return createHolds(await readUnfolded(trx, userId, { types }));
}

async function save(trx, userId, records, lastSeq) {
  const firstSeq = lastSeq - records.length + 1;
  const replaced = ['seq', 'date', 'deleted', 'body', 'notes'];
  await trx
    .insertInto('records')
    .values(records.map((record, index) => ({ user_id: userId, seq: firstSeq + index, ...toRow(record) })))
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'id', 'type'])
        .doUpdateSet(({ ref }) => Object.fromEntries(replaced.map((name) => [name, ref(`excluded.${name}`)]))),
    )
    .execute();
  await trx.insertInto('commits').values({ user_id: userId, seq: lastSeq, mark: newMark() }).execute();
}

async function apply(trx, userId, writes, { now, kind }) {
  const lastSeq = await reserveSequence(trx, userId, writes.length);
  const current = await loadStored(trx, userId, writes);
  const holds = await loadHolds(trx, userId, writes);
  const changed = new Map();

  const results = writes.map((write) => {
    const key = keyOf(write);
    const stored = current.get(key);
    if (kind === 'watch' && !watchMayWrite(write, stored)) {
      return { error: 'forbidden', message: 'A watch may write only its own water, workouts and breathing.' };
    }
    const settled = settleWrite({ stored, write, now, holds });
    if (!settled) return { record: publicRecord(stored) };
    const record = { ...settled, ofWatch: belongsToWatch(settled, stored) };
    current.set(key, record);
    changed.set(key, record);
    return { record: publicRecord(record) };
  });

  if (changed.size > 0) await save(trx, userId, [...changed.values()], lastSeq);
  return results;
}

/**
 * Checks and applies up to LIMITS.batchRecords `writes` in order, in one transaction (`db` itself, if it is one).
 * Returns `{ record }`, the one that won, or `{ error, message }` for each. `kind` is that of the writer's session.
 */
export async function writeRecords(db, userId, writes, { now, kind = 'phone' }) {
  const parsed = writes.map(parseWrite);
  const valid = parsed.flatMap(({ record }) => record ?? []);
  const run = (trx) => apply(trx, userId, valid, { now, kind });
  let applied = [];
  if (valid.length > 0) applied = await (db.isTransaction ? run(db) : db.transaction().execute(run));
  return parsed.map(({ record, problem }) => (record ? applied.shift() : { error: 'invalid_input', message: problem }));
}
