import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { manyWrites } from '#test/support/records.js';
import { spawnServer } from '#test/support/server.js';
import { connectToRead } from '../db/open.js';

const BATCHES = 15;

test('a deletion holds nobody up, frees the address at once, and is finished after a crash', async (t) => {
  const server = await spawnServer();
  const db = connectToRead(server.env);
  t.after(() => db.destroy().then(server.close));
  const [user, carer] = [await server.signUp(), await server.signUp()];
  const { body: invite } = await carer.call('POST', '/care/invites', { metrics: ['water'] });
  await user.call('POST', '/care/accept', { code: invite.code, metrics: ['water'] });
  for (let batch = 0; batch < BATCHES; batch++) await user.putMany(manyWrites(1000, `b${batch}_`));
  const countOf = async (table, column) =>
    (await db.selectFrom(table).select(db.fn.countAll().as('count')).where(column, '=', user.id).execute())[0].count;

  user.call('DELETE', '/account', user).catch(() => {});
  while ((await countOf('records', 'user_id')) === BATCHES * 1000) await sleep(2);
  assert.deepEqual((await carer.call('GET', '/care/members')).body.members, []);
  await server.kill();
  assert.ok((await countOf('records', 'user_id')) > 0, 'The other account was answered before the rows were gone');

  await server.restart();
  assert.equal((await user.call('GET', '/sync')).status, 401);
  assert.equal((await server.call('POST', '/auth/signin', user)).status, 401);
  const successor = await server.signUp(user);
  await successor.putMany(manyWrites(1));
  while (await countOf('users', 'id')) await sleep(20);
  assert.equal(await countOf('records', 'user_id'), 0);
  assert.equal((await successor.syncAll()).records.length, 1);
});
