// A thorough user's records, with values, times and ids as varied as real ones, since the device compresses them.
import { randomBytes } from 'node:crypto';
import { daySpan, shiftDay } from '#src/core/days.js';
import { uniformNoise } from './madeUpDays.js';
import { designOf } from '#src/core/experiments/design.js';
import { dayValueId, experimentDayId } from '#src/core/records/ids.js';

const FOODS = 'oats rice lentil soup salad chicken tofu pasta bread cheese apple yoghurt curry eggs salmon beans'.split(
  ' ',
);
const MEASURED = {
  steps: [3000, 14_000, 1],
  sleep: [330, 520, 1],
  daylight: [0, 120, 1],
  hrv: [30_000, 70_000, 1000],
  restingHr: [52, 68, 1],
  spo2: [950, 990, 10],
  vo2max: [390, 430, 10],
};

const TARGETS = { lunchWalk: 'steps', walkingCalls: 'steps', morningDaylight: 'daylight', noLateCaffeine: 'sleep' };

let random;
const randomInt = (low, high) => low + Math.floor(random() * (high - low));
const appId = () => randomBytes(9).toString('base64url');
const pick = (list) => list[randomInt(0, list.length)];
const momentOn = (date) => new Date(Date.parse(date) + randomInt(6 * 3_600_000, 21 * 3_600_000)).toISOString();
const tenths = (most) => randomInt(0, most * 10) / 10;

const food = () => ({
  name: `${pick(FOODS)} with ${pick(FOODS)}`,
  grams: randomInt(5, 40) * 10,
  kcal: randomInt(80, 600),
  proteinG: tenths(40),
  carbsG: tenths(80),
  fatG: tenths(30),
  sugarG: tenths(15),
});

/** Seven measured values, eight drinks, a sweet and three meals. */
function recordsOn(date) {
  const entries = (count, type, dataAt) =>
    Array.from({ length: count }, () => momentOn(date)).map((at) => ({
      type,
      id: appId(),
      data: { date, ...dataAt(at) },
      updatedAt: at,
    }));
  const readAt = momentOn(date);
  return [
    ...Object.entries(MEASURED).map(([metric, [low, high, divisor]]) => ({
      type: 'healthSample',
      id: dayValueId(metric, date),
      data: { date, metric, value: randomInt(low, high) / divisor, source: 'Apple Watch' },
      updatedAt: readAt,
    })),
    ...entries(8, 'intakeLog', (at) => ({
      kind: 'water',
      amount: pick([250, 250, 250, 330, 500]),
      at,
      source: 'phone',
    })),
    ...entries(1, 'intakeLog', (at) => ({ kind: 'sugar', amount: 5, at, source: 'phone' })),
    ...entries(3, 'meal', (eatenAt) => ({
      eatenAt,
      inputType: 'photo',
      items: Array.from({ length: randomInt(1, 4) }, food),
      status: 'approved',
    })),
  ];
}

function experimentFrom(startDate, starter, today) {
  const id = appId();
  const data = {
    habit: starter,
    starter,
    targetMetric: TARGETS[starter],
    startDate,
    createdOn: startDate,
    status: 'active',
  };
  const checkIns = daySpan(startDate, designOf({ startDate }).endDate)
    .filter((date) => date < today)
    .map((date) => ({
      type: 'checkIn',
      id: experimentDayId(id, date),
      data: { experimentId: id, date, answer: 'kept' },
      updatedAt: momentOn(date),
    }));
  return [{ type: 'experiment', id, data, updatedAt: momentOn(startDate) }, ...checkIns];
}

/** `days` of history up to `today`, with a running experiment and a finished one for every 30 days. */
export function historyUpTo(today, days, seed = 1) {
  random = uniformNoise(seed);
  const finished = Array.from({ length: Math.floor(days / 30) }, (_, index) =>
    experimentFrom(
      shiftDay(today, -15 - 30 * index),
      index === 0 ? 'lunchWalk' : pick(['walkingCalls', 'morningDaylight']),
      today,
    ),
  );
  return [
    ...daySpan(shiftDay(today, 1 - days), today).flatMap((date) => recordsOn(date)),
    ...experimentFrom(shiftDay(today, -5), 'noLateCaffeine', today),
    ...finished.flat(),
  ];
}
