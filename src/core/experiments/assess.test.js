import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { shiftDay } from '../days.js';
import { PRESETS } from '../metrics.js';
import { metricTable } from '../outcomes.js';
import { ML_PER_FL_OZ } from '../units.js';
import { assessExperiment } from './assess.js';
import { isLookBack, stateOf } from './rounds.js';
import { planCoinFlips } from './coinFlips.js';
import { daysAsCsv } from './daysCsv.js';
import { START, dayAt } from '#test/support/madeUpDays.js';
import { dayRecord, experiment, samples, steps } from '#test/support/madeUpRecords.js';
import { cautionsOf, whatElseMoved } from './surroundings.js';

const WALK = experiment('walk');
const habitDays = planCoinFlips({ startDate: START, seed: 4 });
const assess = (records, offset, subject = WALK) =>
  assessExperiment({ experiment: subject, records, today: dayAt(offset) });

function csvRows(assessment, { name = 'Steps', units = 'metric', outcomes = [] } = {}) {
  const metric = metricTable(outcomes)[assessment.experiment.data.targetMetric];
  return Papa.parse(daysAsCsv(assessment, { metric, name, units }), { header: true, skipEmptyLines: true }).data;
}

test('missed days are reported and still count', () => {
  const checkIns = ['missed', 'kept'].map((answer, offset) => dayRecord('checkIn', offset, { answer }));
  const { result, adherence } = assess([...steps(-14, -1, 6000), ...steps(0, 13, 6600), ...checkIns], 14);
  assert.deepEqual([result.verdict, result.testDays, adherence], ['improved', 14, { kept: 1, partly: 0, missed: 1 }]);
});

test('both results are given only when setting days aside changes the outcome', () => {
  const records = [...steps(-14, -1, 6000), ...steps(0, 12, 6400), ...steps(13, 13, 200)];
  const changed = assess([...records, dayRecord('setAside', 13, { reason: 'ill' })], 14);
  assert.deepEqual([changed.result.verdict, changed.withEveryDay.verdict], ['improved', 'no_clear_change']);
  assert.equal(assess([...records, dayRecord('setAside', 2, { reason: 'travel' })], 14).withEveryDay, null);
});

test('another experiment’s set-aside day does not apply', () => {
  const foreign = dayRecord('setAside', 3, { reason: 'ill', experimentId: 'other' });
  assert.equal(assess([...steps(0, 13, 6000), foreign], 14).result.testDays, 14);
});

test('a total imported before its day was over does not count', () => {
  const { result, days } = assess([...steps(0, 12, 6000), ...steps(13, 13, 900, { partial: true })], 14);
  assert.deepEqual([result.testMean, days.at(-1).state], [6000, 'partial']);
});

test('an experiment made after its start is a look back', () => {
  assert.deepEqual([isLookBack(WALK), isLookBack(experiment('old', { createdOn: dayAt(1) }))], [false, true]);
});

test('an experiment abandoned on day 4 keeps three days with the habit and no verdict, also in its CSV', () => {
  const stopped = experiment('walk', { status: 'abandoned', abandonedOn: dayAt(3) });
  const assessment = assess([...steps(-14, -1, 6000), ...steps(0, 2, 7000), ...steps(3, 13, 9000)], 40, stopped);
  const { verdict, testDays, testMean } = assessment.result;
  assert.deepEqual([stateOf(stopped, dayAt(40)), verdict, testDays, testMean], ['abandoned', null, 3, 7000]);
  const onHabit = csvRows(assessment).filter(({ window }) => window === 'test');
  assert.deepEqual(
    onHabit.map((row) => `${row.steps} ${row.counted}`),
    ['7000 yes', '7000 yes', '7000 yes', ' no'],
  );
});

test('an abandoned experiment overlaps others only while it ran', () => {
  const assessment = assess([...steps(-14, -1, 6000), ...steps(0, 13, 9000)], 14);
  const overlaps = (abandonedOn) => {
    const other = experiment('other', {
      targetMetric: 'sleep',
      startDate: dayAt(-20),
      status: 'abandoned',
      abandonedOn,
    });
    return cautionsOf(assessment, [WALK, other], dayAt(14)).filter(({ kind }) => kind === 'other_experiment').length;
  };
  assert.deepEqual([overlaps(dayAt(-14)), overlaps(dayAt(-13))], [0, 1]);
});

for (const [targetMetric, value] of [
  ['sleep', 420],
  [PRESETS.sleepQuality, 3],
]) {
  for (const [plan, lastNight] of [
    [{}, 13],
    [{ habitDays, lag: 0 }, 27],
    [{ habitDays, lag: 1 }, 28],
  ]) {
    test(`a verdict on ${targetMetric} waits for night ${lastNight + 1}, but no longer than a day`, () => {
      const subject = experiment('walk', { targetMetric, direction: 'up', ...plan });
      const verdictWith = (nights, offset) =>
        assess(samples(targetMetric, -14, nights, value), offset, subject).result.verdict;
      assert.equal(verdictWith(lastNight - 1, lastNight + 1), null);
      assert.equal(verdictWith(lastNight, lastNight + 1), 'no_clear_change');
      assert.equal(verdictWith(lastNight - 1, lastNight + 2), 'no_clear_change');
    });
  }
}

test('with a lag, a day shows the next day’s value, and setting it aside leaves that value out', () => {
  const records = steps(0, 28, (date) => (habitDays.includes(shiftDay(date, -1)) ? 9000 : 6000));
  const ill = dayRecord('setAside', 0, { date: habitDays[0], reason: 'ill' });
  const assessment = assess([...records, ill], 29, experiment('walk', { habitDays, lag: 1 }));
  const { baselineDays, testDays, difference } = assessment.result;
  assert.deepEqual([baselineDays, testDays, difference], [14, 13, 3000]);
  const row = csvRows(assessment).find(({ planned_for: date }) => date === habitDays[0]);
  assert.deepEqual([row.date, row.window, row.steps, row.counted], [shiftDay(habitDays[0], 1), 'test', '9000', 'no']);
});

test('the days shown as counted are the days that the result counts, in every design and state', () => {
  const offset = fc.integer({ min: -16, max: 32 });
  const plan = fc.constantFrom({}, { habitDays, lag: 0 }, { habitDays, lag: 1 });
  const gaps = fc.array(offset, { maxLength: 8 });
  const property = fc.property(plan, offset, fc.option(offset), gaps, gaps, (more, today, stop, missing, aside) => {
    const stopped = stop !== null && stop <= today && { status: 'abandoned', abandonedOn: dayAt(stop) };
    const nights = samples('sleep', -14, 30, (_, index) => 400 + index).filter(
      (_, index) => !missing.includes(index - 14),
    );
    const records = [...nights, ...aside.map((day) => dayRecord('setAside', day, { reason: 'ill' }))];
    const { days, result } = assess(records, today, experiment('walk', { targetMetric: 'sleep', ...more, ...stopped }));
    const counted = (wanted) => days.filter(({ side, state }) => side === wanted && state === 'valid').length;
    assert.deepEqual([counted('baseline'), counted('habit')], [result.baselineDays, result.testDays]);
    assert.ok(!(stopped && result.verdict));
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test('what else moved names an own outcome, and nothing that stayed level', () => {
  const wobbling = (level) => (_, index) => level + (index % 2);
  const mood = [...samples(PRESETS.mood, -14, -1, wobbling(1)), ...samples(PRESETS.mood, 0, 13, wobbling(4))];
  const assessment = assess([...steps(-14, 13, 6000), ...samples('sleep', -14, 13, wobbling(420)), ...mood], 14);
  assert.deepEqual(
    whatElseMoved(assessment, dayAt(14)).map(({ metric, difference }) => [metric, difference]),
    [[PRESETS.mood, 3]],
  );
});

test('the exported days keep a note as text, whatever it starts with', () => {
  const rows = csvRows(assess([...steps(0, 0, 6000), dayRecord('dayNote', 0, { note: '=1+1,\n"two"' })], 14));
  assert.equal(rows.length, 28);
  assert.deepEqual(
    [rows[13].steps, rows[14].steps, rows[14].counted, rows[14].note],
    ['', '6000', 'yes', '\'=1+1,\n"two"'],
  );
});

test('the exported days are in the user’s units, and under an own outcome’s name', () => {
  const water = assess(
    samples('water', -14, -14, 56 * ML_PER_FL_OZ),
    14,
    experiment('walk', { targetMetric: 'water' }),
  );
  assert.equal(csvRows(water, { units: 'imperial' })[0].water_fl_oz, '56');
  assert.equal(csvRows(water)[0].water_ml, '1656.118');

  const key = 'number-night-abc';
  const own = assess(samples(key, -14, -14, 0), 20, experiment('walk', { targetMetric: key, direction: 'down' }));
  const [row] = csvRows(own, { name: '=Wakings', outcomes: [{ id: key, data: { unitName: 'times' } }] });
  assert.deepEqual([row.night_of, row["'=Wakings (times)"]], [dayAt(-14), '0']);
});
