// Every screen of the watch, as the phone's tour takes them. With SHOTS=folder it also keeps a picture of each.
import { axeFaults, tourLanguages } from '../support/access.js';
import { button, createUser, dayFromToday, expect, shown, test } from '../support/app.js';
import { daysScoring85 } from '../support/history.js';
import { wordsIn } from '../support/words.js';

const SET_UPS = [['en', 240], ...tourLanguages().map((language) => [language, 160])];
// A screen's name, the button that leads to it, and one that it shows.
const WALK = [
  ['workout', 'workout.title', 'start'],
  ['timing', 'start', 'workout.pause'],
  ['discarded', 'discard', 'undo'],
  ['timing-again', 'undo', 'end'],
  ['doubted', 'end', 'workout.keep'],
  ['saved', 'workout.keep', 'done'],
  ['home', 'done', 'breathe.title'],
  ['breathe', 'breathe.title', 'start'],
  ['breathing', 'start', 'end'],
];

/** Visible text and round controls that reach past the face's circle, and controls under 44 px. */
function misfits() {
  const radius = window.innerWidth / 2;
  const reaches = ({ left, right, top, bottom }, corner) =>
    [left + corner, right - corner].some((x) =>
      [top + corner, bottom - corner].some((y) => Math.hypot(x - radius, y - radius) + corner > radius),
    );
  const controls = [...document.querySelectorAll('button')].filter((node) => {
    const box = node.getBoundingClientRect();
    return box.width > 0 && (Math.min(box.width, box.height) < 44 || reaches(box, box.height / 2));
  });
  const texts = [...document.querySelectorAll('[dir=auto]')].filter((node) => {
    const range = document.createRange();
    range.selectNodeContents(node);
    return node.scrollWidth > node.clientWidth || [...range.getClientRects()].some((box) => reaches(box, 0));
  });
  return [...controls, ...texts].map((node) => node.ariaLabel ?? node.textContent);
}

for (const [locale, size] of SET_UPS) {
  test.describe(`${locale} on a round face of ${size} px`, () => {
    const t = wordsIn(locale);
    test.use({ locale, viewport: { width: size, height: size } });

    test('every screen fits and passes axe', async ({ page, server }) => {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      const key = (name) => button(page, t(`watch.${name}`));
      async function inspect(name, landmark) {
        await expect(landmark).toBeEnabled();
        expect.soft([...(await page.evaluate(misfits)), ...(await axeFaults(page))], name).toEqual([]);
        if (process.env.SHOTS)
          await page.screenshot({ path: `${process.env.SHOTS}/watch-${locale}-${size}/${name}.png` });
      }
      const user = await createUser(server, daysScoring85(dayFromToday(), 2));
      const code = shown(page, /^\w{4}-\w{4}$/);
      await page.goto(`${server.url}/watch`);
      await inspect('code', code);
      await user.call('POST', '/auth/watch/pair', { code: await code.textContent() });
      for (const [name, tap, next] of WALK) {
        await key(tap).click();
        await inspect(name, key(next));
      }
      expect((await page.getByTestId('breath').boundingBox()).width).toBe(size);
      await user.call('POST', '/auth/watch/disconnect');
      await inspect('disconnected', key('signIn.useCode'));
    });
  });
}
