import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Crashed, ErrorBoundary } from '../shared/components/ErrorBoundary.js';
import { ToastProvider } from '../shared/components/Toast.js';
import { KeyboardRoot } from '../shared/components/keyboard';
import { AccountContext, SessionContext } from '../shared/hooks/useAccount.js';
import { phoneStrings } from '../shared/i18n/phoneStrings.js';
import { startI18n } from '../shared/i18n/startI18n.js';
import { loadFonts } from '../shared/theme/fonts';
import { colors } from '../shared/theme/index.js';
import { SignedIn } from './SignedIn.js';
import { Welcome } from './later.js';
import { keepAppOffline } from './offlineApp';
import { createSessionKeeper } from './sessionKeeper.js';
import { useSettled } from './warmUp.js';

const keeper = createSessionKeeper();
const launch = Promise.all([startI18n(phoneStrings), loadFonts()]).then(keeper.resume);

function OfflineKeeper() {
  const settled = useSettled();
  useEffect(() => {
    if (settled) keepAppOffline();
  }, [settled]);
  return null;
}

function Session() {
  const { ready, opened, farewell, orphans } = useSyncExternalStore(keeper.subscribe, keeper.state);
  const session = useMemo(
    () => ({ begin: keeper.begin, end: keeper.end, eraseKept: keeper.eraseKept, farewell, orphans }),
    [farewell, orphans],
  );
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    launch.catch(() => setFailed(true));
  }, []);

  if (!ready) return failed && <Crashed onRetry={keeper.resume} />;
  return (
    <SessionContext value={session}>
      <AccountContext value={opened}>{opened ? <SignedIn key={opened.account.id} /> : <Welcome />}</AccountContext>
      <OfflineKeeper />
    </SessionContext>
  );
}

function Frame({ children }) {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.frame, { paddingTop: top }]}>{children}</View>;
}

export function App() {
  return (
    <SafeAreaProvider>
      <KeyboardRoot>
        <StatusBar style="light" />
        <Frame>
          <ErrorBoundary>
            <ToastProvider>
              <Session />
            </ToastProvider>
          </ErrorBoundary>
        </Frame>
      </KeyboardRoot>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.ground } });
