import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/index.js';
import { tapHaptic } from './haptics';
import { admitTap } from './secondTap';

/**
 * The base of every control: a role, a label, a thumb-sized target, and a sign that it was pressed.
 * A double tap counts once, unless the control `repeats`, as a stepper does.
 */
export function Touch({ label, role = 'button', onPress, repeats, disabled, style, ...rest }) {
  function press(event) {
    if (!admitTap(event, repeats)) return;
    tapHaptic();
    onPress?.();
  }
  // On the web, Pressable answers the space bar for buttons only.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press(event);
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
