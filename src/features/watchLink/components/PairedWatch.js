import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay } from '#src/core/days.js';
import { Button, Confirm, Failure, Row, Rows, Text } from '#src/shared/components/index.js';
import { useAccount, useFormat, useSubmit } from '#src/shared/hooks/index.js';
import { colors } from '#src/shared/theme/index.js';

export function PairedWatch({ link: { status, changedAt }, change }) {
  const { t } = useTranslation();
  const { backend } = useAccount();
  const format = useFormat();
  const { busy, error, submit } = useSubmit();
  const send = (call) => submit(() => change(call));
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
      <Failure error={error} />
      <Button
        kind={connected ? 'secondary' : 'primary'}
        label={t(`watchLink.${status}.action`)}
        busy={busy}
        onPress={() => send(connected ? backend.disconnectWatch : backend.reconnectWatch)}
      />
      <Button kind="quiet" accent={colors.bad} label={t('watchLink.remove.action')} onPress={() => setRemoving(true)} />
      {removing && (
        <Confirm
          title={t('watchLink.remove.title')}
          message={t('watchLink.remove.message')}
          action={t('watchLink.remove.action')}
          busy={busy}
          onConfirm={() => send(backend.removeWatch).then(() => setRemoving(false))}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
