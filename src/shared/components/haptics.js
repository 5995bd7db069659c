import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

// A device without a motor rejects, which is no fault.
const pulse = (style) => impactAsync(style).catch(() => {});

export const tapHaptic = () => pulse(ImpactFeedbackStyle.Light);
export const liftHaptic = () => pulse(ImpactFeedbackStyle.Medium);
