// Sizes here are pixels, which the browser's own font size setting would leave alone.
import { StyleSheet } from 'react-native';

const USUAL_SIZE = 16;
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export const useFontScale = () => SCALE;

/** A text style at the size that the user has set, but no more than `most` times its own. */
export function enlarged(style, most = Infinity) {
  if (SCALE === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const times = Math.min(SCALE, most);
  return [style, { fontSize: fontSize * times, lineHeight: lineHeight * times }];
}
