// Reads a table's rows into entries: one for each filled cell of a column that holds a metric.
import { describeMetric } from '../../metrics.js';
import { dayText } from '../clock.js';
import { readDateText } from '../dateText.js';
import { eveningOf } from '../samples/nights.js';
import { readAmounts } from './amounts.js';
import { isAmount, isFilled } from './cells.js';
import { isOnlySummary, isSummaryLabel } from './columnNames.js';

/** Gives each of a table's date columns its `dates`, one or null for each row, and returns those that are there. */
export async function readDates({ rows, dateColumns: { days, wake, bed } }, pace) {
  const byColumn = [];
  for (const column of new Set([...days, wake, bed].filter(Boolean))) {
    column.dates = await pace.map(rows, ({ cells }) => {
      const text = cells[column.index] ?? '';
      const date = readDateText(text, column.trusted);
      return date && Object.assign(date, { text });
    });
    byColumn.push(column.dates.filter(Boolean));
  }
  return byColumn;
}

const textsIn = (column, rows) => rows.map(({ cells }) => cells[column.index]).filter(isFilled);
// Sleep on a row ended that morning, unless the dates are those of the evening.
const daysBack = (metric, { role }) => (describeMetric(metric).night && role !== 'night' && role !== 'bed' ? 1 : 0);

/** The column that gives a row's day, or null while that is an open question. */
export async function chooseDayColumn({ rows, columns, dateColumns: { days } }, reading) {
  const read = columns.filter(({ metric }) => metric);
  if (days.length < 2 || read.length === 0) return days[0];
  const column = read.find(({ metric }) => metric !== 'sleep') ?? read[0];
  const daysAt = (at) => days.map(({ dates }) => dates[at]?.dayNumber ?? null);
  const differing = [...rows.keys()].filter((at) => new Set(daysAt(at).filter((day) => day !== null)).size > 1);
  const dateCount = ({ dates }) => dates.filter(Boolean).length;
  if (differing.length === 0) return days.reduce((best, other) => (dateCount(other) > dateCount(best) ? other : best));

  const isTelling = (at) => !daysAt(at).includes(null) && isAmount(rows[at].cells[column.index] ?? '');
  const at = differing.find(isTelling) ?? differing[0];
  const { metric } = column;
  const amounts = await readAmounts(column, [rows[at].cells[column.index] ?? '', ...textsIn(column, rows)], reading);
  const previews = days.map((dayColumn, index) => {
    const day = daysAt(at)[index];
    const date = day === null ? undefined : dayText(day - daysBack(metric, dayColumn));
    return [dayColumn.key, { date, metric, value: amounts[0].value }];
  });
  const answer = reading.findings.ask({
    about: 'date_column',
    key: `date_column:${days[0].key}`,
    options: days.map(({ key }) => key),
    example: rows[at].cells[column.index] ?? '',
    column: column.name,
    metric,
    previews: Object.fromEntries(previews),
  });
  return days.find(({ key }) => key === answer) ?? null;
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

// A row can be a second helping of food, drink or daylight, but nobody sleeps or walks the very same twice.
const mayRepeat = ({ metric }) =>
  metric === 'daylight' || describeMetric(metric).logged || describeMetric(metric).kind === 'number';

/** The positions of the rows that count. The others are listed as skipped, and as `lost` if they held values. */
export async function usableRows({ rows, columns, dayColumn }, separator, lost, { findings, pace }) {
  const read = columns.filter(({ metric }) => metric);
  if (!dayColumn || read.length === 0) return [];
  const { dates } = dayColumn;
  const labels = columns.filter(({ holdsDates, holdsValues }) => !holdsDates && !holdsValues);
  const entryLabels = labels.filter(({ role }) => ['time', 'entry', 'start'].includes(role));
  const narrowest = rows.reduce(
    (least, { cells }, at) => (dates[at] ? Math.min(least, cells.length) : least),
    Infinity,
  );
  const seen = read.every(mayRepeat) ? null : new Map();

  function isRepeat({ cells }, { wallTime }) {
    const earlier = seen.get(wallTime);
    if (!earlier) seen.set(wallTime, cells);
    return Boolean(earlier) && cells.every((cell, index) => cell === earlier[index]);
  }
  function problemWith(row, date) {
    if (date?.dayNumber == null) return isSummaryLabel(row.cells.find(Boolean)) ? 'summary_row' : 'no_date';
    if (entryLabels.some(({ index }) => isOnlySummary(row.cells[index] ?? ''))) return 'summary_row';
    if (hasExtraCells(row, columns, separator, narrowest)) return 'extra_cells';
    if (date.dayNumber > findings.today) return 'future_date';
    return seen && isRepeat(row, date) ? 'repeated' : null;
  }
  return pace.filter([...rows.keys()], (at) => {
    if (dates[at]?.open) return false;
    const row = rows[at];
    const problem = problemWith(row, dates[at]);
    if (!problem) return true;
    const place = { line: row.line, text: row.cells.join(`${separator} `) };
    findings.skip(problem, place);
    if (problem === 'no_date' || problem === 'extra_cells') {
      lost.add(place, read.filter(({ index }) => isAmount(row.cells[index] ?? '')).length);
    }
    return false;
  });
}

function sleepPiece({ bed, wake }, at, minutes) {
  const [start, end] = [bed, wake].map((column) => (column?.dates[at]?.time ? column.dates[at].wallTime : null));
  if (start === null && end === null) return undefined;
  const asleep = minutes * 60;
  const until = end ?? start + asleep;
  return {
    start: start !== null && start < until ? start : until - asleep,
    end: until,
    wake: until,
    asleep,
    version: 0,
  };
}

/** A column's cells as `{ day, value, row, column, piece? }`, where `piece` is for sleep that has its times. */
export async function readEntries({ rows, usable, dateColumns, dayColumn }, column, lost, reading) {
  const { metric, index, name } = column;
  const filled = usable.filter((at) => isFilled(rows[at].cells[index]));
  const texts = filled.map((at) => rows[at].cells[index]);
  const back = dayColumn ? daysBack(metric, dayColumn) : 0;
  const entries = [];
  await reading.pace.each(await readAmounts(column, texts, reading), ({ value, problem }, position) => {
    const at = filled[position];
    if (problem) {
      const place = { line: rows[at].line, text: texts[position], column: name };
      reading.findings.skip(problem, place);
      lost.add(place, 1);
    }
    if (value === undefined) return;
    const piece = metric === 'sleep' ? sleepPiece(dateColumns, at, value) : undefined;
    const day = piece ? eveningOf(piece.wake) : dayColumn.dates[at].dayNumber - back;
    entries.push({ day, value, row: rows[at], column, piece });
  });
  return entries;
}
