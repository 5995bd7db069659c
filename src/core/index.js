// The core's public face, for plain Node. The app imports single files, which keeps its first bundle small.
export { METRICS, METRIC_NAMES } from './metrics.js';
export { scoreDay } from './score.js';
export { readHistory } from './history/readHistory.js';
export { findCautions } from './experiments/cautions.js';
export { combineRounds } from './experiments/combine.js';
export { THRESHOLD_PCT, evaluateExperiment } from './experiments/evaluate.js';
export { forecastExperiment, suitsCoinFlips } from './experiments/forecast.js';
export { findSideEffects } from './experiments/sideEffects.js';
export { adviseNext, showsCause } from './experiments/advice.js';
export { planCoinFlips } from './experiments/coinFlips.js';
export { designOf } from './experiments/design.js';
export { findPatterns } from './reports/patterns.js';
