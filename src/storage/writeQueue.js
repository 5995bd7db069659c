// Writes that the server has not confirmed. A write is stored once, here, so a record and its queue entry
// cannot come apart. Each entry has a key of its own, so two tabs never overwrite each other's.
import { namesOfKind } from './accountSpace.js';
import { packRecords, unpackRecords } from './packing.js';
import { groupByShelf } from './shelves.js';

export const BATCH_RECORDS = 500;

export function inBatches(records) {
  const count = Math.ceil(records.length / BATCH_RECORDS);
  return Array.from({ length: count }, (_, index) => records.slice(index * BATCH_RECORDS, (index + 1) * BATCH_RECORDS));
}

/** `kind` is 'queue' or 'parked'. `onDamaged(key, text)` sets an unreadable entry aside. */
export function createWriteQueue({ space, kind, onDamaged }) {
  const entries = new Map();
  const ordered = () => [...entries.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
  const hold = (name, records) => entries.set(name, { name, records, byShelf: groupByShelf(records) });
  const keyOf = (name) => `${kind}/${name}`;

  function nextName() {
    const last = Number.parseInt(ordered().at(-1)?.name, 10) || 0;
    return `${String(last + 1).padStart(9, '0')}-${Math.random().toString(36).slice(2, 10)}`;
  }

  async function remove(names) {
    await space.remove(names.map(keyOf));
    names.forEach((name) => entries.delete(name));
  }

  return {
    entries: ordered,
    remove,
    onShelf: (shelf) => ordered().flatMap(({ byShelf }) => byShelf.get(shelf) ?? []),
    shelves: () => ordered().flatMap(({ byShelf }) => [...byShelf.keys()]),
    count: () => ordered().reduce((sum, { records }) => sum + records.length, 0),

    /** Stores all of `records` or none. */
    async add(records) {
      const added = [];
      try {
        for (const batch of inBatches(records)) {
          const name = nextName();
          await space.write(keyOf(name), packRecords(batch));
          hold(name, batch);
          added.push(name);
        }
      } catch (error) {
        await remove(added);
        throw error;
      }
    },

    /** Catches up with storage, which another tab may have changed. */
    async reload(keys) {
      const stored = new Set(namesOfKind(keys, kind));
      [...entries.keys()].filter((name) => !stored.has(name)).forEach((name) => entries.delete(name));
      for (const name of stored) {
        const text = entries.has(name) ? null : await space.read(keyOf(name));
        if (text === null) continue;
        try {
          hold(name, unpackRecords(text));
        } catch {
          await onDamaged(keyOf(name), text);
        }
      }
    },
  };
}
