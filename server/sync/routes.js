import compress from '@fastify/compress';
import { z } from 'zod';
import { storedRecord } from '../records/schemas.js';
import { readChanges } from './changes.js';
import { checkReceipt, receiptField } from './cursor.js';

// Only this route is compressed: the size of a compressed reply can give away a token or a code in it.
const COMPRESSION = { encodings: ['gzip'], threshold: 8192, globalDecompression: false };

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
  await app.register(compress, COMPRESSION);
  app.get('/sync', { schema }, async ({ session, query }, reply) => {
    await checkReceipt(app.db, session.userId, query.receipt);
    const { bodies, cursor, more, restored } = await readChanges(app.db, session.userId, query.since);
    reply.type('application/json; charset=utf-8');
    // Records are stored as the JSON that is sent, so a page is joined, not parsed.
    return `{"records":[${bodies.join(',')}],"cursor":${cursor},"more":${more}${restored ? ',"restored":true' : ''}}`;
  });
}
