// Who is signed in on this device: `{ address, token, account }`, or `{ account, madeOn }` for the sample.
import { readSecret, writeSecret } from '../../storage/secrets';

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
