import { button, createUser, expect, field, shown, signIn, test } from '../support/app.js';

test.use({ hasTouch: true });

async function tapTwice(page, control) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(120);
  await page.touchscreen.tap(x + width / 2 + 5, y + height / 2 - 5);
}

test('a second tap reaches nothing that the first brought under the finger', async ({ page, server }) => {
  await signIn(page, server, await createUser(server), '/meals');
  await button(page, 'Enter by hand').click();
  for (let item = 0; item < 2; item++) await button(page, 'Add an item').click();
  await tapTwice(page, button(page, 'Remove item 1'));
  await expect(field(page, 'Calories')).toHaveCount(2);
  await button(page, 'Remove item 1').click();
  await field(page, 'Calories').fill('450');

  await tapTwice(page, button(page, 'Save'));
  await expect(shown(page, 'Meal saved.')).toBeVisible();
  await expect(page).toHaveURL(/\/meals(\?|$)/);
  const [toast, close] = await Promise.all(
    [page.getByRole('status'), button(page, 'Close')].map((part) => part.boundingBox()),
  );
  expect(toast.y).toBeGreaterThanOrEqual(close.y + close.height);

  await button(page, 'Close').click();
  await tapTwice(page, button(page, 'Add 250 ml of water'));
  await expect(button(page, /^Water, 500\sml/)).toBeVisible();
});
