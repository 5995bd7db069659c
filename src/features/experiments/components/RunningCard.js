import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysFrom } from '../../../core/days.js';
import { WINDOW_DAYS } from '../../../core/experiments/windows.js';
import { Card, Icon, Text, Touch } from '../../../shared/components/index.js';
import { useToday } from '../../../shared/hooks/index.js';
import { habitText } from '../../../shared/i18n/resultWords.js';
import { accents, colors, layout } from '../../../shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { CheckIn } from './CheckIn.js';
import { DayRing } from './DayRing.js';

/** A running experiment with its day and today's check-in. `onLongPress` is for a list that can be rearranged. */
export function RunningCard({ experiment, ...touch }) {
  const { t } = useTranslation();
  const { open } = useExperimentActions();
  const { targetMetric: metric, startDate } = experiment.data;
  const day = daysFrom(startDate, useToday()) + 1;
  const [habit, counter] = [habitText(t, experiment.data), t('experiments.dayOf', { day, total: WINDOW_DAYS })];
  return (
    <Card accent={accents[metric]}>
      <Touch label={`${habit}, ${counter}`} onPress={() => open(experiment.id)} style={layout.row} {...touch}>
        <DayRing day={day} accent={accents[metric]} />
        <View style={[layout.fill, layout.tight]}>
          <Text variant="overline" color={accents[metric]}>
            {t('experiments.pair', { first: t(`metrics.${metric}`), second: counter })}
          </Text>
          <Text variant="strong">{habit}</Text>
        </View>
        <Icon name="forward" color={colors.faint} size={16} />
      </Touch>
      <CheckIn experiment={experiment} />
    </Card>
  );
}
