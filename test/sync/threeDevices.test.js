// Seeded runs of three devices on a network that drops, repeats and delays, with skewed clocks and restarts.
// The third device is open in two tabs.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BackendError } from '#src/services/backend/BackendError.js';
import { describeBackends } from '../contract/backends.js';
import { drink, openDevice } from '../support/device.js';
import { ASPECTS, COMMON_START, IMPORT_DAYS, importSteps, stepsOn, undoAnImport } from './editsApart.js';

const HOUR = 3_600_000;
const DATES = ['2025-01-31', '2025-02-01', '2025-03-15'];
const FAULTS = ['none', 'dropRequest', 'dropReply', 'repeat', 'delay'];

const client = fc.nat(3);
const steps = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.record({ act: fc.constant('add'), client, pick: fc.nat(2) }) },
    { weight: 3, arbitrary: fc.record({ act: fc.constantFrom('edit', 'delete'), client, pick: fc.nat(50) }) },
    {
      weight: 6,
      arbitrary: fc.record({ act: fc.constant('editApart'), client, pick: fc.constantFrom(...Object.keys(ASPECTS)) }),
    },
    { weight: 3, arbitrary: fc.record({ act: fc.constantFrom('import', 'undoImport'), client, pick: fc.nat(2) }) },
    { weight: 5, arbitrary: fc.record({ act: fc.constant('sync'), client, fault: fc.constantFrom(...FAULTS) }) },
    { weight: 2, arbitrary: fc.record({ act: fc.constantFrom('restart', 'deliverDelayed', 'wait'), client }) },
  ),
  { minLength: 30, maxLength: 70 },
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

const everything = async ({ store }) => store.read(await store.shelfNames());

const dataByKey = (records) => Object.fromEntries(records.map(({ type, id, data }) => [`${type}/${id}`, data]));

async function live({ backend, moveClock, clock }, script, offsets) {
  const network = { fault: 'none', delayed: [] };
  const flaky = unreliable(backend, network);
  const clients = await Promise.all(
    offsets.map((offset) => openDevice({ backend: flaky, now: () => clock() + offset })),
  );
  await clients[0].store.save(COMMON_START);
  for (const device of clients) await device.sync();
  clients.push(await clients[2].restart());
  // id → its versions. One that a later edit was made on top of must never be the last word.
  const history = new Map();
  const first = await everything(clients[0]);
  const edits = new Map(Object.entries(ASPECTS).map(([name, { read }]) => [name, [{ value: read(first) }]]));
  // steps → how many days that import filled, until it is undone.
  const imports = new Map();
  let serial = 0;

  async function editApart(index, name) {
    const { valueFor, read, write: writesFor } = ASPECTS[name];
    const [all, value] = [await everything(clients[index]), valueFor(++serial)];
    const seen = edits.get(name).filter((version) => version.value === read(all));
    // Where a value has been set twice, nobody can tell which of the two was seen.
    if (seen.length === 1) seen[0].replaced = true;
    edits.get(name).push({ value });
    await clients[index].store.save([writesFor(value, all)].flat());
  }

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
    const held = Object.entries(await clients[index].shown()).filter(([key]) => history.has(key));
    const [id, data] = held[pick % held.length] ?? [];
    if (act === 'add') await write(index, `entry${serial}`, DATES[pick], false);
    if ((act === 'edit' || act === 'delete') && id) await write(index, id, data.date, act === 'delete');
    if (act === 'editApart') await editApart(index, pick);
    if (act === 'import') {
      imports.set(1000 + ++serial, pick + 1);
      await importSteps(clients[index].store, 1000 + serial, pick + 1);
    }
    if (act === 'undoImport') imports.delete(await undoAnImport(clients[index].store, pick));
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
  return { clients, history, edits, imports };
}

describeBackends('three devices', ({ signUp, moveClock }) => {
  let ahead = 0;
  const time = { clock: () => Date.now() + ahead, moveClock: (ms) => (ahead = moveClock(ms)) };

  test('all end with the same data, no entry is lost, doubled or revived, and each person’s edit survives', async () => {
    const property = fc.asyncProperty(steps, skews, async (script, offsets) => {
      const { backend } = await signUp();
      const { clients, history, edits, imports } = await live({ backend, ...time }, script, offsets);
      const onServer = (await backend.changesSince(null)).records.filter(({ deleted }) => !deleted);
      const expected = Object.fromEntries(onServer.map(({ id, data }) => [id, data]));

      for (const { store } of clients) {
        const stored = await store.readStored(await store.shelfNames());
        assert.deepEqual(JSON.parse(JSON.stringify(dataByKey(stored))), dataByKey(onServer));
        assert.equal(stored.length, onServer.length);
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
      const all = await everything(clients[0]);
      for (const [name, versions] of edits) {
        const lastWords = versions.filter(({ replaced }) => !replaced).map(({ value }) => value);
        assert.ok(lastWords.includes(ASPECTS[name].read(all)), `${name}: ${JSON.stringify(versions)}`);
      }
      for (const [index, date] of IMPORT_DAYS.entries()) {
        const standing = [...imports].filter(([, days]) => days > index).map(([value]) => value);
        assert.ok(standing.length > 0 ? standing.includes(stepsOn(date, all)) : !stepsOn(date, all), date);
      }
    });
    await fc.assert(property, { seed: 14, numRuns: Number(process.env.SYNC_RUNS ?? 30) });
  });
});
