import { z } from 'zod';
import { day } from '#src/core/records/schemas.js';
import { limitRate } from '../http/rateLimit.js';

const MOST_REPORTS = 52;
const READING = new URL('reading.js', import.meta.url);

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

export default async function reportRoutes(app) {
  app.get('/reports', LIST, async (request) => {
    const generatedAt = new Date(app.now()).toISOString();
    const page = { today: generatedAt.slice(0, 10), ...request.query, userId: request.session.userId };
    const { reports, next } = await request.runReading(READING, page);
    return { reports: reports.map((made) => ({ ...made, generatedAt })), next };
  });
}
