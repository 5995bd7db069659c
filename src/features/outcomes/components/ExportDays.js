import { useTranslation } from 'react-i18next';
import { dailyReadings } from '../../../core/dailyValues.js';
import { localDay } from '../../../core/days.js';
import { Pace } from '../../../core/history/Pace.js';
import { shareFile } from '../../../services/files/files';
import { Row } from '../../../shared/components/index.js';
import { useAccount, useBusyAttempt, useFormat } from '../../../shared/hooks/index.js';

async function everyDayOf(metric, store) {
  const days = {};
  const pace = new Pace();
  for (const month of await store.shelfNames()) {
    if (!/^\d/.test(month)) continue;
    Object.assign(days, dailyReadings(await store.read([month]))[metric]);
    // Ten years are many months, and the screen must answer between them.
    if (pace.isDue()) await pace.rest();
  }
  return days;
}

/** A row that saves every day of a metric as a CSV file. */
export function ExportDays({ metric }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useAccount();
  const { busy, attempt } = useBusyAttempt();

  async function exportDays() {
    const { metricAsCsv } = await import('../../../services/files/formats.js');
    const [name, unitName] = [format.name(metric), format.typedUnit(metric)];
    const days = await everyDayOf(metric, store);
    await shareFile({
      name: `${name.replace(/[^\p{L}\p{N}]+/gu, '-')}-${localDay()}.csv`,
      type: 'text/csv',
      text: metricAsCsv({ metric: format.describe(metric), name, unitName, units: format.units, days }),
    });
  }

  return (
    <Row
      icon="share"
      title={t('outcomes.export')}
      detail={busy && t('common.loading')}
      trailing={null}
      disabled={busy}
      onPress={() => attempt(exportDays)}
    />
  );
}
