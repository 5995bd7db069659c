import { localDay, monthSpan } from '../../core/days.js';
import { sampleWrites, undoWrites } from '../../core/records/imports.js';
import { sessionWrite } from './healthStore.js';

/** The writes that would bring a span of a HealthStore into the account. Nothing is saved yet. */
export async function planIntake({ healthStore, store, from, to, importId }) {
  const { days, sources, workouts, readOn = localDay() } = await healthStore.read({ from, to });
  const held = await store.read(monthSpan(from, to));
  const heldWorkouts = new Set(held.filter(({ type }) => type === 'workout').map(({ id }) => id));
  const workoutWrites = workouts.map((workout) => sessionWrite('workout', workout));
  return [
    ...sampleWrites({ days, sources, held, importId, readOn }),
    ...workoutWrites.filter(({ id }) => !heldWorkouts.has(id)),
  ];
}

/** The writes that undo an `importRun` record. */
export async function planUndo({ store, run }) {
  const held = await store.read(monthSpan(run.data.from, run.data.to));
  return [...undoWrites({ held, importId: run.id }), { ...run, deleted: true }];
}
