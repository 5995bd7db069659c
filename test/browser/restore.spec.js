import { expectAccessible } from '../support/access.js';
import { button, createUser, downloadedText, expect, shown, signIn, signUpAsNewUser, test } from '../support/app.js';
import { backUpServer, signInAgain } from '../support/restore.js';

const drinksOn = async (user) => (await user.syncAll()).records.filter(({ type }) => type === 'intakeLog').length;

const addWater = (page) => button(page, 'Add 250 ml of water').click();

async function restore(server, restoreInto, page) {
  await server.kill();
  await restoreInto(server.env);
  await server.restart();
  await page.reload();
}

test('drinks from after the backup come back at sign-in, and a revoked carer sees none unasked', async ({
  page,
  server,
}) => {
  const [member, carer] = [await createUser(server), await createUser(server)];
  const { id, code } = (await carer.call('POST', '/care/invites', { metrics: ['water'] })).body;
  await member.call('POST', '/care/accept', { code, metrics: ['water'] });
  const backup = await backUpServer(server);
  await member.call('POST', `/care/${id}/revoke`);
  await signIn(page, server, member);
  await addWater(page);
  await addWater(page);
  await expect.poll(() => drinksOn(member)).toBe(2);

  await restore(server, backup, page);
  await expect(shown(page, 'Your data is still on this device')).toBeVisible();
  await expect(button(page, 'Save my data')).toBeHidden();
  await signIn(page, server, member);
  const [own, following] = [await signInAgain(server, member), await signInAgain(server, carer)];
  await expect.poll(() => drinksOn(own)).toBe(2);
  const seen = async () =>
    (await following.call('GET', '/care/members')).body.members.map(({ days }) => Object.values(days));
  expect(await seen()).toEqual([]);

  await button(page, /^Family sharing is paused/).click();
  await expect(shown(page, 'sees nothing until you choose again')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Choose again/).click();
  await page.getByRole('switch', { name: /^Water/ }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Family sharing is paused/)).toBeHidden();
  expect(await seen()).toEqual([[{ water: 500 }]]);
});

test('an account that is newer than the backup saves its data, and then erases it', async ({ page, server }) => {
  const backup = await backUpServer(server);
  await page.goto(server.url);
  await signUpAsNewUser(page);
  await addWater(page);
  await restore(server, backup, page);
  await expect(shown(page, 'no longer has the account new@example.test')).toBeVisible();
  await page.reload();
  const { records } = JSON.parse(await downloadedText(page, button(page, /^Save my data/)));
  expect(records.map(({ type }) => type)).toContain('intakeLog');
  await expectAccessible(page);

  await button(page, 'Erase from this device').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Save my data/)).toBeHidden();
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('hsc1/')))).toEqual([]);
});
