import { StyleSheet } from 'react-native';
import { face } from './fonts';
import { colors } from './tokens.js';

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
