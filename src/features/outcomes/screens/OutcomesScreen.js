import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { METRIC_NAMES } from '#src/core/metrics.js';
import { readingDate } from '#src/core/score.js';
import { Blank, Button, Card, Row, Rows, Screen, Section } from '#src/shared/components/index.js';
import { useFormat, useMetricTable, useToday } from '#src/shared/hooks/index.js';
import { DayEntry } from '#src/shared/outcomes/DayEntry.js';
import { layout, space } from '#src/shared/theme/index.js';
import { AddOutcome } from '../components/AddOutcome.js';

/** The user's own outcomes, each with today's entry, and a way to every metric's history. */
export function OutcomesScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [adding, setAdding] = useState(false);
  const own = Object.values(useMetricTable())
    .filter((row) => row.own)
    .sort((a, b) => format.name(a.key).localeCompare(format.name(b.key), format.locale));
  const inUse = own.filter(({ retired }) => !retired);
  const retiredKeys = own.filter(({ retired }) => retired).map(({ key }) => key);

  const rowOf = (metric, more) => (
    <Row
      key={metric}
      icon={format.icon(metric)}
      accent={format.accent(metric)}
      title={format.name(metric)}
      onPress={() => navigation.navigate('Outcome', { metric })}
      {...more}
    />
  );

  function entryCard({ key, night }) {
    const when = t(night ? 'outcomes.lastNight' : 'outcomes.today');
    return (
      <Card key={key} style={styles.card}>
        {rowOf(key, { detail: when, style: layout.row })}
        <DayEntry
          hideLabel
          guarded
          metric={key}
          date={readingDate(key, today)}
          label={`${format.name(key)}, ${when}`}
        />
      </Card>
    );
  }

  return (
    <Screen
      leave="close"
      title={t('outcomes.title')}
      footer={<Button icon="plus" label={t('outcomes.add.title')} onPress={() => setAdding(true)} />}
    >
      {inUse.length === 0 && <Blank icon="star" title={t('outcomes.empty.title')} text={t('outcomes.empty.text')} />}
      {inUse.map(entryCard)}
      {retiredKeys.length > 0 && (
        <Section title={t('outcomes.retired')}>
          <Rows>{retiredKeys.map((key) => rowOf(key))}</Rows>
        </Section>
      )}
      <Section title={t('outcomes.builtIn')}>
        <Rows>{METRIC_NAMES.map((key) => rowOf(key))}</Rows>
      </Section>
      {adding && <AddOutcome onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, gap: space.sm },
});
