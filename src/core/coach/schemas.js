// What the built-in coach says, as facts that the app puts into words. Amounts are in stored units.
import { z } from 'zod';
import { METRIC_NAMES } from '../metrics.js';
import { LIMITS, WORKOUT_KINDS } from '../records/limits.js';
import { PERIOD_NAMES } from './periods.js';
import { SUGGESTED } from './suggestions.js';

const REMARKS = ['urgent', 'clinician', 'cannot_answer', 'no_experiment', 'more_experiments'];
const MOST_FACTS = 12;

const day = z.iso.date();
const metric = z.enum(METRIC_NAMES);
const count = z.int().min(0);
const figure = z.number().nullable();
const span = { from: day, to: day };
const period = z.object({ name: z.enum(PERIOD_NAMES), ...span });
const dayValue = z.object({ date: day, value: z.number() }).optional();

const measure = z.object({
  kind: z.literal('measure'),
  subject: z.enum([...METRIC_NAMES, 'score']),
  period,
  days: count,
  mean: figure,
  total: z.number().optional(),
  lowest: dayValue,
  highest: dayValue,
  unfinished: dayValue,
  goal: z.object({ amount: z.number(), met: count.optional() }).optional(),
  losses: z
    .array(z.object({ metric, points: z.number() }))
    .max(METRIC_NAMES.length)
    .optional(),
  before: z.object({ ...span, days: count, mean: z.number() }).optional(),
});

const sessions = z.object({
  kind: z.literal('sessions'),
  subject: z.enum(['workouts', 'breathing']),
  period,
  count,
  minutes: z.number(),
  kinds: z.partialRecord(z.enum(WORKOUT_KINDS), count).optional(),
});

const experiment = z.object({
  kind: z.literal('experiment'),
  subject: metric,
  habit: z.string().max(LIMITS.habit),
  starter: z.string().max(40).optional(),
  state: z.enum(['scheduled', 'running', 'completed', 'abandoned']),
  ...span,
  result: z.object({
    day: count.nullable(),
    baselineDays: count,
    testDays: count,
    baselineMean: figure,
    testMean: figure,
    difference: figure,
    effectPct: figure,
    verdict: z.enum(['improved', 'worse', 'no_clear_change']).nullable(),
    reason: z.enum(['too_few_days', 'small_change']).nullable(),
    evidence: z.enum(['beyond_usual', 'within_usual']).nullable(),
    range: z.object({ lowPct: figure, highPct: figure, low: z.number(), high: z.number() }).nullable(),
  }),
});

export const coachTopic = z.enum(Object.keys(SUGGESTED));

export const coachFacts = z
  .array(z.discriminatedUnion('kind', [measure, sessions, experiment, z.object({ kind: z.enum(REMARKS) })]))
  .max(MOST_FACTS);
