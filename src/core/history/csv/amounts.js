// Reads a column's cells as amounts of its metric. The column as a whole settles the decimal mark and the unit.
import { describeMetric, isEnterable } from '../../metrics.js';
import { readNumber } from '../../numberText.js';
import { inStoredUnit, unitNamed, unitsOf } from '../amountUnits.js';
import { minutesIn, splitAmount } from './cells.js';
import { metricInName, unitInName } from './columnNames.js';

// "1,950" has two readings, a thousand times apart. With no other clue it is the larger, unless that is above this.
const BELIEVABLE = { steps: 99_999, water: 15_000, calories: 12_000, sleep: 960 };
const BELIEVABLE_OTHERWISE = 999;
const WHOLE_NUMBER = /^\d{1,15}$/;
// Hours and minutes with a point between them: 7.30 for half past seven.
const HOURS_DOT_MINUTES = 'hMin';
const ENOUGH_FRACTIONS = 10;

/** `{ point, comma, unit? }` with the number under each decimal mark, `{ value }`, or `{ problem }`. */
function takeApart(metric, text) {
  if (WHOLE_NUMBER.test(text)) return { point: Number(text), comma: Number(text), unit: undefined, suffix: '' };
  const { digits, suffix } = splitAmount(text) ?? {};
  const unit = suffix ? unitNamed(metric, suffix) : undefined;
  if (digits && (unit || !suffix || metricInName(suffix)?.metric === metric || describeMetric(metric).unit === 'own')) {
    const [point, comma] = [readNumber(digits, '.'), readNumber(digits, ',')];
    return point === null && comma === null ? { problem: 'not_a_number' } : { point, comma, unit, suffix };
  }
  const minutes = describeMetric(metric).unit === 'min' ? minutesIn(text) : null;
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

// Decimal hours soon have a fraction of .6 or more. Quarters of an hour are decimal too.
function mayBeMinutes(numbers) {
  const hundredths = numbers.map((number) => (number % 1) * 100);
  if (hundredths.some((part) => part > 59.5 || Math.abs(part - Math.round(part)) > 1e-6)) return false;
  return hundredths.some((part) => Math.round(part) % 25 !== 0);
}

const fromHoursDotMinutes = (number) => Math.floor(number) * 60 + Math.round((number * 100) % 100);

/** 'h', HOURS_DOT_MINUTES, or null while that is an open question. */
function findHourSpelling({ key, name, metric }, texts, numbers, findings) {
  const hasTwoDigits = (text) => /[.,]\d\d$/.test(text);
  const fractionCount = numbers.filter((number) => !Number.isInteger(number)).length;
  if (!mayBeMinutes(numbers) || !(texts.some(hasTwoDigits) || fractionCount >= ENOUGH_FRACTIONS)) return 'h';
  const number = numbers.find((candidate) => Math.round(candidate * 100) % 25 !== 0);
  const example = texts[numbers.indexOf(number)];
  const previews = {
    h: { metric, value: number * 60 },
    [HOURS_DOT_MINUTES]: { metric, value: fromHoursDotMinutes(number) },
  };
  const options = Object.keys(previews);
  return findings.ask({ about: 'hours', key: `hours:${key}`, options, column: name, metric, example, previews });
}

// Nothing is known of the size of a user's own number, so it cannot settle "1,950".
function askDecimalMark({ key, name, metric }, cells, texts, findings) {
  const at = cells.findIndex(({ point, comma }) => point != null && comma != null && point !== comma);
  if (at === -1) return 'point';
  const previews = { point: { metric, value: cells[at].point }, comma: { metric, value: cells[at].comma } };
  const options = Object.keys(previews);
  return findings.ask({
    about: 'decimal',
    key: `decimal:${key}`,
    options,
    column: name,
    metric,
    example: texts[at],
    previews,
  });
}

// Half of a scale of ten would fit a scale of five, and mean the opposite. Two units cannot both be the user's.
function problemWithOwn(metric, cells) {
  const { kind, unit } = describeMetric(metric);
  const numbers = cells.map(({ point, comma }) => point ?? comma).filter((number) => number != null);
  const offScale = numbers.filter((number) => !isEnterable(metric, number)).length;
  if (kind === 'rating' && offScale * 20 > numbers.length) return 'other_scale';
  return unit === 'own' && new Set(cells.map(({ suffix }) => suffix).filter(Boolean)).size > 1 ? 'unknown_unit' : null;
}

/** For each text `{ value }` in the stored unit, `{ problem }`, or `{}` while its reading is an open question. */
export async function readAmounts(column, texts, { findings, pace }) {
  const { metric } = column;
  const { own, unit: storedUnit } = describeMetric(metric);
  const cells = await pace.map(texts, (text) => takeApart(metric, text));
  const problem = own && problemWithOwn(metric, cells);
  if (problem) return cells.map(() => ({ problem }));
  // Nobody counts thousandths of a step, whatever a stray "950.0" suggests.
  let mark = metric === 'steps' && !cells.some(hasFraction) ? null : findDecimalMark(cells);
  if (storedUnit === 'own') mark ??= askDecimalMark(column, cells, texts, findings);
  if (storedUnit === 'own' && !mark) return cells.map(() => ({}));

  const isBare = ({ point, comma, unit }) => !unit && (point ?? comma) > 0;
  const bareCells = cells.filter(isBare);
  const columnUnit =
    unitInName(metric, column.name) ??
    (bareCells.length > 0 ? findUnit(column, bareCells, mark, findings) : unitsOf(metric)[0]);
  const inHours = columnUnit?.id === 'h' ? bareCells.map((cell) => numberIn(cell, metric, mark, columnUnit)) : [];
  const bareTexts = inHours.length > 0 ? texts.filter((_, at) => isBare(cells[at])) : [];
  const spelling = findHourSpelling(column, bareTexts, inHours, findings);
  return pace.map(cells, (cell) => {
    if (cell.point === undefined) return cell;
    const unit = cell.unit ?? (spelling && columnUnit);
    if (!unit) return {};
    const number = numberIn(cell, metric, mark, unit);
    const isClock = spelling === HOURS_DOT_MINUTES && !cell.unit;
    return { value: isClock ? fromHoursDotMinutes(number) : inStoredUnit(metric, number, unit.size) };
  });
}
