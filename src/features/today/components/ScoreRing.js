import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NO_VALUE, Ring, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { colors, layout, space } from '#src/shared/theme/index.js';

const ROOMY_SIZE = 140;

export const spokenScore = (t, total) => (total === null ? t('today.score.none') : t('today.score.spoken', { total }));

export function ScoreRing({ total, size, label }) {
  const { t } = useTranslation();
  const format = useFormat();
  const roomy = size >= ROOMY_SIZE;
  const caption = (
    <Text variant="caption" centred maxFontSizeMultiplier={1.2} style={roomy && styles.inside}>
      {t('today.score.title')}
    </Text>
  );
  return (
    <View style={[layout.tight, { width: size }]}>
      <Ring share={(total ?? 0) / 100} accent={colors.brand} size={size} label={label}>
        <Text variant={roomy ? 'display' : 'title'} color={total === null ? colors.faint : colors.text}>
          {total === null ? NO_VALUE : format.number(total)}
        </Text>
        {roomy && caption}
      </Ring>
      {!roomy && caption}
    </View>
  );
}

const styles = StyleSheet.create({ inside: { marginTop: -space.xs, maxWidth: '66%' } });
