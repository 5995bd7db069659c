import { useRef } from 'react';

/** `run(work)` drops a call while an earlier one is at work, so a double tap saves once. */
export function useSingleRun() {
  const working = useRef(false);
  return async (work) => {
    if (working.current) return;
    working.current = true;
    await work().finally(() => (working.current = false));
  };
}
