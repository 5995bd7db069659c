import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIRST_DAY } from '#src/core/days.js';
import { STARTING_GOALS } from '#src/core/goals.js';
import { editWrite } from '#src/core/records/edits.js';
import { createFake } from '#src/services/backend/fake.js';
import { exportAccount } from '#src/services/session/exportAccount.js';
import { planAccountImport } from '#src/services/session/importAccount.js';
import { EVERY_RECORD } from '../released/everyRecord.js';
import { drink, openDevice } from '../support/device.js';
import { experimentWrite } from '../support/records.js';

async function openAccount(writes, { sample, now } = {}) {
  const { backend } = createFake();
  const { store, sync, shown } = await openDevice({ backend, now });
  await store.save(writes);
  await sync();
  return { account: { email: 'me@example.test', sample }, store, backend, sync: { run: sync }, shown };
}

const fileOf = (content) => new Blob([JSON.stringify(content)]);
const exportOf = async (opened) => fileOf(await exportAccount(opened));
const lastYear = () => Date.now() - 365 * 86_400_000;

async function importInto(opened, file, { overrule } = {}) {
  const plan = await planAccountImport(file, opened);
  await opened.store.save([...plan.writes, ...(overrule ? plan.overruling : [])]);
  await opened.sync.run();
  return plan;
}

test('an export moves an account to another server whole, and a second import adds nothing', async () => {
  const old = await openAccount(EVERY_RECORD, { now: lastYear });
  const signUpGoals = { type: 'goals', id: FIRST_DAY, data: { ...STARTING_GOALS, from: FIRST_DAY, steps: 123 } };
  const fresh = await openAccount([signUpGoals]);
  const file = await exportOf(old);
  await importInto(fresh, file);
  assert.deepEqual(await fresh.shown(), await old.shown());
  assert.equal(fresh.store.status().parked, 0);
  const { writes, overruling, unreadable } = await importInto(fresh, file);
  assert.deepEqual([writes, overruling, unreadable], [[], [], 0]);
});

test('what was changed or deleted after the export stays so, unless the user says otherwise', async () => {
  const opened = await openAccount([drink('changed', 100), drink('deleted', 200)]);
  const [file, before] = [await exportOf(opened), await opened.shown()];
  await opened.store.save([drink('changed', 300), { ...drink('deleted'), deleted: true }]);
  const after = await opened.shown();
  assert.equal((await importInto(opened, file)).overruling.length, 2);
  assert.deepEqual(await opened.shown(), after);
  await importInto(opened, file, { overrule: true });
  assert.deepEqual(await opened.shown(), before);
});

test('an experiment that was moved out of another’s way stays out of it', async () => {
  const moved = experimentWrite('moved');
  const old = await openAccount([moved, editWrite(moved, 'start', { startDate: '2026-09-01' }), experimentWrite('a')]);
  const content = await exportAccount(old);
  const fresh = await openAccount([]);
  await importInto(fresh, fileOf({ ...content, records: content.records.toReversed() }));
  const statuses = (await fresh.store.read(['experiment'])).map(({ data }) => data.status);
  assert.deepEqual(statuses, ['active', 'active']);
});

test('a file that cannot be taken is refused with its cause, and a bad record is counted', async () => {
  const opened = await openAccount([drink('a')]);
  const content = await exportAccount(opened);
  const refused = {
    export_damaged: fileOf(content).slice(0, 120),
    export_newer: fileOf({ ...content, version: 99 }),
    export_of_sample: await exportOf(await openAccount([], { sample: true })),
    export_too_large: { size: 2 ** 30 },
  };
  for (const [code, file] of Object.entries(refused)) await assert.rejects(planAccountImport(file, opened), { code });
  const withJunk = fileOf({ ...content, records: [null, { type: 'meal', id: 'x' }, ...content.records] });
  const { count, unreadable } = await planAccountImport(withJunk, opened);
  assert.deepEqual([count, unreadable], [1, 2]);
});
