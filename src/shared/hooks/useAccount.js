import { createContext, useContext, useSyncExternalStore } from 'react';

export const AccountContext = createContext(null);
export const SessionContext = createContext(null);

/** The open account: `{ account, address, store, backend, healthStore, sync }`. */
export const useAccount = () => useContext(AccountContext);

/** `{ begin(session), end(), expired }`: signing in, and signing out with the device's copy erased. */
export const useSession = () => useContext(SessionContext);

/** One of the store's `unsent`, `parked`, `damaged` and `caughtUp`. Only a change of that one redraws the reader. */
export function useStoreStatus(field) {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => store.status()[field]);
}

/** The code of what stopped the last sync, or null. */
export function useSyncProblem() {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, sync.status).problem;
}

export const useIsOffline = () => useSyncProblem() === 'unreachable';
