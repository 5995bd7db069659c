import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { FIRST_DAY, localDay, shiftDay } from '#src/core/days.js';
import { STARTING_GOALS } from '#src/core/goals.js';
import { PAIRING_CODE_MS } from '#src/core/watch/pairing.js';
import { describeServer } from './backends.js';

const today = localDay();
const record = (type, id, data) => ({ type, id, data, updatedAt: new Date().toISOString() });
const sample = (metric, date, value) => record('healthSample', metric, { metric, date, value, source: 'Test' });

describeServer('watch', ({ connect, signUp, moveClock }) => {
  function newWatch() {
    const secret = randomUUID();
    const ask = () => connect().watchToken(secret);
    return {
      secret,
      ask,
      showCode: async () => (await connect().watchCode(secret)).code,
      signIn: async () => connect({ token: (await ask()).token }),
    };
  }

  async function paired() {
    const [phone, watch] = [await signUp(), newWatch()];
    await phone.backend.pairWatch(await watch.showCode());
    return { phone, watch, wrist: await watch.signIn() };
  }

  const assertSignedOut = (wrist) => assert.rejects(wrist.watchScore(today), { code: 'unauthorized' });

  test('a code pairs once, however it is typed', async () => {
    const [phone, other, watch] = [await signUp(), await signUp(), newWatch()];
    assert.deepEqual(await phone.backend.watchStatus(), { status: 'unpaired', changedAt: null });
    const code = await watch.showCode();
    assert.deepEqual(await watch.ask(), { status: 'unpaired', codeHolds: true });
    assert.equal((await phone.backend.pairWatch(` ${code.toLowerCase().replace('-', ' ')}`)).status, 'connected');
    await assert.rejects(other.backend.pairWatch(code), { code: 'wrong_watch_code' });
    assert.equal((await watch.ask()).accountId, phone.account.id);
  });

  test('a code that has expired or been replaced pairs nothing', async () => {
    const [{ backend }, watch] = [await signUp(), newWatch()];
    const [replaced, expired] = [await watch.showCode(), await watch.showCode()];
    await assert.rejects(backend.pairWatch(replaced), { code: 'wrong_watch_code' });
    moveClock(PAIRING_CODE_MS);
    await assert.rejects(backend.pairWatch(expired), { code: 'wrong_watch_code' });
    assert.deepEqual(await watch.ask(), { status: 'unpaired', codeHolds: false });
  });

  test('the watch reads today’s score, language and units, and no history', async () => {
    const { phone, wrist } = await paired();
    assert.deepEqual(await wrist.watchScore(today), { date: today, total: null, locale: null, units: 'metric' });
    await phone.backend.putRecords([
      record('goals', FIRST_DAY, { ...STARTING_GOALS, from: FIRST_DAY, steps: 10_000 }),
      sample('sleep', shiftDay(today, -1), 480),
      sample('steps', today, 5000),
      sample('water', today, 2000),
      record('setting', 'locale', { locale: 'pl' }),
      record('setting', 'units', { units: 'imperial' }),
    ]);
    assert.deepEqual(await wrist.watchScore(today), { date: today, total: 85, locale: 'pl', units: 'imperial' });
    await assert.rejects(wrist.watchScore(shiftDay(today, -3)), { code: 'invalid_input' });
  });

  test('disconnect ends the token at once, and reconnect lets the same watch fetch a new one', async () => {
    const { phone, watch, wrist } = await paired();
    assert.equal((await phone.backend.disconnectWatch()).status, 'disconnected');
    await assertSignedOut(wrist);
    assert.deepEqual(await watch.ask(), { status: 'disconnected', codeHolds: false });
    assert.equal((await phone.backend.reconnectWatch()).status, 'connected');
    await assertSignedOut(wrist);
    assert.equal((await (await watch.signIn()).watchScore(today)).date, today);
  });

  test('a token whose reply was lost dies when the watch asks again, and a repeated reconnect harms nothing', async () => {
    const { phone, watch, wrist: lost } = await paired();
    const wrist = await watch.signIn();
    await phone.backend.reconnectWatch();
    await assertSignedOut(lost);
    assert.equal((await wrist.watchScore(today)).date, today);
  });

  test('the secret is no token, and the token cannot manage the pairing', async () => {
    const { watch, wrist } = await paired();
    await assertSignedOut(connect({ token: watch.secret }));
    for (const call of ['watchStatus', 'pairWatch', 'disconnectWatch', 'reconnectWatch', 'removeWatch']) {
      await assert.rejects(wrist[call]('ABCD-EFGH'), { code: 'forbidden' });
    }
  });

  const ENDINGS = {
    removal: ({ backend }) => backend.removeWatch(),
    'a password reset': ({ email, recoveryCode, password }) =>
      connect().resetPassword({ email, recoveryCode, password }),
    'deleting the account': ({ backend, password }) => backend.deleteAccount({ password }),
    'pairing another watch': async ({ backend }) => backend.pairWatch(await newWatch().showCode()),
  };
  for (const [name, end] of Object.entries(ENDINGS)) {
    test(`${name} leaves the watch no way back in`, async () => {
      const { phone, watch, wrist } = await paired();
      await end(phone);
      await assertSignedOut(wrist);
      assert.deepEqual(await watch.ask(), { status: 'unpaired', codeHolds: false });
    });
  }

  test('a watch that pairs with another account leaves the first', async () => {
    const { phone, watch, wrist } = await paired();
    const other = await signUp();
    await other.backend.pairWatch(await watch.showCode());
    await assertSignedOut(wrist);
    await assert.rejects(phone.backend.reconnectWatch(), { code: 'not_found' });
    assert.equal((await watch.ask()).accountId, other.account.id);
  });
});
