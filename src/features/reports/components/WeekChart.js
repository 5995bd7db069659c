import { useTranslation } from 'react-i18next';
import { shiftDay } from '#src/core/days.js';
import { DayChart } from '#src/shared/charts/DayChart.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { amountText, dayText, subjectAccent, subjectName } from '#src/shared/i18n/summaryText.js';

export function WeekChart({ weekStart, chart: { subject, values } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = values.map((value, index) =>
    t('coach.entry', {
      name: dayText(format, subject, shiftDay(weekStart, index)),
      amount: value === null ? t('common.noData') : amountText(format, subject, value),
    }),
  );
  return (
    <DayChart
      label={t('reports.chartLabel', { subject: subjectName({ t, format }, subject), values: format.list(spoken) })}
      metric={subject === 'score' ? undefined : subject}
      height={170}
      dayCount={values.length}
      marks={values.map((_, x) => ({ x, label: format.day(shiftDay(weekStart, x), 'initial', false) }))}
      series={[{ points: values.map((y, x) => ({ x, y })), color: subjectAccent(format, subject) }]}
    />
  );
}
