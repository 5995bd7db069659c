// What the user says of one day of an experiment. The answer, the note and setting it aside are a record each.
import { experimentDayId } from './ids.js';
import { stampAfter } from './stamps.js';

const dayWrite = (type, experimentId, date, fields) => ({
  type,
  id: experimentDayId(experimentId, date),
  data: { experimentId, date, ...fields },
});

const FIELDS = { checkIn: ['note', 'answer'], dayNote: ['note'], setAside: ['reason'] };

export const DAY_NOTE_TYPES = Object.keys(FIELDS);

/** date → `{ answer?, note?, reason? }` of one experiment, from the dated `records` of its days. */
export function dayNotesOf(experimentId, records) {
  const own = records.filter(({ data }) => data.experimentId === experimentId);
  const days = {};
  // A check-in stored by 0.1.0 holds the note too, so notes of their own are laid over it.
  for (const [wanted, fields] of Object.entries(FIELDS)) {
    for (const { data } of own.filter(({ type }) => type === wanted)) {
      days[data.date] ??= {};
      for (const field of fields) days[data.date][field] = data[field] || undefined;
    }
  }
  return days;
}

/** An undefined `answer` takes the check-in back. */
export const answerWrite = (experimentId, date, answer) => dayWrite('checkIn', experimentId, date, { answer });

export const setAsideWrite = (experimentId, date, reason) => ({
  ...dayWrite('setAside', experimentId, date, { reason }),
  deleted: !reason,
});

/** Saves a note, or clears it with ''. `records` are the day's: clearing also erases a note inside its check-in. */
export function noteWrites(experimentId, date, note, records = []) {
  const write = dayWrite('dayNote', experimentId, date, { note });
  const holder = records.find(({ type, id, data }) => type === 'checkIn' && id === write.id && data.note);
  if (note || !holder) return [write];
  // Stamped just after the check-in, so that an answer from another device still wins over it.
  return [write, { ...holder, data: { ...holder.data, note: undefined }, stampedAt: stampAfter(holder, 0) }];
}
