// Dates and times as programs write them. Millions are read, so the usual spellings take a short way.
import { DAY, HOUR, dayNumberFor } from './clock.js';
import { readDateText } from './dateText.js';

const ISO = /^\d{4}-\d\d-\d\d(?:[ T][0-2]\d:[0-5]\d:[0-5]\d(?:\.\d+)? ?(?:Z|[+-]\d\d:?\d\d)?)?$/;
const SHORT_US = /^\d\d\/\d\d\/\d\d [0-2]\d:[0-5]\d:[0-5]\d$/;
const OFFSET = /^(?:UTC|GMT)?(?:Z?|([+-])(\d\d):?(\d\d))$/;

const pairAt = (text, at) => (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;
const secondsAt = (text, at) => pairAt(text, at) * HOUR + pairAt(text, at + 3) * 60 + pairAt(text, at + 6);

// Neighbouring stamps mostly share their date.
let [lastDate, lastDayNumber] = [0, null];

function stampOf(year, month, day, seconds, offset) {
  const date = year * 10_000 + month * 100 + day;
  if (date !== lastDate) [lastDate, lastDayNumber] = [date, dayNumberFor(year, month, day)];
  return lastDayNumber === null ? null : { wall: lastDayNumber * DAY + seconds, offset };
}

function offsetAtEnd(text) {
  const { length } = text;
  if (length <= 19) return null;
  if (text[length - 1] === 'Z') return 0;
  const signAt = length - (text[length - 3] === ':' ? 6 : 5);
  if (text[signAt] !== '+' && text[signAt] !== '-') return null;
  const seconds = pairAt(text, signAt + 1) * HOUR + pairAt(text, length - 2) * 60;
  return text[signAt] === '-' ? 0 - seconds : seconds;
}

function readOtherStamp(text, order) {
  const date = readDateText(text, true);
  if (!date) return null;
  const [first, second, third] = date.numbers ?? [];
  if (date.numbers && (!order || third === undefined)) return null;
  const [day, month] = order === 'dmy' ? [first, second] : [second, first];
  const parts = date.numbers ? { year: third < 100 ? 2000 + third : third, month, day } : date;
  return stampOf(parts.year, parts.month, parts.day, date.time?.seconds ?? 0, date.time?.offset ?? null);
}

/**
 * `{ wall, offset }`: the time as written, in seconds since 1970, and its seconds ahead of UTC or null. Null for what
 * is no date, or leaves its year or its `order` ('dmy' or 'mdy') open.
 */
export function readStamp(text, order) {
  if (ISO.test(text)) {
    const year = pairAt(text, 0) * 100 + pairAt(text, 2);
    const seconds = text.length > 10 ? secondsAt(text, 11) : 0;
    return stampOf(year, pairAt(text, 5), pairAt(text, 8), seconds, offsetAtEnd(text));
  }
  if (order !== 'mdy' || !SHORT_US.test(text)) return readOtherStamp(text, order);
  return stampOf(2000 + pairAt(text, 6), pairAt(text, 0), pairAt(text, 3), secondsAt(text, 9), null);
}

/** Seconds since 1970 for a stamp that says its offset, else NaN. */
export function readInstant(text) {
  const stamp = readStamp(text);
  return stamp === null || stamp.offset === null ? NaN : stamp.wall - stamp.offset;
}

/** Seconds ahead of UTC for "UTC+0200" or "-06:00", or null. */
export function readOffset(text) {
  const match = text ? OFFSET.exec(text) : null;
  if (!match) return null;
  return match[1] ? Number(`${match[1]}1`) * (match[2] * HOUR + match[3] * 60) : 0;
}
