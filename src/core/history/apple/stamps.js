// An export's stamps as instants. Their offset is that of the export day, so it says nothing about the local day.
import { DAY, HOUR, dayNumberFor } from '../clock.js';
import { readDateText } from '../dateText.js';

const USUAL_STAMP = /^\d{4}-\d\d-\d\d [0-2]\d:[0-5]\d:[0-5]\d [+-]\d{4}$/;

const pairAt = (text, at) => (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;

// Such as "2026-06-01 8:00:00 PM +0200", from a phone with a 12-hour clock.
function readOtherStamp(text) {
  const { year, month, day, time } = readDateText(text) ?? {};
  const dayNumber = year && time?.offset != null ? dayNumberFor(year, month, day) : null;
  return dayNumber === null ? NaN : dayNumber * DAY + time.seconds - time.offset;
}

// Millions of stamps are read, and neighbours mostly share their date.
let [lastDate, lastDayNumber] = [0, NaN];

/** Seconds since 1970, or NaN. */
export function readStamp(text) {
  if (!USUAL_STAMP.test(text)) return readOtherStamp(text);
  const year = pairAt(text, 0) * 100 + pairAt(text, 2);
  const date = year * 10_000 + pairAt(text, 5) * 100 + pairAt(text, 8);
  if (date !== lastDate) {
    lastDate = date;
    lastDayNumber = dayNumberFor(year, pairAt(text, 5), pairAt(text, 8)) ?? NaN;
  }
  const offset = (text[20] === '-' ? -1 : 1) * (pairAt(text, 21) * HOUR + pairAt(text, 23) * 60);
  return lastDayNumber * DAY + pairAt(text, 11) * HOUR + pairAt(text, 14) * 60 + pairAt(text, 17) - offset;
}
