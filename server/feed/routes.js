import { z } from 'zod';
import { clockInOr } from '#src/core/history/clock.js';
import { isoOf } from '#src/core/records/stamps.js';
import { bearerToken } from '../http/access.js';
import { limitRate } from '../http/rateLimit.js';
import { dropDays, dropExpiredDays } from './keptDays.js';
import { changeFeed, endKey, findFeed, issueKey, tellDevices } from './link.js';
import { postRoute, receipt } from './posts.js';

const SWEEP_MS = 3_600_000;

const timeZone = z
  .string()
  .max(64, { abort: true })
  .refine((name) => clockInOr(name, null), 'Expected a time zone, such as Europe/Amsterdam');
const standing = z.object({
  connected: z.boolean(),
  lastPost: receipt.partial().extend({ at: z.string(), refusal: z.string().optional() }).nullable(),
});

const described = (summary, reply, body) => ({ summary, response: { 200: reply }, ...(body && { body }) });

const KEY = {
  config: { rateLimit: limitRate(60, 60) },
  schema: described(
    'Make the feed’s key, which ends the one before. It is shown only here',
    z.object({ key: z.string() }),
    z.object({ timeZone }),
  ),
};

export default async function feedRoutes(app) {
  const { db, now } = app;
  await app.register(postRoute);

  const sweep = () =>
    dropExpiredDays(db, now()).catch((error) => app.log.error({ err: error }, 'dropping old samples failed'));
  const sweeper = setInterval(sweep, SWEEP_MS).unref();
  app.addHook('onReady', sweep).addHook('onClose', async () => clearInterval(sweeper));

  /** A password reset or a restore ends the key without a word, so devices are told when one of them asks. */
  async function describeFeed(userId) {
    const feed = await findFeed(db, userId);
    if (!feed)
      await tellDevices(app, userId, (told) => (told && !told.keyEnded ? { ...told, keyEnded: true } : undefined));
    return { connected: Boolean(feed), lastPost: JSON.parse(feed?.last_post ?? null) };
  }

  app.post('/feed/key', KEY, async (request) => {
    const { userId } = request.session;
    const key = await issueKey(db, { userId, phoneToken: bearerToken(request), ...request.body, now: now() });
    await tellDevices(app, userId, () => ({ since: isoOf(now()) }));
    return { key };
  });

  app.get('/feed/key', { schema: described('Whether there is a key, and its last post', standing) }, ({ session }) =>
    describeFeed(session.userId),
  );

  app.put(
    '/feed/zone',
    { schema: described('Say where you are, for samples that do not', standing, z.object({ timeZone })) },
    async ({ session: { userId }, body }) => {
      await changeFeed(db, userId, { time_zone: body.timeZone }).where('time_zone', '!=', body.timeZone).execute();
      return describeFeed(userId);
    },
  );

  app.delete(
    '/feed/key',
    { schema: described('End the key. The days stay', standing) },
    async ({ session: { userId } }) => {
      await endKey(db, userId);
      await tellDevices(app, userId, () => null);
      await dropDays(db, userId, now());
      return describeFeed(userId);
    },
  );
}
