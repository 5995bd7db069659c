// One of an experiment's 28 days in words.
export const dayTitle = ({ t, format }, metric, { date }) =>
  format.describe(metric).night
    ? t('data.nightOf', { date: format.day(date, 'weekday') })
    : format.day(date, 'weekday');

/** A coin-flip round asks whether a day went as planned, since on half of them the plan is to leave the habit. */
export const answerText = (t, design, answer) =>
  t(`experiments.${design?.kind === 'coin_flip' ? 'flipAnswers' : 'answers'}.${answer}`);

export function dayRemarks({ t }, { state, reason, answer, note }, design) {
  const setAside = reason && t('results.setAsideFor', { reason: t(`experiments.reasons.${reason}`) });
  const stateText = setAside || (state !== 'valid' && t(`results.dayStates.${state}`));
  return [stateText, answer && answerText(t, design, answer), note].filter(Boolean);
}

/** "Kept: 11 · Missed: 1", or nothing without check-ins. */
export const adherenceText = ({ t }, { design, adherence }) =>
  Object.entries(adherence)
    .filter(([, days]) => days > 0)
    .map(([answer, days]) => t('experiments.tally', { label: answerText(t, design, answer), days }))
    .join(' · ');
