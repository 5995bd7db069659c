// Each hook reads its own shelves of the device's copy, so a change redraws only its readers.
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { dailyReadings } from '#src/core/dailyValues.js';
import { monthSpan } from '#src/core/days.js';
import { useAccount } from './useAccount.js';
import { useMetricTable } from './useSetting.js';

// A screen that lies behind another keeps what it shows, and catches up when it comes to the front.
export function useSubscribeInFront(store) {
  const navigation = useContext(NavigationContext);
  return useCallback(
    (listener) => {
      const stops = [
        store.subscribe(() => (navigation?.isFocused() ?? true) && listener()),
        navigation?.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [store, navigation],
  );
}

const NONE = [];

const areSame = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

// It gives the same array until one of the wanted records changes, whatever else happens on their shelves.
function shelfReader(store, names, isWanted) {
  let shelves = [];
  let records = NONE;
  return () => {
    const current = names.map(store.shelf);
    if (current.includes(null)) return null;
    if (areSame(current, shelves)) return records;
    const wanted = NONE.concat(...current).filter(isWanted);
    shelves = current;
    if (!areSame(wanted, records)) records = wanted;
    return records;
  };
}

function useShelves(joinedNames, isWanted = Boolean) {
  const { store } = useAccount();
  const names = useMemo(() => joinedNames.split(' ').filter(Boolean), [joinedNames]);
  const read = useMemo(() => shelfReader(store, names, isWanted), [store, names, isWanted]);
  const records = useSyncExternalStore(useSubscribeInFront(store), read);
  const [{ failure }, setOutcome] = useState({});
  useEffect(() => {
    if (!records)
      store.load(names).then(
        () => setOutcome({}),
        (error) => setOutcome({ failure: error }),
      );
  }, [store, names, records]);
  if (failure) throw failure;
  return records;
}

/** Every record of a type that has no date: experiment, firstVerdict, goals, importRun, outcome or setting. */
export const useRecordsOf = (type) => useShelves(type) ?? NONE;

/** The dated records from one day to another, both included, in all or some of their months; null while they load. */
export function useRecordsBetween(from, to, months = monthSpan(from, to)) {
  const isWanted = useCallback(({ data }) => data.date >= from && data.date <= to, [from, to]);
  return useShelves(months.join(' '), isWanted);
}

/** `dailyReadings` of a span, or null while it loads. */
export function useReadings(from, to) {
  const records = useRecordsBetween(from, to);
  const table = useMetricTable();
  return useMemo(() => records && dailyReadings(records, Object.keys(table)), [records, table]);
}
