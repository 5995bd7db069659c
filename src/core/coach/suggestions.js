import { isKnownMetric } from '../metrics.js';

// The suggested questions by topic, as the meanings that they stand for in any language.
export const SUGGESTED = {
  lowered: ['why', 'score'],
  sleep: ['sleep'],
  steps: ['steps'],
  experiment: ['latest', 'experiment'],
  learned: ['learned'],
  patterns: ['patterns'],
  recovery: ['recovery'],
  workouts: ['workouts'],
};

export const SUBJECTS_BESIDE_METRICS = ['score', 'workouts', 'breathing'];

export const isSubject = (name) => isKnownMetric(name) || SUBJECTS_BESIDE_METRICS.includes(name);
