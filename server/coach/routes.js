import { z } from 'zod';
import { replyOf } from '#src/core/coach/answer.js';
import { coachRequest } from '#src/core/coach/request.js';
import { RECORD_SCHEMAS } from '#src/core/records/schemas.js';
import { apiError } from '../http/errors.js';
import { givenUp } from '../http/givenUp.js';
import { limitRate } from '../http/rateLimit.js';
import { createModelClient } from '../model/client.js';
import { storedRecord } from '../records/schemas.js';
import { writeOrRefuse } from '../records/write.js';
import { consultWith } from './consult.js';

const READING = new URL('reading.js', import.meta.url);

const ASK = {
  config: { rateLimit: limitRate(60, 10) },
  bodyLimit: 16 * 1024,
  schema: {
    summary: 'Ask the coach. The question and its answer are stored as coachMessage records',
    body: coachRequest,
    response: {
      200: RECORD_SCHEMAS.coachMessage.pick({ text: true, metricsCited: true, facts: true, by: true }).extend({
        offers: z.array(z.string()).optional().describe('Without an answer: questions that have one'),
        records: z.array(storedRecord),
      }),
    },
  },
};

export default async function coachRoutes(app) {
  const model = createModelClient(app.env);

  app.post('/coach/messages', ASK, async (request, reply) => {
    const { userId } = request.session;
    const signal = givenUp(reply);
    const consult = model && consultWith(model, request.log, signal);
    const { writes, offers } = await request.runReading(
      READING,
      { userId, question: request.body, now: app.now() },
      consult,
    );
    // A question that was given up is not stored.
    if (signal.aborted) throw apiError(499, 'cancelled', 'The question was given up.');
    return replyOf(await writeOrRefuse(app, userId, writes), offers);
  });
}
