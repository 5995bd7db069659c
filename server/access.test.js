// Every route, called by everyone who is not the member, and aimed at the member's data wherever it can be.
// A new route fails here until it has a row in ROUTES.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { TEST_PASSWORD, startTestServer } from '#test/support/server.js';

const NOW = Date.parse('2026-03-11T12:00:00Z');
const TODAY = '2026-03-11';
const LAST_WEEK = '2026-03-04';
// Any folder with a page stands in for the built apps.
const PAGES = fileURLToPath(new URL('../public', import.meta.url));
const STAMP = new Date(NOW).toISOString();

// The member shares today's steps and nothing else. Replies are searched for these, however they group the digits.
const SHARED = { value: 43_219, pattern: /(?<![\w.])43\D?219(?!\w)/ };
const PRIVATE = { value: 27_613, habit: 'Quietly juggling', pattern: /(?<![\w.])27\D?613(?!\w)|Quietly juggling/ };

const typed = (metric, date, value) => ({ type: 'correction', id: `${metric}_${date}`, data: { date, metric, value } });
const HABIT = { habit: PRIVATE.habit, targetMetric: 'water', startDate: LAST_WEEK, status: 'active' };
const MEMBER_RECORDS = [
  typed('steps', TODAY, SHARED.value),
  typed('water', TODAY, PRIVATE.value),
  typed('steps', LAST_WEEK, PRIVATE.value),
  { type: 'experiment', id: 'habit', data: HABIT },
];
const OVERWRITE = { ...typed('water', TODAY, 1), updatedAt: new Date(NOW + 1000).toISOString() };

// Statuses, in this order. The watch is the member's. The member comes last, to prove that the request itself is sound.
const CALLERS = ['nobody', 'stranger', 'revoked', 'watch', 'carer', 'member'];
const anyone = (status) => CALLERS.map(() => status);
const phones = (status) => [401, status, status, 403, status, status];

const newSecret = () => randomUUID();
const spentCode = ({ code }) => ({ code, metrics: ['water'] });

/**
 * 'METHOD url' → `statuses`, and where needed the `path` and `body`, which may be functions of the family.
 * `carerSees` marks a reply that holds the shared value, and `carerEnds` a call by which the carer ends the link.
 */
const ROUTES = {
  'GET /*': { path: '/', statuses: anyone(200) },
  'GET /watch': { statuses: anyone(200) },
  'GET /watch/*': { path: '/watch/workout', statuses: anyone(200) },
  'GET /api/openapi.json': { statuses: anyone(200) },

  'POST /api/auth/signup': {
    body: ({ member }) => ({ email: member.email, password: 'another password' }),
    statuses: anyone(409),
  },
  'POST /api/auth/signin': {
    body: ({ member }) => ({ email: member.email, password: 'a wrong password' }),
    statuses: anyone(401),
  },
  'POST /api/auth/reset': {
    body: ({ member, carer }) => ({
      email: member.email,
      recoveryCode: carer.recoveryCode,
      password: 'a new password',
    }),
    statuses: anyone(401),
  },
  'POST /api/auth/standing': { body: ({ stranger }) => ({ accountId: stranger.id }), statuses: anyone(200) },
  'POST /api/auth/password': { body: { password: TEST_PASSWORD, newPassword: 'a new one' }, statuses: phones(200) },
  'POST /api/auth/recovery': { body: { password: TEST_PASSWORD }, statuses: phones(200) },
  'POST /api/auth/recovery/confirm': {
    body: ({ member }) => ({ recoveryCode: member.recoveryCode }),
    statuses: [401, 403, 403, 403, 403, 200],
  },
  'GET /api/auth/pending': { statuses: phones(200) },
  'POST /api/auth/signout': { statuses: phones(200) },
  'DELETE /api/account': { body: { password: TEST_PASSWORD }, statuses: phones(200), carerEnds: true },

  'GET /api/sync': { statuses: phones(200) },
  'PUT /api/records/:type/:id': {
    path: `/api/records/${OVERWRITE.type}/${OVERWRITE.id}`,
    body: OVERWRITE,
    statuses: phones(200),
  },
  'POST /api/records/batch': { body: { records: [OVERWRITE] }, statuses: [401, 200, 200, 200, 200, 200] },

  'GET /api/meals/analysis': { statuses: phones(200) },
  // This server has no model, which it says only to those who may ask.
  'POST /api/meals/analyse': { body: { inputType: 'photo', media: '' }, statuses: phones(409) },
  'POST /api/coach/messages': {
    body: { id: 'asked', question: 'How were my steps and water?', today: TODAY },
    statuses: phones(200),
  },
  'GET /api/reports': { statuses: phones(200) },

  'POST /api/care/invites': { body: { metrics: ['steps'] }, statuses: phones(200) },
  'POST /api/care/check': { body: spentCode, statuses: anyone(410) },
  'POST /api/care/preview': { body: spentCode, statuses: phones(410) },
  'POST /api/care/accept': { body: spentCode, statuses: phones(410) },
  'POST /api/care/decline': { body: spentCode, statuses: phones(410) },
  'GET /api/care/links': { statuses: phones(200) },
  'GET /api/care/members': { statuses: phones(200), carerSees: true },
  'GET /api/care/members/:id': { statuses: [401, 404, 404, 403, 200, 404], carerSees: true },
  'PUT /api/care/:id/metrics': { body: { metrics: ['water'] }, statuses: [401, 404, 404, 403, 404, 200] },
  'POST /api/care/:id/revoke': { statuses: [401, 404, 404, 403, 200, 200], carerEnds: true },
  'PUT /api/care/clock': { body: { utcOffsetMin: 840 }, statuses: phones(200) },

  'POST /api/auth/watch/code': { body: () => ({ secret: newSecret() }), statuses: anyone(200) },
  'POST /api/auth/watch/token': { body: () => ({ secret: newSecret() }), statuses: anyone(200) },
  'POST /api/auth/watch/pair': { body: ({ watchCode }) => ({ code: watchCode }), statuses: phones(404) },
  'GET /api/auth/watch': { statuses: phones(200) },
  'POST /api/auth/watch/disconnect': { statuses: phones(200) },
  'POST /api/auth/watch/reconnect': { statuses: [401, 404, 404, 403, 404, 200] },
  'DELETE /api/auth/watch': { statuses: phones(200) },
  'POST /api/feed/key': { body: { timeZone: 'UTC' }, statuses: phones(200) },
  'GET /api/feed/key': { statuses: phones(200) },
  'DELETE /api/feed/key': { statuses: phones(200) },
  'PUT /api/feed/zone': { body: { timeZone: 'UTC' }, statuses: phones(200) },
  'POST /api/feed': { body: { date: TODAY, water: 1 }, statuses: [401, 403, 403, 403, 403, 403] },
  'GET /api/watch/score': { path: `/api/watch/score?date=${TODAY}`, statuses: [401, 403, 403, 200, 403, 403] },
};

async function replyOf(client, ...request) {
  const { status, body } = await client.call(...request);
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

async function follow(carer, member) {
  const { id, code } = await replyOf(carer, 'POST', '/care/invites', { metrics: ['steps', 'water'] });
  await replyOf(member, 'POST', '/care/accept', { code, metrics: ['steps'] });
  return { id, code };
}

async function makeFamily(server) {
  const [member, carer, revoked, stranger] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const results = await member.putMany(MEMBER_RECORDS.map((record) => ({ ...record, updatedAt: STAMP })));
  assert.ok(results.every(({ record }) => record));
  const ended = await follow(revoked, member);
  await replyOf(member, 'POST', `/care/${ended.id}/revoke`);

  const secret = newSecret();
  const { code: watchCode } = await replyOf(server, 'POST', '/auth/watch/code', { secret });
  await replyOf(member, 'POST', '/auth/watch/pair', { code: watchCode });
  const watch = server.withToken((await replyOf(server, 'POST', '/auth/watch/token', { secret })).token);
  return { nobody: {}, stranger, revoked, watch, carer, member, watchCode, ended, ...(await follow(carer, member)) };
}

describe('access to every route', () => {
  let server;
  before(async () => (server = await startTestServer({ env: { WEB_DIR: PAGES, WATCH_DIR: PAGES }, now: () => NOW })));
  after(() => server.close());

  async function send(route, { token }, family, linkId = family.id) {
    const [method, url] = route.split(' ');
    const { path = url.replace(':id', linkId), body } = ROUTES[route];
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(typeof body === 'function' ? body(family) : body),
    });
    return { status: response.status, text: await response.text() };
  }

  const stateOf = async ({ member, watch }) => ({
    records: (await member.syncAll()).records,
    pairing: await replyOf(member, 'GET', '/auth/watch'),
    score: await replyOf(watch, 'GET', `/watch/score?date=${TODAY}`),
    links: await server.db
      .selectFrom('care_links')
      .selectAll()
      .where('member_id', '=', member.id)
      .where('status', '=', 'active')
      .execute(),
  });

  it('lists exactly the routes that the server has', () => {
    const served = server.app.routeList.map(({ method, url }) => `${method} ${url}`);
    const unlisted = served.filter((route) => !(route in ROUTES));
    const gone = Object.keys(ROUTES).filter((route) => !served.includes(route));
    assert.deepEqual({ unlisted, gone }, { unlisted: [], gone: [] });
  });

  it('finds its markers where they may be', async () => {
    const family = await makeFamily(server);
    const { text } = await send('GET /api/sync', family.member, family);
    assert.match(text, SHARED.pattern);
    assert.match(text, PRIVATE.pattern);
  });

  it('gives a revoked carer nothing through their own old link', async () => {
    const family = await makeFamily(server);
    for (const route of ['GET /api/care/members/:id', 'PUT /api/care/:id/metrics']) {
      assert.equal((await send(route, family.revoked, family, family.ended.id)).status, 404, route);
    }
  });

  for (const [route, { statuses, carerSees = false, carerEnds = false }] of Object.entries(ROUTES)) {
    it(route, async () => {
      const family = await makeFamily(server);
      const untouched = await stateOf(family);
      for (const [index, caller] of CALLERS.entries()) {
        const { status, text } = await send(route, family[caller], family);
        assert.equal(status, statuses[index], `${caller} got ${status}: ${text.slice(0, 200)}`);
        if (caller === 'member') continue;

        const mayLook = caller === 'carer' && carerSees;
        assert.doesNotMatch(text, PRIVATE.pattern, `${caller} saw private data`);
        assert.equal(SHARED.pattern.test(text), mayLook, `what ${caller} saw of the shared value`);
        assert.equal(text.includes(family.member.email), mayLook, `what ${caller} saw of the member's address`);
        assert.ok(!text.includes(family.member.id), `${caller} saw the member's id`);
        const state = await stateOf(family);
        const allowed = caller === 'carer' && carerEnds ? { ...untouched, links: [] } : untouched;
        assert.deepEqual(state, allowed, `${caller} changed something of the member's`);
      }
    });
  }
});
