// Reads a table's rows into entries: one for each filled cell of a column that holds a metric.
import { readDateText } from '../dateText.js';
import { readAmounts } from './amounts.js';
import { isFilled } from './cells.js';
import { isOnlySummary, isSummaryLabel } from './columnNames.js';

/** Gives each row its `dates`, one for each of the table's date columns, and returns them column by column. */
export async function readDates({ rows, dateColumns }, pace) {
  const byColumn = [];
  for (const row of rows) row.dates = new Map();
  for (const column of new Set(Object.values(dateColumns).filter(Boolean))) {
    const dates = await pace.map(rows, (row) => {
      const text = row.cells[column.index] ?? '';
      const date = readDateText(text, column.trusted);
      if (date) row.dates.set(column, Object.assign(date, { text }));
      return date;
    });
    byColumn.push(dates.filter(Boolean));
  }
  return byColumn;
}

// An unquoted "8,412" in a file of commas shifts every cell after it.
// An empty extra cell may be just a separator at the end of the line, so it takes a number that looks split.
function hasExtraCells({ cells }, columns, separator, narrowest) {
  if (cells.slice(columns.length).some(Boolean)) return true;
  if (separator !== ',' || cells.length <= columns.length) return false;
  return columns.some(({ metric, index }) => {
    const pair = `${cells[index]},${cells[index + 1]}`;
    return (
      (metric === 'steps' && /^[1-9]\d?,\d{3}$/.test(pair)) ||
      (cells.length > narrowest && /^\d{1,3},\d{1,3}$/.test(pair))
    );
  });
}

async function datedRows({ rows, columns, dateColumns }, labels, separator, { findings, pace }) {
  const isDated = (row) => row.dates.has(dateColumns.day);
  const narrowest = rows.filter(isDated).reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  return pace.filter(rows, (row) => {
    const skip = (reason) => findings.skip(reason, { line: row.line, text: row.cells.join(`${separator} `) });
    const date = row.dates.get(dateColumns.day);
    if (date?.open) return false;
    if (date?.dayNumber == null) skip(isSummaryLabel(row.cells.find(Boolean)) ? 'summary_row' : 'no_date');
    else if (labels.some(({ index }) => isOnlySummary(row.cells[index] ?? ''))) skip('summary_row');
    else if (hasExtraCells(row, columns, separator, narrowest)) skip('extra_cells');
    else if (date.dayNumber > findings.today) skip('future_date');
    else return true;
    return false;
  });
}

/** What sets a row apart from others of its date, or ''. */
function partOf({ cells, dates }, labels) {
  const filled = labels.filter(({ index }) => isFilled(cells[index]));
  if (filled.some(({ role }) => role === 'entry')) return cells.join('\n');
  const times = [...dates.values()].filter(({ time }) => time).map(({ wallTime }) => wallTime);
  return [...times, ...filled.map(({ index }) => cells[index])].join('\n');
}

function sleepSpan({ dates }, { bed, wake }, minutes) {
  const [start, end] = [bed, wake].map((column) => (dates.get(column)?.time ? dates.get(column).wallTime : null));
  if (start === null && end === null) return undefined;
  if (end === null) return { start, end: start + minutes * 60 };
  return { start: start !== null && start < end ? start : end - minutes * 60, end };
}

export async function readEntries(table, separator, reading) {
  const { columns, dateColumns } = table;
  const labels = columns.filter(({ role, holdsDates }) => ['time', 'entry', 'start'].includes(role) && !holdsDates);
  const rows = await datedRows(table, labels, separator, reading);
  const parts = await reading.pace.map(rows, (row) => partOf(row, labels));
  // Sleep on a row ended that morning, unless the dates are headed "Night".
  const daysBack = dateColumns.day?.role === 'night' ? 0 : 1;
  const entries = [];
  for (const column of columns.filter(({ metric }) => metric)) {
    const { metric, index, name } = column;
    const filled = [...rows.keys()].filter((at) => isFilled(rows[at].cells[index]));
    const texts = filled.map((at) => rows[at].cells[index]);
    await reading.pace.map(await readAmounts(column, texts, reading), ({ value, problem }, position) => {
      const row = rows[filled[position]];
      const place = { line: row.line, text: texts[position], column: name };
      if (problem) reading.findings.skip(problem, place);
      if (value === undefined) return;
      const { dayNumber } = row.dates.get(dateColumns.day);
      const sleep = metric === 'sleep' && { day: dayNumber - daysBack, span: sleepSpan(row, dateColumns, value) };
      entries.push({ day: dayNumber, metric, value, part: parts[filled[position]], place, ...sleep });
    });
  }
  return entries;
}
