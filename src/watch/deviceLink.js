// The link keeper on this device's storage and network.
import { fromByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';
import { AppState } from 'react-native';
import { createBackend } from '#src/services/backend/client.js';
import { readServerAddress } from '#src/services/session/serverAddress.js';
import { onWake } from '#src/services/sync/wakeSignals.js';
import { onOtherTabWrite, withTabLock } from '#src/storage/browserTabs.js';
import { deviceStoreNames, deviceValue, openDeviceStore } from '#src/storage/deviceStore.js';
import { readSecret, writeSecret } from '#src/storage/secrets.js';
import { createLinkKeeper } from './linkKeeper.js';

/** Stored JSON, or null when there is none or it is damaged. */
export function parseStored(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const LINK_KEY = 'hsc-watch-link';
const SIGNED_IN_POLL_MS = 5000;
const SIGNED_OUT_POLL_MS = 2000;

let address;

export const storedWorkout = (accountId) => deviceValue(`watch-workout/${accountId}`);

export const keeper = createLinkKeeper({
  vault: {
    read: async () => parseStored(await readSecret(LINK_KEY)),
    write: (link) => writeSecret(LINK_KEY, JSON.stringify(link)),
  },
  lock: (work) => withTabLock(LINK_KEY, work),
  connect: (options) => createBackend({ address, ...options }),
  openStore: openDeviceStore,
  storeNames: deviceStoreNames,
  onErased: (accountId) => storedWorkout(accountId).write(null),
  newSecret: () => fromByteArray(getRandomValues(new Uint8Array(32))),
});

// A dark screen asks the server nothing.
async function poll() {
  if (AppState.currentState !== 'background') await keeper.refresh();
  setTimeout(poll, keeper.state().token ? SIGNED_IN_POLL_MS : SIGNED_OUT_POLL_MS);
}

export async function openLink() {
  address = await readServerAddress();
  await keeper.open();
  onWake(keeper.refresh);
  onOtherTabWrite((key) => keeper.state().store?.noticeChange(key));
  poll();
}
