// Collects what a reader finds. Every value passes through `keep`, so none is out of range or in the future.
import { describeMetric, isEnterable } from '../metrics.js';
import { dayText } from './clock.js';
import { HISTORY_LIMITS } from './limits.js';

const SHOWN_LENGTH = 120;

export const shorten = (text) => (text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH - 1)}…` : text);

export const isNoReading = (metric, value) => value === 0 && describeMetric(metric).valid[0] > 0;

const rounded = (metric, value) => (metric === 'steps' ? Math.round(value) : Math.round(value * 1000) / 1000);

export class Findings {
  days = new Map();
  sources = new Map();
  skipped = [];
  skippedCount = 0;
  questions = [];
  // Among several files, the one that is being read.
  file = undefined;

  /** `today` is a day number. */
  constructor(today, answers = {}) {
    this.today = today;
    this.answers = answers;
  }

  skip(reason, { line = null, text, column }) {
    this.skippedCount += 1;
    if (this.skipped.length >= HISTORY_LIMITS.skippedListed) return;
    this.skipped.push({
      line,
      reason,
      text: shorten(text),
      ...(column !== undefined && { column }),
      ...(this.file && { file: this.file }),
    });
  }

  /** The caller's answer if it is among `accepted`. Otherwise null, and the question goes into the result. */
  ask(question, accepted = question.options) {
    const answer = accepted.find((option) => String(option) === String(this.answers[question.key]));
    if (answer !== undefined) return answer;
    if (!this.questions.some(({ key }) => key === question.key))
      this.questions.push({ ...question, ...(this.file && { file: this.file }) });
    return null;
  }

  /** Whether a day's value can be saved. If not, it is listed as skipped at `place`. */
  accepts({ day, metric, value: exact }, place) {
    const value = rounded(metric, exact);
    if (day <= this.today && !isNoReading(metric, value) && isEnterable(metric, value)) return true;
    const problem = isNoReading(metric, value) ? 'no_reading' : 'out_of_range';
    this.skip(
      day > this.today ? 'future_date' : problem,
      place ?? { text: `${dayText(day)}: ${value}`, column: metric },
    );
    return false;
  }

  /** Keeps a day's value unless it has one. Returns false if that one is different. */
  keep(found) {
    const { day, metric, source } = found;
    if (!this.accepts(found)) return true;
    if (!this.days.has(day)) {
      this.days.set(day, {});
      this.sources.set(day, {});
    }
    const value = rounded(metric, found.value);
    const values = this.days.get(day);
    if (metric in values) return values[metric] === value;
    values[metric] = value;
    this.sources.get(day)[metric] = shorten(source);
    return true;
  }

  result() {
    const { skipped, skippedCount, questions } = this;
    const files = [...new Set(skipped.map(({ file }) => file))];
    skipped.sort((a, b) => files.indexOf(a.file) - files.indexOf(b.file) || a.line - b.line);
    const [days, sources] = [{}, {}];
    for (const day of Int32Array.from(this.days.keys()).sort()) {
      const date = dayText(day);
      days[date] = this.days.get(day);
      sources[date] = this.sources.get(day);
    }
    return { days, sources, skipped, skippedCount, questions };
  }
}
