/** What the server waits for the user to confirm: `status()` is `{ recoveryCode, sharing }`, as last heard. */
export function createPending(ask) {
  const listeners = new Set();
  let status = {};
  let latest = 0;
  return {
    status: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async refresh() {
      const turn = ++latest;
      const answer = await ask?.().catch(() => null);
      if (!answer || turn !== latest) return;
      status = answer;
      listeners.forEach((listener) => listener());
    },
  };
}
