// The likely range of the effect, drawn against zero and the ±5 % of the verdict rule.
import { StyleSheet, View } from 'react-native';
import { THRESHOLD_PCT } from '../../../core/experiments/verdict.js';
import { Text } from '../../../shared/components/index.js';
import { rangeEnds } from '../../../shared/i18n/resultWords.js';
import { colors, corners, layout, tint } from '../../../shared/theme/index.js';
import { useWords } from '../hooks/useWords.js';
import { Legend } from './Legend.js';

const BAND = tint(colors.text, 0.13);

export function RangeBar({ metric, result: { range, effectPct, difference }, accent }) {
  const { t, format } = useWords();
  const inPercent = effectPct !== null;
  const [low, middle, high] = inPercent
    ? [range.lowPct, effectPct, range.highPct]
    : [range.low, difference, range.high];
  const band = inPercent ? THRESHOLD_PCT : 0;
  const [from, to] = [Math.min(low, -band), Math.max(high, band)];
  const room = (to - from) * 0.08 || 1;
  const at = (value) => (100 * (value - from + room)) / (to - from + 2 * room);
  const point = (value) => ({ left: `${at(value)}%` });
  const stretch = (start, end) => ({ ...point(start), width: `${at(end) - at(start)}%` });
  return (
    <View style={layout.tight}>
      <Text variant="label" color={colors.text}>
        {t('results.range', rangeEnds(format, metric, range))}
      </Text>
      <View aria-hidden style={styles.plot}>
        <View style={[styles.band, stretch(-band, band)]} />
        <View style={styles.axis} />
        <View style={[styles.zero, point(0)]} />
        <View style={[styles.range, stretch(low, high), { backgroundColor: tint(accent, 0.55) }]} />
        <View style={[styles.effect, point(middle), { backgroundColor: accent }]} />
        <Text variant="caption" centred maxFontSizeMultiplier={1.2} style={[styles.zeroLabel, point(0)]}>
          {format.number(0)}
        </Text>
      </View>
      <Legend
        items={[
          { label: t('results.legend.measured'), shape: 'dot', color: accent },
          { label: t('results.legend.likely'), shape: 'line', color: tint(accent, 0.55) },
          inPercent && { label: t('results.legend.band'), shape: 'box', color: BAND },
        ]}
      />
    </View>
  );
}

const placed = (top, height, more) => ({ position: 'absolute', top, height, ...more });
const styles = StyleSheet.create({
  plot: { height: 60 },
  band: placed(4, 36, { backgroundColor: BAND, borderRadius: 4 }),
  axis: placed(21.5, 1, { left: 0, right: 0, backgroundColor: colors.line }),
  zero: placed(2, 40, { width: 2, marginLeft: -1, backgroundColor: colors.text }),
  range: placed(17, 10, { borderRadius: corners.round }),
  effect: placed(13, 18, {
    width: 18,
    marginLeft: -9,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: colors.card,
  }),
  zeroLabel: { position: 'absolute', top: 42, width: 30, marginLeft: -15 },
});
