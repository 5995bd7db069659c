// Reads a table's columns of dates, and finds the one that gives a row's day.
import { describeMetric } from '../../metrics.js';
import { dayText } from '../clock.js';
import { readDateText } from '../dateText.js';
import { amountReader } from './amounts.js';
import { isAmount } from './cells.js';
import { DateList } from './DateList.js';

/** Gives each of a table's date columns its `dates`, a DateList, and returns those. */
export async function readDates({ rows, dateColumns: { days, wake, bed } }, { clock, pace }) {
  const columns = [...new Set([...days, wake, bed].filter(Boolean))];
  for (const column of columns) {
    const { index, trusted } = column;
    column.dates = new DateList(rows.length, (at) => rows[at].cell(index), clock);
    await pace.each(rows, (row, at) => {
      const date = readDateText(row.cell(index), trusted);
      if (date) column.dates.add(at, date);
    });
  }
  return columns.map(({ dates }) => dates);
}

// Sleep on a row ended that morning, unless the dates are those of the evening.
export const daysBack = (metric, { role }) =>
  describeMetric(metric).night && role !== 'night' && role !== 'bed' ? 1 : 0;

/** The column that gives a row's day, or null while that is an open question. */
export async function chooseDayColumn({ rows, columns, dateColumns: { days } }, reading) {
  const read = columns.filter(({ metric }) => metric);
  if (days.length < 2 || read.length === 0) return days[0];
  const column = read.find(({ metric }) => metric !== 'sleep') ?? read[0];
  const daysAt = (at) => days.map(({ dates }) => dates.dayAt(at));
  const differing = await reading.pace.filter(
    rows.keys(),
    (at) => new Set(daysAt(at).filter((day) => day !== null)).size > 1,
  );
  if (differing.length === 0)
    return days.reduce((best, other) => (other.dates.count > best.dates.count ? other : best));

  const isTelling = (at) => !daysAt(at).includes(null) && isAmount(rows[at].cell(column.index));
  const at = differing.find(isTelling) ?? differing[0];
  const { metric } = column;
  const example = rows[at].cell(column.index);
  const { value } = (await amountReader(column, rows, reading))(example);
  const previews = days.map((dayColumn, index) => {
    const day = daysAt(at)[index];
    const date = day === null ? undefined : dayText(day - daysBack(metric, dayColumn));
    return [dayColumn.key, { date, metric, value }];
  });
  const answer = reading.findings.ask({
    about: 'date_column',
    key: `date_column:${days[0].key}`,
    options: days.map(({ key }) => key),
    example,
    column: column.name,
    metric,
    previews: Object.fromEntries(previews),
  });
  return days.find(({ key }) => key === answer) ?? null;
}
