import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { localDay } from '#src/core/days.js';
import { LANGUAGES } from '#src/core/languages.js';
import { createBackend } from '#src/services/backend/client.js';
import {
  Button,
  Choices,
  Icon,
  LanguageList,
  MedicalNotice,
  Notice,
  Screen,
  Sheet,
  Text,
} from '#src/shared/components/index.js';
import { useAttempt, useSession } from '#src/shared/hooks/index.js';
import { showLanguage } from '#src/shared/i18n/startI18n.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { CredentialsForm } from '../components/CredentialsForm.js';
import { NewCode } from '../components/NewCode.js';
import { OpenedInvite } from '../components/OpenedInvite.js';
import { Orphan } from '../components/Orphan.js';

const FAREWELLS = { ended: 'account.expired', exists: 'account.forgotten', deleted: 'account.deleted' };

function LanguageButton() {
  const { t, i18n } = useTranslation();
  const attempt = useAttempt();
  const [open, setOpen] = useState(false);
  const name = LANGUAGES[i18n.language];
  const choose = (language) => attempt(() => showLanguage(language)).then(() => setOpen(false));
  return (
    <>
      <Button
        small
        kind="secondary"
        icon="globe"
        label={name}
        spoken={`${t('account.language')}: ${name}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('account.language')} onClose={() => setOpen(false)}>
          <LanguageList onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { begin, farewell, orphans } = useSession();
  const attempt = useAttempt();
  const [mode, setMode] = useState(['ended', 'exists'].includes(farewell) ? 'signIn' : 'signUp');
  const [created, setCreated] = useState(null);
  const [opening, setOpening] = useState(false);

  const enter = ({ address, token, account }) => begin({ address, token, account });
  async function openSample() {
    setOpening(true);
    await attempt(() => begin({ account: { id: 'sample', sample: true }, madeOn: localDay() }));
    setOpening(false);
  }

  async function enterWithCode() {
    // If this does not arrive, the app asks for the code once more.
    await createBackend(created)
      .confirmRecoveryCode({ recoveryCode: created.recoveryCode })
      .catch(() => {});
    await enter(created);
  }

  if (created) return <NewCode code={created.recoveryCode} onSaved={enterWithCode} />;

  const resetting = mode === 'reset';
  const masthead = (
    <View style={layout.between}>
      <View style={[layout.row, layout.fill]}>
        <Icon name="experiment" color={colors.brand} size={26} />
        <Text variant="overline" color={colors.brand} style={layout.fill}>
          {t('common.appName')}
        </Text>
      </View>
      <LanguageButton />
    </View>
  );
  return (
    <Screen masthead={masthead} title={t(resetting ? 'account.resetTitle' : 'account.headline')}>
      <OpenedInvite />
      <Text variant="soft">{t(resetting ? 'account.resetText' : 'account.pitch')}</Text>
      {FAREWELLS[farewell] && <Notice tone="caution" text={t(FAREWELLS[farewell])} />}
      {orphans.map((account) => (
        <Orphan key={account.id} account={account} />
      ))}
      {!resetting && (
        <Choices
          even
          label={t('account.modes')}
          options={['signUp', 'signIn'].map((value) => ({ value, label: t(`account.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      <CredentialsForm mode={mode} onAccepted={(reply) => (reply.recoveryCode ? setCreated(reply) : enter(reply))} />
      {mode === 'signIn' && <Button small kind="quiet" label={t('account.forgot')} onPress={() => setMode('reset')} />}
      {resetting ? (
        <Button small kind="quiet" label={t('account.backToSignIn')} onPress={() => setMode('signIn')} />
      ) : (
        <Button kind="secondary" label={t('account.sample')} busy={opening} onPress={openSample} />
      )}
      <MedicalNotice />
    </Screen>
  );
}
