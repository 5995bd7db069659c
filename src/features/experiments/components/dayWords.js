// One of an experiment's 28 days in words.
export const dayTitle = ({ t, format }, metric, { date }) =>
  metric === 'sleep' ? t('data.nightOf', { date: format.day(date, 'weekday') }) : format.day(date, 'weekday');

export function dayRemarks({ t }, { state, reason, answer, note }) {
  const setAside = reason && t('results.setAsideFor', { reason: t(`experiments.reasons.${reason}`) });
  const stateText = setAside || (state !== 'valid' && t(`results.dayStates.${state}`));
  return [stateText, answer && t(`experiments.answers.${answer}`), note].filter(Boolean);
}
