import {
  button,
  choice,
  chooseFile,
  createUser,
  dayFromToday,
  expect,
  field,
  shown,
  signIn,
  signUpAsNewUser,
  tab,
  test,
} from '../support/app.js';
import { everydayRecords, exportXml, exportZip } from '../support/healthExport.js';
import { exportOf, unzipped } from '../support/makerExports.js';

const file = (name, content) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
const pick = (page, name, content) => chooseFile(page, button(page, 'Choose a file'), file(name, content));
const samplesOf = async (user) =>
  Object.fromEntries(
    (await user.syncAll()).records
      .filter(({ type, deleted }) => type.endsWith('Sample') && !deleted)
      .map(({ data }) => [`${data.metric}_${data.date}`, data.value]),
  );

test('a new user imports a zip and starts an experiment with a full baseline', async ({ page, server }) => {
  await page.goto(server.url);
  await signUpAsNewUser(page);
  await tab(page, 'Experiments').click();
  await button(page, 'Import a file').click();
  await button(page, 'iPhone, Apple Watch').click();
  await expect(shown(page, /Export All Health Data/)).toBeVisible();
  await pick(page, 'export.zip', exportZip(exportXml(everydayRecords(dayFromToday(-1), 90))));
  await expect(shown(page, /^90 days/)).toBeVisible();
  await button(page, /^Import \d+ days/).click();
  await button(page, 'Set up an experiment').click();
  await button(page, 'Steps').click();
  await field(page, 'Habit').fill('Walk to work');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Baseline ready: 14 days with data')).toBeVisible();
});

test('the preview asks, explains skipped rows and takes a new column; undo takes it all back', async ({
  page,
  server,
}) => {
  const user = await createUser(server);
  await signIn(page, server, user, '/import');
  const csv = 'Date,Steps,Mystery\n03/04/2026,8000,55\n05/04/2026,lots,57\n';
  await pick(page, 'log.csv', csv);
  await expect(button(page, 'Answer the questions first')).toBeDisabled();
  await choice(page, 'The day').click();
  await expect(shown(page, 'Line 3: Not a number')).toBeVisible();
  await button(page, /^Mystery/).click();
  await choice(page, 'Resting heart rate').click();
  await expect(shown(page, /Apr 5.*: 57\sbpm/)).toBeVisible();
  expect(await samplesOf(user)).toEqual({});

  await button(page, 'Import 2 days').click();
  await expect
    .poll(() => samplesOf(user))
    .toEqual({ 'steps_2026-04-03': 8000, 'restingHr_2026-04-03': 55, 'restingHr_2026-04-05': 57 });
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect.poll(() => samplesOf(user)).toEqual({});
  await button(page, 'Bring back').click();
  await expect.poll(async () => Object.keys(await samplesOf(user)).length).toBe(3);
});

test('several files are read at once, and the preview says what they would change', async ({ page, server }) => {
  const date = '2026-03-10';
  const user = await createUser(server, [
    { type: 'healthSample', id: `steps_${date}`, data: { date, metric: 'steps', value: 9000, source: 'Band' } },
    {
      type: 'intakeLog',
      id: 'glass',
      data: { date, kind: 'water', amount: 300, at: `${date}T09:00:00Z`, source: 'phone' },
    },
  ]);
  await signIn(page, server, user, '/import');
  await button(page, 'Samsung Health').click();
  const files = Object.entries(unzipped(exportOf('Samsung Health').files)).map(([name, text]) => file(name, text));
  await chooseFile(page, button(page, 'Choose a file'), files);
  await expect(shown(page, /^From 9,000.steps to 6,900.steps/)).toBeVisible();
  await expect(shown(page, 'Adds to what you logged: 1')).toBeVisible();
  await expect(shown(page, /calories_burned/)).toBeVisible();
  await page.getByRole('switch').first().click();
  await button(page, 'Import 3 days').click();
  await expect.poll(() => samplesOf(user)).toMatchObject({ [`steps_${date}`]: 9000, [`water_${date}`]: 500 });
});

test('rows of one day are asked about with what each answer gives, and columns become own outcomes', async ({
  page,
  server,
}) => {
  const user = await createUser(server);
  await signIn(page, server, user, '/import');
  await pick(page, 'diary.csv', 'Date,Steps,Rested,Itch\n2026-03-10,4000,4,2\n2026-03-10,2500,,\n');
  await choice(page, /^All rows added up, Mar 10.*6,500/).click();
  await button(page, /^Rested/).click();
  await choice(page, 'Sleep quality').click();
  await button(page, /^Itch/).click();
  await button(page, 'A new rating or number').click();
  await choice(page, 'Lower').click();
  await button(page, 'Add').click();
  await expect(shown(page, /Mar 10.*: 2 of 5/)).toBeVisible();
  await button(page, 'Import 2 days').click();
  await expect
    .poll(() => samplesOf(user))
    .toMatchObject({ 'steps_2026-03-10': 6500, 'rating-night-sleepQuality_2026-03-09': 4 });
  expect((await user.syncAll()).records.filter(({ type }) => type === 'outcome')).toHaveLength(2);
});

test('a cut-off or foreign file is named as such, and the same file twice adds nothing', async ({ page, server }) => {
  const user = await createUser(server);
  await signIn(page, server, user, '/import');
  const zip = exportZip(exportXml(everydayRecords('2026-05-30', 20)));
  await pick(page, 'export.zip', zip.subarray(0, zip.length - 200));
  await expect(page.getByRole('alert')).toContainText('stops before its end');
  await pick(page, 'photo.png', [0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 1]);
  await expect(page.getByRole('alert')).toContainText('can’t read this kind of file');
  expect(await samplesOf(user)).toEqual({});

  for (const outcome of ['60 values imported', 'Nothing new']) {
    await page.reload();
    await pick(page, 'export.zip', zip);
    await button(page, /^Import \d+ days/).click();
    await expect(shown(page, outcome)).toBeVisible();
  }
});

test('a long import shows progress and can be cancelled', async ({ page, server }) => {
  await signIn(page, server, await createUser(server), '/import');
  // Holding back the file's bytes makes the import long on any machine.
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
    Blob.prototype.stream = () => new ReadableStream();
  });
  await pick(page, 'export.xml', exportXml(everydayRecords('2026-05-30', 20)));
  await expect(page.getByRole('progressbar', { name: 'Reading export.xml' })).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
});
