import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay } from '../../../core/days.js';
import { shareFile } from '../../../services/files/files';
import { exportAccount } from '../../../services/session/exportAccount.js';
import { Row, useToast } from '../../../shared/components/index.js';
import { useAccount, useAttempt } from '../../../shared/hooks/index.js';

export function ExportRow() {
  const { t } = useTranslation();
  const opened = useAccount();
  const attempt = useAttempt();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function exportAll() {
    setBusy(true);
    await attempt(async () => {
      const everything = await exportAccount(opened);
      await shareFile({
        name: `health-score-coach-${localDay()}.json`,
        type: 'application/json',
        text: JSON.stringify(everything),
      });
      if (!everything.checkedWithServer) toast({ text: t('settings.export.offline') });
    });
    setBusy(false);
  }

  return (
    <Row
      icon="share"
      title={t('settings.export.title')}
      detail={t(busy ? 'common.loading' : 'settings.export.detail')}
      trailing={null}
      disabled={busy}
      onPress={exportAll}
    />
  );
}
