// Everyday habits to begin with, by the outcome that each might move. None is measured by its own outcome, so steps,
// water and daylight have none. Their words are in the locales, where a stored experiment finds them by its `starter`.
import { PRESETS } from '../metrics.js';

export const IDEAS = {
  [PRESETS.sleepQuality]: ['noLateCaffeine', 'noScreensInBed', 'eveningTea', 'coolRoom'],
  [PRESETS.energy]: ['morningDaylight', 'lunchWalk', 'plainSnacks', 'sameBedtime'],
  [PRESETS.mood]: ['lunchWalk', 'goodThings', 'talkToFriend', 'morningDaylight'],
  [PRESETS.stress]: ['slowBreathing', 'noMorningNews', 'meditation', 'walkingCalls'],
  [PRESETS.focus]: ['meditation', 'phoneAway', 'screenBreaks'],
  [PRESETS.fallAsleep]: ['warmShower', 'listBeforeBed', 'noScreensInBed', 'noLateCaffeine'],
  [PRESETS.headaches]: ['waterWithMeals', 'screenBreaks', 'sameBedtime'],
  [PRESETS.weight]: ['noSweetDrinks', 'earlyDinner', 'lunchWalk'],
  sleep: ['noLateCaffeine', 'sameBedtime', 'noScreensInBed'],
  sugar: ['properBreakfast', 'sameBedtime'],
  calories: ['waterWithMeals', 'properBreakfast'],
  hrv: ['slowBreathing', 'eveningTea'],
  restingHr: ['eveningTea', 'earlyDinner'],
  vo2max: ['lunchWalk'],
};
