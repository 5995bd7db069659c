// The bodies of the care calls, as the server and its in-memory fake both check them.
import { z } from 'zod';
import { ALIAS_LENGTH, PASTED_LENGTH, SHAREABLE, readInviteCode } from './shareable.js';

const metrics = z
  .array(z.enum(SHAREABLE))
  .max(100)
  .overwrite((names) => SHAREABLE.filter((name) => names.includes(name)));
const code = z.string().max(PASTED_LENGTH).overwrite(readInviteCode).describe('The code, or the link that holds it');
const alias = z
  .string()
  .trim()
  .max(ALIAS_LENGTH)
  .refine((text) => !/\p{Cc}/u.test(text), 'Expected one line of text')
  .describe('What the carer calls the member, who never sees it');
const utcOffsetMin = z.int().min(-720).max(840).describe("How far the member's clock is ahead of UTC");

export const CARE_BODIES = {
  invite: z.object({ metrics, alias: alias.optional() }),
  code: z.object({ code }),
  accept: z.object({ code, metrics, utcOffsetMin: utcOffsetMin.default(0) }),
  sharing: z.object({ metrics, utcOffsetMin: utcOffsetMin.optional() }),
  clock: z.object({ utcOffsetMin }),
};
