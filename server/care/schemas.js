// What the care calls take and give. A reply holds only what its schema names, which is a second guard
// against leaking a member's data.
import { z } from 'zod';
import { CARE_REFUSALS } from '#src/core/care/links.js';
import { ALIAS_LENGTH, PASTED_LENGTH, SHAREABLE, readInviteCode } from '#src/core/care/shareable.js';
import { apiError } from '../http/errors.js';

const metrics = z
  .array(z.enum(SHAREABLE))
  .max(100)
  .overwrite((names) => SHAREABLE.filter((name) => names.includes(name)));
const code = z.string().max(PASTED_LENGTH).overwrite(readInviteCode).describe('The code, or the link that holds it');
const typedAlias = z
  .string()
  .trim()
  .max(ALIAS_LENGTH)
  .refine((text) => !/\p{Cc}/u.test(text), 'Expected one line of text')
  .describe('What the carer calls the member, who never sees it');
const utcOffsetMin = z.int().min(-720).max(840).describe("How far the member's clock is ahead of UTC");

export const CARE_BODIES = {
  invite: z.object({ metrics, alias: typedAlias.optional() }),
  code: z.object({ code }),
  accept: z.object({ code, metrics, utcOffsetMin: utcOffsetMin.default(0) }),
  sharing: z.object({ metrics, utcOffsetMin: utcOffsetMin.optional() }),
  clock: z.object({ utcOffsetMin }),
};

const choice = z.enum(SHAREABLE);
const asked = z.array(choice);
const shared = z.partialRecord(choice, z.string()).describe('The first shared day of each choice');
const alias = z.string().nullable();
const link = z.object({
  id: z.string(),
  status: z.enum(['invited', 'active', 'paused', 'declined', 'revoked', 'expired']),
  asked,
  acceptedAt: z.string().nullable(),
});
const member = z.object({
  id: z.string(),
  alias,
  email: z.string(),
  shared,
  today: z.string().describe("The member's day"),
  days: z.record(z.string(), z.partialRecord(choice, z.number())).describe('date → metric or score → value'),
  alert: z.boolean().nullable().describe('null unless it is shared'),
  unscoredDays: z.array(z.string()).describe("The alert's days that have no score"),
  lastSyncAt: z.string().nullable().describe('When an entry behind what is shared last reached the server'),
  stale: z.boolean(),
});

export const REPLIES = {
  nothing: z.object({}),
  receipt: z.object({ id: z.string(), code: z.string(), expiresAt: z.string() }),
  preview: z.object({ carerEmail: z.string(), asked, expiresAt: z.string(), replaces: z.boolean() }),
  accepted: z.object({ id: z.string() }),
  links: z.object({
    asCarer: z.array(link.extend({ alias, expiresAt: z.string() })),
    asMember: z.array(link.extend({ carerEmail: z.string(), shared })),
  }),
  member,
  members: z.object({ members: z.array(member) }),
};

export const described = (summary, reply, inputs) => ({ schema: { summary, ...inputs, response: { 200: reply } } });

export function careError(code) {
  const [status, message] = CARE_REFUSALS[code];
  return apiError(status, code, message);
}
