import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dailyReadings } from '#src/core/dailyValues.js';
import { createFake } from '#src/services/backend/fake.js';
import { createFileHealthStore } from '#src/services/health/healthStore.js';
import { planHealthRead, planImport, planUndo } from '#src/services/health/takeIn.js';
import { createFixtureHealthStore } from '#src/services/sample/fixtureHealthStore.js';
import { openDevice } from '../support/device.js';

const SPAN = { from: '2025-01-30', to: '2025-02-02' };
const DATES = ['2025-01-30', '2025-01-31', '2025-02-01', '2025-02-02'];

async function importSteps({ store }, name, stepsByDate, readOn) {
  const each = (valueOf) =>
    Object.fromEntries(Object.entries(stepsByDate).map(([date, steps]) => [date, { steps: valueOf(steps) }]));
  const healthStore = createFileHealthStore({ days: each((steps) => steps), sources: each(() => 'CSV') });
  const { changes, writes } = await planImport({ healthStore, store, name, readOn, ...SPAN });
  await store.save(writes);
  return changes.length;
}

async function undo({ store }, name) {
  const run = (await store.read(['importRun'])).find(({ data }) => data.name === name);
  if (run) await store.save(await planUndo({ store, run }));
}

const onDays = (count, steps) => Object.fromEntries(DATES.slice(0, count).map((date) => [date, steps]));

async function syncAll(devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

const stepsOf = async ({ store }) => dailyReadings(await store.read(['2025-01', '2025-02'])).steps;

test('importing again writes nothing, and a newer export keeps corrections', async () => {
  const device = await openDevice(createFake());
  const [first, second] = DATES;
  await importSteps(device, 'one', { [first]: 1000 });
  await device.store.save([
    { type: 'correction', id: `steps_${first}`, data: { date: first, metric: 'steps', value: 7777 } },
  ]);
  assert.equal(await importSteps(device, 'two', { [first]: 1000 }), 0);
  await importSteps(device, 'three', { [first]: 1200, [second]: 2000 });
  const steps = await stepsOf(device);
  assert.deepEqual([steps[first].value, steps[second].value], [7777, 2000]);
});

test('the day of the import is partial until a later export completes it, and an older one does not undo that', async () => {
  const device = await openDevice(createFake());
  const [first, second] = DATES;
  await importSteps(device, 'noon', { [first]: 3000 }, first);
  assert.equal((await stepsOf(device))[first].partial, true);
  await importSteps(device, 'later', { [first]: 9000 }, second);
  await importSteps(device, 'noon again', { [first]: 3000 }, first);
  assert.deepEqual((await stepsOf(device))[first], { value: 9000, source: 'CSV', measured: true });
});

test('two devices that import one file end with one copy', async () => {
  const account = createFake();
  for (const id of ['phone', 'tablet']) {
    const device = await openDevice(account);
    await importSteps(device, id, { [DATES[0]]: 1000 });
    await device.sync();
  }
  const { records } = await account.backend.changesSince(null);
  assert.deepEqual(records.map(({ type }) => type).sort(), ['healthSample', 'importRun']);
});

test('undoing an import leaves the days that another device imported meanwhile', async () => {
  const account = createFake();
  const devices = [await openDevice(account), await openDevice(account)];
  await importSteps(devices[0], 'three days', onDays(3, 1000));
  await importSteps(devices[1], 'four days', onDays(4, 1000));
  await syncAll(devices);
  await undo(devices[1], 'four days');
  await syncAll(devices);
  for (const device of devices) assert.deepEqual(Object.keys(await stepsOf(device)).sort(), DATES.slice(0, 3));
});

const storedBy010 = () => {
  const reading = (importId, value) => ({ importId, value, source: 'CSV' });
  const run = (name) => ({
    type: 'importRun',
    id: name,
    data: { name, at: '2025-02-03T10:00:00Z', count: 1, ...SPAN },
  });
  const replaced = [reading('second', 2000), reading('undoneLongAgo', 1500), reading('first', 1000)];
  const data = { date: DATES[0], metric: 'steps', ...reading('third', 3000), replaced };
  return [...['first', 'second', 'third'].map(run), { type: 'healthSample', id: `steps_${DATES[0]}`, data }];
};

for (const [stored, fill] of Object.entries({
  '0.1.0': ({ store }) => store.save(storedBy010()),
  'this version': async (device) => {
    for (const [index, name] of ['first', 'second', 'third'].entries())
      await importSteps(device, name, onDays(1, 1000 * (index + 1)));
  },
})) {
  test(`an undone value does not come back through another device’s undo, as stored by ${stored}`, async () => {
    const account = createFake();
    const devices = [await openDevice(account), await openDevice(account)];
    await fill(devices[0]);
    await syncAll(devices);
    await undo(devices[0], 'second');
    await undo(devices[1], 'third');
    await syncAll(devices);
    for (const device of devices) assert.equal((await stepsOf(device))[DATES[0]].value, 1000);
    await undo(devices[0], 'first');
    assert.deepEqual(await stepsOf(devices[0]), {});
  });
}

test('undoing imports newest first passes back through every earlier state', async () => {
  const file = fc.dictionary(fc.constantFrom(...DATES), fc.constantFrom(1000, 2000, 3000));
  const property = fc.asyncProperty(fc.array(file, { maxLength: 5 }), async (files) => {
    const device = await openDevice(createFake());
    const states = [];
    for (const [index, steps] of files.entries()) {
      states.push(await stepsOf(device));
      await importSteps(device, `run${index}`, steps);
      await device.sync();
    }
    while (states.length > 0) {
      await undo(device, `run${states.length - 1}`);
      await device.sync();
      assert.deepEqual(await stepsOf(device), states.pop());
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 40 });
});

test('the fixture health store gives valid records once, and nothing when access is refused', async () => {
  const { store, sync } = await openDevice(createFake());
  const plan = (options) =>
    planHealthRead({ healthStore: createFixtureHealthStore(options), store, from: '2025-01-01', to: '2025-03-31' });
  assert.deepEqual(await plan({ permission: 'refused' }), []);
  const writes = await plan();
  await store.save(writes);
  await sync();
  assert.ok(writes.some(({ type }) => type === 'workout'));
  assert.deepEqual([store.status().parked, await plan()], [0, []]);
});
