import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '#src/core/days.js';
import { refusalOf } from '#test/support/records.js';
import { pairNewWatch, signInAgain } from '#test/support/restore.js';
import { startTestServer } from '#test/support/server.js';

let ahead = 0;
const server = await startTestServer({ now: () => Date.now() + ahead });
after(server.close);

const WRONG = [403, 'wrong_credentials'];
const standingOf = async ({ id }, { token } = {}) =>
  (await server.call('POST', '/auth/standing', { accountId: id, token })).body.standing;
const isAsked = async (user) => (await user.call('GET', '/auth/pending')).body.recoveryCode;

test('a new password ends every other sign-in, and can be repeated after a lost reply', async () => {
  const user = await server.signUp();
  const others = [await signInAgain(server, user), await pairNewWatch(server, user)];
  const change = (password) => user.call('POST', '/auth/password', { password, newPassword: 'a new password' });
  assert.deepEqual(refusalOf(await change('a guess')), WRONG);
  assert.equal(await standingOf(user, others[0]), 'exists');

  for (const attempt of ['first', 'repeat']) assert.equal((await change(user.password)).status, 200, attempt);
  for (const other of others) assert.equal(await standingOf(user, other), 'ended');
  assert.equal((await others[0].call('GET', '/sync')).status, 401);
  assert.equal((await user.call('GET', '/sync')).status, 200);
  assert.equal((await server.call('POST', '/auth/signin', user)).status, 401);
  assert.ok((await signInAgain(server, { ...user, password: 'a new password' })).token);
});

test('the account asks until its latest recovery code is confirmed', async () => {
  const user = await server.signUp();
  const confirm = (recoveryCode) => user.call('POST', '/auth/recovery/confirm', { recoveryCode });
  assert.equal(await isAsked(user), true);
  await confirm(user.recoveryCode.toLowerCase());
  assert.equal(await isAsked(user), false);

  assert.deepEqual(refusalOf(await user.call('POST', '/auth/recovery', { password: 'a guess' })), WRONG);
  const { recoveryCode } = (await user.call('POST', '/auth/recovery', user)).body;
  assert.deepEqual([refusalOf(await confirm(user.recoveryCode)), await isAsked(user)], [WRONG, true]);
  await confirm(recoveryCode);
  assert.equal(await isAsked(user), false);

  assert.equal((await server.call('POST', '/auth/reset', user)).status, 401);
  const { token } = (await server.call('POST', '/auth/reset', { ...user, recoveryCode })).body;
  assert.equal(await isAsked(server.withToken(token)), true);
});

test('guesses at the password are counted across both calls that take it', async () => {
  const user = await server.signUp();
  for (let count = 0; count < 10; count++) await user.call('POST', '/auth/recovery', { password: 'a guess' });
  const change = await user.call('POST', '/auth/password', { ...user, newPassword: 'a new password' });
  assert.deepEqual(refusalOf(change), [429, 'rate_limited']);
});

test('the server says which sign-ins it ended and which accounts it deleted', async () => {
  const user = await server.signUp();
  const signedOut = await signInAgain(server, user);
  await signedOut.call('POST', '/auth/signout');
  assert.equal(await standingOf(user, signedOut), 'ended');
  assert.equal(await standingOf(user, { token: 'never issued' }), 'exists');

  ahead += 91 * DAY_MS;
  assert.equal(await standingOf(user, user), 'ended');
  const latest = await signInAgain(server, user);
  assert.equal(await standingOf(user, user), 'ended');

  await latest.call('DELETE', '/account', user);
  await server.signUp(user);
  assert.deepEqual([await standingOf(user, latest), await standingOf(user)], ['deleted', 'deleted']);
});
