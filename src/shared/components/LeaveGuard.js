import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from './Sheet.js';

/** Asks before going back while `unsaved` is true. Moving on with `popTo` or `replace`, as after a save, is free. */
export function LeaveGuard({ unsaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? setHeld(action) : navigation.dispatch(action),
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
