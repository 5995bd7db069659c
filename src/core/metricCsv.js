import Papa from 'papaparse';
import { wholeDays } from './dailyValues.js';
import { shownUnit } from './units.js';

/**
 * Every whole day of a metric, in the unit that the user types it in. `metric` is its description, and `days` are its
 * `dailyReadings`. A name that looks like a formula stays text in a spreadsheet.
 */
export function metricAsCsv({ metric, name, unitName, units, days }) {
  const size = metric.typedAs === 'hours' ? 60 : shownUnit(metric, units).size;
  const needsUnit = unitName && metric.typedAs !== 'rating' && metric.unit !== metric.key;
  const heading = needsUnit ? `${name} (${unitName})` : name;
  const data = Object.entries(wholeDays(days))
    .sort(([one], [other]) => one.localeCompare(other))
    .map(([date, { value }]) => [date, Number((value / size).toFixed(3))]);
  const fields = [metric.night ? 'night_of' : 'date', heading];
  // The byte order mark makes Excel read UTF-8.
  return `\uFEFF${Papa.unparse([fields, ...data], { escapeFormulae: true })}\r\n`;
}
