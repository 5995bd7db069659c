// Each state has a shape as well as a colour.
import { colors } from '#src/shared/theme/index.js';

export const ANSWER_LOOKS = {
  kept: { icon: 'check', accent: colors.good },
  partly: { icon: 'half', accent: colors.caution },
  missed: { icon: 'close', accent: colors.bad },
};

/** 'improved' or 'worse' only for a change beyond the usual: in colour, noise would read as an answer. */
export const toneOf = ({ verdict, evidence }) =>
  evidence === 'beyond_usual' && verdict !== 'no_clear_change' ? verdict : 'plain';

const TONE_ACCENTS = { improved: colors.good, worse: colors.bad };

/** The arrow follows the numbers. There is an `accent` only where the result has a tone. */
export function verdictLook(result) {
  const arrow = result.difference > 0 ? 'up' : 'down';
  return { icon: result.verdict === 'no_clear_change' ? 'level' : arrow, accent: TONE_ACCENTS[toneOf(result)] };
}
