// Installing the web app, and its service worker through upgrades. Small pages stand in for builds of other versions.
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeServiceWorker } from '../../scripts/writeServiceWorker.js';
import { expect, keptOffline, test } from '../support/app.js';
import { spawnServer } from '../support/server.js';

test('the app and the watch can each be added to a home screen', async ({ playwright, launchOptions, server }) => {
  // Chromium installs nothing from the private window that tests usually get.
  const profile = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await profile.newPage();
  const devTools = await profile.newCDPSession(page);
  for (const [path, name] of [
    ['/', 'Health Score Coach'],
    ['/watch', 'Health Score Watch'],
  ]) {
    await page.goto(server.url + path);
    expect((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
    const { errors, manifest, data } = await devTools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ name, startUrl: server.url + path, scope: server.url + path });
    for (const { src, sizes } of JSON.parse(data).icons) {
      const measure = async (address) => {
        const { width, height } = await createImageBitmap(await (await fetch(address)).blob());
        return `${width}x${height}`;
      };
      expect(await page.evaluate(measure, src)).toBe(sizes);
    }
  }
  await profile.close();
});

async function writeReleasedWorker(folder, build) {
  const worker = await readFile(new URL('../released/serviceWorker-0.1.0.js', import.meta.url), 'utf8');
  await writeFile(join(folder, 'sw.js'), `const BUILD = ${JSON.stringify(build)};\n${worker}`);
}

const withUpgrades = test.extend({
  /** A server whose app `publish(id)` replaces with a page titled `id` and one script, /_expo/`id`.js. */
  site: async ({ serverEnv }, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'web-app-'));
    const server = await spawnServer({ env: { ...serverEnv, WEB_DIR: folder } });
    async function publish(id, writeWorker = writeServiceWorker) {
      await rm(folder, { recursive: true });
      await mkdir(join(folder, '_expo'), { recursive: true });
      await writeFile(join(folder, 'index.html'), `<title>${id}</title>`);
      await writeFile(join(folder, `_expo/${id}.js`), id);
      await writeWorker(folder, { id, base: '/', files: ['/index.html', `/_expo/${id}.js`] });
    }
    await provide({ ...server, publish });
    await server.close();
    await rm(folder, { recursive: true });
  },
});

const installWorker = async (page) => {
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js').then((worker) => void worker.update()));
  await keptOffline(page);
};
const fetchText = (page, path) => page.evaluate(async (address) => (await fetch(address)).text(), path);
const keptBuilds = (page) => page.evaluate(() => caches.keys());
const isSettled = (page) =>
  page.evaluate(async () => {
    const { installing, waiting, active } = await navigator.serviceWorker.ready;
    return !installing && !waiting && active.state === 'activated';
  });

withUpgrades('an upgrade from 0.1.0 shows at once, and an open tab keeps its code', async ({ page, context, site }) => {
  await site.publish('first', writeReleasedWorker);
  await page.goto(site.url);
  await installWorker(page);

  for (const [before, id] of [
    ['first', 'second'],
    ['second', 'third'],
  ]) {
    await site.publish(id);
    const newTab = await context.newPage();
    await newTab.goto(site.url);
    await expect(newTab).toHaveTitle(id);
    await installWorker(newTab);
    await expect.poll(() => keptBuilds(newTab)).toEqual([`app / ${before}`, `app / ${id}`]);
    await expect.poll(() => isSettled(newTab)).toBe(true);
    expect(await fetchText(page, `/_expo/${before}.js`)).toBe(before);
  }

  await site.kill();
  await page.goto(`${site.url}/experiments/new`);
  await expect(page).toHaveTitle('third');
  expect(await fetchText(page, '/_expo/third.js')).toBe('third');
});

withUpgrades(
  'the kept page stands in for an error page, and never for the API or the watch',
  async ({ page, site }) => {
    await site.publish('only');
    await page.goto(site.url);
    await installWorker(page);
    await page.goto(`${site.url}/missing.html`);
    await expect(page).toHaveTitle('only');
    expect(await fetchText(page, '/api/openapi.json')).toContain('openapi');

    await site.kill();
    await expect(fetchText(page, '/api/openapi.json')).rejects.toThrow('Failed to fetch');
    for (const path of ['/api/openapi.json', '/watch', '/watch?code=1']) {
      await expect((await page.context().newPage()).goto(site.url + path)).rejects.toThrow('ERR_CONNECTION_REFUSED');
    }
  },
);
