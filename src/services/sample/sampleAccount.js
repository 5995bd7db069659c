// The sample account lives on this device alone: its server is the in-memory fake and its health store a fixture.
import { FIRST_DAY, daySpan, localDay, shiftDay } from '../../core/days.js';
import { windowsOf } from '../../core/experiments/windows.js';
import { STARTING_GOALS } from '../../core/goals.js';
import { experimentDayId } from '../../core/records/ids.js';
import { createFakeServer } from '../backend/fake/index.js';
import { createDeviceHealthStore } from '../health/healthStore.js';
import { planHealthRead } from '../health/takeIn.js';
import { createFixtureHealthStore } from './fixtureHealthStore.js';

const SAMPLE_HISTORY_DAYS = 140;
const ANSWERS = ['kept', 'kept', 'kept', 'partly', 'kept', 'kept', 'missed', 'kept', 'kept', 'kept'];

const storiesFrom = (madeOn) => [
  { starter: 'lunchWalk', metric: 'steps', from: shiftDay(madeOn, -38), share: 0.4 },
  { starter: 'noLateCaffeine', metric: 'sleep', from: shiftDay(madeOn, -8), share: 0.06 },
];

function experimentWrites({ starter, metric, from, to }, madeOn, habitText) {
  const id = `sample-${starter}`;
  const data = { habit: habitText(starter), starter, targetMetric: metric, startDate: from, createdOn: from };
  const checkIns = daySpan(from, to)
    .filter((date) => date < madeOn)
    .map((date, index) => ({
      type: 'checkIn',
      id: experimentDayId(id, date),
      data: { experimentId: id, date, answer: ANSWERS[index % ANSWERS.length] },
    }));
  return [{ type: 'experiment', id, data: { ...data, status: 'active' } }, ...checkIns];
}

/** Fills `store` on first use, and returns the sample's backend and health store. */
export async function openSampleAccount({ store, madeOn, habitText }) {
  const stories = storiesFrom(madeOn).map((story) => ({ ...story, to: windowsOf(story.from).endDate }));
  const healthStore = { ...createDeviceHealthStore(store), ...createFixtureHealthStore({ habits: stories }) };
  const isNew = (await store.read(['goals'])).length === 0;
  const from = shiftDay(madeOn, -SAMPLE_HISTORY_DAYS);
  await store.save([
    ...(await planHealthRead({ healthStore, store, from, to: localDay() })),
    ...(isNew
      ? [
          { type: 'goals', id: FIRST_DAY, data: { from: FIRST_DAY, ...STARTING_GOALS } },
          { type: 'setting', id: 'onboarded', data: { onboarded: true } },
          ...stories.flatMap((story) => experimentWrites(story, madeOn, habitText)),
        ]
      : []),
  ]);

  const server = createFakeServer();
  const { token } = await server.connect().signUp({ email: 'sample@example.invalid', password: 'sample account' });
  return { backend: server.connect({ token }), healthStore };
}
