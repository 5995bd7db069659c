// Decides what each column of a table is: its dates, one of the metrics, or nothing that we read.
import { METRIC_NAMES } from '../../metrics.js';
import { readDateText } from '../dateText.js';
import { shorten } from '../Findings.js';
import { isAmount, isFilled } from './cells.js';
import { metricInName, metricInTitle, roleInName, vendorInName } from './columnNames.js';

const CHOICES = [...METRIC_NAMES, 'ignore'];
const CELLS_SAMPLED = 50;
const LATE_TIME = /^2[0-3]:\d\d/;
const MOST_ASKED = 8;
const WHEN_ROLES = ['date', 'night', 'wake', 'end', 'bed', 'start', 'time'];

function sampleCells(rows, index) {
  const texts = [];
  for (let at = 0; at < rows.length && texts.length < CELLS_SAMPLED; at++) {
    if (isFilled(rows[at].cells[index])) texts.push(rows[at].cells[index]);
  }
  return texts;
}

function describe(name, index, rows) {
  const role = roleInName(name);
  const texts = sampleCells(rows, index);
  // "Sleep day" holds dates, and a "Sleep time" of 23:30 is a bedtime.
  const tellsWhen = WHEN_ROLES.includes(role) || texts.some((text) => LATE_TIME.test(text));
  const named = tellsWhen ? null : metricInName(name);
  // Under "Wake", "7.05" is a time and not the 7th of May.
  const trusted =
    role === 'date' || (WHEN_ROLES.includes(role) && texts.every(({ length }) => length > '07.05'.length));
  const dateCount = named?.sure ? 0 : texts.filter((text) => readDateText(text, trusted)).length;
  const amounts = texts.filter(isAmount);
  const holdsDates = dateCount > 0 && (trusted || dateCount >= amounts.length);
  const holdsValues =
    !holdsDates && (Boolean(named) || (!WHEN_ROLES.includes(role) && amounts.length * 2 > texts.length));
  const sample = shorten(amounts.find((text) => /[1-9]/.test(text)) ?? texts[0] ?? '');
  return { index, name: shorten(name), role, named, trusted, dateCount, holdsDates, holdsValues, sample, metric: null };
}

/** Each column of a table. `takenKeys` keeps their keys apart from those of the file's other tables. */
export function describeColumns({ names, rows }, takenKeys, pace) {
  const heads = names ?? Array(rows.reduce((most, { cells }) => Math.max(most, cells.length), 0)).fill('');
  return pace.map(heads, (name, index) => {
    const column = describe(name || `#${index + 1}`, index, rows);
    const repeats = takenKeys.get(column.name) ?? 0;
    takenKeys.set(column.name, repeats + 1);
    return { ...column, key: repeats === 0 ? column.name : `${column.name}\t${repeats + 1}` };
  });
}

export const findVendor = (tables) => tables.flatMap(({ names }) => (names ?? []).map(vendorInName)).find(Boolean);

const askAbout = ({ key, name, sample }, options, findings, more) =>
  findings.ask({ about: 'column', key: `column:${key}`, options, column: name, example: sample, ...more });

function claimOf(column, { title, columns }, vendor) {
  const hasRole = (role) => columns.some((other) => other.role === role);
  // The steps of a workout are not those of its day.
  if (hasRole('workout')) return null;
  if (column.named?.sure === false) {
    if (vendor) return null;
    return { metric: 'calories', sure: hasRole('nutrient') || hasRole('entry') };
  }
  if (column.named || column.role !== 'vague') return column.named;
  const metric = metricInTitle(title) ?? metricInTitle(columns[0].name);
  return metric && !columns.some(({ named }) => named?.metric === metric) ? { metric, sure: true } : null;
}

/** Sets `metric` on a table's columns: by the user's choice, else by name, asking where names are not enough. */
export function assignMetrics(table, vendor, findings) {
  const claims = [];
  for (const column of table.columns.filter(({ holdsValues }) => holdsValues)) {
    const choice = findings.answers[`column:${column.key}`];
    column.chosen = CHOICES.includes(choice);
    if (column.chosen) column.metric = choice === 'ignore' ? null : choice;
    else if (column.sample !== '') claims.push({ column, ...claimOf(column, table, vendor) });
  }
  const chosenMetrics = table.columns.map(({ metric }) => metric);
  for (const { column, metric, sure } of claims) {
    if (!metric || chosenMetrics.includes(metric)) continue;
    const rivals = claims.filter((other) => other.column !== column && other.metric === metric && other.sure);
    if (sure && rivals.length === 0) column.metric = metric;
    else if (sure || rivals.length === 0) askAbout(column, [metric, 'ignore'], findings, { metric });
  }
}

/** Where no name was understood, only the user can say what the columns hold. */
export function askAboutUnknown(columns, findings) {
  if (columns.some(({ metric }) => metric) || findings.questions.some(({ about }) => about === 'column')) return;
  const unknown = columns.filter(({ chosen, sample }) => !chosen && sample !== '');
  for (const column of unknown.slice(0, MOST_ASKED)) askAbout(column, CHOICES, findings);
}

/** The columns that give a row's `day`, and where there are any, when its sleep began (`bed`) and ended (`wake`). */
export function findDateColumns(columns) {
  const dated = columns.filter(({ holdsDates }) => holdsDates).sort((a, b) => b.dateCount - a.dateCount);
  const withRole = (...roles) => roles.map((role) => dated.find((column) => column.role === role)).find(Boolean);
  const hasSleep = columns.some(({ metric }) => metric === 'sleep');
  const wake = hasSleep ? withRole('wake', 'end') : withRole('wake');
  const bed = hasSleep ? withRole('bed', 'start') : undefined;
  return { day: withRole('date', 'night') ?? wake ?? withRole('start') ?? dated[0], wake, bed };
}
