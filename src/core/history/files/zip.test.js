import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { everydayRecords, exportXml, exportZip, zipOf } from '#test/support/healthExport.js';
import { daysIn, readText } from '#test/support/readText.js';
import { MB } from '../limits.js';

const XML = exportXml(everydayRecords('2026-06-10', 40));
const DAYS = await daysIn(XML);
const ENTRY = Buffer.from('PK\x01\x02');

/** A zip of the export alone, after `change(bytes, at)` to its directory entry. */
function patched(change) {
  const zip = zipOf({ 'export.xml': XML });
  change(zip, zip.lastIndexOf(ENTRY));
  return zip;
}

function packed(...fields) {
  const hex = fields.map(([number, length]) => number.toString(16).padStart(length * 2, '0'));
  return Buffer.concat(hex.map((digits) => Buffer.from(digits, 'hex').reverse()));
}

// Moves the sizes and offsets of a one-file zip to where they stand in a zip over 4 GB.
function asZip64(zip) {
  const at = zip.lastIndexOf(ENTRY);
  const entry = Buffer.from(zip.subarray(at, -22));
  const extra = packed([1, 2], [24, 2], [entry.readUInt32LE(24), 8], [entry.readUInt32LE(20), 8], [0, 8]);
  for (const offset of [20, 24, 42]) entry.writeUInt32LE(0xffffffff, offset);
  entry.writeUInt16LE(extra.length, 30);
  const length = entry.length + extra.length;
  const end64 = packed([0x06064b50, 4], [44, 8], [45, 2], [45, 2], [0, 8], [1, 8], [1, 8], [length, 8], [at, 8]);
  const locator = packed([0x07064b50, 4], [0, 4], [at + length, 8], [1, 4]);
  const end = Buffer.from(zip.subarray(-22)).fill(0xff, 8, 20);
  return Buffer.concat([zip.subarray(0, at), entry, extra, end64, locator, end]);
}

test('the main file is found by its content', async () => {
  assert.equal(Object.keys(DAYS).length, 41);
  assert.deepEqual(await daysIn(exportZip(XML, '書き出したデータ.xml')), DAYS);
});

test('stored, deflated and zip64 archives read the same', async () => {
  for (const level of [0, 9]) assert.deepEqual(await daysIn(zipSync({ 'a.xml': strToU8(XML) }, { level })), DAYS);
  assert.deepEqual(await daysIn(asZip64(zipOf({ 'a.xml': XML }))), DAYS);
});

test('a zip cut anywhere is refused', async () => {
  const zip = exportZip(XML);
  const cut = (length) => assert.rejects(readText(zip.subarray(0, length)), { code: 'cut_off' });
  await fc.assert(fc.asyncProperty(fc.integer({ min: 4, max: zip.length - 1 }), cut), { seed: 1 });
});

test('a flipped bit anywhere gives a refusal or the right days', async () => {
  const zip = exportZip(XML);
  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(7), async (at, bit) => {
      const damaged = Buffer.from(zip);
      damaged[at] ^= 1 << bit;
      await daysIn(damaged).then(
        (days) => assert.deepEqual(days, DAYS),
        (error) => assert.equal(error.name, 'HistoryError', error),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a whole zip of a cut-off export is refused', () =>
  assert.rejects(readText(exportZip(XML.slice(0, -50))), { code: 'cut_off' }));

test('a zip with a password is refused', () =>
  assert.rejects(readText(patched((zip, at) => (zip[at + 8] |= 1))), { code: 'locked_zip' }));

test('a bomb is refused whether it tells its size or hides it', async () => {
  const claiming = (size) => readText(patched((zip, at) => zip.writeUInt32LE(size, at + 24)));
  await assert.rejects(claiming(2000 * MB), { code: 'over_limits', params: { limit: 'zipRatio' } });
  await assert.rejects(claiming(100), { code: 'damaged' });
});
