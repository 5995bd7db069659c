// The suggested questions by topic, as the meanings that they stand for in any language.
export const SUGGESTED = {
  lowered: ['why', 'score'],
  sleep: ['sleep'],
  steps: ['steps'],
  experiment: ['latest', 'experiment'],
  recovery: ['recovery'],
  workouts: ['workouts'],
};
