import { useCallback, useRef } from 'react';

/** `run(work)` drops a call while an earlier one is at work, so a slow save happens once. */
export function useSingleRun() {
  const underWay = useRef(false);
  return useCallback(async (work) => {
    if (underWay.current) return;
    underWay.current = true;
    await work().finally(() => (underWay.current = false));
  }, []);
}
