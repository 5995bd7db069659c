// The units that files give amounts in. `size` is in the metric's stored unit, and `words` is how files name the unit.
// A column that names none is taken to be in the unit whose `usual` range holds its middle value; no two such ranges
// overlap. Failing that, the user picks from those marked `offered`.
import { describeMetric } from '../metrics.js';
import { ML_PER_FL_OZ } from '../units.js';
import { phrases, wordsOf } from './words.js';

const ANY = [0, Infinity];
const unit = (id, size, words, more) => ({ id, size, words: phrases(words), ...more });
const only = (id, words) => [unit(id, 1, words, { usual: ANY })];
const offered = true;

const times = (usual) => [
  unit(
    'h',
    60,
    'hh mm ss, h mm ss, hh mm, h mm, h min, h, hr, hrs, hour, hours, horas, heures, std, stunden, ore, u, uur, uren, godz, godziny, godzin, sa, saat, 時間',
    { usual: usual.h, offered },
  ),
  unit('min', 1, 'min, mins, minute, minutes, minutos, minuten, minuti, minuty, minut, dk, dakika, 分', {
    usual: usual.min,
    offered,
  }),
  unit(
    's',
    1 / 60,
    's, sec, secs, seconds, seg, segundos, secondes, sek, sekunden, secondi, seconden, sekundy, sn, saniye, 秒',
    {
      usual: usual.s,
      offered,
    },
  ),
  unit('ms', 1 / 60_000, 'ms, millis, milliseconds', { usual: usual.ms }),
];

const UNITS = {
  steps: only('steps', 'count, 歩'),
  sleep: times({ h: [3, 16], min: [150, 960], s: [9000, 57_600], ms: [9e6, 5.76e7] }),
  daylight: times({ min: [15, 1440], s: [1441, 86_400] }),
  water: [
    unit('ml', 1, 'ml, milliliters, millilitres, cc', { usual: [300, 30_000], offered }),
    unit('l', 1000, 'l, lt, ltr, liter, liters, litre, litres, litro, litros, litri, litry', { offered }),
    unit('flOzUk', 28.4130625, 'fl oz imp, fl oz uk'),
    unit('flOz', ML_PER_FL_OZ, 'fl oz us, fl oz, floz, oz, fluid ounces, ounces', { offered }),
    unit('cupUk', 284.130625, 'cup imp'),
    unit('cup', 8 * ML_PER_FL_OZ, 'cup us, cup, cups', { offered }),
    unit('glass', 250, 'glass, glasses, vasos, verres, gläser, bicchieri, copos, glazen, szklanki, bardak, 杯', {
      offered,
    }),
    unit('pintUk', 568.26125, 'pt imp'),
    unit('pint', 16 * ML_PER_FL_OZ, 'pt us'),
    unit('cl', 10, 'cl'),
    unit('dl', 100, 'dl'),
  ],
  sugar: [
    unit('g', 1, 'g, gr, gram, grams, gramos, grammes, gramm, grammi, gramas, gramy, グラム', { usual: ANY }),
    unit('mg', 0.001, 'mg'),
    unit('kg', 1000, 'kg'),
    unit('oz', 28.349523125, 'oz'),
  ],
  calories: [
    unit('kcal', 1, 'kcal, cal, cals, kilocalories', { usual: [0, 4500], offered }),
    unit('kJ', 1 / 4.184, 'kj, kilojoules', { offered }),
  ],
  hrv: [unit('ms', 1, 'ms, msec, milliseconds, ミリ秒', { usual: ANY }), unit('s', 1000, 's')],
  restingHr: only(
    'bpm',
    'count min, beats per minute, beats min, schläge pro minute, s min, 1 min, ud min, atım dk, 拍 分, bpm, lpm, ppm, spm',
  ),
  spo2: only('percent', '%, percent, pct, percentage'),
  vo2max: only('mlKgMin', 'ml kg min, ml min kg'),
};

// For other metrics and own outcomes, by the unit that they are stored in. The rest are taken as they are written.
const BY_STORED_UNIT = {
  min: times({ min: [1, 240] }),
  kg: [
    unit('kg', 1, 'kg, kgs, kilo, kilos, kilograms', { offered }),
    unit('lb', 0.45359237, 'lb, lbs, pound, pounds', { offered }),
  ],
};
const AS_WRITTEN = [{ id: 'own', size: 1, words: [], usual: ANY }];

export const unitsOf = (metric) => UNITS[metric] ?? BY_STORED_UNIT[describeMetric(metric).unit] ?? AS_WRITTEN;

/** The unit that the whole of `text` names, such as "mL" or "fl_oz_us". */
export function unitNamed(metric, text) {
  const phrase = wordsOf(text).join(' ');
  return unitsOf(metric).find(({ words }) => words.includes(phrase));
}

/** An amount in its metric's stored unit. Blood oxygen comes both as 97 and as 0.97, whatever its unit says. */
export const inStoredUnit = (metric, amount, size) => (metric === 'spo2' && amount <= 1 ? amount * 100 : amount * size);
