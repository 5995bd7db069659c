import {
  button,
  choice,
  createUser,
  dayFromToday,
  expect,
  field,
  keptOffline,
  measured,
  shown,
  signIn,
  test,
} from '../support/app.js';

const around = (mean, count, swing = 300) =>
  Array.from({ length: count }, (_, index) => mean + (index % 2 ? swing : -swing));
const experiment = (id, startDate, more) => ({
  type: 'experiment',
  id,
  data: { habit: 'Lunch walk', targetMetric: 'steps', startDate, createdOn: startDate, status: 'active', ...more },
});

async function setUp(page, { habit, metric, startDate }) {
  await button(page, 'New experiment').click();
  await field(page, 'Habit').fill(habit);
  await choice(page, metric).click();
  if (startDate) await field(page, 'Start date').fill(startDate);
}

test('with too little baseline the form offers a start that can work', async ({ page, server }) => {
  await signIn(
    page,
    server,
    await createUser(server, measured('hrv', dayFromToday(-4), around(40, 4, 3))),
    '/experiments',
  );
  await expect(shown(page, 'Does it work for you?')).toBeVisible();
  await setUp(page, { habit: 'Breathe', metric: 'HRV' });
  await expect(shown(page, 'Days with data: 4 of 14')).toBeVisible();
  await button(page, /^Start on/).click();
  await expect(field(page, 'Start date')).toHaveValue(dayFromToday(6));
  await button(page, 'Schedule').click();
  await expect(shown(page, 'Every remaining day needs data')).toBeVisible();
});

test('the form names what is missing, an impossible 5 %, and a metric that is taken', async ({ page, server }) => {
  const records = [...measured('spo2', dayFromToday(-14), around(97, 14, 0.5)), experiment('walk', dayFromToday(-2))];
  await signIn(page, server, await createUser(server, records), '/experiments');
  await setUp(page, { habit: 'Smaller plates', metric: 'Calories' });
  await button(page, 'Start today').click();
  await expect(shown(page, 'Choose which way is better.')).toBeVisible();
  await choice(page, 'Blood oxygen').click();
  await expect(shown(page, 'there is no room for a rise of 5 %')).toBeVisible();
  await choice(page, 'Steps').click();
  await expect(shown(page, '“Lunch walk” holds this metric')).toBeVisible();
  await expect(button(page, 'Start today')).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Leave').click();
  await expect(button(page, 'New experiment')).toBeVisible();
});

test('once ten days are out of reach it can be restarted, then abandoned and deleted', async ({ page, server }) => {
  const user = await createUser(server, [
    ...measured('steps', dayFromToday(-20), around(6000, 14)),
    experiment('walk', dayFromToday(-6)),
  ]);
  await signIn(page, server, user, '/experiments/walk');
  await button(page, 'Restart').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Restart' }).click();
  await expect(page.getByRole('heading', { name: 'Starts in 14 days' })).toBeVisible();
  for (const action of ['Abandon experiment', 'Delete experiment']) {
    await button(page, action).click();
    await page.getByRole('dialog').getByRole('button', { name: action }).click();
  }
  await expect(button(page, /Lunch walk.*Abandoned/)).toHaveCount(1);
});

test('when two devices start one metric offline, the second to arrive is stopped with a notice', async ({
  page,
  server,
  context,
}) => {
  const user = await createUser(server);
  await signIn(page, server, user, '/experiments');
  await setUp(page, { habit: 'Stairs', metric: 'Steps' });
  await context.setOffline(true);
  await button(page, 'Start today').click();
  await expect(page.getByRole('heading', { name: 'Day 1 of 14' })).toBeVisible();
  await user.putMany([experiment('walk', dayFromToday())]);
  await context.setOffline(false);
  await expect(shown(page, 'Another of your devices started')).toBeVisible();
});

test('reminders ask for permission, and carry neither habit nor value', async ({ page, server, context }) => {
  await page.addInitScript(() => {
    window.notified = [];
    ServiceWorkerRegistration.prototype.showNotification = async (title, { body }) =>
      window.notified.push(`${title} ${body}`);
  });
  await page.clock.install({ time: new Date('2026-02-14T19:00:00+01:00') });
  await signIn(page, server, await createUser(server, [experiment('walk', '2026-02-01')]), '/reminders');
  await context.grantPermissions(['notifications']);
  await keptOffline(page);
  await page.clock.runFor(2000);
  for (const name of [/Daily check-in/, /Verdict ready/]) {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked();
  }
  await page.clock.fastForward('01:01:00');
  await expect.poll(() => page.evaluate(() => window.notified)).toEqual(['How did today go? One tap checks you in.']);
  await page.clock.fastForward('03:00:00');
  await page.clock.fastForward('10:30:00');
  await expect.poll(() => page.evaluate(() => window.notified.at(-1))).toContain('Your 14 days are over');
});
