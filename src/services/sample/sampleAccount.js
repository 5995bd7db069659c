// The sample account lives on this device alone: its server is the in-memory fake and its health store a fixture.
import i18next from 'i18next';
import { FIRST_DAY, localDay, shiftDay } from '#src/core/days.js';
import { STARTING_GOALS } from '#src/core/goals.js';
import { createFake } from '../backend/fake.js';
import { createDeviceHealthStore } from '../health/healthStore.js';
import { planHealthRead } from '../health/takeIn.js';
import { createFixtureHealthStore } from './fixtureHealthStore.js';
import { SAMPLE_HISTORY_DAYS, sampleHabits, storyWrites } from './stories.js';

/** Fills `store` on first use, and returns the sample's backend and health store. */
export async function openSampleAccount({ store, madeOn }) {
  const fixture = createFixtureHealthStore({ habits: sampleHabits(madeOn), dayZero: madeOn });
  const healthStore = { ...createDeviceHealthStore(store), ...fixture };
  const isNew = (await store.read(['goals'])).length === 0;
  const from = shiftDay(madeOn, -SAMPLE_HISTORY_DAYS);
  await store.save([
    ...(await planHealthRead({ healthStore, store, from, to: localDay() })),
    ...(isNew
      ? [
          { type: 'goals', id: FIRST_DAY, data: { from: FIRST_DAY, ...STARTING_GOALS } },
          { type: 'setting', id: 'onboarded', data: { onboarded: true } },
          ...storyWrites({ madeOn, t: i18next.t }),
        ]
      : []),
  ]);

  return { backend: createFake().backend, healthStore };
}
