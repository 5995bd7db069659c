import { isDay, localDay, localInstant } from '#src/core/days.js';
import { newId } from '#src/storage/newId.js';

/** The id in the address of a meal that is being entered by hand. */
export const UNSAVED_ID = 'new';
export const TODAY = 'today';

export function newMeal(date, inputType) {
  const eatenAt = (date === localDay() ? new Date() : localInstant(date)).toISOString();
  const status = inputType === 'manual' ? 'draft' : 'pending_analysis';
  return { type: 'meal', id: newId(), data: { date, eatenAt, inputType, items: [], status } };
}

/** A day as it stands in an address. Today goes by its name, so that a screen left open follows it past midnight. */
export const dayParam = (date) => (date === localDay() ? TODAY : date);

/** The day that an address names, or today if that is no day or lies ahead. */
export const dayUpTo = (today, date) => (isDay(date) && date <= today ? date : today);
