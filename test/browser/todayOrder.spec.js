import { TODAY_CARDS } from '#src/core/records/limits.js';
import { button, createUser, expect, signIn, test } from '../support/app.js';

const NAMES = ['Sleep', 'Steps', 'Calories', 'Daylight', 'Water', 'Sugar', 'Blood oxygen', 'HRV', 'Experiment'];
const DRAG_STEPS = 24;

const cards = (page) => button(page, new RegExp(`^(${NAMES.join('|')}|Start an experiment), `));
const row = (page, name) => page.getByText(name, { exact: true }).filter({ visible: true });
const moved = (page, name, place) => expect(page.getByText(`${name} is now in place ${place} of 9.`)).toBeVisible();
const nextFrame = (page) => page.evaluate(() => new Promise(requestAnimationFrame));

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const POINTERS = {
  mouse: async ({ mouse }) => ({
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    up: () => mouse.up(),
  }),
  async touch(page) {
    const session = await page.context().newCDPSession(page);
    const send = (type) => (point) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
    return { down: send('touchStart'), move: send('touchMove'), up: send('touchEnd') };
  },
};

/** Holds a card until the cards fold into a list, and returns that list. */
async function hold(page, pointer, card) {
  await card.scrollIntoViewIfNeeded();
  await pointer.down(await centreOf(card));
  await page.getByTestId('folded-cards').waitFor();
  return page.getByTestId('folded-cards');
}

async function slide(page, pointer, from, to) {
  for (let step = 1; step <= DRAG_STEPS; step += 1) {
    await pointer.move({ x: from.x, y: from.y + ((to.y - from.y) * step) / DRAG_STEPS });
    await nextFrame(page);
  }
}

async function drag(page, pointer, name, onto) {
  await nextFrame(page);
  const [from, to] = [await centreOf(row(page, name)), await centreOf(row(page, onto))];
  await pointer.down(from);
  await expect(button(page, `Move ${name} up`)).toHaveCSS('pointer-events', 'none');
  await pointer.move({ x: from.x, y: from.y + 2 * Math.sign(to.y - from.y) });
  await slide(page, pointer, from, to);
  await pointer.up();
}

for (const [kind, pointerOf] of Object.entries(POINTERS)) {
  test.describe(`by ${kind}`, () => {
    test.use({ hasTouch: kind === 'touch', isMobile: kind === 'touch' });

    test('acceptance 11: Water dragged to the top is still first after a restart', async ({ page, server }) => {
      await signIn(page, server, await createUser(server));
      const pointer = await pointerOf(page);
      await expect(cards(page).first()).toHaveAccessibleName(/^Sleep/);
      const water = button(page, /^Water, /);
      const list = await hold(page, pointer, water);
      await slide(page, pointer, await centreOf(water), await centreOf(row(list, 'Sleep')));
      if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/drag-${kind}.png` });
      await pointer.up();
      await expect(list).toBeHidden();
      await expect(cards(page).first()).toHaveAccessibleName(/^Water/);
      await page.reload();
      await expect(cards(page).first()).toHaveAccessibleName(/^Water/);
    });

    test('on a small phone, a card held still opens a list that fits, and drags land in turn', async ({
      page,
      server,
    }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await signIn(page, server, await createUser(server));
      const pointer = await pointerOf(page);
      await hold(page, pointer, button(page, /^Start an experiment/));
      await pointer.up();
      await button(page, 'Move Experiment up').waitFor();
      for (const name of NAMES) await expect(row(page, name)).toBeInViewport({ ratio: 1 });
      await drag(page, pointer, 'Experiment', 'Steps');
      await moved(page, 'Experiment', 2);
      await drag(page, pointer, 'Sleep', 'Sugar');
      await moved(page, 'Sleep', 7);
      await button(page, 'Done').click();
      const starts = [
        'Start an experiment',
        'Steps',
        'Calories',
        'Daylight',
        'Water',
        'Sugar',
        'Sleep',
        'Blood',
        'HRV',
      ];
      await expect(cards(page)).toHaveText(starts.map((start) => new RegExp(`^${start}`)));
    });

    test('a quick tap on a row leaves the list usable', async ({ page, server }) => {
      await signIn(page, server, await createUser(server), '/arrange');
      await row(page, 'Water')[kind === 'touch' ? 'tap' : 'click']();
      await button(page, 'Move Sugar up').click();
      await moved(page, 'Sugar', 5);
    });

    test('a drag lands in its place where the list had to be scrolled', async ({ page, server }) => {
      await page.setViewportSize({ width: 640, height: 320 });
      await signIn(page, server, await createUser(server), '/arrange');
      const pointer = await pointerOf(page);
      await button(page, 'Move HRV down').click();
      await row(page, 'HRV').scrollIntoViewIfNeeded();
      await drag(page, pointer, 'HRV', 'Sugar');
      await moved(page, 'HRV', 6);
    });
  });
}

test('a keyboard moves a card without dragging, and the order reaches the account', async ({ page, server }) => {
  const user = await createUser(server);
  await signIn(page, server, user);
  await button(page, 'Arrange cards').press('Enter');
  await expect(button(page, 'Move Sleep up')).toBeDisabled();
  await button(page, 'Move Sleep down').focus();
  for (const place of [2, 3]) {
    await page.keyboard.press('Enter');
    await moved(page, 'Sleep', place);
  }
  const saved = async () => (await user.syncAll()).records.find(({ id }) => id === 'cardOrder')?.data.cardOrder;
  await expect.poll(saved).toEqual(['steps', 'calories', 'sleep', ...TODAY_CARDS.slice(3)]);
});
