import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SUGGESTED } from '#src/core/coach/suggestions.js';
import { Button, Row, Rows, Section } from '#src/shared/components/index.js';
import { space } from '#src/shared/theme/index.js';

const suggestionsIn = (t) =>
  Object.keys(SUGGESTED).map((topic) => ({ topic, question: t(`coach.suggested.${topic}`) }));

export function SuggestionList({ disabled, onAsk, onPick }) {
  const { t } = useTranslation();
  return (
    <Section title={t('coach.suggestions')}>
      <Rows>
        {suggestionsIn(t).map((asked) => (
          <Row key={asked.topic} title={asked.question} disabled={disabled} onPress={() => onAsk(asked)} />
        ))}
        <Row icon="chart" title={t('coach.picker.title')} disabled={disabled} onPress={() => onPick()} />
      </Rows>
    </Section>
  );
}

/** The same questions in one line, for when the thread needs the room. */
export function SuggestionStrip({ disabled, onAsk, onPick }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('coach.suggestions')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {suggestionsIn(t).map((asked) => (
        <Button
          key={asked.topic}
          small
          kind="secondary"
          label={asked.question}
          disabled={disabled}
          onPress={() => onAsk(asked)}
        />
      ))}
      <Button small kind="secondary" label={t('coach.picker.title')} disabled={disabled} onPress={() => onPick()} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  content: { gap: space.sm, paddingHorizontal: space.gutter },
});
