import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touch } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { colors, corners, layout, space } from '#src/shared/theme/index.js';
import { Answer } from './Answer.js';

export function Question({ text, topic }) {
  const { t } = useTranslation();
  return (
    <View style={styles.question}>
      <Text selectable color={colors.ground}>
        {topic ? t(`coach.suggested.${topic}`, { defaultValue: text }) : text}
      </Text>
    </View>
  );
}

/** A question with its answer. */
export const Exchange = memo(function Exchange({ messages, asking, onDelete }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, at } = messages[0].data;
  return (
    <View style={styles.exchange}>
      <View style={layout.stack}>
        {messages.map(({ id, data }) =>
          data.role === 'user' ? <Question key={id} {...data} /> : <Answer key={id} message={data} asking={asking} />,
        )}
      </View>
      <View style={layout.between}>
        <Text variant="caption" style={layout.fill}>
          {t('experiments.pair', { first: format.day(date, 'weekday'), second: format.time(at) })}
        </Text>
        <Touch label={t('coach.remove.action')} onPress={() => onDelete(messages)} style={layout.centre}>
          <Icon name="trash" color={colors.faint} size={18} />
        </Touch>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  exchange: { paddingBottom: space.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: corners.card,
    borderTopRightRadius: corners.small,
    backgroundColor: colors.text,
  },
});
