import { compileOnce } from '../db/compileOnce.js';
import { fromCursor, toCursor } from './cursor.js';

export const PAGE_RECORDS = 2000;
export const PAGE_BYTES = 1024 * 1024;
// A page is read in parts, so that one of very large records is never loaded whole.
const PART_RECORDS = 250;
const START = { seq: 0, mark: 0 };

const commitsOf = (db, slot) =>
  db.selectFrom('commits').select(['seq', 'mark']).where('user_id', '=', slot('userId')).limit(1);
const selectLastCommit = compileOnce((db, slot) => commitsOf(db, slot).orderBy('seq', 'desc'));
const selectCommitOf = compileOnce((db, slot) => commitsOf(db, slot).where('seq', '>=', slot('seq')).orderBy('seq'));

const selectPart = compileOnce((db, slot) =>
  db
    .selectFrom('records')
    .select(['seq', 'body'])
    .where('user_id', '=', slot('userId'))
    .where('seq', '>', slot('after'))
    .where('seq', '<=', slot('until'))
    .orderBy('seq')
    .limit(PART_RECORDS),
);

const markAt = async (db, userId, seq) => (await selectCommitOf(db, { userId, seq }))[0]?.mark;

/** The records numbered after `after` up to `until`. `cutAt` is the last one's number if they did not all fit. */
async function readPage(db, userId, after, until) {
  const bodies = [];
  let bytes = 0;
  for (let last = after; ;) {
    const rows = await selectPart(db, { userId, after: last, until });
    for (const { seq, body } of rows) {
      bytes += Buffer.byteLength(body);
      if (bodies.length === PAGE_RECORDS || (bytes > PAGE_BYTES && bodies.length > 0)) return { bodies, cutAt: last };
      bodies.push(body);
      last = seq;
    }
    if (rows.length < PART_RECORDS) return { bodies };
  }
}

/** One page of what changed after the cursor `since`. `bodies` are the records as JSON text. */
export async function readChanges(db, userId, since) {
  const [head = START] = await selectLastCommit(db, { userId });
  if (since === toCursor(head)) return { bodies: [], cursor: since, more: false, restored: false };

  const seen = fromCursor(since);
  const restored = since !== 0 && (await markAt(db, userId, seen.seq)) !== seen.mark;
  const { bodies, cutAt } = await readPage(db, userId, restored ? 0 : seen.seq, head.seq);
  const end = cutAt ? { seq: cutAt, mark: await markAt(db, userId, cutAt) } : head;
  return { bodies, cursor: toCursor(end), more: Boolean(cutAt), restored };
}
