import { useTranslation } from 'react-i18next';
import { localDay } from '#src/core/days.js';
import { shareFile } from '#src/services/files/files.js';
import { exportAccount } from '#src/services/session/exportAccount.js';
import { useAccount } from '../hooks/useAccount.js';
import { useBusyAttempt } from '../hooks/useSave.js';
import { Row } from './Rows.js';
import { useToast } from './Toast.js';

/** Exports the open account, or the one that `openSource()` gives. */
export function ExportRow({ title, openSource }) {
  const { t } = useTranslation();
  const opened = useAccount();
  const { busy, attempt } = useBusyAttempt();
  const toast = useToast();

  async function exportAll() {
    const everything = await exportAccount(openSource ? await openSource() : opened);
    await shareFile({
      name: `health-score-coach-${localDay()}.json`,
      type: 'application/json',
      text: JSON.stringify(everything),
    });
    if (openSource || everything.familyLinks) return;
    toast({ text: t(everything.checkedWithServer ? 'settings.export.noLinks' : 'settings.export.offline') });
  }

  return (
    <Row
      icon="share"
      title={title ?? t('settings.export.title')}
      detail={t(busy ? 'common.loading' : 'settings.export.detail')}
      trailing={null}
      disabled={busy}
      onPress={() => attempt(exportAll)}
    />
  );
}
