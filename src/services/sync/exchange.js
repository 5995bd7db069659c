// The two halves of a sync. Each can be cut off anywhere and run again.
// Either fails with the code 'restored' when the server has lost something that this device holds.
import { BATCH_RECORDS, inBatches } from '../../storage/writeQueue.js';
import { BackendError } from '../backend/BackendError.js';

const REFUSALS = ['invalid_input', 'too_large'];

function oldestEntries(store) {
  let count = 0;
  return store.queued().filter(({ records }, index) => (count += records.length) <= BATCH_RECORDS || index === 0);
}

/** `receipt` is that of the upload before, which the server checks. The answer has this upload's. */
async function offer(backend, records, receipt) {
  try {
    const { results, ...answer } = await backend.putRecords(records, receipt);
    return {
      won: results.flatMap(({ record }) => record ?? []),
      refused: records.filter((_, index) => !results[index].record),
      receipt: answer.receipt,
    };
  } catch (error) {
    if (error.code === 'too_large' && records.length > 1) return offerInHalves(backend, records, receipt);
    if (REFUSALS.includes(error.code)) return { won: [], refused: records, receipt };
    throw error;
  }
}

async function offerInHalves(backend, records, receipt) {
  const half = Math.ceil(records.length / 2);
  const first = await offer(backend, records.slice(0, half), receipt);
  const second = await offer(backend, records.slice(half), first.receipt);
  return { ...second, won: [...first.won, ...second.won], refused: [...first.refused, ...second.refused] };
}

// A server that went back to a backup lacks what came after it; this device may be the only one to have that.
async function uploadCopy(store, backend) {
  const outcome = { refused: [] };
  for (const name of await store.shelfNames()) {
    for (const batch of inBatches(await store.confirmedOn(name))) {
      const { refused, receipt } = await offer(backend, batch, outcome.receipt);
      outcome.refused.push(...refused);
      outcome.receipt = receipt;
    }
  }
  await store.settleCopy(outcome);
}

/** Replays the queue in order. A refused write is parked, and the queue goes on. */
export async function pushQueue(store, backend) {
  if (store.status().owesCopy) await uploadCopy(store, backend);
  for (let entries = oldestEntries(store); entries.length > 0; entries = oldestEntries(store)) {
    const records = entries.flatMap((entry) => entry.records.map((record) => ({ ...record, writeId: entry.name })));
    await store.settle(entries, await offer(backend, records, await store.receipt()));
  }
}

export async function pullChanges(store, backend) {
  for (let more = true; more;) {
    const since = await store.cursor();
    const page = await backend.changesSince(since, await store.receipt());
    if (page.restored) throw new BackendError('restored');
    await store.acceptPage({ ...page, since });
    ({ more } = page);
  }
}
