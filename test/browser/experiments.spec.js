import { shiftDay } from '#src/core/days.js';
import { PRESETS } from '#src/core/metrics.js';
import { dayValueWrite, presetWrite } from '#src/core/outcomes.js';
import {
  TIME_ZONE,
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
  signUpAsNewUser,
  tab,
  test,
} from '../support/app.js';
import { experimentWrite } from '../support/records.js';

const MONDAY = '2026-05-04';
const day = (offset) => shiftDay(MONDAY, offset);
const instant = (offset, time = '08:00') => new Date(`${day(offset)}T${time}:00+02:00`);

const around = (mean, count, swing = 300) =>
  Array.from({ length: count }, (_, index) => mean + (index % 2 ? swing : -swing));
const walk = (startDate, more) => experimentWrite('walk', { startDate, createdOn: startDate, ...more });
const answer = (page, question, name) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true });
const storedOf = async (user, wanted) =>
  (await user.syncAll()).records.filter(({ type, deleted }) => type === wanted && !deleted);

/** Moves the browser's clock, and lets its timers notice. */
async function moveTo(page, time) {
  await page.clock.setSystemTime(time);
  await page.clock.fastForward(61_000);
  // The guard against a second tap runs on real time, and Playwright would scroll the page to get around it.
  await page.evaluate(() => document.getAnimations().forEach((one) => one instanceof CSSAnimation || one.finish()));
}

async function setUp(page, outcome, habit) {
  await button(page, 'New experiment').click();
  await button(page, outcome).click();
  await field(page, 'Habit').fill(habit);
  await button(page, 'Continue').click();
}

test('with no device and no file, from sign-up to a decision about sleep quality', async ({ page, server }) => {
  await page.clock.install({ time: instant(0) });
  await page.goto(server.url);
  await signUpAsNewUser(page);

  await button(page, /^Start an experiment/).click();
  await expect(shown(page, 'What do you want to find out?')).toBeVisible();
  await button(page, 'Sleep quality').click();
  await button(page, /^No caffeine after noon/).click();
  await expect(shown(page, 'There is too little to compare with yet')).toBeInViewport();
  await expect(choice(page, /^Coin-flip round/)).toBeInViewport();
  await button(page, 'Record now, start on May 15').click();
  await expect(page.getByRole('heading', { name: 'Starts in 11 days' })).toBeVisible();
  await tab(page, 'Today').click();

  async function morning(offset, rating, heading) {
    await moveTo(page, instant(offset));
    await expect(shown(page, heading)).toBeVisible();
    const wanted = choice(page, `${rating} of 5`);
    await expect(wanted).toBeInViewport();
    await wanted.click();
    await expect(wanted).toBeChecked();
  }
  for (let offset = 0; offset < 11; offset += 1) {
    if (offset !== 3)
      await morning(offset, 2 + (offset % 2), offset < 10 ? `Starts in ${11 - offset} days` : 'Starts tomorrow');
    if (offset === 6) await expect(shown(page, 'Baseline: 6 of 10 days')).toBeVisible();
  }
  for (let number = 1; number <= 14; number += 1) {
    await morning(10 + number, number === 1 ? 3 : 4 + (number % 2), `Day ${number} of 14`);
    if (number > 3) continue;
    const kept = answer(page, 'Did you keep the habit today?', 'Kept');
    await kept.dblclick();
    await expect(kept).toBeChecked();
  }

  await moveTo(page, instant(25));
  await expect(shown(page, 'One night to go')).toBeVisible();
  await choice(page, '5 of 5').click();
  await button(page, /No caffeine after noon.*Improved/).click();
  await expect(shown(page, /^Keep it$/)).toBeVisible();
  await choice(page, 'Keeping it').click();
  await expect(choice(page, 'Keeping it')).toBeChecked();
});

test('a coin-flip round made offline on two devices is one plan, followed on both', async ({
  page,
  context,
  server,
  anotherBrowser,
}) => {
  const steps = measured('steps', day(-28), [...around(6000, 14, 2000), ...around(7400, 14, 2000)]);
  const user = await createUser(server, [...steps, walk(day(-14))]);
  const other = await anotherBrowser({ timezoneId: TIME_ZONE, locale: 'en-US', viewport: page.viewportSize() });
  const planOf = (device) =>
    button(device, /^Day \d+ of 28.*Habit day/).evaluateAll((days) => days.map((one) => one.ariaLabel));

  for (const device of [page, other]) {
    await device.clock.install({ time: instant(0) });
    await signIn(device, server, user, '/experiments/walk');
    await button(device, 'Start a coin-flip round').click();
    await expect(shown(device, 'It is not for starting or stopping a medicine')).toBeVisible();
    await expect(choice(device, /^Coin-flip round.*Should spot a rise of about [\d,]+ steps/)).toBeChecked();
    await expect(choice(device, 'That day')).toBeChecked();
    await keptOffline(device);
    await device.context().setOffline(true);
    await button(device, 'Start tomorrow').dblclick();
    await expect(button(device, /^Day \d+ of 28.*Habit day/)).toHaveCount(14);
  }
  const plan = await planOf(page);
  expect(await planOf(other)).toEqual(plan);
  const sideOn = (number) => (plan.some((label) => label.startsWith(`Day ${number} `)) ? 'Habit day' : 'Off day');

  await moveTo(page, instant(1));
  await page.goto(server.url);
  await expect(shown(page, new RegExp(`^${sideOn(1)}$`))).toBeInViewport();
  await expect(shown(page, new RegExp(`^Tomorrow is an? ${sideOn(2)}$`, 'i'))).toBeInViewport();
  await answer(page, 'Did today go as planned?', 'Yes').click();

  await context.setOffline(false);
  await other.context().setOffline(false);
  await expect.poll(async () => (await storedOf(user, 'checkIn')).length).toBe(1);
  await moveTo(other, instant(1, '09:00'));
  await expect(answer(other, 'Did today go as planned?', 'Yes')).toBeChecked();
  const rounds = await storedOf(user, 'experiment');
  expect(rounds.map(({ data }) => data.status)).toEqual(['active', 'active']);

  await button(other, 'Edit experiment').click();
  await expect(shown(other, 'its days can’t move')).toBeVisible();
});

test('a suggested start slides when days are missed, but not on a device that is merely behind', async ({
  page,
  context,
  server,
}) => {
  const { mood } = PRESETS;
  const ratings = (count) =>
    Array.from({ length: count }, (_, offset) => dayValueWrite({ metric: mood, date: day(offset), value: 3 }));
  const waiting = walk(day(12), { targetMetric: mood, direction: 'up', createdOn: day(0), slides: true });
  const user = await createUser(server, [presetWrite(mood), waiting]);
  await page.clock.install({ time: instant(0) });
  await signIn(page, server, user);
  await expect(shown(page, 'Baseline: 0 of 10 days')).toBeVisible();

  await context.setOffline(true);
  await user.putMany(ratings(6));
  await moveTo(page, instant(6));
  await expect(shown(page, 'Not enough days for a verdict')).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, 'Baseline: 6 of 10 days')).toBeVisible();
  await expect(shown(page, 'Starts in 6 days')).toBeVisible();

  await moveTo(page, instant(10));
  await expect(shown(page, 'the start has moved. Live as usual until Tue, May 26')).toBeVisible();
});

test('a form left open over midnight still starts today, and the habit and start can be edited', async ({
  page,
  server,
}) => {
  await page.clock.install({ time: instant(0, '23:50') });
  await signIn(page, server, await createUser(server, measured('steps', day(-20), around(6000, 21))), '/experiments');
  await setUp(page, 'Steps', 'A dog');
  await expect(shown(page, 'Baseline ready: 14 days with data')).toBeVisible();
  await moveTo(page, instant(1, '00:05'));
  await expect(field(page, 'Start date')).toHaveValue(day(1));
  await button(page, 'Start today').click();
  await choice(page, 'Kept').click();

  await button(page, 'Edit experiment').click();
  await field(page, 'Habit').fill('Walk the dog');
  await field(page, 'Start date').fill(day(-1));
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Walk the dog' })).toBeVisible();
  await expect(button(page, /^Day 3 of 14, Tue, May 5, Kept/)).toBeVisible();

  await button(page, /^Day 1 of 14/).click();
  await button(page, /Edit/).and(page.getByRole('dialog').locator('*')).click();
  await expect(field(page, 'Sun, May 3')).toBeFocused();
});

test('the form names what is missing, and its main button is always a start that can work', async ({
  page,
  server,
}) => {
  const records = [
    ...measured('sugar', day(-14), around(0, 14, 0)),
    ...measured('restingHr', day(-4), around(60, 4, 1)),
    ...measured('steps', day(-20), around(6000, 20)),
    walk(day(-2)),
  ];
  await page.clock.install({ time: instant(0) });
  await signIn(page, server, await createUser(server, records), '/experiments/new?metric=calories');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Choose which way is better.')).toBeVisible();
  await expect(shown(page, 'Describe the habit')).toBeVisible();
  await field(page, 'Habit').fill('Smaller plates');

  async function aimAt(outcome) {
    if (await field(page, 'Start date').isVisible()) await button(page, 'Back').click();
    await button(page, 'Back').click();
    await button(page, outcome).click();
    await button(page, 'Continue').click();
    await expect(field(page, 'Start date')).toBeVisible();
  }
  await aimAt('Sugar');
  await expect(shown(page, 'At 0 g there is no room to go lower')).toBeInViewport();

  await aimAt('Steps');
  await expect(shown(page, '“Walk after lunch” is testing this until May 15')).toBeInViewport();
  await expect(field(page, 'Start date')).toHaveValue(day(26));

  await aimAt('Resting heart rate');
  await expect(shown(page, 'Coin-flip round')).toHaveCount(0);
  await field(page, 'Start date').fill(day(0));
  await expect(shown(page, 'at most 4 of the 10 baseline days')).toBeInViewport();
  await expect(button(page, 'Record now, start on May 12')).toBeInViewport();

  for (const name of ['Back', 'Back', 'Close', 'Leave']) await button(page, name).click();
  await expect(tab(page, 'Today')).toBeVisible();
});

test('imported steps are waited for; with gaps in them it can be restarted, then abandoned and deleted', async ({
  page,
  server,
}) => {
  const user = await createUser(server, [...measured('steps', day(-20), around(6000, 14)), walk(day(-6))]);
  await page.clock.install({ time: instant(0) });
  await signIn(page, server, user, '/experiments/walk');
  await expect(shown(page, 'Your data ends on Apr 27')).toBeVisible();
  await expect(button(page, 'Import a file')).toBeVisible();
  await expect(button(page, 'Restart')).toHaveCount(0);

  await user.putMany(measured('steps', day(-1), [6000]));
  await moveTo(page, instant(0, '09:00'));
  await button(page, 'Restart').click();
  await button(page, 'Start on May 18').click();
  await expect(page.getByRole('heading', { name: 'Starts in 14 days' })).toBeVisible();
  for (const action of ['Abandon experiment', 'Delete experiment']) {
    await button(page, action).click();
    await page.getByRole('dialog').getByRole('button', { name: action }).click();
  }
  const statuses = async () => (await storedOf(user, 'experiment')).map(({ data }) => data.status);
  await expect.poll(statuses).toEqual(['abandoned']);
  await button(page, 'Undo').click();
  await expect.poll(statuses).toEqual(['abandoned', 'abandoned']);
});

test('when two devices start one metric offline, the second to arrive is stopped with a notice', async ({
  page,
  server,
  context,
}) => {
  const user = await createUser(server, measured('steps', dayFromToday(-14), around(6000, 14)));
  await signIn(page, server, user, '/experiments');
  await setUp(page, 'Steps', 'Stairs');
  await context.setOffline(true);
  await button(page, 'Start today').click();
  await expect(page.getByRole('heading', { name: 'Day 1 of 14' })).toBeVisible();
  await user.putMany([walk(dayFromToday())]);
  await context.setOffline(false);
  await expect(shown(page, 'Another of your devices started')).toBeVisible();
});

test('set-up offers reminders, which name the day’s side and neither habit nor value', async ({
  page,
  server,
  context,
}) => {
  await page.addInitScript(() => {
    window.notified = [];
    ServiceWorkerRegistration.prototype.showNotification = async (title, { body }) =>
      window.notified.push(`${title} ${body}`);
  });
  const notified = () => page.evaluate(() => window.notified);
  await page.clock.install({ time: instant(0, '22:00') });
  await signIn(page, server, await createUser(server), '/experiments');
  await context.grantPermissions(['notifications']);
  await keptOffline(page);
  await setUp(page, 'HRV', 'No wine');
  await choice(page, /^Coin-flip round/).click();
  await expect(choice(page, 'The next day')).toBeChecked();
  await page.getByRole('switch', { name: 'Remind me each day' }).click();
  await expect(page.getByRole('switch', { name: 'Remind me each day' })).toBeChecked();
  await button(page, 'Start tomorrow').click();
  const isHabitDay = (await shown(page, /^Tomorrow is/).innerText()).includes('habit');

  await page.clock.fastForward('02:05:00');
  await expect(page.getByRole('heading', { name: 'Day 1 of 28' })).toBeVisible();
  await page.clock.fastForward('07:26:00');
  const morning = isHabitDay ? /^Today is a habit day/ : /^Today is an off day/;
  await expect.poll(notified).toEqual([expect.stringMatching(morning)]);
  await page.clock.fastForward('12:30:00');
  await expect.poll(async () => (await notified()).at(-1)).toBe('How did today go? It takes a tap or two.');
});
