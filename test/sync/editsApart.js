// What people change apart from each other, for the three-device test: how the app writes each, and how it reads it.
import { dailyReadings } from '#src/core/dailyValues.js';
import { FIRST_DAY, shiftDay } from '#src/core/days.js';
import { STARTING_GOALS, goalWrites, goalsOn } from '#src/core/goals.js';
import { answerWrite, dayNotesOf, noteWrites, setAsideWrite } from '#src/core/records/dayNotes.js';
import { editWrite } from '#src/core/records/edits.js';
import { CHECK_IN_ANSWERS, SET_ASIDE_REASONS } from '#src/core/records/limits.js';
import { createFileHealthStore } from '#src/services/health/healthStore.js';
import { planImport, planUndo } from '#src/services/health/takeIn.js';
import { experimentWrite } from '../support/records.js';

const DAY = '2025-03-15';
const WALK = experimentWrite('walk', { startDate: DAY, createdOn: DAY });
export const IMPORT_DAYS = ['2025-01-30', '2025-01-31', '2025-02-01'];

/** What all devices hold before they part, in the shapes that 0.1.0 stored. */
export const COMMON_START = [
  WALK,
  { type: 'checkIn', id: `walk_${DAY}`, data: { experimentId: 'walk', date: DAY, answer: 'partly', note: 'Old' } },
  { type: 'goals', id: FIRST_DAY, data: { from: FIRST_DAY, ...STARTING_GOALS } },
];

const ofType = (wanted, records) => records.filter(({ type }) => type === wanted);
const inTurn = (choices) => (serial) => choices[serial % choices.length];

const ofDay = (field, valueFor, write) => ({ valueFor, write, read: (all) => dayNotesOf('walk', all)[DAY][field] });

const goal = (name) => ({
  valueFor: (serial) => 3000 + serial,
  read: (all) => goalsOn(DAY, ofType('goals', all))[name],
  write: (value, all) =>
    goalWrites(DAY, { ...goalsOn(DAY, ofType('goals', all)), [name]: value }, ofType('goals', all)),
});

const ofExperiment = (field, valueFor, write) => ({
  valueFor,
  read: (all) => ofType('experiment', all)[0].data[field],
  write: write ?? ((value) => editWrite(WALK, field, { [field]: value })),
});

export const ASPECTS = {
  answer: ofDay('answer', inTurn(CHECK_IN_ANSWERS), (answer) => answerWrite('walk', DAY, answer)),
  note: ofDay('note', String, (note, all) => noteWrites('walk', DAY, note, all)),
  reason: ofDay('reason', inTurn(SET_ASIDE_REASONS), (reason) => setAsideWrite('walk', DAY, reason)),
  stepGoal: goal('steps'),
  waterGoal: goal('waterMl'),
  habit: ofExperiment('habit', (serial) => `Habit ${serial}`),
  startDate: ofExperiment('startDate', (serial) => shiftDay(DAY, serial)),
  status: ofExperiment('status', inTurn(['abandoned']), (status) => ({ ...WALK, data: { status } })),
};

/** Imports `steps` for the first `count` days, in a run named after them. */
export async function importSteps(store, steps, count) {
  const each = (value) => Object.fromEntries(IMPORT_DAYS.slice(0, count).map((date) => [date, { steps: value }]));
  const healthStore = createFileHealthStore({ days: each(steps), sources: each('CSV') });
  const span = { from: IMPORT_DAYS[0], to: IMPORT_DAYS.at(-1) };
  await store.save((await planImport({ healthStore, store, name: String(steps), ...span })).writes);
}

/** Undoes one of the imports that the device knows, and returns its steps. */
export async function undoAnImport(store, pick) {
  const runs = await store.read(['importRun']);
  const run = runs[pick % runs.length];
  if (run) await store.save(await planUndo({ store, run }));
  return Number(run?.data.name);
}

export const stepsOn = (date, all) => dailyReadings(all).steps[date]?.value;
