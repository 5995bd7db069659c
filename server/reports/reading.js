import { listReports } from '#src/core/reports/listReports.js';
import { SUMMARY_TYPES } from '#src/core/reports/summary.js';
import { readRecords } from '../records/read.js';

// Records that count for nothing, such as discarded meals, must not keep one request busy.
const MOST_EMPTY_WEEKS = 156;

// Asked type by type, each answer is one step in the index.
async function lastDayBefore(db, userId, before) {
  const lastOf = (type) =>
    db
      .selectFrom('records')
      .select('date')
      .where('user_id', '=', userId)
      .where('type', '=', type)
      .where('date', '<', before)
      .where('deleted', '=', 0)
      .orderBy('date', 'desc')
      .limit(1)
      .execute();
  const rows = await Promise.all(SUMMARY_TYPES.map(lastOf));
  return (
    rows
      .flat()
      .map(({ date }) => date)
      .sort()
      .at(-1) ?? null
  );
}

export default async function readReports(db, { userId, ...page }) {
  return listReports({
    ...page,
    patience: MOST_EMPTY_WEEKS,
    goalRecords: await readRecords(db, userId, { types: ['goals'] }),
    read: (span) => readRecords(db, userId, { types: SUMMARY_TYPES, ...span }),
    lastDayBefore: (before) => lastDayBefore(db, userId, before),
  });
}
