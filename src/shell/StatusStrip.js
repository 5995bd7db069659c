// The line above every screen that marks the sample account, or says what needs patience or attention.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AboveToasts, Button, Icon, Text, Touch } from '#src/shared/components/index.js';
import {
  useAccount,
  useIsOffline,
  usePending,
  useSession,
  useStoreStatus,
  useSyncProblem,
} from '#src/shared/hooks/index.js';
import { colors, layout, space, tint } from '#src/shared/theme/index.js';
import { navigationRef } from './Navigation.js';

const TO_SHARING = [
  'Tabs',
  { screen: 'Settings', params: { screen: 'Sharing', initial: false, pop: true } },
  { pop: true },
];

const TROUBLES = { unreachable: 'offline', storage_failed: 'storage', quota_exceeded: 'noRoom', server_full: 'noRoom' };

function Line({ icon = 'warning', color = colors.caution, label, to }) {
  return (
    <Touch label={label} onPress={() => navigationRef.current?.navigate(...to)} style={[layout.row, styles.strip]}>
      <Icon name={icon} color={color} size={18} />
      <Text variant="label" color={color} style={layout.fill}>
        {label}
      </Text>
    </Touch>
  );
}

function SampleStrip() {
  const { t } = useTranslation();
  const { end } = useSession();
  return (
    <View style={[layout.row, styles.strip, styles.sample]}>
      <Text variant="label" color={colors.caution} style={layout.fill}>
        {t('account.strip.sample')}
      </Text>
      <Button small kind="quiet" accent={colors.text} label={t('account.strip.leaveSample')} onPress={() => end()} />
    </View>
  );
}

function SyncStrip() {
  const { t } = useTranslation();
  const problem = useSyncProblem();
  const parked = useStoreStatus('parked');
  const damaged = useStoreStatus('damaged');
  const trouble = TROUBLES[problem] ?? (problem && 'attention');
  const kind = parked + damaged.length > 0 ? 'attention' : trouble;
  if (!kind) return null;
  const look = kind === 'offline' && { icon: 'offline', color: colors.soft };
  return <Line label={t(`account.strip.${kind}`)} to={['Sync']} {...look} />;
}

function PendingStrip() {
  const { t } = useTranslation();
  const sharing = usePending('sharing');
  const recoveryCode = usePending('recoveryCode');
  // Both need the server.
  if (useIsOffline()) return null;
  if (sharing) return <Line icon="family" label={t('account.strip.sharing')} to={TO_SHARING} />;
  return recoveryCode && <Line icon="lock" label={t('account.strip.recoveryCode')} to={['RecoveryCode']} />;
}

export function StatusStrip() {
  const { account } = useAccount();
  return (
    <AboveToasts role="banner">
      {account.sample && <SampleStrip />}
      <SyncStrip />
      <PendingStrip />
    </AboveToasts>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.gutter, paddingRight: space.sm, backgroundColor: colors.raised },
  sample: { backgroundColor: tint(colors.caution, 0.13) },
});
