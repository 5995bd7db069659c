// Numbers, amounts and dates in the user's language and units. Screens get this from `useFormat`.
import { localDay } from '#src/core/days.js';
import { describeMetric, entryRange } from '#src/core/metrics.js';
import { readTypedValue } from '#src/core/typedValue.js';
import { shownUnit } from '#src/core/units.js';

const DAY_STYLES = {
  initial: { weekday: 'narrow' },
  month: { month: 'short' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
};

const signOf = (number) => (number < 0 ? '−' : '+');

/**
 * @typedef {object} Format  Its most used calls; the rest stand below. A metric may also be an own outcome's key.
 * @property {(metric: string) => import('#src/core/metrics.js').Metric} describe
 * @property {(metric: string) => string} name
 * @property {(metric: string, stored: number) => string} value with its unit
 * @property {(value: number, decimals?: number) => string} number
 * @property {(day: string, style?: string) => string} day in one of DAY_STYLES
 * @property {(instant: string | number) => string} time
 * @property {(metric: string, text: string) => { value?: number, error?: string }} readTyped
 */

/**
 * `table` is the account's `metricTable`.
 * @returns {Format}
 */
export function createFormat({ t, locale, units, table = {} }) {
  const made = new Map();
  function formatter(Kind, options) {
    const key = JSON.stringify(options);
    if (!made.has(key)) made.set(key, new Kind(locale, options));
    return made.get(key);
  }

  const digits = (value, options) => formatter(Intl.NumberFormat, options).format(value);
  const number = (value, decimals = 0) => digits(value, { maximumFractionDigits: decimals });
  const decimalMark = () => (number(0.5, 1).includes(',') ? ',' : '.');
  // A metric from a later version reads as a plain number.
  const describe = (metric) => table[metric] ?? describeMetric(metric) ?? describeMetric('number');
  const unitOf = (metric) => shownUnit(describe(metric), units);
  const isInHours = (metric) => describe(metric).typedAs === 'hours';

  function name(metric) {
    const { own, name: given, preset } = describe(metric);
    if (!own) return t(`metrics.${metric}`);
    return given ?? t(preset ? `outcomes.presets.${preset}` : 'outcomes.unnamed');
  }

  function duration(exact) {
    const [hours, minutes] = [Math.floor(Math.round(exact) / 60), Math.round(exact) % 60];
    if (hours === 0) return t('units.amount.min', { amount: minutes });
    return t(minutes === 0 ? 'units.hours' : 'units.hoursMinutes', { hours, minutes });
  }

  /** The size of a change: "2,025 steps", "0.6 points". */
  function change(metric, stored) {
    const { unit, size, decimals } = unitOf(metric);
    if (unit === 'min') return duration(stored);
    const count = Number((stored / size).toFixed(decimals));
    const amount = number(count, decimals);
    if (unit === 'own') return [amount, describe(metric).unitName].filter(Boolean).join(' ');
    return t(`units.amount.${unit}`, { amount, count });
  }

  /** "7,435 steps", "5 h 48 min", "3.4 of 5". */
  const value = (metric, stored) =>
    describe(metric).typedAs === 'rating'
      ? t('units.outOfFive', { amount: number(stored, 1) })
      : change(metric, stored);

  function typedUnit(metric) {
    const { unit } = unitOf(metric);
    if (unit === 'own') return describe(metric).unitName ?? '';
    return t(`units.name.${isInHours(metric) ? 'hours' : unit}`);
  }

  /** A day, with its year unless that is this year. `style` is a key of DAY_STYLES. */
  function day(date, style = 'short', withYear = !date.startsWith(localDay().slice(0, 4))) {
    const options = { ...DAY_STYLES[style], timeZone: 'UTC', ...(withYear && { year: 'numeric' }) };
    return formatter(Intl.DateTimeFormat, options).format(new Date(date));
  }

  /** "27.2 %", or with `signed` "+27.2 %". */
  function percent(share, { decimals = 0, signed = false } = {}) {
    const amount = digits(Math.abs(share), { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
    const sign = (signed || share < 0) && /[1-9]/.test(amount) ? signOf(share) : '';
    return sign + t('units.amount.percent', { amount });
  }

  /** What a field shows for a stored amount, in a form that `readTyped` reads back. */
  function typed(metric, stored) {
    if (isInHours(metric))
      return `${Math.floor(Math.round(stored) / 60)}:${String(Math.round(stored) % 60).padStart(2, '0')}`;
    const { size, decimals } = unitOf(metric);
    return digits(stored / size, { maximumFractionDigits: decimals, useGrouping: false });
  }

  return {
    locale,
    units,
    describe,
    name,
    accent: (metric) => describe(metric).accent,
    icon: (metric) => describe(metric).icon,
    number,
    decimalMark,
    duration,
    value,
    change,
    day,
    percent,
    typed,
    typedUnit,
    /** "+2,025 steps", "−11 min". */
    difference: (metric, stored) => signOf(stored) + change(metric, Math.abs(stored)),
    /** A change to two figures, for an estimate: "3,100 steps". */
    roughly(metric, stored) {
      const { size, decimals } = unitOf(metric);
      return change(metric, Math.max(Number((stored / size).toPrecision(2)), 10 ** -decimals) * size);
    },
    /** The bare figure for a chart's axis: "8,000", "7:30". */
    axis: (metric, stored) => (isInHours(metric) ? typed(metric, stored) : number(stored / unitOf(metric).size, 2)),
    dayRange: (from, to) =>
      t('units.range', {
        from: from.slice(0, 4) === to.slice(0, 4) ? day(from, 'short', false) : day(from, 'short', true),
        to: day(to),
      }),
    time: (instant) => formatter(Intl.DateTimeFormat, { hour: 'numeric', minute: '2-digit' }).format(new Date(instant)),
    list: (texts) => texts.join(t('units.listSeparator')),

    /** Reads a typed amount of a metric into `{ value }` in stored units, or `{ error }` in words. */
    readTyped(metric, text, range = entryRange(metric)) {
      const { value: read, problem } = readTypedValue(metric, text, { units, range, decimalMark: decimalMark() });
      if (!problem) return { value: read };
      return { error: t(`errors.${problem}`, { low: value(metric, range[0]), high: value(metric, range[1]) }) };
    },
  };
}
