import { z } from 'zod';
import { RECORD_TYPES } from '#src/core/records/schemas.js';

export const storedRecord = z.object({
  type: z.enum(RECORD_TYPES),
  id: z.string(),
  data: z.unknown(),
  updatedAt: z.string(),
  deleted: z.boolean(),
  movedFrom: z.array(z.string()).optional().describe('Months that this record has left'),
});
