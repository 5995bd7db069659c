// One reader for every daily table. What differs between apps is only in vocabulary.js.
import { readHead } from '../files/bytes.js';
import { HistoryError } from '../HistoryError.js';
import { askAboutUnknown, assignMetrics, describeColumns, findDateColumns, findVendor } from './columns.js';
import { settleDates } from './dates.js';
import { readDates, readEntries } from './entries.js';
import { mergeEntries } from './mergeEntries.js';
import { readRows } from './rows.js';
import { findTables } from './tables.js';

// A file that stops in the middle of a row would turn 7300 steps into 73.
function endsMidRow(text, { names, rows }) {
  if (/[\r\n]$/.test(text) || !names || rows.length < 2) return false;
  const shortRows = rows.filter(({ cells }) => cells.length < names.length);
  return shortRows.length === 1 && shortRows[0] === rows[rows.length - 1] && /^\W*\d/.test(shortRows[0].cells[0]);
}

export async function readCsv(blob, reading) {
  const { pace, findings } = reading;
  const text = new TextDecoder().decode(await readHead(blob, blob.size));
  if (!/[^\s,;]/.test(text)) throw new HistoryError('empty');
  const { rows, separator } = await readRows(text, pace);
  const tables = await findTables(rows, pace);
  if (endsMidRow(text, tables[tables.length - 1])) throw new HistoryError('cut_off');

  const vendor = findVendor(tables);
  const takenKeys = new Map();
  const [columns, dates] = [[], []];
  for (const table of tables) {
    table.columns = await describeColumns(table, takenKeys, pace);
    if (table.columns.some(({ holdsDates }) => holdsDates)) {
      assignMetrics(table, vendor, findings);
      columns.push(...table.columns.filter(({ holdsValues }) => holdsValues));
    }
    table.dateColumns = findDateColumns(table.columns);
    dates.push(...(await readDates(table, pace)));
  }
  if (dates.length === 0) throw new HistoryError('no_dates');
  if (columns.length === 0) throw new HistoryError('no_values');
  askAboutUnknown(columns, findings);
  pace.fraction = 0.5;
  await settleDates(dates, reading);

  const entries = [];
  for (const table of tables) entries.push(await readEntries(table, separator, reading));
  pace.fraction = 0.8;
  await mergeEntries(entries.flat(), vendor ?? 'CSV', reading);
  return findings.result(
    'csv',
    columns.map(({ key, name, metric, sample }) => ({ key, name, metric, sample })),
  );
}
