import { PRESETS } from '#src/core/metrics.js';
import {
  button,
  choice,
  createUser,
  dayFromToday,
  downloadedText,
  expect,
  field,
  measured,
  shown,
  signIn,
  test,
} from '../support/app.js';
import { walkExperiment } from '../support/history.js';

const valuesOn = async (user, type) =>
  (await user.syncAll()).records
    .filter((record) => record.type === type && !record.deleted)
    .map(({ data }) => [data.date, data.value])
    .sort();

test('a rating is added, tapped for last night and for a past one, renamed, retired and brought back', async ({
  page,
  server,
}) => {
  const user = await createUser(server);
  await signIn(page, server, user, '/experiments');
  await button(page, 'What you track').click();
  await button(page, 'Add a rating or number').click();
  await button(page, /^Sleep quality/).click();
  await choice(page, '4 of 5').dblclick();
  await expect(choice(page, '4 of 5')).toBeChecked();

  await button(page, 'Sleep quality, Last night').click();
  await button(page, 'Enter past days').click();
  await page
    .getByRole('radiogroup', { name: /^Night of/ })
    .nth(2)
    .getByRole('radio', { name: '2 of 5' })
    .click();
  await button(page, 'Save 1 day').click();
  await expect
    .poll(() => valuesOn(user, 'outcomeValue'))
    .toEqual([
      [dayFromToday(-3), 2],
      [dayFromToday(-1), 4],
    ]);
  await button(page, 'Close').click();
  await expect(page.getByTestId('trend')).toContainText('Average of 2 days with data');

  await button(page, 'Rename or change').click();
  await field(page, 'Name').fill('Feeling rested');
  await button(page, 'Save').click();
  const csv = await downloadedText(page, button(page, 'Export all days (CSV)'));
  expect(csv).toContain(`night_of,Feeling rested\r\n${dayFromToday(-3)},2\r\n`);
  await button(page, /^Stop tracking/).click();
  await expect(shown(page, 'No longer tracked')).toBeVisible();
  await button(page, 'Feeling rested').click();
  await button(page, 'Track it again').click();
  await expect(choice(page, '4 of 5')).toBeChecked();
  expect((await user.syncAll()).records.filter(({ type }) => type === 'outcome').map(({ id }) => id)).toEqual([
    PRESETS.sleepQuality,
  ]);
});

test('a number of one’s own needs a free name and a direction, and takes a decimal comma', async ({ page, server }) => {
  const user = await createUser(server);
  await signIn(page, server, user, '/outcomes');
  await button(page, 'Add a rating or number').click();
  await button(page, 'Something else').click();
  await field(page, 'Name').fill(' steps');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toHaveText([/already have/, /higher or lower/]);
  await field(page, 'Name').fill('Waist');
  await choice(page, 'A number').click();
  await field(page, 'Unit (optional)').fill('cm');
  await choice(page, 'Lower').click();
  await button(page, 'Add').dblclick();
  await field(page, 'Waist, Today').fill('91,5');
  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save: Waist, Today').click();
  await expect.poll(() => valuesOn(user, 'outcomeValue')).toEqual([[dayFromToday(), 91.5]]);
});

test('the entry screen marks its day, confirms a part day and removes an imported value', async ({ page, server }) => {
  const [wrong, part] = measured('steps', dayFromToday(-21), [90_000, 8200]);
  const user = await createUser(server, [wrong, { ...part, data: { ...part.data, partial: true } }]);
  await signIn(page, server, user, `/data?metric=steps&date=${wrong.data.date}`);
  const marked = page.locator('[aria-current=date] input');
  await expect(marked).toBeFocused();
  await expect(marked).toHaveValue('90000');
  await marked.fill('');
  await button(page, /^That was the whole day/).click();
  await button(page, 'Save 2 days').click();
  await expect(marked).toHaveValue('');
  await expect.poll(() => valuesOn(user, 'correction')).toEqual([[part.data.date, 8200]]);
  await button(page, 'Undo').click();
  await expect(marked).toHaveValue('90000');
  await expect(shown(page, 'Only part of the day')).toBeVisible();
});

test('a metric’s detail has three months and a year, with its experiments', async ({ page, server }) => {
  const user = await createUser(server, [
    ...walkExperiment(dayFromToday(-60)),
    ...walkExperiment(dayFromToday(-200), 'Stairs'),
  ]);
  await signIn(page, server, user, '/metric/steps');
  await expect(page.getByTestId('trend')).toContainText('No days with data');
  await choice(page, '3 months').click();
  await expect(page.getByTestId('trend')).toContainText(/6,300.*Average of 28 days/);
  await expect(button(page, /^Stairs/)).toBeHidden();
  await choice(page, 'Year').click();
  await expect(page.getByTestId('trend')).toContainText('Average of 56 days');
  await button(page, /^Stairs/).click();
  await expect(page).toHaveURL(/experiments\/walk-/);
});
