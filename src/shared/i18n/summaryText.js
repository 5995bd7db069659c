// Words for the figures of core/reports/summary.js, whose subject is a metric, the score, workouts or breathing.
import { SUBJECTS_BESIDE_METRICS } from '#src/core/coach/suggestions.js';
import { readingDate } from '#src/core/score.js';
import { accents, colors } from '../theme/index.js';

export const subjectName = ({ t, format }, subject) =>
  SUBJECTS_BESIDE_METRICS.includes(subject) ? t(`coach.subjects.${subject}`) : format.name(subject);

export const subjectAccent = (format, subject) =>
  SUBJECTS_BESIDE_METRICS.includes(subject) ? (accents[subject] ?? colors.brand) : format.accent(subject);

export const amountText = (format, subject, amount) =>
  subject === 'score' ? format.number(amount) : format.value(subject, amount);

/** A day, or for a night the two days that it joins. */
export const dayText = (format, subject, date) =>
  format.describe(subject).night ? format.dayRange(readingDate(subject, date), date) : format.day(date, 'weekday');

export function extremesText({ t, format }, { subject, highest, lowest }) {
  return t('coach.extremes', {
    high: amountText(format, subject, highest.value),
    highDay: dayText(format, subject, highest.date),
    low: amountText(format, subject, lowest.value),
    lowDay: dayText(format, subject, lowest.date),
  });
}

/** One of `findPatterns` as `{ title, lines }`. */
export function patternTexts({ t, format }, pattern) {
  const [earlier, later] = pattern.metrics;
  if (pattern.kind === 'weekend') {
    const [weekend, weekday] = [pattern.weekendMean, pattern.weekdayMean].map((mean) => format.value(earlier, mean));
    return { title: format.name(earlier), lines: [t('reports.patterns.weekend', { weekend, weekday })] };
  }
  const names = { earlier: format.name(earlier), later: format.name(later) };
  const way = t(`reports.patterns.${pattern.direction}`);
  const amounts = {
    from: format.difference(earlier, pattern.earlierDifference),
    to: format.difference(later, pattern.difference),
  };
  return {
    title: t('experiments.pair', { first: names.earlier, second: names.later }),
    lines: [
      t(pattern.lag === 0 ? 'reports.patterns.nightAfter' : 'reports.patterns.dayAfter', { ...names, way }),
      t('results.fromTo', amounts),
      t('reports.patterns.noCause'),
    ],
  };
}

export const isPattern = ({ kind }) => kind === 'weekend' || kind === 'link';

export const sessionsText = ({ t, format }, { subject, count, minutes }) =>
  t(`coach.sessions.${subject}`, { count, duration: format.duration(minutes) });
