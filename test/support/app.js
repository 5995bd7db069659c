// Playwright's `test` with a real server, and the steps that many browser tests share.
import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { FIRST_DAY, shiftDay } from '#src/core/days.js';
import { STARTING_GOALS } from '#src/core/goals.js';
import { TEST_PASSWORD, spawnServer } from './server.js';

export { measured } from './history.js';
export { expect };

export const TIME_ZONE = 'Europe/Amsterdam';

/** The browser's day, moved by `offset` days. */
export const dayFromToday = (offset = 0) =>
  shiftDay(new Date().toLocaleDateString('sv', { timeZone: TIME_ZONE }), offset);

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('tab', { name });
export const choice = (page, name) => page.getByRole('radio', { name, exact: typeof name === 'string' });
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).and(page.locator('input:visible, textarea:visible'));
/** Text that is on the screen. Screens that lie behind others stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** A new account on the server that is past onboarding and holds `records`. */
export async function createUser(server, records = []) {
  const user = await server.signUp();
  await user.call('POST', '/auth/recovery/confirm', { recoveryCode: user.recoveryCode });
  const all = [
    { type: 'setting', id: 'onboarded', data: { onboarded: true } },
    { type: 'goals', id: FIRST_DAY, data: { from: FIRST_DAY, ...STARTING_GOALS } },
    ...records,
  ];
  for (let start = 0; start < all.length; start += 1000) {
    const results = await user.putMany(all.slice(start, start + 1000));
    expect(results.filter(({ error }) => error)).toEqual([]);
  }
  return user;
}

export async function signIn(page, server, { email, password }, path = '/', patience) {
  await page.goto(server.url + path);
  await choice(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('banner')).toBeAttached(patience);
}

/** Creates an account on the open welcome screen and goes through onboarding. Returns the recovery code. */
export async function signUpAsNewUser(page, { email = 'new@example.test', password = TEST_PASSWORD } = {}) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await button(page, 'I have saved it').click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Your daily goals')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'I understand').click();
  return recoveryCode;
}

export async function chooseFile(page, control, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(file);
}

export async function downloadedText(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path(), 'utf8');
}

/** Waits until the service worker holds the app, so that it can open without the server. */
export const keptOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

export const test = base.extend({
  /** Settings for the server: `test.use({ serverEnv })`. */
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, provide) => {
    const server = await spawnServer({ env: serverEnv });
    await provide(server);
    await server.close();
  },

  // Any test fails on an uncaught error in the page, or a request to anywhere but this machine.
  page: async ({ page }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on(
      'request',
      (request) => /^(https?:\/\/127\.0\.0\.1[:/]|blob:|data:)/.test(request.url()) || faults.push(request.url()),
    );
    await provide(page);
    expect(faults).toEqual([]);
  },

  /** `await anotherBrowser(options?)` gives a page that shares nothing with the first. */
  anotherBrowser: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      contexts.push(await browser.newContext(options));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
