import { button, expect, measured, shown, test } from '../support/app.js';
import { EARLIER, TODAY, card, onServer, openToday, scoreCard } from '../support/today.js';

test.describe('cards and details', () => {
  const breathing = { date: TODAY, start: `${TODAY}T08:00:00Z`, seconds: 40, source: 'watch' };

  test('a detail shows its source and its days, and leads to a correction', async ({ page, server }) => {
    await openToday(page, server, measured('steps', EARLIER, [9100, 6000, 4000]));
    await card(page, 'Steps').click();
    await expect(shown(page, 'Test watch')).toBeVisible();
    await expect(page.getByRole('img', { name: /from 4,000\ssteps to 9,100\ssteps/ })).toBeVisible();
    await button(page, 'Enter or correct').click();
    await page.getByRole('textbox', { name: /Mar 1/ }).fill('5000');
    await button(page, 'Save 1 day').click();
    await expect(shown(page, 'Saved.')).toBeVisible();
    await button(page, 'Close').click();
    await expect(page.getByRole('img', { name: /from 5,000\ssteps to 9,100\ssteps/ })).toBeVisible();
  });

  test('mental recovery stays outside the score, and its sessions can be deleted', async ({ page, server }) => {
    const records = [...measured('hrv', TODAY, [48]), ...measured('restingHr', TODAY, [57])];
    const user = await openToday(page, server, [...records, { type: 'mindfulSession', id: 'm', data: breathing }]);
    await expect(card(page, 'HRV')).toHaveAccessibleName('HRV, 48 ms, Mental recovery, Breathing: 40 s');
    await expect(scoreCard(page)).toContainText('Add 3 more');
    await card(page, 'HRV').click();
    await expect(shown(page, /^40 s$/)).toBeVisible();
    await button(page, /^Delete Breathing/).click();
    await expect.poll(onServer(user, 'mindfulSession')).toEqual([]);
    await card(page, 'Resting heart rate').click();
    await expect(page.getByRole('img', { name: /^Resting heart rate.*57\sbpm/ })).toBeVisible();
  });

  test('the Calories card counts approved meals and mentions those that wait', async ({ page, server }) => {
    const items = [{ name: 'Soup', grams: 300, kcal: 450, proteinG: 9, carbsG: 40, fatG: 12, sugarG: 6 }];
    const meals = ['approved', 'draft', 'discarded'].map((status) => ({
      type: 'meal',
      id: status,
      data: { date: TODAY, eatenAt: breathing.start, inputType: 'photo', items, status },
    }));
    await openToday(page, server, meals);
    await expect(card(page, 'Calories')).toHaveAccessibleName('Calories, 450 kcal, 1 meal waits for review');
  });

  test('the manual-mode notice leads to entry and import, and stays hidden', async ({ page, server }) => {
    await openToday(page, server);
    for (const name of ['Enter past days', 'Import a file']) {
      await button(page, name).click();
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await button(page, 'Close').click();
    }
    await button(page, 'Hide this notice').click();
    await expect(page.getByText('Manual mode')).toHaveCount(0);
    await page.reload();
    await expect(button(page, 'Arrange cards')).toBeVisible();
    await expect(page.getByText('Manual mode')).toHaveCount(0);
  });

  test('a refresh reads the health store again, and leaves a deleted workout deleted', async ({ page, server }) => {
    await page.clock.install({ time: `${TODAY}T08:00:00Z` });
    await page.goto(server.url);
    await button(page, /sample/).click();
    await card(page, 'Steps').click();
    const runs = button(page, /^Delete Run/);
    await expect(runs).toHaveCount(2);
    await page.clock.pauseAt(`${TODAY}T08:30:00Z`);
    await runs.first().dblclick({ delay: 100 });
    await page.clock.resume();
    await button(page, 'Back').click();
    const inTheMorning = await card(page, 'Daylight').getAttribute('aria-label');
    await page.clock.setSystemTime(`${TODAY}T20:00:00Z`);
    await button(page, 'Refresh').click();
    await expect(card(page, 'Daylight')).not.toHaveAccessibleName(inTheMorning);
    await expect(page.getByText('Manual mode')).toHaveCount(0);
    await card(page, 'Steps').click();
    await expect(runs).toHaveCount(1);
  });
});
