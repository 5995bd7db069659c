// Times here are seconds since 1970. An instant counts them in UTC; a wall time counts them as a local clock shows.
export const HOUR = 3600;
export const DAY = 24 * HOUR;
// Asking Intl is slow, and no zone changes its offset twice in a week.
const WEEK = 7 * DAY;

export const dayNumberOf = (wallTime) => Math.floor(wallTime / DAY);

export const dayText = (dayNumber) => new Date(dayNumber * DAY * 1000).toISOString().slice(0, 10);

/** The number of a calendar day, or null when there is no such day. */
export function dayNumberFor(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = year >= 1900 && year < 2200 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.getTime() / 1000 / DAY : null;
}

/** A function from an instant to the wall time in a zone. Throws a RangeError for a zone that does not exist. */
export function clockIn(timeZone) {
  const fields = ['year', 'month', 'day', 'hour', 'minute', 'second'].map((field) => [field, 'numeric']);
  const format = new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...Object.fromEntries(fields) });

  function offsetAt(instant) {
    const shown = format.format(new Date(instant * 1000));
    const [month, day, year, hour, minute, second] = shown.match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute, second) / 1000 - instant;
  }

  function studyWeek(start) {
    const [before, after] = [offsetAt(start), offsetAt(start + WEEK)];
    let [low, change] = [start, start + WEEK];
    while (before !== after && change - low > 1) {
      const middle = Math.floor((low + change) / 2);
      if (offsetAt(middle) === before) low = middle;
      else change = middle;
    }
    return { before, after, change };
  }

  const weeks = new Map();
  return (instant) => {
    const index = Math.floor(instant / WEEK);
    let week = weeks.get(index);
    if (!week) {
      week = studyWeek(index * WEEK);
      weeks.set(index, week);
    }
    return instant + (instant < week.change ? week.before : week.after);
  };
}

/** The day number of `today`, a date, or else of the present on `clock`. */
export const todayOn = (clock, today) =>
  dayNumberOf(today ? Date.parse(today) / 1000 : clock(Math.floor(Date.now() / 1000)));

/** The clock of a zone that a file names, or `fallback` if there is no such zone. */
export function clockInOr(timeZone, fallback) {
  try {
    return timeZone ? clockIn(timeZone) : fallback;
  } catch {
    return fallback;
  }
}
