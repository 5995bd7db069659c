import { StyleSheet, View } from 'react-native';
import { space, surfaces, tinted } from '../theme/index.js';
import { Touch } from './Touch.js';

/** With `onPress` it is one control, and needs a `label`. */
export function Card({ accent, style, ...rest }) {
  const Box = rest.onPress ? Touch : View;
  return <Box style={[surfaces.card, styles.card, accent && tinted(accent), style]} {...rest} />;
}

const styles = StyleSheet.create({ card: { padding: space.lg, gap: space.md } });
