// Samples in, days out: the rules of an import, for samples that come from elsewhere than a file.
import { clockIn, dayText, todayOn } from '../clock.js';
import { Findings } from '../Findings.js';
import { Tally } from './Tally.js';

export function describeSample({ metric, value, day, start }) {
  const when = new Date(day === undefined ? start * 1000 : NaN);
  const whenText = Number.isNaN(when.getTime()) ? '?' : when.toISOString();
  return { text: `${Math.abs(day) < 1e6 ? dayText(day) : whenText}: ${value ?? ''}`, column: metric };
}

/**
 * `{ days, sources, skipped, skippedCount }` as `readHistory` gives them. The order of the samples does not matter.
 * A repeat changes nothing, except among one source's food and drink, where it is a second helping, and its readings.
 * @param {Iterable<import('./Tally.js').Sample>} samples
 */
export function daysFromSamples(samples, { timeZone, today } = {}) {
  const clock = clockIn(timeZone);
  const findings = new Findings(todayOn(clock, today));
  const tally = new Tally(clock);
  for (const sample of samples) {
    const problem = tally.add(sample);
    if (problem) findings.skip(problem, describeSample(sample));
  }
  for (const found of tally.values()) findings.keep(found);
  const { days, sources, skipped, skippedCount } = findings.result();
  return { days, sources, skipped, skippedCount };
}
