import { execFileSync } from 'node:child_process';
import { expectAccessible } from '../support/access.js';
import { button, createUser, expect, field, shown, signIn, signUpAsNewUser, test } from '../support/app.js';
import { waterWrite } from '../support/records.js';
import { SERVER_MAIN, TEST_PASSWORD } from '../support/server.js';

test.describe('with sign-up by invitation', () => {
  test.use({ serverEnv: { SIGN_UP: 'invited' } });

  test("the first account is asked for a code, and a relative's link brings its own", async ({
    page,
    server,
    anotherBrowser,
  }) => {
    await page.goto(server.url);
    await field(page, 'Email').fill('first@example.test');
    await field(page, 'Password').fill(TEST_PASSWORD);
    await button(page, 'Create account').click();
    await expect(shown(page, 'by invitation only')).toBeVisible();
    await expectAccessible(page);
    await field(page, 'Invite code or link').fill('AAAA-BBBB');
    await button(page, 'Create account').click();
    await expect(shown(page, 'That invite is wrong')).toBeVisible();
    const printed = execFileSync(process.execPath, [SERVER_MAIN, 'invite'], { env: server.env, encoding: 'utf8' });
    await field(page, 'Invite code or link').fill(printed.trim().split(' ').at(-1));
    await button(page, 'Create account').click();
    await expect(page.getByTestId('recovery-code')).toBeVisible();

    const first = await server.call('POST', '/auth/signin', { email: 'first@example.test', password: TEST_PASSWORD });
    const invite = await server.withToken(first.body.token).call('POST', '/care/invites', { metrics: ['steps'] });
    const theirs = await anotherBrowser();
    await theirs.goto(`${server.url}/invite/${invite.body.code}`);
    await signUpAsNewUser(theirs);
    await expect(shown(theirs, 'first@example.test')).toBeVisible();
  });
});

test.describe('with a small quota', () => {
  test.use({ serverEnv: { QUOTA_MB: '0.02' } });

  test('a full account says why, and sends what waited once there is room', async ({ page, server }) => {
    const user = await createUser(server, [waterWrite('large', { more: 'x'.repeat(20_000) })]);
    await signIn(page, server, user);
    await button(page, /250 ml/)
      .first()
      .click();
    await button(page, /No room on the server/).click();
    await expect(shown(page, 'Your account has used all its space')).toBeVisible();

    await user.put('intakeLog', 'large', undefined, { deleted: true });
    await button(page, 'Sync now').click();
    await expect(shown(page, 'has reached the server')).toBeVisible();
    expect((await user.syncAll()).records.filter(({ data }) => data.amount === 250)).toHaveLength(1);
  });
});
