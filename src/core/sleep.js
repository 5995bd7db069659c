// Sleep entered as a bedtime and a wake-up time.
import { daysFrom, localInstant, localTime, shiftDay } from './days.js';
import { isValidValue } from './metrics.js';
import { dayValueId, sleepRecordId } from './records/ids.js';

const USUAL_CLOCKS = { bedtime: '23:00', wake: '07:00' };

/**
 * The night of the evening `nightOf`, from two times (HH:MM) on this device's clock. It ends on the next day, and
 * lasts from instant to instant, so a clock change counts. `allowed` says whether it is 1 to 16 hours long.
 */
export function nightBetween(nightOf, bedClock, wakeClock) {
  const wakeDay = shiftDay(nightOf, 1);
  const bedtime = localInstant(wakeClock <= bedClock ? nightOf : wakeDay, bedClock);
  const wake = localInstant(wakeDay, wakeClock);
  // A bedtime in the hour that the clocks skip is read as an hour later, which can pass the wake-up time.
  const durationMin = Math.max(0, Math.round((wake - bedtime) / 60_000));
  return {
    bedtime: bedtime.toISOString(),
    wake: wake.toISOString(),
    durationMin,
    allowed: isValidValue('sleep', durationMin),
  };
}

export const isOver = ({ wake }, now) => Date.parse(wake) <= now;

/** The times (HH:MM) of the night among `records` that is nearest to `date`. Of two as near, the earlier. */
export function clocksNear(date, records) {
  const distance = ({ data }) => Math.abs(daysFrom(data.date, date));
  const nights = records.filter(({ type }) => type === 'sleepRecord');
  const [nearest] = nights.sort((a, b) => distance(a) - distance(b) || daysFrom(b.data.date, a.data.date));
  return nearest ? { bedtime: localTime(nearest.data.bedtime), wake: localTime(nearest.data.wake) } : USUAL_CLOCKS;
}

/** Saves a night. Hours typed for that night would win over it, so they go. */
export const manualSleepWrites = (date, { bedtime, wake, durationMin }) => [
  {
    type: 'sleepRecord',
    id: sleepRecordId('manual', date),
    data: { date, bedtime, wake, durationMin, source: 'manual' },
  },
  { type: 'correction', id: dayValueId('sleep', date), data: { date }, deleted: true },
];

/** What stands for one night among `records`: the `manual` and `watch` records and the `typed` hours, if any. */
export function recordsOfNight(date, records) {
  const ofNight = records.filter(({ data }) => data.date === date);
  const from = (source) => ofNight.find(({ type, data }) => type === 'sleepRecord' && data.source === source);
  const typed = ofNight.find(({ type, data }) => type === 'correction' && data.metric === 'sleep');
  return { manual: from('manual'), watch: from('watch'), typed };
}
