import { DAY, dayNumberFor, dayNumberOf } from '../clock.js';

export const [NO_DATE, KNOWN, UNORDERED, YEARLESS] = [0, 1, 2, 3];
const NONE = -1;

/**
 * A column's dates, one place for each row, held as numbers to keep a large table small. A date's `parts` are its year,
 * month and day, or while it is UNORDERED its numbers as written. A year that is missing is undefined.
 */
export class DateList {
  count = 0;
  hasTimeOfDay = false;

  /** `textAt(position)` gives a date as written, and `clock` turns an instant into the user's wall time. */
  constructor(length, textAt, clock) {
    Object.assign(this, { length, textAt, clock });
    this.states = new Uint8Array(length);
    this.parts = new Int16Array(3 * length);
    this.seconds = new Int32Array(length).fill(NONE);
    this.inUtc = new Uint8Array(length);
    this.wallTimes = new Float64Array(length).fill(NaN);
  }

  /** Takes what `readDateText` gave. */
  add(at, { year, month, day, numbers, time }) {
    if (numbers) this.setParts(at, numbers, UNORDERED);
    else this.setDate(at, { year, month, day });
    this.seconds[at] = time?.seconds ?? NONE;
    this.inUtc[at] = time?.offset === 0 ? 1 : 0;
    this.hasTimeOfDay ||= time?.seconds > 0;
    this.count += 1;
  }

  setDate(at, { year, month, day }) {
    this.setParts(at, [year, month, day], year === null ? YEARLESS : KNOWN);
  }

  setParts(at, parts, state) {
    this.states[at] = state;
    for (let index = 0; index < 3; index++) this.parts[3 * at + index] = parts[index] ?? NONE;
  }

  partsAt(at) {
    return [0, 1, 2].map((index) => (this.parts[3 * at + index] === NONE ? undefined : this.parts[3 * at + index]));
  }

  *positionsOf(state) {
    for (let at = 0; at < this.length; at++) if (this.states[at] === state) yield at;
  }

  /** Works out the wall time of a KNOWN date. Programs write a plain date as midnight UTC, but then every row has it. */
  place(at) {
    const [year, month, day] = this.partsAt(at);
    const written = (dayNumberFor(year, month, day) ?? NaN) * DAY + Math.max(this.seconds[at], 0);
    // A time in UTC is an instant; other offsets are local already.
    const isInstant = this.inUtc[at] && this.hasTimeOfDay && !Number.isNaN(written);
    this.wallTimes[at] = isInstant ? this.clock(written) : written;
  }

  /** Whether the date waits for an answer. */
  isOpen(at) {
    return this.states[at] > KNOWN;
  }

  /** Null where there is no such day. */
  dayAt(at) {
    return Number.isNaN(this.wallTimes[at]) ? null : dayNumberOf(this.wallTimes[at]);
  }

  /** Null unless the date has a time of day. */
  timeAt(at) {
    return this.seconds[at] === NONE || Number.isNaN(this.wallTimes[at]) ? null : this.wallTimes[at];
  }
}
