// Runs suites through the app's own client. What the in-memory fake also does runs on both, so they cannot drift apart.
import { randomUUID } from 'node:crypto';
import { after, before, describe } from 'node:test';
import { createBackend } from '#src/services/backend/client.js';
import { createFake } from '#src/services/backend/fake.js';
import { TEST_PASSWORD, startTestServer } from '../support/server.js';

/**
 * `suite({ connect, signUp, moveClock })` declares tests. `connect({ token })` gives a backend, `signUp()` a new
 * account's `{ backend, token, account, email, password, recoveryCode }`, and `moveClock(ms)` moves the server's clock on.
 * `env` holds the server's settings.
 */
export function describeServer(title, suite, env) {
  describe(`${title}: real server`, () => {
    let server;
    let ahead = 0;
    before(async () => (server = await startTestServer({ now: () => Date.now() + ahead, env })));
    after(() => server.close());
    const connect = (options) => createBackend({ address: server.url, ...options });
    suite({
      connect,
      moveClock: (ms) => (ahead += ms),
      async signUp() {
        const credentials = { email: `${randomUUID()}@example.test`, password: TEST_PASSWORD };
        const reply = await connect().signUp(credentials);
        return { ...credentials, ...reply, backend: connect({ token: reply.token }) };
      },
    });
  });
}

/** The same on the fake too, where a suite has only `moveClock` and the `backend` of `signUp()`. */
export function describeBackends(title, suite, env) {
  describeServer(title, suite, env);
  describe(`${title}: fake`, () => {
    let ahead = 0;
    suite({ moveClock: (ms) => (ahead += ms), signUp: async () => createFake({ now: () => Date.now() + ahead }) });
  });
}
