// Every screen is laid out on a circle 160 across and scaled up to the display, so what fits the smallest round face
// fits all of them.
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text } from '#src/shared/components/Text.js';
import { colors, layout, space } from '#src/shared/theme/index.js';

const FACE = 160;
const LARGEST_FACE = 240;
const LARGE_WIDTH = 114;

export function Face({ children }) {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width, height, LARGEST_FACE) / FACE;
  return (
    <View role="main" style={[layout.fill, layout.centre, styles.display]}>
      <View style={[styles.face, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

/** A row from `top` to `bottom`, as wide as the circle allows there. `spread` moves its children to the ends. */
export function Band({ top, bottom, width, spread, children }) {
  const place = { top, height: bottom - top, width, left: (FACE - width) / 2 };
  return <View style={[layout.centre, styles.band, spread && styles.spread, place]}>{children}</View>;
}

/** The watch's small print. It grows with the face, and only a little with the system's text size. */
export function Small({ style, ...rest }) {
  return <Text variant="label" centred maxFontSizeMultiplier={1.15} style={[styles.small, style]} {...rest} />;
}

// Roughly: a Japanese character is a square, and a Latin one 0.6 of it.
const widthInEm = (text) => [...text].reduce((sum, letter) => sum + (letter >= '\u3000' ? 1 : 0.6), 0);

/** One line of large type, which gets smaller when it is long. */
export function Large({ children, style, ...rest }) {
  const fontSize = Math.max(12, Math.min(24, Math.floor(LARGE_WIDTH / widthInEm(children))));
  return (
    <Text
      variant="figure"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[styles.large, { fontSize }, style]}
      {...rest}
    >
      {children}
    </Text>
  );
}

export function Title({ text, color }) {
  return (
    <Band top={15} bottom={29} width={90}>
      <Small level={1} numberOfLines={1} color={color}>
        {text}
      </Small>
    </Band>
  );
}

const styles = StyleSheet.create({
  display: { backgroundColor: colors.ground, overflow: 'hidden' },
  face: { width: FACE, height: FACE },
  band: { position: 'absolute', flexDirection: 'row', gap: space.xs },
  spread: { justifyContent: 'space-between' },
  small: { fontSize: 11, lineHeight: 13, flexShrink: 1 },
  large: { lineHeight: 28, letterSpacing: 0, fontVariant: ['tabular-nums'] },
});
