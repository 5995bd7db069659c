// An account's records on this device. Screens read and write here; sync moves them to and from the server.
import pLimit from 'p-limit';
import { EDITABLE_TYPES, foldEdits } from '#src/core/records/edits.js';
import { isKnownRecord } from '#src/core/records/known.js';
import { stampAfter } from '#src/core/records/stamps.js';
import { StorageError, namesOfKind, openAccountSpace } from './accountSpace.js';
import { createConfirmedCopy } from './confirmedCopy.js';
import { createListeners } from './listeners.js';
import { groupByShelf, overlay, recordKey, reusingUnchanged, shelfOf } from './shelves.js';
import { createWriteQueue } from './writeQueue.js';

/**
 * @typedef {import('#src/core/records/schemas.js').StoredRecord} StoredRecord
 * @typedef {import('#src/core/records/schemas.js').Write} Write
 *
 * @typedef {object} StoreStatus
 * @property {number} unsent writes that wait for the server
 * @property {number} parked writes that it refused, which wait for the user
 * @property {string[]} damaged keys that could not be read and were set aside
 * @property {boolean} caughtUp whether the copy has been fetched whole
 * @property {boolean} owesCopy whether a restored server is still to be sent the copy
 *
 * @typedef {object} RecordStore  As screens use it. Its other calls, below, serve sync and signing out.
 * @property {(listener: Function) => Function} subscribe
 * @property {() => StoreStatus} status
 * @property {(name: string) => ?StoredRecord[]} shelf
 * @property {() => Promise<string[]>} shelfNames
 * @property {(names: string[]) => Promise} load
 * @property {(names: string[]) => Promise<StoredRecord[]>} read
 * @property {(writes: Write[]) => Promise} save
 */

/**
 * `lock(name, work)` keeps other tabs out while `work` runs.
 * @returns {Promise<RecordStore>}
 */
export async function openRecordStore({ storage, accountId, now = Date.now, lock = (_, work) => work() }) {
  const space = openAccountSpace(storage, accountId);
  const confirmed = new Map();
  const views = new Map();
  const listeners = createListeners();
  const inTurn = pLimit(1);
  let damaged = [];
  let status;
  let caughtUp = false;
  let owesCopy = false;
  let closed = false;

  async function onDamaged(key, text) {
    await space.write(`damaged/${key}`, text);
    await space.remove([key]);
    damaged = [...new Set([...damaged, key])];
    ({ caughtUp } = await copy.progress());
  }
  const copy = createConfirmedCopy({ space, onDamaged });
  const queue = createWriteQueue({ space, kind: 'queue', onDamaged });
  const parked = createWriteQueue({ space, kind: 'parked', onDamaged });

  function publish() {
    const next = { unsent: queue.count(), parked: parked.count(), damaged, caughtUp, owesCopy };
    if (!status || Object.keys(next).some((key) => next[key] !== status[key])) status = next;
    listeners.notify();
  }

  // Every step runs alone and in order, and none runs after sign-out has cleared the device.
  const step = (work) =>
    inTurn(() => {
      if (closed) throw new StorageError('The store is closed.');
      return lock(accountId, work).finally(publish);
    });
  const stepsDone = () => inTurn(() => {});

  const redraw = (names) =>
    (names.includes('edit') ? [...names, ...EDITABLE_TYPES] : names).forEach((name) => views.delete(name));

  function view(name) {
    if (!confirmed.has(name)) return null;
    if (!views.has(name)) {
      const byKey = overlay(confirmed.get(name), queue.onShelf(name));
      const live = [...byKey.values()].filter((record) => !record.deleted);
      const records = EDITABLE_TYPES.includes(name) ? foldEdits([...live, ...view('edit').live]) : live;
      views.set(name, { byKey, live, records: records.filter(isKnownRecord) });
    }
    return views.get(name);
  }

  async function load(names) {
    for (const name of ['edit', ...names]) if (!confirmed.has(name)) confirmed.set(name, await copy.read(name));
  }

  const confirm = (records) =>
    copy.merge(records, (name, shelf, changed) => {
      if (!confirmed.has(name)) return;
      confirmed.set(name, reusingUnchanged(confirmed.get(name), shelf));
      if (changed) redraw([name]);
    });

  async function enqueue(writes) {
    await load(writes.map(shelfOf));
    const stamped = new Map();
    for (const { type, id, data, deleted = false, notBefore = 0, stampedAt } of writes) {
      const key = recordKey({ type, id });
      const held = view(shelfOf({ type, data })).byKey.get(key);
      if (stampedAt && held?.updatedAt >= stampedAt) continue;
      const updatedAt = stampedAt ?? stampAfter(held, Math.max(now(), notBefore));
      // Fields that the write does not name stay, so nothing that a newer app stored is dropped.
      stamped.set(`${shelfOf({ type, data })} ${key}`, {
        type,
        id,
        data: deleted ? { date: data.date } : { ...held?.data, ...data },
        updatedAt,
        deleted,
      });
    }
    const records = [...stamped.values()];
    await queue.add(records);
    redraw([...groupByShelf(records).keys()]);
  }

  async function readStorage() {
    const keys = await space.keys();
    redraw(queue.shelves());
    await queue.reload(keys);
    await parked.reload(keys);
    redraw(queue.shelves());
    const setAside = namesOfKind(await space.keys(), 'damaged');
    if (setAside.join() !== damaged.join()) damaged = setAside;
    ({ caughtUp } = await copy.progress());
    owesCopy = await copy.isOwed();
    return keys;
  }

  await step(async () => copy.checkWhole(await readStorage()));

  return {
    subscribe: listeners.subscribe,
    status: () => status,
    /** The records on a loaded shelf, or null. The array stays the same until the shelf changes. */
    shelf: (name) => view(name)?.records ?? null,
    shelfNames: async () => [...new Set([...(await copy.names()), ...queue.shelves()])].sort(),
    load: (names) => step(() => load(names)),
    /** Loads shelves and returns their records. */
    read: (names) => step(() => load(names).then(() => names.flatMap((name) => view(name).records))),
    /** Every record that is not deleted, as it is stored: edits stand apart, and unknown kinds are there. */
    readStored: (names) => step(() => load(names).then(() => names.flatMap((name) => view(name).live))),
    /** Whether a record on a loaded shelf was ever saved, even if it has been deleted since. */
    hasHeld: (record) => Boolean(view(shelfOf(record))?.byKey.has(recordKey(record))),
    /**
     * Saves all of `writes` or, with a StorageError, none. A field is removed by naming it as undefined.
     * @param {Write[]} writes
     */
    save: (writes) => step(() => enqueue(writes)),

    queued: queue.entries,
    /** The server has answered for these entries: `won` are its versions, `refused` wait for the user. */
    settle: (entries, { won, refused, receipt }) =>
      step(async () => {
        await parked.add(refused);
        // The server has them now, so a full device must not keep the queue from draining.
        const noted = owesCopy ? Promise.resolve() : copy.setReceipt(receipt);
        await noted
          .then(() => confirm(won))
          .finally(async () => {
            await queue.remove(entries.map(({ name }) => name));
            redraw(entries.flatMap(({ byShelf }) => [...byShelf.keys()]));
          });
      }),
    cursor: () => step(async () => (await copy.progress()).cursor),
    receipt: () => step(copy.receipt),
    acceptPage: (page) =>
      step(async () => {
        await confirm(page.records);
        await copy.advance(page);
        ({ caughtUp } = await copy.progress());
      }),
    /** One shelf as the server confirmed it, tombstones included. */
    confirmedOn: (name) => step(async () => [...(await copy.read(name)).values()]),
    /** The server may lack some of the copy, so the next sync uploads all of it. */
    oweCopy: () => step(() => copy.owe().finally(readStorage)),
    settleCopy: ({ refused, receipt }) =>
      step(async () => {
        await parked.add(refused);
        await copy.setReceipt(receipt);
        owesCopy = false;
      }),
    eraseCopy: () => step(copy.erase),
    keepLatestShelves: (count) => step(() => copy.keepLatest(count)),
    storedItems: () => step(space.items),

    parkedRecords: () => parked.entries().flatMap(({ records }) => records),
    /** Empties the parked writes, queueing them again with their own stamps if `retry` is set. */
    clearParked: ({ retry }) =>
      step(async () => {
        const entries = parked.entries();
        if (retry) await queue.add(entries.flatMap(({ records }) => records));
        await parked.remove(entries.map(({ name }) => name));
        redraw(queue.shelves());
      }),
    /** The raw text of everything that could not be read, by key. */
    damagedTexts: async () =>
      Object.fromEntries(await Promise.all(damaged.map(async (key) => [key, await space.read(`damaged/${key}`)]))),
    clearDamaged: () =>
      step(async () => {
        await space.remove(damaged.map((key) => `damaged/${key}`));
        damaged = [];
      }),

    /** Takes in what another tab stored under `storageKey`. */
    async noticeChange(storageKey) {
      const [kind, name] = space.ownKey(storageKey)?.split('/') ?? [];
      if (!kind || closed) return;
      await step(async () => {
        if (kind !== 'shelf') return readStorage();
        if (confirmed.has(name)) confirmed.set(name, await copy.read(name));
        redraw([name]);
      });
    },
    /** `erase` is 'all', or 'copy' to keep what the server does not have. */
    async close({ erase } = {}) {
      await stepsDone();
      closed = true;
      await stepsDone();
      if (erase === 'copy') await copy.erase();
      if (erase === 'all') await space.remove(await space.keys());
    },
  };
}
