import { bodyBytes } from '../records/read.js';
import { fromCursor, toCursor } from './cursor.js';

export const PAGE_RECORDS = 2000;
export const PAGE_BYTES = 1024 * 1024;
const START = { seq: 0, mark: 0 };

const commitsOf = (db, userId) =>
  db.selectFrom('commits').select(['seq', 'mark']).where('user_id', '=', userId).limit(1);

const markOfSeq = async (db, userId, seq) =>
  (await commitsOf(db, userId).where('seq', '>=', seq).orderBy('seq').executeTakeFirst())?.mark;

const recordsBetween = (db, userId, after, until) =>
  db
    .selectFrom('records')
    .where('user_id', '=', userId)
    .where('seq', '>', after)
    .where('seq', '<=', until)
    .orderBy('seq');

/** The number at which a page must end, found from sizes so that no more is loaded than is sent. Null if all fit. */
async function findCut(db, userId, after, until) {
  let [count, total, last] = [0, 0, after];
  // Narrow ranges: without fresh statistics, PostgreSQL sorts all of one before it applies the limit.
  // Edits leave unused numbers, which are crossed in growing steps.
  for (let from = after, span = PAGE_RECORDS + 1; from < until; from += span, span *= 2) {
    const range = recordsBetween(db, userId, from, Math.min(from + span, until));
    for (const { seq, bytes } of await range
      .select(['seq', bodyBytes])
      .limit(PAGE_RECORDS + 1 - count)
      .execute()) {
      total += bytes;
      if (count === PAGE_RECORDS || (total > PAGE_BYTES && count > 0)) return last;
      count += 1;
      last = seq;
    }
  }
  return null;
}

/** One page of what changed after the cursor `since`. `bodies` are the records as JSON text. */
export async function readChanges(db, userId, since) {
  const seen = fromCursor(since);
  const head = (await commitsOf(db, userId).orderBy('seq', 'desc').executeTakeFirst()) ?? START;
  if (since === toCursor(head)) return { bodies: [], cursor: since, more: false, restored: false };

  const restored = since !== 0 && (await markOfSeq(db, userId, seen.seq)) !== seen.mark;
  const after = restored ? 0 : seen.seq;
  const cutAt = await findCut(db, userId, after, head.seq);
  const end = cutAt ? { seq: cutAt, mark: await markOfSeq(db, userId, cutAt) } : head;
  const bodies = (await recordsBetween(db, userId, after, end.seq).select('body').execute()).map(({ body }) => body);
  return { bodies, cursor: toCursor(end), more: Boolean(cutAt), restored };
}
