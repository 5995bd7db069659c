// The two halves of a sync. Each can be cut off anywhere and run again.
// Either fails with the code 'restored' when the server has lost something that this device holds.
import { recordKey } from '#src/storage/shelves.js';
import { BATCH_RECORDS, inBatches } from '#src/storage/writeQueue.js';
import { BackendError } from '../backend/BackendError.js';

const REFUSALS = ['invalid_input', 'too_large'];
const NO_ROOM = ['quota_exceeded', 'server_full'];

function deletesFrom(earlier, { records }) {
  const deletions = new Set(records.filter(({ deleted }) => deleted).map(recordKey));
  return (
    deletions.size > 0 && earlier.some((entry) => entry.records.some((record) => deletions.has(recordKey(record))))
  );
}

/** The first entries that fit in a batch. A deletion waits to hear how the earlier writes of its record fared. */
function oldestOf(entries) {
  const batch = entries.slice(0, 1);
  let count = batch[0]?.records.length;
  for (const entry of entries.slice(1)) {
    count += entry.records.length;
    if (count > BATCH_RECORDS || deletesFrom(batch, entry)) break;
    batch.push(entry);
  }
  return batch;
}

/** `receipt` is that of the upload before, which the server checks. Resolves to `results` and this upload's receipt. */
async function send(backend, records, receipt) {
  try {
    return await backend.putRecords(records, receipt);
  } catch (error) {
    if (error.code === 'too_large' && records.length > 1) return sendInHalves(backend, records, receipt);
    if (![...REFUSALS, ...NO_ROOM].includes(error.code)) throw error;
    return { results: records.map(() => ({ error: error.code })), receipt };
  }
}

async function sendInHalves(backend, records, receipt) {
  const half = Math.ceil(records.length / 2);
  const first = await send(backend, records.slice(0, half), receipt);
  const second = await send(backend, records.slice(half), first.receipt);
  return { ...second, results: [...first.results, ...second.results] };
}

/** `waiting` are the records that the server has no room for yet, and `noRoom` the code that says why. */
async function offer(backend, records, earlierReceipt) {
  const { results, receipt } = await send(backend, records, earlierReceipt);
  const mustWait = ({ error }) => NO_ROOM.includes(error);
  return {
    won: results.flatMap(({ record }) => record ?? []),
    refused: records.filter((_, index) => !results[index].record && !mustWait(results[index])),
    waiting: records.filter((_, index) => mustWait(results[index])),
    noRoom: results.find(mustWait)?.error,
    receipt,
  };
}

// A server that went back to a backup lacks what came after it; this device may be the only one to have that.
async function uploadCopy(store, backend) {
  const outcome = { refused: [] };
  for (const name of await store.shelfNames()) {
    for (const batch of inBatches(await store.confirmedOn(name))) {
      const { refused, receipt, noRoom } = await offer(backend, batch, outcome.receipt);
      if (noRoom) return noRoom;
      outcome.refused.push(...refused);
      outcome.receipt = receipt;
    }
  }
  await store.settleCopy(outcome);
}

/**
 * Replays the queue in order. A refused write is parked, and the queue goes on. If the server has no room, writes stay
 * queued and only deletions go on; it then resolves to the code that says why.
 */
export async function pushQueue(store, backend) {
  let noRoom = store.status().owesCopy ? await uploadCopy(store, backend) : undefined;
  const passedOver = new Set();
  const isDue = ({ name, records }) => !passedOver.has(name) && (!noRoom || records.some(({ deleted }) => deleted));
  for (;;) {
    const entries = oldestOf(store.queued().filter(isDue));
    if (entries.length === 0) return noRoom;
    // A deletion that overtakes a write of its record is sent again after it, or that write could bring the record back.
    const overtaking = entries.filter((entry) =>
      deletesFrom(
        store.queued().filter(({ name }) => name < entry.name),
        entry,
      ),
    );
    const writeIdOf = (entry) => entry.name + (overtaking.includes(entry) ? '-ahead' : '');
    const records = entries.flatMap((entry) =>
      entry.records.map((record) => ({ ...record, writeId: writeIdOf(entry) })),
    );
    const answer = await offer(backend, records, await store.receipt());
    // An entry stays whole until all of it is answered. Sending a write twice does no harm.
    const staying = new Set([...answer.waiting.map(({ writeId }) => writeId), ...overtaking.map(writeIdOf)]);
    const refused = answer.refused.filter(({ writeId }) => !staying.has(writeId));
    const answered = entries.filter((entry) => !staying.has(writeIdOf(entry)));
    await store.settle(answered, { ...answer, refused });
    for (const entry of entries) if (!answered.includes(entry)) passedOver.add(entry.name);
    noRoom ??= answer.noRoom;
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
