import { VALUE_TYPES } from '#src/core/dailyValues.js';
import { shiftDay } from '#src/core/days.js';
import { glanceAt } from '#src/core/watch/glance.js';
import { readRecords } from '../records/read.js';

export default async function readGlance(db, { userId, date }) {
  return glanceAt(date, [
    ...(await readRecords(db, userId, { types: VALUE_TYPES, from: shiftDay(date, -1), to: date })),
    ...(await readRecords(db, userId, { types: ['goals', 'setting'] })),
  ]);
}
