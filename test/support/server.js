// Real servers for tests, on a free loopback port with empty storage. Both kinds have the calls of apiClient.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { buildServer } from '#server/app.js';
import { issueSession } from '#server/auth/sessions.js';
import { apiClient } from './apiClient.js';
import { createStorage } from './storage.js';

export { TEST_PASSWORD } from './apiClient.js';

export const SERVER_MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url));

/** A server in this process. `now` replaces its clock, and `logs` collects its log lines. */
export async function startTestServer({ env = {}, now } = {}) {
  const storage = await createStorage();
  const logs = [];
  const logStream = { write: (line) => logs.push(line) };
  const app = await buildServer({ env: { ...storage.env, ...env }, now, logStream }).catch(async (error) => {
    await storage.remove();
    throw error;
  });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  return {
    ...apiClient(url),
    url,
    app,
    db: app.db,
    env: app.env,
    logs,
    /** A client with a watch's token for `user`, without pairing. */
    watchOf: async (user) =>
      apiClient(url, await issueSession(app.db, { userId: user.id, kind: 'watch', now: app.now() })),
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await storage.remove();
    },
  };
}

/** Runs a script until it prints its address. Resolves to `{ url, kill }`. */
export function launch(script, env, onOutput = () => {}) {
  const child = spawn(process.execPath, [script], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  const killNow = () => child.kill('SIGKILL');
  process.once('exit', killNow);
  exited.then(() => process.off('exit', killNow));
  const kill = (signal = 'SIGKILL') => {
    child.kill(signal);
    return exited;
  };
  return new Promise((resolve, reject) => {
    let output = '';
    function collect(text) {
      onOutput(text);
      output += text;
      const url = /running at (\S+)\n/.exec(output)?.[1];
      if (url) resolve({ url, kill });
    }
    for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', collect);
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
}

/**
 * `node server/main.js` as a process. `kill(signal?)` stops it, with SIGKILL by default, and `restart()` starts it
 * again on the same port and data. Pass one server's `env` to another to have them share a database.
 */
export async function spawnServer({ env = {} } = {}) {
  const storage = await createStorage();
  const settings = { HOST: '127.0.0.1', PORT: '0', ...storage.env, ...env };
  const logs = [];
  const start = (PORT) => launch(SERVER_MAIN, { ...settings, PORT }, (text) => logs.push(text));
  let running = await start(settings.PORT).catch(async (error) => {
    await storage.remove();
    throw error;
  });
  const { url } = running;
  return {
    ...apiClient(url),
    url,
    env: settings,
    logs,
    kill: (signal) => running.kill(signal),
    async restart() {
      await running.kill();
      running = await start(new URL(url).port);
    },
    async close() {
      await running.kill();
      await storage.remove();
    },
  };
}
