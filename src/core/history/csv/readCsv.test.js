import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysIn, lines, readText, reasonsOf } from '#test/support/readText.js';

const [MAY_31, JUNE_1, JUNE_2] = ['2026-05-31', '2026-06-01', '2026-06-02'];

/** Checks that a file asks one question, keeps `before` until then, and gives `after` for the answer. */
async function checkAsks(text, question, answer, after, before = {}) {
  const { days, questions } = await readText(text);
  assert.deepEqual(questions, [{ ...questions[0], ...question }]);
  assert.deepEqual(days, before);
  const answered = await readText(text, { answers: { [questions[0].key]: answer } });
  assert.deepEqual([answered.days, answered.questions], [after, []]);
}

test('the order of day and month is asked unless a date proves it', async () => {
  const text = lines('Date,Steps', '03/04/2026,800');
  await checkAsks(text, { key: 'date_order', options: ['dmy', 'mdy'] }, 'mdy', { '2026-03-04': { steps: 800 } });
  assert.deepEqual(Object.keys(await daysIn(`${text}13/04/2026,900`)), ['2026-04-03', '2026-04-13']);
  assert.equal((await readText(`${text}13/04/2026,900\n04/14/2026,700`)).questions[0].about, 'date_order');
});

test("a missing year is asked as the newest date's, in either direction across New Year", async () => {
  const rows = ['Dec 31,800', 'Jan 1,900'];
  const after = { '2025-12-31': { steps: 800 }, '2026-01-01': { steps: 900 } };
  for (const order of [rows, rows.toReversed()]) {
    await checkAsks(lines('Date,Steps', ...order), { key: 'year', example: 'Jan 1' }, 2026, after);
  }
  assert.equal((await readText(lines('Date,Steps', 'Dec 31,800'))).questions[0].options[0], 2025);
});

test('a unit is asked unless the name, the cell or the size of the values gives it', async () => {
  const text = lines('Date,Steps,Water', `${JUNE_1},800,2`);
  const question = { about: 'unit', column: 'Water', metric: 'water', example: '2' };
  await checkAsks(text, question, 'l', { [JUNE_1]: { steps: 800, water: 2000 } }, { [JUNE_1]: { steps: 800 } });
  await checkAsks(lines('Date,Sleep', `${JUNE_2},82`), { about: 'unit' }, 'min', { [JUNE_1]: { sleep: 82 } });
  await checkAsks(lines('Date,Calories in', `${JUNE_1},8368`), { options: ['kcal', 'kJ'] }, 'kJ', {
    [JUNE_1]: { calories: 2000 },
  });
});

test('bare calories are asked about, unless they stand among nutrients', async () => {
  const after = { [JUNE_1]: { calories: 2100 } };
  await checkAsks(lines('Date,Calories', `${JUNE_1},2100`), { options: ['calories', 'ignore'] }, 'calories', after);
  assert.deepEqual(await daysIn(lines('Date,Calories,Protein (g)', `${JUNE_1},2100,80`)), after);
});

test('columns are asked about when none is known, or two claim one metric', async () => {
  for (const header of ['Päivä,Askeleet\n', '']) {
    await checkAsks(`${header}${JUNE_1},800`, { about: 'column' }, 'steps', { [JUNE_1]: { steps: 800 } });
  }
  const twice = lines('Date,Steps,Steps', `${JUNE_1},800,900`);
  const { days, questions } = await readText(twice);
  assert.deepEqual([days, questions.length], [{}, 2]);
  const answered = await readText(twice, { answers: { [questions[1].key]: 'steps' } });
  assert.deepEqual([answered.days, answered.questions], [{ [JUNE_1]: { steps: 900 } }, []]);
});

test('a column can be reassigned or ignored', async () => {
  const text = lines('Date,Steps,Walk (h),Notes', `${JUNE_1},800,1.5,rain`);
  assert.deepEqual((await readText(text)).columns, [
    { key: 'Steps', name: 'Steps', metric: 'steps', sample: '800' },
    { key: 'Walk (h)', name: 'Walk (h)', metric: null, sample: '1.5' },
  ]);
  const answers = { 'column:Steps': 'ignore', 'column:Walk (h)': 'daylight' };
  assert.deepEqual(await daysIn(text, { answers }), { [JUNE_1]: { daylight: 90 } });
});

test('each skipped row or cell is listed with its line and reason', async () => {
  const result = await readText(
    lines(
      'Date,Steps,Water (ml),Notes',
      `${JUNE_1},0,0,"two`,
      'lines"',
      `${JUNE_2},lots,99999,`,
      '2026-06-03,8,412,1500,',
      'On holiday',
      '2026-06-31,800,,',
      '2026-06-05,5 km,,',
      '2031-01-01,800,,',
      'Average,4000,,',
    ),
  );
  assert.deepEqual(result.days, { [JUNE_1]: { water: 0 } });
  assert.deepEqual(
    result.skipped.map(({ line, reason }) => `${line} ${reason}`),
    [
      '2 no_reading',
      '4 not_a_number',
      '4 out_of_range',
      '5 extra_cells',
      '6 no_date',
      '7 no_date',
      '8 unknown_unit',
      '9 future_date',
      '10 summary_row',
    ],
  );
});

test('the list of skipped rows is bounded, and its count is not', async () => {
  const { skipped, skippedCount } = await readText(`Date,Sugar\n${`${JUNE_1},lots\n`.repeat(700)}`);
  assert.deepEqual([skipped.length, skippedCount, skipped.at(-1).line], [500, 700, 501]);
});

test('sleep ended on the morning of its row, unless the dates are nights', async () => {
  assert.deepEqual(await daysIn(lines('Date,Sleep', `${JUNE_1},7:30`)), { [MAY_31]: { sleep: 450 } });
  assert.deepEqual(await daysIn(lines('Night of,Sleep', `${JUNE_1},7:30`)), { [JUNE_1]: { sleep: 450 } });
  assert.deepEqual(await daysIn(lines('Bedtime,Sleep', `${JUNE_1} 23:00,7:30`)), { [JUNE_1]: { sleep: 450 } });
});

test('titles, a row of units, remarks and repeated headers do not disturb a table', async () => {
  const header = 'Date;Water;Sleep (min)';
  const text = lines(
    'sep=;',
    'Exported;2026-06-20',
    header,
    ';dl;min',
    `${JUNE_1};15;`,
    'ill;no watch',
    header,
    `${JUNE_2};20;400`,
  );
  assert.deepEqual(await daysIn(text), { [JUNE_1]: { water: 1500, sleep: 400 }, [JUNE_2]: { water: 2000 } });
});

test("a column's other cells settle its decimal mark, and else the believable reading does", async () => {
  const sugarAndCalories = async (...rows) => (await daysIn(lines('Date;Sugar;Calories in', ...rows)))[JUNE_1];
  assert.deepEqual(await sugarAndCalories(`${JUNE_1};2.125;2.125`), { sugar: 2.125, calories: 2125 });
  assert.deepEqual(await sugarAndCalories(`${JUNE_1};2.125;2.125`, `${JUNE_2};1,5;1.5`), {
    sugar: 2125,
    calories: 2.125,
  });
});

test('a name that starts like a metric may hold dates or bedtimes', async () => {
  assert.deepEqual(await daysIn(lines('SleepDay,TotalMinutesAsleep', `${JUNE_2},400`)), { [JUNE_1]: { sleep: 400 } });
  const bedtimes = lines('Date,Sleep time,Steps', `${JUNE_1},01:30,800`, `${JUNE_2},23:30,`);
  assert.deepEqual(await daysIn(bedtimes), { [JUNE_1]: { steps: 800 } });
});

test('a number split by its own comma is told from a separator at the end of the line', async () => {
  assert.deepEqual(reasonsOf(await readText(lines('Date,Steps,Sleep', `${JUNE_1},8,412,`))), ['extra_cells']);
  assert.deepEqual(await daysIn(lines('Date,Steps,HRV', `${JUNE_1},841,52,`)), { [JUNE_1]: { steps: 841, hrv: 52 } });
});
