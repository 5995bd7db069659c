import { habitText, resultWords } from './resultWords.js';
import { sourceText } from './sourceText.js';

function sentence(words, metric, doubt) {
  const { t, format } = words;
  const key = `results.cautions.${doubt.kind}`;
  switch (doubt.kind) {
    case 'every_day':
      return t('results.withEveryDay', { count: doubt.count, ...resultWords(words, metric, doubt.result) });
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
export function doubtText(words, metric, doubt) {
  const text = sentence(words, metric, doubt);
  if (!text || !doubt.round) return text;
  return words.t('experiments.pair', { first: words.t('results.rounds.round', { number: doubt.round }), second: text });
}
