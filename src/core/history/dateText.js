// Takes a written date apart, without deciding what its text leaves open.
import { isAside, monthNamed } from './calendarWords.js';
import { HOUR } from './clock.js';
import { fold } from './words.js';

const LONGEST = 80;
const PLAIN_DATE = /^(\d{4})-(\d\d)-(\d\d)$/;
const HALF_DAY = '[ap]\\.? ?m\\b\\.?|午前|午後';
const TIME = new RegExp(
  `(?:(?:^|[ ,]+)(?:at|um|a las|a|om|alle(?: ore)?|as) +|t|^|[ ,]+)(午前|午後)? ?(\\d{1,2}):([0-5]\\d)(?::([0-5]\\d)(?:[.,]\\d+)?)? ?(${HALF_DAY}|uhr)?` +
    ` ?(z|utc|gmt)? ?(?:([+-])(\\d{1,2}):?(\\d\\d)?)?(?: ?[a-z]{1,3}t)?(?: ?\\(.*\\))?$`,
);
const JAPANESE_WEEKDAY = /\([月火水木金土日]\)|[月火水木金土日]曜日?|\s[月火水木金土日]$/;
const DAY_RANGE = /(?:^|\s)\d{1,2} ?[-–] ?\d{1,2}(?:\s|,|$)/;

function readTime([, halfBefore, hours, minutes, seconds = 0, halfAfter, utc, sign, offsetHours, offsetMinutes = 0]) {
  const half = halfBefore ?? (halfAfter === 'uhr' ? undefined : halfAfter);
  const hour = half ? (hours % 12) + (/^p|後/.test(half) ? 12 : 0) : Number(hours);
  const offset = sign ? Number(`${sign}1`) * (offsetHours * HOUR + offsetMinutes * 60) : utc ? 0 : null;
  return hour > 24 ? null : { seconds: hour * HOUR + minutes * 60 + Number(seconds), offset };
}

// Only for a year of two digits: 0001 is what programs write for "no date".
export const fullYear = (year) => (year < 100 ? year + (year < 70 ? 2000 : 1900) : year);

function withMonthName(month, digits, monthAt) {
  const shape = digits.map(({ length }) => (length === 4 ? 'Y' : length <= 2 ? 'n' : '?')).join('');
  const [first, second] = digits.map(Number);
  if (shape === 'n') return { year: null, month, day: first };
  if (shape === 'Yn') return { year: first, month, day: second };
  const endsInYear = shape === 'nY' || (shape === 'nn' && digits[1].length === 2 && monthAt < 2);
  return endsInYear ? { year: shape === 'nY' ? second : fullYear(second), month, day: first } : null;
}

function inNumbers(text, digits, trusted) {
  const numbers = digits.map(Number);
  const [first, second, third] = numbers;
  if (/^(?:\d{4}|\d\d(?=年)) ?[-/.年 ] ?\d{1,2} ?[-/.月 ] ?\d{1,2}(?!\d)/.test(text) && numbers.length === 3) {
    return { year: digits[0].length === 2 ? fullYear(first) : first, month: second, day: third };
  }
  if (/^\d{1,2}月 ?\d{1,2}日$/.test(text)) return { year: null, month: first, day: second };
  if (/^\d{1,2}([-/. ]) ?\d{1,2}\1 ?(?:\d\d|\d{4})\.?$/.test(text)) {
    return digits[2].length === 4 && third < 100 ? { year: third, month: second, day: first } : { numbers };
  }
  if (/^\d{1,2}(?:\/\d{1,2}|\.\d{1,2}\.)$/.test(text)) return { numbers };
  if (trusted && /^\d{1,2}[-.]\d{1,2}$/.test(text)) return { numbers };
  const compact = /^(20\d\d)([01]\d)([0-3]\d)$/.exec(text);
  return compact && { year: Number(compact[1]), month: Number(compact[2]), day: Number(compact[3]) };
}

function readDay(text, trusted) {
  const digits = text.match(/\d+/g) ?? [];
  const words = text.match(/[a-z]+/g) ?? [];
  if (words.some((word) => !isAside(word) && !monthNamed(word))) return null;
  const sureMonths = words.filter((word) => !isAside(word));
  const months = sureMonths.length > 0 || digits.length > 2 ? sureMonths : words.filter(monthNamed);
  if (months.length === 0)
    return inNumbers(text.replace(/^[a-z\s,.(-]+|[\s,(]+[a-z][a-z\s.)-]*$/g, ''), digits, trusted);
  if (sureMonths.length > 1 || DAY_RANGE.test(text)) return null;
  // Where a weekday looks like a month too ("mar 3 paź", "3 Mar Paz"), the month is the one right after the day.
  const afterDay = /\d[^a-z]*([a-z]+)/.exec(text)?.[1];
  const month = months.includes(afterDay) ? afterDay : months[months.length - 1];
  const numbersBefore = text.slice(0, text.lastIndexOf(month)).match(/\d+/g)?.length ?? 0;
  return withMonthName(monthNamed(month), digits, numbersBefore);
}

// A spreadsheet counts days from the end of 1899, and a program counts seconds or milliseconds from 1970.
function readCount(text) {
  const count = Number(text.replace(',', '.'));
  const isSerial = /^[3-5]\d{4}(?:[.,]\d+)?$/.test(text);
  if (!isSerial && !/^1\d{9}(?:\d{3})?$/.test(text)) return null;
  const date = new Date(isSerial ? Math.round((count - 25_569) * 86_400) * 1000 : count * (count < 1e10 ? 1000 : 1));
  const seconds = Math.floor(date.getTime() / 1000) % 86_400;
  const time = { seconds, offset: isSerial ? null : 0 };
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate(), time };
}

/**
 * `{ year, month, day, time }` with a null `year` if there is none, `{ numbers, time }` where the order is open, or
 * null. `time` is null or `{ seconds, offset }`. `trusted` also admits what could be a plain number, such as "29.05".
 */
export function readDateText(written, trusted = false) {
  if (written.length > LONGEST) return null;
  const plain = PLAIN_DATE.exec(written);
  if (plain) return { year: Number(plain[1]), month: Number(plain[2]), day: Number(plain[3]), time: null };
  const text = fold(written).replace(JAPANESE_WEEKDAY, '').replace(/\s+/g, ' ').trim();
  const counted = trusted && readCount(text);
  if (counted) return counted;
  const clock = TIME.exec(text);
  const day = readDay((clock ? text.slice(0, clock.index) : text).replace(/[‐‑–]/g, '-').trim(), trusted);
  return day && { ...day, time: clock && readTime(clock) };
}
