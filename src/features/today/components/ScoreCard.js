import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MIN_COMPONENTS } from '#src/core/score.js';
import { Card, NO_VALUE, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { accents, colors, corners, layout, space, useFontScale } from '#src/shared/theme/index.js';
import { ScoreRing, spokenScore } from './ScoreRing.js';

// The ring takes the width that the gutters and the breakdown leave.
const RING_SIZES = { least: 104, most: 180, beside: 234 };
const BREAKDOWN_WIDTH = 112;

/** The ring, the points of each component, and what is missing while there is no score. */
export function ScoreCard({ score: { total, components }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const parts = Object.entries(components).map(([metric, exact]) => ({
    metric,
    name: t(`metrics.${metric}`),
    points: exact === null ? null : format.number(exact),
  }));
  const known = parts.filter(({ points }) => points !== null);
  const missing = format.list(parts.filter(({ points }) => points === null).map(({ name }) => name));
  const needs = total === null && t('today.score.needs', { count: MIN_COMPONENTS - known.length, missing });
  const spoken = [spokenScore(t, total), ...known.map((part) => t('today.score.part', part)), needs];
  const size = Math.min(RING_SIZES.most, Math.max(RING_SIZES.least, width - RING_SIZES.beside));

  return (
    <Card label={format.list(spoken.filter(Boolean))} onPress={onPress}>
      <View style={styles.top}>
        <ScoreRing total={total} size={size} />
        <View style={[styles.breakdown, { flexBasis: BREAKDOWN_WIDTH * fontScale }]}>
          {parts.map(({ metric, name, points }) => (
            <View key={metric} style={styles.part}>
              {size > RING_SIZES.least && (
                <View style={[styles.dot, { backgroundColor: points === null ? colors.line : accents[metric] }]} />
              )}
              <Text variant="caption" color={points === null ? colors.faint : colors.soft} style={layout.fill}>
                {name}
              </Text>
              <Text variant="label" color={points === null ? colors.faint : colors.text}>
                {points ?? NO_VALUE}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {needs && (
        <View>
          <Text variant="strong">{t(known.length === 0 ? 'today.score.noData' : 'today.score.none')}</Text>
          <Text variant="caption">{needs}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: space.lg },
  breakdown: { flexGrow: 1, gap: space.xs },
  part: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: corners.round },
});
