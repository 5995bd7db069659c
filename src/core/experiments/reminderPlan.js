import { daySpan, localDay, localInstant } from '../days.js';
import { describeMetric } from '../metrics.js';
import { asksOn } from './dayAsks.js';
import { dayOn } from './design.js';
import { progressOf } from './progress.js';

const VERDICT_TIME = '09:00';
// iOS keeps 64 scheduled notifications and drops the rest.
const MOST_REMINDERS = 60;

const SIDE_KINDS = { habit: 'habitDay', baseline: 'offDay' };

const isOfNight = ({ metric }, ask) => ask.kind === 'value' && describeMetric(metric).night;

const openAsks = (progress, date) => asksOn(progress, date).filter(({ done, catchUp }) => !done && !catchUp);

function morningKind(progresses, date) {
  const planned = progresses.filter(({ design }) => design.kind === 'coin_flip' && dayOn(design, date));
  const sides = new Set(planned.map(({ design }) => dayOn(design, date).side));
  if (sides.size > 0) return sides.size > 1 ? 'plans' : SIDE_KINDS[[...sides][0]];
  return progresses.some((one) => openAsks(one, date).some((ask) => isOfNight(one, ask))) ? 'night' : null;
}

const eveningKind = (progresses, date) =>
  progresses.some((one) => openAsks(one, date).some((ask) => !isOfNight(one, ask))) ? 'checkIn' : null;

/**
 * The reminders still to come, soonest first, as `{ kind, at }`. However many experiments run, a day has at most one
 * in the morning (its side of a coin-flip plan, or a missing night) and one in the evening (whatever else it lacks).
 * A 'verdict' comes on the morning after the last day. `records` are the dated ones of the latest weeks.
 */
export function planReminders({ experiments, records, choice, now }) {
  const today = localDay(now);
  const progresses = experiments
    .filter(({ data }) => data.status === 'active')
    .map((experiment) => progressOf(experiment, records, today));
  const datesOf = (pick) => [...new Set(progresses.flatMap(({ design }) => pick(design)))];

  const planned = [];
  for (const date of choice.daily ? datesOf(({ firstDate, verdictDate }) => daySpan(firstDate, verdictDate)) : []) {
    planned.push({ kind: morningKind(progresses, date), at: localInstant(date, choice.morningTime) });
    planned.push({ kind: eveningKind(progresses, date), at: localInstant(date, choice.time) });
  }
  for (const date of choice.verdict ? datesOf(({ verdictDate }) => verdictDate) : []) {
    planned.push({ kind: 'verdict', at: localInstant(date, VERDICT_TIME) });
  }
  return planned
    .filter(({ kind, at }) => kind && at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);
}
