import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Screen, Section, Text, useToast } from '#src/shared/components/index.js';
import { useAccount, usePending } from '#src/shared/hooks/index.js';
import { NewCode } from '../components/NewCode.js';
import { PasswordField } from '../components/PasswordField.js';
import { useSecret } from '../hooks/useSecret.js';

function OwnCode({ onConfirm }) {
  const { t } = useTranslation();
  const { busy, submit, field } = useSecret('recoveryCode', onConfirm);
  return (
    <Section title={t('account.recovery.have')}>
      <Field
        label={t('account.recoveryCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...field}
      />
      <Button kind="secondary" label={t('account.recovery.check')} busy={busy} onPress={submit} />
    </Section>
  );
}

export function RecoveryCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const { backend, pending } = useAccount();
  const toast = useToast();
  const isAsked = usePending('recoveryCode');
  const [code, setCode] = useState(null);

  const { busy, submit, field } = useSecret('password', async (password) => {
    // Even without a reply the old code may have ended, and then the app must ask.
    const { recoveryCode } = await backend.newRecoveryCode({ password }).finally(pending.refresh);
    setCode(recoveryCode);
  });

  async function confirm(recoveryCode) {
    await backend.confirmRecoveryCode({ recoveryCode });
    await pending.refresh();
    toast({ text: t('account.recovery.confirmed') });
    navigation.goBack();
  }

  if (code) return <NewCode code={code} leave="close" onSaved={() => confirm(code)} />;
  return (
    <Screen leave="close" title={t('account.recoveryCode')}>
      <Text variant="soft">{t('account.recovery.newText')}</Text>
      <PasswordField {...field} />
      <Button label={t('account.recovery.new')} busy={busy} onPress={submit} />
      {isAsked && <OwnCode onConfirm={confirm} />}
    </Screen>
  );
}
