import { StyleSheet } from 'react-native';
import { face } from './fonts';
import { colors, corners, space, tint } from './tokens.js';

const role = (fontSize, lineHeight, weight, color, more) => ({ fontSize, lineHeight, color, ...face(weight), ...more });

export const type = StyleSheet.create({
  display: role(52, 58, 800, colors.text, { letterSpacing: -1.5 }),
  title: role(34, 40, 800, colors.text, { letterSpacing: -0.8 }),
  heading: role(22, 28, 800, colors.text, { letterSpacing: -0.3 }),
  figure: role(26, 32, 800, colors.text, { letterSpacing: -0.5 }),
  strong: role(16, 22, 600, colors.text),
  body: role(16, 23, 400, colors.text),
  soft: role(15, 22, 400, colors.soft),
  label: role(14, 19, 600, colors.soft),
  caption: role(13, 18, 400, colors.faint),
  overline: role(11, 15, 800, colors.faint, { letterSpacing: 1.3, textTransform: 'uppercase' }),
});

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
