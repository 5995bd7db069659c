import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysScoring85, measured, ratedDays, session, walkExperiment } from '#test/support/history.js';
import { planCoinFlips } from '../experiments/coinFlips.js';
import { LANGUAGES } from '../languages.js';
import { METRIC_NAMES, PRESETS, entryRange } from '../metrics.js';
import { dayValueWrite, outcomeWrite } from '../outcomes.js';
import { parseWrite } from '../records/schemas.js';
import { converse } from './answer.js';
import { exchangesIn } from './thread.js';

const today = '2026-03-11';

function talk(question, records, { id = 'q', now = 0, ...more } = {}) {
  const read = ({ types, from, to }) =>
    records.filter(({ type, data }) => types.includes(type) && (!from || (data.date >= from && data.date <= to)));
  return converse({ id, question, today, language: 'en', ...more }, { read, now: () => now });
}

async function ask(question, records = [], more = {}) {
  const { record, problem } = parseWrite((await talk(question, records, more)).writes[1]);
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
  assert.deepEqual((await factsOf('How did my experiment go?'))[0].kind, 'no_experiment');
  for (const question of [
    'My steps experiments',
    'How did my sleep experiment go?',
    'Experiments last week',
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

const KNEE = outcomeWrite({ id: 'knee', name: 'Knee pain', kind: 'rating', better: 'down' });
const FULL = [
  ...walkExperiment('2026-03-05'),
  ...walkExperiment('2026-01-10', 'No tablet in bed'),
  ...ratedDays(PRESETS.headaches, today, 20),
  ...ratedDays(PRESETS.sleepQuality, today, 20),
  KNEE,
  dayValueWrite({ metric: KNEE.id, date: '2026-03-03', value: 4 }),
];

test('words that settle nothing get offers, with the one that was meant among them', async () => {
  const wanted = {
    'steps on Tuesday': 'steps: 2026-03-10?',
    'sleep in December': 'sleep: 2025-12-01 – 2025-12-31?',
    'Wie viele Schritte am Montag?': 'steps: 2026-03-09?',
    '12月の睡眠は？': 'sleep: 2025-12-01 – 2025-12-31?',
    'Ile kroków w lutym?': 'steps: 2026-02-01 – 2026-02-28?',
    'the most steps I’ve taken in a day': 'steps: 2006-03-12 – 2026-03-11?',
    'When does my experiment end?': 'experiment: Walk after lunch, 2026-03-05?',
    'Am I on track?': 'experiment: Walk after lunch, 2026-03-05?',
    'Was leaving the tablet worth it?': 'experiment: No tablet in bed, 2026-01-10?',
    'How is my knee?': 'Knee pain: 2026-03-05 – 2026-03-11?',
  };
  for (const [question, offer] of Object.entries(wanted)) {
    const { writes, offers } = await talk(question, FULL);
    assert.deepEqual([writes[1].data.facts[0].kind, offers.length], ['cannot_answer', 3], question);
    assert.ok(offers.includes(offer), `${question}: ${offers}`);
  }
});

test('every offer has an answer, as its query and as its words in any language', async () => {
  const questions = ['zzz', 'zzz experiment', 'zzz recovery', 'zzz headaches?', 'zzz knee', 'zzz what have I learned'];
  const subjects = [...METRIC_NAMES, 'workouts', 'sleep quality'].map((name) => `${name} zzz`);
  const brief = (facts) => facts.map(({ kind, subject, habit, days }) => [kind, subject, habit, days]);
  for (const language of Object.keys(LANGUAGES)) {
    for (const question of [...questions, ...subjects]) {
      const { writes, offers } = await talk(question, FULL, { language });
      for (const [index, query] of writes[1].data.facts[0].offers.entries()) {
        if (index > 0 && subjects.includes(question)) continue;
        const facts = await factsOf('', FULL, { query });
        assert.equal(facts[0].offers, undefined);
        assert.deepEqual(brief(await factsOf(offers[index], FULL, { language })), brief(facts), offers[index]);
      }
    }
  }
});

test('a record is looked for in all days', async () => {
  const query = { about: 'figures', subject: 'steps', from: '2006-03-12', to: today };
  const [{ period, highest }] = await factsOf('', [...FULL, ...measured('steps', '2017-05-01', [31_000])], { query });
  assert.deepEqual([period.name, period.from, highest.value], ['all', '2017-05-01', 31_000]);
});

test('own outcomes and habits are answered by name, even where that names a symptom', async () => {
  const answers = {
    'How was my knee pain last week?': KNEE.id,
    'how many headaches last week': PRESETS.headaches,
    'Wie waren meine Kopfschmerzen letzte Woche?': PRESETS.headaches,
    '先週の睡眠の質は？': PRESETS.sleepQuality,
    'Did no tablet in bed help?': 'steps',
  };
  for (const [question, subject] of Object.entries(answers)) {
    assert.deepEqual((await ask(question, FULL)).metricsCited, [subject], question);
  }
  for (const question of ['I have headaches', 'My knee pain is bad', 'What should I take for my knee pain?']) {
    assert.equal((await factsOf(question, FULL))[0].kind, 'clinician', question);
  }
  assert.equal(
    (await factsOf('Did melatonin help?', walkExperiment('2026-01-10', 'Melatonin at nine')))[0].kind,
    'experiment',
  );
  assert.equal((await factsOf('Did melatonin help?', FULL))[0].kind, 'clinician');
});

test('a habit’s rounds are pooled, its open coin-flip round follows, and cautions come along', async () => {
  const [first, second] = ['2025-11-01', '2026-01-01'].map((start) => walkExperiment(start));
  second[0].data.seriesId = first[0].id;
  const startDate = '2026-02-20';
  const flips = { ...second[0].data, startDate, habitDays: planCoinFlips({ startDate, seed: 1 }), lag: 0 };
  const other = { ...first[0].data, habit: 'Stairs', targetMetric: 'sleep' };
  const records = [
    ...first,
    ...second,
    ...[flips, other].map((data, id) => ({ type: 'experiment', id: `e${id}`, data })),
  ];
  const [pooled, open, ...rest] = await factsOf('Did the lunch walk help?', records);
  assert.deepEqual([pooled.result.rounds, pooled.result.testDays, pooled.advice.kind, rest], [2, 28, 'keep', []]);
  assert.deepEqual([pooled.cautions[0].other.habit, pooled.cautions[0].round], ['Stairs', 1]);
  assert.deepEqual([open.result.design, open.result.day, open.to], ['coin_flip', 20, '2026-03-19']);
  const learned = await factsOf('What have I learned?', records);
  assert.deepEqual(
    learned.map(({ habit, result }) => [habit, result.verdict]),
    [
      ['Walk after lunch', 'improved'],
      ['Stairs', 'no_clear_change'],
    ],
  );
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
    ...(await talk('a', [], { id: 'a', now: 1 })).writes,
    ...(await talk('b', [], { id: 'b', now: 2 })).writes.reverse(),
  ];
  const ids = exchangesIn([...messages, ...measured('steps', today, [1])]).map((one) =>
    one.messages.map(({ id }) => id),
  );
  assert.deepEqual(ids, [
    ['b', 'b.answer'],
    ['a', 'a.answer'],
  ]);
});
