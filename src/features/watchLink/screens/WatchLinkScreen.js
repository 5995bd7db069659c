import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text, Waiting } from '#src/shared/components/index.js';
import { useAccount, useErrorText } from '#src/shared/hooks/index.js';
import { PairForm } from '../components/PairForm.js';
import { PairedWatch } from '../components/PairedWatch.js';
import { useWatchLink } from '../hooks/useWatchLink.js';

function Link() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { link, error, reload, change } = useWatchLink();
  if (link) {
    const isPaired = link.status !== 'unpaired';
    return (
      <>
        {isPaired && <PairedWatch link={link} change={change} />}
        <PairForm key={link.changedAt} replaces={isPaired} change={change} />
      </>
    );
  }
  if (!error) return <Waiting />;
  return (
    <Notice tone="caution" text={errorText(error)}>
      <Button small kind="secondary" label={t('common.retry')} onPress={reload} />
    </Notice>
  );
}

export function WatchLinkScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  return (
    <Screen leave="back" title={t('watchLink.title')}>
      {account.sample ? <Notice icon="watch" text={t('watchLink.sample')} /> : <Link />}
      <Text variant="caption">{t('watchLink.access')}</Text>
    </Screen>
  );
}
