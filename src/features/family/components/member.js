export const memberName = ({ alias, email }) => alias ?? email;

/** A member's `{ date, value }` for one metric or the score, oldest first. */
export const seriesOf = ({ days }, choice) =>
  Object.keys(days)
    .filter((date) => choice in days[date])
    .sort()
    .map((date) => ({ date, value: days[date][choice] }));
