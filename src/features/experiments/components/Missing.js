import { useTranslation } from 'react-i18next';
import { Screen, Text } from '#src/shared/components/index.js';

/** For an address whose experiment was deleted or is another account's. */
export function Missing() {
  const { t } = useTranslation();
  return (
    <Screen leave="back" title={t('common.tabs.experiments')}>
      <Text variant="soft">{t('errors.not_found')}</Text>
    </Screen>
  );
}
