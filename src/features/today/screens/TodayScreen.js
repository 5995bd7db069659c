import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FeedSilence, useSilentFeed } from '#src/shared/components/FeedSilence.js';
import { Screen, Waiting, refreshControl } from '#src/shared/components/index.js';
import { useFormat, useToday } from '#src/shared/hooks/index.js';
import { withCardAt } from '../cardOrder.js';
import { CardDrag } from '../components/CardDrag.js';
import { CardGrid } from '../components/CardGrid.js';
import { ManualNotice } from '../components/ManualNotice.js';
import { ScoreCard } from '../components/ScoreCard.js';
import { useCardOrder } from '../hooks/useCardOrder.js';
import { useDay } from '../hooks/useDay.js';
import { useRefresh } from '../hooks/useRefresh.js';

/** `ExperimentCards` is the Experiment card, which the shell brings from its own feature. */
export function TodayScreen({ ExperimentCards }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const facts = useDay(today);
  const refresh = refreshControl({ ...useRefresh(), label: t('today.refresh') });
  const { order, experimentLeads, saveOrder } = useCardOrder();
  const silentFeed = useSilentFeed();
  const move = (card, place) => saveOrder(withCardAt(order, card, place));
  return (
    <CardDrag order={order} onDrop={move}>
      {({ lift, isHeld }) => (
        <Screen
          // A card that comes to lead must be seen, so the page starts from its top again.
          key={experimentLeads}
          overline={format.day(today, 'long')}
          title={t('common.tabs.today')}
          {...refresh}
          scrollProps={{ ...refresh.scrollProps, scrollEnabled: !isHeld }}
        >
          {facts ? (
            <>
              {experimentLeads && <ExperimentCards onLongPress={(event) => lift('experiment', event)} />}
              {silentFeed && !experimentLeads && <FeedSilence feed={silentFeed} />}
              <ScoreCard score={facts.score} onPress={() => navigation.navigate('Score')} />
              <ManualNotice />
              <CardGrid
                facts={facts}
                order={order.slice(experimentLeads ? 1 : 0)}
                onLift={lift}
                ExperimentCards={ExperimentCards}
              />
            </>
          ) : (
            <Waiting />
          )}
        </Screen>
      )}
    </CardDrag>
  );
}
