// One active experiment for each metric. An experiment holds its metric on its 28 days, from the day it was made on,
// so the phone and the server agree without comparing clocks, and a finished look back holds nothing.
import { DAY_MS } from '../days.js';
import { withEdits } from '../records/edits.js';
import { ROUND_DAYS, SIDE_DAYS } from './design.js';

const dayNumber = (date) => Date.parse(date) / DAY_MS;

/** `{ id, metric, from, to }` in day numbers, or null for a record that holds nothing. */
function holdOf({ id, data, deleted }) {
  if (deleted || data.status !== 'active') return null;
  const first = dayNumber(data.startDate) - (data.habitDays ? 0 : SIDE_DAYS);
  const [from, to] = [Math.max(first, dayNumber(data.createdOn ?? data.startDate)), first + ROUND_DAYS - 1];
  return from <= to ? { id, metric: data.targetMetric, from, to } : null;
}

const clash = (one, other) =>
  Boolean(other) && one.id !== other.id && one.metric === other.metric && one.from <= other.to && other.from <= one.to;

/** The record among `experiments` that keeps `candidate` (a record too) from being active, if any. */
export function findRival(candidate, experiments) {
  const hold = holdOf(candidate);
  return hold ? experiments.find((other) => clash(hold, holdOf(other))) : undefined;
}

/** Whether a write can change which experiment holds a metric. */
export const bearsOnHolds = ({ type }) => type === 'experiment' || type === 'edit';

/** The same rule for a server, which asks it of many writes. `records` are an account's experiments and edits. */
export function createHolds(records) {
  const experiments = new Map();
  const editsByTarget = new Map();
  const holds = new Map();
  // No hold is longer than a round, so a rival begins in the same stretch of that length or in one beside it.
  const idsByStretch = new Map();
  const stretchOf = ({ metric, from }, step = 0) => `${metric} ${Math.floor(from / ROUND_DAYS) + step}`;

  // A tombstone has lost its data, so an edit's target is read from its id.
  const targetOf = ({ type, id }) => (type === 'edit' ? id.replace(/:\w+$/, '') : id);

  function holdAfter(record) {
    const id = targetOf(record);
    const experiment = record.type === 'edit' ? experiments.get(id) : record;
    const edits = new Map(editsByTarget.get(id));
    if (record.type === 'edit') edits.set(record.id, record);
    const live = [...edits.values()].filter(({ data }) => data.targetType === 'experiment');
    return experiment ? holdOf(withEdits(experiment, live)) : null;
  }

  function take(record) {
    const [id, hold] = [targetOf(record), holdAfter(record)];
    if (record.type === 'edit') editsByTarget.set(id, (editsByTarget.get(id) ?? new Map()).set(record.id, record));
    else experiments.set(id, record);
    if (holds.get(id)) idsByStretch.get(stretchOf(holds.get(id))).delete(id);
    holds.set(id, hold);
    if (hold) idsByStretch.set(stretchOf(hold), (idsByStretch.get(stretchOf(hold)) ?? new Set()).add(id));
  }

  function meetsRival(record) {
    const hold = holdAfter(record);
    const near = hold ? [-1, 0, 1].flatMap((step) => [...(idsByStretch.get(stretchOf(hold, step)) ?? [])]) : [];
    return near.some((id) => clash(hold, holds.get(id)));
  }

  records.forEach(take);
  return { take, meetsRival };
}
