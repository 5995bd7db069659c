import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openDevice } from '#test/support/device.js';
import { editOf, mealWrites } from '#src/core/meals.js';
import { BackendError } from '#src/services/backend/BackendError.js';
import { createFake } from '#src/services/backend/fake.js';
import { createAnalyser } from './analyser.js';

const date = '2025-03-10';
const PENDING = {
  type: 'meal',
  id: 'a_b',
  data: { date, eatenAt: `${date}T12:00:00Z`, inputType: 'voice', items: [], status: 'pending_analysis' },
};

const mealOn = async ({ store }) => (await store.read(['2025-03']))[0];

function analyserOn(device, backend, files = new Map(), write = async (name, base64) => files.set(name, base64)) {
  const media = {
    names: async () => [...files.keys()],
    read: async (name) => files.get(name),
    remove: async (name) => files.delete(name),
    write,
  };
  const parts = { store: device.store, sync: { run: device.sync }, backend, media };
  return { ...createAnalyser({ ...parts, language: () => 'en', lock: (_, work) => work() }), files };
}

test('a meal waits offline through a restart, and its recording goes once it is analysed', async () => {
  const { backend, failWith } = createFake();
  const device = await openDevice({ backend });
  const first = analyserOn(device, backend);
  failWith({ code: 'unreachable' });
  await first.add(PENDING, 'c291bmQ=');
  await first.run();
  assert.deepEqual([(await mealOn(device)).data.status, first.status().waiting], ['pending_analysis', true]);

  failWith(null);
  const restarted = await device.restart();
  await analyserOn(restarted, backend, first.files).run();
  const { status, items } = (await mealOn(restarted)).data;
  assert.deepEqual([status, items.length, first.files.size], ['draft', 2, 0]);
});

test('a failure leaves an empty draft and the media, after three tries if the model is busy', async () => {
  for (const [code, expectedTries] of Object.entries({ analysis_failed: 1, no_analysis: 1, model_busy: 3 })) {
    const { backend } = createFake();
    const device = await openDevice({ backend });
    let tries = 0;
    const analyseMeal = () => Promise.reject(new BackendError(code, { status: ++tries }));
    const analyser = analyserOn(device, { ...backend, analyseMeal });
    await analyser.add(PENDING, 'c291bmQ=');
    for (let pass = 0; pass < 4; pass++) await analyser.run();
    assert.deepEqual((await mealOn(device)).data, { ...PENDING.data, status: 'draft', problem: code });
    assert.deepEqual([tries, analyser.files.size], [expectedTries, 1]);
  }
});

test('a meal whose media cannot be kept is not saved', async () => {
  const { backend } = createFake();
  const device = await openDevice({ backend });
  const analyser = analyserOn(device, backend, new Map(), () => Promise.reject(new Error('full')));
  await assert.rejects(analyser.add(PENDING, 'c291bmQ='), { code: 'storage_failed' });
  assert.equal(await mealOn(device), undefined);
});

test('media stays while its meal has not yet reached this tab', async () => {
  const { backend } = createFake();
  const analyser = analyserOn(await openDevice({ backend }), backend, new Map([[`${date}_other`, 'c291bmQ=']]));
  await analyser.run();
  assert.equal(analyser.files.size, 1);
});

test('a discard breaks its analysis off, so the next meal does not wait for it', async () => {
  const { backend } = createFake();
  const device = await openDevice({ backend });
  function analyseMeal(request, signal) {
    if (request.media !== 'slow') return backend.analyseMeal(request);
    device.store.save([{ ...PENDING, deleted: true }]);
    return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new BackendError('unreachable'))));
  }
  const analyser = analyserOn(device, { ...backend, analyseMeal });
  await analyser.add(PENDING, 'slow');
  await analyser.add({ ...PENDING, id: 'next' }, 'c291bmQ=');
  await analyser.run();
  const { id, data } = await mealOn(device);
  assert.deepEqual([id, data.status, analyser.status().waiting], ['next', 'draft', false]);
});

test('a discarded meal keeps its media while the discard can be undone, and no longer', async () => {
  const { backend } = createFake();
  const device = await openDevice({ backend });
  const analyser = analyserOn(device, backend, new Map([[`${date}_a_b`, 'c291bmQ=']]));
  await device.store.save([{ ...PENDING, deleted: true }]);
  await device.sync();
  const undoable = analyser.spareMedia(PENDING, 300);
  await analyser.run();
  assert.equal(analyser.files.size, 1);
  await undoable;
  assert.equal(analyser.files.size, 0);
});

test('media goes when another device approves its meal on another day', async () => {
  for (const day of ['2025-03-09', '2025-02-28']) {
    const { backend } = createFake();
    const [device, other] = [await openDevice({ backend }), await openDevice({ backend })];
    await other.store.save([PENDING]);
    await other.store.save(mealWrites(await mealOn(other), { date: day, status: 'approved' }));
    for (const each of [other, device]) await each.sync();
    const analyser = analyserOn(device, backend, new Map([[`${date}_a_b`, 'c291bmQ=']]));
    await analyser.run();
    assert.equal(analyser.files.size, 0);
  }
});

test('an edit or a discard beats a late analysis, on any device, with any clock, whenever it syncs', async () => {
  const skew = fc.constantFrom(-3_600_000, 0, 3_600_000);
  const cases = fc.record({
    skews: fc.tuple(skew, skew),
    here: fc.boolean(),
    syncsFirst: fc.boolean(),
    deleted: fc.boolean(),
  });
  const property = fc.asyncProperty(cases, async ({ skews, here, syncsFirst, deleted }) => {
    const { backend } = createFake();
    const devices = await Promise.all(skews.map((ms) => openDevice({ backend, now: () => Date.now() + ms })));
    const editor = devices[here ? 0 : 1];
    async function analyseMeal(request) {
      await editor.sync();
      const items = [{ name: 'Mine', kcal: 450 }];
      await editor.store.save([{ ...editOf(await mealOn(editor), { status: 'approved', items }), deleted }]);
      if (syncsFirst) await editor.sync();
      return backend.analyseMeal(request);
    }
    const analyser = analyserOn(devices[0], { ...backend, analyseMeal });
    await analyser.add(PENDING, 'c291bmQ=');
    await analyser.run();
    for (const device of [editor, ...devices]) await device.sync();
    await analyser.run();
    for (const device of devices)
      assert.equal((await mealOn(device))?.data.items[0].name, deleted ? undefined : 'Mine');
    assert.equal(analyser.files.size, 0);
  });
  await fc.assert(property, { seed: 6, numRuns: 120 });
});
