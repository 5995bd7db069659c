// Opens and closes the account. It starts at launch, before React does, so that storage is read while the app draws.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBackend } from '#src/services/backend/client.js';
import { erasePickedFiles, eraseSharedFiles } from '#src/services/files/files.js';
import { noteOwner, reviewKeptAccounts } from '#src/services/session/keptAccounts.js';
import { openAccount } from '#src/services/session/openAccount.js';
import { SESSION_KEY, readSession, writeSession } from '#src/services/session/savedSession.js';
import { askStanding, closeRefusedStore } from '#src/services/session/standing.js';
import { onWake } from '#src/services/sync/wakeSignals.js';
import { eraseAccountSpace } from '#src/storage/accountSpace.js';
import { onOtherTabWrite } from '#src/storage/browserTabs.js';
import { createListeners } from '#src/storage/listeners.js';
import { eraseFeatures } from './Backgrounds.js';
import { loadRestOfApp } from './later.js';
import { forgetOpeningLink } from './openingLink';

const SIGNED_OUT = { opened: null, farewell: null, orphans: [] };

const openSample = async (options) => (await loadRestOfApp()).openSampleAccount(options);

export function createSessionKeeper() {
  const listeners = createListeners();
  let state = { ready: false, ...SIGNED_OUT };
  let latest;

  function show(changes) {
    state = { ...state, ready: true, ...changes };
    listeners.notify();
  }

  async function eraseKept(accountId) {
    await eraseFeatures(accountId);
    await eraseAccountSpace(AsyncStorage, accountId);
    eraseSharedFiles();
    show({ orphans: state.orphans.filter(({ id }) => id !== accountId) });
  }

  async function reviewKept() {
    const openId = state.opened?.account.id;
    const { deleted, orphans } = await reviewKeptAccounts({ storage: AsyncStorage, connect: createBackend, openId });
    for (const { id } of deleted) await eraseKept(id);
    if (!state.opened) show({ orphans, ...(deleted.length > 0 && { farewell: 'deleted' }) });
  }

  // Nothing waits for a review, and the next one makes up for one that failed.
  const reviewLater = () => void reviewKept().catch(() => {});

  async function leave(farewell, closeStore) {
    const { store, stop } = latest;
    show({ ...SIGNED_OUT, farewell });
    stop();
    await writeSession(null);
    await closeStore(store);
    eraseSharedFiles();
  }

  async function leaveRefused(opened, { token, account }) {
    // Without an answer the app stays open, and its next call is refused again.
    const standing = await askStanding(opened.backend, { accountId: account.id, token }).catch(() => null);
    if (!standing || state.opened !== opened) return;
    await leave(standing, (store) => closeRefusedStore(store, standing));
    if (standing === 'deleted') await eraseFeatures(account.id);
    reviewLater();
  }

  async function open(session) {
    let asking = null;
    const opened = await openAccount({
      session,
      openSample,
      onUnauthorized: () => (asking ??= leaveRefused(opened, session).finally(() => (asking = null))),
    });
    latest = opened;
    show({ ...SIGNED_OUT, opened });
    if (session.address) await noteOwner(AsyncStorage, session);
  }

  async function resume() {
    const session = await readSession();
    state.opened?.stop();
    await state.opened?.store.close();
    if (session) await open(session);
    else show(SIGNED_OUT);
    // An import that was cut short by closing the app has left its copy behind.
    erasePickedFiles();
    reviewLater();
  }

  onOtherTabWrite((key) => key === SESSION_KEY && resume());
  onWake(() => state.ready && reviewLater());

  return {
    resume,
    eraseKept,
    state: () => state,
    subscribe: listeners.subscribe,
    async begin(session) {
      await writeSession(session);
      await open(session);
    },
    async end({ keepUnsent = false, farewell = null } = {}) {
      const { account, backend } = latest;
      // Offline the token cannot be ended; it leaves the device all the same, and expires unused.
      backend.signOut().catch(() => {});
      await leave(farewell, (store) => store.close({ erase: keepUnsent ? 'copy' : 'all' }));
      forgetOpeningLink();
      if (!keepUnsent) await eraseFeatures(account.id);
      reviewLater();
    },
  };
}
