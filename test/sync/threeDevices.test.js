// Seeded runs of three devices on a network that drops, repeats and delays, with skewed clocks and restarts.
// The third device is open in two tabs.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BackendError } from '../../src/services/backend/BackendError.js';
import { describeBackends } from '../contract/backends.js';
import { drink, openDevice } from '../support/device.js';

const HOUR = 3_600_000;
const DATES = ['2025-01-31', '2025-02-01', '2025-03-15'];
const FAULTS = ['none', 'dropRequest', 'dropReply', 'repeat', 'delay'];

const client = fc.nat(3);
const steps = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.record({ act: fc.constant('add'), client, pick: fc.nat(2) }) },
    { weight: 3, arbitrary: fc.record({ act: fc.constantFrom('edit', 'delete'), client, pick: fc.nat(50) }) },
    { weight: 5, arbitrary: fc.record({ act: fc.constant('sync'), client, fault: fc.constantFrom(...FAULTS) }) },
    { weight: 2, arbitrary: fc.record({ act: fc.constantFrom('restart', 'deliverDelayed', 'wait'), client }) },
  ),
  { minLength: 20, maxLength: 50 },
);
const skews = fc.array(fc.constantFrom(-30 * HOUR, -HOUR, 0, HOUR, 30 * HOUR), { minLength: 3, maxLength: 3 });

function unreliable(backend, network) {
  const wrap = (name) => async (argument) => {
    const send = () => backend[name](argument);
    const { fault } = network;
    if (fault === 'delay' || fault === 'repeat') network.delayed.push(send);
    if (fault === 'dropRequest' || fault === 'delay') throw new BackendError('unreachable');
    const reply = await send();
    if (fault === 'dropReply') throw new BackendError('unreachable');
    return reply;
  };
  return { putRecords: wrap('putRecords'), changesSince: wrap('changesSince') };
}

async function live({ backend, moveClock, clock }, script, offsets) {
  const network = { fault: 'none', delayed: [] };
  const flaky = unreliable(backend, network);
  const clients = await Promise.all(
    offsets.map((offset) => openDevice({ backend: flaky, now: () => clock() + offset })),
  );
  clients.push(await clients[2].restart());
  // id → its versions. One that a later edit was made on top of must never be the last word.
  const history = new Map();
  let serial = 0;

  async function write(index, id, date, deleted) {
    const seen = (await clients[index].shown())[id];
    const versions = history.get(id) ?? history.set(id, []).get(id);
    if (seen) versions.find(({ amount }) => amount === seen.amount).replaced = true;
    versions.push({ amount: ++serial, deleted });
    await clients[index].store.save([{ ...drink(id, serial, date), deleted }]);
  }

  async function tellOtherTab(index) {
    if (index < 2) return;
    const { store, storage } = clients[5 - index];
    for (const key of storage.items.keys()) await store.noticeChange(key);
  }

  const deliverDelayed = async () => {
    for (const send of network.delayed.splice(0).reverse()) await send();
  };

  for (const { act, client: index, pick, fault } of script) {
    const held = Object.entries(await clients[index].shown());
    const [id, data] = held[pick % held.length] ?? [];
    if (act === 'add') await write(index, `entry${serial}`, DATES[pick], false);
    if ((act === 'edit' || act === 'delete') && id) await write(index, id, data.date, act === 'delete');
    if (act === 'restart') clients[index] = await clients[index].restart();
    if (act === 'deliverDelayed') await deliverDelayed();
    if (act === 'wait') moveClock(2 * HOUR);
    if (act === 'sync') {
      network.fault = fault;
      await clients[index].sync();
    }
    await tellOtherTab(index);
  }

  network.fault = 'none';
  for (const round of [1, 2]) {
    for (const [index, device] of clients.entries()) {
      assert.deepEqual(await device.sync(), { problem: null });
      await tellOtherTab(index);
    }
    if (round === 1) await deliverDelayed();
  }
  return { clients, history };
}

describeBackends('three devices', ({ signUp, moveClock }) => {
  let ahead = 0;
  const time = { clock: () => Date.now() + ahead, moveClock: (ms) => (ahead = moveClock(ms)) };

  test('all end with the same data, and no entry is lost, doubled or revived', async () => {
    const property = fc.asyncProperty(steps, skews, async (script, offsets) => {
      const { backend } = await signUp();
      const { clients, history } = await live({ backend, ...time }, script, offsets);
      const onServer = (await backend.changesSince(null)).records.filter(({ deleted }) => !deleted);
      const expected = Object.fromEntries(onServer.map(({ id, data }) => [id, data]));

      for (const { store, shown } of clients) {
        assert.deepEqual(await shown(), expected);
        assert.equal((await store.read(await store.shelfNames())).length, onServer.length);
        assert.deepEqual([store.status().unsent, store.status().parked], [0, 0]);
      }
      for (const [id, versions] of history) {
        const lastWords = versions
          .filter(({ replaced }) => !replaced)
          .map(({ amount, deleted }) => (deleted ? undefined : amount));
        assert.ok(
          lastWords.includes(expected[id]?.amount),
          `${id} ended as ${expected[id]?.amount}: ${JSON.stringify(versions)}`,
        );
      }
    });
    await fc.assert(property, { seed: 14, numRuns: Number(process.env.SYNC_RUNS ?? 30) });
  });
});
