export const STARTING_GOALS = { steps: 8000, waterMl: 2000, kcalTarget: 2000, sleepHours: 8, sugarMaxG: 50 };

export const GOAL_RANGES = {
  steps: [100, 100_000],
  waterMl: [100, 10_000],
  kcalTarget: [500, 10_000],
  sleepHours: [3, 14],
  sugarMaxG: [0, 500],
};

/** The goals in force on a day. Each `goals` record holds from its own date, so a change leaves past scores alone. */
export function goalsOn(day, goalRecords) {
  const begun = goalRecords.map(({ data }) => data).filter(({ from }) => from <= day);
  return begun.reduce((latest, goals) => (goals.from > latest.from ? goals : latest), begun[0]) ?? STARTING_GOALS;
}
