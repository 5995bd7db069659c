// What a column's name says about it.
import { METRIC_NAMES } from '../../metrics.js';
import { unitsOf } from '../amountUnits.js';
import { phrases, wordsOf } from '../words.js';
import { BARE_CALORIES, FILLERS, METRIC_COLUMNS, ROLE_COLUMNS, SUMMARY_WORDS } from './vocabulary.js';

const LONGEST_NAME = 100;
const fillers = new Set(phrases(FILLERS));
const summaryWords = new Set(phrases(SUMMARY_WORDS));

// Spaces are dropped, so that "VO2 max" is "vo2max".
const whole = (phrase) => phrase.replace(/ /g, '');
const gist = (phrase) => phrase.split(' ').reduce((kept, word) => (fillers.has(word) ? kept : kept + word), '');
const phraseOf = (name) => (name.length > LONGEST_NAME ? '' : wordsOf(name).join(' '));

const indexOf = (lists, keyOf) =>
  new Map(Object.entries(lists).flatMap(([id, list]) => phrases(list).map((phrase) => [keyOf(phrase), id])));

// A metric that has no words yet goes by its key.
const metricNames = Object.fromEntries(METRIC_NAMES.map((metric) => [metric, METRIC_COLUMNS[metric] ?? metric]));
const metricByWhole = indexOf(metricNames, whole);
const metricByGist = indexOf(metricNames, gist);
const roles = indexOf(ROLE_COLUMNS, whole);
const bareCalories = new Set(phrases(BARE_CALORIES));

const unitPhrases = new Map();

// Longest first, so that "fl oz" is found before "oz", and "hours" before the "l" of "l'eau".
function phrasesOfUnits(metric) {
  const units = unitsOf(metric);
  if (!unitPhrases.has(units)) {
    const all = units.flatMap((unit) => unit.words.map((words) => ({ unit, spaced: ` ${words} ` })));
    unitPhrases.set(
      units,
      all.sort((a, b) => b.spaced.length - a.spaced.length),
    );
  }
  return unitPhrases.get(units);
}

function splitUnit(metric, phrase) {
  const spaced = ` ${phrase} `;
  const found = phrasesOfUnits(metric).find((candidate) => spaced.includes(candidate.spaced));
  if (!found) return { rest: phrase };
  // "Minutes asleep (min)" names its unit twice.
  const rest = found.unit.words.reduce(
    (text, words) => text.replace(` ${words} `, ' '),
    spaced.replace(found.spaced, ' '),
  );
  return { unit: found.unit, rest: rest.trim() };
}

/** The unit of `metric` that a column's name mentions, if any. One in brackets goes first. */
export function unitInName(metric, name) {
  const note = /[([（].*/.exec(name)?.[0] ?? '';
  return splitUnit(metric, phraseOf(note)).unit ?? splitUnit(metric, phraseOf(name)).unit;
}

/** `{ metric, sure }`, or null. It is not sure where calories could as well be burned ones. */
export function metricInName(name) {
  const phrase = phraseOf(name);
  for (const metric of METRIC_NAMES) {
    const { unit, rest } = splitUnit(metric, phrase);
    if (metricByWhole.get(whole(rest)) === metric) return { metric, sure: true };
    const isBare = metric === 'calories' && (bareCalories.has(gist(rest)) || (unit && gist(rest) === ''));
    if (isBare || metricByGist.get(gist(rest)) === metric) return { metric, sure: !isBare };
  }
  return null;
}

/** The one metric that a title such as "Sleep Score 4 Weeks" mentions, or null. */
export function metricInTitle(title) {
  const words = phraseOf(title).split(' ');
  const mentioned = new Set([whole(words.join(' ')), ...words].map((word) => metricByWhole.get(word)).filter(Boolean));
  return mentioned.size === 1 ? [...mentioned][0] : null;
}

/** A key of ROLE_COLUMNS, or undefined. A note in brackets, as in "Date (dd/mm/yyyy)", is passed over. */
export const roleInName = (name) =>
  roles.get(whole(phraseOf(name))) ?? roles.get(whole(phraseOf(name.split(/[([（]/, 1)[0])));

/** A name as layouts and outcomes are matched: without its case, punctuation, note in round brackets or dotted prefix. */
export const nameKey = (name) => whole(phraseOf(name.replace(/^(?:\w+\.){3,}|[(（].*/g, ''))).replace('%', '');

export const isKnownName = (name) => Boolean(roleInName(name) ?? metricInName(name));

export const isSummaryLabel = (text) =>
  phraseOf(text)
    .split(' ')
    .some((word) => summaryWords.has(word));

/** True of "Daily total", but not of a food that has such a word in its name. */
export const isOnlySummary = (text) => isSummaryLabel(text) && ['', ...summaryWords].includes(gist(phraseOf(text)));
