// Apple Health's XML. The offset of every stamp is that of the export day, so it says nothing about the local day.
import { decodeXML } from 'entities/decode';
import { inStoredUnit, unitNamed } from '../amountUnits.js';
import { clockInOr, dayNumberOf } from '../clock.js';
import { piecesOf } from '../files/bytes.js';
import { enforceLimit } from '../HistoryError.js';
import { KB } from '../limits.js';
import { Tally } from '../samples/Tally.js';
import { readInstant } from '../stamps.js';
import { RecordScanner } from './RecordScanner.js';
import { Sources } from './Sources.js';

// Small enough for a phone to get through between two rests.
export const PARSE_STEP = 32 * KB;
const SHARE_OF_WORK = 0.97;
const ASLEEP = 'HKCategoryValueSleepAnalysisAsleep';
const METRIC_BY_TYPE = new Map([
  ['HKCategoryTypeIdentifierSleepAnalysis', 'sleep'],
  ['HKQuantityTypeIdentifierStepCount', 'steps'],
  ['HKQuantityTypeIdentifierTimeInDaylight', 'daylight'],
  ['HKQuantityTypeIdentifierDietaryWater', 'water'],
  ['HKQuantityTypeIdentifierDietarySugar', 'sugar'],
  ['HKQuantityTypeIdentifierDietaryEnergyConsumed', 'calories'],
  ['HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'hrv'],
  ['HKQuantityTypeIdentifierRestingHeartRate', 'restingHr'],
  ['HKQuantityTypeIdentifierOxygenSaturation', 'spo2'],
  ['HKQuantityTypeIdentifierVO2Max', 'vo2max'],
]);

export const isHealthXml = (opening) => /^\s*</.test(opening) && /<(?:!DOCTYPE\s+)?HealthData\b/.test(opening);

function sizeOfUnit(metric, raw) {
  const text = decodeXML(raw);
  // HealthKit tells the small calorie from the food Calorie by case alone.
  return text === 'cal' && metric === 'calories' ? 0.001 : unitNamed(metric, text)?.size;
}

class Records {
  sources = new Sources();
  clocks = new Map();
  lastUnit = {};

  constructor({ clock, findings }) {
    Object.assign(this, { clock, findings, tally: new Tally(clock) });
  }

  add(metric, record, timeZone) {
    if (metric === 'sleep' && !record.value.startsWith(ASLEEP)) return;
    const problem = this.count(metric, record, timeZone === '' ? this.clock : this.clockFor(timeZone));
    if (!problem) return;
    this.findings.skip(problem, { text: `${record.startDate}: ${record.value} ${record.unit}`.trim(), column: metric });
  }

  count(metric, record, clock) {
    const start = readInstant(record.startDate);
    const end = record.endDate === record.startDate ? start : readInstant(record.endDate);
    const sourceId = this.sources.idOf(record);
    if (metric === 'sleep') return this.tally.addSleep(start, end, sourceId, clock);
    const { unit } = record;
    if (this.lastUnit.unit !== unit || this.lastUnit.metric !== metric) {
      this.lastUnit = { unit, metric, size: sizeOfUnit(metric, unit) };
    }
    if (this.lastUnit.size === undefined) return 'unknown_unit';
    const value = inStoredUnit(metric, record.value === '' ? NaN : Number(record.value), this.lastUnit.size);
    return this.tally.addAmount(metric, start, end, value, sourceId, clock);
  }

  clockFor(timeZone) {
    if (!this.clocks.has(timeZone)) {
      enforceLimit('timeZones', this.clocks.size + 1);
      this.clocks.set(timeZone, clockInOr(timeZone, this.clock));
    }
    return this.clocks.get(timeZone);
  }
}

/** `{ values, madeOn }` for the XML that `file.stream(take)` hands over in order. */
export async function readAppleExport(file, reading) {
  const { pace, clock } = reading;
  const records = new Records(reading);
  const scanner = new RecordScanner(METRIC_BY_TYPE, records.add.bind(records));
  const decoder = new TextDecoder();
  let done = 0;
  await file.stream(async (bytes) => {
    for (const piece of piecesOf(bytes, PARSE_STEP)) {
      scanner.write(decoder.decode(piece, { stream: true }));
      done += piece.length;
      pace.reach((SHARE_OF_WORK * done) / file.size);
      if (pace.isDue()) await pace.rest();
    }
  });
  scanner.finish();
  const exportedAt = readInstant(scanner.exportDate);
  return {
    values: await pace.map(records.tally.values(records.sources.resolve()), (found) => found),
    madeOn: Number.isNaN(exportedAt) ? undefined : dayNumberOf(clock(exportedAt)),
  };
}
