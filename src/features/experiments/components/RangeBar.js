// The likely range of a change, drawn against "no change". If the bar touches that line, the result could be chance.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '#src/shared/components/index.js';
import { colors, corners, layout, tint } from '#src/shared/theme/index.js';
import { verdictLook } from './looks.js';
import { rangePlot } from './plots.js';

const ALIGNMENTS = [{ textAlign: 'left' }, { textAlign: 'center' }, { textAlign: 'right' }];

export function RangeBar({ result }) {
  const { t } = useTranslation();
  const { low, middle, high, scale } = rangePlot(result);
  const { accent = colors.soft } = verdictLook(result);
  return (
    <View aria-hidden style={layout.tight}>
      <View style={styles.plot}>
        <View style={styles.axis} />
        <View
          style={[styles.range, { left: `${low}%`, width: `${high - low}%`, backgroundColor: tint(accent, 0.5) }]}
        />
        <View style={styles.zero} />
        <View style={[styles.effect, { left: `${middle}%`, backgroundColor: accent }]} />
      </View>
      <View style={styles.scale}>
        {scale.map((word, index) => (
          <Text key={word} variant="caption" style={[layout.fill, ALIGNMENTS[index]]}>
            {t(`results.scale.${word}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const HEIGHT = 28;
const centred = (height, more) => ({ position: 'absolute', top: (HEIGHT - height) / 2, height, ...more });
const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  axis: centred(1, { left: 0, right: 0, backgroundColor: colors.outline }),
  zero: centred(HEIGHT, { left: '50%', width: 2, marginLeft: -1, backgroundColor: colors.text }),
  range: centred(10, { borderRadius: corners.round }),
  effect: centred(18, {
    width: 18,
    marginLeft: -9,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: colors.card,
  }),
  scale: { flexDirection: 'row' },
});
