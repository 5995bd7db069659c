import { DAY_MS } from '#src/core/days.js';
import { expectAccessible } from '../support/access.js';
import {
  button,
  createUser,
  dayFromToday,
  expect,
  field,
  measured,
  shown,
  signIn,
  signUpAsNewUser,
  tab,
  test as appTest,
} from '../support/app.js';
import { startTestServer } from '../support/server.js';

// A server in this process, whose clock `server.moveClock(ms)` moves.
const test = appTest.extend({
  server: async ({ serverEnv }, provide) => {
    let ahead = 0;
    const server = await startTestServer({ env: serverEnv, now: () => Date.now() + ahead });
    await provide({ ...server, moveClock: (ms) => (ahead += ms) });
    await server.close();
  },
});

const toggle = (page, name) => page.getByRole('switch', { name: new RegExp(`^${name}`) });
const card = (page, name) => button(page, new RegExp(`^${name},`));
const membersOf = async (carer) => (await carer.call('GET', '/care/members')).body.members;
const invite = async (carer, alias = 'Mum', metrics = ['score', 'alert', 'steps']) =>
  (await carer.call('POST', '/care/invites', { alias, metrics })).body;

/** The same values from `from` until tomorrow, so that a test may run across midnight. */
const everyDay = (values, from = -2) =>
  Object.entries(values).flatMap(([metric, value]) =>
    measured(metric, dayFromToday(from), Array(2 - from).fill(value)),
  );

async function link(carer, member, metrics, alias) {
  const { id, code } = await invite(carer, alias, metrics);
  expect((await member.call('POST', '/care/accept', { code, metrics })).status).toBe(200);
  return id;
}

test('a carer invites, the member chooses, and the carer sees that alone', async ({ page, server, anotherBrowser }) => {
  const carer = await createUser(server);
  const member = await createUser(server, everyDay({ steps: 14321, water: 1750, sleep: 480 }));
  await signIn(page, server, carer, '/family');
  await button(page, 'Invite a relative').click();
  await field(page, 'Their name').fill('Aunt May');
  await expectAccessible(page);
  await button(page, 'Create invite').click();
  const address = await page.getByTestId('invite-link').innerText();
  expect(address).toBe(`${server.url}/invite/${await page.getByTestId('invite-code').innerText()}`);
  await button(page, 'Done').click();
  await expect(shown(page, /^Waiting/)).toBeVisible();

  const theirs = await anotherBrowser();
  await signIn(theirs, server, member, '/family');
  await button(theirs, 'Enter an invite code').click();
  await field(theirs, 'Code or link').fill(` ${address.toLowerCase()} `);
  await button(theirs, 'Continue').click();
  await expect(shown(theirs, carer.email)).toBeVisible();
  await expect(theirs.getByRole('switch', { checked: false })).toHaveCount(4);
  await expectAccessible(theirs);
  await toggle(theirs, 'Steps').click();
  await button(theirs, 'Accept').click();
  await expect(shown(theirs, 'Invite accepted')).toBeVisible();

  await button(page, 'Refresh').click();
  await expect(card(page, 'Aunt May')).not.toContainText(/score/i);
  await expectAccessible(page);
  await card(page, 'Aunt May').click();
  await expect(shown(page, '14,321 steps')).toBeVisible();
  await expect(shown(page, /Life score|Sleep|Water|alert/)).toBeHidden();
  await expectAccessible(page);

  await button(theirs, 'Done').click();
  await button(theirs, 'Sharing').click();
  await button(theirs, `Change: ${carer.email}`).click();
  await toggle(theirs, 'Steps').click();
  await toggle(theirs, 'Water').click();
  await button(theirs, 'Save').click();
  await expect(button(theirs, `Revoke: ${carer.email}`)).toBeVisible();
  await expectAccessible(theirs);

  await button(page, 'Refresh').click();
  await expect(shown(page, '1,750 ml')).toBeVisible();
  await expect(shown(page, /steps/i)).toBeHidden();
  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(stored).toContain(carer.email);
  expect(stored).not.toMatch(new RegExp(`${member.email}|Aunt May|\\b14321\\b`));
});

test('acceptance 8: an invite that is 8 days old says expired, and creates no link', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const [carer, member] = [await createUser(server), await createUser(server)];
  const { code } = await invite(carer);
  server.moveClock(8 * DAY_MS);
  await signIn(page, server, member, `/invite/${code}`);
  await expect(shown(page, 'This invite has expired')).toBeVisible();
  await expect(button(page, /^Accept/)).toBeHidden();

  const carers = await anotherBrowser();
  await signIn(carers, server, carer, '/family');
  await expect(shown(carers, /^Expired/)).toBeVisible();
  await expect(shown(carers, 'You follow nobody yet')).toBeVisible();
  expect((await member.call('GET', '/care/links')).body.asMember).toEqual([]);
});

test('acceptance 9: after the member revokes, the next refresh no longer shows them', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const carer = await createUser(server);
  const member = await createUser(server, everyDay({ steps: 4000, water: 2000, sleep: 480 }));
  const id = await link(carer, member, ['score', 'steps']);
  await signIn(page, server, carer, '/family');
  await expect(card(page, 'Mum')).toContainText('Score 85');

  const theirs = await anotherBrowser();
  await signIn(theirs, server, member, '/settings/sharing');
  await button(theirs, `Revoke: ${carer.email}`).click();
  await theirs.context().setOffline(true);
  await button(theirs, 'Revoke').click();
  await expect(shown(theirs, 'Revoking needs the server')).toBeVisible();
  expect(await membersOf(carer)).toHaveLength(1);
  await theirs.context().setOffline(false);
  await button(theirs, 'Revoke').click();
  await expect(shown(theirs, 'Nobody can see your data')).toBeVisible();

  await button(page, 'Refresh').click();
  await expect(shown(page, 'You follow nobody yet')).toBeVisible();
  await expect(page.getByText('Mum', { exact: true })).toHaveCount(0);
  await page.goto(`${server.url}/family/members/${id}`);
  await expect(shown(page, 'This sharing has ended')).toBeVisible();
});

test('an invite link is announced, or found dead, before signing up, and survives it', async ({ page, server }) => {
  const carer = await createUser(server);
  const withdrawn = await invite(carer);
  await carer.call('POST', `/care/${withdrawn.id}/revoke`);
  await page.goto(`${server.url}/invite/${withdrawn.code}`);
  await expect(page.getByRole('alert')).toContainText('This invite was revoked');
  await page.goto(`${server.url}/invite/${(await invite(carer)).code}`);
  await expect(shown(page, 'A relative asks to follow')).toBeVisible();
  await signUpAsNewUser(page, { email: 'mum@example.test' });
  await toggle(page, 'Life score').click();
  await button(page, 'Accept').click();
  await expect(shown(page, 'Invite accepted')).toBeVisible();
  const [{ email, shared }] = await membersOf(carer);
  expect([email, Object.keys(shared)]).toEqual(['mum@example.test', ['score']]);
});

test('declined, withdrawn and own invites each say what happened', async ({ page, server, anotherBrowser }) => {
  const [carer, member] = [await createUser(server), await createUser(server)];
  const [first, second] = [await invite(carer, 'Mum'), await invite(carer, 'Dad')];
  await signIn(page, server, member, `/invite/${first.code}`);
  await button(page, 'Decline').click();
  await expect(shown(page, 'Invite declined')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'This invite was declined')).toBeVisible();
  await page.goto(`${server.url}/invite/${second.code}`);
  await toggle(page, 'Steps').click();

  const carers = await anotherBrowser();
  await signIn(carers, server, carer, `/invite/${second.code}`);
  await expect(shown(carers, 'This is your own invite')).toBeVisible();
  await button(carers, 'Done').click();
  await tab(carers, 'Family').click();
  await expect(shown(carers, 'Declined')).toBeVisible();
  await button(carers, 'Remove the invite for Dad').click();
  await button(carers, 'Withdraw invite').click();
  await expect(shown(carers, 'Dad')).toBeHidden();

  await button(page, 'Accept').click();
  await expect(shown(page, 'This invite was revoked')).toBeVisible();
});

test('cards flag low and stale members, show nothing offline, and go on unfollowing', async ({ page, server }) => {
  const carer = await createUser(server);
  const [low, quiet] = [await createUser(server), await createUser(server)];
  server.moveClock(-6 * DAY_MS);
  await link(carer, low, ['score', 'alert'], 'Mum');
  const dad = await link(carer, quiet, ['score', 'alert'], 'Dad');
  const newcomer = await createUser(server);
  server.moveClock(6 * DAY_MS);
  const aunt = await link(carer, newcomer, ['sleep'], 'Aunt');
  await low.putMany(everyDay({ steps: 800, water: 200, daylight: 3 }, -5));

  await signIn(page, server, carer, '/family');
  await expect(card(page, 'Mum')).toContainText('Low-score alert');
  await expect(card(page, 'Dad')).toContainText('Out of date');
  await page.context().setOffline(true);
  await expect(shown(page, 'never kept on this device')).toBeVisible();
  await expect(page.getByText('Mum', { exact: true })).toHaveCount(0);
  await page.context().setOffline(false);

  await card(page, 'Mum').click();
  await expect(shown(page, 'under 40 on each of the last 3 days')).toBeVisible();
  await button(page, 'Stop following').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop following' }).click();
  await expect(card(page, 'Dad')).toBeVisible();
  await expect(card(page, 'Mum')).toBeHidden();

  await expect(card(page, 'Dad')).toContainText('No score on');
  await page.goto(`${server.url}/family/members/${dad}`);
  await expect(shown(page, 'the alert can’t tell')).toBeVisible();
  await page.goto(`${server.url}/family/members/${aunt}`);
  await expect(shown(page, 'Starts with the coming night')).toBeVisible();
});

test('the sample account says that it cannot share', async ({ page, server }) => {
  await page.goto(`${server.url}/family`);
  await button(page, 'Try with sample data').click();
  await expect(shown(page, 'The sample account can’t share')).toBeVisible();
  await expect(button(page, 'Invite a relative')).toBeHidden();
});
