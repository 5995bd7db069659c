import { amountText, extremesText, sessionsText } from '#src/shared/i18n/summaryText.js';

const WORDERS = {
  compared: ({ t, format }, { subject, mean, days, before, beforeDays }) =>
    t('reports.compared', {
      amount: amountText(format, subject, mean),
      days: t('reports.days', { count: days }),
      before: amountText(format, subject, before),
      beforeDays: t('reports.days', { count: beforeDays }),
    }),
  extremes: extremesText,
  loss: ({ t, format }, { points }) => t('reports.loss', { points: format.number(points, 1) }),
  goal: ({ t }, { met, days }) => t('reports.goal', { met, count: days }),
  sessions: sessionsText,
};

/** The week's own findings in words, gathered by what they are about: `[{ subject, lines }]`. */
export function findingTexts(wording, findings) {
  const bySubject = new Map();
  for (const finding of findings.filter(({ kind }) => kind in WORDERS)) {
    const lines = [
      WORDERS[finding.kind](wording, finding),
      finding.beyondUsual && wording.t('results.sureness.beyond_usual'),
    ];
    bySubject.set(finding.subject, [...(bySubject.get(finding.subject) ?? []), ...lines.filter(Boolean)]);
  }
  return [...bySubject].map(([subject, lines]) => ({ subject, lines }));
}
