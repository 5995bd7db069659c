import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openKeptMedia } from '#src/services/media/keptMedia.js';
import { Button, Confirm, Notice, Text } from '#src/shared/components/index.js';
import { useAccount, useAttempt, useSession, useStoreStatus } from '#src/shared/hooks/index.js';

/** How many photos and recordings wait for analysis. Null until that is known. */
function useWaitingMedia(accountId) {
  const [count, setCount] = useState(null);
  useEffect(() => {
    openKeptMedia(accountId)
      .names()
      .then(
        (names) => setCount(names.length),
        () => setCount(0),
      );
  }, [accountId]);
  return count;
}

export function SignOut({ onClose }) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { end } = useSession();
  const attempt = useAttempt();
  const media = useWaitingMedia(account.id);
  const owesCopy = useStoreStatus('owesCopy');
  const count = useStoreStatus('unsent') + useStoreStatus('parked') + media;
  if (media === null) return null;

  const hasUnsent = !account.sample && (count > 0 || owesCopy);
  const unsentText = owesCopy ? t('account.sync.owesCopy') : t('settings.signOut.unsent', { count });
  return (
    <Confirm
      title={t('settings.signOut.title')}
      message={t('settings.signOut.text')}
      action={t(hasUnsent ? 'settings.signOut.anyway' : 'settings.signOut.action')}
      onConfirm={() => attempt(end)}
      onClose={onClose}
    >
      {!account.sample && <Text variant="soft">{t('watchLink.staysSignedIn')}</Text>}
      {hasUnsent && (
        <>
          <Notice tone="caution" title={unsentText} text={t('settings.signOut.keepText')} />
          <Button label={t('settings.signOut.keep')} onPress={() => attempt(() => end({ keepUnsent: true }))} />
        </>
      )}
    </Confirm>
  );
}
