// Limits wrong guesses of a password or code. Right ones cost nothing, so a household behind one address is safe,
// and one address runs out of tries for an account long before it can lock the owner out from elsewhere.
import pLimit from 'p-limit';
import { rateLimitedError } from '../http/rateLimit.js';

const WINDOW_MS = 15 * 60_000;
export const WRONG_GUESSES = { pair: 10, account: 50, address: 200 };

/** Returns `guess({ account, address }, check)`, which gives `check`'s result; a falsy one is a wrong guess. */
export function createGuessLimit(now) {
  // In order of creation, and so of expiry.
  const tallies = new Map();

  function forgetExpired() {
    for (const [key, { until }] of tallies) {
      if (until > now()) break;
      tallies.delete(key);
    }
  }

  async function judge(names, check) {
    forgetExpired();
    const keys = Object.entries(names).map(([scope, name]) => {
      const key = `${scope} ${name}`;
      const tally = tallies.get(key);
      if (tally?.count >= WRONG_GUESSES[scope]) throw rateLimitedError(tally.until - now());
      return key;
    });
    const result = await check();
    if (result) return result;
    for (const key of keys) {
      if (!tallies.has(key)) tallies.set(key, { count: 0, until: now() + WINDOW_MS });
      tallies.get(key).count += 1;
    }
    return result;
  }

  // An account's guesses take turns, or a burst would be checked before any of it was counted.
  const turns = new Map();
  return ({ account, address }, check) => {
    if (!turns.has(account)) turns.set(account, pLimit(1));
    const inTurn = turns.get(account);
    return inTurn(async () => {
      try {
        return await judge({ pair: `${address} ${account}`, account, address }, check);
      } finally {
        if (inTurn.pendingCount === 0) turns.delete(account);
      }
    });
  };
}
