import { useTranslation } from 'react-i18next';
import { ALERT } from '#src/core/care/shareable.js';
import { localDay } from '#src/core/days.js';
import { METRICS } from '#src/core/metrics.js';
import { useFormat } from '#src/shared/hooks/index.js';

/** `t` and `format`, with the phrases that several family screens share. */
export function useCareWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const moment = (instant) => ({ date: format.day(localDay(instant)), time: format.time(instant) });
  return {
    t,
    format,
    moment,
    alertRule: { under: format.number(ALERT.under), count: ALERT.days },
    nameOf: (choice) => t(choice in METRICS ? `metrics.${choice}` : `family.choices.${choice}`),
    amountOf: (choice, value) => (choice in METRICS ? format.value(choice, value) : format.number(value)),
    unscoredLine: ({ unscoredDays = [] }) =>
      unscoredDays.length > 0 &&
      t('family.unscored.title', { days: format.list(unscoredDays.map((day) => format.day(day))) }),
    syncLine({ shared, lastSyncAt }) {
      if (Object.keys(shared).length === 0) return t('family.sharesNothing');
      return lastSyncAt ? t('family.lastSync', moment(lastSyncAt)) : t('family.noSync');
    },
  };
}
