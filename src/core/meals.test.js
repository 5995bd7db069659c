import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dailyReadings } from './dailyValues.js';
import { ITEM_AMOUNTS, boundItems, readItem } from './meals.js';
import { RECORD_SCHEMAS } from './records/schemas.js';

const date = '2025-03-10';
const amounts = (value) => Object.fromEntries(ITEM_AMOUNTS.map((field) => [field, value]));
const typed = (texts) => readItem({ name: ' Soup ', ...amounts(''), ...texts });
const meal = (items, status = 'approved') => ({
  type: 'meal',
  data: { date, eatenAt: `${date}T12:00:00Z`, inputType: 'photo', items, status },
});

test('whatever a model estimates can be stored', () => {
  const item = fc.record({ name: fc.string({ maxLength: 300, size: 'max' }), ...amounts(fc.double({ noNaN: true })) });
  const isStorable = (items) => RECORD_SCHEMAS.meal.safeParse(meal(boundItems(items)).data).success;
  fc.assert(fc.property(fc.array(item, { maxLength: 50, size: 'max' }), isStorable), { seed: 5, numRuns: 40 });
});

test('typed amounts take either decimal mark, and empty ones are left out', () => {
  assert.deepEqual(typed({ kcal: '1,200', fatG: '7,5', sugarG: '0.5' }), {
    item: { name: 'Soup', kcal: 1200, fatG: 7.5, sugarG: 0.5 },
    problems: {},
  });
  assert.deepEqual(typed({ kcal: '5000' }).problems, {});
  assert.deepEqual(typed({ grams: '1,250', fatG: '-1' }).problems, {
    kcal: 'not_a_number',
    grams: 'ambiguous',
    fatG: 'out_of_range',
  });
});

test('only approved meals count, and sugar only where it was given', () => {
  const sweet = [{ name: '', kcal: 100, sugarG: 20 }];
  const plain = meal([{ name: '', kcal: 450 }]);
  const readings = dailyReadings([
    plain,
    ...['draft', 'pending_analysis', 'discarded'].map((state) => meal(sweet, state)),
  ]);
  assert.deepEqual([readings.calories[date].value, readings.sugar], [450, {}]);
  assert.equal(dailyReadings([meal([...plain.data.items, ...sweet])]).sugar[date].value, 20);
});
