import { useEffect, useState } from 'react';

/** `[resting, rest]`: after `rest()` a button is off for `ms`, so that a double tap counts once. */
export function useRest(ms) {
  const [resting, setResting] = useState(false);
  useEffect(() => {
    const timer = resting && setTimeout(() => setResting(false), ms);
    return () => clearTimeout(timer);
  }, [resting, ms]);
  return [resting, () => setResting(true)];
}
