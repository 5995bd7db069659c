import { AppState } from 'react-native';

/** Calls `listener` when the app comes to the front. */
export function onWake(listener) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
