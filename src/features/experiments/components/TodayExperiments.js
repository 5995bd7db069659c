import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shiftDay } from '../../../core/days.js';
import { stateOf } from '../../../core/experiments/assess.js';
import { WINDOW_DAYS } from '../../../core/experiments/windows.js';
import { Row, Rows } from '../../../shared/components/index.js';
import { useRecordsOf, useToday } from '../../../shared/hooks/index.js';
import { colors, layout } from '../../../shared/theme/index.js';
import { ExperimentCard } from './ExperimentCard.js';
import { RunningCard } from './RunningCard.js';

const VERDICT_SHOWN_DAYS = 3;

/** Today's experiment card: what is running, about to start or just finished. Its props go to each card's control. */
export function TodayExperiments(touch) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const oldest = shiftDay(today, 1 - WINDOW_DAYS - VERDICT_SHOWN_DAYS);
  const current = useRecordsOf('experiment')
    .filter(({ data }) => data.status === 'active' && data.startDate >= oldest)
    .sort((a, b) => a.data.startDate.localeCompare(b.data.startDate));

  if (current.length === 0) {
    return (
      <Rows>
        <Row
          icon="experiment"
          accent={colors.brand}
          title={t('experiments.invite.title')}
          detail={t('experiments.invite.text')}
          onPress={() => navigation.navigate('NewExperiment')}
          {...touch}
        />
      </Rows>
    );
  }
  return (
    <View style={layout.stack}>
      {current.map((experiment) => {
        const Shown = stateOf(experiment, today) === 'running' ? RunningCard : ExperimentCard;
        return <Shown key={experiment.id} experiment={experiment} {...touch} />;
      })}
    </View>
  );
}
