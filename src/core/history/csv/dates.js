// Settles what single dates leave open, from the file's other dates or else by asking.
import { dayNumberFor, dayText } from '../clock.js';
import { fullYear } from '../dateText.js';
import { KNOWN, NO_DATE, UNORDERED, YEARLESS } from './DateList.js';

const ORDERS = ['dmy', 'mdy'];
const LEAP_YEAR = 2000;
const HALF_YEAR = 183;
const YEARS_OFFERED = 10;

function arrange([first, second, third], order) {
  if (order === 'ymd') return { year: fullYear(first), month: second, day: third };
  const [day, month] = order === 'dmy' ? [first, second] : [second, first];
  return { year: third === undefined ? null : fullYear(third), month, day };
}

const dayOf = ({ year, month, day }) => dayNumberFor(year ?? LEAP_YEAR, month, day);

/** 'dmy', 'mdy', 'ymd', or null while that is an open question. */
async function findOrder(lists, key, { findings, pace }) {
  const [firsts, thirds, proven] = [new Set(), new Set(), new Set()];
  let example = null;
  for (const dates of lists) {
    await pace.each(dates.positionsOf(UNORDERED), (at) => {
      const numbers = dates.partsAt(at);
      firsts.add(numbers[0]);
      thirds.add(numbers[2]);
      const [dayFirst, monthFirst] = ORDERS.map((order) => dayOf(arrange(numbers, order)));
      if (dayFirst === monthFirst) return;
      example ??= dates.textAt(at);
      if (monthFirst === null) proven.add('dmy');
      if (dayFirst === null) proven.add('mdy');
    });
  }
  // In "26/06/01, 26/06/02" the year is the end that changes less.
  if ([...thirds].every((third) => third <= 31) && firsts.size < thirds.size) return 'ymd';
  if (proven.size === 1) return [...proven][0];
  return example ? findings.ask({ about: 'date_order', key, options: ORDERS, example }) : 'dmy';
}

/** Each date's year, counted from that of the first. Rows run one way, so a leap against it is a New Year. */
function countYears(dates) {
  const steps = dates.map((date, index) => (index === 0 ? 0 : dayOf(date) - dayOf(dates[index - 1])));
  const trend = steps.reduce((sum, step) => sum + Math.sign(step) * (Math.abs(step) > HALF_YEAR ? -1 : 1), 0);
  const direction = trend < 0 ? -1 : 1;
  let year = 0;
  return steps.map((step) => {
    if (step * direction < -HALF_YEAR) year += direction;
    return year;
  });
}

function yearlessIn(list) {
  const dates = [];
  for (const at of list.positionsOf(YEARLESS)) {
    const [, month, day] = list.partsAt(at);
    if (dayOf({ month, day }) === null) list.setParts(at, [], NO_DATE);
    else dates.push({ at, month, day });
  }
  return dates;
}

function fillYears(list, key, findings) {
  const dates = yearlessIn(list);
  if (dates.length === 0) return;
  const years = countYears(dates);
  const positions = dates.map(({ month, day }, index) => (years[index] * 12 + month) * 31 + day);
  const newest = positions.indexOf(positions.reduce((a, b) => Math.max(a, b)));
  const thisYear = Number(dayText(findings.today).slice(0, 4));
  const recent = Array.from({ length: 100 }, (_, back) => thisYear - back);
  const options = recent.filter((year) => (dayOf({ ...dates[newest], year }) ?? Infinity) <= findings.today);
  const example = list.textAt(dates[newest].at);
  const answer = findings.ask({ about: 'year', key, options: options.slice(0, YEARS_OFFERED), example }, recent);
  if (answer === null) return;
  dates.forEach((date, index) => list.setDate(date.at, { ...date, year: answer + years[index] - years[newest] }));
}

/** Completes each DateList of a file as far as it can. `keys` are those of the questions about `order` and `year`. */
export async function settleDates(lists, keys, reading) {
  const { findings, pace } = reading;
  const order = await findOrder(lists, keys.order, reading);
  for (const dates of lists) {
    if (order)
      await pace.each(dates.positionsOf(UNORDERED), (at) => dates.setDate(at, arrange(dates.partsAt(at), order)));
    fillYears(dates, keys.year, findings);
    await pace.each(dates.positionsOf(KNOWN), (at) => dates.place(at));
  }
}
