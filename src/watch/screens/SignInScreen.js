import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Key } from '../components/Key.js';
import { Message } from '../components/Message.js';
import { keeper } from '../deviceLink.js';
import { useLink } from '../hooks/useLink.js';

// In the app's own font a code of wide letters would not fit.
const FIXED_WIDTH = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

function PairingCode() {
  const { t } = useTranslation();
  const code = useLink('code');
  const problem = useLink('problem');
  useEffect(() => keeper.keepCode(), []);
  const title = t('watch.signIn.title');
  // Without the server there is no telling whether the code still holds.
  if (problem) return <Message title={title} text={t('watch.signIn.noServer')} />;
  return (
    <Message
      title={title}
      figure={code}
      figureStyle={FIXED_WIDTH}
      text={t(code ? 'watch.signIn.enterCode' : 'watch.signIn.gettingCode')}
    />
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const [pairingAnew, setPairingAnew] = useState(false);
  if (useLink('status') !== 'disconnected' || pairingAnew) return <PairingCode />;
  return (
    <Message title={t('watch.signIn.title')} text={t('watch.signIn.reconnect')}>
      <Key text={t('watch.signIn.useCode')} onPress={() => setPairingAnew(true)} />
    </Message>
  );
}
