import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure, MedicalNotice, Row, Rows, Screen, Text, Waiting } from '#src/shared/components/index.js';
import { useFormat, useToday } from '#src/shared/hooks/index.js';
import { accents, layout } from '#src/shared/theme/index.js';
import { ScoreRing, spokenScore } from '../components/ScoreRing.js';
import { useDay } from '../hooks/useDay.js';
import { useOpenMetric } from '../hooks/useOpenMetric.js';

function Parts({ facts: { score, readingOf } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openMetric = useOpenMetric();
  const wholeWeight = Object.values(score.weightsUsed).reduce((sum, weight) => sum + weight, 0);

  function rowOf([metric, exact]) {
    const name = t(`metrics.${metric}`);
    const points = exact === null ? undefined : format.number(exact);
    const detail = points
      ? format.list([
          format.value(metric, readingOf(metric).value),
          t('today.score.weight', { share: format.percent((100 * score.weightsUsed[metric]) / wholeWeight) }),
        ])
      : t('today.score.leftOut');
    return (
      <Row
        key={metric}
        icon={format.icon(metric)}
        accent={accents[metric]}
        title={name}
        detail={detail}
        label={format.list([points ? t('today.score.part', { name, points }) : name, detail])}
        trailing={<Figure text={points} />}
        onPress={() => openMetric(metric)}
      />
    );
  }
  return (
    <>
      <View style={layout.centre}>
        <ScoreRing total={score.total} size={168} label={spokenScore(t, score.total)} />
      </View>
      <Rows>{Object.entries(score.components).map(rowOf)}</Rows>
    </>
  );
}

/** How today's score comes about. */
export function ScoreScreen() {
  const { t } = useTranslation();
  const facts = useDay(useToday());
  return (
    <Screen leave="back" title={t('today.score.title')}>
      {facts ? <Parts facts={facts} /> : <Waiting />}
      <Text variant="soft">{t('today.score.method')}</Text>
      <MedicalNotice />
    </Screen>
  );
}
