import { mondayOf, shiftDay } from '#src/core/days.js';
import { expectAccessible } from '../support/access.js';
import { button, createUser, dayFromToday, expect, field, shown, signIn, test } from '../support/app.js';
import { daysScoring85, linkedWeeks, measured, session, walkExperiment } from '../support/history.js';
import { replies, startModelServer } from '../support/modelServer.js';
import { messageWrite } from '../support/records.js';

const NOTICE = 'not a medical device';
const mondayBefore = (weeks) => shiftDay(mondayOf(dayFromToday()), -7 * weeks);
const answers = (page) => page.getByTestId('answer');
const answerWith = (page, text) => answers(page).filter({ hasText: text });

async function open(page, server, records, path = '/coach') {
  const user = await createUser(server, records);
  await signIn(page, server, user, path);
  return user;
}

async function ask(page, question) {
  await field(page, 'Your question').fill(question);
  await button(page, 'Send').click();
}

test('the built-in coach answers from the user’s numbers, and says when it cannot', async ({ page, server }) => {
  await open(page, server, [
    ...daysScoring85(mondayBefore(1), 7),
    ...walkExperiment(dayFromToday(-60)),
    session('mindfulSession', dayFromToday(-1), 3),
  ]);
  await expect(shown(page, NOTICE)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'How did my last experiment go?').click();
  await expect(answerWith(page, 'Walk after lunch')).toContainText(/Improved, \+10\.0\s%.*your usual ups and downs/);

  await ask(page, 'What lowered my score last week?');
  const score = answerWith(page, 'Last week');
  await expect(score).toContainText(/Built-in coach.*85 on average over 7 full days.*Steps \(15\)/);
  await expect(score.getByTestId('cited')).toHaveText('Metrics usedScoreStepsSleepWater');
  await expect(field(page, 'Your question')).toHaveValue('');

  await button(page, 'How is my recovery?').click();
  await expect(answerWith(page, '1 breathing session of 3 min').getByText('Built-in coach')).toBeInViewport();
  await ask(page, 'How was my deep sleep?');
  const declined = answerWith(page, 'I’d rather not guess');
  await expect(declined).toContainText('If you need urgent help');
  await expect(declined.getByTestId('offer')).toHaveCount(3);
  await declined.getByRole('button', { name: /Sleep.*All time/ }).click();
  await expect(answerWith(page, '8 h on average over 7 full days')).toContainText('All time');

  await page.getByRole('group').getByRole('button', { name: 'Pick a subject and period' }).click();
  await page.getByRole('radio', { name: 'Water' }).click();
  await page.getByLabel('First day').fill(mondayBefore(1));
  await page.getByLabel('Last day', { exact: true }).fill(shiftDay(mondayBefore(1), 1));
  await button(page, 'Ask').click();
  await expect(answerWith(page, '2,000 ml on average over 2 full days')).toBeInViewport();
  await ask(page, 'I have chest pain');
  await expect(answerWith(page, 'go to emergency care now')).toBeInViewport();
  await expect(shown(page, NOTICE)).toBeInViewport();
  await expectAccessible(page);
});

test('the thread follows a change of units, and a deleted exchange is gone from the server until undone', async ({
  page,
  server,
}) => {
  const user = await open(page, server, daysScoring85(mondayBefore(1), 7));
  await ask(page, 'Water last week');
  await expect(answers(page)).toContainText('2,000 ml on average');
  await user.put('setting', 'units', { units: 'imperial' });
  await page.reload();
  await expect(answers(page)).toContainText('67.6 fl oz on average');

  await button(page, 'Delete this question and answer').click();
  await expect(answers(page)).toHaveCount(0);
  const kept = async () =>
    (await user.syncAll()).records.filter(({ type, deleted }) => type === 'coachMessage' && !deleted);
  await expect.poll(kept).toEqual([]);
  await button(page, 'Undo').click();
  await expect(answers(page)).toHaveCount(1);
});

test('a lost reply is no failure, a failed send keeps the question, and offline nothing can be sent', async ({
  page,
  server,
}) => {
  await open(page, server, []);
  // The server stores the exchange, and its reply is lost.
  await page.route('**/api/coach/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await ask(page, 'How is my sleep?');
  await expect(button(page, 'How is my recovery?')).toBeEnabled();
  await expect(answers(page)).toHaveCount(1);
  await expect(page.getByText('That didn’t get through')).toHaveCount(0);
  await expect(field(page, 'Your question')).toHaveValue('');

  await server.kill();
  await ask(page, 'And my steps?');
  await expect(shown(page, 'The coach needs a connection')).toBeVisible();
  await expect(field(page, 'Your question')).toHaveValue('And my steps?');
  await expect(button(page, 'Send')).toBeDisabled();
  await server.restart();
  await button(page, 'Send').click();
  await expect(answers(page)).toHaveCount(2);
});

test('old messages load only when they are asked for', async ({ page, server }) => {
  const message = (text, date) => {
    const write = messageWrite(date, text);
    return { ...write, data: { ...write.data, date, at: `${date}T09:00:00.000Z` } };
  };
  await open(page, server, [
    ...measured('steps', dayFromToday(-150), Array(150).fill(5000)),
    message('Asked lately', dayFromToday(-1)),
    message('Asked long ago', dayFromToday(-3000)),
  ]);
  await expect(shown(page, 'Asked lately')).toBeVisible();
  await expect(page.getByText('Asked long ago')).toHaveCount(0);
  await button(page, 'Look for earlier messages').click();
  await expect(shown(page, 'Asked long ago')).toBeVisible();
  await expect(button(page, 'Look for earlier messages')).toHaveCount(0);
});

test('answers stored by 0.1.0 still show, and facts from a later version are passed over', async ({ page, server }) => {
  const range = { lowPct: 7, highPct: 13, low: 420, high: 780 };
  const figures = {
    baselineDays: 14,
    testDays: 13,
    baselineMean: 6000,
    testMean: 6600,
    difference: 600,
    effectPct: 10,
  };
  const result = { ...figures, day: 14, verdict: 'improved', reason: null, evidence: 'beyond_usual', range };
  const facts = [
    { kind: 'horoscope' },
    { kind: 'measure', subject: 'floors' },
    {
      kind: 'experiment',
      subject: 'steps',
      habit: 'Stairs',
      state: 'completed',
      from: '2026-02-01',
      to: '2026-02-14',
      result,
    },
    { kind: 'cannot_answer' },
  ];
  const write = messageWrite(dayFromToday(), '');
  const data = { ...write.data, date: dayFromToday(), role: 'coach', text: '', facts, metricsCited: ['floors'] };
  await open(page, server, [{ ...write, data }]);
  await expect(answers(page)).toHaveText(/^Stairs.*Improved.*13 days with data.*rather not guess.*crisis line\.$/);
});

test('the sample account has a coach too', async ({ page, server }) => {
  await page.goto(`${server.url}/coach`);
  await button(page, /sample/i).click();
  await button(page, 'How are my steps going?').click();
  await expect(answers(page)).toContainText(/Last 7 days.*steps on average over/);
});

const withModel = test.extend({
  // eslint-disable-next-line no-empty-pattern
  model: async ({}, provide) => {
    const model = await startModelServer();
    await provide(model);
    await model.close();
  },
  serverEnv: ({ model }, provide) => provide(model.env),
});

withModel(
  'a model’s answer is labelled, and the built-in coach stands in when it fails, and a slow one can be cancelled',
  async ({ page, server, model }) => {
    await open(page, server, daysScoring85(mondayBefore(1), 7));
    model.reply(
      replies.json({ care: 'none', answer: '<b>Steady</b> nights.', metricsCited: ['sleep'] }),
      replies.refusal(500),
    );
    await ask(page, 'How is my sleep?');
    await expect(answerWith(page, '<b>Steady</b> nights.')).toContainText(/AI coach.*Metrics usedSleep/);
    await ask(page, 'Steps last week');
    await expect(answerWith(page, 'this is from the built-in coach')).toContainText('4,000 steps on average');

    model.reply(replies.silence());
    await ask(page, 'Water last week');
    await model.received(3);
    await button(page, 'Cancel').click();
    await expect(field(page, 'Your question')).toHaveValue('Water last week');
    await expect(button(page, 'Send')).toBeEnabled();
    await expect(answers(page)).toHaveCount(2);
  },
);

test('each finished week with data has a report, also offline and without a score', async ({ page, server }) => {
  await open(page, server, [
    ...daysScoring85(mondayBefore(6), 43),
    ...measured('steps', mondayBefore(400), [5000, 9000]),
  ]);
  await button(page, 'Reports').click();
  const reports = page.getByTestId('report');
  await expect(reports).toHaveCount(6);
  await expectAccessible(page);

  await reports.first().click();
  await expect(page.getByTestId('overview')).toContainText('Average score85');
  await expect(page.getByRole('img', { name: /^Score by day/ }).locator('svg')).toBeVisible();
  await expect(page.getByText('Cost your score the most points: 15 on an average day.', { exact: true })).toBeVisible();
  await expect(shown(page, NOTICE)).toBeVisible();
  await expectAccessible(page);

  await server.kill();
  await button(page, 'Back').click();
  await button(page, 'Show earlier weeks').click();
  await reports.filter({ hasText: 'No score' }).click();
  await expect(page.getByRole('img', { name: /^Steps by day/ }).locator('svg')).toBeVisible();
  await expect(shown(page, '7,000 steps')).toBeVisible();
});

test('a report tells of patterns, and one tap starts an experiment on a link', async ({ page, server }) => {
  await open(page, server, linkedWeeks(mondayBefore(13), 13), `/reports/${mondayBefore(1)}`);
  await expect(page.getByTestId('pattern').filter({ hasText: 'Steps' })).toContainText('on weekends, against');
  await expect(shown(page, 'A night with higher Sleep goes with higher HRV the next day.')).toBeVisible();
  await button(page, 'Start an experiment: HRV').click();
  await expect(page).toHaveURL(/experiments\/new\?metric=hrv/);
});

test('without a finished week, reports say what to do', async ({ page, server }) => {
  await open(page, server, [], '/reports');
  await expect(shown(page, 'No reports yet')).toBeVisible();
  await page.goto(`${server.url}/reports/soon`);
  await expect(shown(page, 'There is no report for this week')).toBeVisible();
});
