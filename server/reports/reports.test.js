import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { daysScoring85, linkedWeeks, measured } from '#test/support/history.js';
import { refusalOf } from '#test/support/records.js';
import { startTestServer } from '#test/support/server.js';

const server = await startTestServer({ now: () => Date.parse('2026-03-08T23:30:00Z') });
after(server.close);

const user = await server.signUp();
await user.putMany([...daysScoring85('2026-02-23', 14), ...measured('steps', '2016-06-01', [5000])]);

async function page(query, client = user) {
  const { reports, next } = (await client.call('GET', `/reports?${query}`)).body;
  return [reports.map(({ weekStart, avgScore }) => `${weekStart} ${avgScore}`), next];
}

test('reports come in pages, newest first, across empty years', async () => {
  const [weeks, next] = await page('today=2026-03-09&limit=2');
  assert.deepEqual(weeks, ['2026-03-02 85', '2026-02-23 85']);
  assert.deepEqual(await page(`today=2026-03-09&before=${next}`), [['2016-05-30 null'], null]);
});

test('without a local day, a week ends by the server’s UTC day', async () => {
  assert.deepEqual((await page('limit=1'))[0], ['2026-02-23 85']);
});

test('a report holds its findings, and only its own account’s', async () => {
  const [report] = (await user.call('GET', '/reports?limit=1')).body.reports;
  assert.deepEqual(report.discoveries[0], { kind: 'loss', subject: 'steps', points: 15 });
  assert.deepEqual(await page('', await server.signUp()), [[], null]);
});

test('a report holds the patterns of its twelve weeks', async () => {
  const wearer = await server.signUp();
  await wearer.putMany(linkedWeeks('2025-12-01', 13));
  const [{ discoveries }] = (await wearer.call('GET', '/reports?limit=1')).body.reports;
  const patterns = discoveries
    .filter(({ metrics }) => metrics)
    .map(({ kind, metrics }) => [kind, ...metrics].join(' '));
  assert.deepEqual(patterns.sort(), ['link sleep hrv', 'weekend steps']);
});

test('a bad query is refused', async () => {
  for (const query of ['limit=0', 'limit=53', 'before=soon', 'today=2026-13-01']) {
    assert.deepEqual(refusalOf(await user.call('GET', `/reports?${query}`)), [400, 'invalid_input']);
  }
});
