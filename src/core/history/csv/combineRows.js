// Turns one metric's entries into a value for each day. Several rows for a day may be its parts, its devices or its
// versions, and nothing in a table says which, so the user is asked.
import { describeMetric } from '../../metrics.js';
import { dayText } from '../clock.js';
import { findNights, isNap } from '../samples/nights.js';

const TELLING_VARIETY = 3;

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
  if (entries.allHavePieces()) return ['night', 'sum', 'largest'];
  if (daily === 'total') return ['sum', 'largest', 'first', 'last'];
  return kind === 'number' ? ['sum', 'mean', 'first', 'last'] : ['mean', 'first', 'last'];
}

const placeOf = ({ row, column }) => ({ line: row.line, text: row.cell(column.index), column: column.name });

function givenWay(ways, { rows }) {
  if (!rows) return undefined;
  return ways.includes(rows) ? rows : ways.find((way) => way === 'mean');
}

/** The name of a way, 'ignore', or null while that is an open question. */
async function chooseWay(metric, entries, sheet, { findings, pace }) {
  const ways = waysFor(metric, entries);
  const given = givenWay(ways, sheet);
  if (given) return given;
  // The day that best tells the answers apart.
  let example = { variety: 1 };
  await pace.each(entries.byDay(), (sameDay) => {
    if (sameDay.length === 1 || example.variety >= TELLING_VARIETY) return;
    const values = ways.map((way) => WAYS[way](sameDay));
    const variety = new Set(values.map((value) => Math.round(value * 1000))).size;
    if (variety > example.variety) example = { variety, values, sameDay };
  });
  if (!example.sameDay) return ways[0];
  const [column] = entries.columns;
  const date = dayText(example.sameDay[0].day);
  return findings.ask({
    about: 'rows',
    key: `rows:${column.key}`,
    options: [...ways, 'ignore'],
    example: date,
    column: column.name,
    metric,
    previews: Object.fromEntries(ways.map((way, index) => [way, { date, metric, value: example.values[index] }])),
  });
}

/** Adds the value of each day of `entries`, an EntryList, to `values`, a ValueList. */
export async function combineRows(metric, { entries, values }, sheet, reading) {
  const { findings, pace } = reading;
  const combine = WAYS[await chooseWay(metric, entries, sheet, reading)];
  if (!combine) return;
  await pace.each(entries.byDay(), (sameDay) => {
    const [first] = sameDay;
    const alone = first.piece && isNap(first.piece) ? undefined : first.value;
    const value = sameDay.length > 1 ? combine(sameDay) : alone;
    if (value === undefined) return findings.skip('nap', placeOf(first));
    const found = { day: first.day, metric, value, source: first.column.source };
    if (findings.accepts(found, placeOf(first))) values.add(found);
  });
}
