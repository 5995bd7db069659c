import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkShape } from './jsonShape.js';

const bytesOf = (value) => Buffer.from(JSON.stringify(value));
const tricky = fc.string({ unit: fc.constantFrom('"', '\\', ',', ':', '[', ']', '{', '}', 'é', '𝄞') });

test('a list is counted exactly, whatever its texts hold', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(tricky, { minLength: 2 }), async (texts) => {
      await checkShape(bytesOf(texts), texts.length);
      await assert.rejects(checkShape(bytesOf(texts), texts.length - 1), /values/);
    }),
    { seed: 1 },
  );
});

test('a text that spans pieces stays a text', async () => {
  for (const start of ['', 'x']) await checkShape(bytesOf([start + '"[,'.repeat(200_000)]), 1);
});

test('the same fields in ever new orders count as different', async () => {
  const names = Array.from({ length: 60 }, (_, index) => `field${index}`);
  const startingAt = (first) => Object.fromEntries(names.map((_, index) => [names[(first + index) % 60], 0]));
  await checkShape(bytesOf(names.map(() => startingAt(0))), Infinity);
  await assert.rejects(checkShape(bytesOf(names.map((_, first) => startingAt(first))), Infinity), /different fields/);
});

test('the fields of a very wide object count for more', async () => {
  const withFields = (count) => Object.fromEntries(Array.from({ length: count }, (_, index) => [`f${index}`, 0]));
  await checkShape(bytesOf(Array(3).fill(withFields(100))), 1000);
  await assert.rejects(checkShape(bytesOf(withFields(300)), 1000), /values/);
});
