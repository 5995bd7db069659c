import { localDay, monthSpan } from '../../core/days.js';
import { sampleWrites, undoWrites } from '../../core/records/imports.js';
import { sessionWrite } from './healthStore.js';

/** The writes that would bring a span of a HealthStore into the account. Nothing is saved yet. */
export async function planIntake({ healthStore, store, from, to, importId, readOn = localDay() }) {
  const { days, sources, workouts } = await healthStore.read({ from, to });
  const held = await store.read(monthSpan(from, to));
  const workoutWrites = workouts.map((workout) => sessionWrite('workout', workout));
  return [
    ...sampleWrites({ days, sources, held, importId, readOn }),
    // A workout that the user deleted is still in the health store, and must not come back.
    ...workoutWrites.filter((write) => !store.hasHeld(write)),
  ];
}

/** The writes that undo an `importRun` record. */
export async function planUndo({ store, run }) {
  const held = await store.read(monthSpan(run.data.from, run.data.to));
  return [...undoWrites({ held, importId: run.id }), { ...run, deleted: true }];
}
