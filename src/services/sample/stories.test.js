import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { localInstant, shiftDay } from '#src/core/days.js';
import { adviseNext, showsCause } from '#src/core/experiments/advice.js';
import { roundsOf } from '#src/core/experiments/rounds.js';
import { assessHabit } from '#src/core/experiments/habits.js';
import { parseWrite } from '#src/core/records/schemas.js';
import { createFixtureHealthStore } from './fixtureHealthStore.js';
import { SAMPLE_HISTORY_DAYS, sampleHabits, storyWrites } from './stories.js';

async function sampleOn(today) {
  const now = () => localInstant(today);
  const fixture = createFixtureHealthStore({ habits: sampleHabits(today), dayZero: today, now });
  const { days } = await fixture.read({ from: shiftDay(today, -SAMPLE_HISTORY_DAYS), to: today });
  const measured = Object.entries(days).flatMap(([date, values]) =>
    Object.entries(values).map(([metric, value]) => ({ type: 'healthSample', data: { date, metric, value } })),
  );
  const writes = storyWrites({ madeOn: today, t: (key) => key });
  const experiments = writes.filter(({ type }) => type === 'experiment');
  const habitOf = (id) =>
    assessHabit({ experiments: roundsOf({ id, data: {} }, experiments), records: [...measured, ...writes], today });
  return { writes, habitOf };
}

test('whatever the day, the sample has a maybe that a coin-flip round settled, an open one and a clear one', async () => {
  const property = fc.asyncProperty(fc.integer({ min: 0, max: 3000 }), async (offset) => {
    const { habitOf } = await sampleOn(shiftDay('2025-01-01', offset));
    const settled = habitOf('sample-noScreensInBed');
    const [maybe, flipped] = settled.rounds.map(({ result }) => result);
    assert.deepEqual([maybe.verdict, maybe.evidence], ['improved', 'within_usual']);
    assert.deepEqual(adviseNext(maybe), { kind: 'test_more', rounds: 1, design: 'coin_flip' });
    assert.deepEqual(
      [flipped.design, settled.result.verdict, showsCause(settled.result)],
      ['coin_flip', 'improved', true],
    );

    const [open, clear] = ['sample-slowBreathing', 'sample-lunchWalk'].map((id) => habitOf(id).result);
    assert.deepEqual([open.verdict, open.evidence], ['improved', 'within_usual']);
    assert.deepEqual([clear.verdict, clear.evidence], ['improved', 'beyond_usual']);
  });
  await fc.assert(property, { seed: 7, numRuns: 10 });
});

test('the sample’s records are ones that a server takes', async () => {
  const { writes } = await sampleOn('2026-03-01');
  const problems = writes.map((write) => parseWrite({ ...write, updatedAt: '2026-03-01T10:00:00Z' }).problem);
  assert.deepEqual(problems.filter(Boolean), []);
});
