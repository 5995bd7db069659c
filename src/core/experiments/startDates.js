// Which day 1 can lead to a verdict, and how a start moves.
import { daysFrom, shiftDay } from '../days.js';
import { editWrite } from '../records/edits.js';
import { readingDate } from '../score.js';
import { MIN_VALID_DAYS, SIDE_DAYS, daysOnSide, designOf } from './design.js';
import { answeredDates, countDays, hasValue } from './progress.js';

const DAYS_TO_SPARE = 2;

/** `{ have, spare }` of the baseline before `startDate`, if the user records every day from now on. */
export const baselineBefore = (startDate, { metric, readings, today }) =>
  countDays(daysOnSide(designOf({ startDate }), 'baseline'), {
    metric,
    readings,
    openFrom: readingDate(metric, today),
  });

/** The first start from `notBefore` on whose baseline is there already, or can be recorded with days to spare. */
export function suggestedStart({ notBefore, ...known }) {
  for (let start = [known.today, notBefore ?? known.today].sort()[1]; ; start = shiftDay(start, 1)) {
    const { have, spare } = baselineBefore(start, known);
    if (have >= MIN_VALID_DAYS || spare >= DAYS_TO_SPARE) return start;
  }
}

/** The first start whose baseline lies wholly after the last day on the habit. */
export const startAfterHabit = (lastHabitDay) => shiftDay(lastHabitDay, SIDE_DAYS + 1);

/** An experiment's fields for another start. A coin-flip plan moves as a whole, and is not drawn again. */
export function startingOn({ startDate: before, habitDays }, startDate) {
  const shift = daysFrom(before, startDate);
  return { startDate, ...(habitDays && { habitDays: habitDays.map((date) => shiftDay(date, shift)) }) };
}

/** The write that moves a start. It stays there unless `more` says that it `slides`. */
export const startWrite = (experiment, startDate, more) =>
  editWrite(experiment, 'start', { ...startingOn(experiment.data, startDate), slides: null, movedFrom: null, ...more });

/** Once a coin-flip plan has been followed, moving it would give past days to the wrong side. */
export const canMoveStart = (progress) =>
  progress.phase !== 'completed' && (progress.design.kind !== 'coin_flip' || answeredDates(progress).length === 0);

/**
 * Where a suggested start has to go, as `{ startDate, slides?, movedFrom? }`, or null if it stays. It goes later when
 * the baseline cannot be filled and nothing shows that the habit has begun. It goes back when a device that was offline
 * turns out to have begun it.
 */
export function slideOf({ data }, progress, today) {
  const { metric, readings, keeping, design } = progress;
  const known = { metric, readings, today };
  const [firstAnswer] = answeredDates(progress);

  if (data.movedFrom && firstAnswer >= data.movedFrom && firstAnswer < data.startDate) {
    const wasFilled = baselineBefore(data.movedFrom, known).have >= MIN_VALID_DAYS;
    return { startDate: wasFilled ? data.movedFrom : firstAnswer };
  }
  if (!data.slides || progress.phase === 'completed' || progress.shortSide !== 'baseline') return null;

  const pastDays = daysOnSide(design, 'habit').filter(({ date }) => date < keeping.openFrom);
  if (firstAnswer || pastDays.some(({ date }) => hasValue(metric, readings[date]))) return null;
  const startDate = suggestedStart({ ...known, notBefore: shiftDay(data.startDate, 1) });
  return { startDate, slides: true, movedFrom: data.movedFrom ?? data.startDate };
}
