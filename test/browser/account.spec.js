import {
  button,
  choice,
  createUser,
  dayFromToday,
  downloadedText,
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
import { signInAgain } from '../support/restore.js';

const WALK = {
  type: 'experiment',
  id: 'walk',
  data: { habit: 'Lunch walk', targetMetric: 'steps', startDate: dayFromToday(), status: 'active' },
};
const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });
const accountKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /^hsc1\/|^hsc-session/.test(key)));
const typesOn = async (user) => (await user.syncAll()).records.map(({ type }) => type);

const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22, index = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${index++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });

/** Calls a method of the browser's table of meal photos. */
const inMediaTable = (page, method, ...args) =>
  page.evaluate(
    ([name, values]) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('hsc-meal-media');
        opening.onupgradeneeded = () => opening.result.createObjectStore('media');
        opening.onsuccess = () => {
          const table = opening.result.transaction('media', 'readwrite').objectStore('media');
          table[name](...values).onsuccess = ({ target }) => resolve(target.result);
        };
      }),
    [method, args],
  );

test('a recovery code sets a new password', async ({ page, server }) => {
  await page.goto(server.url);
  const recoveryCode = await signUpAsNewUser(page);
  await tab(page, 'Settings').click();
  await button(page, /^Account/).click();
  await button(page, 'Sign out').click();
  await inDialog(page, 'Sign out').click();
  await expect.poll(() => accountKeys(page)).toEqual([]);

  await choice(page, 'Sign in').click();
  await field(page, 'Email').fill('new@example.test');
  await field(page, 'Password').fill('a wrong password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('doesn’t match');
  await button(page, 'Forgot your password?').click();
  await field(page, 'Recovery code').fill(recoveryCode.toLowerCase());
  await expect(field(page, 'New password')).toHaveValue('');
  await field(page, 'New password').fill('a new password');
  await button(page, 'Show password').click();
  await expect(field(page, 'New password')).toHaveJSProperty('type', 'text');
  await button(page, 'Set new password').click();
  await expect(page.getByTestId('recovery-code')).not.toHaveText(recoveryCode);
  await button(page, 'I have saved it').click();
  await expect(tab(page, 'Experiments')).toBeVisible();
});

test('an experiment opens with the server down, survives its restart and reaches a second browser', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const user = await createUser(server, [WALK]);
  await signIn(page, server, user, '/experiments');
  await keptOffline(page);
  await server.kill();
  await page.reload();
  await choice(page, 'Partly').click();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await server.restart();
  await expect.poll(() => typesOn(user), { timeout: 30_000 }).toContain('checkIn');
  const second = await anotherBrowser();
  await signIn(second, server, user, '/experiments');
  await expect(choice(second, 'Partly')).toBeChecked();
});

test('two offline tabs keep each other’s entries, and sign out together', async ({ page, server, context }) => {
  const user = await createUser(server);
  await signIn(page, server, user, '/data?metric=steps&until=2026-02-14');
  const other = await context.newPage();
  await other.goto(page.url());
  await expect(other.getByRole('textbox').last()).toBeVisible();
  await context.setOffline(true);
  const typeInto = async (where, day, text) => {
    await where.getByRole('textbox', { name: day }).fill(text);
    await button(where, 'Save 1 day').click();
  };
  await Promise.all([typeInto(page, /Feb 14/, '1400'), typeInto(other, /Feb 13/, '1300')]);
  await expect(page.getByRole('textbox', { name: /Feb 13/ })).toHaveValue('1300');
  await expect(other.getByRole('textbox', { name: /Feb 14/ })).toHaveValue('1400');
  await context.setOffline(false);
  await expect.poll(async () => (await typesOn(user)).filter((type) => type === 'correction').length).toBe(2);

  await page.goto(`${server.url}/settings/account`);
  await button(page, 'Sign out').click();
  await inDialog(page, 'Sign out').click();
  await expect(button(other, 'Try with sample data')).toBeVisible();
  await expect.poll(() => accountKeys(other)).toEqual([]);
});

test('a 401 returns to sign-in and keeps the unsent write for that account', async ({ page, server, context }) => {
  const user = await createUser(server, [WALK]);
  await signIn(page, server, user, '/experiments');
  await expect(choice(page, 'Kept')).toBeVisible();
  await context.setOffline(true);
  await choice(page, 'Kept').click();
  const password = 'set on another device';
  const { body } = await server.call('POST', '/auth/reset', {
    email: user.email,
    recoveryCode: user.recoveryCode,
    password,
  });
  await context.setOffline(false);
  await expect(shown(page, 'You have been signed out')).toBeVisible();
  await signIn(page, server, { ...user, password });
  await expect.poll(() => typesOn(server.withToken(body.token))).toContain('checkIn');
});

test('damaged storage is reported and restored, and a full one refuses a save aloud', async ({ page, server }) => {
  await signIn(page, server, await createUser(server, [WALK]), '/experiments');
  await page.evaluate(() =>
    localStorage.setItem(
      Object.keys(localStorage).find((key) => key.endsWith('shelf/experiment')),
      'garbage',
    ),
  );
  await page.reload();
  await expect(button(page, /Lunch walk/)).toBeVisible();
  await button(page, 'Some data needs your attention').click();
  await button(page, 'Dismiss').click();
  await button(page, 'Close').click();

  await fillStorage(page);
  await choice(page, 'Kept').click();
  await expect(shown(page, 'This device couldn’t save that')).toBeVisible();
  await expect(choice(page, 'Kept')).not.toBeChecked();
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await choice(page, 'Kept').click();
  await expect(choice(page, 'Kept')).toBeChecked();
});

test('the export holds unsent writes and no secret, and signing out can keep them', async ({ page, server }) => {
  const user = await createUser(server, measured('steps', '2019-05-01', [4321]));
  await signIn(page, server, user, '/settings/goals');
  await keptOffline(page);
  await server.kill();
  await field(page, 'Water').fill('2500');
  await choice(page, 'Imperial (fl oz)').click();
  await expect(field(page, 'Water')).toHaveValue('84.5');
  await field(page, 'Water').fill('80');
  await field(page, 'Sleep').fill('7,5');
  await button(page, 'Save').click();

  const text = await downloadedText(page, button(page, /^Export data/));
  const { records } = JSON.parse(text);
  expect(records.find(({ id }) => id === 'steps_2019-05-01').data.value).toBe(4321);
  const unsent = Object.assign({}, ...records.filter((record) => record.unsent).map(({ data }) => data));
  expect([unsent.sleepHours, Math.round(unsent.waterMl)]).toEqual([7.5, 2366]);
  expect(text).not.toContain(await page.evaluate(() => JSON.parse(localStorage['hsc-session']).token));

  await button(page, /^Account/).click();
  await button(page, 'Sign out').click();
  await expect(shown(page, '3 changes haven’t reached the server')).toBeVisible();
  await expect(shown(page, 'A paired watch stays signed in')).toBeVisible();
  await button(page, 'Sign out and keep them').click();
  await server.restart();
  await signIn(page, server, user);
  await expect.poll(async () => JSON.stringify((await user.syncAll()).records)).toContain('imperial');
});

test('deleting the account asks for the password and removes it everywhere', async ({ page, server }) => {
  const user = await createUser(server, [WALK]);
  await signIn(page, server, user, '/settings/account');
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill('not my password');
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('alert')).toContainText('doesn’t match');
  await field(page, 'Password').fill(user.password);
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'The account has been deleted')).toBeVisible();
  await expect.poll(() => accountKeys(page)).toEqual([]);
  expect((await user.call('GET', '/sync')).status).toBe(401);
});

test('after a lost reply the account is gone from the deleting device, and from one with unsent entries', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const user = await createUser(server, [WALK]);
  const second = await anotherBrowser();
  await signIn(second, server, user, '/experiments');
  await expect(choice(second, 'Kept')).toBeVisible();
  await keptOffline(second);
  await second.context().setOffline(true);
  await choice(second, 'Kept').click();
  await inMediaTable(second, 'put', 'a photo', [user.id, 'lunch']);

  await signIn(page, server, user, '/settings/account');
  await page.context().route('**/api/account', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(user.password);
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'The account has been deleted')).toBeVisible();
  await second.context().setOffline(false);
  await expect(shown(second, 'The account has been deleted')).toBeVisible();
  for (const device of [page, second]) await expect.poll(() => accountKeys(device)).toEqual([]);
  await expect.poll(() => inMediaTable(second, 'count')).toBe(0);
});

test('the app asks until a recovery code is confirmed, and Settings changes the password', async ({ page, server }) => {
  const user = await createUser(server);
  await user.call('POST', '/auth/recovery', user);
  await signIn(page, server, user, '/settings/account');
  const asking = button(page, 'Make sure you have a recovery code');
  await asking.click();
  await field(page, 'Recovery code').fill(user.recoveryCode);
  await button(page, 'Check my code').click();
  await expect(page.getByRole('alert')).toContainText('doesn’t match');
  await field(page, 'Password').fill(user.password);
  await field(page, 'Password').press('Enter');
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await button(page, 'I have saved it').click();
  await expect(asking).toBeHidden();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(user.password);
  await field(page, 'New password').fill('a new password');
  await button(page, 'Set new password').click();
  await expect(shown(page, 'Password changed.')).toBeVisible();
  expect((await signInAgain(server, { ...user, password: 'a new password' })).token).toBeTruthy();
  expect((await server.call('POST', '/auth/reset', { ...user, recoveryCode })).status).toBe(200);
});

test('Sync does not call everything sent beside a refused change', async ({ page, server, context }) => {
  await signIn(page, server, await createUser(server, [WALK]), '/experiments');
  await context.route('**/api/records/batch', (route) =>
    route.fulfill({ json: { results: [{ error: 'invalid_input', message: 'No.' }] } }),
  );
  await choice(page, 'Kept').click();
  await button(page, 'Some data needs your attention').click();
  await expect(shown(page, 'The server refused 1 change')).toBeVisible();
  await expect(shown(page, 'has reached the server')).toBeHidden();
});

test('a device that fills up during its first sync exports everything and deletes the account', async ({
  page,
  server,
}) => {
  const days = Array.from({ length: 400 }, (_, index) => 3000 + ((index * 7919) % 9000));
  const user = await createUser(server, measured('steps', '2019-05-01', days));
  await page.goto(server.url);
  await choice(page, 'Sign in').click();
  await page.evaluate(() => localStorage.setItem('room', 'x'.repeat(1500)));
  await fillStorage(page);
  await page.evaluate(() => localStorage.removeItem('room'));
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill(user.password);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'no room for all of your data')).toBeVisible();

  const { records } = JSON.parse(await downloadedText(page, button(page, /^Export data/)));
  expect(records.filter(({ type }) => type === 'healthSample')).toHaveLength(days.length);
  await expect(button(page, 'Sign out')).toBeVisible();
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(user.password);
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'The account has been deleted')).toBeVisible();
});
