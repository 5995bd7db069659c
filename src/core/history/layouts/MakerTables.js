// Reads the files of known layouts. A table may be spread over many files, so its days are settled after the last.
import { METRICS } from '../../metrics.js';
import { DAY, HOUR, clockInOr, dayNumberOf, dayText } from '../clock.js';
import { shorten } from '../Findings.js';
import { HistoryError } from '../HistoryError.js';
import { MinuteTally } from '../samples/MinuteTally.js';
import { Tally } from '../samples/Tally.js';
import { readStamp } from '../stamps.js';
import { dayOfMaking, finishedValues } from '../unfinishedDay.js';
import { rowReader } from './rowReader.js';

const monthOf = (utcDay) => dayText(utcDay).slice(0, 7);

// Nothing says how such rows were grouped, but days all start at midnight. A night has to stand on one row.
function asDaysIfDaily(samples) {
  const isDaily = samples.every(({ start, offset = 0 }) => (start + offset) % DAY === 0);
  const dayOf = ({ start, offset = 0 }) => dayNumberOf(start + offset);
  const nights = new Map();
  for (const sample of samples.filter(({ metric }) => metric === 'sleep')) {
    nights.set(dayOf(sample), (nights.get(dayOf(sample)) ?? 0) + 1);
  }
  return samples.map((sample) => {
    if (!isDaily && sample.metric !== 'sleep') return sample;
    return { ...sample, day: dayOf(sample), isSplit: !isDaily && nights.get(dayOf(sample)) > 1 };
  });
}

export class MakerTables {
  // By table: `{ layout, tally, clock, packedOn, fileCount }`.
  collected = new Map();
  clocks = new Map();

  constructor(reading) {
    this.reading = reading;
  }

  collectionOf(layout) {
    if (!this.collected.has(layout.table)) {
      const clock = this.clocks.get(layout.maker) ?? this.reading.clock;
      const tally = layout.table.byMinute ? new MinuteTally(clock) : new Tally(clock);
      this.collected.set(layout.table, { layout, clock, tally, fileCount: 0 });
    }
    return this.collected.get(layout.table);
  }

  async read(layout, file, records) {
    const { maker, table } = layout;
    if (table.zoneIn) {
      const [first] = records.rows;
      this.clocks.set(maker, clockInOr(first && records.column(table.zoneIn)(first), this.reading.clock));
      return;
    }
    const collection = this.collectionOf(layout);
    const stamp = readStamp(maker.madeAt?.exec(file.name)?.[1] ?? '');
    const packedOn = stamp ? dayNumberOf(stamp.wall) : file.packedOn;
    if (packedOn) collection.packedOn = Math.max(packedOn, collection.packedOn ?? 0);
    collection.fileCount += 1;
    await this.readRows(collection, records);
  }

  async readRows({ layout, tally, clock, fileCount }, records) {
    const { findings, pace } = this.reading;
    const { maker, table } = layout;
    const read = rowReader(layout, records, clock);
    const waiting = [];
    let [line, readCount, lostCount, firstLost] = [null, 0, 0, null];

    function refuse(reason, text, metric) {
      lostCount += 1;
      firstLost ??= text;
      findings.skip(reason, { line, text, column: metric });
    }
    function add(sample) {
      // An entry that two files repeat counts once, but one that a file repeats is a second helping.
      if (METRICS[sample.metric].logged) sample.origin = String(fileCount);
      const problem = sample.isSplit ? 'conflict' : tally.add(sample);
      if (problem) findings.skip(problem, { line, text: String(sample.value), column: sample.metric });
      readCount += 1;
    }
    const take = table.mayBeDaily ? (sample) => waiting.push(sample) : add;
    await pace.each(records.rows, (row, count) => {
      line = row.cells ? row.line : null;
      read(row, take, refuse);
      if (count % 1024 === 0) pace.reach(records.shareDone(row, count));
    });
    line = null;
    await pace.each(asDaysIfDaily(waiting), add);
    if (lostCount > readCount)
      throw new HistoryError('changed_export', { maker: maker.name, text: shorten(firstLost) });
  }

  // A local day may lie in two monthly files, and only one of them may have been picked.
  wholeDaysOnly(values, { clock, tally }) {
    const months = new Set([...tally.utcDays.keys()].map(monthOf));
    return values.filter(({ day, metric }) => {
      const noon = day * DAY + 12 * HOUR;
      const start = day * DAY - (clock(noon) - noon);
      if ([start, start + DAY - 1].every((instant) => months.has(monthOf(dayNumberOf(instant))))) return true;
      this.reading.findings.skip('part_day', { text: dayText(day), column: metric });
      return false;
    });
  }

  withoutUnfinished(values, packedOn) {
    const { findings } = this.reading;
    const lastDay = values.reduce((last, { day }) => (day <= findings.today ? Math.max(last, day) : last), -Infinity);
    return finishedValues({ values, madeOn: dayOfMaking(lastDay, packedOn, findings.today) }, findings);
  }

  async finish() {
    const parts = [];
    for (const collection of this.collected.values()) {
      const { layout, tally, packedOn } = collection;
      const all = await this.reading.pace.map(tally.values(), (found) => found);
      const whole = layout.table.cutAtUtcMonths ? this.wholeDaysOnly(all, collection) : all;
      parts.push({ rank: layout.rank, maker: layout.maker.name, values: this.withoutUnfinished(whole, packedOn) });
    }
    return parts;
  }
}
