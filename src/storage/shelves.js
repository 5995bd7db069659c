// The device's copy stands on shelves: one for each month of dated records, and one for each undated type.
// A screen loads only the shelves that it shows, so ten years cost no more than one month.
import { monthOf } from '#src/core/days.js';

export const shelfOf = ({ type, data }) => (data.date ? monthOf(data.date) : type);

export const recordKey = ({ type, id }) => `${type}/${id}`;

export const keyedRecords = (records) => new Map(records.map((record) => [recordKey(record), record]));

export function groupByShelf(records) {
  const groups = new Map();
  for (const record of records) {
    const name = shelfOf(record);
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(record);
  }
  return groups;
}

const isSame = (a, b) =>
  a.updatedAt === b.updatedAt && a.deleted === b.deleted && JSON.stringify(a.data) === JSON.stringify(b.data);

/** Brings the server's `records` onto the shelf `name` (a map). Returns whether it changed. */
export function mergeIntoShelf(shelf, name, records) {
  let changed = false;
  for (const record of records) {
    const key = recordKey(record);
    const held = shelf.get(key);
    if (held && held.updatedAt > record.updatedAt) continue;
    if (shelfOf(record) === name) {
      if (held && isSame(held, record)) continue;
      shelf.set(key, record);
      changed = true;
    } else if (record.movedFrom?.includes(name)) {
      changed = shelf.delete(key) || changed;
    }
  }
  return changed;
}

/** `fresh` with the objects of `held` where nothing changed, since screens compare records by identity. */
export const reusingUnchanged = (held, fresh) =>
  new Map(
    [...fresh].map(([key, record]) => [key, held.has(key) && isSame(held.get(key), record) ? held.get(key) : record]),
  );

/** A shelf as the user sees it: unsent writes lie over what the server has confirmed. */
export function overlay(confirmed, unsent) {
  const shown = new Map(confirmed);
  for (const record of unsent) {
    const held = shown.get(recordKey(record));
    if (!held || held.updatedAt < record.updatedAt) shown.set(recordKey(record), record);
  }
  return shown;
}
