// What the server has confirmed, and how far this device has read. All of it can be fetched again, unless the
// server went back to a backup: then the copy is owed to the server until it has been uploaded.
import { namesOfKind } from './accountSpace.js';
import { packRecords, unpackRecords } from './packing.js';
import { groupByShelf, keyedRecords, mergeIntoShelf } from './shelves.js';

const PROGRESS_KEY = 'progress/sync';
const RECEIPT_KEY = 'progress/receipt';
const OWED = 'owed';
const NO_PROGRESS = { cursor: null, caughtUp: false, shelves: [] };

function parseProgress(text) {
  try {
    const progress = JSON.parse(text);
    return Array.isArray(progress.shelves) ? progress : NO_PROGRESS;
  } catch {
    return NO_PROGRESS;
  }
}

export function createConfirmedCopy({ space, onDamaged }) {
  const progress = async () => parseProgress(await space.read(PROGRESS_KEY));
  const writeProgress = (next) => space.write(PROGRESS_KEY, JSON.stringify(next));
  // Without its settings the account would look new, so the app then waits for the server as on a new device.
  const fetchAgain = async (name) =>
    writeProgress({ ...NO_PROGRESS, caughtUp: name !== 'setting' && (await progress()).caughtUp });

  async function read(name) {
    const text = await space.read(`shelf/${name}`);
    try {
      return keyedRecords(text === null ? [] : unpackRecords(text));
    } catch {
      await fetchAgain(name);
      await onDamaged(`shelf/${name}`, text);
      return new Map();
    }
  }

  const names = async () => namesOfKind(await space.keys(), 'shelf');
  const shelfKeys = async () => (await names()).map((name) => `shelf/${name}`);
  const isOwed = async () => (await space.read(RECEIPT_KEY)) === OWED;
  const setReceipt = (receipt) => (receipt ? space.write(RECEIPT_KEY, String(receipt)) : space.remove([RECEIPT_KEY]));

  return {
    read,
    progress,
    names,
    isOwed,
    setReceipt,
    /** The server's receipt for the last upload. */
    receipt: async () => Number(await space.read(RECEIPT_KEY)) || undefined,

    /** A copy that is owed stays, like anything else that is unsent. */
    async erase() {
      if (!(await isOwed())) await space.remove([PROGRESS_KEY, RECEIPT_KEY, ...(await shelfKeys())]);
    },

    /** Everything is then uploaded, and read again from the start. */
    async owe() {
      await setReceipt((await names()).length > 0 && OWED);
      await writeProgress({ ...(await progress()), cursor: null });
    },

    /** For a device that keeps only recent months. */
    async keepLatest(count) {
      await space.remove((await shelfKeys()).slice(0, -count));
    },

    /** Notices shelves that have vanished since the last sync. */
    async checkWhole(keys) {
      for (const name of (await progress()).shelves.filter((listed) => !keys.includes(`shelf/${listed}`))) {
        await fetchAgain(name);
        await onDamaged(`shelf/${name}`, '');
      }
    },

    /** Stores the server's records, and calls `onShelf(name, shelf)` for each shelf that they belong to. */
    async merge(records, onShelf) {
      const groups = groupByShelf(records);
      for (const record of records) {
        for (const left of record.movedFrom ?? []) groups.set(left, [...(groups.get(left) ?? []), record]);
      }
      for (const [name, arriving] of groups) {
        const shelf = await read(name);
        const changed = mergeIntoShelf(shelf, name, arriving);
        if (changed) await space.write(`shelf/${name}`, packRecords([...shelf.values()]));
        onShelf(name, shelf, changed);
      }
    },

    /** Moves the cursor on, unless damage or another tab has moved it since the page was asked for. */
    async advance({ since, cursor, more }) {
      const before = await progress();
      if (before.cursor !== since || (cursor === since && (more || before.caughtUp))) return;
      await writeProgress({ cursor, caughtUp: before.caughtUp || !more, shelves: await names() });
    },
  };
}
