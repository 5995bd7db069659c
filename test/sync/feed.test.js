import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { dailyReadings } from '#src/core/dailyValues.js';
import { DAY_MS } from '#src/core/days.js';
import { FEED_LIMITS } from '#src/core/feed/items.js';
import { createBackend } from '#src/services/backend/client.js';
import { createFileHealthStore } from '#src/services/health/healthStore.js';
import { planImport, planUndo } from '#src/services/health/takeIn.js';
import { openDevice } from '../support/device.js';
import { connectFeed, drinkRecord, stepTotal, utcAt, webhookPost } from '../support/feedPosts.js';
import { refusalOf, stepsWrite } from '../support/records.js';
import { startTestServer } from '../support/server.js';
import { dropExpiredDays } from '#server/feed/keptDays.js';

const DAY = '2026-03-09';
const NOW = utcAt('2026-03-10', '12:00');

let server;
before(async () => (server = await startTestServer({ now: () => Date.parse(NOW), env: { LOG_LEVEL: 'debug' } })));
after(() => server.close());

async function connected() {
  const user = await server.signUp();
  const live = async () => (await user.syncAll()).records.filter(({ deleted }) => !deleted);
  return {
    user,
    live,
    sender: await connectFeed(user),
    valueOf: async (metric, date = DAY) => dailyReadings(await live())[metric][date]?.value,
    told: async () => (await live()).find(({ id }) => id === 'feed')?.data.feed,
    rowsOf: (table) => server.db.selectFrom(table).selectAll().where('user_id', '=', user.id).execute(),
  };
}

test('posted days come through sync, and a repeat writes nothing', async () => {
  const { user, sender, valueOf, told } = await connected();
  const { status, body } = await sender.post({ date: DAY, steps: '8412', sleep: 452 });
  assert.deepEqual([status, body.changed, body.kinds], [200, 2, ['steps', 'sleep']]);
  assert.deepEqual([await valueOf('steps'), await valueOf('sleep', '2026-03-08')], [8412, 452]);
  assert.deepEqual(await told(), { since: NOW, lastPostAt: NOW });
  const { cursor } = await user.syncAll();
  await sender.post({ date: DAY, steps: '8412', sleep: 452 });
  assert.equal((await user.syncAll()).cursor, cursor);
});

test('parts that arrive at once are all counted', async () => {
  const { sender, valueOf } = await connected();
  const part = (_, index) => webhookPost(NOW, { hydration: [drinkRecord(`d${index}`, utcAt(DAY, '10:00'), 0.1)] });
  await Promise.all(Array.from({ length: 8 }, part).map(sender.post));
  assert.equal(await valueOf('water'), 800);
});

test('the key only posts, is stored hashed, and ends on replacement, a reset, Disconnect and deletion', async () => {
  const { user, sender, valueOf, told, rowsOf } = await connected();
  const statusOf = async (client) => (await client.post({ date: DAY, steps: 5000 })).status;
  for (const { method, url } of server.app.routeList.filter(({ access }) => !access.includes('public'))) {
    if (url !== '/api/feed') assert.equal((await sender.call(method, url.slice(4))).status, 403, url);
  }
  assert.ok(!JSON.stringify([await rowsOf('sessions'), await rowsOf('feeds')]).includes(sender.token));

  const second = await connectFeed(user);
  assert.deepEqual([await statusOf(sender), await statusOf(second)], [401, 200]);
  assert.match((await sender.post({})).body.message, /Authorization: Bearer/);
  await user.call('DELETE', '/feed/key');
  assert.deepEqual([await statusOf(second), await valueOf('steps'), await told()], [401, 5000, undefined]);
  assert.deepEqual(await rowsOf('feed_days'), []);

  const [third, password] = [await connectFeed(user), 'another password'];
  const { email, recoveryCode } = user;
  const owner = user.withToken(
    (await server.call('POST', '/auth/reset', { email, recoveryCode, password })).body.token,
  );
  assert.deepEqual([await statusOf(third), (await owner.call('GET', '/feed/key')).body.connected], [401, false]);
  assert.ok((await owner.syncAll()).records.some(({ data }) => data.feed?.keyEnded));
  const fourth = await connectFeed(owner);
  await owner.call('DELETE', '/account', { password });
  assert.equal(await statusOf(fourth), 401);
});

test('nothing is kept or logged of types that the app does not use, and samples go after their days', async () => {
  const { user, sender, valueOf, rowsOf } = await connected();
  const storedBytes = async () =>
    (await server.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst()).stored_bytes;
  await sender.post(
    webhookPost(NOW, {
      steps: [stepTotal(DAY, 7000)],
      blood_pressure: [{ systolic: 187.25, diastolic: 91, time: NOW, metadata: { id: 'pressure-reading' } }],
      deleted: [{ type: 'menstruation_flow', id: 'cycle-entry' }],
    }),
  );
  const everything = JSON.stringify([
    ...(await Promise.all(['feeds', 'feed_days', 'records'].map(rowsOf))),
    server.logs,
  ]);
  assert.doesNotMatch(everything, /187\.25|pressure|menstruation|cycle-entry/);

  const withSamples = await storedBytes();
  await dropExpiredDays(server.db, Date.parse(NOW) + (FEED_LIMITS.keptDays - 1) * DAY_MS);
  assert.equal((await rowsOf('feed_days')).length, 1);
  await dropExpiredDays(server.db, Date.parse(NOW) + FEED_LIMITS.keptDays * DAY_MS);
  assert.deepEqual([await rowsOf('feed_days'), await valueOf('steps')], [[], 7000]);
  assert.ok((await storedBytes()) < withSamples);
});

test('a file and the feed do not double a day, an undo leaves the feed’s value, and a typed one wins', async () => {
  const { user, sender, valueOf } = await connected();
  const { store, sync } = await openDevice({ backend: createBackend({ address: server.url, token: user.token }) });
  await sender.post({ date: DAY, steps: 8000 });
  await sync();
  const healthStore = createFileHealthStore({ days: { [DAY]: { steps: 8100 } }, sources: { [DAY]: { steps: 'CSV' } } });
  const { writes } = await planImport({ healthStore, store, name: 'days.csv', from: DAY, to: DAY });
  await store.save(writes).then(sync);
  assert.equal(await valueOf('steps'), 8100);
  await store.save(await planUndo({ store, run: writes[0] })).then(sync);
  assert.equal(await valueOf('steps'), 8000);
  await store.save([stepsWrite(DAY, 3000)]).then(sync);
  await sender.post({ date: DAY, steps: 8200 });
  assert.equal(await valueOf('steps'), 3000);
});

test('a value or workout that the user deleted does not come back with a repeat', async () => {
  const { user, sender, live } = await connected();
  const exercise = [{ type: '79', start_time: utcAt(DAY, '10:00'), end_time: utcAt(DAY, '11:00') }];
  const post = (timestamp) => sender.post(webhookPost(timestamp, { steps: [stepTotal(DAY, 7000)], exercise }));
  const dated = async () => (await live()).filter(({ data }) => data.date);
  await post(utcAt('2026-03-10', '08:00'));
  assert.equal((await dated()).length, 2);
  await user.putMany((await dated()).map(({ updatedAt, ...record }) => ({ ...record, deleted: true })));
  await post(NOW);
  assert.deepEqual(await dated(), []);
});

test('days follow the zone that the app last gave', async () => {
  const { user, sender, valueOf } = await connected();
  assert.equal((await user.call('PUT', '/feed/zone', { timeZone: 'Mars/Olympus' })).status, 400);
  await user.call('PUT', '/feed/zone', { timeZone: 'America/Los_Angeles' });
  await sender.post(webhookPost(NOW, { hydration: [drinkRecord('a', '2026-03-10T05:00:00Z', 0.3)] }));
  assert.equal(await valueOf('water'), 300);
});

test('a refusal says why, to the sender and to the app', async () => {
  const { user, sender } = await connected();
  const send = async (body) => {
    const reply = await fetch(`${server.url}/api/feed`, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${sender.token}` },
    });
    return [reply.status, (await reply.json()).message];
  };
  assert.match((await send('date,steps\n2026-03-09,1')).join(), /^400,The body is not JSON/);
  assert.match((await send('{"hello":1}')).join(), /^400,Expected the JSON of HC Webhook/);
  assert.deepEqual(await send(`{"date":"${DAY}","steps":"many"}`), [400, '"steps" is not a number.']);
  assert.equal((await user.call('GET', '/feed/key')).body.lastPost.refusal, '"steps" is not a number.');
  assert.deepEqual(refusalOf(await sender.post(JSON.parse('['.repeat(99) + ']'.repeat(99)))), [400, 'invalid_input']);
});
