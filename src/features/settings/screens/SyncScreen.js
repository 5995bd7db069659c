import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay } from '#src/core/days.js';
import { recordKey } from '#src/storage/shelves.js';
import { Button, Confirm, Notice, Row, Rows, Screen, Section } from '#src/shared/components/index.js';
import {
  useAccount,
  useAttempt,
  useErrorText,
  useFormat,
  useStoreStatus,
  useSyncProblem,
} from '#src/shared/hooks/index.js';

const PARKED_SHOWN = 20;

const isCopyKey = (key) => key.startsWith('shelf/');

function Parked() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const format = useFormat();
  const attempt = useAttempt();
  const count = useStoreStatus('parked');
  const [discarding, setDiscarding] = useState(false);
  const clear = (retry) => attempt(() => store.clearParked({ retry })).then(() => setDiscarding(false));
  if (count === 0) return null;
  return (
    <Section title={t('account.sync.parkedTitle')}>
      <Notice tone="caution" text={t('account.sync.parked', { count })}>
        <Button small kind="secondary" label={t('common.retry')} onPress={() => clear(true)} />
        <Button small kind="danger" label={t('account.sync.discard')} onPress={() => setDiscarding(true)} />
      </Notice>
      <Rows>
        {store
          .parkedRecords()
          .slice(0, PARKED_SHOWN)
          .map((record) => (
            <Row
              key={recordKey(record) + record.updatedAt}
              title={t(`account.sync.types.${record.type}`)}
              value={format.day(localDay(record.updatedAt))}
            />
          ))}
      </Rows>
      {discarding && (
        <Confirm
          title={t('account.sync.discardTitle')}
          message={t('account.sync.discardText')}
          action={t('account.sync.discard')}
          onConfirm={() => clear(false)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Section>
  );
}

function Damaged() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const attempt = useAttempt();
  const damaged = useStoreStatus('damaged');
  if (damaged.length === 0) return null;
  const onlyCopies = damaged.every(isCopyKey);
  return (
    <Section title={t('account.sync.damagedTitle')}>
      <Notice tone="caution" text={t(onlyCopies ? 'account.sync.damagedCopy' : 'account.sync.damagedQueue')}>
        <Button small kind="secondary" label={t('account.sync.dismiss')} onPress={() => attempt(store.clearDamaged)} />
      </Notice>
    </Section>
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const errorText = useErrorText();
  const problem = useSyncProblem();
  const count = useStoreStatus('unsent');
  const owesCopy = useStoreStatus('owesCopy');
  const parked = useStoreStatus('parked');
  const onlyCopies = useStoreStatus('damaged').every(isCopyKey);
  const allSent = count + parked === 0 && !owesCopy && onlyCopies;
  return (
    <Screen
      leave="close"
      title={t('account.sync.title')}
      footer={<Button label={t('account.sync.now')} onPress={sync.run} />}
    >
      {problem && <Notice tone="caution" text={errorText(problem)} />}
      {owesCopy && <Notice text={t('account.sync.owesCopy')} />}
      {count > 0 && <Notice text={t('account.sync.unsent', { count })} />}
      {allSent && <Notice tone="good" text={t('account.sync.upToDate')} />}
      <Parked />
      <Damaged />
    </Screen>
  );
}
