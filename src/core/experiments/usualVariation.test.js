import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planCoinFlips } from './coinFlips.js';
import { evaluateExperiment } from './evaluate.js';
import { AFTER, START, dayAt, daysOf, normalNoise, twoLevels, wandering } from '#test/support/madeUpDays.js';

const evaluate = (metric, values, setAside) =>
  evaluateExperiment({ metric, startDate: START, today: AFTER, values, setAside, direction: 'up' });
const widthOf = ({ range }) => range.high - range.low;

// People as they might be, drawn by rules that the method does not share. Each gives a day's offset → its value.
const PEOPLE = {
  'a weekend walker': {
    metrics: ['steps', 'number'],
    draw: (noise) => (offset) => (Math.abs(offset % 7) === 3 ? 12_000 : 7000) * Math.exp(0.35 * noise()),
  },
  'a sleeper who catches up after a short night': {
    metrics: ['sleep'],
    draw: (noise) => {
      const next = wandering(noise, -0.2);
      return () => 430 + 55 * next();
    },
  },
  'someone with spells of a few days': {
    metrics: ['hrv', 'water', 'number'],
    draw: (noise) => {
      const next = wandering(noise, 0.45);
      return () => 60 * Math.exp(0.25 * next());
    },
  },
  'someone whose level wanders over weeks': {
    metrics: ['sugar', 'number'],
    draw: (noise) => {
      const next = wandering(noise, 0.93);
      return () => 100 + 10 * next() + 15 * noise();
    },
  },
  'a smoothed heart rate': {
    metrics: ['restingHr', 'number'],
    draw: (noise) => {
      const next = wandering(noise, 0.85);
      return () => 60 + 3 * next();
    },
  },
  'a rater who mostly gives top marks': {
    metrics: ['rating'],
    draw: (noise) => {
      const next = wandering(noise, 0.3);
      return () => Math.max(1, Math.min(5, Math.round(4.6 + next())));
    },
  },
  'someone with a rare headache': { metrics: ['number'], draw: (noise) => () => Number(noise() > 1.2) },
};

for (const [who, { metrics, draw }] of Object.entries(PEOPLE)) {
  test(`false alarms are no more than about 1 in 20 for ${who}, in both designs`, () => {
    const noise = normalNoise(3);
    const people = Array.from({ length: 200 }, () => daysOf(-70, 27, draw(noise)));
    for (const metric of metrics) {
      for (const planOf of [() => null, (seed) => planCoinFlips({ startDate: START, seed })]) {
        const alarms = people.filter((values, seed) => {
          const question = { metric, startDate: START, habitDays: planOf(seed), today: dayAt(28), values };
          return evaluateExperiment({ ...question, direction: 'up' }).evidence === 'beyond_usual';
        });
        assert.ok(alarms.length <= 0.085 * people.length, `${alarms.length} for ${metric}`);
      }
    }
  });
}

test('a heart rate that is not smoothed gets the narrower range that its days deserve', () => {
  const values = twoLevels(60, 57, { spread: 2, history: 84 });
  assert.equal(evaluate('restingHr', values).evidence, 'beyond_usual');
});

test('a number that drifts gets a wider range than one that only jitters as much from day to day', () => {
  const next = wandering(normalNoise(1), 0.95);
  const drifting = daysOf(-98, 13, () => 80 + 3 * next());
  const jittering = twoLevels(80, 80, { spread: 0.7, history: 84 });
  assert.ok(widthOf(evaluate('number', drifting)) > 3 * widthOf(evaluate('number', jittering)));
});

test('headaches on most days against none are beyond the usual, and on four days are not', () => {
  const withHeadaches = (days) => daysOf(-98, 13, (offset) => Number(days.includes(offset)));
  assert.equal(evaluate('number', withHeadaches([0, 2, 3, 5, 8, 9, 11, 13])).evidence, 'beyond_usual');
  assert.equal(evaluate('number', withHeadaches([1, 4, 9, 12])).evidence, 'within_usual');
});

test('a rating’s range stays on its scale', () => {
  const nearTop = daysOf(-14, 13, (offset) => (offset === -3 ? 4 : 5));
  const { range, baselineMean, evidence } = evaluate('rating', nearTop);
  assert.deepEqual([baselineMean + range.high, evidence], [5, 'within_usual']);
  assert.equal(evaluate('rating', twoLevels(2, 1)).range.low, -1);
});

test('the same change is beyond usual for a steady person and within it for a changeable one', () => {
  assert.equal(evaluate('steps', twoLevels(8000, 9500, { spread: 500 })).evidence, 'beyond_usual');
  assert.equal(evaluate('steps', twoLevels(8000, 9500, { spread: 3000 })).evidence, 'within_usual');
});

test('earlier fortnights that swung as far make a change usual', () => {
  const windows = twoLevels(8000, 9500, { spread: 500 });
  const swinging = daysOf(-98, -15, (offset) => (Math.floor(offset / 14) % 2 === 0 ? 12_000 : 5000));
  assert.equal(evaluate('steps', { ...swinging, ...windows }).evidence, 'within_usual');
});

test('an earlier round’s effect does not blunt a repeat', () => {
  const values = daysOf(-42, 13, (offset) => (Math.floor(offset / 14) % 2 === 0 ? 57 : 62) + (offset % 2) / 2);
  const question = { metric: 'restingHr', startDate: START, today: AFTER, values };
  assert.equal(evaluateExperiment(question).evidence, 'within_usual');
  assert.equal(evaluateExperiment({ ...question, repeat: true }).evidence, 'beyond_usual');
});

test('the size of the effect does not widen its range', () => {
  const [small, large] = [8000, 16_000].map((after) => evaluate('steps', twoLevels(8000, after, { spread: 900 })));
  assert.ok(Math.abs(widthOf(small) - widthOf(large)) < 1e-6);
});

test('missing days widen the range', () => {
  const values = twoLevels(450, 450, { spread: 50, history: 84 });
  assert.ok(widthOf(evaluate('sleep', values, [-9, -5, -2, 3, 6, 11].map(dayAt))) > widthOf(evaluate('sleep', values)));
});

test('equal days still get a range, and one step of rounding is no evidence', () => {
  const water = evaluate('water', twoLevels(2000, 2500));
  assert.equal(water.evidence, 'beyond_usual');
  assert.ok(water.range.lowPct < 24 && water.range.highPct > 26);
  assert.equal(evaluate('water', twoLevels(2000, 2000)).evidence, 'within_usual');
  assert.equal(evaluate('spo2', twoLevels(96, 97, { history: 84 })).evidence, 'within_usual');
  assert.equal(evaluate('vo2max', twoLevels(40, 41, { history: 84 })).evidence, 'within_usual');
  assert.equal(evaluate('vo2max', twoLevels(40, 43, { history: 84 })).evidence, 'beyond_usual');
});

test('freak days in a window move the verdict but are no evidence', () => {
  const values = { ...twoLevels(8000, 8000, { spread: 500, history: 84 }), [dayAt(4)]: 60_000, [dayAt(5)]: 60_000 };
  const { verdict, evidence } = evaluate('steps', values);
  assert.deepEqual([verdict, evidence], ['improved', 'within_usual']);
});

test('a freak day weeks ago hardly widens the range', () => {
  const values = twoLevels(8000, 9500, { spread: 1000, history: 84 });
  assert.ok(
    widthOf(evaluate('steps', { ...values, [dayAt(-40)]: 80_000 })) < 1.15 * widthOf(evaluate('steps', values)),
  );
});
