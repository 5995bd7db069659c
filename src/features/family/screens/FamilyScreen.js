import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Button, Row, Rows, Section } from '#src/shared/components/index.js';
import { useAccount, useOpenInTab } from '#src/shared/hooks/index.js';
import { CodeSheet } from '../components/CodeSheet.js';
import { FetchedScreen } from '../components/FetchedScreen.js';
import { MemberCard } from '../components/MemberCard.js';
import { SentInvites } from '../components/SentInvites.js';
import { unlessSample } from '../components/unlessSample.js';
import { useCareData } from '../hooks/useCareData.js';

const UNACCEPTED = ['invited', 'paused', 'declined', 'expired'];

async function loadFamily(backend) {
  const [{ members }, { asCarer }] = await Promise.all([backend.careMembers(), backend.careLinks()]);
  return { members, invites: asCarer.filter(({ status }) => UNACCEPTED.includes(status)) };
}

function Family({ navigation }) {
  const { t } = useTranslation();
  const { backend } = useAccount();
  const openInTab = useOpenInTab();
  const fetched = useCareData(useCallback(() => loadFamily(backend), [backend]));
  const [typing, setTyping] = useState(false);
  const [typed, setTyped] = useState('');
  const { members, invites } = fetched.data ?? {};
  const followsNobody = members?.length === 0 && !invites.some(({ status }) => status === 'paused');

  function openInvite(code) {
    setTyping(false);
    navigation.navigate('Invitation', { code });
  }

  return (
    <FetchedScreen
      fetched={fetched}
      overline={t('family.tagline')}
      title={t('common.tabs.family')}
      offlineText={t('family.offline')}
      footer={<Button icon="plus" label={t('family.invite.title')} onPress={() => navigation.navigate('Invite')} />}
    >
      {followsNobody && <Blank icon="family" title={t('family.empty.title')} text={t('family.empty.text')} />}
      {members?.map((member) => (
        <MemberCard key={member.id} member={member} onPress={() => navigation.navigate('Member', { id: member.id })} />
      ))}
      {invites?.length > 0 && <SentInvites invites={invites} onChanged={fetched.refresh} />}
      {(fetched.data || fetched.error) && (
        <Section title={t('family.ownData')}>
          <Rows>
            <Row icon="edit" title={t('family.code.title')} onPress={() => setTyping(true)} />
            <Row icon="lock" title={t('family.sharing.title')} onPress={() => openInTab('Settings', 'Sharing')} />
          </Rows>
        </Section>
      )}
      {typing && (
        <CodeSheet text={typed} onChangeText={setTyped} onCode={openInvite} onClose={() => setTyping(false)} />
      )}
    </FetchedScreen>
  );
}

export const FamilyScreen = unlessSample(Family);
