import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Screen } from '../../../shared/components/index.js';
import { useAccount } from '../../../shared/hooks/index.js';
import { colors } from '../../../shared/theme/index.js';
import { DeleteAccount } from '../components/DeleteAccount.js';
import { SignOut } from '../components/SignOut.js';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { account, address } = useAccount();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  return (
    <Screen leave="back" title={t('settings.account.title')}>
      <Rows>
        <Row icon="person" title={account.email ?? t('account.strip.sample')} detail={address} />
        <Row
          icon="watch"
          title={t('settings.account.watch')}
          detail={t('settings.account.watchDetail')}
          onPress={() => navigation.navigate('WatchLink')}
        />
      </Rows>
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
    </Screen>
  );
}
