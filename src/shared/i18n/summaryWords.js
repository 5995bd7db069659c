// Words for the figures of core/reports/summary.js, whose subject is a metric, the score, workouts or breathing.
import { readingDate } from '../../core/score.js';

export const subjectName = (t, subject) =>
  t([`metrics.${subject}`, `coach.subjects.${subject}`], { defaultValue: subject });

export const amountText = (format, subject, amount) =>
  subject === 'score' ? format.number(amount) : format.value(subject, amount);

/** A day, or for sleep the two days that its night joins. */
export const dayText = (format, subject, date) =>
  subject === 'sleep' ? format.dayRange(readingDate(subject, date), date) : format.day(date, 'weekday');

export function extremesText({ t, format }, { subject, highest, lowest }) {
  return t('coach.extremes', {
    high: amountText(format, subject, highest.value),
    highDay: dayText(format, subject, highest.date),
    low: amountText(format, subject, lowest.value),
    lowDay: dayText(format, subject, lowest.date),
  });
}

export const sessionsText = ({ t, format }, { subject, count, minutes }) =>
  t(`coach.sessions.${subject}`, { count, duration: format.duration(minutes) });
