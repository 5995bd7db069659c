import { StyleSheet } from 'react-native';
import { colors, corners, space, tint } from './tokens.js';

export const surfaces = StyleSheet.create({
  card: { backgroundColor: colors.card, borderColor: colors.line, borderWidth: 1, borderRadius: corners.card },
  well: { backgroundColor: colors.raised, borderColor: colors.line, borderWidth: 1, borderRadius: corners.field },
});

export const tinted = (accent) => ({ backgroundColor: tint(accent, 0.08), borderColor: tint(accent, 0.3) });

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  stack: { gap: space.md },
  tight: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  between: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
