// A way through every screen and sheet of the phone app. A stop is `[name, address, ...taps]`, where a tap is the key of a
// button's label or a function of the page.
import { historyUpTo } from './thoroughUser.js';
import { mondayOf, shiftDay } from '#src/core/days.js';
import { planCoinFlips } from '#src/core/experiments/coinFlips.js';
import { PRESETS } from '#src/core/metrics.js';
import { presetWrite } from '#src/core/outcomes.js';
import { button, chooseFile, createUser, shown } from './app.js';
import { ratedDays, session } from './history.js';
import { experimentWrite } from './records.js';

// A Thursday in September has long names in most languages.
export const TODAY = '2026-09-24';

const SHARED = ['score', 'alert', 'steps', 'sleep', 'restingHr'];
const UNCLEAR_CSV =
  'Date,Steps,Sleep,Mood\n01/02/2024,8100,7:30,fine\n02/03/2024,many,6:45,good\n03/04/2024,9300,8:05,\n2024-05-06,400,,\n2024-05-06,700,,\n';

const startingWith = (text) => (page) => page.locator(`button[aria-label^="${text}"]:visible`).last().click();

/** An account with 70 days of everything, an experiment in each state, and relatives in both directions. */
export async function fullAccount(server, locale) {
  const planned = (id, targetMetric, days, more) =>
    experimentWrite(id, { targetMetric, startDate: shiftDay(TODAY, days), createdOn: shiftDay(TODAY, -20), ...more });
  const rated = { starter: 'noScreensInBed', direction: 'up' };
  const records = [
    { type: 'setting', id: 'locale', data: { locale } },
    ...historyUpTo(TODAY, 70),
    planned('scheduled', 'water', 3, { starter: 'waterWithMeals' }),
    presetWrite(PRESETS.mood),
    planned('flips', PRESETS.mood, -2, {
      starter: 'goodThings',
      direction: 'up',
      lag: 0,
      habitDays: planCoinFlips({ startDate: shiftDay(TODAY, -2), seed: 1 }),
    }),
    planned('first-round', PRESETS.sleepQuality, -46, rated),
    planned('second-round', PRESETS.sleepQuality, -31, {
      ...rated,
      seriesId: 'first-round',
      lag: 0,
      habitDays: planCoinFlips({ startDate: shiftDay(TODAY, -31), seed: 2 }),
    }),
    { type: 'decision', id: 'first-round', data: { decision: 'unsure' } },
    { type: 'decisionNote', id: 'first-round', data: { note: 'Easier with the charger in the kitchen.' } },
    planned('abandoned', 'sugar', -9, { starter: 'noSweetDrinks', status: 'abandoned', abandonedOn: TODAY }),
    planned('sparse', 'restingHr', -66, { starter: 'earlyDinner' }),
    ...ratedDays(PRESETS.sleepQuality, shiftDay(TODAY, -1), 60),
    { type: 'outcome', id: 'number-day-waist', data: { name: 'Waist', unitName: 'cm', better: 'down' } },
    session('workout', TODAY, 35, { kind: 'strength' }),
    session('mindfulSession', TODAY, 3),
  ];
  const user = await createUser(server, records);
  const relative = await createUser(server, historyUpTo(TODAY, 3));
  const stranger = await createUser(server);

  const invite = async (carer, alias) => (await carer.call('POST', '/care/invites', { alias, metrics: SHARED })).body;
  async function follow(carer, member) {
    const { id, code } = await invite(carer, 'Mum');
    await member.call('POST', '/care/accept', { code, metrics: SHARED });
    return id;
  }
  await invite(user, 'Dad');
  const experimentOf = (starter) => records.find(({ data }) => data.starter === starter).id;
  return {
    user,
    finished: experimentOf('lunchWalk'),
    running: experimentOf('noLateCaffeine'),
    meal: records.findLast(({ type }) => type === 'meal'),
    member: await follow(user, relative),
    carer: await follow(relative, user),
    code: (await invite(stranger, 'Aunt')).code,
  };
}

export const fullStops = (t, { finished, running, meal, member, carer, code }) => [
  ['today', '/'],
  ['score', '/score'],
  ['steps', '/metric/steps'],
  ['hrv', '/metric/hrv'],
  ['resting-heart-rate', '/metric/restingHr'],
  ['blood-oxygen', '/metric/spo2'],
  ['water', '/log/water'],
  ['sugar-entry', '/log/sugar', startingWith('5')],
  ['measured-sleep', '/sleep'],
  ['arrange', '/arrange'],
  ['experiments', '/experiments'],
  ['finished', `/experiments/${finished}`],
  ['running', `/experiments/${running}`],
  ['day', `/experiments/${running}`, startingWith(t('experiments.dayOf', { day: 2, total: 14 }))],
  ['abandon', `/experiments/${running}`, 'results.abandon.action'],
  ['scheduled', '/experiments/scheduled'],
  ['abandoned', '/experiments/abandoned'],
  ['too-few-days', '/experiments/sparse'],
  ['pooled', '/experiments/second-round'],
  ['what-works', '/experiments/what-works'],
  ['decision', '/experiments/what-works', startingWith(t('results.decision.change'))],
  ['all-days', `/experiments/${running}/days`],
  ['method', '/experiments/method'],
  ['coin-flip-round', '/experiments/flips'],
  ['next-round', `/experiments/${finished}/next?design=coin_flip`],
  ['edit-experiment', `/experiments/${running}/edit`],
  ['question', '/experiments/new'],
  ['habit', '/experiments/new?metric=calories'],
  ['ideas', '/experiments/new', 'experiments.new.ideas'],
  ['plan', '/experiments/new?metric=hrv', startingWith(t('experiments.starters.slowBreathing'))],
  ['reminders', '/reminders'],
  ['past-days', '/data'],
  ['metrics', '/data', startingWith(t('metrics.steps'))],
  ['past-ratings', `/data?metric=${PRESETS.sleepQuality}&date=${shiftDay(TODAY, -5)}`],
  ['outcomes', '/outcomes'],
  ['add-outcome', '/outcomes', 'outcomes.add.title'],
  ['new-outcome', '/outcomes', 'outcomes.add.title', 'outcomes.add.other'],
  ['outcome', `/outcomes/${PRESETS.sleepQuality}`],
  ['edit-outcome', '/outcomes/number-day-waist', 'outcomes.edit'],
  ['connect', '/connect'],
  ['connect-steps', '/connect', 'feed.makeKey', (page) => page.getByTestId('feed-key').waitFor()],
  ['import', '/import'],
  // Two stops after the key's making, and so in the same half of the tour.
  ['connected', '/connect', (page) => button(page, t('feed.again')).waitFor()],
  ['import-steps', '/import', startingWith('Garmin')],
  [
    'import-preview',
    '/import',
    (page) =>
      chooseFile(page, button(page, t('data.import.choose')), {
        name: 'days.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(UNCLEAR_CSV),
      }),
    (page) => shown(page, t('data.import.nothingSaved')).waitFor(),
  ],
  ['meals', '/meals'],
  ['meal', `/meals/${meal.data.date}/${meal.id}`],
  ['coach', '/coach'],
  ['answer', '/coach', 'coach.suggested.experiment', (page) => shown(page, t('coach.by.built_in')).waitFor()],
  ['coach-picker', '/coach', 'coach.picker.title'],
  ['reports', '/reports'],
  ['report', `/reports/${shiftDay(mondayOf(TODAY), -7)}`],
  ['family', '/family'],
  ['invite-code', '/family', 'family.code.title'],
  ['invite', '/family/invite'],
  ['member', `/family/members/${member}`],
  ['invitation', `/invite/${code}`],
  ['settings', '/settings'],
  ['account', '/settings/account'],
  ['delete-account', '/settings/account', 'settings.delete.action'],
  ['password', '/settings/account/password'],
  ['recovery-code', '/recovery-code'],
  ['goals', '/settings/goals'],
  ['language', '/settings/language'],
  ['privacy', '/settings/privacy'],
  ['sharing', '/settings/sharing'],
  ['change-sharing', `/settings/sharing/${carer}`],
  ['watch', '/settings/watch'],
  ['sync', '/sync'],
];

export const emptyStops = (t) => [
  ['empty-today', '/'],
  ['empty-score', '/score'],
  ['empty-steps', '/metric/steps'],
  ['empty-sugar', '/log/sugar'],
  ['sleep', '/sleep'],
  ['empty-experiments', '/experiments'],
  ['empty-what-works', '/experiments/what-works'],
  ['no-baseline', '/experiments/new', 'experiments.new.ideas', startingWith(t('experiments.starters.lunchWalk'))],
  ['empty-outcomes', '/outcomes'],
  ['empty-meals', '/meals'],
  ['new-meal', '/meals', 'meals.byHand'],
  ['empty-reports', '/reports'],
  ['empty-family', '/family'],
  ['empty-sharing', '/settings/sharing'],
];
