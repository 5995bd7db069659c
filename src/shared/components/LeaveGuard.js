import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from './Sheet.js';

/**
 * Asks before going back while `unsaved` is true. Moving on with `popTo` or `replace`, as after a save, is free.
 * A form in steps gives `onBack`, which then takes the place of going back.
 */
export function LeaveGuard({ unsaved, onBack = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  usePreventRemove(unsaved || onBack !== null, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? (onBack ?? setHeld)(action) : navigation.dispatch(action),
  );
  if (!held) return null;
  return (
    <Confirm
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      action={t('common.leave.action')}
      onConfirm={() => navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
