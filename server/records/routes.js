import { z } from 'zod';
import { LIMITS } from '../../src/core/records/limits.js';
import { RECORD_TYPES, instant, recordId } from '../../src/core/records/schemas.js';
import { apiError, errorBody } from '../http/errors.js';
import { checkReceipt, issueReceipt, receiptField } from '../sync/receipts.js';
import { storedRecord } from './schemas.js';
import { writeRecords } from './write.js';

const config = { access: ['phone', 'watch'] };

const ONE = {
  config,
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
  config,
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

export default async function recordRoutes(app) {
  const write = ({ userId, kind }, writes) => writeRecords(app.db, userId, writes, { now: app.now(), kind });

  app.put('/records/:type/:id', ONE, async ({ session, params, body }) => {
    const [{ record, error, message }] = await write(session, [{ ...body, ...params }]);
    if (error) throw apiError(error === 'forbidden' ? 403 : 400, error, message);
    return record;
  });

  app.post('/records/batch', BATCH, async ({ session, body: { records, receipt } }) => {
    if (records.length > LIMITS.batchRecords) {
      throw apiError(413, 'too_large', `A batch holds at most ${LIMITS.batchRecords} records.`);
    }
    await checkReceipt(app.db, session.userId, receipt);
    return { results: await write(session, records), receipt: await issueReceipt(app.db, session.userId) };
  });
}
