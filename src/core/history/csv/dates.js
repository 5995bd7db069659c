// Settles what single dates leave open, from the file's other dates or else by asking.
import { DAY, dayNumberFor, dayNumberOf, dayText } from '../clock.js';
import { fullYear } from '../dateText.js';

const ORDERS = ['dmy', 'mdy'];
const LEAP_YEAR = 2000;
const HALF_YEAR = 183;
const YEARS_OFFERED = 10;

function arrange({ numbers: [first, second, third] }, order) {
  if (order === 'ymd') return { year: fullYear(first), month: second, day: third };
  const [day, month] = order === 'dmy' ? [first, second] : [second, first];
  return { year: third === undefined ? null : fullYear(third), month, day };
}

const dayOf = ({ year, month, day }) => dayNumberFor(year ?? LEAP_YEAR, month, day);

// In "26/06/01, 26/06/02" the year is the end that changes less.
function isYearFirst(dates) {
  const variety = (index) => new Set(dates.map(({ numbers }) => numbers[index])).size;
  return dates.every(({ numbers }) => numbers[2] <= 31) && variety(0) < variety(2);
}

function findOrder(dates, findings, keys) {
  if (isYearFirst(dates)) return 'ymd';
  const readings = dates.map((date) => ORDERS.map((order) => dayOf(arrange(date, order))));
  const proven = ORDERS.filter((_, index) => readings.some((days) => days[index] !== null && days[1 - index] === null));
  if (proven.length === 1) return proven[0];
  const open = dates.find((_, index) => readings[index][0] !== readings[index][1]);
  return open ? findings.ask({ about: 'date_order', key: keys.order, options: ORDERS, example: open.text }) : 'dmy';
}

/** Each date's year, counted from that of the first. Rows run one way, so a leap against it is a New Year. */
function countYears(dates) {
  const steps = dates.map((date, index) => (index === 0 ? 0 : dayOf(date) - dayOf(dates[index - 1])));
  const trend = steps.reduce((sum, step) => sum + Math.sign(step) * (Math.abs(step) > HALF_YEAR ? -1 : 1), 0);
  const direction = trend < 0 ? -1 : 1;
  let year = 0;
  return steps.map((step) => (year += step * direction < -HALF_YEAR ? direction : 0));
}

function fillYears(dates, findings, keys) {
  const years = countYears(dates);
  const positions = dates.map(({ month, day }, index) => (years[index] * 12 + month) * 31 + day);
  const newest = positions.indexOf(positions.reduce((a, b) => Math.max(a, b)));
  const thisYear = Number(dayText(findings.today).slice(0, 4));
  const recent = Array.from({ length: 100 }, (_, back) => thisYear - back);
  const options = recent.filter((year) => (dayOf({ ...dates[newest], year }) ?? Infinity) <= findings.today);
  const question = {
    about: 'year',
    key: keys.year,
    options: options.slice(0, YEARS_OFFERED),
    example: dates[newest].text,
  };
  const answer = findings.ask(question, recent);
  dates.forEach((date, index) =>
    Object.assign(date, answer === null ? { open: true } : { year: answer + years[index] - years[newest] }),
  );
}

function wallTimeOf(date, clock, isOnlyDate) {
  const day = date.month === undefined || date.year === null ? null : dayOf(date);
  if (day === null) return null;
  const { seconds = 0, offset } = date.time ?? {};
  // A time in UTC is an instant; other offsets are local already.
  return offset === 0 && !isOnlyDate ? clock(day * DAY + seconds) : day * DAY + seconds;
}

/**
 * Completes the dates of each column, as `readDateText` gave them plus their `text`. Each gets `wallTime` and
 * `dayNumber`, which are null if there is no such day, and `open` if it waits for an answer. `keys` are those of the
 * questions about `order` and `year`.
 */
export async function settleDates(columns, keys, { findings, clock, pace }) {
  const unordered = columns.flat().filter(({ numbers }) => numbers);
  const order = unordered.length > 0 && findOrder(unordered, findings, keys);
  await pace.map(unordered, (date) => Object.assign(date, order ? arrange(date, order) : { open: true }));
  for (const dates of columns) {
    const yearless = dates.filter((date) => date.year === null && dayOf(date) !== null);
    if (yearless.length > 0) fillYears(yearless, findings, keys);
    // Programs write a plain date as midnight UTC, but then every row has it.
    const isOnlyDate = dates.every(({ time }) => !time?.seconds);
    await pace.map(dates, (date) => {
      date.wallTime = wallTimeOf(date, clock, isOnlyDate);
      date.dayNumber = date.wallTime === null ? null : dayNumberOf(date.wallTime);
    });
  }
}
