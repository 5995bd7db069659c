import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from './days.js';
import { trendOf } from './trend.js';

const FROM = '2026-03-01';
const day = (offset) => shiftDay(FROM, offset);
const daysOf = (readings) => Object.fromEntries(readings.map((reading, offset) => [day(offset), reading]));

test('an unworn day, a part day and today’s growing total are in no mean', () => {
  const days = daysOf([{ value: 6000 }, { value: 20 }, { value: 900, partial: true }, { value: 8000 }, { value: 500 }]);
  const trend = trendOf({ metric: 'steps', days, from: FROM, to: day(4), today: day(4) });
  assert.deepEqual([trend.mean, trend.dayCount], [7000, 2]);
  assert.deepEqual(
    trend.wholeDays.map(({ y }) => y),
    [6000, null, null, 8000, null],
  );
  assert.deepEqual(
    trend.partDays.map(({ x }) => x),
    [2, 4],
  );
});

test('weeks are counted back from the last day, and one without data is a gap', () => {
  const days = { [day(0)]: { value: 1 }, [day(14)]: { value: 2 }, [day(20)]: { value: 5 } };
  const { weeks } = trendOf({ metric: 'rating', days, from: FROM, to: day(20), today: day(20) });
  assert.deepEqual(weeks, [
    { x: 3, y: 1 },
    { x: 10, y: null },
    { x: 17, y: 3.5 },
  ]);
});
