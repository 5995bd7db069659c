import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTypedValue } from './typedValue.js';

const CASES = [
  ['sleep', ['7,5', '7.5', '7:30', '7h30', '7 h 30 min', '450 min', '７．５'], { value: 450 }],
  ['steps', ['8412', '8,412', '8.412', '8 412', " 8'412 "], { value: 8412 }],
  ['hrv', ['44,5', '44.5', '44.500'], { value: 44.5 }],
  ['water', ['0'], { value: 0 }],
  ['water', ['0.25', '1,5', '2'], { problem: 'too_small' }],
  ['sugar', ['0.04'], { problem: 'too_small' }],
  ['daylight', ['90', '1:30'], { value: 90 }],
  ['sugar', ['1,250'], { problem: 'ambiguous' }],
  ['sleep', ['0:30', '17', '450'], { problem: 'out_of_range' }],
  ['spo2', ['0.97', '101', '-97'], { problem: 'out_of_range' }],
  ['steps', ['', 'many', '1,2,3', '0x10', '9'.repeat(5000)], { problem: 'not_a_number' }],
];

for (const [metric, texts, expected] of CASES) {
  test(`typed ${metric} reads as ${JSON.stringify(expected)}`, () => {
    for (const text of texts) assert.deepEqual(readTypedValue(metric, text), expected, text);
  });
}

test('a limit can be typed as it is shown', () => {
  const ounces = (text, range) => readTypedValue('water', text, { units: 'imperial', range });
  assert.deepEqual(ounces('169.1', [0, 5000]), { value: 5000 });
  assert.deepEqual(ounces('169.2', [0, 5000]), { problem: 'out_of_range' });
  assert.deepEqual(ounces('8.4', [249, 5000]), { value: 249 });
});

test("the language's decimal mark settles a number that reads two ways", () => {
  const grams = (text, decimalMark) => readTypedValue('sugar', text, { decimalMark, range: [0, 1000] });
  assert.deepEqual([grams('1,000', '.'), grams('1.000', ',')], [{ value: 1000 }, { value: 1000 }]);
  assert.deepEqual([grams('1,250', ','), grams('7,5', '.')], [{ value: 1.25 }, { value: 7.5 }]);
  assert.deepEqual(grams('1,500', '.'), { problem: 'out_of_range' });
});

test('ounces are stored as millilitres', () => {
  assert.equal(Math.round(readTypedValue('water', '8', { units: 'imperial' }).value), 237);
});
