import { METRICS } from '#src/core/metrics.js';
import { colors } from '#src/shared/theme/index.js';

export const memberName = ({ alias, email }) => alias ?? email;

/** A member's `{ date, value }` for one metric or the score, oldest first. */
export const seriesOf = ({ days }, choice) =>
  Object.keys(days)
    .filter((date) => choice in days[date])
    .sort()
    .map((date) => ({ date, value: days[date][choice] }));

const OWN_LOOKS = { score: { icon: 'today', accent: colors.brand }, alert: { icon: 'bell', accent: colors.caution } };

export const lookOf = (choice) => OWN_LOOKS[choice] ?? { icon: METRICS[choice]?.icon, accent: METRICS[choice]?.accent };
