import { z } from 'zod';
import { day } from '#src/core/records/schemas.js';
import { couldBeToday } from '#src/core/watch/glance.js';
import { NO_WATCH } from '#src/core/watch/pairing.js';
import { createGuessLimit } from '../auth/guessLimit.js';
import { typedSecret } from '../auth/schemas.js';
import { bearerToken } from '../http/access.js';
import { apiError } from '../http/errors.js';
import { limitRate } from '../http/rateLimit.js';
import { admitWatch, describeWatch, issueCode, pairWatch, removeWatch, setWatchStatus } from './pairings.js';

const READING = new URL('reading.js', import.meta.url);

const link = z.object({ status: z.enum(['unpaired', 'connected', 'disconnected']), changedAt: z.string().nullable() });

const fromPhone = (summary, more) => ({ schema: { summary, response: { 200: link }, ...more } });

const fromDevice = (summary, rateLimit, reply) => ({
  bodyLimit: 1024,
  config: { access: ['public'], rateLimit },
  schema: { summary, body: z.object({ secret: z.string().min(32).max(200) }), response: { 200: reply } },
});

const CODE = fromDevice('A pairing code for the watch to show', limitRate(200, 15), z.object({ code: z.string() }));

const TOKEN = fromDevice(
  'Trade a connected watch’s secret for a token, which ends its earlier one',
  limitRate(1200, 1),
  z.union([
    z.object({ status: z.literal('connected'), accountId: z.string(), token: z.string() }),
    z.object({ status: z.enum(['unpaired', 'disconnected']), codeHolds: z.boolean() }),
  ]),
);

const PAIR = fromPhone('Pair the watch that shows this code', { body: z.object({ code: typedSecret }) });

const SCORE = {
  config: { access: ['watch'] },
  schema: {
    summary: 'Today’s score, with the account’s language and units',
    querystring: z.object({ date: day }),
    response: {
      200: z.object({
        date: z.string(),
        total: z.number().nullable(),
        locale: z.string().nullable(),
        units: z.string(),
      }),
    },
  },
};

export default async function watchRoutes(app) {
  const { db, now } = app;
  const guess = createGuessLimit(now);

  app.post('/auth/watch/code', CODE, async ({ body }) => ({ code: await issueCode(db, body.secret, now()) }));

  app.post('/auth/watch/token', TOKEN, ({ body }) => admitWatch(db, body.secret, now()));

  app.get('/auth/watch', fromPhone('The state of the account’s watch'), ({ session }) =>
    describeWatch(db, session.userId),
  );

  app.post('/auth/watch/pair', PAIR, async (request) => {
    const { userId } = request.session;
    const paired = await guess({ account: userId, address: request.ip }, () =>
      pairWatch(db, { userId, phoneToken: bearerToken(request), code: request.body.code, now: now() }),
    );
    if (!paired) throw apiError(404, 'wrong_watch_code', 'The code is wrong, used or expired.');
    return paired;
  });

  app.post('/auth/watch/disconnect', fromPhone('End the watch’s token'), ({ session: { userId } }) =>
    setWatchStatus(db, { userId, status: 'disconnected', now: now() }),
  );

  app.post('/auth/watch/reconnect', fromPhone('Let the same watch fetch a new token'), async ({ session }) => {
    const watch = await setWatchStatus(db, { userId: session.userId, status: 'connected', now: now() });
    if (watch === NO_WATCH) throw apiError(404, 'not_found', 'No watch is paired.');
    return watch;
  });

  app.delete('/auth/watch', fromPhone('Forget the watch'), async ({ session }) => {
    await removeWatch(db, session.userId);
    return NO_WATCH;
  });

  app.get('/watch/score', SCORE, async (request) => {
    const { date } = request.query;
    if (!couldBeToday(date, now())) throw apiError(400, 'invalid_input', 'A watch may read only today’s score.');
    return request.runReading(READING, { userId: request.session.userId, date });
  });
}
