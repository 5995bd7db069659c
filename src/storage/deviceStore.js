import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedAccountIds } from './accountSpace.js';
import { withTabLock } from './browserTabs';
import { openRecordStore } from './recordStore.js';

export const openDeviceStore = (accountId) => openRecordStore({ storage: AsyncStorage, accountId, lock: withTabLock });

export const deviceStoreNames = () => storedAccountIds(AsyncStorage);

/** A small value that belongs to this device and not to an account, such as the language before sign-in. */
export function deviceValue(name) {
  const key = `hsc-device/${name}`;
  return {
    read: () => AsyncStorage.getItem(key),
    write: (text) => (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text)),
  };
}
