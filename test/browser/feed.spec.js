import { POSTS_OF_A_DAY, connectFeed } from '../support/feedPosts.js';
import { button, choice, createUser, dayFromToday, expect, field, shown, signIn, tab, test } from '../support/app.js';
import { experimentWrite } from '../support/records.js';
import { TEST_PASSWORD } from '../support/server.js';

const walk = (daysAgo) =>
  experimentWrite('walk', { startDate: dayFromToday(-daysAgo), createdOn: dayFromToday(-daysAgo) });
const today = (sender, steps) =>
  POSTS_OF_A_DAY[sender]({ date: dayFromToday(), steps, sleep: 480, water: 2000 }, new Date().toISOString());

for (const [name, postOf] of Object.entries(POSTS_OF_A_DAY)) {
  test(`28 days from ${name} take an experiment to its verdict, and Today follows`, async ({ page, server }) => {
    const user = await createUser(server, [walk(14)]);
    const sender = await connectFeed(user);
    for (let offset = -28; offset < 0; offset += 1) {
      const day = { date: dayFromToday(offset), steps: offset < -14 ? 6000 : 6600, sleep: 450, water: 1500 };
      expect((await sender.post(postOf(day))).status).toBe(200);
    }
    await sender.post(today(name, 4000));
    await signIn(page, server, user);
    await expect(page.getByLabel(/^Life score: 85/)).toBeVisible();
    await expect(page.getByText('Manual mode')).toHaveCount(0);
    await expect(button(page, /^Steps, 4,000/)).toHaveAccessibleName(/(HC Webhook|Apple Watch|Shortcuts)$/);

    await sender.post(today(name, 8000));
    await button(page, 'Refresh').click();
    await expect(page.getByLabel(/^Life score: 100/)).toBeVisible();
    await page.goto(`${server.url}/experiments/walk`);
    await expect(page.getByTestId('verdict')).toContainText(/Improved.*\+10\.0/);
  });
}

test('a new user connects during onboarding, sees the first post, and disconnects', async ({ page, server }) => {
  await page.goto(server.url);
  await field(page, 'Email').fill('new@example.test');
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'I have saved it').click();
  await button(page, /^Connect your phone’s health data/).click();
  await choice(page, 'Android').click();
  await expect(shown(page, /A phone can’t reach/)).toBeVisible();
  await button(page, 'Get my address and key').dblclick();
  await expect(shown(page, 'Waiting for the first post')).toBeVisible();
  await expect(page.getByTestId('feed-address')).toHaveText(`${server.url}/api/feed`);

  const sender = server.withToken((await page.getByTestId('feed-key').innerText()).replace('Bearer ', ''));
  const post = async () => (await sender.call('POST', '/feed', today('HC Webhook', 4000))).status;
  expect(await post()).toBe(200);
  await expect(shown(page, 'Steps, Water, Sleep')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Your daily goals')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'I understand').click();
  await expect(page.getByLabel(/^Life score: 85/)).toBeVisible();

  await tab(page, 'Settings').click();
  await button(page, /^Connect your phone’s health data/).click();
  await button(page, 'Disconnect').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(button(page, 'Get my address and key')).toBeVisible();
  expect(await post()).toBe(401);
  await page.goto(server.url);
  await expect(shown(page, 'Manual mode')).toBeVisible();
  await expect(page.getByLabel(/^Life score: 85/)).toBeVisible();
});

test('after two silent days, Today and a running experiment say so', async ({ page, server }) => {
  const user = await createUser(server);
  await (await connectFeed(user)).post(today('Shortcuts', 4000));
  await page.clock.install({ time: Date.now() + 49 * 3_600_000 });
  await signIn(page, server, user);
  await expect(shown(page, /^Nothing has arrived since/)).toBeVisible();
  await user.putMany([walk(3)]);
  await page.goto(`${server.url}/experiments/walk`);
  await expect(shown(page, /^Day \d of 14/)).toBeVisible();
  await expect(shown(page, /^Nothing has arrived since/)).toBeVisible();
});
