import { createContext, useContext, useSyncExternalStore } from 'react';

export const AccountContext = createContext(null);
export const SessionContext = createContext(null);

/** @returns {import('#src/services/session/openAccount.js').OpenedAccount} */
export const useAccount = () => useContext(AccountContext);

/**
 * `begin(session)` signs in, and `end({ keepUnsent?, farewell? })` signs out. `farewell` is the standing with which the
 * last account left. `orphans` are stored accounts that their server does not know, which `eraseKept(id)` removes.
 */
export const useSession = () => useContext(SessionContext);

/** One of the store's `unsent`, `parked`, `damaged`, `caughtUp` and `owesCopy`. Only its change redraws the reader. */
export function useStoreStatus(field) {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => store.status()[field]);
}

/** The code of what stopped the last sync, or null. */
export function useSyncProblem() {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, sync.status).problem;
}

/** Whether the server waits for the user to confirm their 'recoveryCode' or their 'sharing'. */
export function usePending(step) {
  const { pending } = useAccount();
  return useSyncExternalStore(pending.subscribe, () => Boolean(pending.status()[step]));
}

export const useIsOffline = () => useSyncProblem() === 'unreachable';
