import { useTranslation } from 'react-i18next';
import { METRICS, METRIC_NAMES } from '#src/core/metrics.js';
import { Button, DayPicker, Row, Rows, Screen, Section, Waiting } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { Trend } from '#src/shared/outcomes/Trend.js';
import { ReadingCard } from '../components/ReadingCard.js';
import { Sessions } from '../components/Sessions.js';
import { useDetailDay } from '../hooks/useDetailDay.js';

const BESIDE_HRV = ['restingHr', 'vo2max'];
// Nights and logged metrics have screens of their own.
const SHOWN_HERE = METRIC_NAMES.filter((name) => !METRICS[name].night && !METRICS[name].logged);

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
        icon={format.icon(other)}
        accent={format.accent(other)}
        title={format.name(other)}
        detail={reading ? format.value(other, reading.value) : t('common.noData')}
        onPress={() => navigation.push('Metric', { metric: other })}
      />
    );
  }
  return (
    <Screen
      leave="back"
      title={format.name(metric)}
      overline={metric === 'hrv' && t('today.card.recovery')}
      accent={format.accent(metric)}
    >
      <DayPicker {...picker} />
      {facts ? (
        <>
          <ReadingCard metric={metric} facts={facts}>
            <Button
              small
              kind="secondary"
              accent={format.accent(metric)}
              icon="edit"
              label={t('today.detail.enter')}
              onPress={() => navigation.navigate('DataEntry', { metric, date: day })}
            />
          </ReadingCard>
          <Trend metric={metric} until={day} target={facts.targets[metric]} />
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
