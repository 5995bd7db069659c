import Papa from 'papaparse';
import { METRICS } from '../metrics.js';

/** An experiment's 28 days from `assessExperiment`. A note that looks like a formula stays text in a spreadsheet. */
export function daysAsCsv(metric, days) {
  const { unit } = METRICS[metric];
  const valueColumn = unit === metric ? metric : `${metric}_${unit}`;
  const fields = [
    metric === 'sleep' ? 'night_of' : 'date',
    'window',
    'day',
    valueColumn,
    'counted',
    'set_aside',
    'check_in',
    'note',
    'source',
  ];
  const data = days.map(({ date, window, number, value, state, reason, answer, note, source }) => {
    const counted = state === 'valid' ? 'yes' : 'no';
    return [date, window, number, value && Number(value.toFixed(3)), counted, reason, answer, note, source];
  });
  // The byte order mark makes Excel read UTF-8. The library's own formula pattern misses notes of several lines.
  return `\uFEFF${Papa.unparse({ fields, data }, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}
