// A meal goes from pending_analysis through draft to approved, and counts only then.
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

/** A model's items, held to what a meal may store. */
export function boundItems(items) {
  return items.slice(0, LIMITS.mealItems).map((item) => {
    const amounts = ITEM_AMOUNTS.map((field) => {
      const [low, high] = MEAL_ITEM_RANGES[field];
      return [field, Number(Math.min(high, Math.max(low, item[field])).toFixed(field === 'kcal' ? 0 : 1))];
    });
    return { name: item.name.trim().slice(0, LIMITS.name), ...Object.fromEntries(amounts) };
  });
}

/** Reads an item as typed into `{ item, problems }`, the latter by field. Only kcal is required. */
export function readItem(texts) {
  const item = { name: texts.name.trim() };
  const problems = {};
  for (const field of ITEM_AMOUNTS) {
    if (field !== 'kcal' && texts[field].trim() === '') continue;
    const whole = field === 'kcal';
    const { value, problem } = readTypedAmount(texts[field], { range: MEAL_ITEM_RANGES[field], whole });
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
