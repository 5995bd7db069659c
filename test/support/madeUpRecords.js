// Experiments and their records for the tests, by days from day 1.
import { daySpan } from '#src/core/days.js';
import { START, dayAt } from './madeUpDays.js';

export const experiment = (id, data) => ({
  id,
  data: { habit: 'Walk', targetMetric: 'steps', startDate: START, createdOn: START, status: 'active', ...data },
});

/** `value` is a number, or gives one for a date and its index. */
export const samples = (metric, from, to, value, more) =>
  daySpan(dayAt(from), dayAt(to)).map((date, index) => ({
    type: 'healthSample',
    data: { date, metric, value: typeof value === 'function' ? value(date, index) : value, source: 'Watch', ...more },
  }));

export const steps = (...span) => samples('steps', ...span);

export const dayRecord = (type, offset, fields) => ({
  type,
  data: { experimentId: 'walk', date: dayAt(offset), ...fields },
});
