import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, Waiting, refreshControl } from '../../../shared/components/index.js';
import { useFormat, useToday } from '../../../shared/hooks/index.js';
import { CardGrid } from '../components/CardGrid.js';
import { ManualNotice } from '../components/ManualNotice.js';
import { ScoreCard } from '../components/ScoreCard.js';
import { useDay } from '../hooks/useDay.js';
import { useRefresh } from '../hooks/useRefresh.js';

/** `ExperimentCards` is the Experiment card, which the shell brings from its own feature. */
export function TodayScreen({ ExperimentCards }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const facts = useDay(today);
  const refresh = useRefresh();
  return (
    <Screen
      overline={format.day(today, 'long')}
      title={t('common.tabs.today')}
      {...refreshControl({ ...refresh, label: t('today.refresh') })}
    >
      {facts ? (
        <>
          <ScoreCard score={facts.score} onPress={() => navigation.navigate('Score')} />
          <ManualNotice />
          <CardGrid facts={facts} ExperimentCards={ExperimentCards} />
        </>
      ) : (
        <Waiting />
      )}
    </Screen>
  );
}
