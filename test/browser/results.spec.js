import { daySpan } from '../../src/core/days.js';
import {
  button,
  choice,
  createUser,
  downloadedText,
  expect,
  field,
  keptOffline,
  measured,
  shown,
  signIn,
  tab,
  test,
} from '../support/app.js';

const around = (mean, count, swing = 300) =>
  Array.from({ length: count }, (_, index) => mean + (index % 2 ? swing : -swing));
const verdict = (page) => page.getByTestId('verdict').filter({ visible: true });
const experiment = (id, startDate, more) => ({
  type: 'experiment',
  id,
  data: { habit: 'Lunch walk', targetMetric: 'steps', startDate, createdOn: startDate, status: 'active', ...more },
});

/** Moves the browser's clock to an instant in Amsterdam, and lets its timers notice. */
async function moveTo(page, time) {
  await page.clock.setSystemTime(new Date(time));
  await page.clock.fastForward(61_000);
}

test('acceptance 7: 6,000 to 6,600 steps is improved at +10 % when day 14 ends', async ({ page, server }) => {
  const steps = [...around(6000, 14), ...around(6600, 14)];
  const user = await createUser(server, [...measured('steps', '2026-01-18', steps), experiment('walk', '2026-02-01')]);
  await page.clock.install({ time: new Date('2026-02-14T23:50:00+01:00') });
  await signIn(page, server, user, '/experiments/walk');
  await expect(page.getByRole('heading', { name: 'Day 14 of 14' })).toBeVisible();
  await expect(shown(page, '13 valid days so far')).toBeVisible();
  await expect(verdict(page)).toHaveCount(0);

  await page.clock.fastForward('11:00');
  await expect(verdict(page)).toContainText('Improved');
  await expect(verdict(page)).toContainText('+10.0 %');
  await expect(
    page.getByRole('img', { name: /Baseline, 6,000 steps, 14 valid days\. With the habit, 6,600 steps/ }),
  ).toBeVisible();
});

test('a whole experiment, from set-up to a repeat', async ({ page, server, context }) => {
  const user = await createUser(server, measured('steps', '2026-02-02', around(6000, 42)));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.install({ time: new Date('2026-03-16T09:00:00+01:00') });
  await signIn(page, server, user, '/experiments');

  await test.step('set-up', async () => {
    await button(page, 'New experiment').click();
    await button(page, 'Choose from ideas').click();
    await button(page, /walk at lunchtime/).click();
    await expect(shown(page, 'Days with data: 14 of 14')).toBeVisible();
    await expect(shown(page, /It takes about [\d,]+ steps a day/)).toBeVisible();
    await button(page, 'Start today').click();
    await expect(page.getByRole('heading', { name: 'Day 1 of 14' })).toBeVisible();
  });

  await test.step('check-ins, one of them late', async () => {
    await choice(page, 'Kept').click();
    await expect(button(page, /^Day 1 of 14.*Kept/)).toBeVisible();
    await moveTo(page, '2026-03-18T20:00:00+01:00');
    await choice(page, 'Partly').click();
    await button(page, /^Day 2 of 14/).click();
    await page.getByRole('dialog').getByRole('radio', { name: 'Missed' }).click();
    await field(page, 'Note (optional)').fill('=rain all day');
    await button(page, 'Done').click();
    await expect(shown(page, 'Kept: 1 · Partly: 1 · Missed: 1')).toBeVisible();
    await expect(shown(page, 'You can go 2 more days without data')).toBeVisible();
  });

  await test.step('a sick day', async () => {
    await user.putMany(measured('steps', '2026-03-16', [...around(6400, 10), 300]));
    await moveTo(page, '2026-03-27T08:00:00+01:00');
    await button(page, /^Day 11 of 14/).click();
    await choice(page, 'Illness').click();
    await button(page, 'Done').click();
    await expect(shown(page, '10 valid days so far')).toBeVisible();
    await expect(shown(page, '+6.7 % so far')).toBeVisible();
  });

  await test.step('two days offline, over a clock change and a restart of the app', async () => {
    await keptOffline(page);
    await server.kill();
    await choice(page, 'Kept').click();
    await expect(button(page, /^Day 12 of 14.*Kept/)).toBeVisible();
    await moveTo(page, '2026-03-29T19:00:00+02:00');
    await page.reload();
    await expect(shown(page, /^Offline/)).toBeVisible();
    await choice(page, 'Kept').click();
    await button(page, /^Day 13 of 14/).click();
    await button(page, /No data, Enter/).click();
    await field(page, 'Fri, Mar 27').fill('6.400');
    await field(page, 'Sat, Mar 28').fill('6,400');
    await button(page, 'Save 2 days').click();
    await expect(shown(page, 'Saved.')).toBeVisible();
    await button(page, 'Close').click();
    await server.restart();
  });

  await test.step('the verdict', async () => {
    await moveTo(page, '2026-03-30T07:00:00+02:00');
    await expect(verdict(page)).toContainText('Improved');
    await expect(verdict(page)).toContainText('+6.7 %');
    await expect(verdict(page)).toContainText('Likely range');
    await expect(shown(page, /Counting the 1 day you set aside: No clear change, −1.2/)).toBeVisible();
    await expect(shown(page, 'Kept: 3 · Partly: 1 · Missed: 1 · No check-in: 9')).toBeVisible();
    await expect
      .poll(async () => (await user.syncAll()).records.filter(({ type }) => type === 'checkIn').length)
      .toBe(5);

    await button(page, 'Share the result').click();
    await expect(shown(page, 'Copied')).toBeVisible();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    expect(text).toMatch(/Improved, \+6\.7[^]*Likely range[^]*no medical advice/);
    expect(text).not.toContain('rain');
    expect(await downloadedText(page, button(page, 'Export the days as CSV'))).toContain(
      `2026-03-17,test,2,6700,yes,,missed,"'=rain all day"`,
    );
  });

  await test.step('a late correction', async () => {
    await button(page, /^Day 14 of 14/).click();
    await button(page, /No data, Enter/).click();
    await field(page, 'Sun, Mar 29').fill('2000');
    await button(page, 'Save 1 day').click();
    await button(page, 'Close').click();
    await expect(verdict(page)).toContainText('No clear change');
    await expect(verdict(page)).toContainText('may still do something');
    await expect(shown(page, 'the first verdict, which was “Improved”')).toBeVisible();
  });

  await test.step('a repeat', async () => {
    await button(page, 'Repeat').click();
    await expect(page.getByRole('heading', { name: 'Starts in 14 days' })).toBeVisible();
    await user.putMany(measured('steps', '2026-03-30', [...around(6000, 14), ...around(9000, 14)]));
    await moveTo(page, '2026-04-27T07:00:00+02:00');
    await expect(verdict(page)).toContainText('+50.0 %');
    await expect(page.getByTestId('pooled').filter({ visible: true })).toContainText('2 rounds together+25.5 %');
    await expect(button(page, /^Round 1.*No clear change/)).toBeVisible();
  });
});

test('typed sleep with a decimal comma gives a verdict; a bad value saves nothing', async ({ page, server }) => {
  const user = await createUser(server, [
    experiment('bed', '2026-02-15', { targetMetric: 'sleep', createdOn: '2026-06-01' }),
  ]);
  await signIn(page, server, user, '/data?metric=sleep&until=2026-02-14');
  const nights = page.getByRole('textbox', { name: /^Night of/ });
  for (const index of daySpan('2026-02-01', '2026-02-10').keys())
    await nights.nth(index).fill(index % 2 ? '7' : '7:00');
  await button(page, 'Later days').click();
  for (const index of daySpan('2026-02-01', '2026-02-10').keys())
    await nights.nth(index).fill(index % 2 ? '7,35' : '7.35');
  await nights.nth(12).fill('75');
  await button(page, 'Save 21 days').click();
  await expect(shown(page, 'Enter an amount from 1 h to 16 h.')).toBeVisible();
  await nights.nth(12).fill('');
  await button(page, 'Save 20 days').click();
  await expect(shown(page, 'Saved.')).toBeVisible();
  await button(page, 'Close').click();
  await tab(page, 'Experiments').click();
  await expect(button(page, /Improved, \+5\.0.*Look back/)).toBeVisible();
});

test('the sample account is labelled, works without a server and leaves nothing behind', async ({ page, server }) => {
  await page.goto(server.url);
  await keptOffline(page);
  await server.kill();
  await button(page, 'Try with sample data').click();
  await tab(page, 'Experiments').click();
  await expect(button(page, /walk at lunchtime.*Improved/)).toBeVisible();
  await choice(page, 'Kept').click();
  await expect(choice(page, 'Kept')).toBeChecked();
  await page.reload();
  await expect(choice(page, 'Kept')).toBeChecked();
  await expect(shown(page, 'Sample account · made-up data')).toBeVisible();
  await button(page, 'Leave').click();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('sample'))))
    .toEqual([]);
});
