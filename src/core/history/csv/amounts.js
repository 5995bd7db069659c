// Reads a column's cells as amounts of its metric. The column as a whole settles the decimal mark and the unit.
import { METRICS, isEnterable } from '../../metrics.js';
import { readNumber } from '../../numberText.js';
import { inStoredUnit, unitNamed, unitsOf } from '../amountUnits.js';
import { minutesIn, splitAmount } from './cells.js';
import { metricInName, unitInName } from './columnNames.js';

// "1,950" has two readings, a thousand times apart. With no other clue it is the larger, unless that is above this.
const BELIEVABLE = { steps: 99_999, water: 15_000, calories: 12_000, sleep: 960 };
const BELIEVABLE_OTHERWISE = 999;

/** `{ point, comma, unit? }` with the number under each decimal mark, `{ value }`, or `{ problem }`. */
function takeApart(metric, text) {
  const { digits, suffix } = splitAmount(text) ?? {};
  const unit = suffix ? unitNamed(metric, suffix) : undefined;
  if (digits && (unit || !suffix || metricInName(suffix)?.metric === metric)) {
    const [point, comma] = [readNumber(digits, '.'), readNumber(digits, ',')];
    return point === null && comma === null ? { problem: 'not_a_number' } : { point, comma, unit };
  }
  const minutes = METRICS[metric].unit === 'min' ? minutesIn(text) : null;
  return minutes === null ? { problem: digits ? 'unknown_unit' : 'not_a_number' } : { value: minutes };
}

const hasFraction = ({ point, comma }) => (point === null || comma === null) && !Number.isInteger(point ?? comma);

function findDecimalMark(cells) {
  const proven = [
    cells.some(({ comma }) => comma === null) && 'point',
    cells.some(({ point }) => point === null) && 'comma',
  ].filter(Boolean);
  return proven.length === 1 ? proven[0] : null;
}

function numberIn(cell, metric, mark, { size }) {
  const { point, comma } = cell;
  if (point === null || comma === null || point === comma) return point ?? comma;
  if (mark) return cell[mark];
  const larger = Math.max(point, comma);
  return larger * size <= (BELIEVABLE[metric] ?? BELIEVABLE_OTHERWISE) ? larger : Math.min(point, comma);
}

function findUnit(column, bareCells, mark, findings) {
  const { metric, key, name, sample } = column;
  const units = unitsOf(metric);
  const middleIn = (unit) =>
    Float64Array.from(bareCells, (cell) => numberIn(cell, metric, mark, unit)).sort()[bareCells.length >> 1];
  const usual = units.filter((unit) => {
    const middle = unit.usual && middleIn(unit);
    return middle >= unit.usual?.[0] && middle <= unit.usual[1];
  });
  if (usual.length === 1) return usual[0];
  const offered = units.filter((unit) => unit.offered);
  const possible = offered.filter((unit) => isEnterable(metric, middleIn(unit) * unit.size));
  const idsOf = (list) => list.map(({ id }) => id);
  const options = idsOf(possible.length > 1 ? possible : offered);
  const question = { about: 'unit', key: `unit:${metric}:${key}`, options, column: name, metric, example: sample };
  const answer = findings.ask(question, idsOf(units));
  return units.find(({ id }) => id === answer);
}

/** For each text `{ value }` in the stored unit, `{ problem }`, or `{}` while its unit is an open question. */
export async function readAmounts(column, texts, { findings, pace }) {
  const { metric } = column;
  const cells = await pace.map(texts, (text) => takeApart(metric, text));
  // Nobody counts thousandths of a step, whatever a stray "950.0" suggests.
  const mark = metric === 'steps' && !cells.some(hasFraction) ? null : findDecimalMark(cells);
  const bareCells = cells.filter(({ point, comma, unit }) => !unit && (point ?? comma) > 0);
  const columnUnit =
    unitInName(metric, column.name) ??
    (bareCells.length > 0 ? findUnit(column, bareCells, mark, findings) : unitsOf(metric)[0]);
  return pace.map(cells, (cell) => {
    if (cell.point === undefined) return cell;
    const unit = cell.unit ?? columnUnit;
    return unit ? { value: inStoredUnit(metric, numberIn(cell, metric, mark, unit), unit.size) } : {};
  });
}
