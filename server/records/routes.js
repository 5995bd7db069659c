import { Readable } from 'node:stream';
import { z } from 'zod';
import { LIMITS } from '#src/core/records/limits.js';
import { RECORD_TYPES, instant, recordId } from '#src/core/records/schemas.js';
import { createPace } from '../fairness/pace.js';
import { apiError, errorBody } from '../http/errors.js';
import { checkReceipt, issueReceipt, receiptField } from '../sync/cursor.js';
import { storedRecord } from './schemas.js';
import { writeOrRefuse, writeRecords } from './write.js';

const config = { access: ['phone', 'watch'] };

const ONE = {
  config: { ...config, mostValues: 20_000 },
  schema: {
    summary: 'Write a record. The later edit wins, and is returned',
    params: z.object({ type: z.enum(RECORD_TYPES), id: recordId }),
    body: z.object({
      data: z.unknown().optional(),
      updatedAt: instant,
      deleted: z.boolean().optional(),
      writeId: recordId.optional().describe('Tells a new edit from a retry with the same stamp'),
    }),
    response: { 200: storedRecord },
  },
};

const BATCH = {
  config: { ...config, mostValues: 400_000 },
  bodyLimit: 4 * 1024 * 1024,
  schema: {
    summary: `Write up to ${LIMITS.batchRecords} records in order. A bad one does not stop the others`,
    body: z.object({
      records: z.array(z.unknown().describe('{ type, id, data, updatedAt, deleted?, writeId? }')),
      receipt: receiptField,
    }),
    response: {
      200: z.object({
        results: z.array(z.union([z.object({ record: storedRecord }), errorBody])),
        receipt: z.number(),
      }),
    },
  },
};

const PIECE_LENGTH = 256 * 1024;

/** In pieces, since the winners of a small batch can be 64 MB. */
async function* batchReply(results, receipt) {
  const pause = createPace();
  let piece = `{"receipt":${receipt},"results":[`;
  for (const [index, result] of results.entries()) {
    piece += `${index === 0 ? '' : ','}${JSON.stringify(result)}`;
    if (piece.length < PIECE_LENGTH) continue;
    yield piece;
    piece = '';
    await pause();
  }
  yield `${piece}]}`;
}

export default async function recordRoutes(app) {
  app.put('/records/:type/:id', ONE, async ({ session: { userId, kind }, params, body }) => {
    const [record] = await writeOrRefuse(app, userId, [{ ...body, ...params }], { kind });
    return record;
  });

  app.post('/records/batch', BATCH, async ({ session: { userId, kind }, body: { records, receipt } }, reply) => {
    if (records.length > LIMITS.batchRecords) {
      throw apiError(413, 'too_large', `A batch holds at most ${LIMITS.batchRecords} records.`);
    }
    await checkReceipt(app.db, userId, receipt);
    const results = await writeRecords(app, userId, records, { kind });
    const json = Readable.from(batchReply(results, await issueReceipt(app.db, userId)));
    reply.type('application/json; charset=utf-8');
    return json;
  });
}
