#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { INVITE_DAYS } from '#src/core/care/shareable.js';
import { issueSignUpCode } from './account/invitations.js';
import { buildServer } from './app.js';
import { backUp } from './db/backup.js';
import { openDatabase } from './db/open.js';
import { describeSettings, readSettings } from './settings.js';

const USAGE = `Usage:
  health-score-coach                 serve the app and its API
  health-score-coach backup FOLDER   copy the SQLite database into a new folder, also while the server runs
  health-score-coach invite          print a code that makes one account where SIGN_UP is "invited"

Settings, from the environment:
${describeSettings()}`;

const REQUESTS_END_MS = 5000;
const PROCESS_END_MS = 8000;

function explain(error, { PORT, HOST }) {
  if (error.code === 'EADDRINUSE') return `Port ${PORT} is in use. Stop the other program or set PORT.`;
  if (error.syscall === 'listen') return `Cannot listen on ${HOST}:${PORT} (${error.code}). Check HOST and PORT.`;
  return error.message;
}

/** Requests get a few seconds to finish. Cutting one off loses nothing, since a device keeps a write until it is answered. */
function stop(app) {
  setTimeout(() => app.server.closeAllConnections(), REQUESTS_END_MS).unref();
  setTimeout(() => process.exit(), PROCESS_END_MS).unref();
  app.close();
}

async function invite() {
  const db = await openDatabase(readSettings(process.env));
  const code = await issueSignUpCode(db, Date.now()).finally(() => db.destroy());
  console.log(`This code makes one account within ${INVITE_DAYS} days: ${code}`);
}

async function serve() {
  const app = await buildServer({ env: process.env });
  const { PORT, HOST } = app.settings;
  const address = await app.listen({ port: PORT, host: HOST }).catch((error) => {
    throw new Error(explain(error, app.settings));
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop(app));
  console.log(`Health Score Coach is running at ${address}`);
  if (app.settings.SIGN_UP === 'invited')
    console.log('Sign-up is by invitation. `health-score-coach invite` gives a code.');
}

async function run() {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) return serve();
  if (positionals.join() === 'invite') return invite();
  if (positionals[0] !== 'backup' || positionals.length !== 2) throw new Error(USAGE);
  console.log(`Backed up to ${backUp(readSettings(process.env), positionals[1])}`);
}

run().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
