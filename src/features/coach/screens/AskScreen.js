import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, MedicalNotice, Notice, Screen, Text, Waiting } from '#src/shared/components/index.js';
import { useErrorText, useIsOffline } from '#src/shared/hooks/index.js';
import { space } from '#src/shared/theme/index.js';
import { Composer } from '../components/Composer.js';
import { PickSheet } from '../components/PickSheet.js';
import { SuggestionList, SuggestionStrip } from '../components/Suggestions.js';
import { Thread } from '../components/Thread.js';
import { useAsk } from '../hooks/useAsk.js';
import { useThread } from '../hooks/useThread.js';

function Trouble({ offline, failure }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (offline) return <Notice icon="offline" text={t('coach.offline')} />;
  return (
    failure && <Notice tone="bad" text={failure.code === 'unreachable' ? t('coach.failed') : errorText(failure)} />
  );
}

export function AskScreen({ navigation }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const { exchanges, searching, showEarlier } = useThread();
  const { ask, cancel, pending, isBusy, failure, answeredLate } = useAsk(exchanges);
  const [picking, setPicking] = useState(null);
  const asking = { disabled: offline || isBusy, onAsk: ask, onPick: (firstSubject) => setPicking({ firstSubject }) };
  const hasThread = exchanges !== null && (exchanges.length > 0 || Boolean(pending));
  const earlier = showEarlier && (
    <Button small kind="quiet" label={t('coach.earlier')} busy={searching} onPress={showEarlier} />
  );

  return (
    <Screen
      fixed
      title={t('common.tabs.coach')}
      action={
        <Button
          small
          kind="secondary"
          icon="chart"
          label={t('reports.title')}
          onPress={() => navigation.navigate('Reports')}
        />
      }
      footer={
        <>
          <Trouble offline={offline} failure={failure} />
          {hasThread && !offline && <SuggestionStrip {...asking} />}
          <Composer {...asking} answeredLate={answeredLate} />
        </>
      }
    >
      {exchanges === null && <Waiting />}
      {hasThread && (
        <Thread exchanges={exchanges} pending={pending} asking={asking} onCancel={cancel} earlier={earlier} />
      )}
      {exchanges !== null && !hasThread && (
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.opening}>
          <Text variant="soft">{t('coach.intro')}</Text>
          <MedicalNotice />
          <SuggestionList {...asking} />
          {earlier}
        </ScrollView>
      )}
      {picking && <PickSheet {...picking} {...asking} onClose={() => setPicking(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ opening: { gap: space.md } });
