// A Tally for counts by the minute, of which ten years have five million. Each minute has one place, so time counts
// once as it arrives: the more trusted device has it, and of equals the larger count.
import { DAY, dayNumberOf } from '../clock.js';
import { OTHER } from './sources.js';

const MINUTES = DAY / 60;
const LARGEST_COUNT = 0xffff;

export class MinuteTally {
  // By the day in UTC: `{ counts, ranks }`.
  utcDays = new Map();

  /** `clock` turns an instant into the user's wall time. */
  constructor(clock) {
    this.clock = clock;
  }

  /** Takes the samples of one metric and source. Returns why one cannot count, or null. */
  add({ metric, source, value, start, rank = OTHER }) {
    if (!(value >= 0 && value <= LARGEST_COUNT)) return 'out_of_range';
    this.metric = metric;
    this.source = source;
    const day = dayNumberOf(start);
    if (!this.utcDays.has(day))
      this.utcDays.set(day, { counts: new Uint16Array(MINUTES), ranks: new Uint8Array(MINUTES) });
    const { counts, ranks } = this.utcDays.get(day);
    const minute = Math.floor((start - day * DAY) / 60);
    if (counts[minute] === 0 || rank < ranks[minute] || (rank === ranks[minute] && value > counts[minute])) {
      counts[minute] = Math.round(value);
      ranks[minute] = rank;
    }
    return null;
  }

  sumOf(day) {
    let sum = 0;
    for (let utcDay = day - 1; utcDay <= day + 1; utcDay++) {
      const counts = this.utcDays.get(utcDay)?.counts ?? [];
      const midnight = utcDay * DAY;
      const offset = this.clock(midnight) - midnight;
      const isSteady = this.clock(midnight + DAY) - midnight - DAY === offset;
      const first = isSteady ? Math.max(0, Math.ceil((day * DAY - offset - midnight) / 60)) : 0;
      const last = isSteady
        ? Math.min(counts.length, Math.ceil(((day + 1) * DAY - offset - midnight) / 60))
        : counts.length;
      for (let minute = first; minute < last; minute++) {
        if (isSteady || dayNumberOf(this.clock(midnight + minute * 60)) === day) sum += counts[minute];
      }
    }
    return sum;
  }

  /** Each `{ day, metric, value, source }`, once. */
  *values() {
    for (const day of new Set([...this.utcDays.keys()].flatMap((utcDay) => [utcDay - 1, utcDay, utcDay + 1]))) {
      const value = this.sumOf(day);
      if (value > 0) yield { day, metric: this.metric, value, source: this.source };
    }
  }
}
