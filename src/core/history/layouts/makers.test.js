import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { zipOf } from '#test/support/healthExport.js';
import { MAKER_EXPORTS, exportOf, unzipped } from '#test/support/makerExports.js';
import { daysIn, lines, readFiles, readText, reasonsOf } from '#test/support/readText.js';
import { isEnterable } from '../../metrics.js';
import { HistoryError } from '../HistoryError.js';

for (const [source, { files, days, timeZone = 'UTC' }] of MAKER_EXPORTS) {
  test(`${source}, ${Object.keys(files)[0].split('/').at(-1)}…: zipped, unzipped, reversed and twice`, async () => {
    const reversed = Object.fromEntries(Object.entries(unzipped(files)).reverse());
    const zip = zipOf(files);
    for (const picked of [{ 'a.zip': zip }, unzipped(files), reversed, { 'a.zip': zip, 'b.zip': zip }]) {
      const result = await readFiles(picked, { timeZone });
      assert.deepEqual([result.days, result.questions], [days, []]);
      assert.deepEqual(new Set(Object.values(result.sources).flatMap(Object.values)), new Set([source]));
    }
  });
}

test('only the files that are needed are inflated', async () => {
  const { files, days } = exportOf('Fitbit');
  const name = 'Takeout/Fitbit/Global Export Data/heart_rate-2026-03-10.json';
  const zip = zipOf({ [name]: 'x'.repeat(5000), ...files });
  zip.fill(0xff, 30 + name.length, 40 + name.length);
  assert.deepEqual(await daysIn(zip), days);
});

test('a day that lies in two monthly files needs both', async () => {
  const month = (...rows) => lines('timestamp,steps,data source', ...rows.map((row) => `${row},Charge 5`));
  const files = {
    'steps_2026-06-01.csv': month('2026-06-30T18:00:00Z,300'),
    'steps_2026-07-01.csv': month('2026-07-01T01:00:00Z,200', '2026-07-01T18:00:00Z,400'),
  };
  const options = { timeZone: 'America/Chicago' };
  assert.deepEqual((await readFiles(files, options)).days, {
    '2026-06-30': { steps: 500 },
    '2026-07-01': { steps: 400 },
  });
  const july = await readText(files['steps_2026-07-01.csv'], options);
  assert.deepEqual([july.days, reasonsOf(july)], [{ '2026-07-01': { steps: 400 } }, ['part_day']]);
});

test('a night that lacks its main stage is listed, and a unit in a cell is read', async () => {
  const night = (day, stages) => `2026-03-${day}T00:00:00+01:00,2026-03-${day}T07:00:00+01:00,${stages},600`;
  const header = 'from,to,light (s),deep (s),rem (s),awake (s)';
  const result = await readText(lines(header, night(10, ',6000,4200'), night(11, '18000 s,6000,')));
  assert.deepEqual([result.days, reasonsOf(result)], [{ '2026-03-10': { sleep: 400 } }, ['not_a_number']]);
});

test('blood oxygen of exactly 50 is a failed reading', async () => {
  const rows = ['50.0', '95.0', '97.0'].map((value, minute) => `2026-03-10T03:0${minute}:00Z,${value},Sense`);
  assert.deepEqual(await daysIn(lines('timestamp,oxygen saturation percentage,data source', ...rows)), {
    '2026-03-10': { spo2: 96 },
  });
});

test('the day on which a zip was made has no totals, unless that is today', async () => {
  const text = lines('date,value', '2026-03-09,8000', '2026-03-10,900');
  const zip = zipSync({ 'aggregates_steps.csv': strToU8(text) }, { mtime: new Date(2026, 2, 10, 9) });
  const later = await readText(zip);
  assert.deepEqual([Object.keys(later.days), reasonsOf(later)], [['2026-03-09'], ['unfinished_day']]);
  assert.equal((await daysIn(zip, { today: '2026-03-10' }))['2026-03-10'].steps, 900);
});

test("a table of parts of days is refused, and so is a maker's file that a spreadsheet has spoilt", async () => {
  const walks = exportOf('Zepp').files['ACTIVITY_STAGE/ACTIVITY_STAGE_1774000000000.csv'];
  await assert.rejects(readText(walks), { code: 'unused_table' });
  const spoilt = lines('source_type,count,day_time', '-2,9000,1.7731E+12');
  await assert.rejects(readText(spoilt), {
    code: 'changed_export',
    params: { maker: 'Samsung Health', text: '1.7731E+12' },
  });
  await assert.rejects(readText('date,steps,distance,runDistance\n2026-03-10,9100,1,0\n2026-03-11,73'), {
    code: 'cut_off',
  });
});

test('among several files, one of another kind is named and a broken one stops everything', async () => {
  const { files, days } = exportOf('Withings');
  const database = zipOf({ 'health_connect_export.db': 'SQLite format 3\0' });
  const result = await readFiles({
    'w.zip': zipOf(files),
    'hc.zip': database,
    'weight.csv': 'Date,Weight\n2026-03-10,70\n',
  });
  assert.deepEqual(result.days, days);
  assert.deepEqual(
    result.unread.map(({ file, code }) => `${file} ${code}`),
    ['health_connect_export.db database', 'weight.csv unused_table'],
  );
  const cut = zipOf(files).subarray(0, 200);
  await assert.rejects(readFiles({ 'w.zip': zipOf(files), 'cut.zip': cut }), { code: 'cut_off', file: 'cut.zip' });
});

test("a zip of one's own tables is read whole, even if one has a maker's file name", async () => {
  const zip = zipOf({
    'sleep.csv': 'Date,Sleep\n2026-03-10,7:00\n',
    'walks.csv': 'Date,Steps\n2026-03-10,5000\n',
    '__MACOSX/._walks.csv': '\0',
  });
  const { days, unread } = await readText(zip);
  assert.deepEqual([days, unread], [{ '2026-03-09': { sleep: 420 }, '2026-03-10': { steps: 5000 } }, []]);
});

test('of two tables that disagree, the one that reaches further counts, and the other is listed', async () => {
  const result = await readFiles({
    'old.csv': lines('Date,Steps', '2026-03-09,7000', '2026-03-10,900'),
    'new.csv': lines('Date,Steps', '2026-03-10,9000', '2026-03-11,6000'),
  });
  assert.deepEqual(
    [Object.values(result.days).map(({ steps }) => steps), reasonsOf(result)],
    [[7000, 9000, 6000], ['other_file']],
  );
});

test("a maker's mangled file gives a HistoryError or values that can be saved", async () => {
  const all = MAKER_EXPORTS.flatMap(([, { files }]) => Object.entries(unzipped(files)));
  const insert = fc.constantFrom('', ',', ';', '"', '\n', '-', '9', '99999999999', 'null', '{}', '[]', '__proto__');
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(8), insert), { minLength: 1, maxLength: 3 });
  const mangle = (text, [at, cut, put]) => text.slice(0, at % text.length) + put + text.slice((at % text.length) + cut);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...all), edits, async ([name, text], changes) => {
      const result = await readFiles({ [name]: changes.reduce(mangle, text) }).catch((error) =>
        assert.ok(error instanceof HistoryError, error),
      );
      const values = Object.values(result?.days ?? {}).flatMap(Object.entries);
      assert.ok(values.every(([metric, value]) => isEnterable(metric, value)));
    }),
    { seed: 1, numRuns: 800 },
  );
});
