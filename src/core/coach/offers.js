// The entries of the catalogue that come nearest to words that settle nothing. They are offered, never answered.
import { shiftDay } from '../days.js';
import { describeMetric } from '../metrics.js';
import { ALL_DAYS, isInReach, monthBefore, pastDays } from './periods.js';
import { plainText } from './scan.js';
import { isIn } from './understand.js';
import { phrasesOf } from './words/index.js';

const MOST_OFFERS = 3;

/** The latest weekday or month that one of the unknown words may name. */
function calendarSpans({ unknown, language }, today) {
  const spans = [];
  const tryName = (part, span) => {
    const name = plainText(new Date(span.from).toLocaleDateString(language, { [part]: 'long', timeZone: 'UTC' }));
    if (unknown.some((word) => word.startsWith(name.split(' ')[0].replace(/(?<=.{6}).$/, '')))) spans.push(span);
  };
  for (let back = 0; back < 7; back++) tryName('weekday', pastDays(1, shiftDay(today, -back)));
  let month = { from: `${today.slice(0, 8)}01`, to: today };
  for (let back = 0; back < 12; back++) {
    tryName('month', month);
    month = monthBefore(month.from);
  }
  return spans;
}

export function offersFor(words, { today, habits, outcomes }) {
  const { has, found, unknown } = words;
  const longWords = [...unknown, ...found.map(({ said }) => said)].filter((word) => /\S{4}|[^ -~]{2}/.test(word));
  const sharedWith = (text) => longWords.filter((word) => isIn(text, word)).length;
  const subjects = [
    ...outcomes.filter(({ name }) => name && sharedWith(name)).map(({ key }) => key),
    ...words.subjects,
  ];

  const named = [...calendarSpans(words, today), ...words.periods.filter(isInReach)];
  const spans = [...named, ...[has('latest') ? 2 : 7, ALL_DAYS, 30].map((n) => pastDays(n, today))];
  const figures = spans.flatMap(({ from, to }) => subjects.map((subject) => ({ about: 'figures', subject, from, to })));

  const nearness = ({ habit, subject, state }) =>
    2 * sharedWith(habit) + subjects.includes(subject) + (state === 'running') / 2;
  const ranked = habits.map((habit) => ({ ...habit, near: nearness(habit) })).sort((a, b) => b.near - a.near);
  const experimentsFrom = (least) =>
    ranked.filter(({ near }) => near >= least).map(({ near, state, ...habit }) => ({ about: 'experiment', ...habit }));

  const offers = [
    ...['learned', 'patterns'].filter(has).map((about) => ({ about })),
    ...(has('experiment') || has('helped') ? experimentsFrom(0) : []),
    ...(has('why') ? [{ about: has('score') ? 'lowered' : 'patterns' }] : []),
    ...figures.slice(0, 2),
    ...experimentsFrom(subjects.length > 0 ? 2 : 0.5),
    ...figures,
    { about: 'figures', subject: 'score', from: spans[0].from, to: spans[0].to },
    { about: 'lowered' },
    { about: 'patterns' },
  ];
  return [...new Map(offers.map((offer) => [JSON.stringify(offer), offer])).values()].slice(0, MOST_OFFERS);
}

/** An offer as words that settle it when they are sent back as a question. */
export function spell({ about, subject, habit, from, to }, language, { outcomes }) {
  const wordFor = (meaning) => phrasesOf(language)[meaning]?.[0].replace(/\/\S*|\*/g, '') ?? meaning;
  if (about === 'lowered') return `${wordFor('score')}: ${wordFor('why')}?`;
  if (about === 'experiment') return `${wordFor(about)}: ${habit}, ${from}?`;
  if (about !== 'figures') return `${wordFor(about)}?`;
  const name = outcomes.find(({ key }) => key === subject)?.name ?? wordFor(describeMetric(subject)?.preset ?? subject);
  return `${name}: ${[...new Set([from, to])].join(' – ')}?`;
}
