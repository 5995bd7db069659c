import { useEffect, useState } from 'react';
import { onWake } from '../../services/sync/wakeSignals';

const TICK_MS = 200;

/** The clock, read often enough for a display of seconds and at once when the screen wakes. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const read = () => setNow(Date.now());
    const timer = setInterval(read, TICK_MS);
    const stopListening = onWake(read);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
  return now;
}
