// Exports the web app to dist/, with compressed copies and a service worker. Does nothing when dist/ is current.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { gzipSync } from 'node:zlib';

const INPUTS = ['src', 'public', 'assets', 'scripts', 'index.js', 'app.json', 'metro.config.cjs', 'package.json'];
const APPS = [{ folder: 'dist/web', base: '/', env: {} }];
const STAMP = 'dist/build-id';

const filesIn = (path) =>
  statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => filesIn(join(path, name)));

function fingerprint() {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap(filesIn))
    if (!file.endsWith('.test.js')) hash.update(file).update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}

function exportApp({ folder, base, env }, id) {
  execSync(`npx expo export --platform web --output-dir ${folder}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const files = filesIn(folder).filter((file) => /\.(html|js|css|woff2|ico)$/.test(file));
  const addresses = files.map((file) => base + relative(folder, file).replaceAll(sep, '/'));
  const worker = readFileSync('scripts/serviceWorker.js', 'utf8');
  writeFileSync(join(folder, 'sw.js'), `const BUILD = ${JSON.stringify({ id, base, files: addresses })};\n${worker}`);
  for (const file of files.filter((name) => name.endsWith('.js'))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

const id = fingerprint();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== id) {
  console.error('Building the web app…');
  for (const app of APPS) exportApp(app, id);
  writeFileSync(STAMP, id);
}
