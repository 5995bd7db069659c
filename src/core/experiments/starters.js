// Harmless habits to begin with, and the metric that each is most likely to move. The words are in the locales.
export const STARTERS = {
  noLateCaffeine: 'sleep',
  sameBedtime: 'sleep',
  noScreensInBed: 'sleep',
  lunchWalk: 'steps',
  walkingCalls: 'steps',
  morningDaylight: 'daylight',
  waterWithMeals: 'water',
  noSweetDrinks: 'sugar',
  plainSnacks: 'sugar',
  slowBreathing: 'hrv',
  eveningTea: 'restingHr',
  earlyDinner: 'restingHr',
};
