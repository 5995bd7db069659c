import { sql } from 'kysely';
import { compileOnce } from '../db/compileOnce.js';
import { fromCursor, toCursor } from './cursor.js';

export const PAGE_RECORDS = 2000;
export const PAGE_BYTES = 1024 * 1024;
// A page is read in parts, so that one of very large records is never loaded whole.
const PART_RECORDS = 250;
const START = { seq: 0, mark: 0 };

// Limits are literals, because SQLite plans a query again whenever its limit is bound.
const commitsOf = (db, slot) =>
  db.selectFrom('commits').select('mark').where('user_id', '=', slot('userId')).limit(sql.lit(1));
const markOfSeq = (db, slot) => commitsOf(db, slot).where('seq', '>=', slot('seq')).orderBy('seq');
const selectMark = compileOnce(markOfSeq);
const selectHead = compileOnce((db, slot) =>
  commitsOf(db, slot)
    .select(['seq', markOfSeq(db, slot).as('markOfSeq')])
    .orderBy('seq', 'desc'),
);

const selectPart = compileOnce((db, slot) =>
  db
    .selectFrom('records')
    .select(['seq', 'body'])
    .where('user_id', '=', slot('userId'))
    .where('seq', '>', slot('after'))
    .where('seq', '<=', slot('until'))
    .orderBy('seq')
    .limit(sql.lit(PART_RECORDS)),
);

/** The records numbered after `after` up to `until`. `cutAt` is the last one's number if they did not all fit. */
async function readPage(db, userId, after, until) {
  const bodies = [];
  let bytes = 0;
  let span = PART_RECORDS;
  for (let last = after; last < until;) {
    // A narrow range: without fresh statistics, PostgreSQL sorts all of it before it applies the limit.
    const end = Math.min(last + span, until);
    const rows = await selectPart(db, { userId, after: last, until: end });
    for (const { seq, body } of rows) {
      bytes += Buffer.byteLength(body);
      if (bodies.length === PAGE_RECORDS || (bytes > PAGE_BYTES && bodies.length > 0)) return { bodies, cutAt: last };
      bodies.push(body);
      last = seq;
    }
    if (rows.length < PART_RECORDS) last = end;
    // Edits and repeated writes leave unused numbers, which are crossed in growing steps.
    span = rows.length === 0 ? span * 2 : PART_RECORDS;
  }
  return { bodies };
}

/** One page of what changed after the cursor `since`. `bodies` are the records as JSON text. */
export async function readChanges(db, userId, since) {
  const seen = fromCursor(since);
  const [head = START] = await selectHead(db, { userId, seq: seen.seq });
  if (since === toCursor(head)) return { bodies: [], cursor: since, more: false, restored: false };

  const restored = since !== 0 && head.markOfSeq !== seen.mark;
  const { bodies, cutAt } = await readPage(db, userId, restored ? 0 : seen.seq, head.seq);
  const end = cutAt ? { seq: cutAt, ...(await selectMark(db, { userId, seq: cutAt }))[0] } : head;
  return { bodies, cursor: toCursor(end), more: Boolean(cutAt), restored };
}
