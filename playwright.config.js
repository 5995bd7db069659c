import { defineConfig } from '@playwright/test';
import { chromiumPath } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: '75%',
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath() },
  },
});
