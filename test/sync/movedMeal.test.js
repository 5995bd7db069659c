import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mealWrites } from '#src/core/meals.js';
import { BackendError } from '#src/services/backend/BackendError.js';
import { createFake } from '#src/services/backend/fake.js';
import { openDevice } from '../support/device.js';

const DAYS = ['2025-01-31', '2025-02-01', '2025-02-02', '2025-03-01'];
const MEAL = {
  type: 'meal',
  id: 'lunch',
  data: { date: DAYS[0], eatenAt: `${DAYS[0]}T12:00:00Z`, inputType: 'manual', items: [], status: 'approved' },
};

const mealsOn = async ({ store }) => store.read(await store.shelfNames());

test('a meal that two devices move and edit, online or not, is never doubled or lost', async () => {
  const step = fc.record({
    on: fc.nat(1),
    date: fc.constantFrom(...DAYS),
    then: fc.constantFrom('stay offline', 'sync', 'lose the reply', 'restart'),
  });
  const skew = fc.constantFrom(-3_600_000, 0, 3_600_000);
  const property = fc.asyncProperty(fc.array(step, { maxLength: 8 }), fc.tuple(skew, skew), async (steps, skews) => {
    let time = Date.UTC(2025, 3, 1);
    let losesReply = false;
    const { backend: server } = createFake({ now: () => time });
    const putRecords = (records) =>
      server
        .putRecords(records)
        .then((reply) => (losesReply ? Promise.reject(new BackendError('unreachable')) : reply));
    const backend = { ...server, putRecords };
    const devices = await Promise.all(skews.map((ms) => openDevice({ backend, now: () => time + ms })));
    await devices[0].store.save([MEAL]);
    for (const device of devices) await device.sync();

    for (const [kcal, { on, date, then }] of steps.entries()) {
      time += 1000;
      const [meal] = await mealsOn(devices[on]);
      await devices[on].store.save(mealWrites(meal, { date, items: [{ name: '', kcal }] }));
      const dates = (await mealsOn(devices[on])).map(({ data }) => data.date);
      assert.deepEqual(dates, [date]);
      losesReply = then === 'lose the reply';
      if (then === 'restart') devices[on] = await devices[on].restart();
      else if (then !== 'stay offline') await devices[on].sync();
      assert.equal((await mealsOn(devices[on])).length, 1);
    }

    losesReply = false;
    for (const device of [...devices, ...devices]) await device.sync();
    const fresh = await openDevice({ backend });
    await fresh.sync();
    const expected = await mealsOn(fresh);
    assert.equal(expected.length, 1);
    for (const device of devices) {
      assert.deepEqual(
        (await mealsOn(device)).map(({ data }) => data),
        [expected[0].data],
      );
    }
  });
  await fc.assert(property, { seed: 15, numRuns: 150 });
});
