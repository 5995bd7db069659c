// What the user has set up: settings and own outcomes. These hooks also work before anyone has signed in.
import { useMemo, useSyncExternalStore } from 'react';
import { metricTable } from '#src/core/outcomes.js';
import { useAccount } from './useAccount.js';

const NO_ACCOUNT = () => () => {};

export const settingWrite = (name, value) => ({ type: 'setting', id: name, data: { [name]: value } });

/** A setting that follows the account, as named in its record's schema. Undefined until it is set. */
export function useSetting(name) {
  const store = useAccount()?.store;
  return useSyncExternalStore(
    store?.subscribe ?? NO_ACCOUNT,
    () => store?.shelf('setting')?.find(({ id }) => id === name)?.data[name],
  );
}

const NO_OUTCOMES = [];

// All readers share one table until an outcome changes.
const tables = new WeakMap();

/** The account's `metricTable`: key → description, for built-in metrics and own outcomes alike. */
export function useMetricTable() {
  const store = useAccount()?.store;
  const records = useSyncExternalStore(store?.subscribe ?? NO_ACCOUNT, () => store?.shelf('outcome') ?? NO_OUTCOMES);
  if (!tables.has(records)) tables.set(records, metricTable(records));
  return tables.get(records);
}

/** The descriptions of the own outcomes that are in use. */
export function useOutcomes() {
  const table = useMetricTable();
  return useMemo(() => Object.values(table).filter(({ own, retired }) => own && !retired), [table]);
}
