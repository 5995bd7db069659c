import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** Bundles serviceWorker.js and Workbox into `folder`/sw.js. `files` are the addresses to keep, all under `base`. */
export const writeServiceWorker = (folder, { id, base, files }) =>
  build({
    entryPoints: [fileURLToPath(new URL('serviceWorker.js', import.meta.url))],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ id, base, files }), 'process.env.NODE_ENV': '"production"' },
  });
