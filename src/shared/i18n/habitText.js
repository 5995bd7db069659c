/** A starter habit follows the app's language; the user's own words stay as typed. */
export const habitText = (t, { habit, starter }) =>
  starter ? t(`experiments.starters.${starter}`, { defaultValue: habit }) : habit;
