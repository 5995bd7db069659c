// These check order, not time. The waits themselves are measured by `npm run bench -- sync`.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { manyWrites, refusalOf, waterWrite } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { stallUpload } from '#test/support/stalledUpload.js';
import { onPostgres } from '#test/support/storage.js';

const server = await startTestServer();
after(server.close);

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const statusOfSync = async (user) => (await user.call('GET', '/sync')).status;

async function until(check) {
  while (!(await check())) await sleep(10);
}

test("another account's sync gets in between batches that were sent at once", async () => {
  const [busy, other] = [await server.signUp(), await server.signUp()];
  let unanswered = 30;
  const batches = times(30, (index) => busy.putMany(manyWrites(300, `b${index}_`)).then(() => (unanswered -= 1)));
  await Promise.race(batches);
  await other.syncAll();
  assert.ok(unanswered >= 15, `${unanswered} were left`);
  await Promise.all(batches);
  assert.equal((await busy.syncAll()).records.length, 9000);
});

test('an account whose writes wait for a lock takes one connection', { skip: !onPostgres }, async () => {
  const [busy, other] = [await server.signUp(), await server.signUp()];
  const waiting = sql`select count(*) as count from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const countWaiting = async () => (await waiting.execute(server.db)).rows[0].count;
  let writes;
  await server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').where('id', '=', busy.id).forUpdate().execute();
    writes = Promise.all(times(30, (index) => busy.putMany([waterWrite(`w${index}`)])));
    await until(countWaiting);
    assert.equal(await statusOfSync(other), 200);
    assert.equal(await countWaiting(), 1);
  });
  await writes;
});

test("a stalled upload holds up none of its account's other devices", async () => {
  const user = await server.signUp();
  const upload = await stallUpload(server, user);
  assert.ok((await user.putMany([waterWrite('a')]))[0].record);
  upload.destroy();
});

test('too many open uploads are refused for that account alone, until they end', async () => {
  const [busy, other] = [await server.signUp(), await server.signUp()];
  const uploads = await Promise.all(times(64, () => stallUpload(server, busy, 3.75 * 2 ** 20)));
  await until(async () => (await statusOfSync(busy)) === 429);
  assert.equal(await statusOfSync(other), 200);
  uploads.forEach((upload) => upload.destroy());
  await until(async () => (await statusOfSync(busy)) === 200);
});

test('large records are written, and written over, in several transactions', async () => {
  const user = await server.signUp();
  const commits = async () =>
    (await server.db.selectFrom('commits').selectAll().where('user_id', '=', user.id).execute()).length;
  await user.putMany(manyWrites(1000));
  assert.equal(await commits(), 1);
  await user.putMany(times(50, (index) => waterWrite(`large${index}`, { more: 'x'.repeat(60_000) })));
  assert.equal(await commits(), 8);
  await user.putMany(times(50, (index) => ({ type: 'intakeLog', id: `large${index}`, deleted: true })));
  assert.equal(await commits(), 15);
  await server.db.updateTable('users').set({ stored_bytes: 1e7 }).where('id', '=', user.id).execute();
  await user.putMany(manyWrites(1000, 'later'));
  assert.equal(await commits(), 18);
});

test('a body whose shape would take long is refused before it is parsed', async () => {
  const user = await server.signUp();
  const withOwnField = times(3000, (index) => ({ [`field${index}`]: 0 }));
  const cases = [
    ['/records/batch', { records: [withOwnField] }, /different fields/],
    ['/records/batch', { records: [times(500_000, () => 0)] }, /values/],
    ['/care/invites', { metrics: times(100_000, () => 0) }, /values/],
  ];
  for (const [path, body, cause] of cases) {
    const reply = await user.call('POST', path, body);
    assert.deepEqual(refusalOf(reply), [413, 'too_large']);
    assert.match(reply.body.message, cause);
  }
});

test("the coach, reports, carers and the watch read no records on the server's own thread", async (t) => {
  const [member, carer] = [await server.signUp(), await server.signUp()];
  const today = new Date().toISOString().slice(0, 10);
  const { body: invite } = await carer.call('POST', '/care/invites', { metrics: ['water'] });
  await member.call('POST', '/care/accept', { code: invite.code, metrics: ['water'] });
  await member.putMany([waterWrite('old', { mark: 'seen' }), waterWrite('new', { date: today, mark: 'seen' })]);
  const watch = await server.watchOf(member);

  const parse = t.mock.method(JSON, 'parse');
  const replies = [
    await member.call('POST', '/coach/messages', { id: 'q', question: 'How much water today?', today }),
    await member.call('GET', '/reports'),
    await carer.call('GET', '/care/members'),
    await watch.call('GET', `/watch/score?date=${today}`),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200, 200],
  );
  assert.equal(replies[2].body.members[0].days[today].water, 250);
  assert.ok(!parse.mock.calls.some((call) => String(call.arguments[0]).includes('"mark":"seen"')));
});
