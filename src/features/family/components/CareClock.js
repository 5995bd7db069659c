import { useEffect } from 'react';
import { useAccount, useIsOffline, useToday } from '#src/shared/hooks/index.js';

export const deviceClock = () => ({ utcOffsetMin: -new Date().getTimezoneOffset() });

/** Tells the server when this person's days end, after travel or a clock change. It keeps that only while they share. */
export function CareClock() {
  const { backend } = useAccount();
  const today = useToday();
  const offline = useIsOffline();
  useEffect(() => {
    // After a failure the last known clock holds until the next start or day.
    if (!offline) backend.setCareClock(deviceClock()).catch(() => {});
  }, [backend, today, offline]);
  return null;
}
