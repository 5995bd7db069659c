import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTypedValue } from './typedValue.js';

const CASES = [
  ['sleep', ['7,5', '7.5', '7:30', '7h30', '7 h 30 min', '450 min', '７．５'], { value: 450 }],
  ['steps', ['8412', '8,412', '8.412', '8 412', " 8'412 "], { value: 8412 }],
  ['hrv', ['44,5', '44.5', '44.500'], { value: 44.5 }],
  ['water', ['0'], { value: 0 }],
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

test('ounces are stored as millilitres', () => {
  assert.equal(Math.round(readTypedValue('water', '8', { units: 'imperial' }).value), 237);
});
