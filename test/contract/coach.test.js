import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysScoring85, walkExperiment } from '../support/history.js';
import { describeBackends, describeServer } from './backends.js';

const asked = (question, more) => ({
  id: 'q1',
  question,
  today: '2026-03-11',
  language: 'en',
  units: 'metric',
  ...more,
});

describeBackends('coach', ({ signUp }) => {
  async function backendWith(records) {
    const { backend } = await signUp();
    await backend.putRecords(records.map((record) => ({ ...record, updatedAt: '2026-03-11T00:00:00.000Z' })));
    return backend;
  }
  const messagesOf = async (backend) =>
    (await backend.changesSince(null)).records.filter(({ type }) => type === 'coachMessage');

  test('it answers from the account’s records, and stores the question with its answer', async () => {
    const backend = await backendWith(daysScoring85('2026-03-02', 7));
    const { by, facts, metricsCited, records } = await backend.askCoach(asked('Steps last week?'));
    assert.deepEqual([by, metricsCited, facts[0].mean, facts[0].total], ['built_in', ['steps'], 4000, 28_000]);
    assert.deepEqual(
      records.map(({ data }) => [data.role, data.text]),
      [
        ['user', 'Steps last week?'],
        ['coach', ''],
      ],
    );
    assert.deepEqual(await messagesOf(backend), records);
  });

  test('a retry stores nothing twice', async () => {
    const { backend } = await signUp();
    await backend.askCoach(asked('How is my sleep?'));
    await backend.askCoach(asked('How is my sleep?'));
    assert.equal((await messagesOf(backend)).length, 2);
  });

  test('a suggested question works under any translation', async () => {
    const backend = await backendWith(walkExperiment('2026-02-01'));
    const { facts } = await backend.askCoach(asked('Jak było?', { language: 'pl', topic: 'experiment' }));
    assert.deepEqual([facts[0].result.verdict, facts[0].result.evidence], ['improved', 'beyond_usual']);
  });

  test('without an answer it offers questions, which it answers when they are sent back', async () => {
    const backend = await backendWith(daysScoring85('2026-03-02', 7));
    const { offers, facts } = await backend.askCoach(asked('steps on Thursday'));
    for (const again of [asked(offers[0]), asked('Any words', { query: facts[0].offers[0] })]) {
      const reply = await backend.askCoach({ ...again, id: again.question === offers[0] ? 'q2' : 'q3' });
      assert.deepEqual(
        [reply.facts[0].period.from, reply.facts[0].mean, reply.offers],
        ['2026-03-05', 4000, undefined],
      );
    }
  });

  test('another account’s records are not used', async () => {
    await backendWith(daysScoring85('2026-03-02', 7));
    const { backend } = await signUp();
    assert.equal((await backend.askCoach(asked('Steps last week?'))).facts[0].days, 0);
  });

  test('a bad question is refused and not stored', async () => {
    const { backend } = await signUp();
    const faults = [
      { question: '  ' },
      { question: 'a'.repeat(1001) },
      { today: '2026-02-30' },
      { topic: 'x' },
      { query: { about: 'figures', subject: 'steps', from: '2026-03-02', to: '2026-03-01' } },
      { language: 'xx' },
      { id: 'a.answer' },
    ];
    for (const fault of faults)
      await assert.rejects(backend.askCoach(asked('Sleep', fault)), { code: 'invalid_input' });
    assert.deepEqual(await messagesOf(backend), []);
  });
});

describeServer('coach without a sign-in', ({ connect }) => {
  test('a stranger is refused', () =>
    assert.rejects(connect({ token: 'none' }).askCoach(asked('Sleep')), { code: 'unauthorized' }));
});
