import { openSnapshot, releases } from '../released/snapshots.js';
import { button, expect, shown, tab, test } from '../support/app.js';
import { idsOf } from '../support/records.js';

for (const release of releases()) {
  test(`a phone and a watch that ran ${release} open signed in, and send what was unsent`, async ({
    anotherBrowser,
  }) => {
    const { server, close, at, member, phone, watch } = await openSnapshot(release);

    async function reopen({ storage }, path) {
      // The session names the server, whose port differs from run to run.
      const localStorage = Object.entries(storage).map(([name, text]) => ({
        name,
        value: text.replace(/http:\/\/127\.0\.0\.1:\d+/, server.url),
      }));
      const page = await anotherBrowser({ storageState: { origins: [{ origin: server.url, localStorage }] } });
      await page.clock.install({ time: new Date(at) });
      await page.goto(server.url + path);
      return page;
    }

    try {
      const app = await reopen(phone, '/');
      await expect(app.getByLabel(/^Life score: 85/)).toBeVisible();
      await tab(app, 'Experiments').click();
      await button(app, /Walk after lunch/).click();
      await expect(shown(app, 'Improved')).toBeVisible();

      const face = await reopen(watch, '/watch');
      await expect(face.getByLabel(/^Life score: 85/)).toBeVisible();
      await expect
        .poll(async () => idsOf((await server.withToken(member.token).syncAll()).records))
        .toEqual(expect.arrayContaining(['unsent', 'unsent-on-watch']));
    } finally {
      await close();
    }
  });
}
