import { useSyncExternalStore } from 'react';
import { localDay, localInstant, shiftDay } from '#src/core/days.js';
import { onWake } from '#src/services/sync/wakeSignals.js';

// Timers stall while a phone sleeps and know nothing of time zones, so midnight is also looked for every minute.
const RECHECK_MS = 60_000;

function subscribe(listener) {
  let timer;
  function wait() {
    const untilMidnight = localInstant(shiftDay(localDay(), 1), '00:00') - Date.now();
    timer = setTimeout(tick, Math.min(RECHECK_MS, untilMidnight + 20));
  }
  function tick() {
    listener();
    wait();
  }
  wait();
  const stopListening = onWake(listener);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

const readToday = () => localDay();

/** The local day, which rolls over at midnight. */
export const useToday = () => useSyncExternalStore(subscribe, readToday);
