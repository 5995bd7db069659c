import { StyleSheet } from 'react-native';
import { Text } from '../../../shared/components/index.js';
import { colors } from '../../../shared/theme/index.js';
import { NO_VALUE } from '../words.js';

const NUMBER = /(\d(?:[\d.,'’\u00a0\u202f]*\d)?)/;

/** A formatted amount, such as "7 h 30 min", with its numbers big and its units small. It may wrap before a unit. */
export function Figure({ text, variant = 'figure', color }) {
  if (text === undefined)
    return (
      <Text variant={variant} color={colors.faint}>
        {NO_VALUE}
      </Text>
    );
  const isUnit = (part, index) => part !== '' && index % 2 === 0;
  return (
    <Text variant={variant} color={color}>
      {text.split(NUMBER).map((part, index) =>
        isUnit(part, index) ? (
          <Text key={index} variant={variant} color={colors.soft} style={styles[variant]}>
            {part.replaceAll('\u00a0', ' ')}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontSize: 14, letterSpacing: 0 },
  display: { fontSize: 22, letterSpacing: 0 },
});
