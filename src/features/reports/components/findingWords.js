import { amountText, extremesText, sessionsText } from '../../../shared/i18n/summaryWords.js';

const WORDERS = {
  compared: ({ t, format }, { subject, mean, before }) =>
    t('reports.compared', { amount: amountText(format, subject, mean), before: amountText(format, subject, before) }),
  extremes: extremesText,
  loss: ({ t, format }, { points }) => t('reports.loss', { points: format.number(points, 1) }),
  goal: ({ t }, { met, days }) => t('reports.goal', { met, count: days }),
  sessions: sessionsText,
};

/** Findings in words, gathered by what they are about: `[{ subject, lines }]`. */
export const findingWords = (words, findings) =>
  [...new Set(findings.map(({ subject }) => subject))].map((subject) => ({
    subject,
    lines: findings
      .filter((finding) => finding.subject === subject)
      .map((finding) => WORDERS[finding.kind](words, finding)),
  }));
