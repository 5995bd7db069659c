// Who is signed in on this device.
import { readSecret, writeSecret } from '#src/storage/secrets.js';

/**
 * @typedef {object} Session
 * @property {{ id: string, email?: string, sample?: boolean }} account
 * @property {string} [address] of the server. The sample has none
 * @property {string} [token]
 * @property {string} [madeOn] the day that the sample's stories count from
 */

export const SESSION_KEY = 'hsc-session';

export async function readSession() {
  try {
    const session = JSON.parse(await readSecret(SESSION_KEY));
    return session.account.id ? session : null;
  } catch {
    // Nothing is lost with it: signing in again finds the account's copy and queue.
    return null;
  }
}

export const writeSession = (session) => writeSecret(SESSION_KEY, session && JSON.stringify(session));
