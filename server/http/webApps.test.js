import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { startTestServer } from '#test/support/server.js';

const SCRIPT = '_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const FONT = 'assets/fonts/Inter.0123456789abcdef0123456789abcdef.ttf';
const dist = mkdtempSync(join(tmpdir(), 'dist-'));
const FILES = {
  'outside.txt': 'outside',
  'web/.env.txt': 'hidden',
  'web/index.html': 'phone',
  'web/sw.js': 'worker',
  [`web/${SCRIPT}`]: 'script',
  [`web/${SCRIPT}.br`]: brotliCompressSync('script'),
  [`web/${SCRIPT}.gz`]: gzipSync('script'),
  [`web/${FONT}`]: 'font',
  'watch/index.html': 'watch',
  'watch/sw.js': 'watch worker',
};
for (const [name, content] of Object.entries(FILES)) {
  mkdirSync(dirname(join(dist, name)), { recursive: true });
  writeFileSync(join(dist, name), content);
}
const server = await startTestServer({ env: { WEB_DIR: join(dist, 'web'), WATCH_DIR: join(dist, 'watch') } });
after(() => server.close().then(() => rmSync(dist, { recursive: true })));

const get = (path, headers) => fetch(server.url + path, { headers });

test("an app's addresses get its page, which is always checked for changes", async () => {
  const pages = {
    '/': 'phone',
    '/experiments/abc?x=1.5': 'phone',
    '/watching': 'phone',
    '/sw.js': 'worker',
    '/watch': 'watch',
    '/watch/': 'watch',
    '/watch/breathe': 'watch',
    '/watch/sw.js': 'watch worker',
  };
  for (const [path, text] of Object.entries(pages)) {
    const response = await get(path);
    assert.deepEqual([await response.text(), response.headers.get('cache-control')], [text, 'no-cache'], path);
  }
});

test('hashed files are cached for good, and sent precompressed where they can be', async () => {
  assert.match((await get(`/${FONT}`)).headers.get('cache-control'), /immutable/);
  for (const encoding of ['br', 'gzip', null]) {
    const response = await get(`/${SCRIPT}`, { 'accept-encoding': encoding ?? 'identity' });
    const header = (name) => response.headers.get(name);
    assert.deepEqual([await response.text(), header('content-encoding')], ['script', encoding]);
    assert.match(
      `${header('content-type')} ${header('cache-control')} ${header('vary')}`,
      /javascript.*immutable.*accept/,
    );
  }
});

test('unknown calls and missing files are 404, never the page', async () => {
  const missing = ['/api', '/api/nope', '/gone-0123456789abcdef.js', '/assets/gone', '/watch/gone.js', '/.env.txt'];
  for (const path of missing) {
    const response = await get(path);
    assert.deepEqual([response.status, (await response.json()).error], [404, 'not_found'], path);
    assert.doesNotMatch(response.headers.get('cache-control') ?? '', /immutable/);
  }
});

test('odd paths are refused, and nothing outside the folder is served', async () => {
  for (const path of ['/..%2foutside.txt', '/watch/..%2foutside.txt', '/a%00.js', '/%zz', `/${'a'.repeat(300)}.js`]) {
    assert.match((await (await get(path)).json()).error, /not_found|invalid_input/, path);
  }
});

test('the policy allows local photos, audio and inline styles, and plain http', async () => {
  const policy = (await get('/')).headers.get('content-security-policy').split(';');
  for (const rule of ["img-src 'self' blob: data:", "media-src 'self' blob: data:", "script-src 'self'"]) {
    assert.ok(policy.includes(rule), rule);
  }
  assert.ok(policy.includes("style-src 'self' 'unsafe-inline'"));
  assert.ok(!policy.includes('upgrade-insecure-requests'));
});

test('the API works before the apps are built', async (t) => {
  const bare = await startTestServer({ env: { WEB_DIR: join(dist, 'none'), WATCH_DIR: join(dist, 'none') } });
  t.after(bare.close);
  for (const path of ['/', '/watch']) assert.equal((await fetch(bare.url + path)).status, 404);
  assert.ok((await bare.signUp()).token);
});
