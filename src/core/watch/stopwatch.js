// A workout in progress, as instants rather than ticks, so that it is right after the screen has slept.
import { DAY_MS } from '../days.js';
import { WORKOUT_KINDS } from '../records/limits.js';

const USUAL_SECONDS = { least: 60, most: 4 * 3600 };

export const beginTiming = (kind, now) => ({ kind, startedAt: now, bankedMs: 0, runningSince: now });

export const isPaused = (timing) => timing.runningSince === null;

// A clock that was set back takes nothing from the time before the last pause.
const activeMs = (timing, now) => timing.bankedMs + (isPaused(timing) ? 0 : Math.max(0, now - timing.runningSince));

/** Without the pauses, and at most the one day that a record holds. */
export const activeSeconds = (timing, now) => Math.floor(Math.min(activeMs(timing, now), DAY_MS) / 1000);

export const togglePause = (timing, now) => ({
  ...timing,
  bankedMs: activeMs(timing, now),
  runningSince: isPaused(timing) ? now : null,
});

export const timedWorkout = (timing, now) => ({
  kind: timing.kind,
  start: new Date(timing.startedAt).toISOString(),
  seconds: activeSeconds(timing, now),
  source: 'watch',
});

/** A workout this short or long was likely started by accident or forgotten, so it is saved only after a question. */
export const isDoubtful = ({ seconds }) => seconds < USUAL_SECONDS.least || seconds > USUAL_SECONDS.most;

export const isTiming = (value) =>
  WORKOUT_KINDS.includes(value?.kind) &&
  [value.startedAt, value.bankedMs, isPaused(value) ? 0 : value.runningSince].every(Number.isFinite);

/** "4:05", or "1:04:05" from an hour on. */
export function clockText(seconds) {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const [first, ...rest] = [...(hours > 0 ? [hours] : []), minutes, seconds % 60];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}
