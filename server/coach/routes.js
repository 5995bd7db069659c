import { z } from 'zod';
import { converse, replyOf } from '../../src/core/coach/answer.js';
import { coachRequest } from '../../src/core/coach/request.js';
import { RECORD_SCHEMAS } from '../../src/core/records/schemas.js';
import { limitRate } from '../http/rateLimit.js';
import { createModelClient } from '../model/client.js';
import { readRecords } from '../records/read.js';
import { storedRecord } from '../records/schemas.js';
import { writeRecords } from '../records/write.js';
import { consultWith } from './consult.js';

const ASK = {
  config: { rateLimit: limitRate(60, 10) },
  bodyLimit: 16 * 1024,
  schema: {
    summary: 'Ask the coach. The question and its answer are stored as coachMessage records',
    body: coachRequest,
    response: {
      200: RECORD_SCHEMAS.coachMessage
        .pick({ text: true, metricsCited: true, facts: true, by: true })
        .extend({ records: z.array(storedRecord) }),
    },
  },
};

export default async function coachRoutes(app) {
  const { db, now } = app;
  const model = createModelClient(app.env);

  app.post('/coach/messages', ASK, async ({ session: { userId }, body, log }) => {
    const consult = model && consultWith(model, log);
    const writes = await converse(body, { read: (query) => readRecords(db, userId, query), consult, now });
    const results = await writeRecords(db, userId, writes, { now: now() });
    return replyOf(results.map(({ record }) => record));
  });
}
