import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysIn, readText } from '#test/support/readText.js';
import { daySpan, shiftDay } from '../../days.js';
import { LANGUAGES } from '../../languages.js';
import { phrases } from '../words.js';
import { metricInName } from './columnNames.js';
import { METRIC_COLUMNS } from './vocabulary.js';

const HEADERS = {
  en: ['Date', 'Steps', 'Sleep', 'Water', 'Resting heart rate (bpm)'],
  es: ['Fecha', 'Pasos', 'Duración del sueño', 'Agua', 'Frecuencia cardíaca en reposo'],
  fr: ['Date', 'Nombre de pas', 'Sommeil', 'Eau', 'FC au repos'],
  de: ['Datum', 'Schritte', 'Schlafdauer', 'Wasser', 'Ruhepuls'],
  it: ['Data', 'Passi', 'Sonno', 'Acqua', 'Frequenza cardiaca a riposo'],
  pt: ['Data', 'Passos', 'Sono', 'Água', 'FC em repouso'],
  nl: ['Datum', 'Aantal stappen', 'Slaap', 'Water', 'Hartslag in rust'],
  pl: ['Data', 'Liczba kroków', 'Sen', 'Woda', 'Tętno spoczynkowe'],
  tr: ['Tarih', 'Adım sayısı', 'Uyku süresi', 'Su', 'Dinlenme nabzı'],
  ja: ['日付', '歩数', '睡眠時間', '水分', '安静時心拍数'],
};

const DATE_STYLES = [
  { dateStyle: 'full' },
  { dateStyle: 'long' },
  { dateStyle: 'medium' },
  { dateStyle: 'short' },
  { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  { weekday: 'short', day: '2-digit', month: '2-digit', year: 'numeric' },
  { dateStyle: 'medium', timeStyle: 'short' },
  { dateStyle: 'long', timeStyle: 'short' },
];
const inStyle = (day, locale, style) => new Date(day).toLocaleString(locale, { ...style, timeZone: 'UTC' });

const clock = (minutes) => [Math.floor(minutes / 60), String(minutes % 60).padStart(2, '0')];
const SLEEP_STYLES = [
  ['', (minutes, number) => number(minutes)],
  ['', (minutes, number) => number(minutes * 60)],
  ['', (minutes, number) => number(minutes / 60)],
  [' (h)', (minutes, number) => number(minutes / 60)],
  [' [min]', (minutes, number) => number(minutes)],
  ['', (minutes) => clock(minutes).join(':')],
  ['', (minutes) => `${clock(minutes).join('h ')}min`],
];
const WATER_STYLES = [
  [' (ml)', (ml, number) => number(ml)],
  [' (L)', (ml, number) => number(ml / 1000)],
  ['', (ml, number) => `${number(ml)} ml`],
];

const between = (min, max, step = 1) =>
  fc.option(
    fc.integer({ min, max }).map((count) => count * step),
    { freq: 6 },
  );
const tables = fc.record({
  start: fc.nat(700).map((offset) => shiftDay('2024-01-01', offset)),
  rows: fc.array(fc.tuple(between(100, 40_000), between(80, 200, 3), between(200, 5000), between(80, 180, 0.5)), {
    minLength: 14,
    maxLength: 20,
  }),
});
const spellings = fc.record({
  locale: fc.constantFrom(...Object.keys(LANGUAGES)),
  dateStyle: fc.constantFrom(null, ...DATE_STYLES),
  sleep: fc.constantFrom(...SLEEP_STYLES),
  water: fc.constantFrom(...WATER_STYLES),
  separator: fc.constantFrom(',', ';', '\t', '|', ', '),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  missing: fc.constantFrom('', '--', 'N/A'),
  ...Object.fromEntries(
    ['useGrouping', 'quoted', 'titled', 'totalled', 'reversed', 'upper'].map((key) => [key, fc.boolean()]),
  ),
});

function write({ start, rows }, { locale, dateStyle, sleep, water, separator, useGrouping, ...layout }) {
  const number = new Intl.NumberFormat(locale, { useGrouping }).format;
  const writers = [number, (minutes) => sleep[1](minutes, number), (ml) => water[1](ml, number), number];
  const header = HEADERS[locale].map(
    (name, index) =>
      (layout.upper ? name.toLocaleUpperCase(locale) : name) + (['', '', sleep[0], water[0]][index] ?? ''),
  );
  const body = rows.map((values, index) => [
    dateStyle ? inStyle(shiftDay(start, index), locale, dateStyle) : shiftDay(start, index),
    ...values.map((value, column) => (value === null ? layout.missing : writers[column](value))),
  ]);
  const quote = (cell) => (layout.quoted || cell.includes(separator[0]) ? `"${cell}"` : cell);
  const lines = [
    header,
    ...(layout.reversed ? body.reverse() : body),
    ...(layout.totalled ? [['Total', '123456', '', '', '']] : []),
  ];
  const written = lines.map((cells) => layout.order.map((index) => quote(cells[index])).join(separator));
  return [...(layout.titled ? ['\ufeffMy log, kept daily', ''] : []), ...written].join(layout.newline);
}

function expectedDays({ start, rows }) {
  const days = {};
  rows.forEach((values, index) =>
    ['steps', 'sleep', 'water', 'restingHr'].forEach((metric, column) => {
      if (values[column] !== null)
        (days[shiftDay(start, index - (metric === 'sleep'))] ??= {})[metric] = values[column];
    }),
  );
  return days;
}

test('the same table reads the same in any spelling', async () => {
  await fc.assert(
    fc.asyncProperty(tables, spellings, async (table, spelling) => {
      const text = write(table, spelling);
      const { days, questions } = await readText(text);
      assert.deepEqual({ text, days, questions }, { text, days: expectedDays(table), questions: [] });
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('every day of a year reads as each language writes it', async () => {
  const year = daySpan('2024-01-01', '2024-12-31');
  for (const locale of [...Object.keys(LANGUAGES), 'en-GB', 'pt-PT', 'de-AT']) {
    for (const style of DATE_STYLES) {
      const format = new Intl.DateTimeFormat(locale, { ...style, timeZone: 'UTC' });
      const rows = year.map((day, index) => `${format.format(new Date(day))};${100 + index}`);
      const { days, skipped } = await readText(['Date;Steps', ...rows].join('\n'));
      assert.deepEqual(skipped.slice(0, 2), []);
      assert.deepEqual(days, Object.fromEntries(year.map((day, index) => [day, { steps: 100 + index }])), rows[0]);
    }
  }
});

test('dates as programs write them', async () => {
  const spellings = [
    '20260603',
    '46176',
    '1780488000',
    '1780488000000',
    '2026-06-03T00:00:00.000Z',
    '2026-06-04T02:00:00Z',
    '2026-06-03T23:30:00+09:00',
    '03-Jun-26',
    'June 3rd, 2026 at 9:05 PM',
    'Wed Jun 03 2026 00:00:00 GMT+0200 (Central European Summer Time)',
    '２０２６／６／３',
    '="2026-06-03"',
  ];
  for (const date of spellings) {
    const days = await daysIn(`Date;Steps\n${date};800`, { timeZone: 'America/New_York' });
    assert.deepEqual(days, { '2026-06-03': { steps: 800 } }, date);
  }
  assert.deepEqual(Object.keys(await daysIn('Date,Steps\n26/06/01,800\n26/06/02,900')), ['2026-06-01', '2026-06-02']);
});

test('every name in the vocabulary means its own metric', () => {
  for (const [metric, names] of Object.entries(METRIC_COLUMNS)) {
    for (const name of phrases(names)) assert.deepEqual(metricInName(name), { metric, sure: true }, name);
  }
});

test('home-made names are known, and near misses are not', () => {
  const known = {
    TotalSteps: 'steps',
    'Hours of sleep': 'sleep',
    sleep_minutes: 'sleep',
    'Horas de sueño': 'sleep',
    '睡眠時間（分）': 'sleep',
    "Verres d'eau": 'water',
    'Time in Daylight (min)': 'daylight',
    'kcal eaten': 'calories',
    restingHR: 'restingHr',
    'SpO₂ %': 'spo2',
    'VO2 Max (ml/(kg·min))': 'vo2max',
  };
  for (const [name, metric] of Object.entries(known))
    assert.deepEqual(metricInName(name), { metric, sure: true }, name);
  const others = `Sleep Score,Deep sleep (min),Sleep %,Step goal,Calories Burned,Active calories,Heart rate,HRV Status,
    Min HRV,Lowest Resting Heart Rate,Blood sugar,Sugar (mg/dL),Body water %,Resting calories,消費カロリー,Total,Time`;
  for (const name of others.split(',')) assert.equal(metricInName(name), null, name);
});
