import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dailyReadings, valuesOf } from './dailyValues.js';
import { METRIC_NAMES } from './metrics.js';

const DAY = '2026-03-01';
const record = (type, data) => ({ type, data: { date: DAY, ...data } });
const sample = (metric, value, more) => record('healthSample', { metric, value, source: 'Band', ...more });
const typed = (metric, value) => record('correction', { metric, value });
const night = (source, durationMin) => record('sleepRecord', { source, durationMin });
const log = (kind, amount, more) => record('intakeLog', { kind, amount, ...more });
const meal = (status, ...items) => record('meal', { status, items: items.map(([kcal, sugarG]) => ({ kcal, sugarG })) });
const reading = (metric, ...records) => dailyReadings(records)[metric][DAY];

test('a day without data has no entry, whatever else happened on it', () => {
  const others = [record('workout', { seconds: 600 }), record('mindfulSession', { seconds: 60 }), meal('approved')];
  assert.deepEqual(dailyReadings(others), Object.fromEntries(METRIC_NAMES.map((metric) => [metric, {}])));
});

test('entries add up by day, and a logged zero is a value', () => {
  const { water, sugar } = dailyReadings([
    log('water', 250),
    log('water', 330),
    log('water', 100, { date: '2026-03-02' }),
    log('sugar', 0),
  ]);
  assert.deepEqual(valuesOf(water), { [DAY]: 580, '2026-03-02': 100 });
  assert.deepEqual(sugar[DAY], { value: 0, source: 'logged', entries: 1 });
});

test('only approved meals count, and their sugar joins the quick adds', () => {
  const waiting = ['draft', 'pending_analysis', 'discarded'].map((status) => meal(status, [900, 90]));
  assert.equal(reading('calories', ...waiting), undefined);
  const records = [...waiting, meal('approved', [300, 12], [150, 3]), log('sugar', 5)];
  assert.deepEqual([reading('calories', ...records).value, reading('sugar', ...records).value], [450, 20]);
});

test('entries add to an imported total', () => {
  assert.equal(reading('water', sample('water', 1000), log('water', 250)).value, 1250);
});

test('a typed value wins over measurements and entries, also when it is zero', () => {
  assert.deepEqual(reading('steps', sample('steps', 9000), typed('steps', 0)), { value: 0, source: 'typed' });
  assert.deepEqual(reading('water', log('water', 250), typed('water', 1800)), { value: 1800, source: 'typed' });
});

test('sleep comes from the health store, else the watch, else typed hours, else entered times', () => {
  const ranked = [sample('sleep', 400), night('watch', 420), typed('sleep', 440), night('manual', 360)];
  assert.deepEqual(
    ranked.map((_, index) => reading('sleep', ...ranked.slice(index))),
    [
      { value: 400, source: 'Band', measured: true },
      { value: 420, source: 'watch', measured: true },
      { value: 440, source: 'typed' },
      { value: 360, source: 'typed' },
    ],
  );
});

test('a measured night outside 1 to 16 hours is no reading, and gives way to an entry', () => {
  assert.equal(reading('sleep', sample('sleep', 59)), undefined);
  assert.equal(reading('sleep', sample('sleep', 961), night('manual', 360)).value, 360);
});

test('a total that was read before its day was over is shown, but is no whole day until it is corrected', () => {
  const early = sample('steps', 1200, { partial: true });
  assert.equal(reading('steps', early).value, 1200);
  assert.deepEqual(valuesOf(dailyReadings([early]).steps), {});
  assert.deepEqual(valuesOf(dailyReadings([early, typed('steps', 7000)]).steps), { [DAY]: 7000 });
});

test('the order of records makes no difference', () => {
  const pool = [
    ...[sample('sleep', 400), night('watch', 420), typed('sleep', 440), night('manual', 360)],
    ...[sample('water', 1000), typed('water', 1800), log('water', 250), log('water', 500)],
    ...[meal('approved', [300, 12]), meal('draft', [1, 1]), log('sugar', 5), sample('hrv', 44), typed('hrv', 50)],
  ];
  const property = fc.property(fc.shuffledSubarray(pool), (records) => {
    assert.deepEqual(dailyReadings(records), dailyReadings(pool.filter((one) => records.includes(one))));
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

const at = (time, held) => ({ ...held, updatedAt: `${DAY}T${time}:00.000Z` });
const typedAt = (time, metric, value) => at(time, record('correction', { metric, value, asOf: time }));

test('a total typed at noon is a part day, and gives way to a later count', () => {
  const noon = typedAt('12:00', 'steps', 2000);
  assert.deepEqual(reading('steps', noon), { value: 2000, source: 'typed', partial: true });
  assert.deepEqual(reading('steps', noon, sample('steps', 9000)), { value: 9000, source: 'Band', measured: true });
  assert.equal(reading('steps', noon, at('15:00', sample('steps', 5000, { partial: true }))).value, 5000);
  assert.equal(reading('water', typedAt('12:00', 'water', 300), at('15:00', log('water', 500))).value, 500);
});

test('a total typed in the evening is the day, unless a later count is larger', () => {
  const evening = typedAt('21:30', 'steps', 8000);
  assert.deepEqual(reading('steps', evening), { value: 8000, source: 'typed' });
  assert.equal(reading('steps', evening, sample('steps', 3000)).value, 8000);
  assert.equal(reading('steps', evening, sample('steps', 8400)).value, 8400);
  assert.equal(reading('steps', evening, at('20:00', sample('steps', 15_000, { partial: true }))).value, 8000);
});

test('a part day stays one when entries are added, and typing its own value confirms it', () => {
  const part = at('23:00', sample('calories', 400, { partial: true }));
  assert.deepEqual(valuesOf(dailyReadings([part, meal('approved', [100, 0])]).calories), {});
  for (const confirmation of [typed('calories', 400), typedAt('23:10', 'calories', 400)]) {
    assert.deepEqual(valuesOf(dailyReadings([part, confirmation]).calories), { [DAY]: 400 });
  }
});

test('an own outcome takes the same path, and is there when it is asked for', () => {
  const metric = 'number-day-waist';
  const imported = record('outcomeSample', { metric, value: 91, source: 'CSV' });
  assert.equal(reading(metric, imported).value, 91);
  assert.deepEqual(reading(metric, imported, record('outcomeValue', { metric, value: 0 })), {
    value: 0,
    source: 'typed',
  });
  assert.deepEqual(dailyReadings([], [metric])[metric], {});
});

test('metrics, kinds and sources from a later version are passed over', () => {
  const unknown = ['glucose', '__proto__', 'rating'].flatMap((name) => [sample(name, 5), typed(name, 5), log(name, 5)]);
  const records = [...unknown, log('steps', 5), night('ring', 400), night('typed', 400), night('sample', 400)];
  assert.deepEqual(dailyReadings(records), dailyReadings([]));
});
