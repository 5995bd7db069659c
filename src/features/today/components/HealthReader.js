import { useEffect } from 'react';
import { onWake } from '#src/services/sync/wakeSignals.js';
import { useAttempt, useToday } from '#src/shared/hooks/index.js';
import { useReadHealthStore } from '../hooks/useRefresh.js';

/** Reads the HealthStore at the start, on a new day, and whenever the app comes back to the front. */
export function HealthReader() {
  const today = useToday();
  const attempt = useAttempt();
  const readHealthStore = useReadHealthStore();
  useEffect(() => {
    const read = () => attempt(readHealthStore);
    read();
    return onWake(read);
  }, [today, attempt, readHealthStore]);
  return null;
}
