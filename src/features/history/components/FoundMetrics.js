import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { METRIC_NAMES } from '#src/core/metrics.js';
import { Row, Rows, Section, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { useDayLabel } from '../hooks/useDayLabel.js';

const EXAMPLES = 3;

function datesByMetric(days) {
  const found = new Map(METRIC_NAMES.map((metric) => [metric, []]));
  for (const date of Object.keys(days).sort()) {
    for (const metric of Object.keys(days[date])) {
      if (!found.has(metric)) found.set(metric, []);
      found.get(metric).push(date);
    }
  }
  return [...found].filter(([, dates]) => dates.length > 0);
}

export function FoundMetrics({ days, makers }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dayLabel = useDayLabel();
  const found = useMemo(() => datesByMetric(days), [days]);
  if (found.length === 0) return null;

  function describe(metric, dates) {
    const examples = dates
      .slice(-EXAMPLES)
      .map((date) =>
        t('data.import.example', { date: dayLabel(metric, date), value: format.value(metric, days[date][metric]) }),
      );
    return [
      t('data.import.span', { count: dates.length, range: format.dayRange(dates[0], dates.at(-1)) }),
      ...examples,
    ].join('\n');
  }

  return (
    <Section title={t('data.import.found')}>
      {makers.length > 0 && <Text variant="caption">{t('data.import.readAs', { makers: format.list(makers) })}</Text>}
      <Rows>
        {found.map(([metric, dates]) => (
          <Row
            key={metric}
            icon={format.icon(metric)}
            accent={format.accent(metric)}
            title={format.name(metric)}
            detail={describe(metric, dates)}
          />
        ))}
      </Rows>
    </Section>
  );
}
