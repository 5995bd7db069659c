// Last write wins, as the server and its in-memory fake both decide it.
import { monthOf } from '../days.js';
import { bearsOnHolds } from '../experiments/holding.js';
import { isoOf } from './stamps.js';

const CAPPED_STAMPS_KEPT = 50;

const LOST_CONFLICT = { status: 'abandoned', lostConflict: true };

function monthsLeft(stored, data) {
  if (!stored) return [];
  const months = [...(stored.movedFrom ?? []), ...(stored.data.date ? [monthOf(stored.data.date)] : [])];
  return [...new Set(months)].filter((month) => month !== monthOf(data.date ?? ''));
}

const givingWay = (type, data) =>
  type === 'edit' ? { ...data, changes: { ...data.changes, ...LOST_CONFLICT } } : { ...data, ...LOST_CONFLICT };

/**
 * The record to store after `write`, or null when `stored` stays. `holds` are the account's, from `createHolds`; they
 * are needed for a write that bears on them, and take it in.
 * `capped` remembers writes that came from the future: without it, a repeat would be capped anew and beat later edits.
 * Their `writeId` tells a repeat from a new edit with the same stamp.
 * `movedFrom` names the months that a record has left, so that devices drop their copy there.
 */
export function settleWrite({ stored, write: { writeId = '', ...write }, now, holds }) {
  const claimed = Date.parse(write.updatedAt);
  const storedAt = stored ? Date.parse(stored.updatedAt) : -Infinity;
  const capped = stored?.capped ?? [];
  const identity = `${claimed} ${writeId}`;
  if (claimed <= storedAt || capped.includes(identity)) return null;

  const stamp = Math.min(claimed, Math.max(now, storedAt + 1));
  let { data } = write;
  if (write.deleted && stored) data = { date: stored.data.date };
  if (write.type === 'experiment' && !write.deleted) {
    data = { ...data, createdOn: data.createdOn ?? stored?.data.createdOn ?? isoOf(stamp).slice(0, 10) };
  }
  if (bearsOnHolds(write)) {
    if (!write.deleted && holds.meetsRival({ ...write, data })) data = givingWay(write.type, data);
    holds.take({ ...write, data });
  }
  const movedFrom = monthsLeft(stored, data);
  return {
    ...write,
    data,
    updatedAt: isoOf(stamp),
    capped: stamp < claimed ? [...capped, identity].slice(-CAPPED_STAMPS_KEPT) : capped,
    ...(movedFrom.length > 0 && { movedFrom }),
  };
}

/** A stored record as clients see it. */
export const publicRecord = ({ type, id, data, updatedAt, deleted, movedFrom }) => ({
  type,
  id,
  data,
  updatedAt,
  deleted,
  ...(movedFrom && { movedFrom }),
});
