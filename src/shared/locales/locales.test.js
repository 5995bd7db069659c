import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { stringTree } from '#test/support/words.js';
import { LANGUAGES } from '#src/core/languages.js';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const SOURCE = new URL('../../', import.meta.url);

const flatten = (tree, path) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${path}.${key}`, value]] : flatten(value, `${path}.${key}`),
  );

const stringsOf = (language) =>
  new Map(Object.entries(stringTree(language)).flatMap(([group, tree]) => flatten(tree, group)));

const placeholdersIn = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = stringsOf('en');

for (const language of Object.keys(LANGUAGES)) {
  test(`${language} has every key, plural form and placeholder`, () => {
    const strings = stringsOf(language);
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    assert.deepEqual([...strings.keys()].sort(), [...new Set(wanted)].sort());

    for (const [key, text] of strings) {
      // A singular may spell out its number.
      const counts = (placeholder) => !(key.endsWith('_one') && placeholder.startsWith('{{count'));
      const model = english.get(key.endsWith('_one') ? key : key.replace(PLURAL, '_other'));
      assert.ok(text.trim(), `${key} is empty`);
      assert.deepEqual(placeholdersIn(text).filter(counts), placeholdersIn(model).filter(counts), key);
    }
    const index = (code) => readFileSync(new URL(`${code}/index.js`, import.meta.url), 'utf8');
    assert.equal(index(language), index('en'));
  });
}

test('every key that the code spells out exists', () => {
  const known = new Set([...english.keys()].map((key) => key.replace(PLURAL, '')));
  const groups = [...new Set([...known].map((key) => key.split('.')[0]))].join('|');
  const used = readdirSync(SOURCE, { recursive: true })
    .filter((file) => /^(features|shared|shell|watch)\b.*(?<!\.test)\.js$/.test(file))
    .flatMap((file) => [
      ...readFileSync(new URL(file, SOURCE), 'utf8').matchAll(
        new RegExp(`(t\\()?['"]((?:${groups})\\.[\\w.]+)['"]`, 'g'),
      ),
    ]);
  // Outside a call of `t`, it may also be the start of several keys.
  const startsKeys = (start) => [...known].some((key) => key.startsWith(`${start}.`));
  const missing = used.filter(([, called, key]) => !known.has(key) && (called || !startsKeys(key)));
  assert.ok(used.length > 100);
  assert.deepEqual(
    missing.map(([, , key]) => key),
    [],
  );
});
