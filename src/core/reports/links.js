// Whether two metrics go together from day to day. Two that only share a weekly routine or a slow drift do not.
import { chanceOf } from '../experiments/effect.js';
import { meanOf, sumOf } from '../experiments/validDays.js';

const LEAST_PAIRS = 21;
const NEARBY_DAYS = 7;
// One freak day in both metrics, such as a flight or a fever, is no link.
const MOST_DEVIATIONS = 2.5;
// Taking out seven weekday means and a running mean, and fitting the link, use up about this many days.
const DAYS_USED_UP = 8;
const LAGS_OF_LIKENESS = [1, 2];
const ROUNDING_NOISE = 1e-9;

function lessMeanOf(days, belongTogether) {
  return days.map((day) => {
    const group = days.filter((other) => belongTogether(day.offset, other.offset));
    return { offset: day.offset, value: day.value - meanOf(group) };
  });
}

const spreadOf = (days) => Math.sqrt(sumOf(days, ({ value }) => value * value) / days.length);

/** How far each day lay from the weeks around it and from its weekday's usual, listed by offset. */
export function withoutRoutine(days) {
  const level = lessMeanOf(days, (one, other) => Math.abs(one - other) <= NEARBY_DAYS);
  const left = lessMeanOf(level, (one, other) => (one - other) % 7 === 0);
  const spread = spreadOf(left);
  const surprises = [];
  if (!(spread > ROUNDING_NOISE * spreadOf(days))) return surprises;
  const limit = MOST_DEVIATIONS * spread;
  for (const { offset, value } of left) surprises[offset] = Math.max(-limit, Math.min(value, limit));
  return surprises;
}

function pairsOf(earlier, later, lag) {
  const pairs = earlier.flatMap((first, offset) => ({ first, second: later[offset + lag] }));
  return pairs.filter(({ second }) => second !== undefined);
}

function correlationOf(pairs) {
  const squares = sumOf(pairs, ({ first }) => first * first) * sumOf(pairs, ({ second }) => second * second);
  return squares > 0 ? sumOf(pairs, ({ first, second }) => first * second) / Math.sqrt(squares) : 0;
}

/** Bartlett's factor: where both metrics come in spells, their days count for fewer. */
function spellFactor(earlier, later) {
  const likeness = (surprises, lag) => correlationOf(pairsOf(surprises, surprises, lag));
  return Math.max(1, 1 + 2 * sumOf(LAGS_OF_LIKENESS, (lag) => likeness(earlier, lag) * likeness(later, lag)));
}

/** `{ difference, earlierDifference, chance }` of two lists from `withoutRoutine`, or null with too few days in common. */
export function testLink(earlier, later, lag) {
  const pairs = pairsOf(earlier, later, lag);
  if (pairs.length < LEAST_PAIRS) return null;
  const correlation = correlationOf(pairs);
  const degreesOfFreedom = (pairs.length - DAYS_USED_UP) / spellFactor(earlier, later);
  const standardError = Math.sqrt(Math.max(1 - correlation ** 2, ROUNDING_NOISE) / degreesOfFreedom);
  const slope = sumOf(pairs, ({ first, second }) => first * second) / sumOf(pairs, ({ first }) => first * first);
  const earlierDifference = (2 * sumOf(pairs, ({ first }) => Math.abs(first))) / pairs.length;
  return {
    difference: slope * earlierDifference,
    earlierDifference,
    chance: chanceOf(correlation, { standardError, degreesOfFreedom }),
  };
}
