import { useTranslation } from 'react-i18next';
import { METRIC_NAMES } from '../../../core/metrics.js';
import { Row, Rows, Section } from '../../../shared/components/index.js';
import { useFormat } from '../../../shared/hooks/index.js';
import { accents } from '../../../shared/theme/index.js';

const EXAMPLES = 3;

export function FoundMetrics({ days }) {
  const { t } = useTranslation();
  const format = useFormat();
  const allDates = Object.keys(days).sort();
  const found = METRIC_NAMES.map((metric) => [metric, allDates.filter((date) => metric in days[date])]).filter(
    ([, dates]) => dates.length > 0,
  );
  if (found.length === 0) return null;

  function describe(metric, dates) {
    const examples = dates.slice(-EXAMPLES).map((date) => {
      const day = format.day(date, 'short', false);
      return t('data.import.example', {
        date: metric === 'sleep' ? t('data.nightOf', { date: day }) : day,
        value: format.value(metric, days[date][metric]),
      });
    });
    return [
      t('data.import.span', { count: dates.length, range: format.dayRange(dates[0], dates.at(-1)) }),
      ...examples,
    ].join('\n');
  }

  return (
    <Section title={t('data.import.found')}>
      <Rows>
        {found.map(([metric, dates]) => (
          <Row
            key={metric}
            icon={metric}
            accent={accents[metric]}
            title={t(`metrics.${metric}`)}
            detail={describe(metric, dates)}
          />
        ))}
      </Rows>
    </Section>
  );
}
