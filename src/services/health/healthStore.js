// A HealthStore is the one way that measured data enters the app.
import { localDay } from '#src/core/days.js';

/**
 * @typedef {object} HealthStore
 * @property {() => Promise<'granted' | 'refused' | 'unavailable'>} requestPermission
 * @property {() => string} permission the answer so far, at once and without asking
 * @property {(span: { from: string, to: string }) => Promise<{ days: object, sources: object, workouts: object[] }>} read
 *   `days` and `sources` map date → metric, sleep by its evening
 * @property {(workout: object) => Promise} [writeWorkout] where a device records them
 * @property {(session: object) => Promise} [writeMindfulSession]
 */

export const NOTHING_READ = { days: {}, sources: {}, workouts: [] };

/** The record of a workout or mindful session. Its id comes from its start, so saving it twice keeps one. */
export const sessionWrite = (type, data) => ({
  type,
  id: String(Date.parse(data.start)),
  data: { date: localDay(data.start), ...data },
});

/** This device's store. It has no link to Apple Health or Health Connect, so sessions go to the account's records. */
export const createDeviceHealthStore = (store) => ({
  requestPermission: async () => 'unavailable',
  permission: () => 'unavailable',
  read: async () => NOTHING_READ,
  writeWorkout: (workout) => store.save([sessionWrite('workout', workout)]),
  writeMindfulSession: (session) => store.save([sessionWrite('mindfulSession', session)]),
});

const within = (byDate, from, to) =>
  Object.fromEntries(Object.entries(byDate).filter(([date]) => date >= from && date <= to));

/** A file that `readHistory` has read. */
export const createFileHealthStore = ({ days, sources }) => ({
  requestPermission: async () => 'granted',
  permission: () => 'granted',
  read: async ({ from, to }) => ({ ...NOTHING_READ, days: within(days, from, to), sources }),
});
