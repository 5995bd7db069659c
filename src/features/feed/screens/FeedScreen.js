import { useTranslation } from 'react-i18next';
import { Screen } from '#src/shared/components/index.js';
import { FeedSetup } from '../components/FeedSetup.js';

export { FeedSetup };

export function FeedScreen() {
  const { t } = useTranslation();
  return (
    <Screen leave="close" title={t('feed.title')}>
      <FeedSetup />
    </Screen>
  );
}
