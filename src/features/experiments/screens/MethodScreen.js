import { useTranslation } from 'react-i18next';
import { MedicalNotice, Screen, Section, Text } from '../../../shared/components/index.js';

const TOPICS = ['windows', 'validDays', 'verdict', 'sureness', 'limits'];

export function MethodScreen() {
  const { t } = useTranslation();
  return (
    <Screen leave="back" title={t('experiments.method.title')}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`experiments.method.${topic}Title`)}>
          <Text>{t(`experiments.method.${topic}`)}</Text>
        </Section>
      ))}
      <MedicalNotice />
    </Screen>
  );
}
