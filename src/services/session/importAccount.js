import { compareExport, readOwnExport } from '#src/core/records/ownExport.js';

/** What importing an export of this app would do, as `readOwnExport` and `compareExport` say. Nothing is saved yet. */
export async function planAccountImport(file, { account, store, sync }) {
  const { records, ...remarks } = await readOwnExport(file, { intoSample: Boolean(account.sample) });
  await sync.run();
  const held = await store.readStored(await store.shelfNames());
  return { ...remarks, count: records.length, ...compareExport({ records, held, wasDeleted: store.hasHeld }) };
}
