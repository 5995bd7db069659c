import { readFileSync, readdirSync } from 'node:fs';
import { DAY_MS } from '#src/core/days.js';
import {
  button,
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

const CODE = /^\w{4}-\w{4}$/;
const face = (size) => ({ viewport: { width: size, height: size } });
const score = (watch, total) => watch.getByRole('img', { name: `Life score: ${total} out of 100` });
const addWater = (watch) => button(watch, 'Add 250 ml of water').click();
const signInPrompt = (watch) => watch.getByRole('heading', { name: 'Sign in' });

// A score of 85, also if midnight passes during the test.
const scoredDays = () => [
  ...measured('sleep', dayFromToday(-1), [480, 480]),
  ...measured('steps', dayFromToday(), [4000, 4000]),
  ...measured('water', dayFromToday(), [2000, 2000]),
];

async function sent(user, type) {
  const { records } = await user.syncAll();
  return records.filter((record) => record.type === type).map(({ data }) => data);
}

const pair = async (watch, user) => {
  await user.call('POST', '/auth/watch/pair', { code: await shown(watch, CODE).textContent() });
  await expect(button(watch, 'Workout')).toBeVisible();
};

async function pairedWatch(watch, server) {
  const user = await createUser(server, scoredDays());
  await watch.goto(`${server.url}/watch`);
  await pair(watch, user);
  await expect(score(watch, 85)).toBeVisible();
  return user;
}

/** Moves the watch's clock on without a tick, as a sleeping screen does. */
const sleep = async (watch, ms) => watch.clock.setSystemTime((await watch.evaluate(() => Date.now())) + ms);

test('acceptance 10: Disconnect Watch signs out only the watch, and Reconnect restores it', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const user = await createUser(server, scoredDays());
  const watch = await anotherBrowser(face(200));
  await watch.goto(`${server.url}/watch`);
  await signIn(page, server, user, '/settings/watch');
  for (const [typed, problem] of [
    ['ABC', 'The code has 8'],
    ['0000-0000', 'That code is wrong'],
  ]) {
    await field(page, 'Code from the watch').fill(typed);
    await button(page, 'Pair Watch').click();
    await expect(shown(page, problem)).toBeVisible();
  }
  await field(page, 'Code from the watch').fill((await shown(watch, CODE).textContent()).toLowerCase());
  await button(page, 'Pair Watch').click();
  await expect(score(watch, 85)).toBeVisible();

  await watch.context().setOffline(true);
  await addWater(watch);
  await expect(shown(watch, '1 entry to send')).toBeVisible();
  await button(page, 'Disconnect Watch').click();
  await expect(button(page, 'Reconnect Watch')).toBeVisible();
  await watch.context().setOffline(false);
  await expect(signInPrompt(watch)).toBeVisible();
  await expect(score(watch, 85)).toBeHidden();
  expect(await sent(user, 'intakeLog')).toEqual([]);

  await page.reload();
  await button(page, 'Reconnect Watch').click();
  await expect(score(watch, 85)).toBeVisible();
  expect(await sent(user, 'intakeLog')).toMatchObject([{ kind: 'water', amount: 250, source: 'watch' }]);

  const newWatch = await anotherBrowser(face(200));
  await newWatch.goto(`${server.url}/watch`);
  await field(page, 'Code from the watch').fill(await shown(newWatch, CODE).textContent());
  await button(page, 'Pair Watch').click();
  await expect(score(newWatch, 85)).toBeVisible();
  await expect(shown(watch, CODE)).toBeVisible();

  await button(page, 'Remove Watch').click();
  await button(page.getByRole('dialog'), 'Remove Watch').click();
  await expect(shown(page, 'Pair your watch')).toBeVisible();
  await expect(shown(newWatch, CODE)).toBeVisible();
});

test('the sample account says that it cannot pair a watch', async ({ page, server }) => {
  await page.goto(`${server.url}/settings/watch`);
  await button(page, 'Try with sample data').click();
  await expect(shown(page, 'The sample account can’t pair a watch')).toBeVisible();
});

test('the watch’s bundle leaves the phone app out, and the phone’s the watch', () => {
  const bundle = (app) => {
    const folder = `dist/${app}/_expo/static/js/web`;
    return readdirSync(folder)
      .map((name) => name.endsWith('.js') && readFileSync(`${folder}/${name}`, 'utf8'))
      .join();
  };
  const held = (code) =>
    ['hsc-watch-link', 'hsc-session', 'NewExperiment', 'no medical advice'].map((text) => code.includes(text));
  expect(held(bundle('watch'))).toEqual([true, false, false, false]);
  expect(held(bundle('web'))).toEqual([false, true, true, true]);
});

test.describe('on the watch', () => {
  test.use(face(200));

  test('it opens without the server, and sends its water later', async ({ page, server }) => {
    const user = await pairedWatch(page, server);
    await keptOffline(page);
    await server.kill();
    await page.goto(`${server.url}/watch`);
    await expect(score(page, 85)).toBeVisible();
    await button(page, 'Add 250 ml of water').dblclick();
    await addWater(page);
    await expect(shown(page, '2 entries to send')).toBeVisible();
    await page.reload();
    await expect(shown(page, '2 entries to send')).toBeVisible();
    await server.restart();
    await expect.poll(() => sent(user, 'intakeLog')).toHaveLength(2);
  });

  test('a workout is timed by the clock through sleep, a pause and a reload', async ({ page, server }) => {
    const user = await pairedWatch(page, server);
    const start = Date.now();
    const at = (minutes) => page.clock.setFixedTime(start + minutes * 60_000);
    await at(0);
    for (const name of ['Workout', 'Next']) await button(page, name).click();
    await button(page, 'Start').dblclick();
    await at(20);
    await expect(page.getByRole('timer')).toHaveText('20:00');
    await button(page, 'Pause').click();
    await expect(button(page, 'Resume')).toBeVisible();
    await at(30);
    await page.reload();
    await button(page, 'Resume').click();
    await button(page, 'Home').click();
    await expect(shown(page, 'Workout in progress')).toBeVisible();
    await at(75);
    await button(page, 'Workout').click();
    await button(page, 'End').click();
    await expect(shown(page, '1:05:00')).toBeVisible();
    await expect.poll(() => sent(user, 'workout')).toMatchObject([{ kind: 'run', seconds: 3900, source: 'watch' }]);
  });

  test('water can be taken back, and an odd workout is saved only after a question', async ({ page, server }) => {
    const user = await pairedWatch(page, server);
    await addWater(page);
    await expect.poll(() => sent(user, 'intakeLog')).toMatchObject([{ amount: 250 }]);
    await button(page, 'Undo').click();
    await expect.poll(() => sent(user, 'intakeLog')).toEqual([{ date: expect.any(String) }]);

    for (const name of ['Workout', 'Start', 'End', 'Discard', 'Undo']) await button(page, name).click();
    await sleep(page, DAY_MS);
    await button(page, 'End').click();
    await expect(shown(page, '24:00:00')).toBeVisible();
    for (const name of ['Discard', 'Done']) await button(page, name).click();
    await expect(shown(page, 'Workout in progress')).toBeHidden();
    expect(await sent(user, 'workout')).toEqual([]);
  });

  test('breathing is paced, and saved when it is over or left', async ({ page, server }) => {
    const user = await pairedWatch(page, server);
    const start = Date.now();
    const at = (seconds) => page.clock.setFixedTime(start + seconds * 1000);
    await at(0);
    for (const name of ['Breathe', 'Next', 'Start']) await button(page, name).click();
    await expect(shown(page, 'Breathe in')).toBeVisible();
    await at(5);
    await expect(shown(page, 'Breathe out')).toBeVisible();
    await at(500);
    for (const name of ['Done', 'Breathe', 'Start']) await button(page, name).click();
    await at(530);
    await page.goBack();
    await expect.poll(() => sent(user, 'mindfulSession')).toMatchObject([{ seconds: 120 }, { seconds: 30 }]);
  });

  test('the complication never shows an earlier day’s score', async ({ page, server }) => {
    await pairedWatch(page, server);
    await page.goto(`${server.url}/watch/complication`);
    await expect(button(page, 'Life score: 85 out of 100')).toBeVisible();
    await keptOffline(page);
    await server.kill();
    await sleep(page, 2 * DAY_MS);
    await page.reload();
    await button(page, 'No score yet today').click();
    await expect(button(page, 'Workout')).toBeVisible();
  });

  test('it follows the account’s units and language, apart from a phone app in the same browser', async ({
    page,
    server,
  }) => {
    const user = await pairedWatch(page, server);
    const phone = await page.context().newPage();
    await phone.setViewportSize({ width: 390, height: 844 });
    await signIn(phone, server, await createUser(server), '/settings/watch');
    await user.put('setting', 'units', { units: 'imperial' });
    await expect(shown(page, '+8.5 fl oz')).toBeVisible();
    await user.put('setting', 'locale', { locale: 'de' });
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
    await expect(shown(page, '+8,5')).toBeVisible();
    await phone.reload();
    await expect(button(phone, 'Pair Watch')).toBeVisible();
  });

  test('a refused entry waits for the user', async ({ page, server }) => {
    const user = await pairedWatch(page, server);
    await page.route(
      '**/api/records/batch',
      (route) => route.fulfill({ status: 400, json: { error: 'invalid_input' } }),
      { times: 1 },
    );
    await addWater(page);
    for (const name of ['Not accepted', 'Try again']) await button(page, name).click();
    await expect.poll(() => sent(user, 'intakeLog')).toHaveLength(1);
  });
});
