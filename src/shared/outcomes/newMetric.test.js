// Adds a row to the table as it loads, and takes that metric through the product.
import assert from 'node:assert/strict';
import { register } from 'node:module';
import { test } from 'node:test';
import i18next from 'i18next';

const ROW = `floors: {
  unit: 'floors', daily: 'total', valid: [0, 500], better: 'up', decimals: 0,
  pattern: { drift: 0.15, driftDays: 10, weekday: 0.1, trust: 0.5 }, icon: 'up', accent: '#FFFFFF',
},`;
const HOOKS = `export async function load(url, context, next) {
  const loaded = await next(url, context);
  if (!url.endsWith('/core/metrics.js')) return loaded;
  return { ...loaded, source: String(loaded.source).replace('export const METRICS = {', (start) => start + ${JSON.stringify(ROW)}) };
}`;
register(`data:text/javascript,${encodeURIComponent(HOOKS)}`);

const core = await import('#src/core/index.js');
const { dailyReadings, valuesOf } = await import('#src/core/dailyValues.js');
const { OUTCOME_KINDS, PRESETS, describeMetric } = await import('#src/core/metrics.js');
const { dayValueWrite } = await import('#src/core/outcomes.js');
const { parseWrite } = await import('#src/core/records/schemas.js');
const { SHAREABLE } = await import('#src/core/care/shareable.js');
const { weekReport } = await import('#src/core/reports/weekReport.js');
const { measured } = await import('#test/support/history.js');
const { stringTree } = await import('#test/support/words.js');
const { createFormat } = await import('../i18n/format.js');
const { ICON_PATHS } = await import('../components/iconPaths.js');
const { accents } = await import('../theme/tokens.js');

const english = stringTree('en');
english.metrics.floors = 'Floors';
english.units.amount.floors = '{{amount}} floors';
english.units.name.floors = 'floors';
const t = await i18next.createInstance().init({ lng: 'en', resources: { en: { translation: english } } });
const format = createFormat({ t, locale: 'en', units: 'imperial' });

const fortnight = (mean) => Array.from({ length: 14 }, (_, index) => mean + (index % 2));
const records = measured('floors', '2026-03-02', [...fortnight(10), ...fortnight(20)]);

test('an eleventh metric is stored, judged, reported and shared with no change but its row', () => {
  const stored = (write) => parseWrite({ ...write, updatedAt: '2026-04-01T12:00:00Z' }).problem;
  assert.equal(stored(records[0]), undefined);
  assert.match(stored(dayValueWrite({ metric: 'floors', date: '2026-03-02', value: 501 })), /range/);

  const values = valuesOf(dailyReadings(records).floors);
  const question = { metric: 'floors', startDate: '2026-03-16', today: '2026-04-01', values };
  assert.equal(core.evaluateExperiment(question).verdict, 'improved');
  assert.ok(core.forecastExperiment(question).detectablePct > 0);
  const report = weekReport({ weekStart: '2026-03-16', records, goalRecords: [], today: '2026-04-01' });
  assert.match(JSON.stringify(report), /floors/);
  assert.ok(SHAREABLE.includes('floors'));
});

test('an eleventh metric is imported from a column with its name', async () => {
  const { days } = await core.readHistory(new Blob(['date,steps,floors\n2026-03-02,8000,12\n']), { timeZone: 'UTC' });
  assert.deepEqual(days, { '2026-03-02': { steps: 8000, floors: 12 } });
});

test('an eleventh metric is shown and typed with no more than its strings', () => {
  assert.deepEqual(
    [format.name('floors'), format.difference('floors', 3), format.readTyped('floors', '12'), accents.floors],
    ['Floors', '+3 floors', { value: 12 }, '#FFFFFF'],
  );
});

test('a rating shows on its scale and changes by points, and weight follows the units', () => {
  const { mood, weight, fallAsleep } = PRESETS;
  assert.deepEqual(
    [
      format.value(mood, 3.43),
      format.difference(mood, -0.57),
      format.difference(mood, 1),
      format.value(fallAsleep, 25),
    ],
    ['3.4 of 5', '−0.6 points', '+1 point', '25\u00a0min'],
  );
  assert.equal(format.typed(weight, format.readTyped(weight, '150').value), '150');
});

test('every row has its icon, name and unit', () => {
  for (const key of [...core.METRIC_NAMES, ...Object.keys(OUTCOME_KINDS), ...Object.values(PRESETS)]) {
    assert.ok(ICON_PATHS[describeMetric(key).icon], key);
    assert.doesNotMatch([format.name(key), format.value(key, 2), format.typedUnit(key)].join(), /[a-z]\.[a-z]/, key);
  }
});
