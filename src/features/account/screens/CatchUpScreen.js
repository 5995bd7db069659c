// Shown until a new device has the whole account, so that nothing is judged or set up on half the data.
import { useTranslation } from 'react-i18next';
import { ExportRow } from '#src/shared/components/ExportRow.js';
import { Button, Notice, Rows, Screen, Waiting } from '#src/shared/components/index.js';
import { useAccount, useErrorText, useSyncProblem } from '#src/shared/hooks/index.js';
import { WaysOut } from '../components/WaysOut.js';

export function CatchUpScreen() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const problem = useSyncProblem();
  const errorText = useErrorText();
  if (!problem) {
    return (
      <Screen title={t('account.catchUp.title')}>
        <Waiting text={t('account.catchUp.text')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('account.catchUp.stopped')}>
      <Notice tone="caution" text={problem === 'storage_failed' ? t('account.catchUp.full') : errorText(problem)}>
        <Button small kind="secondary" label={t('common.retry')} onPress={sync.run} />
      </Notice>
      <Rows>
        <ExportRow />
      </Rows>
      <WaysOut />
    </Screen>
  );
}
