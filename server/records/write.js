// The one way that records enter the database, so that every route gets the same checks, quota and order.
import { bearsOnHolds } from '#src/core/experiments/holding.js';
import { parseWrite } from '#src/core/records/schemas.js';
import { publicRecord, settleWrite } from '#src/core/records/settle.js';
import { withAccountLocked } from '../db/lockAccount.js';
import { createPace } from '../fairness/pace.js';
import { apiError } from '../http/errors.js';
import { loadHolds } from './holds.js';
import { refusalOfMore } from './quota.js';
import { keyOf, loadStored, saveRows, storedSizes, toRow, weightOf } from './rows.js';
import { belongsToWatch, watchMayWrite } from './watchEntries.js';

// Of new and replaced records together. A full batch of everyday ones fits in one transaction.
const SLICE_BYTES = 512 * 1024;
// In a large account each record lands on index pages of its own, and takes two or three times as long.
const LARGE_ACCOUNT = { storedBytes: 5e6, sliceBytes: 96 * 1024 };
const SLICE_EXPERIMENTS = 250;
const LONGEST_PROBLEM = 1000;

const STATUSES = { invalid_input: 400, forbidden: 403, too_large: 413, quota_exceeded: 507, server_full: 507 };
const NOT_THE_WATCHS = { error: 'forbidden', message: 'A watch may write only its own water, workouts and breathing.' };
const NO_HOLDS = { meetsRival: () => false, take: () => {}, refusalOf: () => null, catchUp: async () => {} };

async function sliceBytesOf(db, userId) {
  const user = await db.selectFrom('users').select('stored_bytes').where('id', '=', userId).executeTakeFirst();
  return user?.stored_bytes > LARGE_ACCOUNT.storedBytes ? LARGE_ACCOUNT.sliceBytes : SLICE_BYTES;
}

async function inSlices(db, userId, writes, pause) {
  const [sizes, sliceBytes] = [await storedSizes(db, userId, writes), await sliceBytesOf(db, userId)];
  const slices = [];
  let filled = Infinity;
  for (const write of writes) {
    const least = bearsOnHolds(write) ? sliceBytes / SLICE_EXPERIMENTS : 0;
    const bytes = Math.max(JSON.stringify(write).length + (sizes.get(write.id) ?? 0), least);
    if (filled + bytes > sliceBytes) {
      slices.push([]);
      filled = 0;
    }
    slices.at(-1).push(write);
    filled += bytes;
    await pause();
  }
  return slices;
}

async function apply(trx, account, writes, { userId, now, kind, holds, settings, diskIsFull }) {
  await holds.catchUp(trx, account.lastSeq);
  const current = await loadStored(trx, userId, writes);
  const changed = new Map();
  let addedBytes = 0;

  function refusalOf(write, stored) {
    if (kind === 'watch' && !watchMayWrite(write, stored)) return NOT_THE_WATCHS;
    if (write.deleted && stored && !stored.deleted) return null;
    const storedBytes = account.storedBytes + addedBytes;
    const refusal = refusalOfMore(settings, { storedBytes, diskIsFull }) ?? holds.refusalOf(write);
    // A repeat, or a write that loses, needs no room.
    return refusal && settleWrite({ stored, write, now, holds: NO_HOLDS }) && refusal;
  }

  const results = writes.map((write) => {
    const stored = current.get(keyOf(write));
    const refusal = refusalOf(write, stored);
    if (refusal) return refusal;
    const settled = settleWrite({ stored, write, now, holds });
    if (!settled) return { record: publicRecord(stored) };
    const record = { ...settled, arrivedAt: now, ofWatch: belongsToWatch(settled, stored) };
    const row = toRow(record);
    const weight = weightOf(row);
    addedBytes += weight - (stored?.weight ?? 0);
    current.set(keyOf(write), { ...record, weight });
    changed.set(keyOf(write), row);
    return { record: publicRecord(record) };
  });

  if (changed.size > 0) await saveRows(trx, userId, [...changed.values()], { after: account.lastSeq, addedBytes });
  return results;
}

/**
 * Checks and applies up to LIMITS.batchRecords `writes` in order. Returns `{ record }`, the one that won, or
 * `{ error, message }` for each. `kind` is that of the writer's session. Large writes take several transactions, with
 * pauses for other accounts. Within a caller's `trx` there are no pauses, so give it little.
 */
export async function writeRecords(app, userId, writes, { kind = 'phone', trx } = {}) {
  const db = trx ?? app.db;
  const pause = trx ? async () => {} : createPace();
  const parsed = [];
  for (const write of writes) {
    parsed.push(parseWrite(write));
    await pause();
  }
  const valid = parsed.flatMap(({ record }) => record ?? []);
  const holds = valid.some(bearsOnHolds) ? await loadHolds(db, userId, pause) : NO_HOLDS;

  const applied = [];
  for (const slice of await inSlices(db, userId, valid, pause)) {
    const diskIsFull = !trx && (await app.disk.isFull());
    const context = { userId, now: app.now(), kind, holds, settings: app.settings, diskIsFull };
    applied.push(...(await withAccountLocked(db, userId, (locked, account) => apply(locked, account, slice, context))));
    await pause();
  }
  const invalid = (problem) => ({ error: 'invalid_input', message: problem.slice(0, LONGEST_PROBLEM) });
  return parsed.map(({ record, problem }) => (record ? applied.shift() : invalid(problem)));
}

/** The error to throw from a route for a write's `{ error, message }`. */
export const refusalError = ({ error, message }) => apiError(STATUSES[error], error, message);

/** The same as `writeRecords`, but it returns the records that won and throws at the first refusal. */
export async function writeOrRefuse(...args) {
  const results = await writeRecords(...args);
  const refusal = results.find(({ error }) => error);
  if (refusal) throw refusalError(refusal);
  return results.map(({ record }) => record);
}
