// What the browser tests of Today share.
import { dayValueId, sleepRecordId } from '#src/core/records/ids.js';
import { button, createUser, signIn } from './app.js';

// The browser's day is fixed, so that no test meets midnight or a clock change by chance.
export const [EARLIER, YESTERDAY, TODAY] = ['2026-02-27', '2026-02-28', '2026-03-01'];

export const card = (page, name) => button(page, new RegExp(`^${name.replaceAll(' ', '\\s')}, `));
export const scoreCard = (page) => button(page, /^(Life score|No score yet)/);
export const typed = (metric, date, value) => ({
  type: 'correction',
  id: dayValueId(metric, date),
  data: { date, metric, value },
});
export const night = (source, hours) => ({
  type: 'sleepRecord',
  id: sleepRecordId(source, YESTERDAY),
  data: {
    date: YESTERDAY,
    bedtime: `${YESTERDAY}T23:00:00Z`,
    wake: `${TODAY}T0${hours - 1}:00:00Z`,
    durationMin: hours * 60,
    source,
  },
});

export async function openToday(page, server, records, path) {
  await page.clock.install({ time: `${TODAY}T11:00:00Z` });
  const past = records?.map((record) => ({ updatedAt: `${TODAY}T10:00:00Z`, ...record }));
  const user = await createUser(server, past);
  await signIn(page, server, user, path);
  return user;
}

/** The data of the records of a type that the server holds, for `expect.poll`. */
export const onServer = (user, type) => async () =>
  (await user.syncAll()).records.filter((record) => record.type === type && !record.deleted).map(({ data }) => data);
