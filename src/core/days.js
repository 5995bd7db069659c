// A day is a local `YYYY-MM-DD`. Arithmetic runs in UTC, where every day has 24 hours.
export const DAY_MS = 86_400_000;
export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2199-12-31';

const SHORTEST_MONTH = 28;

const utcDay = (ms) => new Date(ms).toISOString().slice(0, 10);
const twoDigits = (number) => String(number).padStart(2, '0');

export function isDay(text) {
  if (typeof text !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(text) || text < FIRST_DAY || text > LAST_DAY) return false;
  const ms = Date.parse(text);
  return !Number.isNaN(ms) && utcDay(ms) === text;
}

export const shiftDay = (day, count) => utcDay(Date.parse(day) + count * DAY_MS);

export const daysFrom = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);

/** Every day from `from` to `to`, both included. */
export function daySpan(from, to) {
  const count = daysFrom(from, to) + 1;
  const days = [];
  // Asking Date is slow, and needless up to the 28th of a month.
  let [month, date] = ['', SHORTEST_MONTH];
  while (days.length < count) {
    if (date < SHORTEST_MONTH) date += 1;
    else {
      const day = shiftDay(from, days.length);
      [month, date] = [day.slice(0, 8), Number(day.slice(8))];
    }
    days.push(month + twoDigits(date));
  }
  return days;
}

/** The day that an instant falls on where this device is. */
export function localDay(instant = new Date()) {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The instant at which this device's clock shows `time` (HH:MM) on `day`. */
export function localInstant(day, time = '12:00') {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes);
}

export function localTime(instant) {
  const date = new Date(instant);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

export const mondayOf = (day) => shiftDay(day, -((new Date(day).getUTCDay() + 6) % 7));

export const monthOf = (day) => day.slice(0, 7);

/** Every `YYYY-MM` that the span touches. */
export function monthSpan(from, to) {
  const indexOf = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
  return Array.from({ length: Math.max(0, indexOf(to) - indexOf(from) + 1) }, (_, offset) => {
    const index = indexOf(from) + offset;
    return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
  });
}
