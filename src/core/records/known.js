// A newer app may store a metric or a kind that this one has no words or rules for. Such a record is kept, synced and
// exported, but never shown or counted.
import { LANGUAGES } from '../languages.js';
import { isKnownMetric } from '../metrics.js';
import { UNIT_SYSTEMS } from '../units.js';
import { CHECK_IN_ANSWERS, DECISIONS, INTAKE_RANGES, WORKOUT_KINDS } from './limits.js';

export const SLEEP_SOURCES = ['watch', 'manual'];
export const MEAL_INPUTS = ['photo', 'voice', 'manual'];
export const MEAL_STATUSES = ['pending_analysis', 'draft', 'approved', 'discarded'];
export const EXPERIMENT_STATUSES = ['active', 'abandoned'];

const oneOf = (choices) => (value) => choices.includes(value);

const KNOWN = {
  healthSample: { metric: isKnownMetric },
  correction: { metric: isKnownMetric },
  sleepRecord: { source: oneOf(SLEEP_SOURCES) },
  intakeLog: { kind: oneOf(Object.keys(INTAKE_RANGES)) },
  meal: { inputType: oneOf(MEAL_INPUTS), status: oneOf(MEAL_STATUSES) },
  workout: { kind: oneOf(WORKOUT_KINDS) },
  outcomeValue: { metric: isKnownMetric },
  outcomeSample: { metric: isKnownMetric },
  experiment: { targetMetric: isKnownMetric, status: oneOf(EXPERIMENT_STATUSES) },
  checkIn: { answer: oneOf(CHECK_IN_ANSWERS) },
  decision: { decision: oneOf(DECISIONS) },
  setting: { locale: oneOf(Object.keys(LANGUAGES)), units: oneOf(UNIT_SYSTEMS) },
};

export function isKnownRecord({ type, data }) {
  for (const field in KNOWN[type]) if (data[field] !== undefined && !KNOWN[type][field](data[field])) return false;
  return true;
}
