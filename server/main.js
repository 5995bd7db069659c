#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { buildServer } from './app.js';
import { backUp } from './db/backup.js';
import { describeSettings, readSettings } from './settings.js';

const USAGE = `Usage:
  health-score-coach                 serve the app and its API
  health-score-coach backup FOLDER   copy the SQLite database into a new folder, also while the server runs

Settings, from the environment:
${describeSettings()}`;

function explain(error, { PORT, HOST }) {
  if (error.code === 'EADDRINUSE') return `Port ${PORT} is in use. Stop the other program or set PORT.`;
  if (error.syscall === 'listen') return `Cannot listen on ${HOST}:${PORT} (${error.code}). Check HOST and PORT.`;
  return error.message;
}

async function serve() {
  const app = await buildServer({ env: process.env });
  const { PORT, HOST } = app.settings;
  const address = await app.listen({ port: PORT, host: HOST }).catch((error) => {
    throw new Error(explain(error, app.settings));
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  console.log(`Health Score Coach is running at ${address}`);
}

async function run() {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) return serve();
  if (positionals[0] !== 'backup' || positionals.length !== 2) throw new Error(USAGE);
  console.log(`Backed up to ${backUp(readSettings(process.env), positionals[1])}`);
}

run().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
