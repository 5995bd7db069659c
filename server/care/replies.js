// A reply holds only what its schema names, which is a second guard against leaking a member's data.
import { z } from 'zod';
import { CARE_REFUSALS } from '../../src/core/care/links.js';
import { SHAREABLE } from '../../src/core/care/shareable.js';
import { apiError } from '../http/errors.js';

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
