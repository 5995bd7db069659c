import { useTranslation } from 'react-i18next';
import { Row, Rows, Screen } from '#src/shared/components/index.js';
import { useAccount } from '#src/shared/hooks/index.js';
import { WaysOut } from '../components/WaysOut.js';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { account, address } = useAccount();
  const to = (screen) => ({ onPress: () => navigation.navigate(screen) });
  return (
    <Screen leave="back" title={t('settings.account.title')}>
      <Rows>
        <Row icon="person" title={account.email ?? t('account.strip.sample')} detail={address} />
        <Row
          icon="watch"
          title={t('settings.account.watch')}
          detail={t('settings.account.watchDetail')}
          {...to('WatchLink')}
        />
      </Rows>
      {!account.sample && (
        <Rows>
          <Row icon="lock" title={t('account.change.title')} {...to('Password')} />
          <Row icon="repeat" title={t('account.recovery.new')} {...to('RecoveryCode')} />
        </Rows>
      )}
      <WaysOut />
    </Screen>
  );
}
