// A day can have several `healthSample` records of one metric: one for each import that changed it, and the health
// store's own. Only one of them counts.
const layerOf = ({ data }) => data.layer ?? 0;

function outranks(one, other) {
  if (Boolean(one.data.partial) !== Boolean(other.data.partial)) return !one.data.partial;
  if (layerOf(one) !== layerOf(other)) return layerOf(one) > layerOf(other);
  return one.updatedAt === other.updatedAt ? one.id > other.id : one.updatedAt > other.updatedAt;
}

/** The one that counts: a whole day beats a part of one, and then the one that was laid over the other. */
export const countingSample = (held, sample) => (!held || outranks(sample, held) ? sample : held);

/** The `layer` of a sample that is to count in place of `held`. It needs no clock, so a wrong one cannot upset it. */
export const layerOver = (held) => (held ? layerOf(held) + 1 : undefined);
