// Runs one suite against the real server and against its in-memory fake, so that they cannot drift apart.
import { randomUUID } from 'node:crypto';
import { after, before, describe } from 'node:test';
import { createBackend } from '../../src/services/backend/client.js';
import { createFakeServer } from '../../src/services/backend/fake/index.js';
import { TEST_PASSWORD, startTestServer } from '../support/server.js';

const STARTERS = {
  'real server': async (now, env) => {
    const server = await startTestServer({ now, env });
    return { connect: (options) => createBackend({ address: server.url, ...options }), close: server.close };
  },
  fake: async (now) => ({ connect: createFakeServer({ now }).connect, close() {} }),
};

/**
 * `suite({ connect, signUp, moveClock })` declares tests. `connect({ token })` gives a backend, `signUp()` a new
 * account's `{ backend, token, account, email, password, recoveryCode }`, and `moveClock(ms)` moves the server's clock on.
 * `env` holds the real server's settings.
 */
export function describeBackends(title, suite, env) {
  for (const [name, start] of Object.entries(STARTERS)) {
    describe(`${title}: ${name}`, () => {
      let server;
      let ahead = 0;
      before(async () => (server = await start(() => Date.now() + ahead, env)));
      after(() => server.close());
      const connect = (options) => server.connect(options);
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
}
