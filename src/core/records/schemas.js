// What each type of record holds. A field that this version does not know is kept, since a newer app may have written it.
import { z } from 'zod';
import { FIRST_DAY, isDay } from '../days.js';
import { GOAL_RANGES } from '../goals.js';
import { LANGUAGES } from '../languages.js';
import { METRIC_NAMES, METRICS, isEnterable, isOutcomeKey } from '../metrics.js';
import { UNIT_SYSTEMS } from '../units.js';
import { EDITABLE_TYPES } from './edits.js';
import { EXPERIMENT_STATUSES, MEAL_INPUTS, MEAL_STATUSES, SLEEP_SOURCES } from './known.js';
import {
  CHECK_IN_ANSWERS,
  DECISIONS,
  INTAKE_RANGES,
  LIMITS,
  MEAL_ITEM_RANGES,
  SET_ASIDE_REASONS,
  TODAY_CARDS,
  WORKOUT_KINDS,
} from './limits.js';

/**
 * @typedef {object} StoredRecord  One thing that an account holds, alike on its devices and on the server.
 * @property {string} type a key of RECORD_SCHEMAS, or one from a newer app
 * @property {string} id unique within its type, and chosen by the client
 * @property {object} data a dated record has its `date` here
 * @property {string} updatedAt the time of the edit, as ISO text. The latest wins
 * @property {boolean} deleted a tombstone keeps only the `date` of its data
 * @property {string[]} [movedFrom] months that it has left
 *
 * @typedef {object} Write  What a screen or rule saves. The device's store stamps it and queues it as a record.
 * @property {string} type
 * @property {string} id
 * @property {object} data
 * @property {boolean} [deleted]
 * @property {number} [notBefore] the earliest time that it may be stamped with, in ms
 * @property {string} [stampedAt] a time that it keeps instead, with which it loses to later edits
 *
 * @typedef {StoredRecord & { data: z.infer<typeof RECORD_SCHEMAS.experiment> }} Experiment  One round of a habit.
 */

export const day = z.string().refine(isDay, 'Expected a day as YYYY-MM-DD');
export const instant = z
  .string()
  .max(40, { abort: true })
  .check(z.iso.datetime({ offset: true }));
export const recordId = z.string().regex(/^[\w.:-]{1,100}$/);
export const metric = z.enum(METRIC_NAMES);
const outcomeKey = z.string().refine(isOutcomeKey, { message: 'Expected the key of an own outcome', abort: true });
export const metricOrOutcome = z.union([metric, outcomeKey], 'Expected a metric or the key of an own outcome');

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
  .looseObject({ name: text(LIMITS.name), ...numbersWithin(MEAL_ITEM_RANGES) })
  .partial()
  .required({ name: true });
// A model may give no calories for an item, which the user then adds before approving.
const isCountable = ({ status, items }) => status !== 'approved' || items.every(({ kcal }) => kcal !== undefined);

function fitsTarget({ targetType, changes }) {
  const fields = Object.entries(RECORD_SCHEMAS[targetType]?.shape ?? {}).filter(([name]) => name in changes);
  return !('date' in changes) && fields.every(([name, field]) => field.safeParse(changes[name] ?? undefined).success);
}

export const RECORD_SCHEMAS = {
  // One metric's value for one day, from the health store or a file. samples.js says what `layer` is for. In a record
  // stored by 0.1.0, `replaced` holds the readings of earlier imports.
  healthSample: z
    .looseObject({
      date: day,
      metric,
      ...reading,
      layer: z.int().optional(),
      replaced: z.array(z.looseObject(reading)).max(LIMITS.importsKept).optional(),
    })
    .refine(...enterable),
  // A value typed for a day. `asOf` is the local time of a total that was typed on the day itself.
  correction: z
    .looseObject({ date: day, metric, value: z.number(), asOf: z.iso.time({ precision: -1 }).optional() })
    .refine(...enterable),
  // An own outcome, under its key. A preset has a name and a direction without storing them.
  outcome: z.looseObject({
    name: text(LIMITS.outcomeName).trim().min(1).optional(),
    unitName: text(LIMITS.unitName).optional(),
    better: z.enum(['up', 'down']).optional(),
    retired: z.boolean().optional(),
  }),
  // What `healthSample` and `correction` are to a built-in metric.
  outcomeSample: z
    .looseObject({ date: day, metric: outcomeKey, ...reading, layer: z.int().optional() })
    .refine(...enterable),
  outcomeValue: z.looseObject({ date: day, metric: outcomeKey, value: z.number() }).refine(...enterable),
  sleepRecord: z.looseObject({
    date: day,
    bedtime: instant,
    wake: instant,
    durationMin: within(METRICS.sleep.valid),
    source: z.enum(SLEEP_SOURCES),
  }),
  intakeLog: z
    .looseObject({
      kind: z.enum(Object.keys(INTAKE_RANGES)),
      amount: z.number().min(0),
      at: instant,
      date: day,
      source: device,
    })
    .refine(({ kind, amount }) => amount <= INTAKE_RANGES[kind][1], 'The amount is too large for one entry'),
  meal: z
    .looseObject({
      date: day,
      eatenAt: instant,
      inputType: z.enum(MEAL_INPUTS),
      transcript: text(LIMITS.transcript).optional(),
      items: z.array(mealItem).max(LIMITS.mealItems),
      status: z.enum(MEAL_STATUSES),
      // Why the analysis left a draft empty, as an error code.
      problem: text(40).optional(),
    })
    .refine(isCountable, 'Each item of an approved meal needs its kcal'),
  workout: z.looseObject({
    date: day,
    kind: z.enum(WORKOUT_KINDS),
    start: instant,
    seconds: within([0, 86_400]),
    source: device,
  }),
  mindfulSession: z.looseObject({ date: day, start: instant, seconds: within([0, 86_400]), source: device }),
  // A suggested question has a `topic`. The built-in coach answers with `facts` and no text.
  coachMessage: z.looseObject({
    date: day,
    at: instant,
    role: z.enum(['user', 'coach']),
    text: text(LIMITS.coachAnswer),
    metricsCited: z.array(text(40)).max(20),
    topic: text(40).optional(),
    by: z.enum(['built_in', 'model']).optional(),
    modelFailed: z.boolean().optional(),
    // Worded by the app, which passes over any that it cannot read.
    facts: z
      .array(z.looseObject({ kind: text(40) }))
      .max(24)
      .optional(),
  }),
  // The end date, the phase and the verdict follow from the start date and the data, so they are not stored.
  experiment: z.looseObject({
    habit: text(LIMITS.habit).trim().min(1),
    starter: text(40).optional(),
    targetMetric: metricOrOutcome,
    direction: z.enum(['up', 'down']).optional(),
    startDate: day,
    createdOn: day.optional(),
    status: z.enum(EXPERIMENT_STATUSES),
    abandonedOn: day.optional(),
    lostConflict: z.boolean().optional(),
    seriesId: recordId.optional(),
    // Whether the app may move the start when the baseline falls short, and the day that it last moved it from.
    slides: z.boolean().optional(),
    movedFrom: day.optional(),
    // A coin-flip round's plan.
    habitDays: z.array(day).length(14).optional(),
    lag: z.literal([0, 1]).optional(),
    seed: z.int().optional(),
  }),
  // `changes` are fields of the target's type. See edits.js.
  edit: z
    .looseObject({ targetType: z.enum(EDITABLE_TYPES), targetId: recordId, changes: z.record(z.string(), z.unknown()) })
    .refine(fitsTarget, 'The changes do not fit their target'),
  // The first verdict that a device showed. One stored by 0.1.0 has its experiment's id in place of `experimentId`.
  firstVerdict: z.looseObject({
    experimentId: recordId.optional(),
    verdict: z.enum(['improved', 'worse', 'no_clear_change']),
    seenOn: day,
  }),
  // What the user decided about a habit, and their note on it, each under the id of its series.
  decision: z.looseObject({ decision: z.enum(DECISIONS) }),
  decisionNote: z.looseObject({ note: text(LIMITS.note) }),
  // Only a check-in stored by 0.1.0 has a `note`.
  checkIn: z.looseObject({
    experimentId: recordId,
    date: day,
    answer: z.enum(CHECK_IN_ANSWERS).optional(),
    note: text(LIMITS.note).optional(),
  }),
  dayNote: z.looseObject({ experimentId: recordId, date: day, note: text(LIMITS.note) }),
  setAside: z.looseObject({ experimentId: recordId, date: day, reason: z.enum(SET_ASIDE_REASONS) }),
  importRun: z.looseObject({ name: text(LIMITS.name), at: instant, from: day, to: day, count: z.int().min(0) }),
  // The first record holds all goals, and each later one a single goal.
  goals: z
    .looseObject({ from: day, ...numbersWithin(GOAL_RANGES) })
    .partial()
    .required({ from: true }),
  // One record for each setting, under the setting's name, so that two devices can change different ones.
  setting: z.looseObject({
    locale: z.enum(Object.keys(LANGUAGES)).optional(),
    units: z.enum(UNIT_SYSTEMS).optional(),
    cardOrder: z.array(z.enum(TODAY_CARDS)).max(TODAY_CARDS.length).optional(),
    onboarded: z.boolean().optional(),
    manualNoticeHidden: z.boolean().optional(),
    // Written by the server, while health data is posted to it.
    feed: z
      .looseObject({ since: instant, lastPostAt: instant.optional(), keyEnded: z.boolean().optional() })
      .optional(),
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

/** Whether `value` is within the limits of a record. It stops counting at them, so a huge one is refused quickly. */
function isWithinLimits(value) {
  let room = LIMITS.recordLength;
  function fits(part, depth) {
    if (typeof part !== 'object' || part === null) room -= String(part).length + 3;
    else if (depth >= LIMITS.recordDepth) return false;
    else for (const key in part) if (!fits(key, depth) || !fits(part[key], depth + 1)) return false;
    return room >= 0;
  }
  return fits(value, 0);
}

/** Checks one write. Returns `{ record }` in its stored form, or `{ problem }` in words. */
export function parseWrite(write) {
  const outer = envelope.safeParse(write);
  if (!outer.success) return { problem: z.prettifyError(outer.error) };
  const { type, data, updatedAt, deleted } = outer.data;
  if (!isWithinLimits(data)) return { problem: 'The record is too large or nested too deeply.' };
  const inner = (deleted ? tombstone : RECORD_SCHEMAS[type]).safeParse(data);
  if (!inner.success) return { problem: z.prettifyError(inner.error) };
  if (!deleted && 'date' in inner.data && !('date' in RECORD_SCHEMAS[type].shape)) {
    return { problem: `A record of type ${type} has no date.` };
  }
  return { record: { ...outer.data, data: inner.data ?? {}, updatedAt: new Date(updatedAt).toISOString() } };
}
