import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from '#src/shared/hooks/useReducedMotion.js';
import { accents, corners, tint } from '#src/shared/theme/index.js';

const SCALES = { in: 1, out: 0.4 };

/** Swells through a breath in and shrinks through a breath out. With reduced motion it stands still. */
export function BreathCircle({ phase, phaseEndsAt }) {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(SCALES.out));
  useEffect(() => {
    if (still) return scale.setValue(SCALES.in);
    const motion = Animated.timing(scale, {
      toValue: SCALES[phase],
      duration: Math.max(0, phaseEndsAt - Date.now()),
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return motion.stop;
  }, [scale, still, phase, phaseEndsAt]);
  return <Animated.View testID="breath" style={[StyleSheet.absoluteFill, styles.circle, { transform: [{ scale }] }]} />;
}

const styles = StyleSheet.create({ circle: { borderRadius: corners.round, backgroundColor: tint(accents.hrv, 0.22) } });
