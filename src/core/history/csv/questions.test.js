import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysIn, lines, readFiles, readText, reasonsOf } from '#test/support/readText.js';
import { PRESETS, outcomeKey } from '../../metrics.js';

const [MAY_31, JUNE_1, JUNE_2] = ['2026-05-31', '2026-06-01', '2026-06-02'];
const CUPS = outcomeKey({ kind: 'number', id: 'cups' });

/** Checks that a file asks one question `about` something, and that each answer gives what its preview showed. */
async function previewsOf(text, about, options) {
  const { questions } = await readText(text, options);
  assert.deepEqual(
    questions.map((question) => question.about),
    [about],
  );
  const [{ key, previews }] = questions;
  for (const [answer, { date, metric, value }] of Object.entries(previews)) {
    const answered = await readText(text, { ...options, answers: { [key]: answer } });
    assert.deepEqual(answered.questions, []);
    assert.equal((answered.days[date] ?? Object.values(answered.days)[0])[metric], value);
  }
  return Object.fromEntries(
    Object.entries(previews).map(([answer, { date, value }]) => [answer, about === 'date_column' ? date : value]),
  );
}

test('several rows for a day are asked about, and nothing of that column is given meanwhile', async () => {
  const text = lines(
    'Date,Device,Steps',
    `${MAY_31},phone,100`,
    `${JUNE_1},phone,4000`,
    `${JUNE_1},all,6500`,
    `${JUNE_1},watch,6000`,
  );
  assert.deepEqual(await previewsOf(text, 'rows'), { sum: 16_500, largest: 6500, first: 4000, last: 6000 });
  assert.deepEqual(await daysIn(text), {});
  assert.deepEqual(await daysIn(text, { answers: { 'rows:Steps': 'ignore' } }), {});
  assert.deepEqual(await previewsOf(lines('Date,HRV', `${JUNE_1} 02:00,40`, `${JUNE_1} 04:00,50`), 'rows'), {
    mean: 45,
    first: 40,
    last: 50,
  });
});

test('a repeated day of steps counts once, but a repeated drink may be a second one', async () => {
  const twice = await readText(lines('Date,Steps,Water (ml)', `${JUNE_1},800,250`, `${JUNE_1},800,250`));
  assert.deepEqual([twice.days, reasonsOf(twice)], [{ [JUNE_1]: { steps: 800, water: 250 } }, ['repeated']]);
  assert.equal((await previewsOf(lines('Date,Water (ml)', `${JUNE_1},250`, `${JUNE_1},250`), 'rows')).sum, 500);
});

test('a total among the parts of its day is not one of them', async () => {
  const text = lines('Date,Meal,Calories', `${JUNE_1},Lunch,700`, `${JUNE_1},Dinner,800`, `${JUNE_1},Total,1500`);
  assert.equal((await previewsOf(text, 'rows')).sum, 1500);
});

test('several sleeps in a night are asked about', async () => {
  const text = lines(
    'Start,End,Sleep (min)',
    `${MAY_31} 22:00,${JUNE_1} 02:00,230`,
    `${JUNE_1} 03:00,${JUNE_1} 06:00,170`,
    `${JUNE_1} 14:00,${JUNE_1} 15:00,50`,
  );
  assert.deepEqual(await previewsOf(text, 'rows'), { night: 400, sum: 450, largest: 230 });
});

test('several columns of dates are asked about, unless they agree', async () => {
  assert.deepEqual(await previewsOf(lines('edited,Date,Steps', `${JUNE_2} 10:00,${JUNE_1},800`), 'date_column'), {
    edited: JUNE_2,
    Date: JUNE_1,
  });
  assert.deepEqual(await daysIn(lines('edited,Date,Steps', `${JUNE_1} 10:00,${JUNE_1},800`)), {
    [JUNE_1]: { steps: 800 },
  });
});

test('midnight UTC is an instant among other times', async () => {
  const text = lines('Time,Steps', `${JUNE_1}T23:59:00Z,100`, `${JUNE_2}T00:00:00Z,120`);
  assert.equal((await previewsOf(text, 'rows', { timeZone: 'America/Denver' })).sum, 220);
});

test('hours that could be hours and minutes are asked about', async () => {
  const sleep = (...cells) => lines('Date;Sleep', ...cells.map((cell, index) => `2026-06-0${index + 1};${cell}`));
  assert.deepEqual(await previewsOf(sleep('7.30', '6.45'), 'hours'), { h: 438, hMin: 450 });
  assert.deepEqual(await previewsOf(sleep('7,3', '6,45'), 'hours'), { h: 438, hMin: 450 });
  for (const plain of [sleep('7.30', '6.75'), sleep('7.5', '6.25'), sleep('7.3', '8')]) {
    assert.deepEqual((await readText(plain)).questions, []);
  }
});

test("steps between a start and an end, and a sleep's bare duration, are asked about", async () => {
  for (const text of [
    lines('Date,Start,End,Steps', `${JUNE_1},9:00,9:30,2500`),
    lines('Date,Bedtime,Wake time,Duration', `${JUNE_1},23:00,7:00,8:00`),
  ]) {
    const { days, questions } = await readText(text);
    assert.deepEqual([days, questions.map(({ about }) => about)], [{}, ['column']]);
  }
});

test('the year 0001 is no date', async () => {
  for (const date of ['0001-01-01', '01/01/0001', '1 Jan 0001', '0001-01-01T00:00:00Z']) {
    const result = await readText(lines('Date,Steps', `${date},500`, `${JUNE_1},800`));
    assert.deepEqual([result.days, reasonsOf(result)], [{ [JUNE_1]: { steps: 800 } }, ['no_date']]);
  }
});

test('a table of which little can be read is refused', async () => {
  const weeks = Array.from({ length: 12 }, (_, week) => `week ${week + 1},50000`);
  await assert.rejects(readText(lines('Date,Steps', `${JUNE_1},800`, ...weeks)), {
    code: 'mostly_unread',
    params: { line: 3, text: 'week 1, 50000' },
  });
});

test("an unknown file's source is the same for a later export, and not for another device's", async () => {
  const sourceOf = async (name, column = 'Steps') =>
    (await readFiles({ [name]: lines(`Date,${column}`, `${JUNE_1},800`) })).sources[JUNE_1].steps;
  assert.equal(await sourceOf('band_2026-06-01.csv'), await sourceOf('band_2026-07-15 (1).csv'));
  assert.notEqual(await sourceOf('band.csv'), await sourceOf('ring.csv'));
  assert.notEqual(await sourceOf('export.csv'), await sourceOf('export.csv', 'Step count'));
});

test('files with the same header are asked about once', async () => {
  const files = { 'may.csv': lines('Date,Water', `${MAY_31},2`), 'june.csv': lines('Date,Water', `${JUNE_1},3`) };
  const { questions, columns } = await readFiles(files);
  assert.deepEqual([questions.length, columns.length], [1, 1]);
  const { days } = await readFiles(files, { answers: { [questions[0].key]: 'l' } });
  assert.deepEqual(days, { [MAY_31]: { water: 2000 }, [JUNE_1]: { water: 3000 } });
});

test('a column becomes an own outcome by its name or by an answer, and otherwise stays out', async () => {
  const text = lines('Date,Steps,Coffee (cups),Rested', `${JUNE_1},800,0,4`);
  assert.deepEqual(await daysIn(text), { [JUNE_1]: { steps: 800 } });
  const options = { outcomes: [{ key: CUPS, name: 'coffee' }], answers: { 'column:Rested': PRESETS.sleepQuality } };
  assert.deepEqual(await daysIn(text, options), {
    [MAY_31]: { [PRESETS.sleepQuality]: 4 },
    [JUNE_1]: { steps: 800, [CUPS]: 0 },
  });
  assert.deepEqual(await previewsOf(lines('Date;Coffee', `${JUNE_1};1,250`), 'decimal', options), {
    point: 1250,
    comma: 1.25,
  });
  const pounds = await daysIn(lines('Date,Kilo (lb)', `${JUNE_1},100`), {
    outcomes: [{ key: PRESETS.weight, name: 'Kilo' }],
  });
  assert.deepEqual(pounds, { [JUNE_1]: { [PRESETS.weight]: 45.359 } });
});

test('a row for each entry gives a column for each category, and a scale of ten is no rating of five', async () => {
  const text = lines(
    'date,category,rating/amount,detail',
    '1st June 2026,Mood,8,',
    '2nd June 2026,Mood,4,',
    '2nd June 2026,Sleep,7:10,In bed',
    '2nd June 2026,Energy,3,',
  );
  const result = await readText(text, { answers: { 'column:Mood': PRESETS.mood, 'column:Energy': PRESETS.energy } });
  assert.deepEqual(result.days, { [JUNE_1]: { sleep: 430 }, [JUNE_2]: { [PRESETS.energy]: 3 } });
  assert.deepEqual(reasonsOf(result), ['other_scale', 'other_scale']);
});
