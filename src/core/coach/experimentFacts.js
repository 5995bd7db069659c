// How a habit stands: the pooled result of its finished rounds and the round that is open, each with its cautions.
import { adviseNext } from '../experiments/advice.js';
import { roundsOf, stateOf } from '../experiments/rounds.js';
import { assessHabit, latestFinishedRounds, spanOfRounds } from '../experiments/habits.js';
import { doubtsAbout } from '../experiments/surroundings.js';
import { sumOf } from '../experiments/validDays.js';
import { SUMMARY_TYPES } from '../reports/summary.js';
import { DAY_NOTE_TYPES } from '../records/dayNotes.js';

const MOST_LEARNED = 10;
const MOST_CAUTIONS = 10;

async function factsOn(experiment, { today, read, experiments }) {
  const series = experiment.data.status === 'active' ? roundsOf(experiment, experiments) : [experiment];
  const { from, to } = spanOfRounds(series);
  const records = await read({ types: [...SUMMARY_TYPES, ...DAY_NOTE_TYPES], from, to });
  const assessed = assessHabit({ experiments: series, records, today });
  const { habit, starter, targetMetric: subject } = experiment.data;

  function factOf(rounds, { variation, ...result }, more) {
    const { design, experiment: last } = rounds.at(-1);
    for (const side of ['baselineDays', 'testDays']) result[side] = sumOf(rounds, (round) => round.result[side]);
    const cautions = doubtsAbout(rounds, { habit: assessed, experiments, today }).slice(0, MOST_CAUTIONS);
    const span = { from: rounds[0].design.startDate, to: design.endDate };
    const state = stateOf(last, today);
    return { kind: 'experiment', subject, habit, starter, state, ...span, result, cautions, ...more };
  }
  const { counted, result, offPlan } = assessed;
  const open = assessed.rounds.find((round) => !round.result.verdict);
  const judged = result && factOf(counted, result, { offPlan, advice: adviseNext(result) });
  return [judged, open && factOf([open], open.result)].filter(Boolean);
}

export async function experimentFacts(account, queries) {
  const meant = account.experiments.filter(({ id }) => queries.some((query) => query.id === id));
  return (await Promise.all(meant.map((experiment) => factsOn(experiment, account)))).flat();
}

export async function learnedFacts(account) {
  const finished = latestFinishedRounds(account.experiments, account.today);
  const facts = [];
  for (const experiment of finished.slice(0, MOST_LEARNED)) {
    facts.push({ ...(await factsOn(experiment, account))[0], isBrief: true });
  }
  if (finished.length > MOST_LEARNED) facts.push({ kind: 'more_experiments' });
  return facts.length > 0 ? facts : [{ kind: 'nothing_learned' }];
}
