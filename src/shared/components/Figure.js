import { StyleSheet } from 'react-native';
import { colors } from '../theme/index.js';
import { Text } from './Text.js';

export const NO_VALUE = '—';

const NUMBER = /([+−]?\d(?:[\d.,'’\u00a0\u202f]*\d)?)/;

/** A formatted amount, such as "7 h 30 min", with its numbers big and its units small. It may wrap before a unit. */
export function Figure({ text, variant = 'figure' }) {
  const partOf = (part, index) =>
    index % 2 === 1 ? (
      part
    ) : (
      <Text key={index} variant={variant} color={colors.soft} style={styles[variant]}>
        {part.replaceAll('\u00a0', ' ')}
      </Text>
    );
  return (
    <Text variant={variant} color={text === undefined && colors.faint} style={styles.line}>
      {text?.split(NUMBER).map((part, index) => part && partOf(part, index)) ?? NO_VALUE}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A small unit makes its line taller, and figures side by side must line up with or without one.
  line: { minHeight: 36 },
  figure: { fontSize: 14, letterSpacing: 0 },
  display: { fontSize: 22, letterSpacing: 0 },
});
