import { Fragment } from 'react';
import { View } from 'react-native';
import { designOf, phaseOf } from '../../../core/experiments/design.js';
import { useToday } from '../../../shared/hooks/index.js';
import { layout } from '../../../shared/theme/index.js';
import { LastDayAsk } from './DayAsks.js';
import { ExperimentCard } from './ExperimentCard.js';
import { RunningCard } from './RunningCard.js';

export function CurrentExperiments({ experiments, ...touch }) {
  const today = useToday();
  return (
    <View style={layout.stack}>
      {experiments.map((experiment) =>
        phaseOf(designOf(experiment.data), today) === 'completed' ? (
          <Fragment key={experiment.id}>
            <LastDayAsk experiment={experiment} />
            <ExperimentCard experiment={experiment} {...touch} />
          </Fragment>
        ) : (
          <RunningCard key={experiment.id} experiment={experiment} {...touch} />
        ),
      )}
    </View>
  );
}
