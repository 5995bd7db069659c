import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, enlarged, layout, space, surfaces, type } from '../theme/index.js';
import { Text } from './Text.js';

/** A label above a control, with its hint or its error below. */
export function Labelled({ label, hint, error, style, children }) {
  return (
    <View style={[styles.labelled, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="caption" color={colors.bad} role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/**
 * A text field. `unit` or a `trailing` control stands inside its right edge; `hideLabel` keeps the label for screen readers only.
 * When `revealOn`, a form's count of tries to save, goes up, the field that `isFirstWrong` comes into view.
 */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  invalid = Boolean(error),
  unit,
  trailing,
  style,
  onBlur,
  revealOn,
  isFirstWrong,
  ref,
  ...input
}) {
  const box = useRef(null);
  useImperativeHandle(ref, () => box.current);
  const reveal = useEffectEvent(() => {
    if (!isFirstWrong) return;
    // The focus scrolls to the field, but only when it arrives.
    box.current.blur();
    box.current.focus();
  });
  useEffect(() => {
    if (revealOn) reveal();
  }, [revealOn]);
  const [focused, setFocused] = useState(false);
  function blur(event) {
    setFocused(false);
    onBlur?.(event);
  }
  return (
    <Labelled label={!hideLabel && label} hint={hint} error={error} style={style}>
      <View style={[surfaces.well, fieldBox, focused && styles.focused, invalid && styles.wrong]}>
        <TextInput
          ref={box}
          aria-label={label}
          aria-invalid={invalid}
          placeholderTextColor={colors.faint}
          keyboardAppearance="dark"
          onFocus={() => setFocused(true)}
          onBlur={blur}
          style={enlarged([type.body, layout.fill, styles.input])}
          {...input}
        />
        {unit ? <Text variant="soft">{unit}</Text> : null}
        {trailing}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 52, paddingHorizontal: 14 },
  // The box's border shows the focus.
  input: { minHeight: 50, paddingVertical: space.md, outlineWidth: 0, outlineStyle: 'solid' },
  focused: { borderColor: colors.brand },
  wrong: { borderColor: colors.bad },
});

export const fieldBox = styles.box;
