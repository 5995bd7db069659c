import { useTranslation } from 'react-i18next';
import { Confirm } from '#src/shared/components/index.js';
import { useAccount, useSession } from '#src/shared/hooks/index.js';
import { useSecret } from '../hooks/useSecret.js';
import { PasswordField } from './PasswordField.js';

export function DeleteAccount({ onClose }) {
  const { t } = useTranslation();
  const { backend, pending } = useAccount();
  const { end } = useSession();
  const { busy, submit, field } = useSecret('password', async (password) => {
    try {
      await backend.deleteAccount({ password });
    } catch (failure) {
      // If only the reply was lost, any call now finds the account gone.
      pending.refresh();
      throw failure;
    }
    await end({ farewell: 'deleted' });
  });

  return (
    <Confirm
      title={t('settings.delete.title')}
      message={t('settings.delete.text')}
      action={t('settings.delete.confirm')}
      busy={busy}
      onConfirm={submit}
      onClose={onClose}
    >
      <PasswordField {...field} />
    </Confirm>
  );
}
