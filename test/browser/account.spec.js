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

const WALK = {
  type: 'experiment',
  id: 'walk',
  data: { habit: 'Lunch walk', targetMetric: 'steps', startDate: dayFromToday(-1), status: 'active' },
};
const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });
const accountKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /^hsc1\/|^hsc-session/.test(key)));
const typesOn = async (user) => (await user.syncAll()).records.map(({ type }) => type);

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
  await field(page, 'New password').fill('a new password');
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

  await page.evaluate(() => {
    for (let size = 2 ** 22, index = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${index++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await choice(page, 'Kept').click();
  await expect(shown(page, 'This device couldn’t save that')).toBeVisible();
  await expect(choice(page, 'Kept')).not.toBeChecked();
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await choice(page, 'Kept').click();
  await expect(choice(page, 'Kept')).toBeChecked();
});

test('the export holds unsent writes and no secret, and signing out warns of them', async ({ page, server }) => {
  const user = await createUser(server, measured('steps', '2019-05-01', [4321]));
  await signIn(page, server, user, '/settings/goals');
  await keptOffline(page);
  await server.kill();
  await choice(page, 'Imperial (fl oz)').click();
  await field(page, 'Water').fill('80');
  await field(page, 'Sleep').fill('7,5');
  await button(page, 'Save').click();

  const text = await downloadedText(page, button(page, /^Export data/));
  const { records } = JSON.parse(text);
  expect(records.find(({ id }) => id === 'steps_2019-05-01').data.value).toBe(4321);
  const goals = records.find(({ id }) => id === dayFromToday());
  expect([goals.unsent, goals.data.sleepHours, Math.round(goals.data.waterMl)]).toEqual([true, 7.5, 2366]);
  expect(text).not.toContain(await page.evaluate(() => JSON.parse(localStorage['hsc-session']).token));

  await button(page, /^Account/).click();
  await button(page, 'Sign out').click();
  await expect(shown(page, '2 changes haven’t reached the server')).toBeVisible();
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
  await expect(button(page, 'Try with sample data')).toBeVisible();
  await expect.poll(() => accountKeys(page)).toEqual([]);
  expect((await user.call('GET', '/sync')).status).toBe(401);
});
