import { useSyncExternalStore } from 'react';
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
