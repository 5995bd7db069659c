// Decides what a question asks. It counts as understood only when every word in it is known: one unknown word, such
// as "deep" before "sleep" or "Tuesday" after it, can make it another question.
import { METRIC_NAMES } from '../metrics.js';
import { LONGEST_PERIOD_DAYS, lengthInDays, periodOf } from './periods.js';
import { scanQuestion } from './scan.js';
import { SUGGESTED } from './suggestions.js';

const MOST_SUBJECTS = 6;
const MOST_PERIODS = 2;

const SUBJECTS = {
  ...Object.fromEntries([...METRIC_NAMES, 'score', 'workouts', 'breathing'].map((name) => [name, [name]])),
  recovery: ['hrv', 'restingHr', 'breathing'],
};
const IMPLIED_SUBJECTS = { drank: 'water', overview: 'score' };

const PRESENT_OF = { yesterday: 'today', lastWeek: 'thisWeek', lastMonth: 'thisMonth' };

const scanTopic = (topic) => ({ found: SUGGESTED[topic].map((meaning) => ({ meaning, said: '' })), unknown: [] });

function subjectsIn(named, has) {
  if (named.length > 0) return [...new Set(named.flatMap(({ meaning }) => SUBJECTS[meaning]))];
  const implied = Object.keys(IMPLIED_SUBJECTS).find(has);
  return implied ? [IMPLIED_SUBJECTS[implied]] : [];
}

function periodsIn(found, today, compares) {
  const periods = found.flatMap((phrase) => periodOf(phrase, today) ?? []);
  // "Better than last week" is about this week too.
  const present = compares && periods.length === 1 && PRESENT_OF[periods[0].name];
  if (present) periods.unshift(periodOf({ meaning: present }, today));
  return [...new Map(periods.map((period) => [period.from + period.to, period])).values()];
}

const isInReach = (period) => lengthInDays(period) >= 1 && lengthInDays(period) <= LONGEST_PERIOD_DAYS;

/**
 * `{ care, about, subjects, periods, named, unknown, has(meaning), answerable }`. `about` is 'experiments' or
 * 'numbers'. The `unknown` words of a question about experiments may still name a habit.
 */
export function understand({ question, topic, language, today }) {
  const { found, unknown, care } = topic ? scanTopic(topic) : scanQuestion(question, language);
  const has = (wanted) => found.some(({ meaning }) => meaning === wanted);
  const named = found.filter(({ meaning }) => meaning in SUBJECTS);
  const subjects = subjectsIn(named, has);
  const periods = periodsIn(found, today, has('better') || has('versus'));
  const about = has('experiment') || has('helped') ? 'experiments' : 'numbers';

  const obstacles = [
    has('beyond'),
    has('how') && has('better'),
    has('whatIs') && !has('mine') && periods.length === 0,
    // Only the score has causes that can be worked out.
    has('why') && (about === 'experiments' || !has('score')),
    periods.length > MOST_PERIODS || !periods.every(isInReach),
    ...(about === 'numbers'
      ? [
          unknown.length > 0 || has('latest'),
          subjects.length === 0 || subjects.length > MOST_SUBJECTS,
          // Everything but sleep is kept for whole days.
          has('lastNight') && subjects.some((subject) => subject !== 'sleep'),
        ]
      : []),
  ];
  return {
    care,
    about,
    subjects: subjects.slice(0, MOST_SUBJECTS),
    periods: periods.filter(isInReach).slice(0, MOST_PERIODS),
    named,
    unknown,
    has,
    answerable: !obstacles.includes(true),
  };
}
