import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Crashed, ErrorBoundary } from '#src/shared/components/ErrorBoundary.js';
import { ToastProvider } from '#src/shared/components/Toast.js';
import { KeyboardRoot } from '#src/shared/components/keyboard.js';
import { AccountContext, SessionContext } from '#src/shared/hooks/useAccount.js';
import { phoneStrings } from '#src/shared/i18n/phoneStrings.js';
import { startI18n } from '#src/shared/i18n/startI18n.js';
import { loadFonts } from '#src/shared/theme/fonts.js';
import { colors } from '#src/shared/theme/index.js';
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
