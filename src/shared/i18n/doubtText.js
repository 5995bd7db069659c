import { habitText } from './habitText.js';
import { resultTexts } from './resultText.js';
import { sourceText } from './sourceText.js';

function sentence(wording, metric, doubt) {
  const { t, format } = wording;
  const key = `results.cautions.${doubt.kind}`;
  switch (doubt.kind) {
    case 'every_day':
      return t('results.withEveryDay', { count: doubt.count, ...resultTexts(wording, metric, doubt.result) });
    case 'unusual_baseline':
      return t(`${key}_${doubt.side}`, { usual: format.value(metric, doubt.usualMean) });
    case 'prior_trend':
      return t(`${key}_${doubt.direction}`);
    case 'other_experiment':
      return t(`${key}_${doubt.window}`, { habit: habitText(t, doubt.other) });
    case 'source_changed':
      return t(key, { from: sourceText(t, doubt.from), to: sourceText(t, doubt.to) });
    case 'fewer_entries':
      return t(key, { before: format.number(doubt.before, 1), during: format.number(doubt.during, 1) });
    default:
      return null;
  }
}

/** One of `doubtsAbout` in words. Null for a kind from a later version. */
export function doubtText(wording, metric, doubt) {
  const text = sentence(wording, metric, doubt);
  if (!text || !doubt.round) return text;
  return wording.t('experiments.pair', {
    first: wording.t('results.rounds.round', { number: doubt.round }),
    second: text,
  });
}
