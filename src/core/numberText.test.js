import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LANGUAGES } from './languages.js';
import { numberReadings, readDuration, readNumber } from './numberText.js';

test('a number reads back as each language writes it', () => {
  const locales = fc.constantFrom(...Object.keys(LANGUAGES), 'de-CH', 'en-IN');
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), locales, (hundredths, locale) => {
      const format = new Intl.NumberFormat(locale);
      const mark = format.formatToParts(1.5).find(({ type }) => type === 'decimal').value;
      assert.equal(readNumber(format.format(hundredths / 100), mark), hundredths / 100);
    }),
    { seed: 1 },
  );
});

test('only three digits after one mark can be read two ways', () => {
  const cases = { '1,234': [1234, 1.234], '7,5': [7.5], 0.123: [0.123], '1.234,5': [1234.5], '８４１２': [8412] };
  for (const [text, readings] of Object.entries(cases)) assert.deepEqual(numberReadings(text), readings, text);
});

test('what is not a number has no reading', () => {
  for (const text of ['', '.', '-', '1,2,3', '12 34', '0x10', 'Infinity', '1e999', 'e5', '7h']) {
    assert.deepEqual(numberReadings(text), [], text);
  }
});

test('durations that name their units', () => {
  const spellings = [
    '7:30',
    '07:30:00',
    '7h 30min',
    '7h30',
    '7,5 h',
    '450 min',
    '7 Std. 30 Min.',
    '7時間30分',
    '7 sa 30 dk',
  ];
  for (const text of spellings) assert.equal(readDuration(text), 450, text);
  for (const text of ['', '7', '7,5', '7:75', '11:30 PM', 'h', 'soon']) assert.equal(readDuration(text), null, text);
});
