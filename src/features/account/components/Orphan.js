// The data of an account that its server no longer knows, as when the account is newer than a restored backup.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '#src/shared/components/ExportRow.js';
import { Confirm, Notice, Row, Rows } from '#src/shared/components/index.js';
import { useAttempt, useSession } from '#src/shared/hooks/index.js';
import { colors } from '#src/shared/theme/index.js';
import { openDeviceStore } from '#src/storage/deviceStore.js';

export function Orphan({ account }) {
  const { t } = useTranslation();
  const { eraseKept } = useSession();
  const attempt = useAttempt();
  const [erasing, setErasing] = useState(false);
  const erase = t('account.orphan.erase');
  return (
    <>
      <Notice tone="caution" title={t('account.orphan.title', account)} text={t('account.orphan.text')} />
      <Rows>
        <ExportRow
          title={t('account.orphan.save')}
          openSource={async () => ({ account, store: await openDeviceStore(account.id) })}
        />
        <Row icon="trash" accent={colors.bad} title={erase} trailing={null} onPress={() => setErasing(true)} />
      </Rows>
      {erasing && (
        <Confirm
          title={erase}
          message={t('account.orphan.eraseText')}
          action={t('common.delete')}
          onConfirm={() => attempt(() => eraseKept(account.id))}
          onClose={() => setErasing(false)}
        />
      )}
    </>
  );
}
