// A browser can only buzz, which is too coarse for every tap.
export const tapHaptic = () => {};
export const liftHaptic = () => navigator.vibrate?.(20);
