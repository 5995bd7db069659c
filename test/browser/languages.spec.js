import { LANGUAGES } from '#src/core/languages.js';
import { button, choice, createUser, expect, field, measured, shown, signIn, tab, test } from '../support/app.js';
import { walkExperiment } from '../support/history.js';
import { experimentWrite } from '../support/records.js';
import { wordsIn } from '../support/words.js';

const TABS = ['today', 'experiments', 'coach', 'family', 'settings'];

test('acceptance 12: each language changes the labels and plural forms without a restart', async ({ page, server }) => {
  // One day with data before the habit and three with it ask for two plural forms.
  const user = await createUser(server, [
    experimentWrite('walk'),
    ...measured('steps', '2026-03-01', [6000, 7000, 7000, 7000]),
  ]);
  await signIn(page, server, user, '/experiments/walk');
  await tab(page, 'Settings').click();
  await button(page, /^Language/).click();
  let loads = 0;
  page.on('load', () => loads++);

  for (const language of Object.keys(LANGUAGES).toReversed()) {
    const t = wordsIn(language);
    await choice(page, LANGUAGES[language]).click();
    await expect(page.getByRole('tab')).toHaveText(TABS.map((name) => t(`common.tabs.${name}`)));
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    await tab(page, t('common.tabs.experiments')).click();
    await expect(shown(page, t('results.verdicts.too_few_days'))).toBeVisible();
    for (const count of [1, 3]) await expect(shown(page, t('results.daysWithData', { count }))).toBeVisible();
    if (language === 'pl')
      for (const text of ['1 dzień z danymi', '3 dni z danymi', '7000 kroków'])
        await expect(shown(page, text)).toBeVisible();
    await tab(page, t('common.tabs.settings')).click();
  }
  expect(loads).toBe(0);
});

test('numbers and dates follow the language, which is kept through a restart', async ({ page, server }) => {
  const user = await createUser(server, walkExperiment('2026-03-02'));
  await signIn(page, server, user, '/settings/language');
  await choice(page, 'Deutsch').click();
  await expect(tab(page, 'Heute')).toBeVisible();
  await page.goto(`${server.url}/experiments/walk-2026-03-02`);
  for (const text of ['Verbessert', '+10,0 %', '6.600 Schritte', '15. März 2026'])
    await expect(shown(page, text)).toBeVisible();
});

test('the server’s refusals are told in the chosen language', async ({ page, server }) => {
  const t = wordsIn('tr');
  await page.goto(server.url);
  await button(page, /^Language/).click();
  await choice(page, 'Türkçe').click();
  await choice(page, t('account.signIn')).click();
  await field(page, t('account.email')).fill('nobody@example.test');
  await field(page, t('account.password')).fill('not the password');
  await button(page, t('account.signIn')).click();
  await expect(page.getByRole('alert')).toHaveText(t('errors.wrong_credentials'));
});
