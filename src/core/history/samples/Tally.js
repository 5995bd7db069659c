// Files samples under their local days, and at the end turns each day's samples into its value.
import { METRICS, isEnterable } from '../../metrics.js';
import { DAY, dayNumberOf } from '../clock.js';
import { enforceLimit } from '../HistoryError.js';
import { addEntries, countTimeOnce, meanOfFirst } from './dayRules.js';
import { DaySamples } from './DaySamples.js';
import { findNights } from './nights.js';
import { OTHER, byTrust } from './sources.js';

const LONGEST_SAMPLE = 7 * DAY;

/**
 * A measurement, either of a stretch of time (`start`) or of a whole day (`day`).
 * @typedef {object} Sample
 * @property {string} metric
 * @property {number} [value] In the stored unit. Left out for a stretch that was slept through, such as a stage.
 * @property {string} source What the value's source is called.
 * @property {number} [start] Seconds since 1970.
 * @property {number} [end] The same; `start` if left out.
 * @property {number} [offset] Seconds ahead of UTC where it was measured, if not in the user's zone.
 * @property {number} [day] Days since 1970. For sleep, the morning on which it ended.
 * @property {number} [version] Of two values for a whole day, or two summaries of one sleep, the higher counts.
 * @property {number} [rank] WATCH, PHONE or OTHER.
 * @property {string} [origin] Tells apart devices or files of one source.
 * @property {string} [nightId] As for a SleepPiece.
 * @property {boolean} [minor] As for a SleepPiece.
 */

const isMean = (metric) => METRICS[metric].daily === 'mean';

function ruleFor(metric) {
  if (isMean(metric)) return meanOfFirst;
  return METRICS[metric].logged ? addEntries : countTimeOnce;
}

function problemWith(metric, value) {
  if (typeof value !== 'number' || Number.isNaN(value)) return 'not_a_number';
  if (isMean(metric) ? isEnterable(metric, value) : value >= 0 && value < Infinity) return null;
  return value === 0 ? 'no_reading' : 'out_of_range';
}

const isSpan = (start, end) => start > -3e9 && end < 7e9 && end >= start && end - start <= LONGEST_SAMPLE;

function mainSource(pieces, sources) {
  const seconds = new Map();
  for (const { sourceId, asleep } of pieces) {
    seconds.set(sources[sourceId], (seconds.get(sources[sourceId]) ?? 0) + asleep);
  }
  return [...seconds].sort(([a, aSeconds], [b, bSeconds]) => bSeconds - aSeconds || byTrust(a, b))[0][0];
}

function daysOf(byMetric, metric) {
  if (!byMetric.has(metric)) byMetric.set(metric, new Map());
  return byMetric.get(metric);
}

export class Tally {
  sources = [];
  sourceIds = new Map();
  timed = new Map();
  wholeDays = new Map();
  sleepPieces = [];
  sampleCount = 0;

  /** `clock` turns an instant into the user's wall time. */
  constructor(clock) {
    this.clock = clock;
  }

  /**
   * Like the other `add` methods, returns why the sample cannot count, or null.
   * @param {Sample} sample
   */
  add(sample) {
    const { metric, value, day, start, end = start, offset, version = 0 } = sample;
    const sourceId = this.idOf(sample);
    if (day !== undefined) return this.addWholeDay(metric, day, value, sourceId, version);
    const clock = offset === undefined ? this.clock : (instant) => instant + offset;
    if (metric !== 'sleep') return this.addAmount(metric, start, end, value, sourceId, clock);
    const { nightId, minor } = sample;
    const summary = value !== undefined && { asleep: value * 60, version, nightId, minor };
    return (summary && problemWith(metric, value)) || this.addSleep(start, end, sourceId, clock, summary);
  }

  idOf({ source, origin = '', rank = OTHER }) {
    const key = `${source}\n${origin}\n${rank}`;
    if (!this.sourceIds.has(key)) {
      this.sourceIds.set(key, this.sources.push({ label: source, rank, key }) - 1);
      enforceLimit('sources', this.sources.length);
    }
    return this.sourceIds.get(key);
  }

  addWholeDay(metric, dated, value, sourceId, version) {
    const problem = isSpan(dated * DAY, dated * DAY) ? problemWith(metric, value) : 'no_date';
    if (problem) return problem;
    const days = daysOf(this.wholeDays, metric);
    const day = metric === 'sleep' ? dated - 1 : dated;
    const { label, rank } = this.sources[sourceId];
    const rival = days.get(day);
    // A smaller total was taken earlier in the day, or by a device that was left behind.
    const lead = rival ? version - rival.version || (isMean(metric) && rival.rank - rank) || value - rival.value : 1;
    if (lead > 0 || (lead === 0 && label < rival.source)) days.set(day, { value, source: label, rank, version });
    return null;
  }

  addSleep(start, end, sourceId, clock, summary) {
    if (!isSpan(start, end)) return 'no_date';
    if (end > start) this.sleepPieces.push({ start, end, asleep: end - start, wake: clock(end), sourceId, ...summary });
    enforceLimit('sleepSamples', this.sleepPieces.length);
    return null;
  }

  addAmount(metric, start, end, value, sourceId, clock) {
    const problem = isSpan(start, end) ? problemWith(metric, value) : 'no_date';
    if (problem) return problem;
    const rule = ruleFor(metric);
    if (rule === countTimeOnce) {
      this.shareOverDays(metric, start, Math.max(end, start + 1), value, sourceId, clock);
    } else {
      // A resting heart rate spans about a day, and may start a minute before it.
      const day = dayNumberOf(clock(rule === meanOfFirst ? Math.floor((start + end) / 2) : start));
      this.samplesOf(metric, day).add(start, end, value, sourceId);
    }
    return null;
  }

  shareOverDays(metric, start, end, value, sourceId, clock) {
    for (let from = start; from < end;) {
      const wallTime = clock(from);
      const day = dayNumberOf(wallTime);
      const wallMidnight = (day + 1) * DAY;
      let to = Math.min(end, from + wallMidnight - wallTime);
      // Midnight comes sooner on the day that the clocks go forward.
      const overshoot = clock(to) - wallMidnight;
      if (overshoot > 0 && clock(to - overshoot) >= wallMidnight) to -= overshoot;
      this.samplesOf(metric, day).add(from, to, (value * (to - from)) / (end - start), sourceId);
      from = to;
    }
  }

  samplesOf(metric, day) {
    this.sampleCount += 1;
    enforceLimit('samples', this.sampleCount);
    const days = daysOf(this.timed, metric);
    let samples = days.get(day);
    if (!samples) {
      samples = new DaySamples(day);
      days.set(day, samples);
    }
    return samples;
  }

  *timedValues(sources) {
    for (const [metric, days] of this.timed) {
      for (const [day, samples] of days) {
        const groups = [...samples.bySource(sources)].sort(([a], [b]) => byTrust(a, b));
        const parts = ruleFor(metric)(groups);
        const [{ label }] = groups[parts.indexOf(Math.max(...parts))];
        yield { day, metric, value: parts.reduce((sum, part) => sum + part), source: label };
      }
    }
    for (const [day, { asleep, pieces }] of findNights(this.sleepPieces).nights) {
      yield { day, metric: 'sleep', value: asleep / 60, source: mainSource(pieces, sources).label };
    }
  }

  /** Each `{ day, metric, value, source }`, once. A reader that numbers its own sources passes them in. */
  *values(sources = this.sources) {
    for (const timed of this.timedValues(sources)) {
      const days = daysOf(this.wholeDays, timed.metric);
      const whole = days.get(timed.day);
      if (whole && (isMean(timed.metric) || whole.value >= timed.value)) continue;
      days.delete(timed.day);
      yield timed;
    }
    for (const [metric, days] of this.wholeDays) {
      for (const [day, { value, source }] of days) yield { day, metric, value, source };
    }
  }
}
