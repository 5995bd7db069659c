// Finds the phrases of the word tables in a question.
import { fold } from '../history/words.js';
import { WORDS } from './words/index.js';

const CARE_LEVELS = ['urgent', 'clinician'];
const WRITTEN_WITHOUT_SPACES = ['ja'];

/** Folded words with one space between them. */
export const plainText = (text) => (fold(text).match(/[\p{L}\d]+/gu) ?? []).join(' ');

const phrasesIn = (list) => list.split(',').map((phrase) => fold(phrase).trim());

/** Each way to read a phrase's choices, as a list of words. */
const spellingsOf = (phrase) =>
  phrase
    .split(/\s+/)
    .reduce((starts, slot) => starts.flatMap((start) => slot.split('/').map((word) => [...start, word])), [[]]);

function compile(language) {
  const spaced = !WRITTEN_WITHOUT_SPACES.includes(language);
  const sourceOf = (words) =>
    words
      .join(spaced ? ' ' : ' ?')
      .replaceAll('*', '\\S*')
      .replaceAll('#', '\\d{1,3}');
  const anyOf = (sources) => (spaced ? `(?<!\\S)(?:${sources.join('|')})(?!\\S)` : sources.join('|'));
  const partOf = (part) => new RegExp(anyOf(spellingsOf(part.trim()).map(sourceOf)));

  const { urgent, clinician, ...meanings } = WORDS[language];
  // The longest phrase wins, so "heart rate variability" is not read as "heart rate".
  const lengthOf = (words) => words.join(' ').replaceAll('*', '').length;
  const entries = Object.entries(meanings)
    .flatMap(([meaning, list]) =>
      phrasesIn(list)
        .flatMap(spellingsOf)
        .map((words) => ({ meaning, words })),
    )
    .sort((a, b) => lengthOf(b.words) - lengthOf(a.words));
  return {
    entries,
    pattern: new RegExp(anyOf(entries.map(({ words }) => `(${sourceOf(words)})`)), 'g'),
    care: [urgent, clinician].map((list) => phrasesIn(list).map((phrase) => phrase.split('+').map(partOf))),
  };
}

const compiled = {};

function scanIn(language, text) {
  const { entries, pattern, care } = (compiled[language] ??= compile(language));
  const found = [...text.matchAll(pattern)].map(([said, ...groups]) => ({
    meaning: entries[groups.findIndex(Boolean)].meaning,
    said,
  }));
  const unknown = text.replace(pattern, ' ').split(' ').filter(Boolean);
  const signs = care.map((phrases) => phrases.find((parts) => parts.every((part) => part.test(text))));
  const unread = signs.flat().reduce((rest, part) => (part ? rest.replace(part, '') : rest), text);
  return {
    found,
    unknown,
    care: CARE_LEVELS.filter((_, index) => signs[index]),
    unreadLetters: unread.replace(pattern, '').replaceAll(' ', '').length,
  };
}

/**
 * `{ found: [{ meaning, said }], unknown: [word], care }` in the language that explains most of the question, which
 * need not be the app's. `care` is 'urgent', 'clinician' or undefined.
 */
export function scanQuestion(question, appLanguage) {
  const text = plainText(question);
  const scans = [...new Set([appLanguage, ...Object.keys(WORDS)])].map((language) => scanIn(language, text));
  const best = scans.reduce((leader, scan) => (scan.unreadLetters < leader.unreadLetters ? scan : leader));
  // An emergency counts in any language. Milder words can be harmless in another: "pain" is French for bread.
  const levels = [...scans.flatMap(({ care }) => care.filter((level) => level === 'urgent')), ...best.care];
  return { found: best.found, unknown: best.unknown, care: levels[0] ?? scans[0].care[0] };
}
