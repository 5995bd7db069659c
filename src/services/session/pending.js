import { createListeners } from '../../storage/listeners.js';

/** What the server waits for the user to confirm: `status()` is `{ recoveryCode, sharing }`, as last heard. */
export function createPending(ask) {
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
