// The posts of HC Webhook: a list for each type, holding what is new or edited, and the ids of what was deleted.
import { DAY, HOUR, dayNumberOf } from '../history/clock.js';
import { OTHER, PHONE, WATCH } from '../history/samples/sources.js';
import { readInstant, readStamp } from '../history/stamps.js';
import { ID_KEY, countLookalikes, isUsableSpan, listIn, textIn, workoutOf } from './items.js';

export const WEBHOOK = 'HC Webhook';

// list → metric → its field, and the stored units in one of the field's. Burned calories are other lists.
const AMOUNTS = {
  steps: { steps: ['count', 1] },
  hydration: { water: ['liters', 1000] },
  nutrition: { calories: ['calories', 1], sugar: ['sugar_grams', 1] },
  heart_rate_variability: { hrv: ['rmssd_millis', 1] },
  resting_heart_rate: { restingHr: ['bpm', 1] },
  oxygen_saturation: { spo2: ['percentage', 1] },
  vo2_max: { vo2max: ['ml_per_kg_per_min', 1] },
};
const KINDS_BY_LIST = new Map([
  ...Object.entries(AMOUNTS).map(([list, fields]) => [list, Object.keys(fields)]),
  ['sleep', ['sleep']],
  ['exercise', ['workout']],
]);

// Health Connect's stages: 1 awake, 2 asleep, 3 out of bed, 4 light, 5 deep, 6 REM, 7 awake in bed. 0 is unknown.
const AWAKE = /^[137]$|awake|bed/i;
const ASLEEP = /^[2456]$|sleep|light|core|deep|rem/i;
// Its device types: 1 watch, 2 phone, 4 ring, 6 band.
const WORN = /^[146]$|watch|ring|band/i;
const CARRIED = /^2$|phone/i;
const LONGEST_BUCKET = HOUR;
const SHORTEST_DAY = 23 * HOUR;

export const isWebhookPost = (json) =>
  json.app_version !== undefined || [...KINDS_BY_LIST.keys(), 'deleted'].some((list) => Array.isArray(json[list]));

function sourceOf({ data_origin: app, device }) {
  const type = textIn(device?.type);
  const name = [device?.manufacturer, device?.model].map(textIn).join(' ').trim();
  const rank = [
    [WORN, WATCH],
    [CARRIED, PHONE],
  ].find(([sign]) => sign.test(type));
  return { source: name || WEBHOOK, origin: textIn(app), rank: rank?.[1] ?? OTHER };
}

function spanOf(record, clock) {
  const ending = textIn(record.end_time ?? record.session_end_time ?? record.time);
  const end = readInstant(ending);
  const start = record.start_time
    ? readInstant(textIn(record.start_time))
    : end - Number(textIn(record.duration_seconds));
  if (!isUsableSpan(start, end)) return null;
  // Where it was measured, if the record says so. A time in UTC says nothing of that.
  const { zone_offset_seconds: ofInstant, end_zone_offset_seconds: ofEnd } = record.metadata ?? {};
  const stated = [ofInstant, ofEnd].find((seconds) => Number.isInteger(seconds) && Math.abs(seconds) < DAY);
  const written = ending.endsWith('Z') ? undefined : readStamp(ending).offset;
  return { start, end, offset: stated ?? written ?? clock(end) - end };
}

function secondsIn(stages) {
  const spans = stages.map((stage) => [stage.start_time, stage.end_time].map((time) => readInstant(textIn(time))));
  let [seconds, reach] = [0, -Infinity];
  for (const [start, end] of spans.filter((span) => isUsableSpan(...span)).sort(([a], [b]) => a - b)) {
    seconds += Math.max(0, end - Math.max(start, reach));
    reach = Math.max(reach, end);
  }
  return seconds;
}

function sleepOf(record, span) {
  const awake = listIn(record.stages).filter(({ stage }) => AWAKE.test(textIn(stage)));
  const asleep = listIn(record.stages).filter(({ stage }) => ASLEEP.test(textIn(stage)) && !AWAKE.test(textIn(stage)));
  const seconds = asleep.length > 0 ? secondsIn(asleep) : span.end - span.start - secondsIn(awake);
  // Of two apps' accounts of one night, the one with stages knows about waking.
  return { ...span, value: seconds / 60, version: Number(asleep.length > 0) };
}

// By default steps come as one total for each day. It grows until midnight, and the first of a sync lacks its morning.
function isDayTotal({ start, end, offset }) {
  const touchesMidnight = [start, end].some((instant) => (instant + offset) % DAY === 0);
  return end - start >= SHORTEST_DAY || (touchesMidnight && (end - start > LONGEST_BUCKET || start % 60 !== 0));
}

// A total that has grown for 23 hours is not whole yet, unless the clocks went forward.
const isLateEvening = (wallTime) => wallTime % DAY > SHORTEST_DAY && wallTime % DAY < DAY - 60;

function contentOf(kind, list, record, span) {
  if (kind === 'workout') return { workout: workoutOf(record.type, span, record.duration_seconds) };
  const source = sourceOf(record.metadata ?? {});
  if (kind === 'sleep') return { samples: [{ ...sleepOf(record, span), ...source }] };
  const [field, size] = AMOUNTS[list][kind];
  const amount = record[field] ?? record.avg;
  if (typeof amount !== 'number') return null;
  const sample = { value: amount * size, ...source };
  if (kind !== 'steps' || record.metadata?.id || !isDayTotal(span)) return { samples: [{ ...sample, ...span }] };
  const { start, end, offset } = span;
  const whole = end - start >= SHORTEST_DAY && !isLateEvening(end + offset);
  return { samples: [{ ...sample, day: dayNumberOf((start + end) / 2 + offset) }], whole };
}

/** `{ items, problems, takenAt, isTest }`. Times are in seconds, and `clock` gives the user's wall time. */
export function readWebhookPost(json, { clock, now }) {
  const takenAt = Math.min(readInstant(textIn(json.timestamp)) || now, now);
  // The app's Test button sends made-up records.
  if (json.test === true) return { items: [], problems: [], takenAt: 0, isTest: true };
  const [items, problems, numbered] = [[], [], countLookalikes()];

  for (const [list, kinds] of KINDS_BY_LIST) {
    for (const record of listIn(json[list])) {
      const span = spanOf(record, clock);
      if (!span) problems.push(`A record of ${list} has no readable time.`);
      const { id, data_origin: app, last_modified_time: modified } = record.metadata ?? {};
      // A minute's average carries the id of its first reading, and is sent again whole when any of them changes.
      const ownId = record.avg === undefined && textIn(id);
      const editedAt = (ownId && readInstant(textIn(modified))) || takenAt;
      for (const kind of span ? kinds : []) {
        const content = contentOf(kind, list, record, span);
        const key = ownId ? ID_KEY + ownId : numbered(`${kind} ${span.start} ${record.avg ? '' : textIn(app)}`);
        const order = ownId ? [editedAt, takenAt] : [kind === 'steps' ? span.end : 0, takenAt];
        // An edit can take the sugar out of a meal.
        if (content || ownId) items.push({ kind, key, order, ...content });
      }
    }
  }
  for (const { type, id } of listIn(json.deleted)) {
    const deletion = { key: ID_KEY + textIn(id), order: [takenAt, takenAt + 0.5] };
    for (const kind of KINDS_BY_LIST.get(type) ?? []) items.push({ kind, ...deletion });
  }
  return { items, problems, takenAt };
}
