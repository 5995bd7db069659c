// Turns one metric's entries into a value for each day. Several rows for a day may be its parts, its devices or its
// versions, and nothing in a table says which, so the user is asked.
import { describeMetric, isEnterable } from '../../metrics.js';
import { dayText } from '../clock.js';
import { isNoReading } from '../Findings.js';
import { findNights, isNap } from '../samples/nights.js';

const sum = (entries) => entries.reduce((total, { value }) => total + value, 0);

function night(entries) {
  const [longest] = findNights(entries.map(({ piece }) => piece)).nights.values();
  return longest && longest.asleep / 60;
}

const WAYS = {
  night,
  sum,
  mean: (entries) => sum(entries) / entries.length,
  largest: (entries) => entries.reduce((most, { value }) => Math.max(most, value), 0),
  first: (entries) => entries[0].value,
  last: (entries) => entries[entries.length - 1].value,
};
export const WAYS_TO_COMBINE = Object.keys(WAYS);

function waysFor(metric, entries) {
  const { daily, kind } = describeMetric(metric);
  if (entries.every(({ piece }) => piece)) return ['night', 'sum', 'largest'];
  if (daily === 'total') return ['sum', 'largest', 'first', 'last'];
  return kind === 'number' ? ['sum', 'mean', 'first', 'last'] : ['mean', 'first', 'last'];
}

const placeOf = ({ row, column }) => ({ line: row.line, text: row.cells[column.index], column: column.name });

function problemWith(metric, value) {
  if (isNoReading(metric, value)) return 'no_reading';
  const possible = describeMetric(metric).daily === 'mean' ? isEnterable(metric, value) : value >= 0;
  return possible ? null : 'out_of_range';
}

function givenWay(ways, { rows }) {
  if (!rows) return undefined;
  return ways.includes(rows) ? rows : ways.find((way) => way === 'mean');
}

/** The name of a way, 'ignore', or null while that is an open question. */
async function chooseWay(metric, crowded, sheet, { findings, pace }) {
  const ways = waysFor(metric, crowded.flat());
  const given = givenWay(ways, sheet);
  if (given) return given;
  // The day that best tells the answers apart.
  let example = { variety: 1 };
  await pace.each(crowded, (entries) => {
    const values = ways.map((way) => WAYS[way](entries));
    const variety = new Set(values.map((value) => value?.toFixed(6))).size;
    if (variety > example.variety) example = { variety, values, entries };
  });
  if (!example.entries) return ways[0];
  const [{ day, column }] = example.entries;
  const date = dayText(day);
  return findings.ask({
    about: 'rows',
    key: `rows:${crowded[0][0].column.key}`,
    options: [...ways, 'ignore'],
    example: date,
    count: example.entries.length,
    column: column.name,
    metric,
    previews: Object.fromEntries(ways.map((way, index) => [way, { date, metric, value: example.values[index] }])),
  });
}

/** `{ day, metric, value, source }` for each day of `entries`. */
export async function combineRows(metric, entries, sheet, reading) {
  const { findings, pace } = reading;
  const byDay = new Map();
  await pace.each(entries, (entry) => {
    const problem = problemWith(metric, entry.value);
    if (problem) findings.skip(problem, placeOf(entry));
    else if (byDay.has(entry.day)) byDay.get(entry.day).push(entry);
    else byDay.set(entry.day, [entry]);
  });
  const crowded = [...byDay.values()].filter(({ length }) => length > 1);
  const way = crowded.length > 0 ? await chooseWay(metric, crowded, sheet, reading) : 'first';
  if (!WAYS[way]) return [];

  const values = [];
  await pace.each(byDay, ([day, sameDay]) => {
    const [first] = sameDay;
    const alone = first.piece && isNap(first.piece) ? undefined : first.value;
    const value = sameDay.length > 1 ? WAYS[way](sameDay) : alone;
    if (value === undefined) return findings.skip('nap', placeOf(first));
    const found = { day, metric, value, source: first.column.source };
    if (findings.accepts(found, placeOf(first))) values.push(found);
  });
  return values;
}
