import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { isTiming } from '#src/core/watch/stopwatch.js';
import { onWake } from '#src/services/sync/wakeSignals.js';
import { parseStored, storedWorkout } from '../deviceLink.js';
import { useLink } from './useLink.js';

/** `[timing, keep]`: the account's workout in progress, which outlasts a reload. Null without one, undefined while it loads. */
export function useTiming() {
  const accountId = useLink('accountId');
  const stored = useMemo(() => storedWorkout(accountId), [accountId]);
  const [timing, setTiming] = useState();
  useFocusEffect(
    useCallback(() => {
      stored
        .read()
        .then(parseStored, () => null)
        .then((value) => setTiming(isTiming(value) ? value : null));
    }, [stored]),
  );

  async function keep(next) {
    await stored.write(next && JSON.stringify(next));
    setTiming(next);
  }
  return [timing, keep];
}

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
