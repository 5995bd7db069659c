// A meal goes from pending_analysis through draft to approved, and counts only then.
import { localInstant, monthOf } from './days.js';
import { LIMITS, MEAL_ITEM_RANGES } from './records/limits.js';
import { readTypedAmount } from './typedValue.js';

export const ITEM_AMOUNTS = Object.keys(MEAL_ITEM_RANGES);
export const VOICE_SECONDS = 60;
/** Of a photo or recording, as base64. */
export const MEDIA_LENGTH = 3_000_000;
export const ANALYSIS_MS = 270_000;

export const isPending = (meal) => meal?.data.status === 'pending_analysis';
export const isUnreviewed = (meal) => isPending(meal) || meal.data.status === 'draft';

/** A draft keeps its photo to be checked against, and its recording only for another try. */
export const needsMedia = (meal) =>
  isPending(meal) || (isUnreviewed(meal) && (meal.data.inputType === 'photo' || Boolean(meal.data.problem)));

/** A model's items, held to what a meal may store. An amount that it does not know stays missing. */
export function boundItems(items) {
  return items.slice(0, LIMITS.mealItems).map((item) => {
    const amounts = ITEM_AMOUNTS.filter((field) => item[field] !== null).map((field) => {
      const [low, high] = MEAL_ITEM_RANGES[field];
      return [field, Number(Math.min(high, Math.max(low, item[field])).toFixed(field === 'kcal' ? 0 : 1))];
    });
    return { name: item.name.trim().slice(0, LIMITS.name), ...Object.fromEntries(amounts) };
  });
}

/** Reads an item as typed into `{ item, problems }`, the latter by field. Only kcal is required. */
export function readItem(texts, decimalMark) {
  const item = { name: texts.name.trim() };
  const problems = {};
  for (const field of ITEM_AMOUNTS) {
    if (field !== 'kcal' && texts[field].trim() === '') continue;
    const decimals = field === 'kcal' ? 0 : 1;
    const { value, problem } = readTypedAmount(texts[field], { range: MEAL_ITEM_RANGES[field], decimals, decimalMark });
    if (problem) problems[field] = problem;
    else item[field] = value;
  }
  return { item, problems };
}

// The last write wins. So an analysis is stamped just after the meal that it read, and not when it ends: whatever the
// user did to that meal, on any device and whenever it syncs, is later.
const analysisStamp = (pending) => Date.parse(pending.updatedAt) + 1;

/** The draft that an outcome, `{ items, transcript? }` or `{ problem }`, makes of a pending meal. */
export const draftFrom = (pending, { items = [], transcript, problem = items.length > 0 ? undefined : 'no_food' }) => ({
  type: 'meal',
  id: pending.id,
  data: { ...pending.data, status: 'draft', items, transcript, problem },
  updatedAt: new Date(analysisStamp(pending)).toISOString(),
});

/** The write for the user's own `changes` to a meal. `notBefore` puts it after the analysis even on a slow clock. */
export const editOf = (meal, changes) => ({
  type: 'meal',
  id: meal.id,
  data: { ...meal.data, problem: undefined, ...changes },
  notBefore: isPending(meal) ? analysisStamp(meal) + 1 : 0,
});

/**
 * The writes that save `changes` to a meal. It keeps its id on another day, so that edits from two devices stay one meal.
 * A device keeps each month apart, so a meal that leaves its month is first deleted there, as of the version that it had.
 */
export function mealWrites(meal, changes) {
  const edit = editOf(meal, changes);
  if (!meal.updatedAt) return [edit];
  const leftAt = analysisStamp(meal) + 1;
  const later = { ...edit, notBefore: leftAt + 1 };
  if (monthOf(edit.data.date) === monthOf(meal.data.date)) return [later];
  return [{ ...meal, deleted: true, stampedAt: new Date(leftAt).toISOString() }, later];
}

/** The `date` and `eatenAt` of a meal at a time on this device's clock, or null if that is still to come. */
export function eatenOn({ date, time }, now) {
  const instant = localInstant(date, time);
  return instant > now ? null : { date, eatenAt: instant.toISOString() };
}

/** The latest `count` different meals that were approved, newest first. */
export function recentMeals(meals, count) {
  const byContent = new Map();
  const newestFirst = [...meals].sort((a, b) => Date.parse(b.data.eatenAt) - Date.parse(a.data.eatenAt));
  for (const meal of newestFirst.filter(({ data }) => data.status === 'approved' && data.items.length > 0)) {
    const content = JSON.stringify(meal.data.items.map(({ name, kcal }) => [name.toLowerCase(), kcal]));
    if (!byContent.has(content)) byContent.set(content, meal);
  }
  return [...byContent.values()].slice(0, count);
}
