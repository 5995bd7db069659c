export const isoOf = (ms) => new Date(ms).toISOString();

/** The stamp for an edit: now, but always later than the version that it replaces. */
export const stampAfter = (replaced, now) => isoOf(Math.max(now, replaced ? Date.parse(replaced.updatedAt) + 1 : 0));
