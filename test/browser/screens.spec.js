// Every screen: scanned for access in English, and checked for fit in the longest texts, in Japanese and in large type.
// FULL_TOUR=1 does both in every language. With SHOTS=folder it also keeps a picture of each.
import { readFileSync } from 'node:fs';
import { LANGUAGES } from '#src/core/languages.js';
import { accessFaults, fitFaults, tourLanguages } from '../support/access.js';
import { button, choice, expect, field, signIn, test as appTest } from '../support/app.js';
import { TEST_PASSWORD, startTestServer } from '../support/server.js';
import { TODAY, emptyStops, fullAccount, fullStops } from '../support/tour.js';
import { wordsIn } from '../support/words.js';

const [USUAL, SMALLEST] = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const SET_UPS = [
  { name: 'usual', language: 'en', viewport: USUAL, scanned: true },
  { name: 'large-text', language: 'en', viewport: USUAL, fontSize: 24 },
  ...tourLanguages().map((language) => ({ name: `${language}-320`, language, viewport: SMALLEST })),
];

const PARTS = 2;
const NOW = Date.parse(`${TODAY}T21:30:00Z`);

const test = appTest.extend({
  server: async ({ serverEnv }, provide) => {
    const server = await startTestServer({ env: serverEnv, now: () => NOW });
    await provide(server);
    await server.close();
  },
});

function isDrawn() {
  const any = (selector) => [...document.querySelectorAll(selector)].some((node) => node.checkVisibility());
  return (
    document.fonts.status === 'loaded' &&
    any('h1') &&
    !any('[role=progressbar]:has(circle), [role=img]:not(:has(svg, [dir]))')
  );
}

async function keepPicture(page, path) {
  const viewport = page.viewportSize();
  const hidden = await page.evaluate(() =>
    Math.max(
      ...[...(document.querySelector('[aria-modal=true]') ?? document).querySelectorAll('div')].map(
        (node) => node.scrollHeight - node.clientHeight,
      ),
    ),
  );
  await page.setViewportSize({ ...viewport, height: viewport.height + hidden });
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

for (const { name: setUp, language, viewport, fontSize = 16, scanned = process.env.FULL_TOUR } of SET_UPS) {
  test.describe(setUp, () => {
    const t = wordsIn(language);
    test.use({ viewport });
    test.slow();
    test.beforeEach(async ({ page, context }) => {
      await page.clock.setFixedTime(NOW);
      await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    });

    async function inspect(page, name) {
      await page.waitForFunction(isDrawn);
      expect.soft(await (scanned ? accessFaults : fitFaults)(page), name).toEqual([]);
      if (process.env.SHOTS) await keepPicture(page, `${process.env.SHOTS}/${setUp}/${name}.png`);
    }
    async function visit(page, server, stops) {
      for (const [name, path, ...taps] of stops) {
        await page.goto(server.url + path);
        for (const tap of taps) await (typeof tap === 'string' ? button(page, t(tap)).click() : tap(page));
        await inspect(page, name);
      }
    }

    test('a new user’s screens fit and are accessible', async ({ page, server }) => {
      await page.goto(server.url);
      await button(page, /^Language/).click();
      await inspect(page, 'languages');
      await choice(page, LANGUAGES[language]).click();
      await field(page, t('account.email')).fill('new@example.test');
      await field(page, t('account.password')).fill(TEST_PASSWORD);
      for (const [name, onward] of [
        ['welcome', 'account.signUp'],
        ['recovery-code', 'account.recovery.saved'],
        ['health-access', 'common.continue'],
        ['first-goals', 'common.continue'],
        ['promises', 'onboarding.notice.accept'],
      ]) {
        await button(page, t(onward)).waitFor();
        await inspect(page, name);
        await button(page, t(onward)).click();
      }
      await expect(page.getByText(t('today.manual.title'))).toHaveCSS('font-size', `${fontSize}px`);
      await visit(page, server, emptyStops(t));
    });

    for (let part = 0; part < PARTS; part += 1) {
      test(`a full account’s screens fit and are accessible, part ${part + 1}`, async ({ page, server }) => {
        const account = await fullAccount(server, language);
        await signIn(page, server, account.user);
        await page.getByRole('tab', { name: t('common.tabs.today') }).waitFor();
        await visit(
          page,
          server,
          fullStops(t, account).filter((stop, index) => index % PARTS === part),
        );
      });
    }
  });
}

test('the tour leaves out no address', async ({ server }) => {
  const routes = readFileSync(new URL('../../src/shell/routes.js', import.meta.url), 'utf8');
  const addresses = [...routes.matchAll(/path: '(.*?)'/g)].map(
    ([, path]) => new RegExp(`^/${path.replace(/:\w+/g, '[^/]+')}$`),
  );
  const visited = fullStops(wordsIn('en'), await fullAccount(server, 'en')).map(([, path]) => path.split('?')[0]);
  expect(addresses.length).toBeGreaterThan(30);
  expect(addresses.filter((address) => !visited.some((path) => address.test(path)))).toEqual([]);
});
