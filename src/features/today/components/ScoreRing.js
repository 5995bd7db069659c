import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NO_VALUE, Ring, Text } from '../../../shared/components/index.js';
import { useFormat } from '../../../shared/hooks/index.js';
import { colors, space } from '../../../shared/theme/index.js';

const ROOMY_SIZE = 140;

export const spokenScore = (t, total) => (total === null ? t('today.score.none') : t('today.score.spoken', { total }));

export function ScoreRing({ total, size, label }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Ring share={(total ?? 0) / 100} accent={colors.brand} size={size} label={label}>
      <Text variant={size < ROOMY_SIZE ? 'title' : 'display'} color={total === null ? colors.faint : colors.text}>
        {total === null ? NO_VALUE : format.number(total)}
      </Text>
      <Text variant="caption" centred maxFontSizeMultiplier={1.2} style={styles.caption}>
        {t('today.score.title')}
      </Text>
    </Ring>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: -space.xs, maxWidth: '66%' } });
