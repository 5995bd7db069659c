import assert from 'node:assert/strict';
import { test } from 'node:test';
import i18next from 'i18next';
import { readHistory } from '#src/core/history/readHistory.js';
import { LANGUAGES } from '#src/core/languages.js';
import { metricAsCsv } from '#src/core/metricCsv.js';
import { PRESETS, entryRange } from '#src/core/metrics.js';
import { metricTable, outcomeWrite, presetWrite } from '#src/core/outcomes.js';
import { UNIT_SYSTEMS } from '#src/core/units.js';
import { createFormat } from '../i18n/format.js';
import { stringTree } from '#test/support/words.js';

const DAYS = ['2026-03-01', '2026-03-02'];
const table = metricTable([
  ...Object.values(PRESETS).map(presetWrite),
  outcomeWrite({ id: 'waist', name: 'Waist, at noon', kind: 'number', unitName: 'cm', better: 'down' }),
]);

for (const language of Object.keys(LANGUAGES)) {
  test(`each metric's export in ${language} is imported as the same days, or asked about`, async () => {
    const resources = { [language]: { translation: stringTree(language) } };
    const t = await i18next.createInstance().init({ lng: language, resources });
    const misread = [];
    for (const units of UNIT_SYSTEMS) {
      const format = createFormat({ t, locale: language, units, table });
      const outcomes = Object.values(table)
        .filter(({ own }) => own)
        .map(({ key }) => ({ key, name: format.name(key) }));
      for (const metric of Object.values(table)) {
        const [low, high] = entryRange(metric.key);
        const value = Math.min(high, low + 71);
        const days = Object.fromEntries(DAYS.map((date) => [date, { value }]));
        const [name, unitName] = [format.name(metric.key), format.typedUnit(metric.key)];
        const csv = metricAsCsv({ metric, name, unitName, units, days });
        const read = await readHistory(new Blob([csv]), { timeZone: 'UTC', outcomes });
        const isSame = DAYS.every((date) => Math.abs(read.days[date]?.[metric.key] - value) < 0.05);
        // The reader asks about a name that it is not sure of, such as calories that may be eaten or burned.
        const isAsked = !metric.own && read.questions.length > 0 && Object.keys(read.days).length === 0;
        if (!isSame && !isAsked) misread.push(csv);
      }
    }
    assert.deepEqual(misread, []);
  });
}
