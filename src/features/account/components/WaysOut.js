import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows } from '#src/shared/components/index.js';
import { useAccount } from '#src/shared/hooks/index.js';
import { colors } from '#src/shared/theme/index.js';
import { DeleteAccount } from './DeleteAccount.js';
import { SignOut } from './SignOut.js';

export function WaysOut() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  return (
    <>
      <Rows>
        <Row icon="close" title={t('settings.signOut.action')} trailing={null} onPress={() => setAsking('signOut')} />
        {!account.sample && (
          <Row
            icon="trash"
            accent={colors.bad}
            title={t('settings.delete.action')}
            trailing={null}
            onPress={() => setAsking('delete')}
          />
        )}
      </Rows>
      {asking === 'signOut' && <SignOut onClose={close} />}
      {asking === 'delete' && <DeleteAccount onClose={close} />}
    </>
  );
}
