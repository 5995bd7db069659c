// The words for an experiment's result. Every place that shows a verdict takes them from here, with how sure it is.
import { shownBound, shownEffect } from '../../core/experiments/shownPercent.js';
import { MIN_VALID_DAYS } from '../../core/experiments/windows.js';

/** A starter habit follows the app's language; the user's own words stay as typed. */
export const habitText = (t, { habit, starter }) =>
  starter ? t(`experiments.starters.${starter}`, { defaultValue: habit }) : habit;

const signedPercent = (format, { percent, decimals }) => format.percent(percent, { decimals, signed: true });

/** "+27.2 %", or the difference in the metric's units where the baseline is zero. Null without both means. */
export function effectText(format, metric, { effectPct, difference }) {
  if (difference === null) return null;
  return effectPct === null ? format.difference(metric, difference) : signedPercent(format, shownEffect(effectPct));
}

export function rangeEnds(format, metric, { lowPct, highPct, low, high }) {
  if (lowPct === null) return { low: format.difference(metric, low), high: format.difference(metric, high) };
  return { low: signedPercent(format, shownBound(lowPct)), high: signedPercent(format, shownBound(highPct)) };
}

/** `{ verdict, effect, headline, sureness, explanation }` for a result that has a verdict. */
export function resultWords({ t, format }, metric, result) {
  const tooFew = result.reason === 'too_few_days';
  const verdict = t(`results.verdicts.${tooFew ? 'too_few_days' : result.verdict}`);
  const effect = tooFew ? null : effectText(format, metric, result);
  const kind = tooFew ? 'too_few_days' : `${result.reason ?? 'change'}_${result.evidence}`;
  return {
    verdict,
    effect,
    headline: effect ? t('results.headline', { verdict, effect }) : verdict,
    sureness: t(`results.sureness.${result.evidence ?? 'unknown'}`),
    explanation: t(`results.explanations.${kind}`, {
      needed: MIN_VALID_DAYS,
      baseline: result.baselineDays,
      test: result.testDays,
    }),
  };
}
