import { Fragment } from 'react';
import { View } from 'react-native';
import { seriesOf } from '#src/core/experiments/rounds.js';
import { designOf, phaseOf } from '#src/core/experiments/design.js';
import { useToday } from '#src/shared/hooks/index.js';
import { layout } from '#src/shared/theme/index.js';
import { LastDayAsk } from './DayAsks.js';
import { RunningCard } from './RunningCard.js';

const PHASE_ORDER = ['running', 'completed', 'scheduled'];

// A finished round makes way for the next one of its habit.
function inShownOrder(experiments, today) {
  const all = experiments.map((experiment) => ({ experiment, phase: phaseOf(designOf(experiment.data), today) }));
  const isFollowed = (one) => experiments.findLast((other) => seriesOf(other) === seriesOf(one)) !== one;
  return PHASE_ORDER.flatMap((wanted) => all.filter(({ phase }) => phase === wanted)).filter(
    ({ experiment, phase }) => phase !== 'completed' || !isFollowed(experiment),
  );
}

export function CurrentExperiments({ experiments, FinishedCard, ...touch }) {
  const today = useToday();
  return (
    <View style={layout.stack}>
      {inShownOrder(experiments, today).map(({ experiment, phase }) =>
        phase === 'completed' ? (
          <Fragment key={experiment.id}>
            <LastDayAsk experiment={experiment} />
            <FinishedCard experiment={experiment} {...touch} />
          </Fragment>
        ) : (
          <RunningCard key={experiment.id} experiment={experiment} {...touch} />
        ),
      )}
    </View>
  );
}
