// A device as the app runs it, without screens: a record store on memory storage, and its sync.
import { createSync } from '#src/services/sync/createSync.js';
import { openRecordStore } from '#src/storage/recordStore.js';
import { createMemoryStorage } from './memoryStorage.js';

export async function openDevice({ backend, storage = createMemoryStorage(), accountId = 'me', now, lock }) {
  const store = await openRecordStore({ storage, accountId, now, lock });
  return {
    store,
    storage,
    sync: createSync({ store, backend }).run,
    /** Every record that the device shows, by id. */
    shown: async () =>
      Object.fromEntries((await store.read(await store.shelfNames())).map(({ id, data }) => [id, data])),
    restart: (changes) => openDevice({ backend, storage, accountId, now, lock, ...changes }),
  };
}

export const drink = (id, amount = 250, date = '2025-03-10') => ({
  type: 'intakeLog',
  id,
  data: { kind: 'water', amount, at: `${date}T10:00:00.000Z`, date, source: 'phone' },
});
