// Shown until a new device has the whole account, so that nothing is judged or set up on half the data.
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Waiting } from '../../../shared/components/index.js';
import { useAccount, useErrorText, useSession, useSyncProblem } from '../../../shared/hooks/index.js';

export function CatchUpScreen() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { end } = useSession();
  const problem = useSyncProblem();
  const errorText = useErrorText();
  return (
    <Screen title={t('account.catchUp.title')}>
      {problem ? (
        <Notice tone="caution" text={errorText(problem)}>
          <Button small kind="secondary" label={t('common.retry')} onPress={sync.run} />
          <Button small kind="quiet" label={t('account.catchUp.signOut')} onPress={() => end({ erase: false })} />
        </Notice>
      ) : (
        <Waiting text={t('account.catchUp.text')} />
      )}
    </Screen>
  );
}
