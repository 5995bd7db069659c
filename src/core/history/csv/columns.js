// Decides what each column of a table is: its dates, one of the metrics, or nothing that we read.
import { METRIC_NAMES, isKnownMetric } from '../../metrics.js';
import { readDateText } from '../dateText.js';
import { shorten } from '../Findings.js';
import { isAmount, isFilled } from './cells.js';
import { metricInName, metricInTitle, nameKey, roleInName } from './columnNames.js';

const CELLS_SAMPLED = 50;
const LATE_TIME = /^2[0-3]:\d\d/;
const MOST_ASKED = 8;
const MOST_DATE_COLUMNS = 5;
const WHEN_ROLES = ['date', 'night', 'wake', 'end', 'bed', 'start', 'time'];

function sampleCells(rows, index) {
  const texts = [];
  for (let at = 0; at < rows.length && texts.length < CELLS_SAMPLED; at++) {
    const text = rows[at].cell(index);
    if (isFilled(text)) texts.push(text);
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

/** Each column of a table. */
export function describeColumns({ title, names, rows }, naming, pace) {
  const heads = names ?? Array(rows.reduce((most, { width }) => Math.max(most, width), 0)).fill('');
  const shown = heads.map((name, index) => name || `#${index + 1}`);
  const keys = naming.columnKeys(title, shown);
  return pace.map(shown, (name, index) => ({ ...describe(name, index, rows), key: keys[index] }));
}

const askAbout = ({ key, name, sample }, options, findings, more) =>
  findings.ask({ about: 'column', key: `column:${key}`, options, column: name, example: sample, ...more });

function claimOf(column, { title, columns }, sheet, outcomes) {
  const hasRole = (role) => columns.some((other) => other.role === role);
  const key = nameKey(column.name);
  const known = outcomes.find(({ name }) => key !== '' && nameKey(name) === key)?.key ?? sheet.metrics?.[key];
  if (isKnownMetric(known) && !column.named?.sure) return { metric: known, sure: true };
  // The steps of a workout are not those of its day.
  if (hasRole('workout')) return null;
  if (column.named?.sure === false) {
    if (sheet.calories === 'burned') return null;
    return { metric: 'calories', sure: sheet.calories === 'eaten' || hasRole('nutrient') || hasRole('entry') };
  }
  // Nor are those between a start and an end, if that is a walk or a night.
  if (column.named?.metric === 'steps' && hasRole('start') && hasRole('end')) return { metric: 'steps', sure: false };
  if (column.named || column.role !== 'vague') return column.named;
  const metric = metricInTitle(title) ?? metricInTitle(columns[0].name);
  const isTaken = (candidate) => columns.some(({ named }) => named?.metric === candidate);
  if (metric) return isTaken(metric) ? null : { metric, sure: true };
  // It may as well be the time in bed.
  return hasRole('bed') && hasRole('wake') && !isTaken('sleep') ? { metric: 'sleep', sure: false } : null;
}

/** Sets `metric` on a table's columns: by the user's choice, else by name, asking where names are not enough. */
export function assignMetrics(table, sheet, { findings, outcomes }) {
  const claims = [];
  for (const column of table.columns.filter(({ holdsValues }) => holdsValues)) {
    const choice = findings.answers[`column:${column.key}`];
    column.chosen = choice === 'ignore' || isKnownMetric(choice);
    if (column.chosen) column.metric = choice === 'ignore' ? null : choice;
    else if (column.sample !== '') claims.push({ column, ...claimOf(column, table, sheet, outcomes) });
  }
  const chosenMetrics = table.columns.map(({ metric }) => metric);
  for (const { column, metric, sure } of claims) {
    if (!metric || chosenMetrics.includes(metric)) continue;
    const rivals = claims.filter((other) => other.column !== column && other.metric === metric && other.sure);
    if (sure && rivals.length === 0) column.metric = metric;
    else if (sure || rivals.length === 0) {
      column.isAsked = true;
      askAbout(column, [metric, 'ignore'], findings, { metric });
    }
  }
}

/** Where no name was understood, only the user can say what the columns hold. */
export function askAboutUnknown(columns, { findings, outcomes }) {
  const options = [...METRIC_NAMES, ...outcomes.map(({ key }) => key), 'ignore'];
  const unknown = columns.filter(({ chosen, sample }) => !chosen && sample !== '');
  for (const column of unknown.slice(0, MOST_ASKED)) askAbout(column, options, findings);
}

/** The columns that may give a row's day (`days`), and those that say when its sleep began (`bed`) and ended (`wake`). */
export function findDateColumns(columns, sheet) {
  const dated = columns.filter(({ holdsDates }) => holdsDates);
  const withRole = (...roles) => roles.map((role) => dated.find((column) => column.role === role)).find(Boolean);
  const hasSleep = columns.some(({ metric }) => metric === 'sleep');
  const wake = hasSleep ? withRole('wake', 'end') : withRole('wake');
  const bed = hasSleep ? withRole('bed', 'start') : withRole('bed');
  const given = sheet.dayRole && withRole(sheet.dayRole);
  // A date in a remark or two does not make a column of dates.
  const most = Math.max(...dated.map(({ dateCount }) => dateCount));
  const others = dated.filter((column) => column !== wake && column !== bed && column.dateCount * 2 >= most);
  const isOnlySleep = columns.every(({ metric }) => !metric || metric === 'sleep');
  const ofSleep = [wake, bed].filter(Boolean).slice(0, isOnlySleep ? 1 : 2);
  const days = given ? [given] : others.length > 0 ? others.slice(0, MOST_DATE_COLUMNS) : ofSleep;
  return { days, wake, bed };
}
