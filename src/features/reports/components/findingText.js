import { amountText, extremesText, sessionsText } from '../../../shared/i18n/summaryWords.js';

const WORDERS = {
  compared: ({ t, format }, { subject, mean, before }) =>
    t('reports.compared', { amount: amountText(format, subject, mean), before: amountText(format, subject, before) }),
  extremes: extremesText,
  loss: ({ t, format }, { points }) => t('reports.loss', { points: format.number(points, 1) }),
  goal: ({ t }, { met, days }) => t('reports.goal', { met, count: days }),
  sessions: sessionsText,
};

/** A finding in words, to stand under the name of its subject. */
export const findingText = (words, finding) => WORDERS[finding.kind](words, finding);
