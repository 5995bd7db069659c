// Everything that the account holds, with what this device has not sent yet. No token or code is part of it.
import { recordKey } from '../../storage/shelves.js';

export async function exportAccount({ account, store, backend, sync }) {
  const { problem } = await sync.run();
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
    familyLinks: problem ? null : await backend.careLinks(),
    refused: store.parkedRecords(),
    unreadable: await store.damagedTexts(),
  };
}
