// What an experiment's record says by itself. Today needs these, and not the statistics.
import { designOf, phaseOf } from './design.js';

/** 'scheduled', 'running', 'completed' or 'abandoned'. */
export const stateOf = ({ data }, today) =>
  data.status === 'abandoned' ? 'abandoned' : phaseOf(designOf(data), today);

export const isLookBack = ({ data }) => data.startDate < (data.createdOn ?? data.startDate);

/** The id that all rounds of one habit share. */
export const seriesOf = ({ id, data }) => data.seriesId ?? id;

/** The rounds of an experiment's series that were not abandoned, in order. */
export const roundsOf = (experiment, experiments) =>
  experiments
    .filter((other) => seriesOf(other) === seriesOf(experiment) && other.data.status === 'active')
    .sort((a, b) => a.data.startDate.localeCompare(b.data.startDate));
