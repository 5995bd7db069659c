// Collects what a reader finds. Every value passes through `keep`, so none is out of range or in the future.
import { isEnterable } from '../metrics.js';
import { dayText } from './clock.js';
import { HISTORY_LIMITS } from './limits.js';

const SHOWN_LENGTH = 120;
const ZERO_IS_A_VALUE = ['water', 'sugar', 'daylight'];

export const shorten = (text) => (text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH - 1)}…` : text);

export const isNoReading = (metric, value) => value === 0 && !ZERO_IS_A_VALUE.includes(metric);

const rounded = (metric, value) => (metric === 'steps' ? Math.round(value) : Math.round(value * 1000) / 1000);

const inOrder = (byDay) =>
  Object.fromEntries([...byDay].sort(([a], [b]) => a - b).map(([day, values]) => [dayText(day), values]));

export class Findings {
  days = new Map();
  sources = new Map();
  skipped = [];
  skippedCount = 0;
  questions = [];

  /** `today` is a day number. */
  constructor(today, answers = {}) {
    this.today = today;
    this.answers = answers;
  }

  skip(reason, { line = null, text, column }) {
    this.skippedCount += 1;
    if (this.skipped.length >= HISTORY_LIMITS.skippedListed) return;
    this.skipped.push({ line, reason, text: shorten(text), ...(column !== undefined && { column }) });
  }

  /** The caller's answer if it is among `accepted`. Otherwise null, and the question goes into the result. */
  ask(question, accepted = question.options) {
    const answer = accepted.find((option) => String(option) === String(this.answers[question.key]));
    if (answer !== undefined) return answer;
    if (!this.questions.some(({ key }) => key === question.key)) this.questions.push(question);
    return null;
  }

  /** Keeps a day's value, or lists it as skipped at `place`. */
  keep({ day, metric, value: exact, source, place }) {
    const value = rounded(metric, exact);
    const refuse = (reason) => this.skip(reason, place ?? { text: `${dayText(day)}: ${value}`, column: metric });
    if (day > this.today) return refuse('future_date');
    if (isNoReading(metric, value)) return refuse('no_reading');
    if (!isEnterable(metric, value)) return refuse('out_of_range');
    this.days.set(day, { ...this.days.get(day), [metric]: value });
    this.sources.set(day, { ...this.sources.get(day), [metric]: shorten(source) });
  }

  result(kind, columns = []) {
    const { skippedCount, questions } = this;
    const skipped = this.skipped.sort((a, b) => a.line - b.line);
    return {
      kind,
      days: inOrder(this.days),
      sources: inOrder(this.sources),
      columns,
      skipped,
      skippedCount,
      questions,
    };
  }
}
