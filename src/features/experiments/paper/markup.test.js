import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseDocument } from 'htmlparser2';
import { markup } from './markup.js';

test('whatever is put into markup reads back as the same text, in content and in an attribute', () => {
  const words = fc.string({
    minLength: 1,
    unit: fc.constantFrom('<b>', '</p>', '"', "'", '&', '&amp;', '<!--', 'é', ' '),
  });
  const property = fc.property(words, (text) => {
    const [paragraph, ...rest] = parseDocument(
      markup`<p title="${text}">${[markup`${text}`, false]}</p>`.text,
    ).children;
    assert.deepEqual(
      [paragraph.attribs, paragraph.children.map(({ data }) => data), rest],
      [{ title: text }, [text], []],
    );
  });
  fc.assert(property, { seed: 8 });
});
