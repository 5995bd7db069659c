// The general reader, for a table with a row for each day, in any language and spelling. What the table cannot settle
// is asked, unless the sheet of a known maker has the answer.
import { shorten } from '../Findings.js';
import { HistoryError } from '../HistoryError.js';
import { sheetWith } from '../layouts/recognise.js';
import { askAboutUnknown, assignMetrics, describeColumns, findDateColumns } from './columns.js';
import { combineRows } from './combineRows.js';
import { settleDates } from './dates.js';
import { chooseDayColumn, readDates } from './dayColumn.js';
import { readEntries, usableRows } from './entries.js';
import { EntryList } from './EntryList.js';
import { sourceOf } from './Naming.js';
import { reshapedTables } from './reshape.js';
import { readRows } from './rows.js';
import { findTables } from './tables.js';
import { ValueList } from './ValueList.js';

// The preview lists a few skipped cells where they cannot be missed.
const FEW_LOST = 10;

/** Counts the values that could not be read, so that the rest cannot pass for the whole file. */
class Lost {
  count = 0;
  first = null;

  add(place, count) {
    this.count += count;
    if (count > 0) this.first ??= place;
  }
}

const columnsOf = (table, metric) => table.columns.filter((column) => column.metric === metric);

// A file that stops in the middle of a row would turn 7300 steps into 73.
function endsMidRow(text, { names, rows }) {
  if (/[\r\n]$/.test(text) || !names || rows.length < 2) return false;
  const shortRows = rows.filter(({ width }) => width < names.length);
  return shortRows.length === 1 && shortRows[0] === rows[rows.length - 1] && /^\W*\d/.test(shortRows[0].cell(0));
}

async function readTables(text, layout, pace) {
  if (!/[^\s,;]/.test(text)) throw new HistoryError('empty');
  const { rows, separator } = await readRows(text, pace, layout?.header.separator);
  const tables = reshapedTables(rows, layout) ?? (await findTables(rows, pace));
  if (tables.length > 0 && endsMidRow(text, tables[tables.length - 1])) throw new HistoryError('cut_off');
  return { tables, separator };
}

/** Says what each column is, settles the dates, and returns the columns of values. */
async function understand(tables, { sheet, naming, isCompanion }, reading) {
  const [columns, dates] = [[], []];
  for (const table of tables) {
    table.columns = await describeColumns(table, naming, reading.pace);
    if (table.columns.some(({ holdsDates }) => holdsDates)) {
      assignMetrics(table, sheet, reading);
      columns.push(...table.columns.filter(({ holdsValues }) => holdsValues));
    }
    table.dateColumns = findDateColumns(table.columns, sheet);
    dates.push(...(await readDates(table, reading)));
  }
  if (dates.length === 0) throw new HistoryError('no_dates');
  if (columns.length === 0) throw new HistoryError('no_values');
  if (!columns.some(({ metric, isAsked }) => metric || isAsked)) {
    // A maker's folder has many tables of other things, and nobody wants to be asked about each.
    if (isCompanion) throw new HistoryError('unused_table');
    askAboutUnknown(columns, reading);
  }
  await settleDates(dates, naming.dateKeys(tables), reading);
  return columns;
}

/** `{ values, columns, layout }`. `isCompanion` is for a file that came with those of a known maker. */
export async function readCsv(text, { name, naming, isCompanion, ...known }, reading) {
  const { pace } = reading;
  const { tables, separator } = await readTables(text, known.layout, pace);
  const layout = known.layout ?? tables.map(({ names }) => sheetWith(names ?? [])).find(Boolean);
  const sheet = layout?.table.sheet ?? {};
  const columns = await understand(tables, { sheet, naming, isCompanion }, reading);
  for (const column of columns) column.source = layout?.maker.name ?? sourceOf(name, column.name);

  const lost = new Lost();
  for (const table of tables) {
    table.dayColumn = await chooseDayColumn(table, reading);
    const positions = await usableRows(table, separator, lost, reading);
    table.usable = { positions, rows: positions.map((at) => table.rows[at]) };
  }
  // One metric at a time, so that a large table's entries are never all in memory.
  const metrics = [...new Set(columns.map(({ metric }) => metric).filter(Boolean))];
  const cellsOf = (metric) =>
    tables.reduce((sum, table) => sum + table.rows.length * columnsOf(table, metric).length, 0);
  const entries = new EntryList(Math.max(0, ...metrics.map(cellsOf)));
  const values = new ValueList();
  let readCount = 0;
  for (const [index, metric] of metrics.entries()) {
    pace.reach(0.5 + (0.5 * index) / metrics.length);
    entries.clear();
    for (const table of tables) {
      for (const column of columnsOf(table, metric)) {
        await readEntries(table, column, { entries, lost }, reading);
      }
    }
    readCount += entries.length;
    await combineRows(metric, { entries, values }, sheet, reading);
  }
  const isSettled = reading.findings.questions.length === 0 && !columns.some(({ chosen }) => chosen);
  if (isSettled && readCount > 0 && lost.count >= FEW_LOST && lost.count > readCount) {
    throw new HistoryError('mostly_unread', { line: lost.first.line, text: shorten(lost.first.text) });
  }
  return { values, layout, columns: columns.map(({ key, name, metric, sample }) => ({ key, name, metric, sample })) };
}
