// The first verdict that the user saw with enough days behind it, so that a later, different one is marked as revised.
// Each device notes its own sighting and the earliest counts: a shared record would let the latest replace it.
const orderOf = ({ data, updatedAt }) => `${data.seenOn} ${updatedAt}`;

/** From all `firstVerdict` records. Those stored by 0.1.0 stand under their experiment's id. */
export function firstVerdictOf(experimentId, sightings) {
  const own = sightings.filter(({ id, data }) => (data.experimentId ?? id) === experimentId);
  return own.sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1))[0]?.data.verdict;
}

/** The verdict of a result that had enough days for one. */
export const firmVerdictOf = (result) => (result?.range ? result.verdict : undefined);
