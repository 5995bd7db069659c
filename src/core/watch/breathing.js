// Six breaths a minute, so every session ends on a full breath out.
const IN_MS = 4000;
const OUT_MS = 6000;
const BREATH_MS = IN_MS + OUT_MS;

export const BREATHING_MINUTES = [1, 2, 3, 4, 5];

const breathedMs = ({ startedAt, minutes }, now) => Math.min(Math.max(0, now - startedAt), minutes * 60_000);

/** Where a session `{ startedAt, minutes }` stands: `phase` is 'in' or 'out', and lasts until `phaseEndsAt`. */
export function paceAt(session, now) {
  const elapsed = breathedMs(session, now);
  const intoBreath = elapsed % BREATH_MS;
  const phase = intoBreath < IN_MS ? 'in' : 'out';
  return {
    phase,
    phaseEndsAt: session.startedAt + elapsed - intoBreath + (phase === 'in' ? IN_MS : BREATH_MS),
    secondsLeft: Math.ceil(session.minutes * 60 - elapsed / 1000),
  };
}

/** What is saved when a session ends at `now`: the time breathed, or null before one whole breath. */
export function breathedSession(session, now) {
  const elapsed = breathedMs(session, now);
  if (elapsed < BREATH_MS) return null;
  return { start: new Date(session.startedAt).toISOString(), seconds: Math.floor(elapsed / 1000), source: 'watch' };
}
