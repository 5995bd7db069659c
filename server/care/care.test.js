// What only the real server does. The rules themselves are in test/contract/care.test.js.
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { DAY_MS } from '#src/core/days.js';
import { refusalOf } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { WRONG_GUESSES } from '../auth/guessLimit.js';
import { INVITES_AN_HOUR } from './invites.js';

describe('care invites', () => {
  let server;
  let ahead = 0;
  before(async () => (server = await startTestServer({ env: { LOG_LEVEL: 'debug' }, now: () => Date.now() + ahead })));
  after(() => server.close());

  const signUps = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
  const invite = async (carer) => (await carer.call('POST', '/care/invites', { metrics: ['steps'] })).body;
  const accept = (user, code) => user.call('POST', '/care/accept', { code, metrics: ['steps'] });
  const membersOf = async (carer) => (await carer.call('GET', '/care/members')).body.members;

  it('lets exactly one of many simultaneous answers through', async () => {
    const [carer, ...others] = await signUps(9);
    for (let round = 0; round < 5; round += 1) {
      const { id, code } = await invite(carer);
      const replies = await Promise.all(others.map((user) => accept(user, code)));
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...Array(7).fill(410)]);
      const winner = others[replies.findIndex(({ status }) => status === 200)];
      assert.equal((await carer.call('GET', `/care/members/${id}`)).body.email, winner.email);
    }
  });

  it('keeps one link when a member accepts several invites of one carer at once', async () => {
    const [carer, member] = await signUps(2);
    const invites = await Promise.all(Array.from({ length: 6 }, () => invite(carer)));
    const replies = await Promise.all(invites.map(({ code }) => accept(member, code)));
    assert.ok(replies.every(({ status }) => status === 200));
    assert.equal((await membersOf(carer)).length, 1);
  });

  it('never lets a simultaneous accept or change undo a revoke', async () => {
    const [carer, member] = await signUps(2);
    for (let round = 0; round < 10; round += 1) {
      const { id, code } = await invite(carer);
      if (round % 2) await accept(member, code);
      const [revoked] = await Promise.all([
        carer.call('POST', `/care/${id}/revoke`),
        round % 2 ? member.call('PUT', `/care/${id}/metrics`, { metrics: ['water'] }) : accept(member, code),
      ]);
      assert.equal(revoked.status, 200);
      assert.deepEqual(await membersOf(carer), []);
    }
  });

  it('keeps codes out of the database and the log, and replies out of caches', async () => {
    const [carer, member] = await signUps(2);
    const { id, code } = await invite(carer);
    assert.match(code, /^(\w{4}-){3}\w{4}$/);
    await fetch(`${server.url}/invite/${code}`).then((page) => page.text());
    await accept(member, code);
    await accept(member, code);
    const kept = JSON.stringify([await server.db.selectFrom('care_links').selectAll().execute(), server.logs]);
    assert.ok(kept.includes(id) && kept.includes('/api/care/accept'));
    assert.ok(!kept.replaceAll('-', '').includes(code.replaceAll('-', '')));
    assert.equal((await carer.call('GET', `/care/members/${id}`)).headers.get('cache-control'), 'no-store');
  });

  it('counts wrong codes across preview, accept and decline, and relents later', async () => {
    const [carer, guesser] = await signUps(2);
    const { code } = await invite(carer);
    for (let count = 0; count < WRONG_GUESSES.pair; count += 1) {
      const path = `/care/${['preview', 'accept', 'decline'][count % 3]}`;
      const reply = await guesser.call('POST', path, { code: `WRONG${count}`, metrics: [] });
      assert.deepEqual(refusalOf(reply), [404, 'invite_unknown']);
    }
    assert.deepEqual(refusalOf(await accept(guesser, code)), [429, 'rate_limited']);
    ahead += DAY_MS;
    assert.equal((await accept(guesser, code)).status, 200);
  });

  it('limits how fast invites are made', async () => {
    const carer = await server.signUp();
    for (let count = 0; count < INVITES_AN_HOUR; count += 1) {
      assert.equal((await carer.call('POST', `/care/${(await invite(carer)).id}/revoke`)).status, 200);
    }
    assert.equal((await invite(carer)).error, 'rate_limited');
  });

  it('forgets old unused invites, and never an accepted one', async () => {
    const [carer, member] = await signUps(2);
    const [, used] = [await invite(carer), await invite(carer)];
    await accept(member, used.code);
    // In two steps, since an unused session ends after 90 days.
    ahead += 50 * DAY_MS;
    await membersOf(carer);
    ahead += 50 * DAY_MS;
    const fresh = await invite(carer);
    const { asCarer } = (await carer.call('GET', '/care/links')).body;
    assert.deepEqual(
      asCarer.map(({ id }) => id),
      [used.id, fresh.id],
    );
  });
});
