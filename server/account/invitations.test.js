import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { DAY_MS } from '#src/core/days.js';
import { refusalOf } from '#test/support/records.js';
import { SERVER_MAIN, TEST_PASSWORD, startTestServer } from '#test/support/server.js';
import { issueSignUpCode } from './invitations.js';

let clock = Date.now();
const server = await startTestServer({ env: { SIGN_UP: 'invited' }, now: () => clock });
after(server.close);

const signUp = (inviteCode, email = `${randomUUID()}@example.test`) =>
  server.call('POST', '/auth/signup', { email, password: TEST_PASSWORD, inviteCode });
const admitted = async (code) => server.withToken((await signUp(code)).body.token);
const newCarer = async () => admitted(await issueSignUpCode(server.db, clock));
const inviteFrom = async (carer) => (await carer.call('POST', '/care/invites', { metrics: ['steps'] })).body;
const UNUSABLE = [403, 'invite_unusable'];

test('even the first account needs a code, which the invite command gives', async () => {
  assert.deepEqual(refusalOf(await signUp()), [403, 'invite_needed']);
  assert.deepEqual(refusalOf(await signUp('AAAA-BBBB-CCCC-DDDD')), UNUSABLE);
  const { stdout } = await promisify(execFile)(process.execPath, [SERVER_MAIN, 'invite'], { env: server.env });
  const [code] = /\w{4}(-\w{4}){3}/.exec(stdout);
  assert.equal((await signUp(code.toLowerCase().replaceAll('-', ' '))).status, 200);
  assert.deepEqual(refusalOf(await signUp(code)), UNUSABLE);
});

test('a family invite lets in one relative, who can then answer it', async () => {
  const { code } = await inviteFrom(await newCarer());
  const replies = await Promise.all([signUp(code), signUp(code), signUp(code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 403, 403]);
  const relative = server.withToken(replies.find(({ body }) => body.token).body.token);
  assert.equal((await relative.call('POST', '/care/accept', { code, metrics: ['steps'] })).status, 200);
});

test('a taken address does not use a code up, and shows only to someone with a code', async () => {
  const email = 'taken@example.test';
  await signUp(await issueSignUpCode(server.db, clock), email);
  assert.deepEqual(refusalOf(await signUp('AAAA-BBBB-CCCC-DDDD', email)), UNUSABLE);
  const code = await issueSignUpCode(server.db, clock);
  assert.deepEqual(refusalOf(await signUp(code, email)), [409, 'email_taken']);
  assert.equal((await signUp(code)).status, 200);
});

test('a cancelled or expired invite lets nobody in', async () => {
  const carer = await newCarer();
  const [cancelled, old] = [await inviteFrom(carer), await inviteFrom(carer)];
  const oldCode = await issueSignUpCode(server.db, clock);
  await carer.call('POST', `/care/${cancelled.id}/revoke`);
  assert.deepEqual(refusalOf(await signUp(cancelled.code)), UNUSABLE);
  clock += 8 * DAY_MS;
  for (const code of [old.code, oldCode]) assert.deepEqual(refusalOf(await signUp(code)), UNUSABLE);
});
