// Puts the built-in coach's facts into the user's language and units. Each gives `{ title?, when?, lines }`.
import { daysFrom } from '../../../core/days.js';
import { ROUND_DAYS, SIDE_DAYS } from '../../../core/experiments/design.js';
import { METRICS } from '../../../core/metrics.js';
import { effectText, habitText, resultWords } from '../../../shared/i18n/resultWords.js';
import { amountText, dayText, extremesText, sessionsText, subjectName } from '../../../shared/i18n/summaryWords.js';

// Anything less would read as zero.
const LEAST_POINTS = 0.05;

const datesText = (format, subject, { from, to }) =>
  from === to ? dayText(format, subject, from) : format.dayRange(from, to);

const headingOf = ({ t, format }, { subject, period }) => ({
  title: subjectName(t, subject),
  when: t(`coach.periods.${period.name}`, {
    dates: datesText(format, subject, period),
    count: daysFrom(period.from, period.to) + 1,
  }),
});

function lossLine({ t, format }, { losses, days }) {
  const entries = losses
    .filter(({ points }) => points >= LEAST_POINTS)
    .map(({ metric, points }) => t('coach.entry', { name: t(`metrics.${metric}`), amount: format.number(points, 1) }));
  if (entries.length === 0) return t('coach.noLosses');
  return t(days > 1 ? 'coach.averageLosses' : 'coach.losses', { list: format.list(entries) });
}

function goalLine({ t, format }, { subject, goal, days }) {
  const aim = t(METRICS[subject].better === 'down' ? 'coach.limit' : 'coach.goal', {
    amount: format.value(subject, goal.amount),
  });
  return days > 1 && goal.met !== undefined ? `${aim} ${t('coach.met', { met: goal.met, count: days })}` : aim;
}

function measureLines(words, fact) {
  const { t, format } = words;
  const { subject, period, days, mean, unfinished, before } = fact;
  const goal = fact.goal && goalLine(words, fact);
  if (days === 0 && !unfinished) return [t(subject === 'score' ? 'coach.noScore' : 'coach.noData'), goal];
  const amount = (value) => amountText(format, subject, value);
  const isOneDay = period.from === period.to;
  return [
    days > 0 && (isOneDay ? amount(mean) : t('coach.average', { amount: amount(mean), count: days })),
    days > 0 && fact.losses && lossLine(words, fact),
    unfinished &&
      t('coach.soFar', { amount: amount(unfinished.value), day: dayText(format, subject, unfinished.date) }),
    days === 0 && fact.losses && lossLine(words, fact),
    fact.total !== undefined &&
      days + Number(Boolean(unfinished)) > 1 &&
      t('coach.total', { amount: amount(fact.total) }),
    before &&
      t(isOneDay ? 'coach.before' : 'coach.averageBefore', {
        amount: amount(before.mean),
        dates: datesText(format, subject, before),
      }),
    fact.highest && extremesText(words, fact),
    goal,
  ];
}

function sessionLines(words, fact) {
  const { t, format } = words;
  if (fact.count === 0) return [t('coach.noSessions')];
  const kinds = Object.entries(fact.kinds ?? {}).map(([kind, count]) =>
    t('coach.entry', { name: t(`today.workouts.${kind}`), amount: format.number(count) }),
  );
  return [sessionsText(words, fact), format.list(kinds)];
}

function experimentLines(words, { subject, state, from, result }) {
  const { t, format } = words;
  if (state === 'scheduled') return [t('experiments.startsOn', { date: format.day(from, 'weekday') })];
  if (state === 'abandoned') return [t('results.abandonedText')];
  if (!result.verdict) {
    const effect = effectText(format, subject, result);
    return [
      t('experiments.dayOf', { day: result.day, total: result.design === 'coin_flip' ? ROUND_DAYS : SIDE_DAYS }),
      effect && t('results.effectSoFar', { effect }),
    ];
  }
  const { headline, effect, sureness, explanation, range, limit } = resultWords(words, subject, result);
  if (!effect) return [headline, explanation];
  return [
    headline,
    sureness,
    explanation,
    t('coach.means', {
      baseline: format.value(subject, result.baselineMean),
      test: format.value(subject, result.testMean),
    }),
    range,
    limit,
  ];
}

const WORDERS = {
  measure: (words, fact) => ({ ...headingOf(words, fact), lines: measureLines(words, fact) }),
  sessions: (words, fact) => ({ ...headingOf(words, fact), lines: sessionLines(words, fact) }),
  experiment: (words, fact) => ({
    title: habitText(words.t, fact),
    when: words.t('experiments.pair', {
      first: subjectName(words.t, fact.subject),
      second: words.format.dayRange(fact.from, fact.to),
    }),
    lines: experimentLines(words, fact),
  }),
};

export function factWords(words, fact) {
  const { lines, ...heading } = WORDERS[fact.kind]?.(words, fact) ?? { lines: [words.t(`coach.remarks.${fact.kind}`)] };
  return { ...heading, lines: lines.filter(Boolean) };
}
