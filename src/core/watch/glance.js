// All that a watch may read of an account.
import { VALUE_TYPES, dailyReadings } from '../dailyValues.js';
import { DAY_MS } from '../days.js';
import { scoreOn } from '../score.js';

/** Whether `date` is within a day of the UTC day, as today is in every time zone. A watch gets no history. */
export const couldBeToday = (date, now) => Math.abs(Date.parse(date) / DAY_MS - Math.floor(now / DAY_MS)) <= 1;

/** From an account's live records, which include its goals, its settings and the day before `date`. */
export function glanceAt(date, records) {
  const ofTypes = (...types) => records.filter(({ type }) => types.includes(type));
  const setting = (name) => ofTypes('setting').find(({ id }) => id === name)?.data[name];
  const { total } = scoreOn(date, dailyReadings(ofTypes(...VALUE_TYPES)), ofTypes('goals'));
  return { date, total, locale: setting('locale') ?? null, units: setting('units') ?? 'metric' };
}

/** A score from an earlier day is no score. */
export const totalToday = (glance, today) => (glance?.date === today ? glance.total : null);
