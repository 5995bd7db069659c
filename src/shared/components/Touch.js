import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/index.js';
import { tapHaptic } from './haptics';

/** The base of every control: a role, a label, a thumb-sized target, and a sign that it was pressed. */
export function Touch({ label, role = 'button', onPress, disabled, style, ...rest }) {
  function press() {
    tapHaptic();
    onPress?.();
  }
  // On the web, Pressable answers the space bar for buttons only.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
