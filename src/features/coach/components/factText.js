// Puts the built-in coach's facts into the user's language and units. Each gives `{ title?, when?, lines, cautions? }`.
import { nameOfSpan } from '#src/core/coach/periods.js';
import { SUGGESTED, isSubject } from '#src/core/coach/suggestions.js';
import { daysFrom } from '#src/core/days.js';
import { doubtText } from '#src/shared/i18n/doubtText.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { adviceTexts, effectText, resultTexts } from '#src/shared/i18n/resultText.js';
import { amountText, dayText, extremesText, sessionsText, subjectName } from '#src/shared/i18n/summaryText.js';

/** The kinds of fact that say why there is no answer. */
export const NO_ANSWERS = ['clinician', 'complaint', 'cannot_answer', 'no_experiment'];
const REMARKS = [...NO_ANSWERS, 'urgent', 'more_experiments', 'nothing_learned'];

// Anything less would read as zero.
const LEAST_POINTS = 0.05;

const datesText = (format, subject, { from, to }) =>
  from === to ? dayText(format, subject, from) : format.dayRange(from, to);

const pair = (t, first, second) => t('experiments.pair', { first, second });

const headingOf = ({ t, format }, { subject, period }) => ({
  title: subjectName({ t, format }, subject),
  when: t(`coach.periods.${period.name}`, {
    dates: datesText(format, subject, period),
    count: daysFrom(period.from, period.to) + 1,
  }),
});

function lossLine({ t, format }, { losses, days }) {
  const entries = losses
    .filter(({ points }) => points >= LEAST_POINTS)
    .map(({ metric, points }) => t('coach.entry', { name: format.name(metric), amount: format.number(points, 1) }));
  if (entries.length === 0) return t('coach.noLosses');
  return t(days > 1 ? 'coach.averageLosses' : 'coach.losses', { list: format.list(entries) });
}

function goalLine({ t, format }, { subject, goal, days }) {
  const aim = t(format.describe(subject).better === 'down' ? 'coach.limit' : 'coach.goal', {
    amount: format.value(subject, goal.amount),
  });
  return days > 1 && goal.met !== undefined ? `${aim} ${t('coach.met', { met: goal.met, count: days })}` : aim;
}

function measureLines(wording, fact) {
  const { t, format } = wording;
  const { subject, period, days, mean, unfinished, before } = fact;
  const goal = fact.goal && goalLine(wording, fact);
  if (days === 0 && !unfinished) return [t(subject === 'score' ? 'coach.noScore' : 'coach.noData'), goal];
  const amount = (value) => amountText(format, subject, value);
  const isOneDay = period.from === period.to;
  return [
    days > 0 && (isOneDay ? amount(mean) : t('coach.average', { amount: amount(mean), count: days })),
    days > 0 && fact.losses && lossLine(wording, fact),
    unfinished &&
      t('coach.soFar', { amount: amount(unfinished.value), day: dayText(format, subject, unfinished.date) }),
    days === 0 && fact.losses && lossLine(wording, fact),
    fact.total !== undefined &&
      days + Number(Boolean(unfinished)) > 1 &&
      t('coach.total', { amount: amount(fact.total) }),
    before &&
      t(isOneDay ? 'coach.before' : 'coach.averageBefore', {
        amount: amount(before.mean),
        dates: isOneDay
          ? datesText(format, subject, before)
          : format.list([datesText(format, subject, before), t('reports.days', { count: before.days })]),
      }),
    fact.highest && extremesText(wording, fact),
    goal,
  ];
}

function sessionLines(wording, fact) {
  const { t, format } = wording;
  if (fact.count === 0) return [t('coach.noSessions')];
  const kinds = Object.entries(fact.kinds ?? {}).map(([kind, count]) =>
    t('coach.entry', { name: t(`today.workouts.${kind}`), amount: format.number(count) }),
  );
  return [sessionsText(wording, fact), format.list(kinds)];
}

function sideLines({ t, format }, subject, result) {
  // Answers from 0.1.0 name no design.
  const { design = 'before_after' } = result;
  const names =
    design === 'mixed'
      ? [t('coach.withoutHabit'), t('results.sides.before_after.habit')]
      : [t(`results.sides.${design}.baseline`), t(`results.sides.${design}.habit`)];
  const line = (side, mean, count) =>
    t('results.sideLine', { side, mean: format.value(subject, mean), days: t('results.daysWithData', { count }) });
  return [line(names[0], result.baselineMean, result.baselineDays), line(names[1], result.testMean, result.testDays)];
}

function progressLines({ t, format }, { subject, state, from, to, result }) {
  if (state === 'scheduled') return [t('experiments.startsOn', { date: format.day(from, 'weekday') })];
  if (state === 'abandoned') return [t('results.abandonedText')];
  const total = daysFrom(from, to) + 1;
  const effect = effectText(format, subject, result);
  return [
    t('experiments.dayOf', { day: result.day ?? total, total }),
    t('coach.lastDay', { date: format.day(to, 'weekday') }),
    effect && t('results.effectSoFar', { effect }),
    ...(effect ? sideLines({ t, format }, subject, result) : []),
  ];
}

function verdictLines(wording, { subject, result, advice, offPlan, isBrief }) {
  const { t } = wording;
  const { headline, effect, sureness, explanation, range, limit } = resultTexts(wording, subject, result);
  if (!effect) return [headline, explanation];
  return [
    headline,
    sureness,
    ...(isBrief ? [] : [explanation, ...sideLines(wording, subject, result), range]),
    limit,
    offPlan && t('results.offPlan', offPlan),
    advice && pair(t, t('results.advice.title'), adviceTexts(wording, advice).title),
  ];
}

function experimentTexts(wording, fact) {
  const { t, format } = wording;
  const { subject, from, to, result, cautions = [] } = fact;
  const when = pair(t, format.name(subject), format.dayRange(from, to));
  const basis =
    result.rounds > 1
      ? t('results.rounds.together', { count: result.rounds })
      : result.design === 'coin_flip' && t('results.designs.coin_flip');
  return {
    title: habitText(t, fact),
    when: basis ? pair(t, when, basis) : when,
    lines: result.verdict ? verdictLines(wording, fact) : progressLines(wording, fact),
    cautions: cautions.map((caution) => doubtText(wording, subject, caution)).filter(Boolean),
  };
}

const WORDERS = {
  measure: (wording, fact) => ({ ...headingOf(wording, fact), lines: measureLines(wording, fact) }),
  sessions: (wording, fact) => ({ ...headingOf(wording, fact), lines: sessionLines(wording, fact) }),
  experiment: experimentTexts,
  patterns: ({ t, format }, { from, to, patterns }) => ({
    title: t('reports.patterns.title'),
    when: format.dayRange(from, to),
    lines: [patterns.length === 0 && t('reports.patterns.none')],
  }),
};

/** Null for a fact from a later version: one of an unknown kind, about an unknown subject, or in a shape that is new. */
export function factTexts(wording, fact) {
  if (REMARKS.includes(fact.kind)) return { lines: [wording.t(`coach.remarks.${fact.kind}`)] };
  if (!Object.hasOwn(WORDERS, fact.kind) || (fact.subject && !isSubject(fact.subject))) return null;
  try {
    const { lines, ...rest } = WORDERS[fact.kind](wording, fact);
    return { ...rest, lines: lines.filter(Boolean) };
  } catch {
    return null;
  }
}

/** An entry of the catalogue as the question that it answers. Null for one from a later version. */
export function queryText(wording, query) {
  const { t, format } = wording;
  const { about, subject, from, to } = query;
  if (about === 'experiment') {
    return t('coach.offers.experiment', { habit: habitText(t, query), dates: format.dayRange(from, to) });
  }
  if (about !== 'figures') return about in SUGGESTED ? t(`coach.suggested.${about}`) : null;
  const dates = nameOfSpan(query) === 'all' ? t('coach.picker.all') : datesText(format, subject, query);
  return t('coach.offers.figures', { subject: subjectName(wording, subject), dates });
}
