import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Waiting, refreshControl } from '#src/shared/components/index.js';
import { useErrorText } from '#src/shared/hooks/index.js';

/** The loading and failed states of `useCareData`. `offlineText` says what cannot be done without the server. */
export function FetchState({ fetched: { data, error, busy, refresh }, offlineText }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (data) return null;
  if (!error) return <Waiting />;
  const offline = error.code === 'unreachable';
  return (
    <Notice tone="caution" icon={offline ? 'offline' : undefined} text={(offline && offlineText) || errorText(error)}>
      <Button small kind="secondary" label={t('common.retry')} busy={busy} onPress={refresh} />
    </Notice>
  );
}

/** A screen of what `useCareData` holds, refreshed by a pull or, where there is no pull, by its button. */
export function FetchedScreen({ fetched, offlineText, children, ...screen }) {
  const { t } = useTranslation();
  const refresh = refreshControl({ label: t('family.refresh'), refreshing: fetched.busy, onRefresh: fetched.refresh });
  return (
    <Screen {...refresh} {...screen}>
      <FetchState fetched={fetched} offlineText={offlineText} />
      {children}
    </Screen>
  );
}
