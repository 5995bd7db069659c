import { daySpan, shiftDay } from '#src/core/days.js';
import { planCoinFlips } from '#src/core/experiments/coinFlips.js';
import { PRESETS } from '#src/core/metrics.js';
import { dayValueWrite, presetWrite } from '#src/core/outcomes.js';
import { answerWrite, noteWrites, setAsideWrite } from '#src/core/records/dayNotes.js';
import {
  button,
  choice,
  createUser,
  downloadedText,
  expect,
  field,
  keptOffline,
  measured,
  shown,
  signIn,
  tab,
  test,
} from '../support/app.js';

const [BASELINE, START] = ['2026-01-18', '2026-02-01'];
const [GREEN, RED] = ['rgb(94, 220, 154)', 'rgb(255, 138, 128)'];

const around = (mean, count, swing = 300) =>
  Array.from({ length: count }, (_, index) => mean + (index % 2 ? swing : -swing));
const card = (page, id) => page.getByTestId(id).filter({ visible: true });
const verdict = (page) => card(page, 'verdict');
const experiment = (id, startDate, more) => ({
  type: 'experiment',
  id,
  data: { habit: 'Lunch walk', targetMetric: 'steps', startDate, createdOn: startDate, status: 'active', ...more },
});
const recordsOf = async (user, wanted) =>
  (await user.syncAll()).records.filter(({ type, deleted }) => type === wanted && !deleted).map(({ data }) => data);

async function openAt(page, server, user, time, path) {
  await page.clock.install({ time: new Date(`${time}:00+01:00`) });
  await signIn(page, server, user, path);
}

async function sharedText(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share the result').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance 7: 6,000 to 6,600 steps is improved at +10 % when day 14 ends', async ({ page, server }) => {
  const steps = measured('steps', BASELINE, [...around(6000, 14), ...around(6600, 14)]);
  const user = await createUser(server, [...steps, experiment('walk', START)]);
  await openAt(page, server, user, '2026-02-14T23:50', '/experiments/walk');
  await expect(shown(page, '13 days with data')).toBeVisible();
  await expect(verdict(page)).toHaveCount(0);

  await page.clock.fastForward('11:00');
  await expect(verdict(page)).toContainText('Improved');
  await expect(verdict(page)).toContainText('+10.0 %');
  await expect(
    page.getByRole('img', { name: /Baseline, 6,000 steps, 14 days with data\. With the habit, 6,600 steps/ }),
  ).toBeVisible();
});

test('a maybe has no colour, says how often chance gives it, and follows its data', async ({ page, server }) => {
  const user = await createUser(server, [
    ...measured('steps', BASELINE, [...around(6000, 14, 900), ...around(6500, 12, 900), 300]),
    experiment('walk', START),
    setAsideWrite('walk', '2026-02-13', 'ill'),
    answerWrite('walk', '2026-02-02', 'missed'),
    ...noteWrites('walk', '2026-02-02', '=rain all day'),
  ]);
  await openAt(page, server, user, '2026-02-15T09:00', '/experiments');
  await expect(shown(page, 'Improved, +8.3')).not.toHaveCSS('color', GREEN);
  await button(page, /Improved, \+8\.3.*This could be chance/).click();
  await expect(verdict(page)).toContainText(/Your two-week averages differ this much about 1 time in \d anyway/);
  await expect(verdict(page).getByRole('heading')).not.toHaveCSS('color', GREEN);
  await expect(shown(page, /Counting the 1 day you set aside: No clear change/)).toBeVisible();
  await expect(card(page, 'advice')).toContainText('would probably settle it');
  await expect(page.getByText('What else moved')).toHaveCount(0);

  const text = await sharedText(page);
  expect(text).toMatch(/Improved, \+8\.3.*\nThis could be chance[^]*Likely range[^]*Missed: 1[^]*no medical advice/);
  expect(text).not.toContain('rain');
  expect(await downloadedText(page, button(page, 'Export the days as CSV'))).toContain(
    `2026-02-02,test,2,7400,yes,,missed,"'=rain all day"`,
  );

  await expect.poll(() => recordsOf(user, 'firstVerdict')).toHaveLength(1);
  await field(page, 'Sat, Feb 14').fill('2000');
  await button(page, /^Save/).click();
  await expect(verdict(page)).toContainText('No clear change');
  await expect(shown(page, 'the first verdict, which was “Improved”')).toBeVisible();

  await expect(card(page, 'advice')).toContainText('More testing won’t settle a change this small');
  await button(page, 'Try a coin-flip round anyway').click();
  await expect(button(page, 'Start tomorrow')).toBeVisible();
});

test('neither late days nor a device that was away makes a verdict revised', async ({
  page,
  server,
  context,
  anotherBrowser,
}) => {
  const steps = measured('steps', BASELINE, [...around(6000, 24), ...around(9000, 4)]);
  const user = await createUser(server, [...steps.slice(0, 23), experiment('walk', START)]);
  await openAt(page, server, user, '2026-02-15T09:00', '/experiments/walk');
  await expect(verdict(page)).toContainText('Not enough data');
  await expect(shown(page, 'The last 5 days have no data yet')).toBeVisible();

  // This device stops on day 12, with enough days for a verdict of its own.
  const away = await anotherBrowser();
  await context.setOffline(true);
  await user.putMany(steps.slice(23, 24));
  await openAt(away, server, user, '2026-02-12T09:00', '/experiments/walk');
  await expect(shown(away, '10 days with data')).toBeVisible();
  await keptOffline(away);
  await away.context().setOffline(true);

  await user.putMany(steps.slice(24));
  await context.setOffline(false);
  await expect(verdict(page)).toContainText('Improved');
  await expect.poll(() => recordsOf(user, 'firstVerdict')).toHaveLength(1);

  await away.clock.setSystemTime(new Date('2026-02-16T09:00:00+01:00'));
  await away.clock.fastForward(61_000);
  await expect(verdict(away)).toContainText('No clear change');
  await button(away, /^Offline/).click();
  await expect(shown(away, '1 change is waiting')).toBeVisible();
  await away.goBack();
  await away.context().setOffline(false);
  await expect(verdict(away)).toContainText('Improved');
  await expect.poll(() => recordsOf(user, 'firstVerdict')).toHaveLength(2);
  await page.reload();
  await expect(verdict(page)).toContainText('Improved');
  for (const device of [page, away]) await expect(device.getByText('Revised')).toHaveCount(0);
});

test('a verdict that shows only until the sync arrives is not the first verdict', async ({ page, server }) => {
  const steps = measured('steps', BASELINE, [...around(6000, 24), ...around(9000, 4)]);
  const user = await createUser(server, [...steps.slice(0, 24), experiment('walk', START)]);
  await openAt(page, server, user, '2026-02-12T09:00', '/experiments/walk');
  await expect(shown(page, '10 days with data')).toBeVisible();

  let letThrough;
  const slowReply = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/api/sync*', (route) => slowReply.then(() => route.continue()));
  await user.putMany(steps.slice(24));
  await page.clock.setSystemTime(new Date('2026-02-16T09:00:00+01:00'));
  await page.reload();
  await expect(verdict(page)).toContainText('No clear change');
  letThrough();
  await expect(verdict(page)).toContainText('Improved');
  await expect.poll(() => recordsOf(user, 'firstVerdict')).toMatchObject([{ verdict: 'improved' }]);
});

test('a coin-flip round settles a rating, and the decision goes on paper', async ({ page, server }) => {
  const metric = PRESETS.sleepQuality;
  const habitDays = planCoinFlips({ startDate: '2026-02-16', seed: 3 });
  const habit = 'No <b>screens</b> & "news"';
  const subject = { habit, targetMetric: metric, direction: 'up' };
  const ratingOn = (date, index) => {
    if (date > shiftDay(START, 14)) return (habitDays.includes(date) ? 4 : 2) + (index % 2);
    return date >= START && index % 4 === 0 ? 4 : 2 + (index % 3);
  };
  const user = await createUser(server, [
    presetWrite(metric),
    ...daySpan(BASELINE, '2026-03-14').map((date, index) =>
      dayValueWrite({ metric, date, value: ratingOn(date, index) }),
    ),
    experiment('screens', START, subject),
    experiment('flips', '2026-02-16', { ...subject, habitDays, lag: 0, seriesId: 'screens' }),
    ...daySpan('2026-02-16', '2026-02-24').map((date) => answerWrite('flips', date, 'missed')),
  ]);
  await openAt(page, server, user, '2026-03-16T00:05', '/');
  await expect(shown(page, 'One night to go')).toBeVisible();
  await page.getByRole('radiogroup', { name: 'Night of Sun, Mar 15' }).getByRole('radio').nth(2).click();
  await button(page, /Improved, \+1\.\d.points.*probably made the difference.*2 rounds together/).click();

  await expect(verdict(page).getByRole('heading')).toHaveCSS('color', GREEN);
  await expect(verdict(page)).toContainText('You knew which days were which');
  await expect(verdict(page)).toContainText('9 of 42 days did not go as planned');
  await expect(button(page, /^Round 1.*Before and after[^]*could be chance/)).toBeVisible();
  await expect(page.getByRole('img', { name: /Off days, .* Habit days, / })).toBeVisible();
  await expect(card(page, 'advice')).toContainText('Keep it');
  expect(await sharedText(page)).toMatch(
    /2 rounds together\nImproved[^]*Round 1[^]*Round 2 · Coin-flip round[^]*Off days/,
  );

  await choice(page, 'Keeping it').click();
  await button(page, 'Add a note').click();
  // Another device changes the decision while the note is being written.
  await expect.poll(() => recordsOf(user, 'decision')).toEqual([{ decision: 'keeping' }]);
  await user.putMany([{ type: 'decision', id: 'screens', data: { decision: 'unsure' } }]);
  await field(page, 'Your note').fill('<img src=x> is only text');
  await button(page, 'Done').click();
  await button(page, 'What works for me').click();
  await expect(page.getByRole('heading', { name: 'Not sure' })).toBeVisible();

  await button(page, 'Print or save as PDF').click();
  const paper = page.frameLocator('#printed-page');
  await expect(paper.locator('section')).toContainText([`${habit} → Sleep quality`]);
  await expect(paper.locator('.note')).toHaveText('“<img src=x> is only text”');
  await expect(paper.locator('svg.days circle')).toHaveCount(56);
});

test('fewer calories in two rounds is drawn as an improvement', async ({ page, server }) => {
  const round = [...around(2400, 14, 60), ...around(2000, 14, 60)];
  const subject = { targetMetric: 'calories', direction: 'down' };
  const user = await createUser(server, [
    ...measured('calories', BASELINE, [...round, ...round]),
    experiment('plates', START, subject),
    experiment('again', '2026-03-01', { ...subject, seriesId: 'plates' }),
  ]);
  await signIn(page, server, user, '/experiments/plates');
  await expect(verdict(page)).toContainText(/2 rounds togetherImproved−16\.7/);
  await expect(verdict(page)).toContainText('not what caused it');
  const colours = await verdict(page)
    .locator('*')
    .evaluateAll((parts) => parts.map((part) => getComputedStyle(part).backgroundColor));
  expect([colours.includes(GREEN), colours.includes(RED)]).toEqual([true, false]);
});

test('typed sleep with a decimal comma gives a verdict; a bad value saves nothing', async ({ page, server }) => {
  const user = await createUser(server, [
    experiment('bed', '2026-02-15', { targetMetric: 'sleep', createdOn: '2026-06-01' }),
  ]);
  await signIn(page, server, user, '/data?metric=sleep&until=2026-02-14');
  const nights = page.getByRole('textbox', { name: /^Night of/ });
  for (const index of daySpan('2026-02-01', '2026-02-10').keys())
    await nights.nth(index).fill(index % 2 ? '7' : '7:00');
  await button(page, 'Later days').click();
  for (const index of daySpan('2026-02-01', '2026-02-10').keys())
    await nights.nth(index).fill(index % 2 ? '7,35' : '7.35');
  await nights.nth(12).fill('75');
  await button(page, 'Save 21 days').click();
  await expect(shown(page, 'Enter an amount from 1 h to 16 h.')).toBeVisible();
  await nights.nth(12).fill('');
  await button(page, 'Save 20 days').click();
  await expect(shown(page, 'Saved.')).toBeVisible();
  await button(page, 'Close').click();
  await tab(page, 'Experiments').click();
  await expect(button(page, /Improved, \+5\.0.*Look back/)).toBeVisible();
});

test('the sample account is labelled, works without a server and leaves nothing behind', async ({ page, server }) => {
  await page.goto(server.url);
  await keptOffline(page);
  await server.kill();
  await button(page, 'Try with sample data').click();
  await tab(page, 'Experiments').click();
  await choice(page, 'Kept').click();
  await expect(choice(page, 'Kept')).toBeChecked();
  await page.reload();
  await expect(choice(page, 'Kept')).toBeChecked();
  await button(page, /^What works for me/).click();
  await expect(button(page, /^No screens.*probably made the difference/).last()).toBeVisible();
  await expect(shown(page, 'Easier with the charger in the kitchen')).toBeVisible();
  await expect(shown(page, 'Sample account · made-up data')).toBeVisible();
  await button(page, 'Leave').click();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('sample'))))
    .toEqual([]);
});
