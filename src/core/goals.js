/** @typedef {{ steps: number, waterMl: number, kcalTarget: number, sleepHours: number, sugarMaxG: number }} Goals */

export const STARTING_GOALS = { steps: 8000, waterMl: 2000, kcalTarget: 2000, sleepHours: 8, sugarMaxG: 50 };

export const GOAL_RANGES = {
  steps: [100, 100_000],
  waterMl: [100, 10_000],
  kcalTarget: [500, 10_000],
  sleepHours: [3, 14],
  sugarMaxG: [0, 500],
};

const GOAL_NAMES = Object.keys(STARTING_GOALS);

const isLater = (one, other) =>
  one.data.from === other.data.from ? one.updatedAt > other.updatedAt : one.data.from > other.data.from;

/**
 * The goals in force on a day. Each `goals` record holds from its own date, so a change leaves past scores alone.
 * @returns {Goals}
 */
export function goalsOn(day, goalRecords) {
  const begun = goalRecords.filter(({ data }) => data.from <= day);
  const goals = { ...STARTING_GOALS };
  for (const name of GOAL_NAMES) {
    const setting = begun.filter(({ data }) => data[name] !== undefined);
    if (setting.length > 0)
      goals[name] = setting.reduce((latest, next) => (isLater(next, latest) ? next : latest)).data[name];
  }
  return goals;
}

/** A record for each goal that changes on `from`, so that two devices can change different goals. */
export function goalWrites(from, goals, goalRecords) {
  const held = goalsOn(from, goalRecords);
  const stamps = goalRecords.filter(({ data }) => data.from === from).map(({ updatedAt }) => Date.parse(updatedAt));
  return GOAL_NAMES.filter((name) => goals[name] !== held[name]).map((name) => ({
    type: 'goals',
    id: `${from}_${name}`,
    data: { from, [name]: goals[name] },
    notBefore: Math.max(0, ...stamps) + 1,
  }));
}
