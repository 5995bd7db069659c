import { useTranslation } from 'react-i18next';
import { Confirm, Notice } from '../../../shared/components/index.js';
import { useAttempt, useSession, useStoreStatus } from '../../../shared/hooks/index.js';

export function SignOut({ onClose }) {
  const { t } = useTranslation();
  const { end } = useSession();
  const attempt = useAttempt();
  const count = useStoreStatus('unsent') + useStoreStatus('parked');
  return (
    <Confirm
      title={t('settings.signOut.title')}
      message={t('settings.signOut.text')}
      action={t(count > 0 ? 'settings.signOut.anyway' : 'settings.signOut.action')}
      onConfirm={() => attempt(end)}
      onClose={onClose}
    >
      {count > 0 && <Notice tone="bad" text={t('settings.signOut.unsent', { count })} />}
    </Confirm>
  );
}
