import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '#src/core/days.js';
import { refusalOf } from '#test/support/records.js';
import { TEST_PASSWORD, startTestServer } from '#test/support/server.js';

let clock = Date.now();
const server = await startTestServer({ now: () => clock });
after(server.close);

const post = (path, body) => server.call('POST', `/auth/${path}`, body);
const syncStatus = async (client) => (await client.call('GET', '/sync')).status;

test('an email is trimmed and has no case, at sign-up and sign-in', async () => {
  const user = await server.signUp({ email: '  Zoë@Example.TEST ' });
  const { body } = await post('signin', { email: 'ZOË@example.test', password: user.password });
  assert.deepEqual(body.account, { id: user.id, email: 'zoë@example.test' });
  assert.equal(await syncStatus(server.withToken(body.token)), 200);
});

test('of simultaneous sign-ups with one email, one succeeds', async () => {
  const signUp = () => post('signup', { email: 'twice@example.test', password: TEST_PASSWORD });
  const replies = await Promise.all([signUp(), signUp()]);
  assert.deepEqual(replies.map(refusalOf).sort(), [
    [200, undefined],
    [409, 'email_taken'],
  ]);
});

test('bad sign-ups are refused', async () => {
  const good = { email: 'new@example.test', password: TEST_PASSWORD };
  const emails = ['plain', 'a b@example.test', 'a\0@example.test', `${'a'.repeat(250)}@example.test`, 7];
  const passwords = ['1234567', 'x'.repeat(201), null];
  for (const change of [...emails.map((email) => ({ email })), ...passwords.map((password) => ({ password }))]) {
    assert.deepEqual(refusalOf(await post('signup', { ...good, ...change })), [400, 'invalid_input']);
  }
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await server.signUp();
  const wrong = await post('signin', { email, password: 'not the password' });
  assert.deepEqual(refusalOf(wrong), [401, 'wrong_credentials']);
  assert.deepEqual((await post('signin', { email: 'nobody@example.test', password: 'x' })).body, wrong.body);
});

test('a password works however its accents were composed', async () => {
  const { email } = await server.signUp({ password: 'caf\u00e9 au lait' });
  assert.equal((await post('signin', { email, password: 'cafe\u0301 au lait' })).status, 200);
});

test('passwords, tokens and recovery codes are stored only as hashes', async () => {
  const user = await server.signUp();
  const rowsOf = (table) => server.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await rowsOf('users'), await rowsOf('sessions')]);
  for (const secret of [user.password, user.token, user.recoveryCode, user.recoveryCode.replaceAll('-', '')]) {
    assert.ok(!stored.includes(secret));
  }
  assert.match(stored, /\$argon2id\$/);
});

test('signing out ends that session at once, and no other', async () => {
  const user = await server.signUp();
  const second = server.withToken((await post('signin', user)).body.token);
  assert.equal(await syncStatus(user), 200);
  // What axios sends for a POST without a body.
  const form = { 'content-type': 'application/x-www-form-urlencoded' };
  assert.equal((await user.call('POST', '/auth/signout', undefined, form)).status, 200);
  assert.deepEqual(refusalOf(await user.call('GET', '/sync')), [401, 'unauthorized']);
  assert.equal(await syncStatus(second), 200);
});

test('a session ends after 90 days without use, and use extends it', async () => {
  const [active, idle] = [await server.signUp(), await server.signUp()];
  clock += 89 * DAY_MS;
  assert.equal(await syncStatus(active), 200);
  clock += DAY_MS;
  assert.deepEqual([await syncStatus(active), await syncStatus(idle)], [200, 401]);
});

test('the recovery code sets a new password, ends other sessions and is replaced', async () => {
  const user = await server.signUp();
  const watch = await server.watchOf(user);
  const sloppy = ` ${user.recoveryCode.toLowerCase().replace('-', ' ').replace('-', '').replace('-', '–')}\n`;
  const { body } = await post('reset', { email: user.email, recoveryCode: sloppy, password: 'a new password' });

  assert.deepEqual(await Promise.all([user, watch, server.withToken(body.token)].map(syncStatus)), [401, 401, 200]);
  assert.equal((await post('signin', user)).status, 401);
  assert.equal((await post('signin', { ...user, password: 'a new password' })).status, 200);
  assert.deepEqual(refusalOf(await post('reset', user)), [401, 'wrong_credentials']);
  assert.equal((await post('reset', { ...user, recoveryCode: body.recoveryCode })).status, 200);
});

test("one account's recovery code does not open another", async () => {
  const [one, other] = [await server.signUp(), await server.signUp()];
  assert.equal((await post('reset', { ...other, recoveryCode: one.recoveryCode })).status, 401);
  assert.equal(await syncStatus(other), 200);
});

test('a sign-in that races a reset leaves no session for the old password', async () => {
  const user = await server.signUp();
  const [, ...signIns] = await Promise.all([
    post('reset', { ...user, password: 'a new password' }),
    ...Array.from({ length: 4 }, () => post('signin', user)),
  ]);
  for (const { body } of signIns) assert.equal(await syncStatus(server.withToken(body.token)), 401);
});
