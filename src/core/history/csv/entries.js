// Reads a table's rows into entries: one for each filled cell of a column that holds a metric.
import { describeMetric, isEnterable } from '../../metrics.js';
import { isNoReading } from '../Findings.js';
import { eveningOf } from '../samples/nights.js';
import { amountReader } from './amounts.js';
import { isAmount, isFilled } from './cells.js';
import { isOnlySummary, isSummaryLabel } from './columnNames.js';
import { daysBack } from './dayColumn.js';

// An unquoted "8,412" in a file of commas shifts every cell after it.
// An empty extra cell may be just a separator at the end of the line, so it takes a number that looks split.
function hasExtraCells(row, columns, separator, narrowest) {
  if (row.width <= columns.length) return false;
  const cells = row.cells();
  if (cells.slice(columns.length).some(Boolean)) return true;
  if (separator !== ',') return false;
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
    (least, { width }, at) => (dates.dayAt(at) !== null ? Math.min(least, width) : least),
    Infinity,
  );
  const seen = read.every(mayRepeat) ? null : new Map();

  function isRepeat({ text }, wallTime) {
    const earlier = seen.get(wallTime);
    if (earlier === undefined) seen.set(wallTime, text);
    return earlier === text;
  }
  function problemWithRow(row, at) {
    if (dates.dayAt(at) === null) return isSummaryLabel(row.cells().find(Boolean)) ? 'summary_row' : 'no_date';
    if (entryLabels.some(({ index }) => isOnlySummary(row.cell(index)))) return 'summary_row';
    if (hasExtraCells(row, columns, separator, narrowest)) return 'extra_cells';
    if (dates.dayAt(at) > findings.today) return 'future_date';
    return seen && isRepeat(row, dates.wallTimes[at]) ? 'repeated' : null;
  }
  return pace.filter(rows.keys(), (at) => {
    if (dates.isOpen(at)) return false;
    const row = rows[at];
    const problem = problemWithRow(row, at);
    if (!problem) return true;
    const place = { line: row.line, text: row.cells().join(`${separator} `) };
    findings.skip(problem, place);
    if (problem === 'no_date' || problem === 'extra_cells') {
      lost.add(place, read.filter(({ index }) => isAmount(row.cell(index))).length);
    }
    return false;
  });
}

function sleepPiece({ bed, wake }, at, minutes) {
  const [start, end] = [bed, wake].map((column) => column?.dates.timeAt(at) ?? null);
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

function problemWith(metric, value) {
  if (value === undefined) return null;
  if (isNoReading(metric, value)) return 'no_reading';
  const possible = describeMetric(metric).daily === 'mean' ? isEnterable(metric, value) : value >= 0;
  return possible ? null : 'out_of_range';
}

/** Adds a column's cells to `entries`, an EntryList. Those that cannot be read are skipped, and counted as `lost`. */
export async function readEntries({ rows, usable, dateColumns, dayColumn }, column, { entries, lost }, reading) {
  const { metric, index, name } = column;
  const read = await amountReader(column, usable.rows, reading);
  const back = dayColumn ? daysBack(metric, dayColumn) : 0;
  await reading.pace.each(usable.positions, (at) => {
    const row = rows[at];
    const text = row.cell(index);
    if (!isFilled(text)) return;
    const { value, problem = problemWith(metric, value) } = read(text);
    if (problem) {
      const place = { line: row.line, text, column: name };
      reading.findings.skip(problem, place);
      if (problem !== 'no_reading') lost.add(place, 1);
    } else if (value !== undefined) {
      const piece = metric === 'sleep' ? sleepPiece(dateColumns, at, value) : undefined;
      const day = piece ? eveningOf(piece.wake) : dayColumn.dates.dayAt(at) - back;
      entries.add({ day, value, row, column, piece });
    }
  });
}
