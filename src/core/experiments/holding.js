// One active experiment for each metric. An experiment holds its metric from the day it was made until day 14,
// so the phone and the server agree without comparing clocks, and a finished look back holds nothing.
import { windowsOf } from './windows.js';

const heldSpan = ({ createdOn, startDate }) => [createdOn ?? startDate, windowsOf(startDate).endDate];

/** The record among `experiments` that keeps `candidate` (a record too) from being active, if any. */
export function findRival(candidate, experiments) {
  if (candidate.deleted || candidate.data.status !== 'active') return undefined;
  const [from, to] = heldSpan(candidate.data);
  return experiments.find(({ id, data, deleted }) => {
    if (deleted || id === candidate.id || data.status !== 'active') return false;
    const [otherFrom, otherTo] = heldSpan(data);
    const bothHold = from <= to && otherFrom <= otherTo && from <= otherTo && otherFrom <= to;
    return bothHold && data.targetMetric === candidate.data.targetMetric;
  });
}
