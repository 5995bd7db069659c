// Turns a table's description into a function from one of its rows to samples.
import { numberReadings } from '../../numberText.js';
import { inStoredUnit, unitNamed, unitsOf } from '../amountUnits.js';
import { DAY, dayNumberOf } from '../clock.js';
import { isFilled, splitAmount } from '../csv/cells.js';
import { isNoReading } from '../Findings.js';
import { OTHER, WATCH } from '../samples/sources.js';
import { readOffset, readStamp } from '../stamps.js';
import { wordsOf } from '../words.js';

const PLAIN_NUMBER = /^-?\d+(?:\.\d+)?$/;
const GROUPED = /^[1-9]\d{0,2}[.,]\d{3}$/;
const COUNTED = ['steps', 's', 'ms'];

// A spreadsheet may have respelled the maker's numbers. NaN for one that could mean two things.
function numberIn(cell, unit) {
  if (typeof cell !== 'string') return typeof cell === 'number' ? cell : NaN;
  if (cell === '0') return 0;
  if (cell.length > 4 && COUNTED.includes(unit.id) && GROUPED.test(cell)) return Number(cell.replace(/[.,]/, ''));
  if (PLAIN_NUMBER.test(cell)) return Number(cell);
  if (!isFilled(cell)) return undefined;
  const { digits = '', suffix } = splitAmount(cell) ?? {};
  if (suffix && !unit.words?.includes(wordsOf(suffix).join(' '))) return NaN;
  const readings = numberReadings(digits);
  return readings.length === 1 ? readings[0] : NaN;
}

/** A function from a row to its amount in the stored unit: undefined if there is none, NaN if it is unreadable. */
function amountReader(metric, described, records, inheritedUnit) {
  const amount = typeof described === 'string' ? { column: described } : described;
  const unitId = amount.unit ?? inheritedUnit;
  if (!amount.column) {
    const readers = (amount.sum ?? amount.largest).map((part) => amountReader(metric, part, records, unitId));
    const combine = amount.sum ? (a, b) => a + b : (a, b) => Math.max(a, b);
    return (row) => {
      const all = readers.map((read) => read(row));
      const parts = all.filter((part) => part !== undefined);
      if (amount.sum && all[0] === undefined && parts.some(Boolean)) return NaN;
      return parts.length > 0 ? parts.reduce(combine) : undefined;
    };
  }
  const cellIn = records.column(amount.column);
  const note = metric === 'steps' ? '' : records.noteOn(amount.column);
  const usual = unitsOf(metric).find(({ id, size }) => (unitId ? id === unitId : size === 1));
  const unit = note ? (unitNamed(metric, note) ?? (unitId ? usual : { size: NaN })) : usual;
  return (row) => {
    const number = numberIn(cellIn(row), unit);
    return number === undefined || number === amount.missing ? undefined : inStoredUnit(metric, number, unit.size);
  };
}

function timeReader(table, records, clock) {
  const offsetIn = table.offset ? records.column(table.offset) : () => '';
  const stampReader = (names) => {
    const cellIn = records.column(names);
    return (row) => readStamp(String(cellIn(row)), table.order);
  };
  function momentReader(names) {
    const stampIn = stampReader(names);
    return (row) => {
      const stamp = stampIn(row);
      if (!stamp) return null;
      if (table.offset)
        return { instant: stamp.wall - (stamp.offset ?? 0), offset: readOffset(offsetIn(row)) ?? undefined };
      const offset = stamp.offset ?? (table.zone === 'utc' ? 0 : null);
      // A time without a zone is local as it stands. One in UTC says nothing of where the user was.
      return offset === null
        ? { instant: stamp.wall, offset: 0 }
        : { instant: stamp.wall - offset, offset: offset || undefined };
    };
  }
  const [dayIn, atIn, fromIn, toIn] = [
    stampReader(table.day ?? ''),
    ...[table.at, table.from, table.to].map((names) => momentReader(names ?? '')),
  ];
  return (row, metric) => {
    if (metric === 'sleep' && table.to) {
      const [from, to] = [fromIn(row), toIn(row)];
      return from && to && { start: from.instant, end: to.instant, offset: to.offset };
    }
    if (table.at) {
      const at = atIn(row);
      return at && { start: at.instant, offset: at.offset };
    }
    const stamp = dayIn(row);
    // Midnight UTC stands for a date. Any other time in UTC is an instant.
    const isInstant = stamp?.offset === 0 && stamp.wall % DAY !== 0 && table.zone !== 'local';
    return stamp && { day: dayNumberOf(isInstant ? clock(stamp.wall) : stamp.wall) };
  };
}

/**
 * `read(row, take, refuse)` calls `take(sample)` for each value of a row, and `refuse(reason, when, metric)` for one that
 * cannot be read. Padding, such as zeros and empty cells, gives neither.
 */
export function rowReader({ maker, table }, records, clock) {
  const amounts = Object.entries(table.values).map(([metric, amount]) => ({
    metric,
    amountIn: amountReader(metric, amount, records),
    zeroIsMissing: isNoReading(metric, 0),
    mayBeSpan: metric === 'sleep' && amount.orSpan,
  }));
  const timeIn = timeReader(table, records, clock);
  const columns = new Map();
  const cellsOf = (row) => (names) => {
    if (!columns.has(names)) columns.set(names, records.column(names));
    return String(columns.get(names)(row));
  };
  const whenOf = (row, metric) => cellsOf(row)((metric === 'sleep' && table.to) || table.at || table.day);

  const deviceIn = records.column(table.device ?? '');
  const ranks = new Map();

  function rankOf(device) {
    if (!ranks.has(device)) ranks.set(device, table.lesserDevices.test(device) ? OTHER : WATCH);
    return ranks.get(device);
  }

  function sampleOf(row, metric, value, { day, start, end, offset }) {
    const sample = { metric, value, source: maker.name, day, start, end, offset };
    if (table.prefer) sample.version = Number(table.prefer(cellsOf(row))) || 0;
    if (table.minor) sample.minor = table.minor(cellsOf(row));
    if (table.nightId) sample.nightId = cellsOf(row)(table.nightId);
    if (table.device) sample.rank = rankOf(deviceIn(row));
    return sample;
  }

  return (row, take, refuse) => {
    if (table.where && !table.where(cellsOf(row))) return;
    for (let index = 0; index < amounts.length; index++) {
      const { metric, amountIn, zeroIsMissing, mayBeSpan } = amounts[index];
      const amount = amountIn(row);
      const isMissing = amount === undefined || (amount === 0 && zeroIsMissing);
      if (isMissing && !mayBeSpan) continue;
      const time = timeIn(row, metric);
      if (row.isShifted) refuse('extra_cells', whenOf(row, metric), metric);
      else if (!time) refuse('no_date', whenOf(row, metric), metric);
      else if (Number.isNaN(amount)) refuse('not_a_number', whenOf(row, metric), metric);
      else take(sampleOf(row, metric, isMissing ? (time.end - time.start) / 60 : amount, time));
    }
  };
}
