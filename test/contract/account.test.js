import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBackend } from '#src/services/backend/client.js';
import { createFake } from '#src/services/backend/fake.js';
import { startTestServer } from '../support/server.js';
import { describeServer } from './backends.js';

describeServer('accounts', ({ connect, signUp }) => {
  test('signing in finds the account whatever the case of the email', async () => {
    const { email, password, account } = await signUp();
    assert.deepEqual((await connect().signIn({ email: ` ${email.toUpperCase()}`, password })).account, account);
  });

  test('a wrong password, a taken email and a short password each have their code', async () => {
    const { email, password } = await signUp();
    await assert.rejects(connect().signIn({ email, password: 'another password' }), { code: 'wrong_credentials' });
    await assert.rejects(connect().signUp({ email, password }), { code: 'email_taken', status: 409 });
    await assert.rejects(connect().signUp({ email: `b${email}`, password: 'short' }), { code: 'invalid_input' });
  });

  test('signing out ends the token, and the app is told', async () => {
    const { backend, token } = await signUp();
    await backend.signOut();
    let told = false;
    await assert.rejects(connect({ token, onUnauthorized: () => (told = true) }).changesSince(null), { status: 401 });
    assert.ok(told);
  });

  test('a recovery code sets a new password once, and ends other sessions', async () => {
    const { backend, email, recoveryCode } = await signUp();
    const reset = { email, recoveryCode, password: 'a brand new password' };
    await connect().resetPassword(reset);
    await assert.rejects(backend.changesSince(null), { code: 'unauthorized' });
    await assert.rejects(connect().resetPassword(reset), { code: 'wrong_credentials' });
    assert.ok((await connect().signIn({ email, password: reset.password })).token);
  });

  test('deleting the account needs its password', async () => {
    const { backend, email, password } = await signUp();
    await assert.rejects(backend.deleteAccount({ password: 'not the password' }), {
      code: 'wrong_credentials',
      status: 403,
    });
    await backend.deleteAccount({ password });
    await assert.rejects(connect().signIn({ email, password }), { code: 'wrong_credentials' });
  });
});

test('a stopped server and a fake told to fail look the same to the app', async () => {
  const stopped = await startTestServer();
  await stopped.close();
  const fake = createFake();
  fake.failWith({ code: 'unreachable' });
  for (const backend of [createBackend({ address: stopped.url }), fake.backend]) {
    await assert.rejects(backend.changesSince(null), { code: 'unreachable', status: 0 });
  }
});
