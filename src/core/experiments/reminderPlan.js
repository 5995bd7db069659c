import { daySpan, localInstant, shiftDay } from '../days.js';
import { windowsOf } from './windows.js';

const VERDICT_TIME = '09:00';
// iOS keeps 64 scheduled notifications and drops the rest.
const MOST_REMINDERS = 60;

/**
 * The reminders still to come, soonest first, as `{ kind, at }`: one 'checkIn' a day however many experiments run,
 * and a 'verdict' on the morning after day 14. `checkIns` are records; an answered day needs no reminder.
 */
export function planReminders({ experiments, checkIns, choice, now }) {
  const isAnswered = (id, date) =>
    checkIns.some(({ data }) => data.experimentId === id && data.date === date && data.answer);
  const planned = experiments
    .filter(({ data }) => data.status === 'active')
    .flatMap(({ id, data: { startDate } }) => {
      const { endDate } = windowsOf(startDate);
      const open = choice.daily ? daySpan(startDate, endDate).filter((date) => !isAnswered(id, date)) : [];
      return [
        ...open.map((date) => ({ kind: 'checkIn', at: localInstant(date, choice.time) })),
        ...(choice.verdict ? [{ kind: 'verdict', at: localInstant(shiftDay(endDate, 1), VERDICT_TIME) }] : []),
      ];
    })
    .filter(({ at }) => at > now);
  const distinct = new Map(planned.map((reminder) => [`${reminder.kind} ${Number(reminder.at)}`, reminder]));
  return [...distinct.values()].sort((a, b) => a.at - b.at).slice(0, MOST_REMINDERS);
}
