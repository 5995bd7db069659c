// The two halves of a sync. Each can be cut off anywhere and run again.
import { BATCH_RECORDS, inBatches } from '../../storage/writeQueue.js';

const REFUSALS = ['invalid_input', 'too_large'];

function oldestEntries(store) {
  let count = 0;
  return store.queued().filter(({ records }, index) => (count += records.length) <= BATCH_RECORDS || index === 0);
}

async function offer(backend, records) {
  try {
    const { results } = await backend.putRecords(records);
    return {
      won: results.flatMap(({ record }) => record ?? []),
      refused: records.filter((_, index) => !results[index].record),
    };
  } catch (error) {
    if (REFUSALS.includes(error.code)) return { won: [], refused: records };
    throw error;
  }
}

/** Replays the queue in order. A refused write is parked, and the queue goes on. */
export async function pushQueue(store, backend) {
  for (let entries = oldestEntries(store); entries.length > 0; entries = oldestEntries(store)) {
    const records = entries.flatMap((entry) => entry.records.map((record) => ({ ...record, writeId: entry.name })));
    await store.settle(entries, await offer(backend, records));
  }
}

// A server that went back to a backup lacks what came after it; this device may be the only one to have that.
async function uploadCopy(store, backend) {
  for (const name of await store.shelfNames()) {
    for (const batch of inBatches(await store.confirmedOn(name))) await backend.putRecords(batch);
  }
}

export async function pullChanges(store, backend) {
  for (let more = true; more;) {
    const since = await store.cursor();
    const page = await backend.changesSince(since);
    if (page.restored) await uploadCopy(store, backend);
    await store.acceptPage({ ...page, since });
    more = page.more || page.restored;
  }
}
