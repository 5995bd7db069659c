// Checks each record, files it under its local day, and at the end turns the days into values.
import { isEnterable } from '../../metrics.js';
import { inStoredUnit, unitNamed } from '../amountUnits.js';
import { DAY, clockIn, dayNumberOf, dayText } from '../clock.js';
import { enforceLimit } from '../HistoryError.js';
import { findNights } from '../nights.js';
import { addEntries, countTimeOnce, meanOfFirst } from './dayRules.js';
import { DaySamples } from './DaySamples.js';
import { decodeEntities } from './decodeEntities.js';
import { Sources, byTrust } from './Sources.js';
import { readStamp } from './stamps.js';

const QUANTITIES = {
  StepCount: ['steps', countTimeOnce],
  TimeInDaylight: ['daylight', countTimeOnce],
  DietaryWater: ['water', addEntries],
  DietarySugar: ['sugar', addEntries],
  DietaryEnergyConsumed: ['calories', addEntries],
  HeartRateVariabilitySDNN: ['hrv', meanOfFirst],
  RestingHeartRate: ['restingHr', meanOfFirst],
  OxygenSaturation: ['spo2', meanOfFirst],
  VO2Max: ['vo2max', meanOfFirst],
};
const SLEEP = { metric: 'sleep' };
const ASLEEP = 'HKCategoryValueSleepAnalysisAsleep';
const LONGEST_RECORD = 7 * DAY;

function sizeOfUnit(metric, raw) {
  const text = decodeEntities(raw);
  // HealthKit tells the small calorie from the food Calorie by case alone.
  return text === 'cal' && metric === 'calories' ? 0.001 : unitNamed(metric, text)?.size;
}

function mainSource(pieces, sourcesById) {
  const seconds = new Map();
  for (const { sourceId, asleep } of pieces) {
    seconds.set(sourcesById[sourceId], (seconds.get(sourcesById[sourceId]) ?? 0) + asleep);
  }
  return [...seconds].sort(([a, aSeconds], [b, bSeconds]) => bSeconds - aSeconds || byTrust(a, b))[0][0];
}

export class Tally {
  sources = new Sources();
  sleepPieces = [];
  clocks = new Map();
  sampleCount = 0;
  lastStart = -Infinity;
  quantities = Object.entries(QUANTITIES).map(([name, [metric, rule]]) => ({
    name: `HKQuantityTypeIdentifier${name}`,
    metric,
    rule,
    days: new Map(),
    unit: null,
    size: undefined,
  }));
  types = new Map([
    ['HKCategoryTypeIdentifierSleepAnalysis', SLEEP],
    ...this.quantities.map((type) => [type.name, type]),
  ]);

  constructor({ clock, findings, pace }) {
    Object.assign(this, { clock, findings, pace });
  }

  add(record) {
    const { type } = record;
    if (type === SLEEP && !record.value.startsWith(ASLEEP)) return;
    const start = readStamp(record.startDate);
    const end = record.endDate === record.startDate ? start : readStamp(record.endDate);
    if (!(end >= start && end - start <= LONGEST_RECORD)) return this.skip('no_date', record);
    this.lastStart = Math.max(this.lastStart, start);
    const clock = record.timeZone === '' ? this.clock : this.clockFor(record.timeZone);
    if (type !== SLEEP) return this.addQuantity(record, start, end, clock);
    if (end === start) return;
    this.sleepPieces.push({ start, end, asleep: end - start, wake: clock(end), sourceId: this.sources.idOf(record) });
    enforceLimit('sleepSamples', this.sleepPieces.length);
  }

  addQuantity(record, start, end, clock) {
    const { type } = record;
    const { metric, rule } = type;
    if (record.unit !== type.unit) [type.unit, type.size] = [record.unit, sizeOfUnit(metric, record.unit)];
    if (type.size === undefined) return this.skip('unknown_unit', record);
    const value = inStoredUnit(metric, record.value === '' ? NaN : Number(record.value), type.size);
    if (Number.isNaN(value)) return this.skip('not_a_number', record);
    const possible = rule === meanOfFirst ? isEnterable(metric, value) : value >= 0 && value < Infinity;
    if (!possible) return this.skip(value === 0 ? 'no_reading' : 'out_of_range', record);
    const sourceId = this.sources.idOf(record);
    if (rule === countTimeOnce)
      return this.shareOverDays(type, start, Math.max(end, start + 1), value, sourceId, clock);
    // A resting heart rate spans about a day, and may start a minute before it.
    const day = dayNumberOf(clock(rule === meanOfFirst ? Math.floor((start + end) / 2) : start));
    this.samplesOf(type, day).add(start, end, value, sourceId);
  }

  shareOverDays(type, start, end, value, sourceId, clock) {
    for (let from = start; from < end;) {
      const wallTime = clock(from);
      const day = dayNumberOf(wallTime);
      const wallMidnight = (day + 1) * DAY;
      let to = Math.min(end, from + wallMidnight - wallTime);
      // Midnight comes sooner on the day that the clocks go forward.
      const overshoot = clock(to) - wallMidnight;
      if (overshoot > 0 && clock(to - overshoot) >= wallMidnight) to -= overshoot;
      this.samplesOf(type, day).add(from, to, (value * (to - from)) / (end - start), sourceId);
      from = to;
    }
  }

  samplesOf({ days }, day) {
    enforceLimit('samples', ++this.sampleCount);
    let samples = days.get(day);
    if (!samples) days.set(day, (samples = new DaySamples(day)));
    return samples;
  }

  clockFor(timeZone) {
    if (!this.clocks.has(timeZone)) {
      enforceLimit('timeZones', this.clocks.size + 1);
      try {
        this.clocks.set(timeZone, clockIn(timeZone));
      } catch {
        this.clocks.set(timeZone, this.clock);
      }
    }
    return this.clocks.get(timeZone);
  }

  skip(reason, { type, startDate, value, unit }) {
    this.findings.skip(reason, { text: `${startDate}: ${value} ${unit}`.trim(), column: type.metric });
  }

  async settle(exportDate) {
    const { findings, pace } = this;
    const sourcesById = this.sources.resolve();
    // Half a day's steps would pass for a lazy day and drag a baseline down.
    const exportedAt = readStamp(exportDate);
    const unfinishedDay = exportedAt >= this.lastStart ? dayNumberOf(this.clock(exportedAt)) : null;
    for (const { metric, rule, days } of this.quantities) {
      await pace.map(days, ([day, samples]) => {
        if (day === unfinishedDay && rule !== meanOfFirst) {
          return findings.skip('unfinished_day', { text: dayText(day), column: metric });
        }
        const groups = [...samples.bySource(sourcesById)].sort(([a], [b]) => byTrust(a, b));
        const parts = rule(groups);
        const [{ label }] = groups[parts.indexOf(Math.max(...parts))];
        findings.keep({ day, metric, value: parts.reduce((sum, part) => sum + part), source: label });
      });
    }
    await pace.map(findNights(this.sleepPieces).nights, ([day, { asleep, pieces }]) =>
      findings.keep({ day, metric: 'sleep', value: asleep / 60, source: mainSource(pieces, sourcesById).label }),
    );
  }
}
