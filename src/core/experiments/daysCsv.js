import Papa from 'papaparse';
import { shownUnit } from '../units.js';

const SIDE_NAMES = { baseline: 'baseline', habit: 'test' };
const UNIT_NAMES = { flOz: 'fl_oz' };

function valueColumn({ key, own, unitName }, name, unit) {
  if (!own) return unit === key ? key : `${key}_${UNIT_NAMES[unit] ?? unit}`;
  const shown = unit === 'own' ? unitName : unit;
  return shown ? `${name} (${shown})` : name;
}

/**
 * An assessment's days, in the user's `units`. `metric` is the target's row of the metric table, and `name` its name.
 * A name or note that looks like a formula stays text in a spreadsheet.
 */
export function daysAsCsv({ design, days }, { metric, name, units }) {
  const { unit, size } = shownUnit(metric, units);
  const columns = [
    [metric.night ? 'night_of' : 'date', (day) => day.valueDate],
    ['window', (day) => SIDE_NAMES[day.side]],
    ['day', (day) => day.number],
    [valueColumn(metric, name, unit), ({ value }) => value && Number((value / size).toFixed(3))],
    ['counted', (day) => (day.state === 'valid' ? 'yes' : 'no')],
    ['set_aside', (day) => day.reason],
    ['check_in', (day) => day.answer],
    ['note', (day) => day.note],
    ['source', (day) => day.source],
  ];
  if (design.lag > 0) columns.push(['planned_for', (day) => day.date]);
  const rows = [columns.map(([heading]) => heading), ...days.map((day) => columns.map(([, cellOf]) => cellOf(day)))];
  // The byte order mark makes Excel read UTF-8. The library's own formula pattern misses notes of several lines.
  return `\uFEFF${Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}
