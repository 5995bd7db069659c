import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '#src/shared/components/index.js';
import { space, useFontScale } from '#src/shared/theme/index.js';
import { useOpenMetric } from '../hooks/useOpenMetric.js';
import { MetricCard } from './MetricCard.js';

const CARDS_DRAWN_FIRST = 6;
const NARROWEST_CARD = 144;

/** The cards in the user's order, two abreast where they fit. Those below the fold follow the first frame. */
export function CardGrid({ facts, order, onLift, ExperimentCards }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMetric = useOpenMetric();
  const drawn = useDeferredValue(order.length, CARDS_DRAWN_FIRST);
  const half = [styles.half, { minWidth: NARROWEST_CARD * useFontScale() }];

  const liftOf = (card) => (event) => onLift(card, event);
  return (
    <View style={styles.grid}>
      {order.slice(0, drawn).map((card) =>
        card === 'experiment' ? (
          <View key={card} style={styles.whole}>
            <ExperimentCards onLongPress={liftOf(card)} />
          </View>
        ) : (
          <MetricCard
            key={card}
            metric={card}
            facts={facts}
            style={half}
            onPress={() => openMetric(card)}
            onLongPress={liftOf(card)}
          />
        ),
      )}
      {drawn === order.length && (
        <Button
          small
          kind="quiet"
          icon="grip"
          label={t('today.arrange.title')}
          style={styles.whole}
          onPress={() => navigation.navigate('Arrange')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
});
