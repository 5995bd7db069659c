import { StyleSheet, View } from 'react-native';
import { colors, corners, space, tint } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Tag({ label, icon, accent = colors.soft }) {
  return (
    <View style={[styles.tag, { backgroundColor: tint(accent, 0.13) }]}>
      {icon && <Icon name={icon} color={accent} size={13} weight={2.6} />}
      <Text variant="label" color={accent} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corners.field,
  },
  label: { fontSize: 12, lineHeight: 16, flexShrink: 1 },
});
