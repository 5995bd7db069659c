import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, Text, useToast } from '../../../shared/components/index.js';
import { colors } from '../../../shared/theme/index.js';

export function RecoveryCodeScreen({ code, onSaved }) {
  const { t } = useTranslation();
  const toast = useToast();
  const copy = async () => (await setStringAsync(code)) && toast({ text: t('common.copied') });
  return (
    <Screen
      title={t('account.recovery.title')}
      footer={<Button label={t('account.recovery.saved')} onPress={onSaved} />}
    >
      <Text variant="soft">{t('account.recovery.text')}</Text>
      <Card accent={colors.brand}>
        <Text variant="overline">{t('account.recoveryCode')}</Text>
        <Text variant="heading" selectable testID="recovery-code">
          {code}
        </Text>
        <Button small kind="secondary" label={t('common.copy')} onPress={copy} />
      </Card>
    </Screen>
  );
}
