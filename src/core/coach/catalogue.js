// All that the coach can answer. Typed words, offers, the picker and a model each come down to these queries.
import { z } from 'zod';
import { day, metricOrOutcome, recordId } from '../records/schemas.js';
import { experimentFacts, learnedFacts } from './experimentFacts.js';
import { numberFacts, patternFacts } from './numberFacts.js';
import { isInReach } from './periods.js';
import { SUBJECTS_BESIDE_METRICS } from './suggestions.js';

const subject = z.union([z.enum(SUBJECTS_BESIDE_METRICS), metricOrOutcome]);

export const coachQuery = z.discriminatedUnion('about', [
  z.object({ about: z.literal('figures'), subject, from: day, to: day }).refine(isInReach, 'Expected 1 to 7,305 days'),
  z.object({ about: z.literal('experiment'), id: recordId }),
  z.object({ about: z.enum(['lowered', 'learned', 'patterns']) }),
]);

const ANSWERERS = [
  [['figures', 'lowered'], numberFacts],
  [['experiment'], experimentFacts],
  [['learned'], learnedFacts],
  [['patterns'], patternFacts],
];

/** Facts that the app puts into words, with amounts in stored units. */
export async function factsFor(queries, account) {
  const facts = [];
  for (const [kinds, answer] of ANSWERERS) {
    const own = queries.filter(({ about }) => kinds.includes(about));
    if (own.length > 0) facts.push(...(await answer(account, own)));
  }
  return facts;
}
