// The words for a result, of one round or pooled. Every place that shows a verdict takes them from here.
import { showsCause } from '#src/core/experiments/advice.js';
import { MIN_VALID_DAYS } from '#src/core/experiments/design.js';
import { shownBound, shownChance, shownEffect } from '#src/core/experiments/shownPercent.js';
import { shownUnit } from '#src/core/units.js';

const signedPercent = (format, { percent, decimals }) => format.percent(percent, { decimals, signed: true });

// A rating is told in points, and a zero baseline has no percentage.
const leadsWithAmount = (format, metric, percent) => percent === null || format.describe(metric).kind === 'rating';

function leastShown(format, metric) {
  const { size, decimals } = shownUnit(format.describe(metric), format.units);
  return size / 10 ** decimals;
}

const amountText = (format, metric, amount) =>
  Math.abs(amount) < leastShown(format, metric) / 2 ? format.change(metric, 0) : format.difference(metric, amount);

/** "+27.2 %" or "+0.6 points". Null without both means. */
export function effectText(format, metric, { effectPct, difference }) {
  if (difference === null) return null;
  if (leadsWithAmount(format, metric, effectPct)) return amountText(format, metric, difference);
  return signedPercent(format, shownEffect(effectPct));
}

/** An end that lies off zero never reads as zero, since its side is the whole message. */
function rangeEnds(format, metric, { lowPct, highPct, low, high }) {
  const amount = (end) =>
    amountText(format, metric, Math.sign(end) * Math.max(Math.abs(end), leastShown(format, metric)));
  if (leadsWithAmount(format, metric, lowPct)) return { low: amount(low), high: amount(high) };
  return { low: signedPercent(format, shownBound(lowPct)), high: signedPercent(format, shownBound(highPct)) };
}

function otherFigure({ t, format }, metric, { effectPct, difference }) {
  if (effectPct === null) return null;
  const isPercent = leadsWithAmount(format, metric, effectPct);
  const amount = isPercent ? signedPercent(format, shownEffect(effectPct)) : amountText(format, metric, difference);
  return t('results.perDay', { amount });
}

// Answers that the coach stored before there was a `chance` do without it.
function chanceText(t, { chance, design, rounds = 1, evidence }) {
  if (!Number.isFinite(chance)) return null;
  const { kind, times } = shownChance(chance);
  const isTwoWeeks = design === 'before_after' && rounds === 1 && evidence === 'within_usual';
  return t(`results.chance.${isTwoWeeks ? 'twoWeeks' : 'alone'}`, { often: t(`results.chance.${kind}`, { times }) });
}

// What the design cannot show.
function limitText(t, result) {
  if (!['coin_flip', 'mixed'].includes(result.design)) return t('results.noCause');
  const unconfirmed = result.evidence === 'beyond_usual' && !showsCause(result);
  return [unconfirmed && t('results.notByCoinFlips'), t('results.knewTheDays')].filter(Boolean).join(' ');
}

/**
 * For a result with a verdict: `verdict`, `effect` and both as a `headline`; `sureness` in a few words and its
 * `explanation`; the `otherFigure`, the `range` and the design's `limit`. Too few days leave the figures out.
 * One round of several claims no cause: that is for all of them together to show.
 */
export function resultTexts(wording, metric, result, { isOneOfSeveral } = {}) {
  const { t, format } = wording;
  if (result.reason === 'too_few_days') {
    const verdict = t('results.verdicts.too_few_days');
    const days = { needed: MIN_VALID_DAYS, baseline: result.baselineDays, test: result.testDays };
    const [sureness, explanation] = [t('results.sureness.unknown'), t('results.tooFewDays', days)];
    return { verdict, effect: null, headline: verdict, sureness, explanation };
  }
  const verdict = t(`results.verdicts.${result.verdict}`);
  const effect = effectText(format, metric, result);
  const reasons = [chanceText(t, result), result.reason === 'small_change' && t('results.smallChange')];
  return {
    verdict,
    effect,
    headline: t('results.headline', { verdict, effect }),
    sureness: t(`results.sureness.${!isOneOfSeveral && showsCause(result) ? 'cause' : result.evidence}`),
    explanation: reasons.filter(Boolean).join(' '),
    otherFigure: otherFigure(wording, metric, result),
    range: t('results.range', rangeEnds(format, metric, result.range)),
    limit: limitText(t, result),
  };
}

/** `{ title, text }` for what `adviseNext` gives. */
export function adviceTexts({ t }, { kind, because, rounds, design }) {
  const why = t(`results.advice.why.${because ?? kind}`);
  if (kind === 'test_more') return { title: t(`results.advice.${design}`, { count: rounds }), text: why };
  return {
    title: t(`results.advice.${kind}`),
    text: rounds ? `${why} ${t('results.advice.why.rounds', { rounds })}` : why,
  };
}
