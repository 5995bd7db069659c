// Reads a column's cells as amounts of its metric. The column as a whole settles the decimal mark and the unit.
import { describeMetric, isEnterable } from '../../metrics.js';
import { inStoredUnit, unitsOf } from '../amountUnits.js';
import { surveyCells, takeApart } from './amountCells.js';
import { unitInName } from './columnNames.js';

// "1,950" has two readings, a thousand times apart. With no other clue it is the larger, unless that is above this.
const BELIEVABLE = { steps: 99_999, water: 15_000, calories: 12_000, sleep: 960 };
const BELIEVABLE_OTHERWISE = 999;
// Hours and minutes with a point between them: 7.30 for half past seven.
const HOURS_DOT_MINUTES = 'hMin';
const ENOUGH_FRACTIONS = 10;
const SLIPS_IN_A_SCALE = 0.05;

function numberIn(point, comma, { metric, mark }, { size }) {
  if (Number.isNaN(point)) return comma;
  if (Number.isNaN(comma) || point === comma) return point;
  if (mark) return mark === 'point' ? point : comma;
  const larger = Math.max(point, comma);
  return larger * size <= (BELIEVABLE[metric] ?? BELIEVABLE_OTHERWISE) ? larger : Math.min(point, comma);
}

const numbersIn = ({ points, commas }, spelling, unit) =>
  points.map((point, at) => numberIn(point, commas[at], spelling, unit));

function askWithPreviews(about, { key, name, metric }, example, values, findings) {
  const previews = Object.fromEntries(Object.entries(values).map(([option, value]) => [option, { metric, value }]));
  return findings.ask({
    about,
    key: `${about}:${key}`,
    options: Object.keys(values),
    column: name,
    metric,
    example,
    previews,
  });
}

/** 'point', 'comma', undefined where the size of each number decides, or null while it is an open question. */
function findDecimalMark(column, { marks, hasFraction, ambiguous }, findings) {
  // Nobody counts thousandths of a step, whatever a stray "950.0" suggests.
  if (marks.size === 1 && (column.metric !== 'steps' || hasFraction)) return [...marks][0];
  if (!ambiguous || describeMetric(column.metric).unit !== 'own') return undefined;
  // Nothing is known of the size of a user's own number.
  const { point, comma } = takeApart(column.metric, ambiguous);
  return askWithPreviews('decimal', column, ambiguous, { point, comma }, findings);
}

function findUnit({ metric, key, name, sample }, bare, spelling, findings) {
  const units = unitsOf(metric);
  const named = unitInName(metric, name);
  if (named || bare.points.length === 0 || units.length === 1) return named ?? units[0];
  const middleIn = (unit) => numbersIn(bare, spelling, unit).sort()[bare.points.length >> 1];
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

const hundredthsOf = (number) => (number % 1) * 100;
const fromHoursDotMinutes = (number) => Math.floor(number) * 60 + Math.round(hundredthsOf(number));

/** 'h', HOURS_DOT_MINUTES, or null while that is an open question. */
function findHourSpelling(column, { textAt }, numbers, findings) {
  // Decimal hours soon have a fraction of .6 or more. Quarters of an hour are decimal too.
  const parts = numbers.map(hundredthsOf);
  if (parts.some((part) => part > 59.5 || Math.abs(part - Math.round(part)) > 1e-6)) return 'h';
  const at = parts.findIndex((part) => Math.round(part) % 25 !== 0);
  const isTelling =
    parts.some((_, position) => /[.,]\d\d$/.test(textAt(position))) || parts.filter(Boolean).length >= ENOUGH_FRACTIONS;
  if (at === -1 || !isTelling) return 'h';
  const values = { h: numbers[at] * 60, [HOURS_DOT_MINUTES]: fromHoursDotMinutes(numbers[at]) };
  return askWithPreviews('hours', column, textAt(at), values, findings);
}

// Half of a scale of ten would fit a scale of five, and mean the opposite. Two units cannot both be the user's.
function problemWithOwn(metric, { bare, zeroCount, suffixes }) {
  const { kind, unit } = describeMetric(metric);
  if (unit === 'own' && suffixes.size > 1) return 'unknown_unit';
  if (kind !== 'rating') return null;
  const offScale = bare.points.filter((point, at) => !isEnterable(metric, point || bare.commas[at])).length + zeroCount;
  return offScale > SLIPS_IN_A_SCALE * (bare.points.length + zeroCount) ? 'other_scale' : null;
}

/**
 * Studies a column in `rows`, and returns a function from a cell's text to `{ value }` in the stored unit, `{ problem }`,
 * or `{}` while its reading is an open question.
 */
export async function amountReader(column, rows, { findings, pace }) {
  const { metric } = column;
  const survey = await surveyCells(column, rows, pace);
  const { bare } = survey;
  const problem = problemWithOwn(metric, survey);
  if (problem) return () => ({ problem });
  const spelling = { metric, mark: findDecimalMark(column, survey, findings) };
  if (spelling.mark === null) return () => ({});
  const bareUnit = findUnit(column, bare, spelling, findings);
  const hours =
    bareUnit?.id === 'h' ? findHourSpelling(column, bare, numbersIn(bare, spelling, bareUnit), findings) : 'h';

  return (text) => {
    const cell = takeApart(metric, text);
    if (cell.point === undefined) return cell;
    const unit = cell.unit ?? (hours && bareUnit);
    if (!unit) return {};
    const number = numberIn(cell.point ?? NaN, cell.comma ?? NaN, spelling, unit);
    const isClock = hours === HOURS_DOT_MINUTES && !cell.unit;
    return { value: isClock ? fromHoursDotMinutes(number) : inStoredUnit(metric, number, unit.size) };
  };
}
