// Each state has a shape as well as a colour.
import { colors } from '../../../shared/theme/index.js';

export const ANSWER_LOOKS = {
  kept: { icon: 'check', accent: colors.good },
  partly: { icon: 'half', accent: colors.caution },
  missed: { icon: 'close', accent: colors.bad },
};

const VERDICT_ACCENTS = { improved: colors.good, worse: colors.bad, no_clear_change: colors.soft };

/** The arrow follows the numbers, the colour the verdict. */
export function verdictLook({ verdict, difference }) {
  const arrow = difference > 0 ? 'up' : 'down';
  return { icon: verdict === 'no_clear_change' ? 'level' : arrow, accent: VERDICT_ACCENTS[verdict] };
}
