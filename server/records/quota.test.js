import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { editWrite } from '../../src/core/records/edits.js';
import { experimentWrite, idsOf, manyWrites, messageWrite, refusalOf, waterWrite } from '../../test/support/records.js';
import { startTestServer } from '../../test/support/server.js';
import { historyUpTo } from '../../test/support/thoroughUser.js';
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
  const rowsOf = (table) => roomy.db.selectFrom(table).selectAll().where('user_id', '=', user.id).execute();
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
    const weights = [...(await rowsOf('records')).map(weightOf), (await rowsOf('commits')).length * COMMIT_BYTES];
    const counted = await roomy.db.selectFrom('users').select('stored_bytes').where('id', '=', user.id).execute();
    assert.deepEqual(counted, [{ stored_bytes: weights.reduce((sum, weight) => sum + weight) }]);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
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
