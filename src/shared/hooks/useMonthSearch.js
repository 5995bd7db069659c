import { useEffect, useReducer, useState } from 'react';
import { useAccount } from './useAccount.js';
import { useSubscribeInFront } from './useRecords.js';

const monthsIn = async (store) => (await store.shelfNames()).filter((name) => /^\d/.test(name)).reverse();

/**
 * For a list that goes back in time until it has enough. `search({ months, read })` gets every month that has records,
 * newest first, and loads those it needs with `read(months)`. It runs again when one of them changes.
 * Returns `{ found, searching }`; `found` is null at first, and stays on show while a new search runs.
 */
export function useMonthSearch(search) {
  const { store } = useAccount();
  const subscribe = useSubscribeInFront(store);
  const [last, setLast] = useState({ found: null });
  const [round, searchAgain] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const seen = new Map();
    let months = null;
    let current = true;

    async function read(names) {
      if (names.some((name) => !store.shelf(name))) await store.load(names);
      for (const name of names) if (!seen.has(name)) seen.set(name, store.shelf(name));
      return names.flatMap((name) => seen.get(name));
    }
    async function checkForChange() {
      if (!months) return;
      const changed = [...seen].some(([name, shelf]) => store.shelf(name) !== shelf);
      if ((changed || (await monthsIn(store)).join() !== months.join()) && current) searchAgain();
    }
    async function run() {
      const all = await monthsIn(store);
      const found = await search({ months: all, read });
      if (!current) return;
      months = all;
      setLast({ search, found });
      await checkForChange();
    }

    run().catch((failure) => current && setLast({ failure }));
    const unsubscribe = subscribe(checkForChange);
    return () => {
      current = false;
      unsubscribe();
    };
  }, [store, subscribe, search, round]);

  if (last.failure) throw last.failure;
  return { found: last.found, searching: last.search !== search };
}
