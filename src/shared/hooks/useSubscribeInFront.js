import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

// A screen that lies behind another keeps what it shows, and catches up when it comes to the front.
export function useSubscribeInFront(store) {
  const navigation = useContext(NavigationContext);
  return useCallback(
    (listener) => {
      const stops = [
        store.subscribe(() => (navigation?.isFocused() ?? true) && listener()),
        navigation?.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [store, navigation],
  );
}
