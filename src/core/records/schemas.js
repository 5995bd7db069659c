// What each type of record holds. A record with a `date` belongs to that day for good; to move it, delete it and make another.
import { z } from 'zod';
import { coachFacts, coachTopic } from '../coach/schemas.js';
import { FIRST_DAY, isDay } from '../days.js';
import { GOAL_RANGES } from '../goals.js';
import { LANGUAGES } from '../languages.js';
import { METRIC_NAMES, METRICS, isEnterable } from '../metrics.js';
import { UNIT_SYSTEMS } from '../units.js';
import {
  CHECK_IN_ANSWERS,
  INTAKE_RANGES,
  LIMITS,
  MEAL_ITEM_RANGES,
  SET_ASIDE_REASONS,
  TODAY_CARDS,
  WORKOUT_KINDS,
} from './limits.js';

export const day = z.string().refine(isDay, 'Expected a day as YYYY-MM-DD');
export const instant = z.iso.datetime({ offset: true });
export const recordId = z.string().regex(/^[\w.:-]{1,100}$/);
export const metric = z.enum(METRIC_NAMES);

const text = (max) => z.string().max(max);
const within = ([low, high]) => z.number().min(low).max(high);
const numbersWithin = (ranges) =>
  Object.fromEntries(Object.entries(ranges).map(([key, range]) => [key, within(range)]));
const device = z.enum(['phone', 'watch']);
const enterable = [(data) => isEnterable(data.metric, data.value), 'The value is outside the range of its metric'];
// `partial` marks a total that was read before its day was over.
const reading = {
  value: z.number(),
  source: text(LIMITS.name),
  partial: z.boolean().optional(),
  importId: recordId.optional(),
};

// An amount that the user left empty is missing, not zero.
export const mealItem = z
  .object({ name: text(LIMITS.name), ...numbersWithin(MEAL_ITEM_RANGES) })
  .partial()
  .required({ name: true, kcal: true });

export const RECORD_SCHEMAS = {
  // One metric's value for one day, from the health store or a file. `replaced` lets an import be undone.
  healthSample: z
    .object({ date: day, metric, ...reading, replaced: z.array(z.object(reading)).max(LIMITS.importsKept).optional() })
    .refine(...enterable),
  // A value typed for a whole day.
  correction: z.object({ date: day, metric, value: z.number() }).refine(...enterable),
  sleepRecord: z.object({
    date: day,
    bedtime: instant,
    wake: instant,
    durationMin: within(METRICS.sleep.valid),
    source: z.enum(['watch', 'manual']),
  }),
  intakeLog: z
    .object({
      kind: z.enum(Object.keys(INTAKE_RANGES)),
      amount: z.number().min(0),
      at: instant,
      date: day,
      source: device,
    })
    .refine(({ kind, amount }) => amount <= INTAKE_RANGES[kind][1], 'The amount is too large for one entry'),
  meal: z.object({
    date: day,
    eatenAt: instant,
    inputType: z.enum(['photo', 'voice', 'manual']),
    transcript: text(LIMITS.transcript).optional(),
    items: z.array(mealItem).max(LIMITS.mealItems),
    status: z.enum(['pending_analysis', 'draft', 'approved', 'discarded']),
    // Why the analysis left a draft empty, as an error code.
    problem: text(40).optional(),
  }),
  workout: z.object({
    date: day,
    kind: z.enum(WORKOUT_KINDS),
    start: instant,
    seconds: within([0, 86_400]),
    source: device,
  }),
  mindfulSession: z.object({ date: day, start: instant, seconds: within([0, 86_400]), source: device }),
  // A suggested question has a `topic`. The built-in coach answers with `facts` and no text.
  coachMessage: z.object({
    date: day,
    at: instant,
    role: z.enum(['user', 'coach']),
    text: text(LIMITS.coachAnswer),
    metricsCited: z.array(text(20)).max(20),
    topic: coachTopic.optional(),
    by: z.enum(['built_in', 'model']).optional(),
    modelFailed: z.boolean().optional(),
    facts: coachFacts.optional(),
  }),
  // The end date, the phase and the verdict follow from the start date and the data, so they are not stored.
  experiment: z.object({
    habit: text(LIMITS.habit).trim().min(1),
    starter: text(40).optional(),
    targetMetric: metric,
    direction: z.enum(['up', 'down']).optional(),
    startDate: day,
    createdOn: day.optional(),
    status: z.enum(['active', 'abandoned']),
    abandonedOn: day.optional(),
    lostConflict: z.boolean().optional(),
    seriesId: recordId.optional(),
  }),
  // The first verdict that the user saw, under its experiment's id.
  firstVerdict: z.object({ verdict: z.enum(['improved', 'worse', 'no_clear_change']), seenOn: day }),
  checkIn: z.object({
    experimentId: recordId,
    date: day,
    answer: z.enum(CHECK_IN_ANSWERS).optional(),
    note: text(LIMITS.note).optional(),
  }),
  setAside: z.object({ experimentId: recordId, date: day, reason: z.enum(SET_ASIDE_REASONS) }),
  importRun: z.object({ name: text(LIMITS.name), at: instant, from: day, to: day, count: z.int().min(0) }),
  goals: z.object({ from: day, ...numbersWithin(GOAL_RANGES) }),
  // One record for each setting, under the setting's name, so that two devices can change different ones.
  setting: z.object({
    locale: z.enum(Object.keys(LANGUAGES)).optional(),
    units: z.enum(UNIT_SYSTEMS).optional(),
    cardOrder: z.array(z.enum(TODAY_CARDS)).max(TODAY_CARDS.length).optional(),
    onboarded: z.boolean().optional(),
    manualNoticeHidden: z.boolean().optional(),
  }),
};

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS);

const envelope = z.object({
  type: z.enum(RECORD_TYPES),
  id: recordId,
  data: z.unknown().optional(),
  updatedAt: instant.refine((stamp) => !(Date.parse(stamp) < Date.parse(FIRST_DAY)), 'The time is too early'),
  deleted: z.boolean().default(false),
  writeId: recordId.optional(),
});
const tombstone = z.object({ date: day.optional() }).nullish();

/** Checks one write. Returns `{ record }` in its stored form, or `{ problem }` in words. */
export function parseWrite(write) {
  const outer = envelope.safeParse(write);
  if (!outer.success) return { problem: z.prettifyError(outer.error) };
  const { type, data, updatedAt, deleted } = outer.data;
  const inner = (deleted ? tombstone : RECORD_SCHEMAS[type]).safeParse(data);
  if (!inner.success) return { problem: z.prettifyError(inner.error) };
  return { record: { ...outer.data, data: inner.data ?? {}, updatedAt: new Date(updatedAt).toISOString() } };
}
