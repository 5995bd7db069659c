// Opens and closes the account. It starts at launch, before React does, so that storage is read while the app draws.
import i18next from 'i18next';
import { eraseSharedFiles } from '../services/files/files';
import { openAccount } from '../services/session/openAccount.js';
import { SESSION_KEY, readSession, writeSession } from '../services/session/savedSession.js';
import { dropOtherCopies } from '../storage/accountSpace.js';
import { onOtherTabWrite } from '../storage/browserTabs';
import { deviceStorage } from '../storage/deviceStore.js';
import { FEATURES } from './features/index.js';
import { forgetOpeningLink } from './openingLink';

export function createSessionKeeper() {
  const listeners = new Set();
  let state = { ready: false, opened: null, expired: false };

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
    show({ opened });
    opened.sync.start();
  }

  async function leave({ expired = false, erase = false }) {
    const { opened } = state;
    show({ expired });
    await writeSession(null);
    await opened.close({ erase });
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
      if (!session.account.sample) await dropOtherCopies(deviceStorage, session.account.id);
      await writeSession(session);
      await open(session);
    },
    async end({ erase = true } = {}) {
      const { account, backend } = state.opened;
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
