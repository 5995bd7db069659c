// Decides which queries typed words come down to. They settle a question only when every one of them is known: a
// single other word, such as "deep" before "sleep", can make it another question.
import { isDay } from '../days.js';
import { isOutcomeKey } from '../metrics.js';
import { isInReach, periodOf } from './periods.js';
import { plainText, scanQuestion } from './scan.js';
import { SUGGESTED, isSubject } from './suggestions.js';

const MOST_SUBJECTS = 6;
const DATE = /\d{4}-\d\d-\d\d/g;
const VITALS = ['spo2', 'restingHr', 'hrv'];
const RECOVERY = ['hrv', 'restingHr', 'breathing'];
const PRESENT_OF = { yesterday: 'today', lastWeek: 'thisWeek', lastMonth: 'thisMonth' };
const FILLERS = ['plain', 'asks', 'states', 'mine', 'whatIs', 'overview', 'latest', 'helped', 'experiment'];

/** Whether `word` is in `text`. A long word may be inflected or part of a compound; a short one has to begin a word. */
export const isIn = (text, word) =>
  ` ${plainText(text)}`.includes(/^[a-z]{1,3}$/.test(word) ? ` ${word}` : word.slice(0, Math.max(4, word.length - 3)));

const subjectsOf = ({ meaning }) => (meaning === 'recovery' ? RECOVERY : [meaning].filter(isSubject));

function read({ question, topic, language }, { today, outcomes }) {
  const dates = topic ? [] : (question.match(DATE) ?? []).filter(isDay);
  const scan = topic
    ? { language, found: SUGGESTED[topic].map((meaning) => ({ meaning, said: '' })), unknown: [], symptoms: [] }
    : scanQuestion(
        dates.length > 2 ? question : dates.reduce((a, b) => a.replace(b, ' '), question),
        language,
        outcomes,
      );
  const has = (wanted) => scan.found.some(({ meaning }) => meaning === wanted);
  const subjects = [...new Set(scan.found.flatMap(subjectsOf))];
  if (subjects.length === 0 && has('overview')) subjects.push('score');
  const periods = scan.found.flatMap((phrase) => periodOf(phrase, today) ?? []);
  if (dates.length > 0) periods.push({ from: dates[0], to: dates.at(-1) });
  // "Better than last week" is about this week too.
  const present = has('versus') && periods.length === 1 && PRESENT_OF[periods[0].name];
  if (present) periods.unshift(periodOf({ meaning: present }, today));
  return { ...scan, has, subjects, periods, isStatement: has('states') && !has('asks') && !/[?？]/.test(question) };
}

function experimentQueries({ found, unknown, periods, has }, { habits, today }) {
  const telling = found.filter((phrase) => !FILLERS.includes(phrase.meaning) && !periodOf(phrase, today));
  const isMeant = ({ habit, subject, from, to }) =>
    unknown.every((word) => isIn(habit, word)) &&
    telling.every(({ meaning, said }) => meaning === subject || isIn(habit, said)) &&
    periods.every((period) => from <= period.to && to >= period.from) &&
    // "Did … help?" is about an experiment only if it names the habit.
    (has('experiment') || unknown.length > 0 || telling.some(({ said }) => isIn(habit, said)));
  const meant = habits.filter(isMeant);
  const inState = (wanted) => meant.filter(({ state }) => state === wanted);
  let chosen = telling.length + unknown.length === 0 && inState('running').length > 0 ? inState('running') : meant;
  if (has('latest')) {
    // "The last experiment" may mean the one that runs or the last with a verdict, so both are told.
    const begun = [inState('running')[0], inState('completed')[0]].filter(Boolean);
    chosen = begun.length > 0 ? begun : meant.slice(0, 1);
  }
  return chosen.length === 1 || has('latest') ? chosen.map(({ id }) => ({ about: 'experiment', id })) : [];
}

function queriesOf(words, account) {
  const { has, subjects, periods, unknown } = words;
  if (has('experiment') || has('helped')) return experimentQueries(words, account);
  if (unknown.length > 0 || has('beyond') || has('latest')) return [];
  const about = ['learned', 'patterns'].find(has);
  if (about) return subjects.length + periods.length === 0 ? [{ about }] : [];
  const obstacles = [
    // Only the score has causes that can be worked out.
    has('why') && subjects.join() !== 'score',
    // Advice ("sleep better") or a definition.
    periods.length === 0 && (has('versus') || (has('whatIs') && !has('mine'))),
    periods.length > 2 || !periods.every(isInReach) || subjects.length > MOST_SUBJECTS,
    has('lastNight') && subjects.some((subject) => !/sleep|-night-/.test(subject)),
  ];
  if (obstacles.includes(true)) return [];
  if (has('why') && periods.length === 0) return [{ about: 'lowered' }];
  return subjects.flatMap((subject) =>
    (periods[0] ? periods : [{}]).map((span) => ({ about: 'figures', subject, ...span })),
  );
}

/**
 * `{ words, queries, care?, isComplaint? }`. `care` is 'urgent' or 'clinician'. A complaint, such as "My sleep is bad",
 * gets no figures, also from a model.
 */
export function understand(request, account) {
  const words = read(request, account);
  const { has, subjects, symptoms, found, unknown, isStatement } = words;
  if (words.isUrgent) return { words, queries: [], care: 'urgent' };
  const queries = queriesOf(words, account);
  const isExperiment = queries[0]?.about === 'experiment';

  // A symptom or drug may be what the user tracks or tests, and then a settled question about it is harmless.
  const tracked = found.filter(({ meaning }) => account.outcomes.some(({ key }) => key === meaning));
  const ownWords = [...tracked.map(({ said }) => said), ...account.habits.map(({ habit }) => habit)].join(' ');
  const isOwn = symptoms.every((said) => isIn(ownWords, said));
  const isVital = !isExperiment && !has('recovery') && subjects.some((subject) => VITALS.includes(subject));
  const givesReading = unknown.some((word) => Number(word) > 31 && Number(word) < 300);
  if (!isOwn || (isVital && (has('amiss') || givesReading))) return { words, queries: [], care: 'clinician' };
  if (symptoms.length > 0 && (isStatement || queries.length === 0)) {
    return { words, queries: [], care: 'clinician', isComplaint: true };
  }
  const isJudged = has('amiss') && !isExperiment && !(has('why') && subjects.join() === 'score');
  const isComplaint = isJudged || (isStatement && (isVital || subjects.some(isOutcomeKey)));
  return { words, queries: isComplaint ? [] : queries, isComplaint };
}
