import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PHONE, WATCH, app, everydayRecords, exportXml, quantity, sleep, steps } from '#test/support/healthExport.js';
import { daysIn, readText, reasonsOf } from '#test/support/readText.js';
import { PARSE_STEP } from './readAppleExport.js';

const DAY = '2026-06-01';
const at = (time) => `${DAY} ${time}`;
const next = (time) => `2026-06-02 ${time}`;
const days = (records, options) => daysIn(exportXml(records), options);
const stepsOf = async (...records) => (await days(records))[DAY].steps;

test('the watch wins, and the phone fills its gaps in proportion', async () => {
  assert.equal(
    await stepsOf(steps(2000, at('08:00'), at('10:00'), PHONE), steps(4000, at('08:00'), at('09:00'))),
    5000,
  );
});

test('a sample written twice counts once', async () => {
  const [walk, moment] = [steps(900, at('08:00'), at('08:10')), steps(200, at('12:00'))];
  assert.equal(await stepsOf(walk, moment, walk, moment), 1100);
});

test("an app's total for the day adds only what the watch did not count", async () => {
  assert.equal(
    await stepsOf(steps(9000, at('00:00'), at('23:59'), app('Band')), steps(8000, at('08:00'), at('10:00'))),
    9000,
  );
});

test('steps equal a minute-by-minute count, in any order of records', async () => {
  const sources = [WATCH, PHONE, app('Band')];
  const walks = fc.array(fc.tuple(fc.nat(30), fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 99 })), {
    maxLength: 12,
  });
  const stamp = (minute) => new Date(Date.parse(DAY) + minute * 60_000).toISOString().slice(0, 16).replace('T', ' ');
  await fc.assert(
    fc.asyncProperty(fc.tuple(walks, walks, walks), fc.boolean(), async (bySource, reversed) => {
      const [records, minutes] = [[], []];
      bySource.forEach((list, index) => {
        let minute = 0;
        for (const [pause, length, rate] of list) {
          minute += pause;
          records.push(steps(rate * length, stamp(minute), stamp(minute + length), sources[index]));
          for (const end = minute + length; minute < end; minute++) minutes[minute] ??= rate;
        }
      });
      const total = minutes.reduce((sum, rate) => sum + rate, 0);
      assert.equal((await days(reversed ? records.reverse() : records))[DAY]?.steps ?? 0, total);
    }),
    { seed: 1 },
  );
});

test("the day comes from the record's zone, else the user's, never from the stamp's offset", async () => {
  const stamp = '2026-01-11 00:20:00 +0200';
  const inZone = (HKTimeZone) => [quantity('StepCount', 'count', 700, stamp, stamp, { metadata: { HKTimeZone } })];
  const dayOf = async (records) => Object.keys(await days(records, { timeZone: 'Europe/Amsterdam' }));
  assert.deepEqual(await dayOf([steps(700, stamp)]), ['2026-01-10']);
  assert.deepEqual(await dayOf(inZone('Asia/Tokyo')), ['2026-01-11']);
  assert.deepEqual(await dayOf(inZone('Nowhere/Land')), ['2026-01-10']);
  assert.deepEqual(await dayOf([steps(700, '2026-01-10 3:20:00\u202fPM -0800')]), ['2026-01-11']);
});

test('a walk across midnight is shared between its days, also when the clocks change', async () => {
  assert.deepEqual(await days([steps(900, at('23:50'), next('00:20'))]), {
    [DAY]: { steps: 300 },
    '2026-06-02': { steps: 600 },
  });
  assert.deepEqual(
    await days([steps(2400, '2026-03-28 23:00', '2026-03-29 23:00')], { timeZone: 'Europe/Amsterdam' }),
    {
      '2026-03-29': { steps: 2300 },
      '2026-03-30': { steps: 100 },
    },
  );
});

test('sleep is the union of asleep time, without naps', async () => {
  const night = [
    sleep(at('22:00'), next('08:00'), { stage: 'InBed', source: PHONE }),
    sleep(at('23:00'), next('02:00')),
    sleep(next('01:00'), next('03:00'), { stage: 'Asleep', source: app('Doze') }),
    sleep(next('03:00'), next('05:00'), { stage: 'Awake' }),
    sleep(next('05:00'), next('07:00'), { stage: 'AsleepREM' }),
    sleep(next('09:01'), next('12:30')),
  ];
  assert.deepEqual(await days(night), { [DAY]: { sleep: 360 } });
  assert.deepEqual(await days([sleep(at('14:00'), at('15:30'))]), {});
  assert.deepEqual(await days([sleep(next('08:30'), next('15:30'))]), { [DAY]: { sleep: 420 } });
  assert.deepEqual(await days([sleep(at('19:00'), at('23:30'))]), { [DAY]: { sleep: 270 } });
});

test('amounts convert by their unit', async () => {
  const amounts = [
    ['DietaryWater', 'L', 0.25],
    ['DietaryWater', 'cup_us', 1],
    ['DietaryWater', 'fl_oz_imp', 10],
    ['DietaryEnergyConsumed', 'kJ', 4184],
    ['DietaryEnergyConsumed', 'Cal', 300],
    ['DietaryEnergyConsumed', 'cal', 5000],
    ['DietarySugar', 'mg', 1500],
    ['TimeInDaylight', 'hr', 0.5],
    ['OxygenSaturation', '%', 0.955],
    ['VO2Max', 'mL/min&#183;kg', 41.5],
  ];
  assert.deepEqual(await days(amounts.map((amount) => quantity(...amount, at('12:00')))), {
    [DAY]: { water: 770.719, calories: 1305, sugar: 1.5, daylight: 30, spo2: 95.5, vo2max: 41.5 },
  });
});

test('food adds up, apart from what a correlation or a second app repeats', async () => {
  const egg = (name) => quantity('DietaryEnergyConsumed', 'Cal', 80, at('08:00'), at('08:00'), { source: app(name) });
  const records = [egg('Meals'), egg('Meals'), `<Correlation type="Food">${egg('Meals')}</Correlation>`, egg('Mirror')];
  assert.deepEqual(await days(records), { [DAY]: { calories: 160 } });
});

test('readings are the mean of the watch, or of another source on days without it', async () => {
  const hrv = (value, time, source) => quantity('HeartRateVariabilitySDNN', 'ms', value, time, time, { source });
  const { days, sources } = await readText(
    exportXml([
      hrv(40, at('03:00')),
      hrv(50, at('05:00')),
      hrv(90, at('04:00'), app('Ring')),
      hrv(88, next('04:00'), app('Ring')),
    ]),
  );
  assert.deepEqual(days, { [DAY]: { hrv: 45 }, '2026-06-02': { hrv: 88 } });
  assert.deepEqual(sources, { [DAY]: { hrv: 'Apple Watch' }, '2026-06-02': { hrv: 'Ring' } });
});

test("a source is a kind of device or an app, never the owner's name for it", async () => {
  const { sources } = await readText(
    exportXml([
      sleep(at('23:00'), next('07:00'), { source: app('Robin') }),
      steps(500, at('08:00'), at('09:00'), { ...WATCH, sourceName: 'Robin' }),
      steps(5000, at('10:00'), at('11:00'), PHONE),
      quantity('DietaryWater', 'mL', 250, at('08:00'), at('08:00'), { source: app('Sip &amp; Go\v') }),
    ]),
  );
  assert.deepEqual(sources, { [DAY]: { sleep: 'Apple Watch', steps: 'iPhone', water: 'Sip & Go' } });
});

test('unusable records are listed, and the rest are read', async () => {
  const result = await readText(
    exportXml([
      steps(1000, at('08:00')),
      steps('', at('09:00')),
      steps(-5, at('10:00')),
      steps(5, '2026-02-30 10:00'),
      quantity('DietaryWater', 'buckets', 1, at('08:00')),
      quantity('RestingHeartRate', 'count/min', 0, at('08:00')),
      steps(5, '2031-01-01 10:00'),
    ]),
  );
  assert.deepEqual(result.days, { [DAY]: { steps: 1000 } });
  assert.deepEqual(reasonsOf(result), [
    'not_a_number',
    'out_of_range',
    'no_date',
    'unknown_unit',
    'no_reading',
    'future_date',
  ]);
});

test("the export day's totals are left out, since the day was not over", async () => {
  const result = await readText(exportXml(everydayRecords('2026-06-02', 1), next('14:00')));
  assert.deepEqual(result.days, { [DAY]: { sleep: 420 }, '2026-06-02': { restingHr: 58 } });
  assert.deepEqual(reasonsOf(result), ['unfinished_day']);
});

test('a stray record after the export does not make its day whole, and days that go on do', async () => {
  const morning = [steps(9000, at('10:00')), steps(300, next('07:00'))];
  for (const stray of ['2030-01-01 10:00', '2026-08-01 10:00']) {
    assert.deepEqual(await daysIn(exportXml([...morning, steps(12, stray)], next('09:00'))), {
      [DAY]: { steps: 9000 },
    });
  }
  assert.equal(
    Object.keys(await daysIn(exportXml([...morning, steps(8000, '2026-06-03 10:00')], next('09:00')))).length,
    3,
  );
});

test('the faults of iOS 16, and any layout, read the same', async () => {
  const xml = exportXml(everydayRecords('2026-06-10', 3));
  const expected = await daysIn(xml);
  const variants = [
    xml.replace('<!ELEMENT', '<!ATTLIST Record\n type CDATA #REQUIRED\n<!ELEMENT'),
    xml.replaceAll('endDate', 'startDate'),
    xml.replaceAll('\n', ''),
    xml.replaceAll('&gt;', '>'),
    xml.replaceAll('&lt;', '<').replaceAll('&gt;', '>'),
    xml.replace('<Me ', `<!-- > ${steps(500, at('10:00'))} --><Me `),
    `\ufeff${xml.replaceAll('" ', '"\r\n  ').replaceAll('"', "'")}`,
  ];
  for (const variant of variants) assert.deepEqual(await daysIn(variant), expected);
});

test('a record reads the same wherever a piece of the stream ends', async () => {
  const record = sleep(at('23:00'), next('07:00'), { source: app('Ünï 📱'), metadata: { HKTimeZone: 'Asia/Dubai' } });
  const room = PARSE_STEP - exportXml([]).length;
  for (let shift = 0; shift < record.length + 20; shift++) {
    const { days, sources } = await readText(exportXml([' '.repeat(room - shift + 15), record]));
    assert.deepEqual([days, sources], [{ [DAY]: { sleep: 480 } }, { [DAY]: { sleep: 'Ünï 📱' } }]);
  }
});
