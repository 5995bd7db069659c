import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Figure, Tag, Text } from '#src/shared/components/index.js';
import { useFormat, useToday } from '#src/shared/hooks/index.js';
import { sourceText } from '#src/shared/i18n/sourceText.js';
import { accents, layout } from '#src/shared/theme/index.js';
import { figureText, targetText } from '../cardText.js';

/** A day's value of a metric, where it came from, and what it is held against. */
export function ReadingCard({ metric, facts, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const reading = facts.readingOf(metric);
  return (
    <Card accent={accents[metric]}>
      <View style={layout.tight}>
        <Tag
          icon={format.icon(metric)}
          accent={accents[metric]}
          label={reading ? sourceText(t, reading.source) : t('common.noData')}
        />
        <Figure variant="display" text={reading && figureText(format, metric, reading.value)} />
        <Text variant="soft">{targetText(t, format, metric, facts.targets[metric]) ?? t('today.detail.outside')}</Text>
        {reading?.partial && facts.day < today && <Text variant="caption">{t('today.detail.partial')}</Text>}
      </View>
      {children}
    </Card>
  );
}
