import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { stringTree } from '#test/support/words.js';

const ROOT = new URL('../../', import.meta.url);

/** The text of a file and of all that it imports, by address. */
function sourcesFrom(wanted, sources = new Map()) {
  const file = existsSync(wanted) ? wanted : new URL(`${wanted}.js`);
  if (sources.has(file.href)) return sources;
  const text = readFileSync(file, 'utf8');
  sources.set(file.href, text);
  for (const [, path] of text.matchAll(/from '([.#].*?)'/g)) {
    sourcesFrom(path.startsWith('#') ? new URL(path.slice(1), ROOT) : new URL(path, file), sources);
  }
  return sources;
}

const sources = sourcesFrom(new URL('App.js', import.meta.url));
const holds = (ending) => [...sources.keys()].some((file) => file.endsWith(ending));

test('the first bundle uses no English that arrives later', () => {
  const laterGroups = Object.keys(stringTree('en')).filter((group) => !holds(`/en/${group}.json`));
  const laterKey = new RegExp(`['\`](${laterGroups.join('|')})\\.[\\w$.]+`, 'g');
  assert.ok(laterGroups.includes('results'));
  assert.deepEqual([...sources.values()].join().match(laterKey), null);
});

test('the first bundle holds the running experiment, and neither the statistics nor the schemas', () => {
  assert.deepEqual(['/RunningCard.js', '/evaluate.js', '/schemas.js'].map(holds), [true, false, false]);
});
