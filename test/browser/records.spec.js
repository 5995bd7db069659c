// What an account holds stays whole: through a move to another server, and beside a newer app.
import {
  button,
  chooseFile,
  createUser,
  dayFromToday,
  downloadedText,
  expect,
  shown,
  signIn,
  tab,
  test,
} from '../support/app.js';
import { daysScoring85 } from '../support/history.js';
import { experimentWrite, waterWrite } from '../support/records.js';
import { spawnServer } from '../support/server.js';

const TODAY = dayFromToday();
const WALK = experimentWrite('walk', { startDate: dayFromToday(-1), createdOn: dayFromToday(-1), mascot: 'otter' });

const recordsOn = async (user) => (await user.syncAll()).records.filter(({ type }) => type !== 'setting');
const dataById = async (user) => Object.fromEntries((await recordsOn(user)).map(({ id, data }) => [id, data]));

test('an export moves an account to another server, and adds nothing a second time', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const user = await createUser(server, [...daysScoring85(TODAY, 3), WALK]);
  await signIn(page, server, user, '/settings');
  const buffer = Buffer.from(await downloadedText(page, button(page, /^Export data/)));
  const file = { name: 'export.json', mimeType: 'application/json', buffer };

  const second = await spawnServer({});
  try {
    const [moved, other] = [await createUser(second), await anotherBrowser()];
    await signIn(other, second, moved, '/import');
    await chooseFile(other, button(other, /^Choose/), file);
    await button(other, 'Import').click();
    await expect(shown(other, 'Your data is here')).toBeVisible();
    await button(other, 'Done').click();
    await expect(other.getByLabel(/^Life score: 85/)).toBeVisible();
    await expect.poll(() => dataById(moved)).toEqual(await dataById(user));

    await other.goto(`${second.url}/import`);
    await chooseFile(other, button(other, /^Choose/), file);
    await expect(button(other, 'Nothing new to add')).toBeDisabled();
  } finally {
    await second.close();
  }
});

test('what a newer app stored is passed over, and kept', async ({ page, server }) => {
  const newer = [
    { type: 'healthSample', id: 'glucose', data: { date: TODAY, metric: 'glucose', value: 5, source: 'Patch' } },
    waterWrite('coffee', { kind: 'caffeine', date: TODAY }),
    experimentWrite('unknown', { habit: 'Not for this app', targetMetric: 'glucose', startDate: TODAY }),
    { type: 'dream', id: 'flying', data: { date: TODAY } },
    { type: 'setting', id: 'units', data: { units: 'nautical' } },
  ].map((record) => ({ ...record, updatedAt: new Date().toISOString(), deleted: false }));
  await page.route('**/api/sync*', async (route) => {
    const reply = await (await route.fetch()).json();
    await route.fulfill({ json: { ...reply, records: [...reply.records, ...newer] } });
  });
  const user = await createUser(server, [...daysScoring85(TODAY, 3), WALK]);
  await signIn(page, server, user);
  await expect(page.getByLabel(/^Life score: 85/)).toBeVisible();
  await tab(page, 'Experiments').click();
  await expect(shown(page, 'Walk after lunch')).toBeVisible();
  await expect(page.getByText('Not for this app')).toHaveCount(0);

  await page.goto(`${server.url}/settings`);
  const { records } = JSON.parse(await downloadedText(page, button(page, /^Export data/)));
  expect(records).toEqual(expect.arrayContaining(newer.map(({ deleted, ...record }) => record)));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
