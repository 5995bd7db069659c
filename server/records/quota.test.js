import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { asRevoked, newInvite } from '#src/core/care/links.js';
import { editWrite } from '#src/core/records/edits.js';
import { experimentWrite, idsOf, manyWrites, messageWrite, refusalOf, waterWrite } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { historyUpTo } from '#test/support/thoroughUser.js';
import { openSnapshot } from '#test/released/snapshots.js';
import { MOST_SIGN_INS, issueSession } from '../auth/sessions.js';
import { ENDED_LINKS_KEPT } from '../care/invites.js';
import { insertLink } from '../care/linkTable.js';
import { readSettings } from '../settings.js';
import { HOLD_LIMITS } from './holds.js';
import { COMMIT_BYTES } from './quota.js';
import { weightOf } from './rows.js';

const server = await startTestServer({ env: { QUOTA_MB: '0.05' } });
const roomy = await startTestServer();
after(() => Promise.all([server.close(), roomy.close()]));

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const outcomes = (results) => results.map(({ error }) => error ?? 'stored');
const deletion = (type, id) => ({ type, id, deleted: true });

async function assertCounted({ db }, { id }) {
  const rowsOf = (table) => db.selectFrom(table).selectAll().where('user_id', '=', id).execute();
  const weights = [...(await rowsOf('records')).map(weightOf), (await rowsOf('commits')).length * COMMIT_BYTES];
  const counted = await db.selectFrom('users').select('stored_bytes').where('id', '=', id).execute();
  assert.deepEqual(counted, [{ stored_bytes: weights.reduce((sum, weight) => sum + weight) }]);
}

test('the default quota holds more than ten times what ten thorough years take', () => {
  const yearBytes = historyUpTo('2026-03-01', 365).reduce(
    (sum, record) => sum + weightOf({ body: JSON.stringify(record) }) + COMMIT_BYTES,
    0,
  );
  assert.ok(readSettings({}).QUOTA_MB * 1e6 > 100 * yearBytes);
});

test('a full account is refused more, and can still read, repeat, delete and so make room', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const writes = [messageWrite('large', 'x'.repeat(8000)), ...manyWrites(200)].map((write) => ({
    ...write,
    updatedAt: '2026-03-01T09:00:00Z',
  }));
  const first = outcomes(await user.putMany(writes));
  const stored = first.indexOf('quota_exceeded');
  assert.ok(stored > 50 && first.slice(stored).every((outcome) => outcome === 'quota_exceeded'));
  assert.deepEqual(idsOf((await user.syncAll()).records), idsOf(writes.slice(0, stored)));
  assert.deepEqual(outcomes(await user.putMany(writes)), first);

  const single = await user.put('intakeLog', 'more', waterWrite().data);
  assert.deepEqual(refusalOf(single), [507, 'quota_exceeded']);
  assert.match(single.body.message, /0.05 MB/);
  const question = { id: 'q', question: 'How did I sleep?', today: '2026-03-01' };
  assert.deepEqual(refusalOf(await user.call('POST', '/coach/messages', question)), [507, 'quota_exceeded']);
  assert.deepEqual(outcomes(await other.putMany(manyWrites(1))), ['stored']);

  const tidying = [deletion('intakeLog', 'neverStored'), deletion('coachMessage', 'large'), waterWrite('more')];
  assert.deepEqual(outcomes(await user.putMany(tidying)), ['quota_exceeded', 'stored', 'stored']);
  assert.equal((await user.call('DELETE', '/account', user)).status, 200);
});

test('the count of stored bytes follows any writes exactly', async () => {
  const user = await roomy.signUp();
  const write = fc
    .record({
      id: fc.constantFrom('a', 'b', 'c'),
      text: fc.string({ unit: 'binary' }),
      deleted: fc.boolean(),
      year: fc.integer({ min: 2020, max: 2120 }),
    })
    .map(({ id, text, deleted, year }) => ({
      ...messageWrite(id, text),
      deleted,
      updatedAt: `${year}-01-01T00:00:00Z`,
    }));
  const property = fc.asyncProperty(fc.array(write), async (writes) => {
    await user.putMany(writes);
    await assertCounted(roomy, user);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test('what 0.1.0 stored is counted', async (t) => {
  const snapshot = await openSnapshot('0.1.0');
  t.after(snapshot.close);
  await assertCounted(snapshot.server, snapshot.member);
});

test('a rival is found across the transactions of one batch', async () => {
  const user = await roomy.signUp();
  const results = await user.putMany(times(1000, (index) => experimentWrite(`e${index}`)));
  assert.deepEqual(idsOf(results.map(({ record }) => record).filter(({ data }) => data.status === 'active')), ['e0']);
});

test('experiments and their edits have limits, which leave other records and deleting alone', async () => {
  const user = await roomy.signUp();
  const first = experimentWrite('first');
  const edits = times(HOLD_LIMITS.editsOfOne + 1, (index) => editWrite(first, `aspect${index}`, { habit: 'Run' }));
  assert.deepEqual(outcomes(await user.putMany([first, ...edits])).slice(-2), ['stored', 'too_large']);

  const large = (id) => experimentWrite(id, { more: 'x'.repeat(60_000) });
  await user.putMany(times(60, (index) => large(`a${index}`)));
  assert.equal(outcomes(await user.putMany(times(30, (index) => large(`b${index}`)))).at(-1), 'too_large');
  const after = [experimentWrite('c'), waterWrite('w'), deletion('experiment', 'a0'), experimentWrite('d')];
  assert.deepEqual(outcomes(await user.putMany(after)), ['too_large', 'stored', 'stored', 'stored']);
});

test('sign-ins and ended invites do not pile up', async () => {
  const user = await roomy.signUp();
  const now = Date.now();
  const watch = await roomy.watchOf(user);
  await roomy.db.transaction().execute(async (trx) => {
    for (let count = 1; count <= MOST_SIGN_INS; count++) {
      await issueSession(trx, { userId: user.id, kind: 'phone', now: now + 60_000 + count });
    }
    for (let count = 0; count <= ENDED_LINKS_KEPT; count++) {
      await insertLink(
        trx,
        asRevoked(newInvite({ id: `old${count}`, carerId: user.id, metrics: [] }, now + count)),
        `hash${count}`,
      );
    }
  });
  assert.equal((await user.call('GET', '/sync')).status, 401);
  assert.equal((await watch.call('POST', '/records/batch', { records: [] })).status, 200);

  const device = roomy.withToken((await roomy.call('POST', '/auth/signin', user)).body.token);
  await device.call('POST', '/care/invites', { metrics: ['steps'] });
  const kept = idsOf(await roomy.db.selectFrom('care_links').select('id').where('carer_id', '=', user.id).execute());
  assert.deepEqual([kept.length, kept.includes('old0')], [ENDED_LINKS_KEPT + 1, false]);
});
