import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as posts from '#test/support/feedPosts.js';
import { dailyReadings } from '../dailyValues.js';
import { addressProblem } from './address.js';
import { readPost } from './readPost.js';
import { rebuildDays } from './rebuild.js';

const { ZONE, appleTime, autoExportPost, drinkRecord, sleepSession, stepTotal, utcAt, webhookPost } = posts;
const [SUNDAY, MONDAY, TUESDAY] = ['2026-03-08', '2026-03-09', '2026-03-10'];
const NOW = utcAt(TUESDAY, '12:00');

/** An account in memory. */
function openFeed() {
  const [days, records] = [new Map(), new Map()];
  const live = () => [...records.values()].filter(({ deleted }) => !deleted);
  const kept = {
    waiting: (before) => [...days.values()].filter(({ waiting, day }) => waiting && day < before),
    days: (wanted, { from = -Infinity, to = Infinity } = {}) =>
      structuredClone([...days.values()].filter(({ kind, day }) => kind === wanted && day >= from && day <= to)),
    samples: () => live().filter(({ type }) => type === 'healthSample'),
    deletedWorkouts: () => [],
  };
  let takenAt = 0;
  return {
    days,
    live,
    readings: () => dailyReadings(live()),
    async post(json, { now = NOW, timeZone = ZONE } = {}) {
      const post = readPost(json, { timeZone, now: Date.parse(now) / 1000 });
      takenAt = Math.max(takenAt, post.takenAt);
      const rebuilt = await rebuildDays(post.items, { timeZone, takenAt, kept });
      for (const one of rebuilt.days) days.set(`${one.kind} ${one.day}`, JSON.parse(JSON.stringify(one)));
      for (const write of rebuilt.writes) records.set(write.id, write);
      return { ...post, ...rebuilt };
    },
  };
}

async function readingsOf(...bodies) {
  const feed = openFeed();
  for (const body of bodies) await feed.post(body);
  return feed.readings();
}

const brief = (days) =>
  Object.fromEntries(Object.entries(days).map(([date, { value, partial }]) => [date, partial ? [value] : value]));

for (const [sender, postOf] of Object.entries(posts.POSTS_OF_A_DAY)) {
  test(`${sender}: a day arrives with its night under the evening, and today is a part day`, async () => {
    const day = { steps: 8412, sleep: 450, water: 1500 };
    const { steps, sleep, water } = await readingsOf(
      postOf({ ...day, date: MONDAY }),
      postOf({ ...day, date: TUESDAY, steps: 900 }, NOW),
    );
    assert.deepEqual(brief(steps), { [MONDAY]: 8412, [TUESDAY]: [900] });
    assert.deepEqual(brief(sleep), { [SUNDAY]: 450, [MONDAY]: 450 });
    assert.deepEqual(brief(water), { [MONDAY]: 1500, [TUESDAY]: [1500] });
  });
}

const MONDAYS_POSTS = [
  webhookPost(utcAt(MONDAY, '09:00'), {
    steps: [
      { ...stepTotal(SUNDAY, 2000), start_time: utcAt(SUNDAY, '09:00') },
      stepTotal(MONDAY, 500, utcAt(MONDAY, '09:00')),
    ],
    sleep: [sleepSession(MONDAY, 400)],
    hydration: [drinkRecord('a', utcAt(MONDAY, '08:00'), 0.25), drinkRecord('b', utcAt(MONDAY, '08:00'), 0.25)],
    oxygen_saturation: [{ time: utcAt(MONDAY, '03:00'), avg: 90, percentage: 90, metadata: { id: 'first' } }],
  }),
  webhookPost(utcAt(MONDAY, '23:30'), {
    steps: [stepTotal(MONDAY, 9100, utcAt(MONDAY, '23:30'))],
    hydration: [drinkRecord('c', utcAt(MONDAY, '13:00'), 0.5), drinkRecord('d', utcAt(MONDAY, '14:00'), 1)],
    oxygen_saturation: [{ time: utcAt(MONDAY, '03:00'), avg: 94, percentage: 94, metadata: { id: 'earlier' } }],
    total_calories: [{ calories: 2500, start_time: utcAt(MONDAY), end_time: utcAt(TUESDAY) }],
  }),
  webhookPost(utcAt(TUESDAY, '08:00'), {
    steps: [stepTotal(MONDAY, 9000)],
    oxygen_saturation: [{ time: utcAt(MONDAY, '03:01'), avg: 96, percentage: 96 }],
  }),
  webhookPost(utcAt(TUESDAY, '08:00'), {
    hydration: [drinkRecord('c', utcAt(SUNDAY, '13:00'), 0.4, utcAt(TUESDAY, '07:00'))],
    deleted: [{ type: 'hydration', id: 'd' }],
  }),
];

test('repeats, parts, edits and deletions give the same days in any order', async () => {
  const orders = fc.shuffledSubarray([...MONDAYS_POSTS, ...MONDAYS_POSTS], { minLength: 8 });
  const property = fc.asyncProperty(orders, async (bodies) => {
    const { steps, sleep, water, spo2, calories } = await readingsOf(...bodies);
    assert.deepEqual([steps, sleep, water, spo2, calories].map(brief), [
      { [SUNDAY]: [2000], [MONDAY]: 9000 },
      { [SUNDAY]: 400 },
      { [SUNDAY]: 400, [MONDAY]: 500 },
      { [MONDAY]: 95 },
      {},
    ]);
  });
  await fc.assert(property, { seed: 14, numRuns: 30 });
});

test('a day’s drinks are whole once a post from a later day has come, and its steps once their total is', async () => {
  const before = await readingsOf(...MONDAYS_POSTS.slice(0, 2));
  assert.deepEqual([brief(before.water)[MONDAY], brief(before.steps)[MONDAY]], [[2000], [9100]]);
  const after = await readingsOf(
    ...MONDAYS_POSTS.slice(0, 2),
    webhookPost(NOW, { sleep: [sleepSession(TUESDAY, 400)] }),
  );
  assert.deepEqual([brief(after.water)[MONDAY], brief(after.steps)[MONDAY]], [2000, [9100]]);
});

test('where a watch and a phone counted the same time, it counts once', async () => {
  const walk = (type, count, until) => ({
    count,
    start_time: utcAt(MONDAY, '10:00'),
    end_time: utcAt(MONDAY, until),
    metadata: { id: `by-${type}`, data_origin: `app-${type}`, device: { type } },
  });
  const { steps } = await readingsOf(webhookPost(NOW, { steps: [walk(2, 4000, '12:00'), walk(1, 2200, '11:00')] }));
  assert.equal(steps[MONDAY].value, 4200);
});

test('samples that Health Auto Export sends again count once, and a night is joined from its stages', async () => {
  const stage = (value, [startDate, endDate]) => ({ value, startDate, endDate, source: 'Apple Watch' });
  const postOf = (times, stages) =>
    autoExportPost([
      { name: 'dietary_water', units: 'mL', data: times.map((time) => ({ date: appleTime(MONDAY, time), qty: 250 })) },
      { name: 'sleep_analysis', units: 'hr', data: stages },
      { name: 'active_energy', units: 'kcal', data: [{ date: appleTime(MONDAY), qty: 600 }] },
    ]);
  const first = postOf(['08:00', '08:00'], [stage('Core', [appleTime(SUNDAY, '23:00'), appleTime(MONDAY, '02:00')])]);
  const second = postOf(
    ['08:00', '08:00', '12:00'],
    [
      stage('Awake', [appleTime(MONDAY, '02:00'), appleTime(MONDAY, '03:00')]),
      stage('REM', [appleTime(MONDAY, '03:00'), appleTime(MONDAY, '07:00')]),
    ],
  );
  const { water, sleep, calories } = await readingsOf(second, first, second);
  assert.deepEqual([water, sleep, calories].map(brief), [{ [MONDAY]: 750 }, { [SUNDAY]: 420 }, {}]);
});

test('a workout arrives once, moves with an edit and goes with its deletion', async () => {
  const run = (time, modified) => ({
    type: '56',
    start_time: utcAt(MONDAY, time),
    end_time: utcAt(MONDAY, '19:00'),
    metadata: { id: 'run', last_modified_time: modified },
  });
  const feed = openFeed();
  const workouts = () => feed.live().map(({ data }) => [data.date, data.kind, data.seconds]);
  await feed.post(webhookPost(utcAt(MONDAY, '20:00'), { exercise: [run('18:00')] }));
  await feed.post(webhookPost(utcAt(MONDAY, '22:00'), { exercise: [run('18:30', utcAt(MONDAY, '21:00'))] }));
  assert.deepEqual(workouts(), [[MONDAY, 'run', 1800]]);
  await feed.post(webhookPost(NOW, { deleted: [{ type: 'exercise', id: 'run' }] }));
  const walk = {
    name: 'Outdoor Walk',
    start: appleTime(SUNDAY, '10:00'),
    end: appleTime(SUNDAY, '11:00'),
    duration: 3000,
  };
  await feed.post({ data: { workouts: [walk] } });
  assert.deepEqual(workouts(), [[SUNDAY, 'walk', 3000]]);
});

test('a move to another zone leaves earlier days where they were', async () => {
  const feed = openFeed();
  await feed.post(webhookPost(NOW, { hydration: [drinkRecord('home', '2026-03-09T01:00:00Z', 1)] }));
  const abroad = webhookPost(NOW, { hydration: [drinkRecord('away', '2026-03-10T01:00:00Z', 0.5)] });
  await feed.post(abroad, { timeZone: 'America/New_York' });
  assert.deepEqual(brief(feed.readings().water), { [MONDAY]: 1500 });
});

test('a late sample for a day whose samples were dropped does not replace the day', async () => {
  const feed = openFeed();
  await feed.post(webhookPost(NOW, { hydration: [drinkRecord('all', utcAt(MONDAY, '08:00'), 2)] }));
  feed.days.clear();
  await feed.post(webhookPost(NOW, { hydration: [drinkRecord('late', utcAt(MONDAY, '09:00'), 0.1)] }));
  assert.equal(feed.readings().water[MONDAY].value, 2000);
});

test('a script’s numbers may be text, and what cannot be read is named', async () => {
  const feed = openFeed();
  const row = { Date: MONDAY, steps: '8,412', sleep: '7:32', hrv: '48,5', water: '1.500', spo2: '', restingHr: 0 };
  const { problems } = await feed.post([
    row,
    { date: '03/04/2026', steps: 1 },
    { date: SUNDAY, sleep: 7.5 },
    { date: '2030-01-01', steps: 500 },
  ]);
  assert.deepEqual(Object.fromEntries(feed.live().map(({ data }) => [data.metric, data.value])), {
    steps: 8412,
    sleep: 452,
    hrv: 48.5,
    water: 1500,
  });
  assert.deepEqual(problems, [
    '"date" must be a day, written as YYYY-MM-DD.',
    '"sleep" must be from 60 to 960 min.',
    'A date lies in the future.',
  ]);
});

test('the made-up records of a sender’s test are not stored', async () => {
  const { isTest, writes, days } = await openFeed().post({ ...MONDAYS_POSTS[0], test: true });
  assert.deepEqual([isTest, writes, days], [true, [], []]);
});

test('any JSON is read or refused, and never throws', async () => {
  const names = [
    'date',
    'steps',
    'sleep',
    'stages',
    'stage',
    'start_time',
    'end_time',
    'metadata',
    'id',
    'count',
    'device',
    'type',
    'duration_seconds',
    'toString',
    'exercise',
    'deleted',
    'data',
    'workouts',
    'name',
    'start',
    'end',
  ];
  const { junk } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom(null, 1e300, -1, 5, '', MONDAY, NOW, true),
      tie('junk'),
      fc.array(tie('junk'), { maxLength: 3 }),
    ),
    junk: fc.dictionary(fc.constantFrom(...names), tie('value'), { maxKeys: 8, noNullPrototype: true }),
  }));
  const property = fc.asyncProperty(junk, async (json) => {
    if (!readPost(json, { timeZone: ZONE, now: Date.parse(NOW) / 1000 })) return;
    assert.ok(Array.isArray((await openFeed().post(json)).writes));
  });
  await fc.assert(property, { seed: 15, numRuns: 500 });
});

test('an address is doubted where a phone cannot reach it, or anyone on the way can read it', () => {
  const problems = {
    unreachable: ['http://127.0.0.1:8080', 'https://localhost', 'http://[::1]:8080'],
    unencrypted: ['http://coach.example.org', 'http://172.32.0.1', 'http://10.example.org', 'http://[2001:db8::1]'],
    null: ['https://coach.example.org', 'http://192.168.1.20:8080', 'http://nas.local', 'http://nas:8080'],
  };
  for (const [problem, addresses] of Object.entries(problems)) {
    for (const address of addresses) assert.equal(String(addressProblem(address)), problem, address);
  }
});
