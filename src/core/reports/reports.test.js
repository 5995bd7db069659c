import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysScoring85, linkedWeeks, measured, session } from '#test/support/history.js';
import { mondayOf, shiftDay } from '../days.js';
import { listReports } from './listReports.js';
import { weekReport } from './weekReport.js';

const today = '2026-03-11';
const weekStart = '2026-03-02';
const reportOn = (records, more) => weekReport({ weekStart, records, goalRecords: [], today, ...more });

function list(records, options, reads = []) {
  const dates = records.map(({ data }) => data.date).sort();
  function read({ from, to }) {
    reads.push(from);
    return records.filter(({ data }) => data.date >= from && data.date <= to);
  }
  const lastDayBefore = (before) => dates.findLast((date) => date < before) ?? null;
  return listReports({ today, limit: 10, goalRecords: [], read, lastDayBefore, ...options });
}

test('a week has its score average, a chart and plain findings', () => {
  const records = [
    ...daysScoring85('2026-02-23', 13).filter(({ id }) => id !== 'steps_2026-03-04'),
    ...measured('steps', '2026-03-04', [8000]),
    session('workout', '2026-03-08', 45, { kind: 'run' }),
    session('workout', '2026-03-09', 10, { kind: 'run' }),
  ];
  const { avgScore, scoredDays, chart, discoveries } = reportOn(records);
  assert.deepEqual([avgScore, scoredDays], [88, 6]);
  assert.deepEqual(chart, { subject: 'score', values: [85, 85, 100, 85, 85, 85, null] });
  assert.deepEqual(discoveries, [
    { kind: 'compared', subject: 'score', mean: 87.5, days: 6, before: 85, beforeDays: 7 },
    {
      kind: 'extremes',
      subject: 'score',
      highest: { date: '2026-03-04', value: 100 },
      lowest: { date: weekStart, value: 85 },
    },
    { kind: 'loss', subject: 'steps', points: 12.5 },
    { kind: 'goal', subject: 'sleep', met: 6, days: 6 },
    { kind: 'sessions', subject: 'workouts', count: 1, minutes: 45, kinds: { run: 1 } },
  ]);
});

test('a week with data but no score has a report, and thin weeks are not compared', () => {
  const records = [
    ...measured('steps', '2026-02-27', [1000, 1000, 1000, 5000, 6000, 7000, 8000]),
    ...measured('sleep', weekStart, [420]),
  ];
  const { avgScore, chart, averages, discoveries } = reportOn(records);
  assert.equal(avgScore, null);
  assert.deepEqual(chart, { subject: 'steps', values: [5000, 6000, 7000, 8000, null, null, null] });
  assert.deepEqual(averages, [
    { metric: 'steps', mean: 6500, days: 4 },
    { metric: 'sleep', mean: 420, days: 1 },
  ]);
  assert.deepEqual(
    discoveries.map(({ kind }) => kind),
    ['extremes', 'goal'],
  );
});

test('reports tell of a weekend dip and of HRV that follows sleep, and name a mover only beyond the usual', async () => {
  const records = linkedWeeks('2025-09-22', 24);
  const { reports } = await list(records, { limit: 12 });
  const found = reports.flatMap(({ discoveries }) => discoveries.map(({ kind, subject }) => `${kind} ${subject}`));
  const count = (name) => found.filter((one) => one.startsWith(name)).length;
  assert.deepEqual([count('weekend steps'), count('link hrv')], [12, 12]);
  assert.ok(count('compared') <= 1, found.join());

  const doubled = records.map(({ data, ...record }) => ({
    ...record,
    data: data.metric === 'steps' && data.date >= weekStart ? { ...data, value: 2 * data.value } : data,
  }));
  const movers = reportOn(doubled).discoveries.filter(({ beyondUsual }) => beyondUsual);
  assert.deepEqual(
    movers.map(({ subject }) => subject),
    ['steps'],
  );
});

test('there is no report before Sunday is over, for an empty week, or from another weekday', () => {
  const records = daysScoring85(weekStart, 7);
  assert.equal(reportOn(records, { today: '2026-03-08' }), null);
  assert.equal(reportOn(records, { today: '2026-03-09' }).avgScore, 85);
  assert.equal(reportOn(records, { weekStart: '2026-03-03' }), null);
  assert.equal(reportOn(measured('steps', weekStart, [20])), null);
});

test('years without data cost no reads', async () => {
  const reads = [];
  const records = [...measured('steps', '2016-06-01', [5000]), ...measured('steps', '2026-03-04', [5000])];
  const { reports, next } = await list(records, {}, reads);
  assert.deepEqual([reports.map((report) => report.weekStart), next], [[weekStart, '2016-05-30'], null]);
  assert.equal(reads.length, 2);
});

test('pages hold every finished week with data once, newest first', () => {
  const entry = fc.tuple(fc.constantFrom('steps', 'sleep', 'unworn'), fc.integer({ min: 0, max: 150 }));
  const paging = fc.record({ limit: fc.integer({ min: 1, max: 5 }), patience: fc.constantFrom(1, 3, Infinity) });
  return fc.assert(
    fc.asyncProperty(fc.uniqueArray(entry, { selector: ([, age]) => age }), paging, async (entries, options) => {
      const records = entries.flatMap(([kind, age]) =>
        measured(kind === 'sleep' ? kind : 'steps', shiftDay(today, -age), [kind === 'unworn' ? 5 : 400]),
      );
      const weeks = entries
        .filter(([kind]) => kind !== 'unworn')
        .map(([kind, age]) => mondayOf(shiftDay(today, Number(kind === 'sleep') - age)))
        .filter((monday) => monday < mondayOf(today));
      const listed = [];
      for (let before = today; before;) {
        const page = await list(records, { ...options, before });
        listed.push(...page.reports.map((report) => report.weekStart));
        before = page.next;
      }
      assert.deepEqual(listed, [...new Set(weeks)].sort().reverse());
    }),
    { seed: 5, numRuns: 60 },
  );
});
