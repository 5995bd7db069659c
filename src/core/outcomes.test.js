import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clearingWrites, undoingWrite } from './clearing.js';
import { dailyReadings } from './dailyValues.js';
import { metricAsCsv } from './metricCsv.js';
import { METRIC_NAMES, PRESETS, describeMetric } from './metrics.js';
import {
  dayValueWrite,
  inUseWrites,
  metricTable,
  outcomeWrite,
  presetWrite,
  renameWrite,
  retireWrite,
} from './outcomes.js';
import { foldEdits } from './records/edits.js';
import { sampleChanges, sampleWrites, undoWrites } from './records/imports.js';
import { parseWrite } from './records/schemas.js';

const DAY = '2026-03-01';
const { mood, sleepQuality, weight } = PRESETS;
const problemOf = (write) => parseWrite({ ...write, updatedAt: `${DAY}T12:00:00.000Z` }).problem;
const tableOf = (...writes) => metricTable(foldEdits(writes));

test('any random id makes a key that tells the kind and the night, and that the server takes', () => {
  const made = fc.record({
    id: fc.stringMatching(/^[\w-]{12,36}$/),
    kind: fc.constantFrom('rating', 'number'),
    night: fc.boolean(),
  });
  const property = fc.property(made, (outcome) => {
    const write = outcomeWrite({ ...outcome, name: 'Calm', better: 'up' });
    const { kind, night = false } = describeMetric(write.id);
    assert.deepEqual([kind, night, problemOf(write)], [outcome.kind, outcome.night, undefined]);
    assert.equal(problemOf(dayValueWrite({ metric: write.id, date: DAY, value: 3 })), undefined);
  });
  fc.assert(property, { seed: 11 });
});

test('a rating runs from 1 to 5, a number from zero, and neither passes for a built-in metric', () => {
  const problem = (metric, value) => problemOf(dayValueWrite({ metric, date: DAY, value }));
  for (const [metric, value] of [
    [mood, 0],
    [mood, 6],
    [weight, -1],
  ])
    assert.match(problem(metric, value), /range/);
  assert.equal(problem(PRESETS.headaches, 0), undefined);
  assert.match(problemOf({ type: 'correction', id: 'a', data: { date: DAY, metric: mood, value: 3 } }), /metric/);
  assert.match(problemOf({ type: 'outcomeValue', id: 'a', data: { date: DAY, metric: 'x', value: 3 } }), /own outcome/);
});

test('renaming and retiring on two devices both hold, also when a third takes the preset into use', () => {
  const table = tableOf(renameWrite(mood, { name: 'Spirits' }), retireWrite(mood, true), presetWrite(mood));
  assert.deepEqual(Object.keys(table), [...METRIC_NAMES, mood]);
  assert.deepEqual([table[mood].name, table[mood].retired, table[mood].better], ['Spirits', true, 'up']);
  assert.deepEqual(inUseWrites(mood, table), [retireWrite(mood, false)]);
  assert.deepEqual(inUseWrites(sleepQuality, table), [presetWrite(sleepQuality)]);
  assert.deepEqual(inUseWrites('steps', table), []);
});

test('an outcome of a kind from a later version is not in the table', () => {
  assert.deepEqual(Object.keys(tableOf({ type: 'outcome', id: 'colour-day-a', data: {} })), METRIC_NAMES);
});

test('only a total that is typed on its own day carries the time', () => {
  const asOf = (metric, date) => dayValueWrite({ metric, date, value: 100, now: new Date(2026, 2, 1, 9, 5) }).data.asOf;
  assert.deepEqual(
    [asOf('steps', DAY), asOf('steps', '2026-02-28'), asOf('hrv', DAY), asOf(weight, DAY)],
    ['09:05', undefined, undefined, undefined],
  );
});

test('an import of an own outcome is whole on its own day, and can be undone', () => {
  const file = { days: { [DAY]: { [mood]: 4 } }, sources: { [DAY]: { [mood]: 'CSV' } }, readOn: DAY };
  const held = sampleWrites(sampleChanges({ ...file, held: [] }), 'run');
  assert.deepEqual(held.map(problemOf), [undefined]);
  assert.deepEqual(dailyReadings(held)[mood][DAY], { value: 4, source: 'CSV', measured: true });
  assert.deepEqual(sampleChanges({ ...file, held }), []);
  assert.deepEqual(undoWrites({ held, importId: 'run', keptIds: [] }), [{ ...held[0], deleted: true }]);
});

test('clearing takes away the value on show, and undoing puts it back', () => {
  const record = (type, id, data) => ({ type, id, data: { date: DAY, ...data } });
  const pool = [
    record('healthSample', 'a', { metric: 'steps', value: 9000, source: 'Band' }),
    record('healthSample', 'b', { metric: 'steps', value: 7000, source: 'CSV', layer: 1 }),
    record('correction', 'c', { metric: 'steps', value: 2000, asOf: '12:00' }),
    record('healthSample', 'd', { metric: 'sleep', value: 400, source: 'Band' }),
    record('sleepRecord', 'e', { source: 'watch', durationMin: 420 }),
    record('sleepRecord', 'f', { source: 'manual', durationMin: 360 }),
    record('correction', 'g', { metric: 'sleep', value: 440 }),
    record('outcomeValue', 'h', { metric: mood, value: 2 }),
    record('outcomeSample', 'i', { metric: mood, value: 4, source: 'CSV' }),
  ];
  const saved = (held, writes) =>
    [...held.filter(({ id }) => !writes.some((write) => write.id === id)), ...writes].filter(({ deleted }) => !deleted);
  const property = fc.property(fc.subarray(pool), fc.constantFrom('steps', 'sleep', mood), (held, metric) => {
    const before = dailyReadings(held, [mood]);
    const writes = clearingWrites({ metric, date: DAY, held });
    const left = saved(held, writes);
    const after = dailyReadings(left, [mood]);
    assert.ok(!after[metric][DAY] || (after[metric][DAY].measured && !before[metric][DAY].measured));
    assert.deepEqual({ ...after, [metric]: {} }, { ...before, [metric]: {} });
    const undone = saved(
      left,
      writes.map((write) => undoingWrite(write, held)),
    );
    assert.deepEqual(dailyReadings(undone, [mood]), before);
  });
  fc.assert(property, { seed: 12, numRuns: 300 });
});

test('an export has whole days in the user’s unit, and a name stays text', () => {
  const days = { '2026-03-02': { value: 68.0388555 }, [DAY]: { value: 0 }, '2026-03-03': { value: 1, partial: true } };
  const csv = metricAsCsv({ metric: describeMetric(weight), name: '=Weight', unitName: 'lb', units: 'imperial', days });
  assert.equal(csv, `\uFEFFdate,"'=Weight (lb)"\r\n2026-03-01,0\r\n2026-03-02,150\r\n`);
});
