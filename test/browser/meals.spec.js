import { imageSize } from 'image-size';
import { expectAccessible } from '../support/access.js';
import {
  button,
  chooseFile,
  createUser,
  dayFromToday,
  expect,
  field,
  keptOffline,
  shown,
  signIn,
  tab,
  test as appTest,
} from '../support/app.js';
import { EARLIER, TODAY, YESTERDAY, onServer, openToday } from '../support/today.js';
import { chromiumPath } from '../support/chromium.js';
import { PLACE, WITHOUT_FFMPEG, png, withLocation } from '../support/media.js';
import { MODEL_MEAL, MODEL_TRANSCRIPT, replies, startModelServer } from '../support/modelServer.js';

const test = appTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  model: async ({}, provide) => {
    const model = await startModelServer();
    await provide(model);
    await model.close();
  },
  serverEnv: ({ model }, provide) => provide(model.env),
  user: async ({ server }, provide) => provide(await createUser(server)),
});

const FAKE_DEVICES = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];
test.use({ launchOptions: { executablePath: chromiumPath(), args: FAKE_DEVICES } });

const total = (page) => page.getByTestId('day-total');
const item = (page, number) => page.getByRole('group', { name: `Item ${number}` });
const storedMeals = async (user) => (await user.syncAll()).records.filter(({ type }) => type === 'meal');
const statuses = async (user) => (await storedMeals(user)).map(({ data }) => data.status ?? 'deleted');

const keptMediaCount = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('hsc-meal-media'));
    return result(database.transaction('media').objectStore('media').count());
  });

async function pickPhoto(page, buffer = png(), name = 'lunch.png') {
  await button(page, 'Photo').click();
  await chooseFile(page, button(page, 'Choose from gallery'), {
    name,
    mimeType: `image/${name.split('.')[1]}`,
    buffer,
  });
}

/** Holds back the model's next reply until the function that it returns is called. */
function holdReply(model, reply = replies.json(MODEL_MEAL)) {
  let release;
  model.reply(replies.after(new Promise((resolve) => (release = resolve)), reply));
  return release;
}

test('acceptance 5: an approved draft adds its edited 450 kcal, and a discarded one nothing', async ({
  page,
  server,
  user,
  model,
}) => {
  await signIn(page, server, user);
  await button(page, /^Calories/).click();
  const release = holdReply(model);
  await button(page, 'Photo').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Take photo').click();
  await expect(shown(page, 'Analysing…')).toBeVisible();
  release();
  await expect(field(page, 'Calories')).toHaveValue('320');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(total(page)).toHaveCount(0);
  await button(page, /^Lentil soup.*Ready to review/).click();
  await field(page, 'Calories').fill('450');
  await button(page, 'Approve').click();
  await expect(total(page)).toContainText('450 kcal');
  await expectAccessible(page);

  await pickPhoto(page);
  await expect(field(page, 'Calories')).toHaveValue('320');
  await button(page, 'Discard').click();
  await expect(button(page, /^Lentil soup/)).toHaveCount(1);
  await button(page, 'Close').click();
  await expect(button(page, /^Calories/)).toContainText('450');
  await expect.poll(() => statuses(user)).toEqual(['approved', 'deleted']);
  await expect.poll(() => keptMediaCount(page)).toBe(0);
});

test('acceptance 6: a voice meal made offline waits through a restart and is then analysed', async ({
  page,
  context,
  server,
  user,
  model,
}) => {
  test.skip(Boolean(WITHOUT_FFMPEG), WITHOUT_FFMPEG);
  await signIn(page, server, user, '/meals');
  await keptOffline(page);
  await context.setOffline(true);
  await button(page, 'Voice').click();
  await expect(button(page, 'Hold to record')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Hold to record').hover();
  await page.mouse.down();
  await expect(shown(page, /Recording: ([2-9]|\d\d) of 60/)).toBeVisible();
  await page.mouse.up();
  await expect(shown(page, 'The meal is saved on this device')).toBeVisible();

  await page.goto(`${server.url}/meals`);
  await expect(button(page, /Waiting for analysis/)).toBeVisible();
  expect(model.requests).toEqual([]);
  const release = holdReply(model, replies.text(MODEL_TRANSCRIPT));
  await context.setOffline(false);
  await expect.poll(() => statuses(user)).toEqual(['pending_analysis']);
  release();
  await button(page, /Ready to review/).click();
  await expect(field(page, 'Food or drink')).toHaveValue('Lentil soup');
  expect(model.requests[0].body.file.size).toBeGreaterThan(32_000);
  await expect.poll(() => keptMediaCount(page)).toBe(0);
});

test('the keyboard records without holding, and the recording ends at 60 seconds', async ({ page, server, user }) => {
  test.skip(Boolean(WITHOUT_FFMPEG), WITHOUT_FFMPEG);
  await page.clock.install();
  await signIn(page, server, user, '/meals');
  await button(page, 'Voice').click();
  await expect(button(page, 'Record without holding')).toBeEnabled();
  await button(page, 'Record without holding').press('Enter');
  await page.mouse.click(195, 20);
  await expect(shown(page, /Recording: ([2-9]|\d\d) of 60/)).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect(shown(page, MODEL_TRANSCRIPT)).toBeVisible();
});

test('a gallery photo is shrunk, turned upright and rid of its location', async ({ page, server, user, model }) => {
  await signIn(page, server, user, '/meals');
  const drawn = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 2400, height: 1200 }).toDataURL('image/jpeg'),
  );
  const bytesOf = (dataUri) => Buffer.from(dataUri.split(',')[1], 'base64');
  const original = withLocation(bytesOf(drawn));
  expect(original.includes(PLACE)).toBe(true);
  await pickPhoto(page, original, 'lunch.jpeg');
  await model.received(1);
  const sent = bytesOf(model.requests[0].body.messages[1].content[0].image_url.url);
  expect(imageSize(sent)).toEqual({ type: 'jpg', width: 512, height: 1024 });
  expect([sent.includes(PLACE), sent.includes('Exif')]).toEqual([false, false]);
});

test('a file that is no photo is refused, and a failed analysis leads to manual entry', async ({
  page,
  server,
  user,
  model,
}) => {
  await signIn(page, server, user, '/meals');
  await pickPhoto(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('couldn’t be read');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  model.reply(replies.refusal(500), replies.json({ items: [] }));
  await pickPhoto(page);
  await expect(shown(page, 'The analysis failed.')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(shown(page, 'No food was recognised.')).toBeVisible();
  await field(page, 'Calories').fill('200');
  await button(page, 'Approve').click();
  await expect(total(page)).toContainText('200 kcal');
});

test('a late analysis leaves typed text alone, and so does a deletion elsewhere', async ({
  page,
  server,
  user,
  model,
}) => {
  await signIn(page, server, user, '/meals');
  const release = holdReply(model);
  await pickPhoto(page);
  await model.received(1);
  await expect(shown(page, 'Analysing…')).toBeVisible();
  await button(page, 'Enter by hand').click();
  await field(page, 'Food or drink').fill('My own stew');
  release();
  await expect.poll(() => statuses(user)).toEqual(['draft']);
  const [{ id, data }] = await storedMeals(user);
  await user.put('meal', id, data, { deleted: true });
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(shown(page, 'This meal has been deleted')).toBeVisible();
  await expect(field(page, 'Food or drink')).toHaveValue('My own stew');
  await field(page, 'Calories').fill('610');
  await button(page, 'Approve').click();
  await expect(button(page, /^My own stew, 610 kcal/)).toBeVisible();
});

test('a second device shows a waiting meal, and its entry beats the analysis', async ({
  page,
  anotherBrowser,
  server,
  user,
  model,
}) => {
  const other = await anotherBrowser();
  await signIn(page, server, user, '/meals');
  const release = holdReply(model);
  await pickPhoto(page);
  await model.received(1);
  await signIn(other, server, user, '/meals');
  await button(other, /Waiting for another device/).click();
  await button(other, 'Enter by hand').click();
  await field(other, 'Calories').fill('700');
  await button(other, 'Approve').click();
  await expect.poll(() => statuses(user)).toEqual(['approved']);
  release();
  await expect(field(page, 'Calories')).toHaveValue('700');
  await expect.poll(() => keptMediaCount(page)).toBe(0);
});

test('signing out erases the media that waits', async ({ page, server, user, model }) => {
  await signIn(page, server, user, '/meals');
  holdReply(model);
  await pickPhoto(page);
  await model.received(1);
  expect(await keptMediaCount(page)).toBe(1);
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await tab(page, 'Settings').click();
  await button(page, /^Account/).click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out and lose them').click();
  await expect.poll(() => keptMediaCount(page)).toBe(0);
});

test('the sample account gets the fixed draft, and says so', async ({ page, server, model }) => {
  await page.goto(server.url);
  await button(page, /sample/i).click();
  await button(page, /^Calories/).click();
  await pickPhoto(page);
  await expect(shown(page, 'The sample account analyses nothing')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(button(page, /^Spaghetti al pomodoro, Mozzarella, 580 kcal/)).toBeVisible();
  expect(model.requests).toEqual([]);
});

test.describe('without a model', () => {
  test.use({ serverEnv: {} });

  test('the screen says so, also offline, and offers manual entry alone', async ({ page, context, server, user }) => {
    await signIn(page, server, user, '/meals');
    await expect(shown(page, 'need an AI model')).toBeVisible();
    await keptOffline(page);
    await context.setOffline(true);
    await page.reload();
    await expect(shown(page, 'need an AI model')).toBeVisible();
    await expect(button(page, /^(Photo|Voice|Enter by hand)$/)).toHaveText(['Enter by hand']);
  });

  test('left open overnight, a meal goes under the new day, and can be moved and logged again', async ({
    page,
    server,
  }) => {
    const user = await openToday(page, server, [], '/meals');
    const days = async () => (await onServer(user, 'meal')()).map(({ date }) => date).sort();
    await button(page, 'Enter by hand').click();
    await field(page, 'Food or drink').fill('Soup');
    await field(page, 'Calories').fill('300');
    await field(page, 'Portion').fill('1,000');
    await field(page, 'Time').fill('19:00');
    await button(page, 'Save').click();
    await expect(shown(page, 'still to come')).toBeVisible();
    await field(page, 'Date').fill(YESTERDAY);
    await button(page, 'Save').click();
    await button(page, 'Next day').click();
    await button(page, /^Log again, Soup/).click();
    await expect.poll(days).toEqual([YESTERDAY, TODAY]);

    await button(page, /^Soup/).click();
    await field(page, 'Date').fill(EARLIER);
    await button(page, 'Save').click();
    await expect(total(page)).toContainText('300 kcal');
    await field(page, 'Day').fill(TODAY);
    await button(page, 'Enter by hand').click();
    await page.clock.fastForward('19:00:00');
    await field(page, 'Calories').fill('200');
    await button(page, 'Save').click();
    await expect(total(page)).toContainText('200 kcal');
    await page.clock.fastForward('24:00:00');
    await button(page, /^Log again, Soup/).click();
    await expect.poll(days).toEqual([EARLIER, YESTERDAY, '2026-03-02', '2026-03-03']);
  });

  test("yesterday's meal is entered, corrected, deleted and brought back", async ({ page, server, user }) => {
    await signIn(page, server, user, '/meals');
    await button(page, 'Previous day').click();
    await button(page, 'Enter by hand').click();
    await field(page, 'Food or drink').fill('Porridge');
    await field(page, 'Calories').fill('5001');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter an amount from 0 to 5,000.');
    await button(page, 'Back').click();
    await button(page, 'Cancel').click();
    await field(page, 'Calories').fill('300');
    await field(page, 'Fat').fill('7,5');
    await button(page, 'Add an item').click();
    await button(page, 'Add an item').click();
    await item(page, 3).getByLabel('Calories').fill('90');
    await item(page, 3).getByLabel('Sugar').focus();
    await button(page, 'Save').click();
    await expect(item(page, 2).getByLabel('Calories')).toBeFocused();
    await button(page, 'Remove item 1').click();
    await button(page, 'Undo').click();
    await button(page, 'Remove item 2').click();
    await button(page, 'Save').dblclick();
    await expect(total(page)).toContainText('390 kcal');
    const items = [
      { name: 'Porridge', kcal: 300, fatG: 7.5 },
      { name: '', kcal: 90 },
    ];
    await expect.poll(() => storedMeals(user)).toMatchObject([{ data: { date: dayFromToday(-1), items } }]);

    await button(page, /^Porridge/).click();
    await item(page, 1).getByLabel('Calories').fill('310');
    await button(page, 'Save').click();
    await expect(total(page)).toContainText('400 kcal');
    await button(page, /^Porridge/).click();
    await button(page, 'Delete').click();
    await expect(shown(page, 'No meals on this day')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(total(page)).toContainText('400 kcal');
  });
});
