import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay } from '../../../core/days.js';
import { Button, Confirm, Notice, Row, Rows, Text } from '../../../shared/components/index.js';
import { useAccount, useFormat } from '../../../shared/hooks/index.js';
import { colors } from '../../../shared/theme/index.js';

export function PairedWatch({ link: { status, changedAt }, busy, errorText, change }) {
  const { t } = useTranslation();
  const { backend } = useAccount();
  const format = useFormat();
  const [removing, setRemoving] = useState(false);
  const connected = status === 'connected';
  return (
    <>
      <Rows role="status">
        <Row
          icon="watch"
          accent={connected ? colors.good : colors.caution}
          title={t(`watchLink.${status}.title`)}
          detail={t('watchLink.since', { day: format.day(localDay(changedAt)), time: format.time(changedAt) })}
        />
      </Rows>
      <Text variant="soft">{t(`watchLink.${status}.text`)}</Text>
      {errorText && <Notice tone="bad" text={errorText} />}
      {/* Each action keeps its own place, so that a double tap on Disconnect cannot land on Reconnect. */}
      <Button
        kind="secondary"
        label={t('watchLink.connected.action')}
        disabled={!connected}
        busy={busy && connected}
        onPress={() => change(backend.disconnectWatch)}
      />
      {!connected && (
        <Button label={t('watchLink.disconnected.action')} busy={busy} onPress={() => change(backend.reconnectWatch)} />
      )}
      <Button kind="quiet" accent={colors.bad} label={t('watchLink.remove.action')} onPress={() => setRemoving(true)} />
      {removing && (
        <Confirm
          title={t('watchLink.remove.title')}
          message={t('watchLink.remove.message')}
          action={t('watchLink.remove.action')}
          busy={busy}
          onConfirm={() => change(backend.removeWatch).then(() => setRemoving(false))}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
