import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isStanding } from '#src/core/care/links.js';
import { Button, Failure, LeaveGuard, Screen, Text } from '#src/shared/components/index.js';
import { useAccount, useSubmit } from '#src/shared/hooks/index.js';
import { deviceClock } from '../components/CareClock.js';
import { FetchState } from '../components/FetchedScreen.js';
import { SharePicker } from '../components/SharePicker.js';
import { unlessSample } from '../components/unlessSample.js';
import { useCareData } from '../hooks/useCareData.js';

function ChangeSharing({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const { backend, pending } = useAccount();
  const fetched = useCareData(backend.careLinks);
  const { busy, error, submit } = useSubmit();
  const [changed, setChanged] = useState(null);
  const link = fetched.data?.asMember.find((own) => own.id === params.id && isStanding(own));

  async function save() {
    await backend.changeSharing(link.id, { metrics: changed, ...deviceClock() });
    pending.refresh();
    navigation.popTo('Sharing');
  }

  const footer = link && (
    <>
      <Failure error={error} />
      <Button label={t('common.save')} disabled={!changed} busy={busy} onPress={() => submit(save)} />
    </>
  );
  return (
    <Screen leave="back" title={t('family.answer.choose')} footer={footer}>
      <FetchState fetched={fetched} offlineText={t('family.sharing.offline')} />
      {fetched.data && !link && <Text variant="soft">{t('family.member.ended')}</Text>}
      {link && (
        <>
          <Text variant="strong">{link.carerEmail}</Text>
          <Text variant="soft">{t('family.sharing.changeText')}</Text>
          <SharePicker chosen={changed ?? Object.keys(link.shared)} onChange={setChanged} />
        </>
      )}
      <LeaveGuard unsaved={Boolean(link && changed)} />
    </Screen>
  );
}

export const ChangeSharingScreen = unlessSample(ChangeSharing, 'back');
