import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#src/core/records/limits.js';
import { Button, Screen, Text, useToast } from '#src/shared/components/index.js';
import { useAccount } from '#src/shared/hooks/index.js';
import { PasswordField } from '../components/PasswordField.js';
import { useSecret } from '../hooks/useSecret.js';

export function PasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { backend } = useAccount();
  const toast = useToast();
  const [newPassword, setNewPassword] = useState('');
  const [tried, setTried] = useState(false);
  const isShort = newPassword.length < LIMITS.passwordMin;

  const { busy, submit, field } = useSecret('password', async (password) => {
    setTried(true);
    if (isShort) return;
    await backend.changePassword({ password, newPassword });
    toast({ text: t('account.change.done') });
    navigation.popTo('Account');
  });

  return (
    <Screen
      leave="back"
      title={t('account.change.title')}
      footer={<Button label={t('account.reset')} busy={busy} onPress={submit} />}
    >
      <Text variant="soft">{t('account.change.text')}</Text>
      <PasswordField label={t('account.change.current')} {...field} />
      <PasswordField
        isNew
        label={t('account.newPassword')}
        value={newPassword}
        error={tried && isShort && t('account.problems.shortPassword', { min: LIMITS.passwordMin })}
        onChangeText={setNewPassword}
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
