import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refusalOf } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { WRONG_GUESSES, createGuessLimit } from './guessLimit.js';

let clock = Date.now();
const server = await startTestServer({ now: () => clock, env: { TRUST_PROXY: 'loopback' } });
after(server.close);

const times = (count, action) => Promise.all(Array.from({ length: count }, (_, index) => action(index)));
const signIn = (body, headers) => server.call('POST', '/auth/signin', body, headers);
const ELSEWHERE = { 'x-forwarded-for': '192.0.2.1' };

test('a burst of wrong passwords is cut off for that account and address, for 15 minutes', async () => {
  const [user, housemate] = [await server.signUp(), await server.signUp()];
  const replies = await times(15, () => signIn({ ...user, password: 'wrong' }));
  assert.equal(replies.filter(({ status }) => status === 401).length, WRONG_GUESSES.pair);

  const refused = await signIn(user);
  assert.deepEqual([...refusalOf(refused), refused.headers.get('retry-after')], [429, 'rate_limited', '900']);
  assert.equal((await signIn(housemate)).status, 200);
  assert.equal((await signIn(user, ELSEWHERE)).status, 200);
  assert.equal((await server.call('POST', '/auth/reset', user)).status, 200);
  clock += 15 * 60_000;
  assert.equal((await signIn(user)).status, 200);
});

test('right passwords are not counted, even all at once', async () => {
  const user = await server.signUp();
  for (const { status } of await times(15, () => signIn(user))) assert.equal(status, 200);
});

test('wrong recovery codes are limited, and X-Forwarded-For counts only with TRUST_PROXY', async (t) => {
  const direct = await startTestServer();
  t.after(direct.close);
  const user = await direct.signUp();
  await times(WRONG_GUESSES.pair, () => direct.call('POST', '/auth/reset', { ...user, recoveryCode: 'AAAA' }));
  assert.equal((await direct.call('POST', '/auth/reset', user, ELSEWHERE)).status, 429);
});

test('guesses spread over addresses or over accounts are limited too', async () => {
  const guess = createGuessLimit(() => 0);
  const wrong = (account, address) => guess({ account, address }, () => false);
  await times(WRONG_GUESSES.account, (index) => wrong('ann', `address${index}`));
  await assert.rejects(wrong('ann', 'fresh'), { code: 'rate_limited' });
  await times(WRONG_GUESSES.address, (index) => wrong(`account${index}`, 'busy'));
  await assert.rejects(wrong('fresh', 'busy'), { code: 'rate_limited' });
  assert.equal(await wrong('fresh', 'fresh'), false);
});
