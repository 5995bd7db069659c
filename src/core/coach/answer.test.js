import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysScoring85, measured, session, walkExperiment } from '../../../test/support/history.js';
import { METRIC_NAMES, entryRange } from '../metrics.js';
import { parseWrite } from '../records/schemas.js';
import { converse } from './answer.js';
import { exchangesIn } from './thread.js';

const today = '2026-03-11';

function talk(question, records, { id = 'q', now = 0 } = {}) {
  const read = ({ types, from, to }) =>
    records.filter(({ type, data }) => types.includes(type) && (!from || (data.date >= from && data.date <= to)));
  return converse({ id, question, today, language: 'en' }, { read, now: () => now });
}

async function ask(question, records = []) {
  const { record, problem } = parseWrite((await talk(question, records))[1]);
  assert.equal(problem, undefined);
  return record.data;
}
const factsOf = async (...asked) => (await ask(...asked)).facts;

test('a metric over a week: gaps and unworn days are left out, and today is kept apart', async () => {
  const records = measured('steps', '2026-03-02', [5000, 7000, null, null, null, null, 40, 9000, 6000, 30]);
  const { facts, metricsCited, by } = await ask('How many steps this week?', records);
  assert.deepEqual([by, metricsCited], ['built_in', ['steps']]);
  assert.deepEqual(facts, [
    {
      kind: 'measure',
      subject: 'steps',
      period: { name: 'thisWeek', from: '2026-03-09', to: today },
      days: 2,
      mean: 7500,
      total: 15_030,
      lowest: { date: '2026-03-10', value: 6000 },
      highest: { date: '2026-03-09', value: 9000 },
      unfinished: { date: today, value: 30 },
      goal: { amount: 8000, met: 1 },
      before: { from: '2026-03-02', to: '2026-03-08', days: 2, mean: 6000 },
    },
  ]);
});

test('a period without data is not filled from another', async () => {
  const [fact] = await factsOf('Steps yesterday', measured('steps', '2026-03-09', [9000]));
  assert.deepEqual([fact.period.name, fact.days, fact.mean], ['yesterday', 0, null]);
});

test('last night is the night that began yesterday', async () => {
  const records = measured('sleep', '2026-03-09', [400, 450]);
  for (const when of ['last night', 'yesterday', 'today']) {
    const [{ period, mean, before }] = await factsOf(`How did I sleep ${when}?`, records);
    assert.deepEqual([period.name, mean, before.mean], ['lastNight', 450, 400]);
  }
  const both = await factsOf('Sleep today vs yesterday', records);
  assert.deepEqual(
    both.map(({ mean }) => mean),
    [450, 400],
  );
});

test('what lowered the score is told for the latest day that has one', async () => {
  const { facts, metricsCited } = await ask('Why is my score low?', daysScoring85('2026-03-08', 2));
  assert.deepEqual([facts[0].period, facts[0].mean], [{ name: 'day', from: '2026-03-09', to: '2026-03-09' }, 85]);
  assert.deepEqual(facts[0].losses[0], { metric: 'steps', points: 15 });
  assert.deepEqual(metricsCited, ['score', 'steps', 'sleep', 'water']);
});

test('each day is held against the goal that it had', async () => {
  const goals = { from: '2026-03-10', steps: 5000, waterMl: 2000, kcalTarget: 2000, sleepHours: 8, sugarMaxG: 50 };
  const records = [{ type: 'goals', data: goals }, ...measured('steps', '2026-03-09', [6000, 6000])];
  assert.deepEqual((await factsOf('Did I hit my step goal this week?', records))[0].goal, { amount: 5000, met: 1 });
});

test('recovery includes breathing sessions, and workouts are counted by kind', async () => {
  const records = [
    ...measured('hrv', '2026-03-09', [40, 50]),
    session('mindfulSession', '2026-03-10', 3),
    session('workout', today, 30, { kind: 'run' }),
    session('workout', '2026-03-09', 20, { kind: 'run' }),
    session('workout', '2026-03-01', 90, { kind: 'cycle' }),
  ];
  const [hrv, restingHr, breathing] = await factsOf('How is my recovery?', records);
  assert.deepEqual([hrv.mean, restingHr.mean, breathing.count, breathing.minutes], [45, null, 1, 3]);
  const [{ count, minutes, kinds }] = await factsOf('Workouts this week', records);
  assert.deepEqual([count, minutes, kinds], [2, 50, { run: 2 }]);
});

test('an experiment is found by its habit or metric, and its verdict comes with the evidence', async () => {
  const records = [...walkExperiment('2026-02-01'), ...walkExperiment('2025-10-01', 'Take the stairs')];
  const habits = async (question) => (await factsOf(question, records)).map(({ habit, kind }) => habit ?? kind);
  assert.deepEqual(await habits('How did my last experiment go?'), ['Walk after lunch']);
  assert.deepEqual(await habits('Did the stairs help?'), ['Take the stairs']);
  assert.deepEqual(await habits('My steps experiments'), ['Walk after lunch', 'Take the stairs']);
  assert.deepEqual(await habits('How did my sleep experiment go?'), ['no_experiment']);
  assert.deepEqual(await habits('Experiments last week'), ['no_experiment']);
  for (const question of [
    'How did my caffeine experiment go?',
    'Should I repeat my experiment?',
    'Do steps help?',
    'How does the score work?',
  ]) {
    assert.deepEqual(await habits(question), ['cannot_answer'], question);
  }
  const [{ result }] = await factsOf('lunch experiment', records);
  assert.deepEqual([result.verdict, result.effectPct, result.evidence], ['improved', 10, 'beyond_usual']);
});

test('a running or abandoned experiment has no verdict', async () => {
  const [running] = await factsOf('experiment', walkExperiment('2026-03-05'));
  assert.deepEqual([running.state, running.result.day, running.result.verdict], ['running', 7, null]);
  const records = walkExperiment('2026-02-01');
  records[0].data.status = 'abandoned';
  const [abandoned] = await factsOf('experiment', records);
  assert.deepEqual([abandoned.state, abandoned.result.verdict], ['abandoned', null]);
});

test('the last experiment is the last with a verdict, before one that was abandoned since', async () => {
  const [dropped] = walkExperiment('2026-02-20', 'Take the stairs');
  dropped.data.status = 'abandoned';
  const habits = async (records) => (await factsOf('my last experiment', records)).map(({ habit }) => habit);
  assert.deepEqual(await habits([dropped, ...walkExperiment('2026-02-01')]), ['Walk after lunch']);
  assert.deepEqual(await habits([dropped]), ['Take the stairs']);
});

test('a symptom is answered with no numbers', async () => {
  const { facts, metricsCited } = await ask('Is my sleep why I feel dizzy?', daysScoring85('2026-03-01', 10));
  assert.deepEqual([facts, metricsCited], [[{ kind: 'clinician' }], []]);
});

test('on any history an answer can be stored, and the points lost add up to the score', () => {
  const daysOf = (metric) => {
    const [min, max] = entryRange(metric);
    const value = fc.option(fc.double({ min, max, noNaN: true }), { freq: 3 });
    return fc.array(value, { maxLength: 10, size: 'max' }).map((values) => measured(metric, '2026-03-02', values));
  };
  const question = 'score, sleep, sugar and recovery this week and last week';
  return fc.assert(
    fc.asyncProperty(fc.tuple(...METRIC_NAMES.map(daysOf)), async (history) => {
      const facts = await factsOf(question, history.flat());
      assert.equal(facts.length, 12);
      for (const { mean, losses } of facts.filter((fact) => fact.subject === 'score' && fact.days > 0)) {
        assert.ok(Math.abs(losses.reduce((sum, { points }) => sum + points, mean) - 100) < 0.51);
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('the thread pairs each question with its answer, newest first', async () => {
  const messages = [
    ...(await talk('a', [], { id: 'a', now: 1 })),
    ...(await talk('b', [], { id: 'b', now: 2 })).reverse(),
  ];
  const ids = exchangesIn([...messages, ...measured('steps', today, [1])]).map((one) =>
    one.messages.map(({ id }) => id),
  );
  assert.deepEqual(ids, [
    ['b', 'b.answer'],
    ['a', 'a.answer'],
  ]);
});
