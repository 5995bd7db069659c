// One metric's samples for one day, at 16 bytes each: records come in no order, so millions wait for the file's end.
import { DAY } from '../clock.js';
import { enforceLimit } from '../HistoryError.js';

const FIELDS = 4;

export class DaySamples {
  numbers = new Float32Array(2 * FIELDS);
  length = 0;

  constructor(day) {
    // Counted from here, seconds are small enough to be exact in 32 bits.
    this.origin = day * DAY;
  }

  add(start, end, value, sourceId) {
    if (this.length === this.numbers.length) this.grow();
    const { numbers, length } = this;
    numbers[length] = start - this.origin;
    numbers[length + 1] = end - this.origin;
    numbers[length + 2] = value;
    numbers[length + 3] = sourceId;
    this.length += FIELDS;
  }

  grow() {
    const count = this.length / FIELDS;
    enforceLimit('samplesInDay', count);
    const larger = new Float32Array(Math.ceil(count * (count < 128 ? 4 : 1.5)) * FIELDS);
    larger.set(this.numbers);
    this.numbers = larger;
  }

  /** A map from each source to its `{ start, end, value }` samples. */
  bySource(sourcesById) {
    const groups = new Map();
    const { numbers } = this;
    for (let at = 0; at < this.length; at += FIELDS) {
      const source = sourcesById[numbers[at + 3]];
      let group = groups.get(source);
      if (!group) {
        group = [];
        groups.set(source, group);
      }
      group.push({ start: numbers[at], end: numbers[at + 1], value: numbers[at + 2] });
    }
    enforceLimit('sourcesInDay', groups.size);
    return groups;
  }
}
