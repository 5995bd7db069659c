import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricChoices, Row, Rows, Section, Sheet } from '../../../shared/components/index.js';
import { IGNORE } from './Questions.js';

/** A CSV's columns and what each is read as, which the user can change. */
export function Columns({ columns, onAnswer }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(null);
  if (columns.length === 0) return null;

  function assign(metric) {
    onAnswer(`column:${chosen.key}`, metric);
    setChosen(null);
  }

  return (
    <Section title={t('data.import.columns')}>
      <Rows>
        {columns.map((column) => (
          <Row
            key={column.key}
            title={column.name}
            detail={column.sample ? t('data.import.columnExample', { sample: column.sample }) : undefined}
            value={column.metric ? t(`metrics.${column.metric}`) : t('data.import.ignore')}
            onPress={() => setChosen(column)}
          />
        ))}
      </Rows>
      {chosen && (
        <Sheet title={chosen.name} onClose={() => setChosen(null)}>
          <MetricChoices
            label={chosen.name}
            extra={[{ value: IGNORE, label: t('data.import.ignore') }]}
            value={chosen.metric ?? IGNORE}
            onChange={assign}
          />
        </Sheet>
      )}
    </Section>
  );
}
