import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useAccount } from '../../../shared/hooks/index.js';

/** The server's word on the account's watch. `change(call)` makes one call at a time, and `error` is its failure. */
export function useWatchLink() {
  const { backend } = useAccount();
  const [state, setState] = useState({ link: null, error: null, busy: false });
  const underWay = useRef(false);

  const change = useCallback(
    async (call) => {
      if (underWay.current) return;
      underWay.current = true;
      setState(({ link }) => ({ link, error: null, busy: true }));
      try {
        setState({ link: await call(), error: null, busy: false });
      } catch (error) {
        // The change may have been made and only its reply lost, or another phone may have made one.
        const found = await backend.watchStatus().catch(() => null);
        setState(({ link }) => {
          const moved = found && found.status !== link?.status;
          return { link: found ?? link, error: moved ? null : error, busy: false };
        });
      }
      underWay.current = false;
    },
    [backend],
  );

  const reload = useCallback(() => void change(backend.watchStatus), [backend, change]);
  useFocusEffect(reload);
  return { ...state, change, reload };
}
