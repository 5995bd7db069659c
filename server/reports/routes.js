import { z } from 'zod';
import { day } from '../../src/core/records/schemas.js';
import { listReports } from '../../src/core/reports/listReports.js';
import { SUMMARY_TYPES } from '../../src/core/reports/summary.js';
import { limitRate } from '../http/rateLimit.js';
import { readRecords } from '../records/read.js';

const MOST_REPORTS = 52;
// Records that count for nothing, such as discarded meals, must not keep one request busy.
const MOST_EMPTY_WEEKS = 156;

const report = z.object({
  weekStart: day,
  avgScore: z.int().nullable(),
  scoredDays: z.int(),
  chart: z.object({ subject: z.string(), values: z.array(z.number().nullable()) }).nullable(),
  averages: z.array(z.object({ metric: z.string(), mean: z.number(), days: z.int() })),
  discoveries: z.array(z.looseObject({ kind: z.string(), subject: z.string() })),
  generatedAt: z.string(),
});

const LIST = {
  config: { rateLimit: limitRate(120, 1) },
  schema: {
    summary: 'Reports of finished weeks with data, newest first',
    querystring: z.object({
      today: day.optional().describe('The local day; the UTC day if left out'),
      before: day.optional().describe('Only weeks that start earlier. Pass the `next` of the page before'),
      limit: z.coerce.number().int().min(1).max(MOST_REPORTS).default(12),
    }),
    response: { 200: z.object({ reports: z.array(report), next: day.nullable() }) },
  },
};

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

export default async function reportRoutes(app) {
  const { db } = app;

  app.get('/reports', LIST, async ({ session: { userId }, query }) => {
    const generatedAt = new Date(app.now()).toISOString();
    const { reports, next } = await listReports({
      today: generatedAt.slice(0, 10),
      ...query,
      patience: MOST_EMPTY_WEEKS,
      goalRecords: await readRecords(db, userId, { types: ['goals'] }),
      read: (span) => readRecords(db, userId, { types: SUMMARY_TYPES, ...span }),
      lastDayBefore: (before) => lastDayBefore(db, userId, before),
    });
    return { reports: reports.map((made) => ({ ...made, generatedAt })), next };
  });
}
