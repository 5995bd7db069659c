// Opens and closes the account. It starts at launch, before React does, so that storage is read while the app draws.
import i18next from 'i18next';
import { eraseSharedFiles } from '../services/files/files';
import { openAccount } from '../services/session/openAccount.js';
import { SESSION_KEY, readSession, writeSession } from '../services/session/savedSession.js';
import { onOtherTabWrite } from '../storage/browserTabs';
import { FEATURES } from './features/index.js';
import { forgetOpeningLink } from './openingLink';

export function createSessionKeeper() {
  const listeners = new Set();
  let state = { ready: false, opened: null, expired: false };
  let latest;

  function show(next) {
    state = { ready: true, opened: null, expired: false, ...next };
    listeners.forEach((listener) => listener());
  }

  async function open(session) {
    const opened = await openAccount({
      session,
      onUnauthorized: () => state.opened === opened && leave({ expired: true }),
      habitText: (starter) => i18next.t(`experiments.starters.${starter}`),
    });
    latest = opened;
    show({ opened });
  }

  // The copy goes even when the queue stays: after a 401 the device may no longer be the user's.
  async function leave({ expired = false, erase = false }) {
    show({ expired });
    await writeSession(null);
    await latest.close({ erase: erase ? 'all' : 'copy' });
  }

  async function resume() {
    const session = await readSession();
    await state.opened?.close();
    if (session) await open(session);
    else show({});
  }

  onOtherTabWrite((key) => key === SESSION_KEY && resume());

  return {
    resume,
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async begin(session) {
      await writeSession(session);
      await open(session);
    },
    async end({ erase = true } = {}) {
      const { account, backend } = latest;
      // Offline the token cannot be ended; it leaves the device all the same, and expires unused.
      backend.signOut().catch(() => {});
      await leave({ erase });
      forgetOpeningLink();
      if (!erase) return;
      eraseSharedFiles();
      await Promise.all(FEATURES.map(({ onSignOut }) => onSignOut?.(account.id)));
    },
  };
}
