// A device as the app runs it, without screens: a record store on memory storage, and its sync.
import { createFakeServer } from '../../src/services/backend/fake/index.js';
import { createSync } from '../../src/services/sync/createSync.js';
import { openRecordStore } from '../../src/storage/recordStore.js';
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

export async function fakeAccount(options) {
  const server = createFakeServer(options);
  const { token } = await server.connect().signUp({ email: 'me@example.test', password: 'long enough' });
  return { server, backend: server.connect({ token }) };
}

export const drink = (id, amount = 250, date = '2025-03-10') => ({
  type: 'intakeLog',
  id,
  data: { kind: 'water', amount, at: `${date}T10:00:00.000Z`, date, source: 'phone' },
});
