import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { METRIC_NAMES, PRESETS } from '#src/core/metrics.js';
import { Button, MetricChoices, Row, Rows, Section, Sheet, Text } from '#src/shared/components/index.js';
import { useFormat, useOutcomes } from '#src/shared/hooks/index.js';
import { NewOutcomeSheet } from '#src/shared/outcomes/NewOutcomeSheet.js';
import { IGNORE } from './Questions.js';

/** A CSV's columns and what each is read as, which the user can change, also to an outcome of their own. */
export function Columns({ columns, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const outcomes = useOutcomes();
  const [{ chosen, isMaking }, setSheet] = useState({});
  if (columns.length === 0) return null;
  const keys = [...new Set([...METRIC_NAMES, ...outcomes.map(({ key }) => key), ...Object.values(PRESETS)])];
  const close = () => setSheet({});

  function assign(metric) {
    onAnswer(`column:${chosen.key}`, metric);
    close();
  }

  return (
    <Section title={t('data.import.columns')}>
      <Text variant="caption">{t('data.import.columnsHint')}</Text>
      <Rows>
        {columns.map((column) => (
          <Row
            key={column.key}
            title={column.name}
            detail={column.sample ? t('data.import.columnExample', { sample: column.sample }) : undefined}
            value={column.metric ? format.name(column.metric) : t('data.import.ignore')}
            onPress={() => setSheet({ chosen: column })}
          />
        ))}
      </Rows>
      {chosen && !isMaking && (
        <Sheet title={chosen.name} onClose={close}>
          <MetricChoices
            label={chosen.name}
            keys={keys}
            extra={[{ value: IGNORE, label: t('data.import.ignore') }]}
            value={chosen.metric ?? IGNORE}
            onChange={assign}
          />
          <Button
            kind="secondary"
            icon="plus"
            label={t('data.import.newOutcome')}
            onPress={() => setSheet({ chosen, isMaking: true })}
          />
        </Sheet>
      )}
      {isMaking && <NewOutcomeSheet name={chosen.name} onMade={assign} onClose={close} />}
    </Section>
  );
}
