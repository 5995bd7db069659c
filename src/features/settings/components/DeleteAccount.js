import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../core/records/limits.js';
import { Confirm, Field } from '../../../shared/components/index.js';
import { useAccount, useErrorText, useSession } from '../../../shared/hooks/index.js';

export function DeleteAccount({ onClose }) {
  const { t } = useTranslation();
  const { backend } = useAccount();
  const { end } = useSession();
  const errorText = useErrorText();
  const [password, setPassword] = useState('');
  const [{ busy, error }, setProgress] = useState({});

  async function remove() {
    if (!password) return setProgress({ error: t('account.problems.password') });
    setProgress({ busy: true });
    return backend.deleteAccount({ password }).then(
      () => end(),
      (failure) => setProgress({ error: errorText(failure) }),
    );
  }

  return (
    <Confirm
      title={t('settings.delete.title')}
      message={t('settings.delete.text')}
      action={t('settings.delete.confirm')}
      busy={busy}
      onConfirm={remove}
      onClose={onClose}
    >
      <Field
        label={t('account.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        maxLength={LIMITS.passwordMax}
        value={password}
        error={error}
        onChangeText={setPassword}
      />
    </Confirm>
  );
}
