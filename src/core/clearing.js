// What clearing a day's value takes away, and the way back.
import { dailyReadings } from './dailyValues.js';
import { typedTypeOf } from './outcomes.js';
import { removalWrites } from './records/imports.js';

/**
 * Writes that remove the value on show. Under a typed value the measured one comes back; a measured one goes with all
 * that lies under it. Logged entries stay. `held` are the records around that date.
 */
export function clearingWrites({ metric, date, held }) {
  const ofDay = held.filter(({ data }) => data.date === date);
  const isMeasured = dailyReadings(ofDay)[metric]?.[date]?.measured;
  const isShown = ({ type, data }) =>
    type === 'sleepRecord'
      ? metric === 'sleep' && (isMeasured || data.source === 'manual')
      : type === typedTypeOf(metric) && data.metric === metric;
  const entered = ofDay.filter(isShown).map((record) => ({ ...record, deleted: true }));
  return isMeasured ? [...entered, ...removalWrites({ held: ofDay, metric, date })] : entered;
}

/** The write that puts back what `write` replaces among the `held` records. */
export function undoingWrite(write, held) {
  const before = held.find(({ type, id }) => type === write.type && id === write.id);
  // A save keeps the fields that it does not name.
  const cleared = Object.fromEntries(Object.keys(write.data).map((field) => [field, undefined]));
  return before ? { ...write, data: { ...cleared, ...before.data }, deleted: false } : { ...write, deleted: true };
}
