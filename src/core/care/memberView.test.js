import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { shiftDay } from '../days.js';
import { METRIC_NAMES, entryRange } from '../metrics.js';
import { SCORE_WEIGHTS } from '../score.js';
import { STALE_AFTER_MS, memberView } from './memberView.js';
import { SHAREABLE, SHOWN_DAYS } from './shareable.js';

const TODAY = '2026-03-20';
const NOW = Date.parse(`${TODAY}T10:00:00Z`);
const ago = (days) => shiftDay(TODAY, -days);

const sample = (metric, date, value, more) => ({
  type: 'healthSample',
  data: { date, metric, value, source: 'Band', ...more },
  updatedAt: `${date}T08:00:00.000Z`,
});
const dayScoring = (date, score) => [
  sample('steps', date, 80 * score),
  sample('water', date, 20 * score),
  sample('daylight', date, 0.3 * score),
];
const view = (shared, records, { now = NOW, utcOffsetMin = 0, goals = [] } = {}) =>
  memberView({ shared, utcOffsetMin, acceptedAt: NOW }, { records, goals }, now);

describe("a carer's view of a member", () => {
  /** `scores` end with today's. */
  function alertAfter(scores, since = ago(10), options) {
    const records = scores.flatMap((score, index) => (score ? dayScoring(ago(scores.length - 1 - index), score) : []));
    return view({ alert: since }, records, options).alert;
  }

  it('raises the alert for three finished days in a row under 40', () => {
    assert.equal(alertAfter([39, 39, 39, 90]), true);
    assert.equal(alertAfter([39, 40, 39, 10]), false);
    assert.equal(alertAfter([90, 10, 10, 10]), false);
    assert.equal(alertAfter([10, 10, null, 10, 10]), false);
    assert.equal(alertAfter([10, 10, 10, null, null]), false);
  });

  it('names the days without a score that keep the alert from telling, if it is shared', () => {
    const records = [4, 3, 2].flatMap((days) => dayScoring(ago(days), 9));
    const { alert, unscoredDays } = view({ alert: ago(10) }, records);
    assert.deepEqual([alert, unscoredDays], [false, [ago(1)]]);
    for (const shared of [{ alert: TODAY }, { steps: ago(10) }])
      assert.deepEqual(view(shared, records).unscoredDays, []);
  });

  it('leaves days before the alert was shared out of the run', () => {
    assert.equal(alertAfter([10, 10, 10, null], ago(3)), true);
    assert.equal(alertAfter([10, 10, 10, null], ago(2)), false);
  });

  it("waits for the member's midnight", () => {
    assert.equal(alertAfter([10, 10, 10, null], ago(10), { utcOffsetMin: -600 }), true);
    assert.equal(alertAfter([10, 10, 10, null], ago(10), { utcOffsetMin: -601 }), false);
  });

  it("gives the member's own score on the first day, but not the night that it draws on", () => {
    const records = [sample('sleep', ago(1), 480), sample('steps', TODAY, 4000), sample('water', TODAY, 2000)];
    assert.deepEqual(view({ score: TODAY, sleep: TODAY }, records).days, { [TODAY]: { score: 85 } });
  });

  it("scores by the member's goals", () => {
    const goals = [{ data: { from: TODAY, steps: 4000, waterMl: 1000 } }];
    const { days } = view({ score: ago(1) }, [...dayScoring(ago(1), 50), ...dayScoring(TODAY, 50)], { goals });
    assert.deepEqual(days, { [ago(1)]: { score: 50 }, [TODAY]: { score: 86 } });
  });

  it('shows an unfinished total today only, and no more than its span of days', () => {
    const records = [SHOWN_DAYS, SHOWN_DAYS - 1, 1, 0].map((n) => sample('steps', ago(n), 500, { partial: n < 2 }));
    assert.deepEqual(Object.keys(view({ steps: ago(99) }, records).days), [ago(SHOWN_DAYS - 1), TODAY]);
  });

  it('goes stale when shared data stops, whatever else arrives', () => {
    const records = [sample('steps', ago(2), 500), sample('hrv', TODAY, 40)];
    const { lastSyncAt, stale } = view({ steps: ago(9), score: ago(9) }, records);
    assert.deepEqual([lastSyncAt, stale], [records[0].updatedAt, true]);
    assert.equal(view({ hrv: ago(9) }, records).stale, false);
    assert.equal(view({ water: TODAY }, records).stale, false);
    assert.equal(view({ water: TODAY }, records, { now: NOW + STALE_AFTER_MS + 1 }).stale, true);
  });

  it('is the same whatever the records that were not shared', () => {
    const date = fc.integer({ min: 0, max: 5 }).map(ago);
    const record = fc.constantFrom(...METRIC_NAMES).chain((metric) => {
      const [min, max] = entryRange(metric);
      return fc.tuple(date, fc.integer({ min, max })).map(([day, value]) => sample(metric, day, value));
    });
    const choices = fc.dictionary(fc.constantFrom(...SHAREABLE), date);
    const property = fc.property(choices, fc.array(record, { maxLength: 80, size: 'max' }), (shared, records) => {
      const isShared = ({ data: { metric, date: day } }) => {
        const scoredOn = metric === 'sleep' ? shiftDay(day, 1) : day;
        const scored = metric in SCORE_WEIGHTS && (scoredOn >= shared.score || scoredOn >= shared.alert);
        return scored || day >= shared[metric];
      };
      const seen = view(shared, records);
      assert.deepEqual(seen, view(shared, records.filter(isShared)));
      for (const [day, values] of Object.entries(seen.days)) {
        assert.ok(Object.keys(values).every((name) => day >= shared[name]));
      }
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });
});
