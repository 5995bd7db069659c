import { useTranslation } from 'react-i18next';
import { LanguageList, Screen, Text } from '#src/shared/components/index.js';
import { settingWrite, useSave } from '#src/shared/hooks/index.js';

// The shell follows the setting, on this device and the account's others.
export function LanguageScreen() {
  const { t } = useTranslation();
  const save = useSave();
  return (
    <Screen leave="back" title={t('account.language')}>
      <LanguageList onChoose={(language) => save(settingWrite('locale', language))} />
      <Text variant="caption">{t('settings.translated')}</Text>
    </Screen>
  );
}
