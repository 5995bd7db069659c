import { useTranslation } from 'react-i18next';
import { useFormat } from '#src/shared/hooks/index.js';

/** `dayLabel(metric, date)`: "3 Jun", or "Night of 3 Jun" for what describes a night. */
export function useDayLabel() {
  const { t } = useTranslation();
  const format = useFormat();
  return (metric, date) =>
    format.describe(metric).night ? t('data.nightOf', { date: format.day(date) }) : format.day(date);
}
