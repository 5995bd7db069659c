import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, sizes, space, surfaces } from '../theme/index.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

export const TOAST_MS = 5000;
// Over a screen's title: clear of Back above it, and of the buttons at the foot.
const BELOW_TOP_BAR = 64;

const ShowToast = createContext(null);
const SetStripHeight = createContext(null);

/** `toast({ text, failed?, action?: { label, onPress } })` shows a line for five seconds. */
export const useToast = () => useContext(ShowToast);

/** For a strip that pushes the screens down, and their toasts with them. */
export function AboveToasts(props) {
  const setHeight = useContext(SetStripHeight);
  useEffect(() => () => setHeight(0), [setHeight]);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...props} />;
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [stripHeight, setStripHeight] = useState(0);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ShowToast value={setToast}>
      <SetStripHeight value={setStripHeight}>{children}</SetStripHeight>
      <View role="status" style={[styles.place, { top: top + stripHeight + BELOW_TOP_BAR }]}>
        {toast && (
          <View style={[surfaces.well, layout.row, styles.toast, toast.failed && styles.failed]}>
            <Text variant="label" color={colors.text} style={[layout.fill, styles.text]}>
              {toast.text}
            </Text>
            {toast.action && (
              <Button small kind="quiet" accent={colors.brand} label={toast.action.label} onPress={act} />
            )}
          </View>
        )}
      </View>
    </ShowToast>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: sizes.page,
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderColor: colors.outline,
    pointerEvents: 'box-none',
  },
  text: { paddingVertical: space.md, pointerEvents: 'none' },
  failed: { borderColor: colors.bad },
});
