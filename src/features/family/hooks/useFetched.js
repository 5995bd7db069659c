// What the server says about family is held only while its screen is in front, and only while the server confirms it.
// So a member's data is never stored on a carer's device, and cannot outlast the link.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { onWake } from '../../../services/sync/wakeSignals';

const POLL_MS = 60_000;
const NOTHING = { data: null, error: null, busy: false };

/** A refusal is the server's last word. Asking again would only use up the tries that a code has. */
const isRefusal = (error) => error?.status >= 400 && error.status < 500 && error.code !== 'unreachable';

/** `{ data, error, busy, refresh }` of `load`, which must keep its identity between renders. */
export function useFetched(load) {
  const [state, setState] = useState(NOTHING);
  const refreshing = useRef(null);

  useFocusEffect(
    useCallback(() => {
      let latest = 0;
      let refused = false;
      async function fetchNow() {
        const turn = ++latest;
        const outcome = await load().then(
          (data) => ({ data }),
          (error) => ({ error }),
        );
        if (turn !== latest) return;
        refused = isRefusal(outcome.error);
        setState({ ...NOTHING, ...outcome });
      }
      const fetchAgain = () => refused || fetchNow();
      const timer = setInterval(fetchAgain, POLL_MS);
      const stopListening = onWake(fetchAgain);
      refreshing.current = () => {
        setState((shown) => ({ ...shown, busy: true }));
        return fetchNow();
      };
      fetchNow();
      return () => {
        latest += 1;
        refreshing.current = null;
        clearInterval(timer);
        stopListening();
        setState(NOTHING);
      };
    }, [load]),
  );

  return { ...state, refresh: () => refreshing.current?.() };
}
