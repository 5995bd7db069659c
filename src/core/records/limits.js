// Limits and choices that forms and the server's schemas share. Free of zod, so that screens can import it cheaply.
export const LIMITS = {
  batchRecords: 1000,
  // Of a record's data as JSON, with any fields that this version does not know.
  recordLength: 64_000,
  recordDepth: 10,
  email: 254,
  passwordMin: 8,
  passwordMax: 200,
  habit: 120,
  note: 500,
  name: 120,
  outcomeName: 40,
  unitName: 16,
  mealItems: 40,
  transcript: 4000,
  coachQuestion: 1000,
  coachAnswer: 8000,
  importsKept: 20,
};

export const EXPORT = { format: 'health-score-coach-export', version: 1, mostBytes: 200 * 1024 * 1024 };

export const INTAKE_RANGES = { water: [0, 5000], sugar: [0, 1000] };

export const MEAL_ITEM_RANGES = {
  grams: [0, 10_000],
  kcal: [0, 5000],
  proteinG: [0, 2000],
  carbsG: [0, 2000],
  fatG: [0, 2000],
  sugarG: [0, 2000],
};

export const CHECK_IN_ANSWERS = ['kept', 'partly', 'missed'];
export const DECISIONS = ['keeping', 'unsure', 'dropped'];
export const SET_ASIDE_REASONS = ['ill', 'travel', 'not_worn', 'not_fully_logged'];
export const WORKOUT_KINDS = ['walk', 'run', 'cycle', 'strength', 'other'];
export const TODAY_CARDS = ['sleep', 'steps', 'calories', 'daylight', 'water', 'sugar', 'spo2', 'hrv', 'experiment'];
