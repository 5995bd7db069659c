// Everything that the account holds, with what this device has not sent yet. No token or code is part of it.
import { openRecordStore } from '#src/storage/recordStore.js';
import { recordKey } from '#src/storage/shelves.js';
import { createSync } from '../sync/createSync.js';

/** A device without room for the account syncs a copy of its store in memory instead. */
async function syncInMemory({ account, store, backend }) {
  const items = new Map(await store.storedItems());
  const storage = {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => items.set(key, text),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
  const roomy = await openRecordStore({ storage, accountId: account.id });
  return { store: roomy, ...(await createSync({ store: roomy, backend }).run()) };
}

async function latestCopy(source) {
  const { problem } = source.sync ? await source.sync.run() : { problem: 'unauthorized' };
  return problem === 'storage_failed' ? syncInMemory(source) : { store: source.store, problem };
}

/** `source` is the open account, or only the `account` and `store` of one that is not signed in. */
export async function exportAccount(source) {
  const { account, backend } = source;
  const { store, problem } = await latestCopy(source);
  const unsent = new Set(store.queued().flatMap(({ records }) => records.map(recordKey)));
  const records = await store.readStored(await store.shelfNames());
  return {
    format: 'health-score-coach-export',
    version: 1,
    exportedAt: new Date().toISOString(),
    account: account.sample ? { sample: true } : { email: account.email },
    // Without the server, changes from other devices and family links may be missing.
    checkedWithServer: !problem,
    records: records.map(({ deleted, movedFrom, ...record }) => ({
      ...record,
      ...(unsent.has(recordKey(record)) && { unsent: true }),
    })),
    familyLinks: problem ? null : await backend.careLinks().catch(() => null),
    refused: store.parkedRecords(),
    unreadable: await store.damagedTexts(),
  };
}
