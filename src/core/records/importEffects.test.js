import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importEffects, withoutEffects } from './importEffects.js';
import { sampleChanges, sampleWrites } from './imports.js';

const [FIRST, SECOND, THIRD] = ['2026-06-01', '2026-06-02', '2026-06-03'];
const record = (type, data) => ({
  type,
  id: `${data.metric}_${data.date}`,
  data,
  updatedAt: '2026-06-10T00:00:00.000Z',
});
const sample = (date, value) => record('healthSample', { date, metric: 'steps', value, source: 'Band' });

function effectsOf(held, days) {
  const sources = Object.fromEntries(Object.keys(days).map((date) => [date, { steps: 'Ring', water: 'Ring' }]));
  return importEffects({
    held,
    writes: sampleWrites(sampleChanges({ days, sources, held, readOn: '2026-07-01' }), 'run'),
  });
}

test('changed values are named, the largest change first, and typed or equal ones are not', () => {
  const held = [
    sample(FIRST, 8000),
    sample(SECOND, 9000),
    sample(THIRD, 5000),
    record('correction', { date: '2026-06-04', metric: 'steps', value: 1 }),
  ];
  const days = {
    [FIRST]: { steps: 8100 },
    [SECOND]: { steps: 900 },
    [THIRD]: { steps: 5000 },
    '2026-06-04': { steps: 7000 },
    '2026-06-05': { steps: 7000 },
  };
  const { replaced, added } = effectsOf(held, days);
  assert.deepEqual(
    [replaced.map(({ before, after }) => [before, after]), added],
    [
      [
        [9000, 900],
        [8000, 8100],
      ],
      [],
    ],
  );
  assert.deepEqual(effectsOf(held, withoutEffects(days, replaced)).replaced, []);
});

test('imported water on top of logged water is named apart', () => {
  const held = [record('intakeLog', { date: FIRST, kind: 'water', amount: 500 })];
  assert.deepEqual(effectsOf(held, { [FIRST]: { water: 1500 } }), {
    replaced: [],
    added: [{ metric: 'water', date: FIRST, before: 500, after: 2000 }],
  });
});
