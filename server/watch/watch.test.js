import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS } from '#src/core/days.js';
import { refusalOf } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { WRONG_GUESSES } from '../auth/guessLimit.js';

let ahead = 0;
const server = await startTestServer({ now: () => Date.now() + ahead });
after(server.close);

const codeFor = async (secret) => (await server.call('POST', '/auth/watch/code', { secret })).body.code;
const pair = (phone, code) => phone.call('POST', '/auth/watch/pair', { code });

test('wrong codes run out, and then even the right one is refused', async () => {
  const phone = await server.signUp();
  const code = await codeFor(randomUUID());
  for (let count = 0; count < WRONG_GUESSES.pair; count++) {
    assert.deepEqual(refusalOf(await pair(phone, '0000-0000')), [404, 'wrong_watch_code']);
  }
  assert.deepEqual(refusalOf(await pair(phone, code)), [429, 'rate_limited']);
});

test('of two accounts that send one code at once, one gets the watch', async () => {
  const phones = [await server.signUp(), await server.signUp()];
  const code = await codeFor(randomUUID());
  const replies = await Promise.all(phones.map((phone) => pair(phone, code)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 404]);
});

test('neither code nor secret is stored, and a short secret is refused', async () => {
  const secret = randomUUID();
  await pair(await server.signUp(), await codeFor(secret));
  const code = await codeFor(secret);
  const tables = ['watches', 'watch_codes', 'sessions'].map((name) => server.db.selectFrom(name).selectAll().execute());
  const stored = JSON.stringify(await Promise.all(tables));
  for (const text of [secret, code, code.replace('-', '')]) assert.ok(!stored.includes(text));
  assert.deepEqual(refusalOf(await server.call('POST', '/auth/watch/code', { secret: 'a' })), [400, 'invalid_input']);
});

test('a pairing outlasts its tokens', async () => {
  const [phone, secret] = [await server.signUp(), randomUUID()];
  await pair(phone, await codeFor(secret));
  ahead += 400 * DAY_MS;
  await server.call('POST', '/auth/signin', { email: phone.email, password: phone.password });
  assert.equal((await server.call('POST', '/auth/watch/token', { secret })).body.accountId, phone.id);
});
