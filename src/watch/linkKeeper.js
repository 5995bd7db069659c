// Keeps the watch linked to its account: fetches a code or a token, sends the queue and reads the score.
// All of that runs one step at a time, so an account's queue only ever travels with that account's token.
import pLimit from 'p-limit';
import { localDay } from '#src/core/days.js';
import { askStanding } from '#src/services/session/standing.js';
import { createSync } from '#src/services/sync/createSync.js';
import { createListeners } from '#src/storage/listeners.js';

const SIGNED_OUT = { token: null, glance: null, code: null };

// The watch shows no history. It keeps its latest months of entries only for a server that goes back to a backup.
const MONTHS_KEPT = 3;

// Under a name of its own, which the phone app in the same browser neither opens nor erases.
const STORE_PREFIX = 'watch-';

// A restored server refuses the watch's deletion of an entry that it never had, which is no news for the user.
const ignoringSpentDeletions = (store) => ({
  ...store,
  settleCopy: ({ refused, receipt }) =>
    store.settleCopy({ refused: refused.filter(({ deleted }) => !deleted), receipt }),
});

/**
 * `vault` reads and writes the link, `{ secret, status, code, accountId, token, glance, locale }`, and `lock(work)`
 * keeps other tabs from changing it meanwhile. `state()` is the link with the account's `store` and a `problem` code.
 * `storeNames()` lists what `openStore(name)` finds stored, and `onErased(accountId)` follows an account's deletion.
 */
export function createLinkKeeper({ vault, lock, connect, openStore, storeNames, onErased, newSecret }) {
  const listeners = createListeners();
  const inTurn = pLimit(1);
  let state = null;
  let link = {};
  let store = null;
  let problem = null;
  let wantsCode = false;
  let reviewedAs = null;
  let waiting = null;

  function publish() {
    state = { ...link, store, problem };
    listeners.notify();
  }

  async function switchStore(accountId) {
    const opened = await openStore(STORE_PREFIX + accountId);
    await opened.keepLatestShelves(MONTHS_KEPT);
    await store?.close();
    let { unsent } = opened.status();
    opened.subscribe(() => {
      if (opened.status().unsent > unsent) refresh();
      ({ unsent } = opened.status());
    });
    store = opened;
  }

  async function adopt(next) {
    if (next.accountId !== link.accountId && next.accountId) await switchStore(next.accountId);
    link = next;
    publish();
  }

  async function change(fields) {
    const next = { ...link, ...fields };
    if (JSON.stringify(next) === JSON.stringify(link)) return;
    await vault.write(next);
    await adopt(next);
  }

  async function seekToken() {
    await change({ secret: link.secret ?? newSecret() });
    const { status, accountId, token, codeHolds } = await connect().watchToken(link.secret);
    if (token) return change({ ...SIGNED_OUT, status, accountId, token });
    await change({ status, ...(!codeHolds && { code: null }) });
    if (wantsCode && !link.code) await change(await connect().watchCode(link.secret));
  }

  async function receive(_, backend) {
    const glance = await backend.watchScore(localDay());
    await change({ glance, locale: glance.locale });
  }

  async function exchange() {
    const backend = connect({ token: link.token });
    ({ problem } = await createSync({ store: ignoringSpentDeletions(store), backend, receive }).run());
    if (problem !== 'unauthorized') return;
    await ((await askStanding(backend, link)) === 'ended' ? store.eraseCopy() : store.oweCopy());
    await change({ ...SIGNED_OUT, status: 'disconnected' });
  }

  // At launch and whenever the link changes, also for accounts that this watch has left.
  async function eraseDeletedAccounts() {
    const stored = (await storeNames()).filter((name) => name.startsWith(STORE_PREFIX));
    const ids = new Set([...stored.map((name) => name.slice(STORE_PREFIX.length)), link.accountId]);
    for (const accountId of ids) {
      if (!accountId || (await askStanding(connect(), { accountId })) !== 'deleted') continue;
      await (await openStore(STORE_PREFIX + accountId)).close({ erase: 'all' });
      await onErased?.(accountId);
      if (accountId === link.accountId) await change({ accountId: null, locale: null });
    }
    reviewedAs = link.status;
  }

  const load = async () => adopt((await vault.read()) ?? {});

  async function step() {
    await load();
    if (link.token) await exchange();
    if (!link.token) {
      await seekToken();
      problem = null;
      if (link.token) await exchange();
    }
    if (!problem && link.status !== reviewedAs) await eraseDeletedAccounts();
  }

  /** Resolves, never rejects, after a step that began no earlier than this call. */
  function refresh() {
    waiting ??= inTurn(async () => {
      waiting = null;
      await lock(step).catch((error) => (problem = error.code ?? 'unknown'));
      publish();
    });
    return waiting;
  }

  return {
    refresh,
    /** Shows what is stored, without waiting for the server. */
    open: load,
    state: () => state,
    subscribe: listeners.subscribe,
    /** Keeps a valid pairing code in the state until the returned function is called. */
    keepCode() {
      wantsCode = true;
      refresh();
      return () => void (wantsCode = false);
    },
  };
}
