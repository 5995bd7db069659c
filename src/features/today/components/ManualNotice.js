import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Text, Touch } from '#src/shared/components/index.js';
import { settingWrite, useAccount, useSave, useSetting } from '#src/shared/hooks/index.js';
import { layout, space } from '#src/shared/theme/index.js';

/** Says that nothing is measured for the user, and leads to the ways in for data. */
export function ManualNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { healthStore } = useAccount();
  const save = useSave();
  const [isHidden, feed] = [useSetting('manualNoticeHidden'), useSetting('feed')];
  if (isHidden || feed || healthStore.permission() === 'granted') return null;

  const hide = () => save(settingWrite('manualNoticeHidden', true));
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
        {way('Feed', t('feed.title'))}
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
