// POST /feed. The body stays bytes here, and is parsed on another thread.
import { z } from 'zod';
import { FEED_LIMITS } from '#src/core/feed/items.js';
import { LIMITS } from '#src/core/records/limits.js';
import { isoOf } from '#src/core/records/stamps.js';
import { withAccountLocked } from '../db/lockAccount.js';
import { checkShape } from '../fairness/jsonShape.js';
import { apiError, replyWithError } from '../http/errors.js';
import { limitRate } from '../http/rateLimit.js';
import { refusalOfMore } from '../records/quota.js';
import { refusalError, writeOrRefuse } from '../records/write.js';
import { saveDays } from './keptDays.js';
import { changeFeed, stamped, tellDevices, withFeedHeld } from './link.js';

const READING = new URL('reading.js', import.meta.url);
// Devices only need to know that posts keep coming.
const TELL_EVERY_MS = 3_600_000;

export const receipt = z.object({
  sender: z.string(),
  isTest: z.boolean(),
  kinds: z.array(z.string()).describe('The metrics in the post, and "workout"'),
  changed: z.int().describe('How many daily values and workouts it changed'),
  skipped: z.array(z.string()).describe('Why parts of it were left out'),
});

// The sender's log is the only place where its user sees these.
const FOR_THE_LOG = {
  401: () =>
    apiError(
      401,
      'unauthorized',
      'The key is missing or has ended. Make a new one in Health Score Coach, and send it as the header "Authorization: Bearer KEY".',
    ),
  413: () =>
    apiError(
      413,
      'too_large',
      `A post may have ${FEED_LIMITS.postBytes / 2 ** 20} MB. Send a shorter period, or fewer types.`,
    ),
};

const POST = {
  bodyLimit: FEED_LIMITS.postBytes,
  config: { access: ['feed'], rateLimit: limitRate(FEED_LIMITS.postsAnHour, 60) },
  errorHandler: (error, ...rest) =>
    replyWithError(FOR_THE_LOG[error.statusCode ?? (error.code === 'unauthorized' && 401)]?.() ?? error, ...rest),
  schema: {
    summary: 'Take health data from HC Webhook, Health Auto Export or a script',
    response: { 200: receipt },
  },
};

export async function postRoute(app) {
  const { db, now } = app;
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  async function store(userId, { writes, rows }) {
    const diskIsFull = await app.disk.isFull();
    const storedBytes = await withAccountLocked(db, userId, (trx, account) => account.storedBytes);
    const refusal = rows.length > 0 && refusalOfMore(app.settings, { storedBytes, diskIsFull });
    if (refusal) throw refusalError(refusal);
    // Records go first: if this is cut off, the sender's next try finds the same days to write.
    for (let first = 0; first < writes.length; first += LIMITS.batchRecords) {
      await writeOrRefuse(app, userId, await stamped(app, userId, writes.slice(first, first + LIMITS.batchRecords)));
    }
    await saveDays(db, userId, rows, now());
  }

  app.post('/feed', POST, async (request) => {
    const [{ userId }, bytes] = [request.session, request.body ?? Buffer.alloc(0)];
    await checkShape(bytes, FEED_LIMITS.postValues, FEED_LIMITS.postLayouts);
    return withFeedHeld(db, request, async (feed) => {
      const input = { userId, bytes, timeZone: feed.time_zone, takenAt: feed.taken_at, now: now() };
      const { refusal, ...post } = await request.runReading(READING, input);
      const at = isoOf(now());
      if (refusal) {
        await changeFeed(db, userId, { last_post: JSON.stringify({ at, refusal: refusal.message }) }).execute();
        throw refusalError(refusal);
      }
      await store(userId, post);
      const lastPost = JSON.stringify({ at, ...post.receipt });
      await changeFeed(db, userId, { taken_at: post.takenAt, last_post: lastPost }).execute();
      await tellDevices(app, userId, (told) =>
        !told || told.keyEnded || now() - Date.parse(told.lastPostAt) < TELL_EVERY_MS
          ? undefined
          : { ...told, lastPostAt: at },
      );
      return post.receipt;
    });
  });
}
