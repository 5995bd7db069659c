// The JSON of Health Auto Export, whether it comes as a file or is posted.
import { inStoredUnit, unitNamed } from './amountUnits.js';
import { DAY, dayNumberOf } from './clock.js';
import { isNap } from './samples/nights.js';
import { APPLE_DEVICES, appleDeviceIn } from './samples/sources.js';
import { readStamp } from './stamps.js';
import { phrases, wordsOf } from './words.js';

const METRIC_BY_NAME = new Map([
  ['stepcount', 'steps'],
  ['sleepanalysis', 'sleep'],
  ['dietarywater', 'water'],
  ['timeindaylight', 'daylight'],
  ['dietarysugar', 'sugar'],
  ['dietaryenergy', 'calories'],
  ['heartratevariability', 'hrv'],
  ['restingheartrate', 'restingHr'],
  ['bloodoxygensaturation', 'spo2'],
  ['vo2max', 'vo2max'],
]);
// Stages are named in the phone's language.
const ASLEEP = phrases(`asleep, core, deep, rem, unspecified, asleep core, asleep deep, asleep rem, asleep unspecified,
  dormido, esencial, profundo, endormi, lent, profond, paradoxal, schlafend, kern, tief, principale, profondo, essencial, diep, コア, 深い, レム`);
const NOT_ASLEEP =
  phrases(`awake, in bed, despierto, en cama, éveillé, au lit, wach, im bett, veglia, a letto, acordado, na cama,
  wakker, 覚醒`);

const listIn = (value) => (Array.isArray(value) ? value.filter((item) => item && typeof item === 'object') : []);
const textIn = (value) => (typeof value === 'string' ? value : '');
const numberIn = (value) => (typeof value === 'number' || textIn(value).trim() !== '' ? Number(value) : NaN);
const stampIn = (value) => readStamp(textIn(value));

export const isAutoExport = (json) => Array.isArray(json?.data?.metrics);

// `source` is whatever the owner called their devices, joined by "|".
function sourceOf(row) {
  const origin = textIn(row.source ?? row.sleepSource);
  const rank = appleDeviceIn(origin);
  return { source: APPLE_DEVICES[rank]?.label ?? 'Apple Health', rank };
}

function spanOf(from, to) {
  const [start, end] = [stampIn(from), stampIn(to ?? from)];
  if (!start || !end) return { start: NaN };
  return { start: start.wall - (start.offset ?? 0), end: end.wall - (end.offset ?? 0), offset: end.offset ?? 0 };
}

const dayOf = (row) => dayNumberOf(stampIn(row.date)?.wall ?? NaN);

function sleepOf(row, size) {
  if (typeof row.value === 'string') {
    const stage = wordsOf(row.value).join(' ');
    if (NOT_ASLEEP.includes(stage)) return null;
    return { ...spanOf(row.startDate, row.endDate), ...(!ASLEEP.includes(stage) && { value: NaN }) };
  }
  // `asleep` is the total in older versions, and in newer ones only the part that has no stage.
  const amount = (field) => numberIn(row[field]) || 0;
  const staged = amount('core') + amount('deep') + amount('rem');
  const value = (amount('totalSleep') || Math.max(amount('asleep'), staged)) * size;
  const { start, end, offset } = spanOf(row.sleepStart, row.sleepEnd);
  return value === 0 || isNap({ start, end, asleep: value * 60, wake: end + offset })
    ? null
    : { day: dayOf(row), value };
}

function amountOf(row, metric, size, byDay) {
  const value = inStoredUnit(metric, numberIn(row.qty), size);
  return byDay ? { day: dayOf(row), value } : { ...spanOf(row.startDate ?? row.date, row.endDate), value };
}

/**
 * The `samples` of the ten metrics, and the `{ metric, unit }` of each list that was left out for its `unknownUnits`.
 * @returns {{ samples: import('./samples/Tally.js').Sample[], unknownUnits: object[] }}
 */
export function readAutoExport(json) {
  const [samples, unknownUnits] = [[], []];
  for (const { name, units, data } of listIn(json?.data?.metrics)) {
    const metric = METRIC_BY_NAME.get(wordsOf(textIn(name)).join(''));
    const rows = listIn(data);
    if (!metric || rows.length === 0) continue;
    const size = metric === 'steps' ? 1 : unitNamed(metric, textIn(units))?.size;
    if (size === undefined) {
      unknownUnits.push({ metric, unit: textIn(units) });
      continue;
    }
    // Nothing says how the rows were grouped, but days all start at midnight.
    const byDay = rows.every((row) => row.endDate === undefined && (stampIn(row.date)?.wall ?? 0) % DAY === 0);
    for (const row of rows) {
      const sample = metric === 'sleep' ? sleepOf(row, size) : amountOf(row, metric, size, byDay);
      if (sample) samples.push({ metric, ...sourceOf(row), ...sample });
    }
  }
  return { samples, unknownUnits };
}
