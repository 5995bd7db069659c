import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ALIAS_LENGTH } from '#src/core/care/shareable.js';
import { Button, Failure, Field, LeaveGuard, Screen, Section, Text } from '#src/shared/components/index.js';
import { useAccount, useSubmit } from '#src/shared/hooks/index.js';
import { InviteReady } from '../components/InviteReady.js';
import { SharePicker } from '../components/SharePicker.js';
import { unlessSample } from '../components/unlessSample.js';

const USUAL_REQUEST = ['score', 'alert', 'steps', 'sleep'];

function Invite({ navigation }) {
  const { t } = useTranslation();
  const { backend } = useAccount();
  const { busy, error, submit } = useSubmit();
  const [typed, setTyped] = useState('');
  const [metrics, setMetrics] = useState(USUAL_REQUEST);
  const [invite, setInvite] = useState(null);
  const alias = typed.replace(/\s+/g, ' ').trim();

  if (invite) return <InviteReady invite={invite} name={alias} onDone={() => navigation.goBack()} />;

  const missing = (!alias && t('family.invite.noAlias')) || (metrics.length === 0 && t('family.invite.noMetrics'));
  const create = () => submit(async () => setInvite(await backend.createInvite({ alias, metrics })));
  const footer = (
    <>
      <Failure error={error} />
      {missing ? (
        <Text variant="caption" centred>
          {missing}
        </Text>
      ) : null}
      <Button label={t('family.invite.create')} disabled={Boolean(missing)} busy={busy} onPress={create} />
    </>
  );
  return (
    <Screen leave="back" title={t('family.invite.title')} footer={footer}>
      <Field
        label={t('family.invite.alias')}
        hint={t('family.invite.aliasHint')}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={ALIAS_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <Section title={t('family.invite.ask')}>
        <Text variant="soft">{t('family.invite.askText')}</Text>
        <SharePicker chosen={metrics} onChange={setMetrics} />
      </Section>
      <LeaveGuard unsaved={alias !== ''} />
    </Screen>
  );
}

export const InviteScreen = unlessSample(Invite, 'back');
