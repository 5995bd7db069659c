import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, corners, sizes, space, tinted } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touch } from './Touch.js';

const LOOKS = {
  primary: (accent = colors.text) => ({ box: { backgroundColor: accent, borderColor: accent }, ink: colors.ground }),
  secondary: (accent) => ({ box: accent ? tinted(accent) : styles.secondary, ink: accent ?? colors.text }),
  quiet: (accent) => ({ box: styles.quiet, ink: accent ?? colors.soft }),
  danger: () => ({ box: tinted(colors.bad), ink: colors.bad }),
};

/** `kind` is primary, secondary, quiet or danger. `spoken` replaces the label for screen readers. */
export function Button({
  label,
  spoken,
  kind = 'primary',
  accent,
  icon,
  trailingIcon,
  small,
  busy,
  disabled,
  style,
  ...rest
}) {
  const { box, ink } = LOOKS[kind](accent);
  return (
    <Touch
      label={spoken ?? label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, small && styles.small, box, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} size={18} />}
      <Text variant={small ? 'label' : 'strong'} color={ink} centred style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={ink} size={16} />}
    </Touch>
  );
}

export function RoundButton({ icon, accent, style, ...rest }) {
  return (
    <Touch style={[styles.round, accent ? tinted(accent) : styles.secondary, style]} {...rest}>
      <Icon name={icon} color={accent ?? colors.text} />
    </Touch>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderWidth: 1 };
const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.card,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: 14, borderRadius: corners.field },
  label: { flexShrink: 1 },
  round: { ...centred, borderRadius: corners.round },
  secondary: { backgroundColor: colors.raised, borderColor: colors.line },
  quiet: { borderColor: 'transparent' },
});
