import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { z } from 'zod';
import { storedRecord } from '../records/schemas.js';
import { readChanges } from './changes.js';
import { checkReceipt, receiptField } from './receipts.js';

const COMPRESS_FROM_LENGTH = 8192;
const compress = promisify(gzip);

const schema = {
  summary: 'What changed since a cursor, in pages',
  querystring: z.object({
    since: z.coerce.number().int().min(0).default(0).describe('The cursor of the last reply. Leave out at first'),
    receipt: receiptField,
  }),
  response: {
    200: z.object({
      records: z.array(storedRecord),
      cursor: z.number(),
      more: z.boolean(),
      restored: z.literal(true).optional().describe('The server lost writes and starts over. Upload the local copy'),
    }),
  },
};

export default async function syncRoutes(app) {
  app.get('/sync', { schema }, async ({ session, query, headers }, reply) => {
    await checkReceipt(app.db, session.userId, query.receipt);
    const { bodies, cursor, more, restored } = await readChanges(app.db, session.userId, query.since);
    // Records are stored as the JSON that is sent, so a page is joined, not parsed.
    const json = `{"records":[${bodies.join(',')}],"cursor":${cursor},"more":${more}${restored ? ',"restored":true' : ''}}`;
    reply.type('application/json; charset=utf-8');
    if (json.length < COMPRESS_FROM_LENGTH || !negotiate(headers['accept-encoding'] ?? '', ['gzip'])) return json;
    reply.header('content-encoding', 'gzip');
    return compress(json);
  });
}
