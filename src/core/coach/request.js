import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { LIMITS } from '../records/limits.js';
import { day } from '../records/schemas.js';
import { UNIT_SYSTEMS } from '../units.js';
import { coachQuery } from './catalogue.js';
import { SUGGESTED } from './suggestions.js';

export const coachRequest = z.object({
  id: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .describe('Chosen by the client, so that a retry adds no second copy'),
  question: z.string().trim().min(1).max(LIMITS.coachQuestion),
  topic: z.enum(Object.keys(SUGGESTED)).optional().describe('A suggested question, which decides what is answered'),
  query: coachQuery.optional().describe('An entry of the catalogue, which does the same'),
  today: day.describe('The local day of the phone'),
  language: z.enum(Object.keys(LANGUAGES)).default('en'),
  units: z.enum(UNIT_SYSTEMS).default('metric'),
});
