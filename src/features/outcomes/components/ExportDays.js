import { useTranslation } from 'react-i18next';
import { dailyReadings } from '#src/core/dailyValues.js';
import { localDay } from '#src/core/days.js';
import { Pace } from '#src/core/history/Pace.js';
import { shareFile } from '#src/services/files/files.js';
import { Row } from '#src/shared/components/index.js';
import { useAccount, useBusyAttempt, useFormat } from '#src/shared/hooks/index.js';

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
    const { metricAsCsv } = await import('#src/services/files/formats.js');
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
