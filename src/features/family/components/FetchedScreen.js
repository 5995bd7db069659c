import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Button, Notice, RoundButton, Screen, Waiting } from '../../../shared/components/index.js';
import { useErrorText } from '../../../shared/hooks/index.js';
import { colors, layout } from '../../../shared/theme/index.js';

/** The loading and failed states of `useFetched`. `offlineText` says what cannot be done without the server. */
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

/** A screen of what `useFetched` holds, refreshed by a pull or, where there is no pull, by its button. */
export function FetchedScreen({ fetched, offlineText, children, ...screen }) {
  const { t } = useTranslation();
  const { busy, refresh } = fetched;
  const refreshControl = <RefreshControl refreshing={busy} onRefresh={refresh} tintColor={colors.soft} />;
  return (
    <Screen
      action={<RoundButton icon="refresh" label={t('family.refresh')} disabled={busy} onPress={refresh} />}
      scrollProps={{ refreshControl, style: layout.fill }}
      {...screen}
    >
      <FetchState fetched={fetched} offlineText={offlineText} />
      {children}
    </Screen>
  );
}
