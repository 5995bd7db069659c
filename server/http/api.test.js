import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { refusalOf, waterWrite } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';
import { guardRoutes } from './access.js';
import { replyWithError } from './errors.js';
import { RATE_LIMIT_OPTIONS, limitRate } from './rateLimit.js';

const server = await startTestServer();
after(server.close);

/** An app with the same guards and database, open for a test's own routes. */
async function guardedApp() {
  const app = Fastify().decorate('db', server.db).decorate('now', Date.now).setErrorHandler(replyWithError);
  guardRoutes(app);
  await app.register(rateLimit, RATE_LIMIT_OPTIONS);
  const statusFor = async ({ token }, method = 'GET') =>
    (await app.inject({ method, url: '/', headers: { authorization: `Bearer ${token}` } })).statusCode;
  return { app, statusFor };
}

test('a route that declares nothing is for phones only', async () => {
  const { app, statusFor } = await guardedApp();
  app.get('/', () => 'private');
  const phone = await server.signUp();
  const callers = [phone, await server.watchOf(phone), { token: 'made-up' }, { token: '' }];
  for (const method of ['GET', 'HEAD']) {
    assert.deepEqual(await Promise.all(callers.map((caller) => statusFor(caller, method))), [200, 403, 401, 401]);
  }
  assert.deepEqual(app.routeList, [{ method: 'GET', url: '/', access: ['phone'] }]);
});

test('a mistyped access list stops the start', async () => {
  const { app } = await guardedApp();
  for (const access of ['public', ['tablet']])
    assert.throws(() => app.get('/', { config: { access } }, () => ''), /list/);
});

test('a rate limit counts for each user', async () => {
  const { app, statusFor } = await guardedApp();
  app.get('/', { config: { rateLimit: limitRate(1, 1) } }, () => 'ok');
  const [one, other] = [await server.signUp(), await server.signUp()];
  assert.deepEqual([await statusFor(one), await statusFor(one), await statusFor(other)], [200, 429, 200]);
});

test('bodies that cannot be read get the usual error', async () => {
  const { token } = await server.signUp();
  const deep = `{"updatedAt":"2026-03-01T00:00:00Z","data":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  const cases = [
    ['{"data":', 'application/json', 400, 'invalid_input'],
    ['{"__proto__":{}}', 'application/json', 400, 'invalid_input'],
    ['', 'application/json', 400, 'invalid_input'],
    [deep, 'application/json', 400, 'invalid_input'],
    ['<a/>', 'application/xml', 400, 'invalid_input'],
    [' '.repeat(2 ** 21), 'application/json', 413, 'too_large'],
  ];
  for (const [payload, type, ...expected] of cases) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const reply = await server.app.inject({ method: 'PUT', url: '/api/records/setting/a', headers, payload });
    assert.deepEqual([reply.statusCode, reply.json().error], expected);
  }
});

test('replies are not to be cached', async () => {
  const user = await server.signUp();
  assert.equal((await user.call('GET', '/sync')).headers.get('cache-control'), 'no-store');
});

test('OpenAPI lists every call with its access and input', async () => {
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const calls = server.app.routeList.filter(({ url }) => url.startsWith('/api/') && url !== '/api/openapi.json');
  for (const { method, url, access } of calls) {
    const { security } = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    assert.deepEqual(security.flatMap(Object.keys), access.includes('public') ? [] : access, url);
  }
  const { schema } = paths['/api/auth/signup'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['email', 'password']);
});

test('logs name the route but hold no health data, ids or secrets, even of failures', async (t) => {
  const logged = await startTestServer({ env: { LOG_LEVEL: 'debug' } });
  t.after(logged.close);
  const user = await logged.signUp();
  const { type, data } = waterWrite('', { amount: 1234.5 });
  await user.put(type, 'private-id', data);
  await user.put(type, 'private-id', { ...data, kind: 'private-kind' });
  await user.put(type, 'private-id%zz', data);
  await user.call('GET', '/private-path?private-query');
  await logged.call('POST', '/auth/signin', { ...user, password: 'private-guess' });
  // Database errors quote the values that they refuse.
  const failure = Object.assign(new Error('bad "private-value"\n    at private-line'), {
    detail: 'private',
    code: 'E1',
  });
  t.mock.method(logged.db, 'transaction', () => assert.fail(failure));
  const failed = await user.put(type, 'private-id', data);
  logged.app.log.error(failure);
  logged.app.log.warn({ err: failure });

  assert.deepEqual(refusalOf(failed), [500, 'server_error']);
  const text = logged.logs.join('') + failed.body.message;
  for (const secret of ['private', '1234.5', data.date, user.email, user.password, user.token, user.recoveryCode]) {
    assert.ok(!text.includes(secret), secret);
  }
  assert.match(text, /"route":"\/api\/records\/:type\/:id","status":200/);
  assert.match(text, /"code":"E1","stack":" +at /);
});
