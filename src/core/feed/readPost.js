// Tells the three shapes of a post apart, and reads those of Health Auto Export and of a script.
import { isAutoExport, readAutoExport } from '../history/autoExport.js';
import { HOUR, clockIn, dayNumberOf } from '../history/clock.js';
import { isNoReading } from '../history/Findings.js';
import { readStamp } from '../history/stamps.js';
import { METRICS, METRIC_NAMES, entryRange, isEnterable } from '../metrics.js';
import { readDuration } from '../numberText.js';
import { readTypedAmount } from '../typedValue.js';
import { countLookalikes, daysOf, isUsableSpan, listIn, textIn, workoutOf } from './items.js';
import { WEBHOOK, isWebhookPost, readWebhookPost } from './webhook.js';

const [AUTO_EXPORT, SCRIPT] = ['Health Auto Export', 'Shortcuts'];
// Someone who has flown east is in a day that their stored zone has not reached.
const FURTHEST_AHEAD = 14 * HOUR;

/** These senders do not say when they took a figure. A total only grows, so the larger is the later. */
function itemOf({ metric: kind, ...sample }, key, { today, now }) {
  const whole = sample.day === undefined ? undefined : sample.day < today;
  const order = METRICS[kind].daily === 'total' ? [Number(Boolean(whole)), sample.value ?? 0] : [now];
  return { kind, key, order, samples: [sample], whole };
}

function readAutoExportPost(json, moment) {
  const { samples, unknownUnits } = readAutoExport(json);
  const problems = unknownUnits.map(({ metric, unit }) => `The unit "${unit.slice(0, 20)}" of ${metric} is not known.`);
  const [items, numbered] = [[], countLookalikes()];
  for (const sample of samples) {
    const { metric, day, start, end, rank, value } = sample;
    if (Number.isNaN(value) || !(day > 0 || isUsableSpan(start, end))) {
      problems.push(`A row of ${metric} has no readable time or amount.`);
    } else {
      // An hour's drinks are sent again as one row, under the names of all devices that have added to it.
      const place = day ?? `${start} ${end} ${METRICS[metric].logged ? '' : rank}`;
      items.push(itemOf(sample, numbered(`${metric} ${place}`), moment));
    }
  }
  for (const { name, start: from, end: to, duration } of listIn(json.data.workouts)) {
    const [start, end] = [from, to].map((time) => readStamp(textIn(time)));
    const span = start &&
      end && { start: start.wall - start.offset, end: end.wall - end.offset, offset: +start.offset };
    if (!span || !isUsableSpan(span.start, span.end)) problems.push('A workout has no readable time.');
    else
      items.push({
        kind: 'workout',
        key: `${span.start}`,
        order: [span.end],
        workout: workoutOf(name, span, duration),
      });
  }
  return { items, problems };
}

function amountIn(metric, given) {
  const range = entryRange(metric);
  const exact = typeof given === 'number' ? given : METRICS[metric].unit === 'min' && readDuration(given);
  if (typeof exact === 'number') return isEnterable(metric, exact) ? { value: exact } : { problem: 'out_of_range' };
  const read = readTypedAmount(given, { range });
  return read.problem === 'ambiguous' ? readTypedAmount(given, { range, decimals: METRICS[metric].decimals }) : read;
}

const PROBLEMS = {
  ambiguous: () => 'could be read in two ways. Leave out the thousands separator',
  not_a_number: () => 'is not a number',
  out_of_range: (metric) => `must be from ${entryRange(metric).join(' to ')} ${METRICS[metric].unit}`,
};

function readScriptPost(rows, moment) {
  const [items, problems] = [[], []];
  for (const row of rows) {
    const fields = new Map(Object.entries(row).map(([name, value]) => [name.trim().toLowerCase(), value]));
    const day = dayNumberOf(readStamp(textIn(fields.get('date')))?.wall ?? NaN);
    if (!(day > 0)) problems.push('"date" must be a day, written as YYYY-MM-DD.');
    for (const metric of day > 0 ? METRIC_NAMES : []) {
      const raw = fields.get(metric.toLowerCase()) ?? '';
      const given = typeof raw === 'number' ? raw : textIn(typeof raw === 'string' ? raw : JSON.stringify(raw));
      // A shortcut that finds no samples sends an empty text or a zero.
      if (given === '' || isNoReading(metric, Number(given))) continue;
      const { value, problem } = amountIn(metric, given);
      if (problem) problems.push(`"${metric}" ${PROBLEMS[problem](metric)}.`);
      else items.push(itemOf({ metric, day, value, source: SCRIPT }, `${SCRIPT} ${day}`, moment));
    }
  }
  if (rows.length > 0 && items.length + problems.length === 0) {
    problems.push(`The post holds no value. The fields are ${METRIC_NAMES.join(', ')}.`);
  }
  return { items, problems };
}

function readShape(json, moment) {
  if (Array.isArray(json)) return listIn(json).length === json.length && [SCRIPT, readScriptPost(json, moment)];
  if (json?.constructor !== Object) return null;
  if (isAutoExport(json) || Array.isArray(json.data?.workouts)) return [AUTO_EXPORT, readAutoExportPost(json, moment)];
  if (isWebhookPost(json)) return [WEBHOOK, readWebhookPost(json, moment)];
  return Object.keys(json).some((name) => /^date$/i.test(name)) && [SCRIPT, readScriptPost([json], moment)];
}

/**
 * `{ sender, items, problems, takenAt, isTest? }`, or null for JSON of none of the three shapes. `now` and `takenAt`
 * are in seconds. Lists of types that the app does not use are never looked at.
 */
export function readPost(json, { timeZone, now }) {
  const clock = clockIn(timeZone);
  const [sender, post] = readShape(json, { clock, now, today: dayNumberOf(clock(now)) }) || [];
  if (!post) return null;
  const items = post.items.filter((item) => !(daysOf(item)[0] > dayNumberOf(now + FURTHEST_AHEAD)));
  const problems = items.length < post.items.length ? [...post.problems, 'A date lies in the future.'] : post.problems;
  return { sender, takenAt: now, ...post, items, problems: [...new Set(problems)] };
}
