// Everything that a signed-in app needs, opened from a saved session.
import { localDay, monthSpan, shiftDay } from '#src/core/days.js';
import { onOtherTabWrite } from '#src/storage/browserTabs.js';
import { openDeviceStore } from '#src/storage/deviceStore.js';
import { createListeners } from '#src/storage/listeners.js';
import { createBackend } from '../backend/client.js';
import { createDeviceHealthStore } from '../health/healthStore.js';
import { createSync } from '../sync/createSync.js';
import { onWake } from '../sync/wakeSignals';

/**
 * @typedef {object} OpenedAccount
 * @property {import('./savedSession.js').Session['account']} account
 * @property {string} [address]
 * @property {import('#src/storage/recordStore.js').RecordStore} store
 * @property {import('../backend/calls.js').Backend} backend
 * @property {import('../health/healthStore.js').HealthStore} healthStore
 * @property {import('../sync/createSync.js').Sync} sync
 * @property {{ status: Function, subscribe: Function, refresh: Function }} pending
 * @property {Function} stop
 */

/** What the server waits for the user to confirm: `status()` is `{ recoveryCode, sharing }`, as last heard. */
function createPending(ask) {
  const listeners = createListeners();
  let status = {};
  let latest = 0;
  return {
    status: () => status,
    subscribe: listeners.subscribe,
    async refresh() {
      const turn = ++latest;
      const answer = await ask?.().catch(() => null);
      if (!answer || turn !== latest) return;
      status = answer;
      listeners.notify();
    },
  };
}

const UNDATED_SHELVES = [
  'setting',
  'goals',
  'experiment',
  'firstVerdict',
  'decision',
  'decisionNote',
  'importRun',
  'outcome',
];

function connect({ session, store, onUnauthorized, openSample }) {
  if (session.account.sample) return openSample({ store, madeOn: session.madeOn });
  return { backend: createBackend({ ...session, onUnauthorized }), healthStore: createDeviceHealthStore(store) };
}

/**
 * `openSample` stands in for the server and the health store of the sample account.
 * @returns {Promise<OpenedAccount>}
 */
export async function openAccount({ session, onUnauthorized, openSample }) {
  const store = await openDeviceStore(session.account.id);
  await store.load([...UNDATED_SHELVES, ...monthSpan(shiftDay(localDay(), -1), localDay())]);
  const { backend, healthStore } = await connect({ session, store, onUnauthorized, openSample });
  const sync = createSync({ store, backend });
  const pending = createPending(backend.pendingSteps);
  const stops = [onWake(sync.run), onWake(pending.refresh), onOtherTabWrite(store.noticeChange)];

  return {
    account: session.account,
    address: session.address,
    store,
    backend,
    healthStore,
    sync,
    pending,
    /** The store stays open, for whoever decides what it keeps. */
    stop() {
      stops.forEach((stop) => stop());
      sync.stop();
    },
  };
}
