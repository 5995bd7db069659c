// Each hook reads its own shelves of the device's copy, so a change redraws only its readers.
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { dailyReadings } from '../../core/dailyValues.js';
import { monthSpan } from '../../core/days.js';
import { useAccount } from './useAccount.js';
import { useSubscribeInFront } from './useSubscribeInFront.js';

const NONE = [];

function shelfReader(store, names) {
  let shelves = [];
  let records = null;
  return () => {
    const current = names.map(store.shelf);
    if (current.includes(null)) return null;
    if (!records || current.some((shelf, index) => shelf !== shelves[index])) records = current.flat();
    shelves = current;
    return records;
  };
}

function useShelves(joinedNames) {
  const { store } = useAccount();
  const names = useMemo(() => joinedNames.split(' ').filter(Boolean), [joinedNames]);
  const read = useMemo(() => shelfReader(store, names), [store, names]);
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

/** Every record of a type that has no date: experiment, firstVerdict, goals, importRun or setting. */
export const useRecordsOf = (type) => useShelves(type) ?? NONE;

/** The dated records from one day to another, both included; null for the moment that they take to load. */
export function useRecordsBetween(from, to) {
  const records = useShelves(monthSpan(from, to).join(' '));
  return useMemo(
    () => records && records.filter(({ data }) => data.date >= from && data.date <= to),
    [records, from, to],
  );
}

/** `dailyReadings` of a span, or null while it loads. */
export function useReadings(from, to) {
  const records = useRecordsBetween(from, to);
  return useMemo(() => records && dailyReadings(records), [records]);
}
