// Finds the phrases of the word tables in a question.
import { fold } from '../history/words.js';
import { METRIC_NAMES, PRESETS } from '../metrics.js';
import { WORDS, phrasesOf } from './words/index.js';

/** Folded words with one space between them. */
export const plainText = (text) => (fold(text).match(/[\p{L}\d]+/gu) ?? []).join(' ');

/** Each way to read a phrase's choices. */
const spellingsOf = (phrase) =>
  phrase.split(' ').reduce((starts, slot) => starts.flatMap((a) => slot.split('/').map((b) => `${a} ${b}`)), ['']);

function compile(language) {
  const { urgent, clinician, drugs, ...meanings } = phrasesOf(language);
  for (const metric of METRIC_NAMES) meanings[metric] ??= [metric];
  const [space, gap, edge] = language === 'ja' ? [' ?', '.{0,8}', ''] : [' ', ' (?:\\S+ ){0,3}', '(?:^| )'];
  const SIGNS = { ' ~ ': gap, ' ': space, '*': '\\S*', '#': '\\d{1,3}', "'": ' ?' };
  const sourceOf = (phrase) =>
    fold(phrase.trim().replaceAll('@', drugs.join('/')))
      .replace(/\S*\/\S*/g, (slot) => `(?:${slot.replaceAll('/', '|')})`)
      .replace(/ ~ |[ *#']/g, (sign) => SIGNS[sign]);
  const anyOf = (sources) => new RegExp(`${edge}(?:${sources.join('|')})${edge && '(?!\\S)'}`, 'g');

  // The longest phrase wins, so "heart rate variability" is not read as "heart rate".
  const lengthOf = ({ phrase }) => phrase.replaceAll('*', '').length;
  const entries = Object.entries(meanings)
    .flatMap(([name, list]) => list.flatMap(spellingsOf).map((phrase) => ({ meaning: PRESETS[name] ?? name, phrase })))
    .sort((a, b) => lengthOf(b) - lengthOf(a));
  const pattern = anyOf(entries.map(({ phrase }) => `(${sourceOf(phrase)})`));
  return {
    entries,
    pattern,
    urgent: anyOf(urgent.map(sourceOf)),
    clinician: anyOf([...clinician, ...meanings.headaches].map(sourceOf)),
  };
}

const compiled = {};

function scanIn(language, whole, text) {
  compiled[language] ??= compile(language);
  const { entries, pattern, urgent, clinician } = compiled[language];
  const found = [...text.matchAll(pattern)].map(([said, ...groups]) => ({
    meaning: entries[groups.findIndex(Boolean)].meaning,
    said: said.trim(),
  }));
  return {
    language,
    found,
    unknown: text.replace(pattern, ' ').split(' ').filter(Boolean),
    isUrgent: `${whole} `.search(urgent) >= 0,
    symptoms: (whole.match(clinician) ?? []).map((said) => said.trim()),
    // Encoded, a Japanese character weighs as much as a word.
    unread: encodeURI(text.replace(clinician, '').replace(pattern, '').replaceAll(' ', '')).length,
  };
}

/**
 * `{ language, found: [{ meaning, said }], unknown, isUrgent, symptoms }` in the language that explains most of the
 * question, which need not be the app's. The names of the user's `outcomes` are found first.
 */
export function scanQuestion(question, appLanguage, outcomes) {
  const whole = plainText(question);
  const names = outcomes.map(({ key, name = '' }) => ({ meaning: key, said: plainText(name) }));
  const own = [];
  let text = whole;
  for (const name of names.sort((a, b) => b.said.length - a.said.length)) {
    const rest = text.replace(new RegExp(`(?<![a-z])${name.said}(?![a-z])`), ' ');
    if (!name.said || rest === text) continue;
    own.push(name);
    text = plainText(rest);
  }
  const scans = [...new Set([appLanguage, ...Object.keys(WORDS)])].map((language) => scanIn(language, whole, text));
  const best = scans.reduce((leader, scan) => (scan.unread < leader.unread ? scan : leader));
  // An emergency counts in any language. Milder words can be harmless in another: "pain" is French for bread.
  const symptoms = [...best.symptoms, ...scans[0].symptoms];
  return { ...best, found: [...own, ...best.found], isUrgent: scans.some((scan) => scan.isUrgent), symptoms };
}
