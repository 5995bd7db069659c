import { StyleSheet, View } from 'react-native';
import { colors, layout, space, surfaces, tint } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touch } from './Touch.js';

/** Pick one of `options` ({ value, label, icon?, accent? }). `even` stretches them across the row. */
export function Choices({ label, options, value, onChange, accent = colors.brand, even }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => {
        const chosen = option.value === value;
        const colour = option.accent ?? accent;
        const chosenLook = { backgroundColor: colour, borderColor: tint(colour, 1) };
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[surfaces.well, styles.choice, even && styles.even, chosen && chosenLook]}
          >
            {option.icon && <Icon name={option.icon} color={chosen ? colors.ground : colour} size={16} />}
            <Text variant="label" color={chosen ? colors.ground : colors.text} style={styles.label}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  even: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
