// Finds the experiments that a question means, by metric, period or the words of their habit, and how they stand.
import { VALUE_TYPES } from '../dailyValues.js';
import { resultOf, stateOf } from '../experiments/assess.js';
import { designOf } from '../experiments/design.js';
import { plainText } from './scan.js';

const MOST_EXPERIMENTS = 3;
const SHORTEST_STEM = 4;
const LONGEST_ENDING = 3;

// A long word may be inflected or part of a compound. A short one has to begin a word.
const stemOf = (word) =>
  /^[a-z]{1,3}$/.test(word) ? ` ${word}` : word.slice(0, Math.max(SHORTEST_STEM, word.length - LONGEST_ENDING));

function isMeant({ data }, { named, unknown, periods, has }) {
  const habit = ` ${plainText(data.habit)}`;
  const inHabit = (word) => habit.includes(stemOf(word));
  const { startDate, endDate } = designOf(data);
  return (
    unknown.every(inHabit) &&
    named.every(({ meaning, said }) => meaning === data.targetMetric || inHabit(said)) &&
    periods.every(({ from, to }) => startDate <= to && endDate >= from) &&
    // "Did … help?" is about an experiment only if it names the habit.
    (has('experiment') || unknown.length > 0 || named.some(({ said }) => inHabit(said)))
  );
}

/** "The last experiment" may mean the one that runs or the last with a verdict, so both are told. */
function latestOf(newestFirst, today) {
  const firstIn = (state) => newestFirst.find((experiment) => stateOf(experiment, today) === state);
  const begun = [firstIn('running'), firstIn('completed') ?? firstIn('abandoned')].filter(Boolean);
  return begun.length > 0 ? begun : newestFirst.slice(-1);
}

async function factOn(experiment, { today, read }) {
  const { habit, starter, targetMetric: subject, startDate } = experiment.data;
  const { historyStart, lastValueDate } = designOf(experiment.data);
  const records = await read({ types: [...VALUE_TYPES, 'setAside'], from: historyStart, to: lastValueDate });
  const { phase, endDate: to, variation, ...result } = resultOf(experiment, records, today);
  const state = stateOf(experiment, today);
  return { kind: 'experiment', subject, habit, starter, state, from: startDate, to, result };
}

export async function experimentFacts(asked, source) {
  const meant = (await source.read({ types: ['experiment'] }))
    .filter((experiment) => isMeant(experiment, asked))
    .sort((a, b) => b.data.startDate.localeCompare(a.data.startDate));
  const chosen = asked.has('latest') ? latestOf(meant, source.today) : meant;
  const facts = await Promise.all(chosen.slice(0, MOST_EXPERIMENTS).map((experiment) => factOn(experiment, source)));
  return chosen.length > facts.length ? [...facts, { kind: 'more_experiments' }] : facts;
}
