import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { isTiming } from '../../core/watch/stopwatch.js';
import { storedWorkout } from '../deviceLink.js';
import { parseStored } from '../parseStored.js';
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
