import { View } from 'react-native';
import { designOf } from '#src/core/experiments/design.js';
import { Card, Icon, Text, Touch } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useProgress } from '../hooks/useProgress.js';
import { DayDuty } from './DayDuty.js';
import { DayRing, counterText } from './DayRing.js';

/** A scheduled or running experiment with all that today asks. `onLongPress` is for a list that can be rearranged. */
export function RunningCard({ experiment, ...touch }) {
  const { t, format } = useWording();
  const { open } = useExperimentActions();
  const progress = useProgress(experiment);
  const metric = experiment.data.targetMetric;
  const design = designOf(experiment.data);
  const [habit, counter] = [habitText(t, experiment.data), counterText(t, design, useToday())];
  return (
    <Card accent={format.accent(metric)}>
      <Touch label={`${habit}, ${counter}`} onPress={() => open(experiment.id)} style={layout.row} {...touch}>
        <DayRing metric={metric} design={design} baselineDays={progress?.sides.baseline.have} />
        <View style={layout.fill}>
          <Text variant="overline" color={format.accent(metric)}>
            {format.name(metric)}
          </Text>
          <Text variant="strong">{habit}</Text>
          <Text variant="caption" color={colors.soft}>
            {counter}
          </Text>
        </View>
        <Icon name="forward" color={colors.faint} size={16} />
      </Touch>
      {progress && <DayDuty experiment={experiment} progress={progress} />}
    </Card>
  );
}
