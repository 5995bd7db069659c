import { useState } from 'react';
import { designOf, phaseOf } from '#src/core/experiments/design.js';
import { roundAfter, roundId } from '#src/core/experiments/newRound.js';
import { useRecordsOf, useToday } from '#src/shared/hooks/index.js';
import { Missing } from '../components/Missing.js';
import { useDecisions } from '../hooks/useDecisions.js';
import { useExperiment } from '../hooks/useExperiment.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { PlanStep } from '../setup/PlanStep.js';

function NextRound({ experiment, kind }) {
  const today = useToday();
  const experiments = useRecordsOf('experiment');
  const { start } = useExperimentActions();
  const { decision } = useDecisions()(experiment);
  // Settled when the screen opens: the round that is about to be made must not count as an earlier one.
  const [{ lag, ...round }] = useState(() => roundAfter(experiment, experiments, today));
  const isUnfinished = experiment.data.status === 'active' && phaseOf(designOf(experiment.data), today) !== 'completed';
  const replaced = isUnfinished ? experiment : undefined;
  return (
    <PlanStep
      leave="close"
      {...round}
      replaced={replaced}
      first={{ kind, lag, stillOnHabit: decision === 'keeping' }}
      onStart={(data) => start({ id: roundId(round.seed, data), data }, replaced)}
    />
  );
}

/** Another round of `params.id`, in `params.design`. If that experiment is unfinished, this one takes its place. */
export function NextRoundScreen({ route: { params } }) {
  const experiment = useExperiment(params.id);
  return experiment ? <NextRound key={experiment.id} experiment={experiment} kind={params.design} /> : <Missing />;
}
