import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Text, Touch } from '../../../shared/components/index.js';
import { useAccount, useAttempt } from '../../../shared/hooks/index.js';
import { layout, space } from '../../../shared/theme/index.js';
import { deviceValue } from '../../../storage/deviceStore.js';

// Health access belongs to a device, so the choice to hide the notice does too.
const hidden = deviceValue('manualNoticeHidden');

export const forgetManualNotice = () => hidden.write(null);

/** Says that nothing is measured for the user, and leads to typing and import. */
export function ManualNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { healthStore } = useAccount();
  const attempt = useAttempt();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    attempt(async () => setShown(!(await hidden.read()) && (await healthStore.requestPermission()) !== 'granted'));
  }, [attempt, healthStore]);
  if (!shown) return null;

  function hide() {
    setShown(false);
    attempt(() => hidden.write('yes'));
  }
  const way = (screen, label) => (
    <Button small kind="secondary" label={label} style={styles.way} onPress={() => navigation.navigate(screen)} />
  );
  return (
    <Card>
      <View style={styles.top}>
        <View style={layout.fill}>
          <Text variant="strong">{t('today.manual.title')}</Text>
          <Text variant="caption">{t('today.manual.text')}</Text>
        </View>
        <Touch label={t('today.manual.dismiss')} onPress={hide} style={[layout.centre, styles.close]}>
          <Icon name="close" size={18} />
        </Touch>
      </View>
      <View style={layout.wrap}>
        {way('DataEntry', t('data.entry.title'))}
        {way('Import', t('data.import.title'))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  close: { marginTop: -space.md, marginRight: -space.md },
  way: { flexGrow: 1, flexShrink: 1 },
});
