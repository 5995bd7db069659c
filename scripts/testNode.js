// Runs every *.test.js under the given folders with Node's test runner, which has no globs on Node 20.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const folders = process.argv.length > 2 ? process.argv.slice(2) : ['src', 'server', 'test'];
const files = folders
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => file.endsWith('.test.js'));

if (files.length === 0) throw new Error(`There are no tests in ${folders.join(', ')}.`);

process.exit(
  spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...files], { stdio: 'inherit' }).status ?? 1,
);
