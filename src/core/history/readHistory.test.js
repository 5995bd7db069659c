import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  EXPORT_CLOSING,
  app,
  everydayRecords,
  steps,
  exportOpening,
  exportXml,
  zipOf,
} from '#test/support/healthExport.js';
import { readText } from '#test/support/readText.js';
import { isDay } from '../days.js';
import { METRIC_NAMES, PRESETS, isEnterable } from '../metrics.js';
import { unitsOf } from './amountUnits.js';
import { WAYS_TO_COMBINE } from './csv/combineRows.js';
import { ERROR_CODES, HistoryError } from './HistoryError.js';
import { KB, MB } from './limits.js';
import { readHistory } from './readHistory.js';

const XML = exportXml(everydayRecords('2026-06-10', 3));
const CSV =
  'Date,Steps,Sleep (h),Water (ml)\n2026-06-01,8000,7.5,1500\n2026-06-02,9000,7,1800\n2026-06-03,7300,8,900\n';
const within = (body) => exportOpening() + body + EXPORT_CLOSING;

const REFUSALS = [
  ['no bytes', '', 'empty'],
  ['only blank rows', '\ufeff\n;;\n  \n', 'empty'],
  ['a picture', new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13]), 'foreign'],
  ['JSON', '[{"date":"2026-06-01","steps":1}]', 'foreign'],
  ['other XML', '<?xml version="1.0"?><ClinicalDocument/>', 'foreign'],
  ['a workbook', zipOf({ 'xl/workbook.xml': '<workbook/>' }), 'workbook'],
  ['another zip', zipOf({ 'run.gpx': '<gpx/>' }), 'no_export_in_zip'],
  ['a database', zipOf({ 'export.db': 'SQLite format 3\0' }), 'database'],
  ["the app's own export", '{"format": "health-score-coach-export"}', 'own_export'],
  ['JSON without its end', '{"data": {"metrics": [{"name": "step', 'cut_off'],
  ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le'), 'foreign'],
  ['prose', 'Dear diary, it rained.\nThen, it stopped.', 'no_dates'],
  ['a table without dates', 'Steps,Sleep\n8000,7\n', 'no_dates'],
  ['a table without numbers', 'Date,Mood\n2026-06-01,fine\n', 'no_values'],
  ['XML without its end', XML.slice(0, -200), 'cut_off'],
  ['a CSV that stops inside a row', CSV.slice(0, -9), 'cut_off'],
  ['a CSV that stops inside quotes', `${CSV}2026-06-04,"8,4`, 'open_quote', { line: 5 }],
  ['a record that is never closed', XML.replace('value="7000"/>', 'value="7000">'), 'damaged'],
  ['a huge attribute', within(`<Record device="${'x'.repeat(2 * MB)}"/>`), 'over_limits', { limit: 'xmlTagBytes' }],
  ['deep nesting', within('<a>'.repeat(1000)), 'over_limits', { limit: 'xmlDepth' }],
  ['an endless line', `Date,Steps\n${'9'.repeat(100 * KB)}`, 'over_limits', { limit: 'csvLineLength' }],
  ['endless rows', CSV + '\n'.repeat(200_000), 'over_limits', { limit: 'csvRows' }],
  ['endless columns', `Date${',x'.repeat(600)}\n`, 'over_limits', { limit: 'csvColumns' }],
  [
    'endless sections',
    Array.from({ length: 2000 }, (_, n) => `Date,Steps,x${n}\n`).join(''),
    'over_limits',
    { limit: 'csvColumnsInAll' },
  ],
  [
    'a crowd of sources',
    exportXml(Array.from({ length: 60 }, (_, n) => steps(1, '2026-06-01 08:00', undefined, app(`App ${n}`)))),
    'over_limits',
    { limit: 'sourcesInDay' },
  ],
  ['an oversized CSV', 'a'.repeat(17 * MB), 'too_large', { limitMb: 16 }],
];

for (const [what, content, code, params = {}] of REFUSALS) {
  test(`${what} is refused as ${code}`, () =>
    assert.rejects(readText(content), { name: 'HistoryError', code, params }));
}

test('a file that is too large, or that vanishes, is refused', async () => {
  await assert.rejects(readHistory({ size: 17 * 1024 * MB }), { code: 'too_large' });
  const gone = { size: 10, slice: () => ({ arrayBuffer: () => Promise.reject(new Error('gone')) }) };
  await assert.rejects(readHistory(gone), { code: 'unreadable' });
});

test('entities that a DTD declares are not expanded', async () => {
  const xml = XML.replace(']>', '<!ENTITY many "9000">]>').replace('value="7000"', 'value="&many;"');
  const { days, skipped } = await readText(xml);
  assert.equal(days['2026-06-08'].steps, undefined);
  assert.equal(skipped[0].reason, 'not_a_number');
});

// Each block takes longer than the reader may work without a rest.
function slowBlob(text) {
  const blob = new Blob([text]);
  const slowly = (bytes) => new Promise((resolve) => setTimeout(resolve, 30, bytes));
  return {
    size: blob.size,
    slice: (...range) => ({
      arrayBuffer: () =>
        blob
          .slice(...range)
          .arrayBuffer()
          .then(slowly),
    }),
  };
}
const LONG_XML = within('<Record type="Other" value="1"/>\n'.repeat(100_000));

test('progress rises to 1', async () => {
  const fractions = [];
  await readHistory(slowBlob(LONG_XML), { onProgress: (fraction) => fractions.push(fraction) });
  assert.ok(fractions.length > 3);
  assert.deepEqual(
    fractions,
    fractions.toSorted((a, b) => a - b),
  );
  assert.equal(fractions.at(-1), 1);
});

test("cancelling stops the read at once, with the signal's reason", async () => {
  const [controller, reason, fractions] = [new AbortController(), new Error('changed my mind'), []];
  const onProgress = (fraction) => fractions.push(fraction) && controller.abort(reason);
  await assert.rejects(readHistory(slowBlob(LONG_XML), { signal: controller.signal, onProgress }), reason);
  assert.equal(fractions.length, 1);
  await assert.rejects(readText(CSV, { signal: { aborted: true } }), { name: 'AbortError' });
});

test('a mangled file gives a HistoryError or values that can be saved', async () => {
  const insert = fc.constantFrom('', ',', ';', '"', '\n', '<', '>', '/', '-', ':', '.', '0', '99', 'Date', '__proto__');
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), insert), { minLength: 1, maxLength: 6 });
  const mangle = (text, [at, cut, put]) => text.slice(0, at % text.length) + put + text.slice((at % text.length) + cut);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(XML, CSV), edits, async (text, changes) => {
      const result = await readText(changes.reduce(mangle, text)).catch((error) =>
        assert.ok(error instanceof HistoryError, error),
      );
      for (const [day, values] of Object.entries(result?.days ?? {})) {
        assert.ok(isDay(day) && Object.keys(values).length > 0);
        assert.ok(
          Object.entries(values).every(([metric, value]) => isEnterable(metric, value) && result.sources[day][metric]),
        );
      }
    }),
    { seed: 1, numRuns: 600 },
  );
});

test('every error and every unit that can be offered has its English words', () => {
  const words = JSON.parse(readFileSync(new URL('../../shared/locales/en/history.json', import.meta.url)));
  const offered = [...METRIC_NAMES, ...Object.values(PRESETS)]
    .flatMap(unitsOf)
    .flatMap(({ id, offered }) => (offered ? id : []));
  assert.deepEqual(new Set(Object.keys(words.errors)), new Set(ERROR_CODES));
  assert.deepEqual(new Set(Object.keys(words.units)), new Set(offered));
  assert.deepEqual(new Set(Object.keys(words.ways)), new Set(WAYS_TO_COMBINE));
});
