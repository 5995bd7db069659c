import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dailyReadings } from './dailyValues.js';
import { localInstant } from './days.js';
import { ITEM_AMOUNTS, boundItems, eatenOn, readItem, recentMeals } from './meals.js';
import { RECORD_SCHEMAS } from './records/schemas.js';

const date = '2025-03-10';
const amounts = (value) => Object.fromEntries(ITEM_AMOUNTS.map((field) => [field, value]));
const typed = (texts) => readItem({ name: ' Soup ', ...amounts(''), ...texts });
const meal = (items, status = 'approved') => ({
  type: 'meal',
  data: { date, eatenAt: `${date}T12:00:00Z`, inputType: 'photo', items, status },
});

test('whatever a model estimates can be stored', () => {
  const item = fc.record({
    name: fc.string({ maxLength: 300, size: 'max' }),
    ...amounts(fc.option(fc.double({ noNaN: true }))),
  });
  const isStorable = (items) => RECORD_SCHEMAS.meal.safeParse(meal(boundItems(items), 'draft').data).success;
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

test('an item without calories can be drafted, but not approved', () => {
  const isStorable = (status) => RECORD_SCHEMAS.meal.safeParse(meal([{ name: 'Soup' }], status).data).success;
  assert.deepEqual(['draft', 'approved'].map(isStorable), [true, false]);
});

test('a meal cannot be eaten later than now', () => {
  const now = localInstant(date, '09:00');
  assert.deepEqual(eatenOn({ date, time: '09:00' }, now), { date, eatenAt: now.toISOString() });
  assert.equal(eatenOn({ date, time: '09:01' }, now), null);
});

test('recent meals are the approved ones, each once, newest first', () => {
  const at = (hour, name, status) => ({
    data: { ...meal([{ name, kcal: 100 }], status).data, eatenAt: `${date}T${hour}:00:00Z` },
  });
  const meals = [at(10, 'Oats'), at(11, 'Soup'), at(12, 'Tea'), at(13, 'oats'), at(14, 'Cake', 'draft')];
  assert.deepEqual(recentMeals(meals, 5), [meals[3], meals[2], meals[1]]);
  assert.equal(recentMeals(meals, 2).length, 2);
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
