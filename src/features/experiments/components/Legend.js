import { StyleSheet, View } from 'react-native';
import { Text } from '#src/shared/components/index.js';
import { corners, layout, space } from '#src/shared/theme/index.js';

/** `items` are `{ label, color, shape }`, where shape is dot, ring or line. */
export function Legend({ items }) {
  return (
    <View aria-hidden style={[layout.wrap, styles.legend]}>
      {items.filter(Boolean).map(({ label, color, shape }) => (
        <View key={label} style={[layout.row, styles.item]}>
          <View style={[styles[shape], shape === 'ring' ? { borderColor: color } : { backgroundColor: color }]} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.md, rowGap: space.xs },
  item: { gap: 6 },
  dot: { width: 9, height: 9, borderRadius: corners.round },
  ring: { width: 9, height: 9, borderRadius: corners.round, borderWidth: 1.5 },
  line: { width: 16, height: 4, borderRadius: corners.round },
});
