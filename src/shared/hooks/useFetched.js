// Not in index.js, since only screens that load later ask the server for what they show.
import { useEffect, useRef, useState } from 'react';
import { onWake } from '#src/services/sync/wakeSignals.js';

const NOTHING = { data: null, error: null, busy: false };
const never = () => false;

/**
 * `{ data, error, busy, refresh }` of `load()`. A new `load` starts from nothing, so it must keep its identity.
 * @param {object} [options]
 * @param {boolean} [options.isWanted] while false, nothing is asked or held
 * @param {number} [options.pollMs] asks again this long after each answer, and when the app wakes
 * @param {(error: Error) => boolean} [options.isFinal] whether an error ends that
 */
export function useFetched(load, { isWanted = true, pollMs, isFinal = never } = {}) {
  const [state, setState] = useState(null);
  const fetching = useRef(null);

  useEffect(() => {
    if (!isWanted) return;
    let latest = 0;
    let isPolling = Boolean(pollMs);
    let timer;
    async function fetchNow() {
      clearTimeout(timer);
      const turn = ++latest;
      const outcome = await load().then(
        (data) => ({ data }),
        (error) => ({ error }),
      );
      if (turn !== latest) return;
      setState({ load, shown: { ...NOTHING, ...outcome } });
      isPolling = Boolean(pollMs) && !(outcome.error && isFinal(outcome.error));
      if (isPolling) timer = setTimeout(fetchNow, pollMs);
    }
    const stopListening = onWake(() => isPolling && fetchNow());
    fetching.current = fetchNow;
    fetchNow();
    return () => {
      latest += 1;
      fetching.current = null;
      clearTimeout(timer);
      stopListening();
      setState(null);
    };
  }, [load, isWanted, pollMs, isFinal]);

  const shown = state?.load === load ? state.shown : NOTHING;
  function refresh() {
    if (!fetching.current) return;
    setState((before) => ({ load, shown: { ...NOTHING, ...before?.shown, busy: true } }));
    return fetching.current();
  }
  return { ...shown, refresh };
}
