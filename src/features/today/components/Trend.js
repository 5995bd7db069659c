import { useTranslation } from 'react-i18next';
import { daySpan } from '../../../core/days.js';
import { DayChart } from '../../../shared/charts/DayChart.js';
import { Card, Section, Text } from '../../../shared/components/index.js';
import { useFormat } from '../../../shared/hooks/index.js';
import { accents, colors } from '../../../shared/theme/index.js';

const DAYS_BETWEEN_MARKS = 5;

/** A metric over the days in `facts`, with its target as a dashed line. */
export function Trend({ metric, facts: { from, day, readings, targets } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = daySpan(from, day);
  const range = format.dayRange(from, day);
  const points = dates.map((date, x) => ({ x, y: readings[metric][date]?.value ?? null }));
  const values = points.map(({ y }) => y).filter((y) => y !== null);
  const target = { from: 0, to: dates.length - 1, value: targets[metric], color: colors.soft, dashed: true };
  return (
    <Section title={range}>
      <Card>
        {values.length === 0 ? (
          <Text variant="soft">{t('today.detail.noDays')}</Text>
        ) : (
          <DayChart
            label={t('today.detail.chart', {
              name: t(`metrics.${metric}`),
              range,
              low: format.value(metric, Math.min(...values)),
              high: format.value(metric, Math.max(...values)),
            })}
            metric={metric}
            height={170}
            dayCount={dates.length}
            series={[{ points, color: accents[metric] }]}
            levels={metric in targets ? [target] : []}
            marks={dates
              .map((date, x) => ({ x, label: format.day(date, 'short', false) }))
              .filter(({ x }) => x % DAYS_BETWEEN_MARKS === 1)}
          />
        )}
      </Card>
    </Section>
  );
}
