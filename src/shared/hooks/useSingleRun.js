import { useRef } from 'react';

/** `run(work)` drops a call while an earlier one is at work, and for `restMs` after, so a double tap acts once. */
export function useSingleRun(restMs = 0) {
  const freeFrom = useRef(0);
  return async (work) => {
    if (performance.now() < freeFrom.current) return;
    freeFrom.current = Infinity;
    await work().finally(() => (freeFrom.current = performance.now() + restMs));
  };
}
