// One of an experiment's 28 days in words.
import { answerText } from './CheckIn.js';

export const dayTitle = ({ t, format }, metric, { date }) =>
  format.describe(metric).night
    ? t('data.nightOf', { date: format.day(date, 'weekday') })
    : format.day(date, 'weekday');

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
