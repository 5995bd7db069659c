import { useState } from 'react';
import { View } from 'react-native';
import { isStanding } from '#src/core/care/links.js';
import { SHAREABLE } from '#src/core/care/shareable.js';
import { Blank, Button, Card, Notice, Tag, Text } from '#src/shared/components/index.js';
import { useAccount } from '#src/shared/hooks/index.js';
import { layout } from '#src/shared/theme/index.js';
import { EndLink } from '../components/EndLink.js';
import { FetchedScreen } from '../components/FetchedScreen.js';
import { lookOf } from '../components/sharedData.js';
import { unlessSample } from '../components/unlessSample.js';
import { useCareData } from '../hooks/useCareData.js';
import { useCareWording } from '../hooks/useCareWording.js';

const GROW = { flexGrow: 1 };

function CarerCard({ link: { carerEmail: name, status, shared, acceptedAt }, onChange, onRevoke }) {
  const { t, moment, nameOf } = useCareWording();
  const paused = status === 'paused';
  const choices = SHAREABLE.filter((choice) => shared[choice]);
  const action = (label) => ({ small: true, style: GROW, label, spoken: t('family.sharing.spoken', { label, name }) });
  return (
    <Card>
      <View>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{t('family.sharing.since', moment(acceptedAt))}</Text>
      </View>
      {paused ? (
        <Notice tone="caution" text={t('family.sharing.paused')} />
      ) : (
        <View style={layout.wrap}>
          {choices.map((choice) => (
            <Tag key={choice} {...lookOf(choice)} label={nameOf(choice)} />
          ))}
          {choices.length === 0 && <Text variant="soft">{t('family.sharesNothing')}</Text>}
        </View>
      )}
      <View style={layout.wrap}>
        <Button
          kind="secondary"
          {...action(t(paused ? 'family.sharing.resume' : 'family.sharing.change'))}
          onPress={onChange}
        />
        <Button kind="danger" {...action(t('family.revoke.action'))} onPress={onRevoke} />
      </View>
    </Card>
  );
}

function Sharing({ navigation }) {
  const { t } = useCareWording();
  const { backend, pending } = useAccount();
  const fetched = useCareData(backend.careLinks);
  const [revoking, setRevoking] = useState(null);
  const links = fetched.data?.asMember.filter(isStanding);
  const refresh = () => Promise.all([fetched.refresh(), pending.refresh()]);
  return (
    <FetchedScreen
      fetched={fetched}
      leave="back"
      title={t('family.sharing.title')}
      offlineText={t('family.sharing.offline')}
    >
      {links?.length === 0 && (
        <Blank icon="lock" title={t('family.sharing.empty')} text={t('family.sharing.emptyText')} />
      )}
      {links?.some(({ status }) => status === 'active') && <Text variant="soft">{t('family.sharing.text')}</Text>}
      {links?.map((link) => (
        <CarerCard
          key={link.id}
          link={link}
          onChange={() => navigation.navigate('ChangeSharing', { id: link.id })}
          onRevoke={() => setRevoking({ id: link.id, name: link.carerEmail })}
        />
      ))}
      {revoking && <EndLink kind="revoke" {...revoking} onEnded={refresh} onClose={() => setRevoking(null)} />}
    </FetchedScreen>
  );
}

export const SharingScreen = unlessSample(Sharing, 'back');
