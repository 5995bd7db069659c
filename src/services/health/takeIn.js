import { localDay, monthSpan } from '#src/core/days.js';
import { importIdOf, sampleChanges, sampleWrites, undoWrites } from '#src/core/records/imports.js';
import { LIMITS } from '#src/core/records/limits.js';
import { sessionWrite } from './healthStore.js';

async function compareWithHeld({ healthStore, store, from, to, readOn = localDay() }) {
  const { days, sources, workouts } = await healthStore.read({ from, to });
  const held = await store.read(monthSpan(from, to));
  return { changes: sampleChanges({ days, sources, held, readOn }), held, workouts };
}

/** The writes that would bring a span of the device's HealthStore into the account. Nothing is saved yet. */
export async function planHealthRead(span) {
  const { changes, workouts } = await compareWithHeld(span);
  const workoutWrites = workouts.map((workout) => sessionWrite('workout', workout));
  // A workout that the user deleted is still in the health store, and must not come back.
  return [...sampleWrites(changes), ...workoutWrites.filter((write) => !span.store.hasHeld(write))];
}

/** The `changes` that a file's HealthStore would make to the `held` records, and their `writes`, as one import. */
export async function planImport({ name, ...span }) {
  const { changes, held } = await compareWithHeld(span);
  if (changes.length === 0) return { changes, held, writes: [] };
  const id = importIdOf(changes);
  const { from, to } = span;
  const data = { name: name.slice(0, LIMITS.name), at: new Date().toISOString(), from, to, count: changes.length };
  // The run goes first, so that an import that is cut off can still be undone.
  return { changes, held, writes: [{ type: 'importRun', id, data }, ...sampleWrites(changes, id)] };
}

/** The writes that undo an `importRun` record. */
export async function planUndo({ store, run }) {
  const held = await store.read(monthSpan(run.data.from, run.data.to));
  const keptIds = (await store.read(['importRun'])).map(({ id }) => id);
  return [...undoWrites({ held, importId: run.id, keptIds }), { ...run, deleted: true }];
}

/** The writes that would bring back a run that is about to be undone by `writes`. */
export async function planReturn({ store, run, writes }) {
  const held = await store.read(monthSpan(run.data.from, run.data.to));
  const before = new Map([run, ...held].map(({ type, id, data }) => [`${type} ${id}`, { type, id, data }]));
  // In reverse, so that the run comes first, as it did in the import.
  return writes.map(({ type, id, data }) => before.get(`${type} ${id}`) ?? { type, id, data, deleted: true }).reverse();
}
