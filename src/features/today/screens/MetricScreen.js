import { useTranslation } from 'react-i18next';
import { Button, DayPicker, Row, Rows, Screen, Section, Waiting } from '../../../shared/components/index.js';
import { useFormat } from '../../../shared/hooks/index.js';
import { accents } from '../../../shared/theme/index.js';
import { ReadingCard } from '../components/ReadingCard.js';
import { Sessions } from '../components/Sessions.js';
import { Trend } from '../components/Trend.js';
import { useDetailDay } from '../hooks/useDetailDay.js';

const BESIDE_HRV = ['restingHr', 'vo2max'];
const SHOWN_HERE = ['steps', 'daylight', 'spo2', 'hrv', ...BESIDE_HRV];

/** The detail of a measured metric. */
export function MetricScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, picker, facts } = useDetailDay();
  const metric = SHOWN_HERE.includes(params?.metric) ? params.metric : 'steps';

  function relatedRow(other) {
    const reading = facts.readingOf(other);
    return (
      <Row
        key={other}
        icon={other}
        accent={accents[other]}
        title={t(`metrics.${other}`)}
        detail={reading ? format.value(other, reading.value) : t('common.noData')}
        onPress={() => navigation.push('Metric', { metric: other })}
      />
    );
  }
  return (
    <Screen
      leave="back"
      title={t(`metrics.${metric}`)}
      overline={metric === 'hrv' && t('today.card.recovery')}
      accent={accents[metric]}
    >
      <DayPicker {...picker} />
      {facts ? (
        <>
          <ReadingCard metric={metric} facts={facts}>
            <Button
              small
              kind="secondary"
              accent={accents[metric]}
              icon="edit"
              label={t('today.detail.enter')}
              onPress={() => navigation.navigate('DataEntry', { metric, until: day })}
            />
          </ReadingCard>
          <Trend metric={metric} facts={facts} />
          {metric === 'steps' && <Sessions type="workout" records={facts.records} />}
          {metric === 'hrv' && (
            <>
              <Sessions type="mindfulSession" records={facts.records} />
              <Section title={t('today.detail.related')}>
                <Rows>{BESIDE_HRV.map(relatedRow)}</Rows>
              </Section>
            </>
          )}
        </>
      ) : (
        <Waiting />
      )}
    </Screen>
  );
}
