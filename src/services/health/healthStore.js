// HealthStore is the one way that measured data enters the app:
//
//   requestPermission()  → 'granted', 'refused' or 'unavailable'
//   permission()         → the answer so far, at once and without asking
//   read({ from, to })   → { days, sources, workouts }; days and sources map date → metric, sleep by its evening
//
// and, where a device records them, writeWorkout(workout) and writeMindfulSession(session).
import { localDay } from '../../core/days.js';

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
