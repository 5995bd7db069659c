import { useTranslation } from 'react-i18next';
import { MedicalNotice } from './Notice.js';
import { Screen } from './Screen.js';
import { Section } from './Section.js';
import { Text } from './Text.js';

/** A page of text. Under the key `strings` stand its `title`, and each topic with a `<topic>Title`. */
export function Article({ strings, topics }) {
  const { t } = useTranslation();
  return (
    <Screen leave="back" title={t(`${strings}.title`)}>
      {topics.map((topic) => (
        <Section key={topic} title={t(`${strings}.${topic}Title`)}>
          <Text>{t(`${strings}.${topic}`)}</Text>
        </Section>
      ))}
      <MedicalNotice />
    </Screen>
  );
}
