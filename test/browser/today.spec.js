import { button, expect, field, measured, shown, test } from '../support/app.js';
import { connectFeed, sleepSession, webhookPost } from '../support/feedPosts.js';
import { waterWrite } from '../support/records.js';
import { EARLIER, TODAY, YESTERDAY, card, night, onServer, openToday, scoreCard, typed } from '../support/today.js';

async function enterTimes(page, bedtime, wake) {
  await field(page, 'Bedtime').fill(bedtime);
  await field(page, 'Wake-up time').fill(wake);
}

test.describe('the score', () => {
  test('acceptance 3: 8 h of sleep, 4,000 steps and 2,000 ml give 85', async ({ page, server }) => {
    const water = waterWrite('w', { amount: 2000 });
    await openToday(page, server, [night('manual', 8), ...measured('steps', TODAY, [4000]), water]);
    await expect(scoreCard(page)).toHaveAccessibleName('Life score: 85 out of 100, Sleep: 100, Steps: 50, Water: 100');
    await expect(scoreCard(page).getByText('85', { exact: true })).toBeInViewport();
    await expect(card(page, 'Steps')).toBeInViewport({ ratio: 1 });
    await scoreCard(page).click();
    await expect(shown(page, '4,000 steps, 30 % of the score')).toBeVisible();
  });

  test('acceptance 4: with only water the ring shows a dash and names what is missing', async ({ page, server }) => {
    await openToday(page, server);
    await expect(scoreCard(page)).toContainText('No data yet');
    await button(page, 'Add 250 ml of water').click();
    await expect(scoreCard(page)).toContainText(
      'Add 2 more of these to get a score: Sleep, Steps, Calories, Daylight, Sugar, Blood oxygen.',
    );
    await expect(scoreCard(page)).toHaveText(/^—Life score/);
  });

  test('Today starts afresh at midnight', async ({ page, server }) => {
    await openToday(page, server, [waterWrite('w')]);
    await expect(card(page, 'Water')).toContainText('250 ml');
    await page.clock.fastForward('12:01:00');
    await expect(card(page, 'Water')).toHaveAccessibleName(/No data/);
    await expect(shown(page, 'Monday, March 2')).toBeVisible();
  });
});

test.describe('sleep', () => {
  test('acceptance 1: 23:30 to 07:00 shows 7 h 30 min', async ({ page, server }) => {
    const user = await openToday(page, server);
    await card(page, 'Sleep').click();
    await enterTimes(page, '23:30', '07:00');
    await expect(shown(page, '7 h 30 min')).toBeVisible();
    await button(page, 'Save').click();
    await expect(card(page, 'Sleep')).toContainText('7 h 30 min');
    await expect
      .poll(onServer(user, 'sleepRecord'))
      .toMatchObject([{ date: YESTERDAY, durationMin: 450, source: 'manual' }]);
  });

  test('acceptance 2: a watch record of 7 h replaces a manual 6 h, which is kept', async ({ page, server }) => {
    const user = await openToday(page, server, [night('manual', 6)]);
    await expect(card(page, 'Sleep')).toHaveAccessibleName('Sleep, 6 h, Typed by you');
    await (await connectFeed(user)).post(webhookPost(undefined, { sleep: [sleepSession(TODAY, 420)] }));
    await button(page, 'Refresh').click();
    await expect(card(page, 'Sleep')).toHaveText(/7\sh\s*Pixel Watch$/);
    await card(page, 'Sleep').click();
    await expect(shown(page, 'Watch data takes priority')).toBeVisible();
    await expect(shown(page, 'Your own entry of 6 h is kept, but not counted.')).toBeVisible();
    await expect(field(page, 'Bedtime').or(button(page, 'Save'))).toHaveCount(0);
  });

  test('the limit holds, a clock change counts, and changed times are not lost silently', async ({ page, server }) => {
    await openToday(page, server, [], '/sleep');
    await field(page, 'Night that began on').fill('2025-10-25');
    await expect(shown(page, /\(9.h\)/)).toBeVisible();
    for (const wake of ['23:59', '14:01']) {
      await enterTimes(page, '23:00', wake);
      await expect(page.getByRole('alert')).toContainText('from 1 h to 16 h');
      await expect(button(page, 'Save')).toBeDisabled();
    }
    await button(page, 'Next night').click();
    await button(page, 'Cancel').click();
    await expect(field(page, 'Wake-up time')).toHaveValue('14:01');
    await button(page, 'Close').click();
    await button(page, 'Leave').click();
    await expect(card(page, 'Sleep')).toHaveAccessibleName(/No data/);
  });

  test('left open overnight, the screen suggests the last times for the new night, once it is over', async ({
    page,
    server,
  }) => {
    const user = await openToday(page, server, [night('manual', 6)], '/sleep');
    await expect(shown(page, /^6 h$/)).toBeVisible();
    await page.clock.fastForward('17:00:00');
    await expect(shown(page, 'Not logged yet')).toBeVisible();
    await expect(field(page, 'Wake-up time')).toHaveValue('06:00');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('still to come');
    await page.clock.fastForward('02:00:00');
    await enterTimes(page, '23:00', '06:30');
    await button(page, 'Save').click();
    await expect.poll(onServer(user, 'sleepRecord')).toMatchObject([
      { date: YESTERDAY, durationMin: 360 },
      { date: TODAY, durationMin: 450 },
    ]);
  });

  test('times replace the hours typed for an earlier night, and can be deleted', async ({ page, server }) => {
    const user = await openToday(page, server, [typed('sleep', EARLIER, 300)], '/sleep');
    await button(page, 'Previous night').click();
    await expect(shown(page, 'You typed 5 h for this night.')).toBeVisible();
    await enterTimes(page, '00:30', '07:00');
    await button(page, 'Save').click();
    await expect.poll(onServer(user, 'sleepRecord')).toMatchObject([{ date: EARLIER, durationMin: 390 }]);
    await expect.poll(onServer(user, 'correction')).toEqual([]);
    await button(page, 'Delete my entry').click();
    await expect.poll(onServer(user, 'sleepRecord')).toEqual([]);
  });
});

test.describe('water and sugar', () => {
  test('each tap adds a glass, and the last can be undone for five seconds', async ({ page, server }) => {
    const user = await openToday(page, server);
    await button(page, 'Arrange cards').waitFor();
    await page.clock.pauseAt(`${TODAY}T12:00:00Z`);
    await button(page, 'Add 250 ml of water').click({ clickCount: 3 });
    await expect(card(page, 'Water')).toContainText('750 ml');
    await button(page, 'Undo').click();
    await expect(card(page, 'Water')).toContainText('500 ml');
    await button(page, 'Add 5 g of sugar').click();
    await expect(button(page, 'Undo')).toBeVisible();
    await page.clock.runFor(4900);
    await expect(button(page, 'Undo')).toBeVisible();
    await page.clock.runFor(200);
    await expect(button(page, 'Undo')).toBeHidden();
    await page.clock.resume();
    await expect.poll(onServer(user, 'intakeLog')).toHaveLength(3);
  });

  test('amounts are typed in fluid ounces and kept in millilitres', async ({ page, server }) => {
    const user = await openToday(page, server, [{ type: 'setting', id: 'units', data: { units: 'imperial' } }]);
    await button(page, 'Add 8 fl oz of water').click();
    await card(page, 'Water').click();
    for (const [text, error] of [
      ['a lot', 'Enter a number.'],
      ['170', 'from 0 fl oz to 169.1 fl oz'],
    ]) {
      await field(page, 'Another amount').fill(text);
      await button(page, 'Add').click();
      await expect(page.getByRole('alert')).toContainText(error);
    }
    await field(page, 'Another amount').fill('12,5');
    await field(page, 'Another amount').press('Enter');
    await expect(shown(page, '20.5 fl oz')).toBeVisible();
    const rounded = async () => (await onServer(user, 'intakeLog')()).map(({ amount }) => Math.round(amount));
    await expect.poll(rounded).toEqual([237, 370]);
  });

  test("an earlier day's entries can be added to, corrected and deleted", async ({ page, server }) => {
    const user = await openToday(page, server, [waterWrite('w', { date: YESTERDAY })], '/log/water');
    await button(page, 'Previous day').click();
    await card(page, '250 ml').click();
    await field(page, 'Amount').fill('400');
    await button(page, 'Save').click();
    await button(page, 'Add 250 ml of water').click();
    await expect(shown(page, '650 ml')).toBeVisible();
    await card(page, '400 ml').click();
    await button(page, 'Delete').click();
    await expect.poll(onServer(user, 'intakeLog')).toMatchObject([{ amount: 250, date: YESTERDAY }]);
  });

  test('a typed total says that it overrides the entries, and can be dropped', async ({ page, server }) => {
    await openToday(page, server, [waterWrite('w'), typed('water', TODAY, 1800)], '/log/water');
    await expect(shown(page, 'You typed a total of 1,800 ml for this day.')).toBeVisible();
    await button(page, 'Count the entries instead').click();
    await button(page, 'Back').click();
    await expect(card(page, 'Water')).toContainText('250 ml');
  });

  test('a sugar-free day counts towards the score', async ({ page, server }) => {
    await openToday(page, server);
    await card(page, 'Sugar').click();
    await button(page, 'Log a sugar-free day').click();
    await button(page, 'Back').click();
    await expect(card(page, 'Sugar')).toHaveAccessibleName('Sugar, 0 g, Limit: 50 g');
    await expect(scoreCard(page)).toHaveAccessibleName(/Sugar: 100/);
  });
});
